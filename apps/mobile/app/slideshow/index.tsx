export { SlideshowScreen as default } from '@/components/slideshow/slideshow-screen'
