export { ManualReadingScreen as default } from '@/components/readings/manual-reading-screen'
