import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { SwitchRow } from '@/components/ui/switch-row'
import { useAction } from '@/hooks/use-action'
import { useAppSelector } from '@/hooks/use-store'
import { useAskSync } from '@/hooks/use-sync'
import { selectSyncStatus } from '@/store/sync'
import { SettingsLink, SettingsSection } from '../settings-section'
import { JoinForm } from './join-form'
import { PairingCodeDialog } from './pairing-code-dialog'
import { ServerAddressForm } from './server-address-form'
import { SyncStatusLine } from './sync-status-line'
import { SyncStep } from './sync-step'

export function SyncSection() {
  const status = useAppSelector(selectSyncStatus)
  const ask = useAskSync()
  const [invitation, setInvitation] = useState({ code: '', visible: false })
  const turn = useAction((on: boolean) => ask((sync) => sync.setEnabled(on)))
  const invite = useAction(async () => {
    setInvitation({ code: await ask((sync) => sync.invite()), visible: true })
  })
  const on = status !== null && status.phase !== 'off'

  const pairAnother = (
    <>
      <Button
        label="Pair another device"
        variant={status?.paired ? 'outline' : 'primary'}
        busy={invite.busy}
        onPress={() => invite.run()}
      />
      <Notice tone="error" message={invite.error} />
    </>
  )

  return (
    <SettingsSection title="Your other devices">
      <SwitchRow
        label="Sync"
        description="Keeps your cards, notes and readings the same on each device"
        value={on}
        disabled={!status}
        onChange={(value) => {
          invite.clearError()
          void turn.run(value)
        }}
      />
      <Notice tone="error" message={turn.error} />
      {status && <SyncStatusLine status={status} />}

      {on && status.paired && (
        <>
          {pairAnother}
          <SettingsLink
            href="/settings/sync"
            icon={TabletSmartphone}
            label="Devices and server"
            description="Unpair a device, change the server or erase its copy"
          />
        </>
      )}
      {on && !status.paired && (
        <ServerAddressForm status={status} onSaved={invite.clearError}>
          <SyncStep
            title="Is this your first device?"
            description="Send this deck to the server, and get a code for your other device."
          >
            {pairAnother}
          </SyncStep>
          <SyncStep
            title="Do you have a code?"
            description="Both decks are put together, and nothing is removed from either."
          >
            <JoinForm />
          </SyncStep>
        </ServerAddressForm>
      )}

      <PairingCodeDialog
        {...invitation}
        address={status?.address ?? ''}
        onClose={() => setInvitation({ ...invitation, visible: false })}
      />
    </SettingsSection>
  )
}
