import { useNavigation, useRouter } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import type { Card } from '@/data/card-reads'
import { IN_RECENTLY_DELETED } from '@/lib/wording'
import { useDeleteRecordMutation } from '@/store/cards'

interface Props {
  card: Card
  /** Navigates without the form asking about its changes. */
  leave: (navigate: () => void) => void
}

export function DeleteCard({ card: { id, name }, leave }: Props) {
  const router = useRouter()
  const navigation = useNavigation()
  const [deleteRecord] = useDeleteRecordMutation()
  const [asking, setAsking] = useState(false)

  /** Past the card's own screens, to the list that it was opened from. */
  function returnToList() {
    const screens = navigation.getState()?.routes ?? []
    const steps = [...screens]
      .reverse()
      .findIndex((screen) => !screen.name.startsWith('cards/'))
    if (steps > 0) router.dismiss(steps)
    else router.dismissTo('/')
  }

  return (
    <>
      <Button
        variant="text"
        icon={Trash}
        label="Delete"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Delete this card?"
        message={`“${name}” and its notes stay ${IN_RECENTLY_DELETED}. Readings that it is part of are kept.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteRecord({ entity: 'card', id }).unwrap()}
        onClose={() => setAsking(false)}
        onClosed={(deleted) => deleted && leave(returnToList)}
      />
    </>
  )
}
