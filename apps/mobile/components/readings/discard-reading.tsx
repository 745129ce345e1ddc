import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { useGoBack } from '@/hooks/use-go-back'

export function DiscardReading({ onDiscard }: { onDiscard: () => void }) {
  const goBack = useGoBack('/four-card')
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button variant="text" label="Discard" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Discard this reading?"
        message="Its question and notes cannot be brought back. To finish it later, go back instead: it is kept as it is."
        confirmLabel="Discard"
        destructive
        onConfirm={onDiscard}
        onClose={() => setAsking(false)}
        onClosed={(discarded) => discarded && goBack()}
      />
    </>
  )
}
