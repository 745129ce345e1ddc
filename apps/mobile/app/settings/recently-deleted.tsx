export { RecentlyDeletedScreen as default } from '@/components/settings/recently-deleted-screen'
