export { PlayerScreen as default } from '@/components/slideshow/player-screen'
