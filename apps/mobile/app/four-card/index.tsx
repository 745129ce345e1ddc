export { FourCardScreen as default } from '@/components/readings/four-card-screen'
