import { useNavigation } from 'expo-router'
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation'
import { useRef, useState } from 'react'
import { ConfirmDialog } from './confirm-dialog'

/**
 * Asks before a changed form is left, by any way out. Render `dialog` in the
 * screen, and after a save go on with `leave(() => router.back())`.
 */
export function useLeaveGuard(
  changed: boolean,
  message = 'What you have changed here has not been saved.',
) {
  const navigation = useNavigation()
  const mayLeave = useRef(false)
  const heldBack = useRef<NavigationAction>(null)
  const [asking, setAsking] = useState(false)

  usePreventRemove(changed, ({ data: { action } }) => {
    if (mayLeave.current) return navigation.dispatch(action)
    heldBack.current = action
    setAsking(true)
  })

  function leave(navigate: () => void) {
    mayLeave.current = true
    navigate()
  }

  const dialog = (
    <ConfirmDialog
      visible={asking}
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      destructive
      onClose={() => setAsking(false)}
      onClosed={(confirmed) => {
        if (confirmed && heldBack.current) navigation.dispatch(heldBack.current)
      }}
    />
  )

  return { dialog, leave }
}
