import { CARDS_IN_A_READING, type ReadingInProgress } from '@tornleaf/schemas'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { PendingScreen } from '@/components/ui/pending-screen'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { READING_IN_PROGRESS } from '@/data/drafts'
import { useDates } from '@/hooks/use-dates'
import { useDraft } from '@/hooks/use-draft'
import { WHOLE_DECK } from '@/lib/card-filter'
import { CARD_ASPECT } from '@/lib/theme'
import { PLACES, countTurned } from '@/lib/turning'
import { countOf } from '@/lib/wording'
import { useCardCountQuery } from '@/store/cards'
import { CardBack } from './card-back'

const TITLE = 'Four-Card Reading'

export function FourCardScreen() {
  const router = useRouter()
  const deck = useCardCountQuery(WHOLE_DECK)
  const draft = useDraft(READING_IN_PROGRESS)
  const [asking, setAsking] = useState(false)

  if (draft.value === undefined || deck.data === undefined) {
    return (
      <PendingScreen
        title={TITLE}
        error={deck.error ?? draft.readError}
        onRetry={deck.error ? deck.refetch : draft.retry}
      />
    )
  }

  const inProgress = draft.value
  const tooFew = deck.data < CARDS_IN_A_READING
  const openRandom = () => router.navigate('/four-card/random')
  return (
    <ScrollScreen title={TITLE}>
      {inProgress ? (
        <InProgress reading={inProgress} onResume={openRandom} />
      ) : (
        <View className="w-full max-w-md flex-row gap-2.5 self-center py-2">
          {PLACES.map((place) => (
            <View
              key={place}
              className="flex-1"
              style={{ aspectRatio: CARD_ASPECT }}
            >
              <CardBack ready={!tooFew} />
            </View>
          ))}
        </View>
      )}
      {tooFew && (
        <Notice
          title={`Add at least ${CARDS_IN_A_READING} cards`}
          message={`A reading takes four different cards, and your deck has ${countOf(deck.data, 'card')}.`}
        >
          <Button
            variant="outline"
            label="Add Card"
            onPress={() => router.navigate('/cards/new')}
          />
        </Notice>
      )}
      <Panel className="gap-3">
        <Text variant="muted">
          Ask a question, then turn four cards dealt at random from your deck.
        </Text>
        <Button
          variant={inProgress ? 'outline' : 'primary'}
          label="New reading"
          disabled={tooFew}
          onPress={() => (inProgress ? setAsking(true) : openRandom())}
        />
      </Panel>
      <Panel className="gap-3">
        <Text variant="muted">
          Keep a reading that you did with your physical cards.
        </Text>
        <Button
          variant="outline"
          label="Enter previous reading"
          disabled={tooFew}
          onPress={() => router.navigate('/four-card/manual')}
        />
      </Panel>
      <ConfirmDialog
        visible={asking}
        title="Discard the reading in progress?"
        message="A new reading takes its place. Its question and notes cannot be brought back."
        confirmLabel="Discard"
        destructive
        onConfirm={() => draft.change(() => null)}
        onClose={() => setAsking(false)}
        onClosed={(discarded) => discarded && openRandom()}
      />
    </ScrollScreen>
  )
}

function InProgress({
  reading,
  onResume,
}: {
  reading: ReadingInProgress
  onResume: () => void
}) {
  const day = useDates().formatDay(reading.readingDate, 'short')
  return (
    <Panel className="border-primary">
      <Text variant="heading">Reading in progress</Text>
      <Text variant="statement">{reading.question}</Text>
      <Text variant="caption">
        {`${day} · ${countTurned(reading)} of ${CARDS_IN_A_READING} cards turned`}
      </Text>
      <Button label="Resume" className="mt-1" onPress={onResume} />
    </Panel>
  )
}
