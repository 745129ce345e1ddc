import { useRef } from 'react'
import { useAction } from '@/hooks/use-action'
import { Button } from './button'
import { Dialog } from './dialog'
import { Notice } from './notice'
import { Text } from './text'

interface Props {
  visible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  /** May be async. If it fails, the dialog stays open and says why. */
  onConfirm?: () => unknown
  /** Set `visible` to false here. Called on Cancel, and after `onConfirm` succeeds. */
  onClose: () => void
  /** The dialog has gone: the time to navigate, or to open another modal. */
  onClosed?: (confirmed: boolean) => void
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
  onClosed,
}: Props) {
  const confirmed = useRef(false)
  const confirm = useAction(async () => {
    // The buttons can still be tapped while the dialog fades.
    if (!visible) return
    await onConfirm?.()
    confirmed.current = true
    onClose()
  })

  function cancel() {
    if (!confirm.busy) onClose()
  }

  function finish() {
    confirm.clearError()
    onClosed?.(confirmed.current)
    confirmed.current = false
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={cancel}
      onClosed={finish}
      actions={
        <>
          <Button
            variant="outline"
            label={cancelLabel}
            className="grow"
            onPress={cancel}
          />
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            busy={confirm.busy}
            className="grow"
            onPress={() => confirm.run()}
          />
        </>
      }
    >
      <Text variant="muted">{message}</Text>
      <Notice tone="error" message={confirm.error} />
    </Dialog>
  )
}
