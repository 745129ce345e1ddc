import { skipToken } from '@reduxjs/toolkit/query'
import { tidyText } from '@tornleaf/schemas'
import { useRouter } from 'expo-router'
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical'
import { useState } from 'react'
import { Pressable, View, useWindowDimensions } from 'react-native'
import { DiscardNoteDialog } from '@/components/notes/discard-note-dialog'
import { NoteField } from '@/components/notes/note-field'
import { NoteList } from '@/components/notes/note-list'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useOneCard } from '@/hooks/use-one-card'
import { WHOLE_DECK } from '@/lib/card-filter'
import { nameInReading } from '@/lib/reading-wording'
import { useCardCountQuery } from '@/store/cards'
import { useReadingCardQuery } from '@/store/readings'
import { CardBack } from './card-back'
import { LargeFace } from './card-face'
import { Flip } from './flip'

const TITLE = 'One-Card Reading'
const SAVED = 'Saved to your readings.'

export function OneCardScreen() {
  const { data: deckSize } = useCardCountQuery(WHOLE_DECK)
  const { draft, drawn, saved, draw, write, save, startOver } = useOneCard()
  const [asking, setAsking] = useState(false)
  useAnnouncement(saved ? SAVED : null)

  if (drawn === undefined) {
    return (
      <PendingScreen
        title={TITLE}
        error={draft.readError}
        onRetry={draft.retry}
      />
    )
  }
  if (!drawn && deckSize === 0) return <NothingToDraw />

  const unsavedText = !saved && tidyText(drawn?.note ?? '') !== ''
  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <>
          <Notice
            tone="error"
            message={draw.error ?? save.error ?? draft.warning}
          />
          <Notice message={saved ? SAVED : null} />
          {drawn ? (
            // Save keeps its place, or a second tap would land on Draw again.
            <View className="flex-row flex-wrap gap-3">
              <Button
                variant="outline"
                label="Draw again"
                className="grow"
                onPress={() => (unsavedText ? setAsking(true) : startOver())}
              />
              <Button
                label="Save"
                busy={save.busy}
                disabled={saved}
                className="grow-[3]"
                onPress={() => save.run(drawn)}
              />
            </View>
          ) : null}
        </>
      }
    >
      <DrawnCard cardId={drawn?.cardId} />
      {drawn ? (
        <View key={drawn.id} className="gap-3">
          {!saved && (
            <NoteField
              label="New note"
              value={drawn.note}
              onChangeText={write}
            />
          )}
          <Text variant="heading">{saved ? 'Notes' : 'Earlier notes'}</Text>
          <NoteList cardId={drawn.cardId} empty="This card has no notes yet." />
        </View>
      ) : (
        <View className="items-center gap-4">
          <Text variant="muted" className="text-center">
            Take a breath, then draw a card.
          </Text>
          <Button
            label="Draw"
            busy={draw.busy}
            className="w-52"
            onPress={() => draw.run()}
          />
        </View>
      )}
      <DiscardNoteDialog
        visible={asking}
        onConfirm={startOver}
        onClose={() => setAsking(false)}
      />
    </ScrollScreen>
  )
}

function DrawnCard({ cardId }: { cardId: string | undefined }) {
  const router = useRouter()
  const height = Math.max(200, useWindowDimensions().height * 0.38)
  const { currentData: drawn } = useReadingCardQuery(cardId ?? skipToken)
  const name = drawn && nameInReading(drawn)
  useAnnouncement(name)

  const face = drawn && (
    <Pressable
      role="link"
      aria-label={name}
      disabled={!drawn.card}
      className="w-full active:opacity-70"
      onPress={() => router.navigate(`/cards/${drawn.id}`)}
    >
      <LargeFace of={drawn} maxHeight={height} />
    </Pressable>
  )
  return (
    <View className="gap-1">
      <View className="mb-2" style={{ height }}>
        <Flip back={<CardBack ready />} face={face} />
      </View>
      {drawn && (
        <Text variant="title" level={2} className="text-center">
          {name}
        </Text>
      )}
      {drawn?.card?.statement ? (
        <Text variant="statement" className="text-center">
          {drawn.card.statement}
        </Text>
      ) : null}
    </View>
  )
}

function NothingToDraw() {
  const router = useRouter()
  return (
    <ScrollScreen title={TITLE}>
      <EmptyState
        icon={RectangleVertical}
        title="No cards to draw yet"
        message="A one-card reading draws from your own deck. Add a card, then come back."
      >
        <Button
          label="Add Card"
          onPress={() => router.navigate('/cards/new')}
        />
      </EmptyState>
    </ScrollScreen>
  )
}
