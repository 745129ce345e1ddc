import { zodResolver } from '@hookform/resolvers/zod'
import { typedPairingCode } from '@tornleaf/schemas'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { FormTextField } from '@/components/ui/form-fields'
import { useAction } from '@/hooks/use-action'
import { useAskSync } from '@/hooks/use-sync'
import { explain } from '@/lib/errors'

const resolver = zodResolver(z.object({ code: typedPairingCode }))

interface Props {
  /** For a device that is paired already. */
  askFirst?: boolean
  onJoined?: () => void
}

export function JoinForm({ askFirst, onJoined }: Props) {
  const ask = useAskSync()
  const form = useForm({ defaultValues: { code: '' }, resolver })
  const [asking, setAsking] = useState(false)

  const join = useAction(async () => {
    try {
      await ask((sync) => sync.join(form.getValues('code')))
      form.reset()
      onJoined?.()
    } catch (error) {
      form.setError('code', { message: explain(error) })
    }
  })
  const submit = form.handleSubmit(() =>
    askFirst ? setAsking(true) : join.run(),
  )

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="Pairing code"
        placeholder="XXXXX-XXXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="outline"
        label="Join"
        busy={join.busy}
        onPress={() => submit()}
      />
      <ConfirmDialog
        visible={asking}
        title="Join another deck?"
        message="This device will stop syncing with the devices that it is paired with now. All its cards, notes and readings will be added to the deck that this code is from."
        confirmLabel="Join that deck"
        onClose={() => setAsking(false)}
        onClosed={(confirmed) => confirmed && void join.run()}
      />
    </>
  )
}
