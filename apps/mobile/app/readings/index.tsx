export { ReadingsScreen as default } from '@/components/readings/readings-screen'
