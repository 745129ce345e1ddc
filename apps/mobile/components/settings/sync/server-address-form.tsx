import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { TextField } from '@/components/ui/text-field'
import { useAction } from '@/hooks/use-action'
import { useAskSync } from '@/hooks/use-sync'
import type { SyncStatus } from '@/sync/status'

interface Props {
  status: SyncStatus
  onSaved?: () => void
  /** Hidden while the field differs from the saved address, so a deck never goes to a server that is not shown. */
  children: ReactNode
}

export function ServerAddressForm({ status, onSaved, children }: Props) {
  const { address, paired } = status
  const ask = useAskSync()
  const [typed, setTyped] = useState<string | null>(null)
  const [asking, setAsking] = useState(false)
  const text = typed ?? address ?? ''

  async function change() {
    await ask((sync) => sync.changeAddress(text))
    setTyped(null)
    onSaved?.()
  }
  const save = useAction(() => {
    const chosen = ask((sync) => sync.readAddress(text))
    return paired && chosen !== address ? setAsking(true) : change()
  })

  return (
    <>
      <TextField
        label="Server address"
        value={text}
        error={save.error}
        hint={
          address
            ? undefined
            : 'Sync needs a Tornleaf server. Ask whoever runs yours for its address.'
        }
        placeholder="sync.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(changed) => {
          setTyped(changed)
          save.clearError()
        }}
        onSubmitEditing={() => save.run()}
      />
      {text === address ? (
        children
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {address !== null && (
            <Button
              variant="outline"
              label="Keep the old one"
              className="grow"
              onPress={() => {
                setTyped(null)
                save.clearError()
              }}
            />
          )}
          <Button
            label="Save address"
            className="grow"
            busy={save.busy}
            onPress={() => save.run()}
          />
        </View>
      )}
      <ConfirmDialog
        visible={asking}
        title="Change the server?"
        message="This device will be unpaired, and you will pair it again on the new server. Your deck stays on this device."
        confirmLabel="Change server"
        onConfirm={change}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
