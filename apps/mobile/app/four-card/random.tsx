export { RandomReadingScreen as default } from '@/components/readings/random-reading-screen'
