import { useRouter } from 'expo-router'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Panel } from '@/components/ui/panel'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { SavedReading } from '@/data/reading-reads'
import { useOpenCard } from '@/hooks/use-browsing'
import { useDates } from '@/hooks/use-dates'
import { useGoBack } from '@/hooks/use-go-back'
import { KIND_NAMES, MODE_NAMES } from '@/lib/reading-wording'
import { IN_RECENTLY_DELETED } from '@/lib/wording'
import { useDeleteRecordMutation } from '@/store/cards'
import { useReadingQuery } from '@/store/readings'
import { GoneReading } from './gone-reading'
import { SavedPosition } from './saved-position'

const HEADER = { title: 'Reading', backTo: '/readings' } as const

export function ReadingDetailScreen({ id }: { id: string }) {
  const router = useRouter()
  const goBack = useGoBack(HEADER.backTo)
  const { currentData, error, refetch } = useReadingQuery(id)
  const [deleteRecord] = useDeleteRecordMutation()
  const [asking, setAsking] = useState(false)
  // Stays on screen once it is deleted, until the dialog and then the screen have gone.
  const [leaving, setLeaving] = useState<SavedReading | null>(null)

  const reading = leaving ?? currentData
  if (reading === null) return <GoneReading />
  if (!reading)
    return <PendingScreen {...HEADER} error={error} onRetry={refetch} />

  return (
    <ScrollScreen
      {...HEADER}
      action={
        <>
          <Button
            variant="text"
            icon={Share}
            label="Export"
            onPress={() => router.navigate(`/export?reading=${id}`)}
          />
          <Button
            variant="text"
            label="Edit"
            onPress={() => router.navigate(`/readings/${id}/edit`)}
          />
        </>
      }
    >
      <ReadingText reading={reading} />
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete"
        className="mt-2 self-start"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Delete this reading?"
        message={`The notes on its cards stay on those cards. The reading itself stays ${IN_RECENTLY_DELETED}.`}
        confirmLabel="Delete"
        destructive
        onConfirm={() => {
          setLeaving(reading)
          return deleteRecord({ entity: reading.entity, id }).unwrap()
        }}
        onClose={() => setAsking(false)}
        onClosed={(deleted) => (deleted ? goBack() : setLeaving(null))}
      />
    </ScrollScreen>
  )
}

function ReadingText({ reading }: { reading: SavedReading }) {
  const { entity, day, mode, question, cards, overallNote } = reading
  const openCard = useOpenCard(cards.flatMap(({ card }) => card?.id ?? []))
  const kind = mode ? `${MODE_NAMES[mode]} reading` : KIND_NAMES[entity]
  const date = useDates().formatDay(day)
  return (
    <>
      <View className="gap-1">
        {question ? (
          <Text variant="statement" level={2} selectable>
            {question}
          </Text>
        ) : null}
        <Text variant="muted">{`${date} · ${kind}`}</Text>
      </View>
      {cards.map((position, index) => (
        <SavedPosition
          key={position.id}
          position={position}
          number={entity === 'draw' ? undefined : index + 1}
          onOpen={() => openCard(position)}
        />
      ))}
      {overallNote ? (
        <Panel className="gap-1">
          <Text variant="heading">Overall note</Text>
          <Text selectable>{overallNote}</Text>
        </Panel>
      ) : null}
    </>
  )
}
