import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Loading } from '@/components/ui/loading'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useGoBack } from '@/hooks/use-go-back'
import { useAppSelector } from '@/hooks/use-store'
import { useAskSync } from '@/hooks/use-sync'
import { selectSyncStatus } from '@/store/sync'
import { SettingsSection } from '../settings-section'
import { JoinForm } from './join-form'
import { PairedDevices } from './paired-devices'
import { ServerAddressForm } from './server-address-form'
import { SyncStep } from './sync-step'

export function SyncDevicesScreen() {
  const status = useAppSelector(selectSyncStatus)
  const goBack = useGoBack('/settings')
  const ask = useAskSync()
  const [timesJoined, setTimesJoined] = useState(0)
  const [askingToErase, setAskingToErase] = useState(false)
  const [erased, setErased] = useState(false)

  async function erase() {
    await ask((sync) => sync.eraseServerCopy())
    setErased(true)
  }

  return (
    <ScrollScreen title="Devices and server" backTo="/settings">
      {!status ? (
        <Loading />
      ) : status.paired && status.phase !== 'off' ? (
        <>
          <PairedDevices key={timesJoined} />
          <SettingsSection title="Server">
            <ServerAddressForm status={status}>
              <SyncStep
                title="Join another deck"
                description="For a code from a device that is not listed above."
              >
                <JoinForm
                  askFirst
                  onJoined={() => setTimesJoined(timesJoined + 1)}
                />
              </SyncStep>
            </ServerAddressForm>
          </SettingsSection>
          <SettingsSection title="Stop syncing everywhere">
            <Text variant="muted">
              Takes everything of yours off the server. Each device keeps the
              deck that it has.
            </Text>
            <Button
              variant="destructive"
              label="Erase the server’s copy"
              onPress={() => setAskingToErase(true)}
            />
          </SettingsSection>
        </>
      ) : (
        <EmptyState
          icon={CloudOff}
          title={
            erased
              ? 'The server’s copy is erased'
              : 'This device is not syncing'
          }
          message="Your deck is still on this device. You can pair it again in Settings."
        >
          <Button label="Back to Settings" onPress={goBack} />
        </EmptyState>
      )}
      <ConfirmDialog
        visible={askingToErase}
        title="Erase the server’s copy?"
        message="All your devices will be unpaired. Anything that has not reached this device yet will stay only on the device where you made it."
        confirmLabel="Erase"
        destructive
        onConfirm={erase}
        onClose={() => setAskingToErase(false)}
      />
    </ScrollScreen>
  )
}
