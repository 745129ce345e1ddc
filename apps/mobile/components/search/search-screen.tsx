import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CardGrid } from '@/components/deck/card-grid'
import { EmptyDeck } from '@/components/deck/empty-deck'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useOpenCard } from '@/hooks/use-browsing'
import { useCardResults } from '@/hooks/use-card-results'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { WHOLE_DECK } from '@/lib/card-filter'
import { countOf, formatNumber } from '@/lib/wording'
import { useCardCountQuery } from '@/store/cards'
import {
  searchChanged,
  searchCleared,
  selectSearchFilter,
  selectSearchForm,
} from '@/store/search'
import { CountAboveKeyboard } from './count-above-keyboard'
import { NoMatches } from './no-matches'
import { ResultsBar } from './results-bar'
import { SearchFilters } from './search-filters'
import { SortButton } from './sort-button'

// Each part reads its own piece of the search, so that a keystroke redraws little.
export function SearchScreen() {
  const dispatch = useAppDispatch()
  const sort = useAppSelector((state) => selectSearchForm(state).sort)
  return (
    <Screen
      wide
      title="Search"
      action={
        <>
          <SortButton
            value={sort}
            onChange={(chosen) => dispatch(searchChanged({ sort: chosen }))}
          />
          <Button
            variant="text"
            label="Clear"
            onPress={() => dispatch(searchCleared())}
          />
        </>
      }
    >
      <Results />
    </Screen>
  )
}

const Filters = memo(function Filters() {
  const dispatch = useAppDispatch()
  const form = useAppSelector(selectSearchForm)
  return (
    <SearchFilters
      value={form}
      onChange={(next) => dispatch(searchChanged(next))}
    />
  )
})

function Results() {
  const dispatch = useAppDispatch()
  const { bottom } = useSafeAreaInsets()
  const filter = useAppSelector(selectSearchFilter)
  const results = useCardResults(filter)
  const openCard = useOpenCard(filter)
  const { data: deckSize } = useCardCountQuery(WHOLE_DECK)

  const { total } = results
  const count =
    total === undefined || deckSize === undefined
      ? null
      : `${formatNumber(total)} of ${countOf(deckSize, 'card')}`
  const header = useMemo(
    () => (
      <View className="gap-1 pb-0.5">
        <Filters />
        {count !== null && <ResultsBar count={count} empty={total === 0} />}
      </View>
    ),
    [count, total],
  )
  const empty = useMemo(
    () =>
      deckSize === 0 ? (
        <EmptyDeck />
      ) : (
        <NoMatches onClear={() => dispatch(searchCleared())} />
      ),
    [deckSize, dispatch],
  )

  return (
    <>
      <CardGrid
        results={results}
        onPressCard={openCard}
        bottomInset={bottom}
        header={header}
        empty={empty}
      />
      {count !== null && <CountAboveKeyboard count={count} />}
    </>
  )
}
