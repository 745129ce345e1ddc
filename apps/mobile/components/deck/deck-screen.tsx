import { useRouter } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import { useState } from 'react'
import { View } from 'react-native'
import { BatchSummary } from '@/components/card-form/batch-summary'
import { Button } from '@/components/ui/button'
import { RadioChips } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { Page, ScrollBody } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useOpenCard } from '@/hooks/use-browsing'
import { useReturnToInterruptedForm } from '@/hooks/use-card-draft'
import { useCardResults } from '@/hooks/use-card-results'
import { useAppSelector } from '@/hooks/use-store'
import { type CardFilter, WHOLE_DECK } from '@/lib/card-filter'
import { countOf, formatNumber } from '@/lib/wording'
import { useCardCountQuery } from '@/store/cards'
import { CardGrid } from './card-grid'
import { DeckBar } from './deck-bar'
import { EmptyDeck } from './empty-deck'

type Shown = 'all' | 'unknown'

const FILTERS: Record<Shown, CardFilter> = {
  all: WHOLE_DECK,
  unknown: { ...WHOLE_DECK, suits: ['Unknown'] },
}

export function DeckScreen() {
  const router = useRouter()
  const { total } = useCardResults(WHOLE_DECK)
  const inBatch = useAppSelector(({ batch }) => batch.stage === 'open')
  useReturnToInterruptedForm()
  return (
    <Page>
      <View className="flex-row items-center gap-3 px-4 pb-3 pt-5">
        <View className="flex-1">
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            Tornleaf
          </Text>
          <Text variant="muted">
            {total === undefined ? ' ' : countOf(total, 'card')}
          </Text>
        </View>
        <IconButton
          variant="filled"
          icon={Search}
          label="Search"
          onPress={() => router.navigate('/search')}
        />
        <IconButton
          variant="filled"
          icon={Settings}
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {total === 0 ? (
        <ScrollBody>
          <BatchSummary />
          <EmptyDeck />
        </ScrollBody>
      ) : (
        // A batch starts the grid afresh, so that its summary is in sight at the top.
        <DeckGrid key={String(inBatch)} />
      )}
      <DeckBar />
    </Page>
  )
}

function DeckGrid() {
  const [shown, setShown] = useState<Shown>('all')
  const results = useCardResults(FILTERS[shown])
  const openCard = useOpenCard(FILTERS[shown])
  const { data: unfinished } = useCardCountQuery(FILTERS.unknown)
  const tally = unfinished ? ` · ${formatNumber(unfinished)}` : ''
  return (
    <CardGrid
      results={results}
      onPressCard={openCard}
      header={
        <View className="pb-3.5 pt-1">
          <BatchSummary className="mb-3" />
          <RadioChips
            label="Show"
            hideLabel
            options={[
              { value: 'all', label: 'All' },
              { value: 'unknown', label: `Suit: Unknown${tally}` },
            ]}
            value={shown}
            onChange={setShown}
          />
        </View>
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          title="Every card has its suit"
          message="A card saved as Unknown waits here until you know where it belongs."
        >
          <Button
            variant="outline"
            label="Show all cards"
            onPress={() => setShown('all')}
          />
        </EmptyState>
      }
    />
  )
}
