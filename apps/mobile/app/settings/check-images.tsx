export { CheckImagesScreen as default } from '@/components/settings/check-images-screen'
