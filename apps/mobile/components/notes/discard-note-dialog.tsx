import { ConfirmDialog } from '@/components/ui/confirm-dialog'

interface Props {
  visible: boolean
  onConfirm: () => unknown
  onClose: () => void
}

export function DiscardNoteDialog(props: Props) {
  return (
    <ConfirmDialog
      title="Discard what you wrote?"
      message="It has not been saved, and cannot be brought back."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      destructive
      {...props}
    />
  )
}
