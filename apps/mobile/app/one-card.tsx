export { OneCardScreen as default } from '@/components/readings/one-card-screen'
