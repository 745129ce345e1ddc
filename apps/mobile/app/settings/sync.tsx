export { SyncDevicesScreen as default } from '@/components/settings/sync/sync-devices-screen'
