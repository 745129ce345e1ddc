import { useRouter } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CardGrid } from '@/components/deck/card-grid'
import { EmptyDeck } from '@/components/deck/empty-deck'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useOpenCard } from '@/hooks/use-browsing'
import { useCardResults } from '@/hooks/use-card-results'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { WHOLE_DECK } from '@/lib/card-filter'
import type { SearchForm } from '@/lib/search-form'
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
import { SearchFilters } from './search-filters'
import { SortButton } from './sort-button'

export function SearchScreen() {
  const dispatch = useAppDispatch()
  const { bottom } = useSafeAreaInsets()
  const form = useAppSelector(selectSearchForm)
  const filter = useAppSelector(selectSearchFilter)
  const results = useCardResults(filter)
  const openCard = useOpenCard(filter)
  const { data: deckSize } = useCardCountQuery(WHOLE_DECK)

  const change = (next: SearchForm) => dispatch(searchChanged(next))
  const clear = () => dispatch(searchCleared())
  const count =
    results.total === undefined || deckSize === undefined
      ? null
      : `${formatNumber(results.total)} of ${countOf(deckSize, 'card')}`

  return (
    <Screen
      wide
      title="Search"
      action={
        <>
          <SortButton
            value={form.sort}
            onChange={(sort) => change({ ...form, sort })}
          />
          <Button variant="text" label="Clear" onPress={clear} />
        </>
      }
    >
      <CardGrid
        results={results}
        onPressCard={openCard}
        bottomInset={bottom}
        header={
          <View className="gap-1 pb-0.5">
            <SearchFilters value={form} onChange={change} />
            {count !== null && (
              <ResultsBar count={count} empty={results.total === 0} />
            )}
          </View>
        }
        empty={deckSize === 0 ? <EmptyDeck /> : <NoMatches onClear={clear} />}
      />
      {count !== null && <CountAboveKeyboard count={count} />}
    </Screen>
  )
}

function ResultsBar({ count, empty }: { count: string; empty: boolean }) {
  const router = useRouter()
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Text variant="heading" aria-live="polite" className="py-2.5">
        {count}
      </Text>
      <View className="-mx-2 shrink flex-row flex-wrap">
        <Button
          variant="text"
          icon={Play}
          label="Slideshow"
          disabled={empty}
          onPress={() => router.navigate('/slideshow?cards=search')}
        />
        <Button
          variant="text"
          icon={Share}
          label="Export"
          disabled={empty}
          onPress={() => router.navigate('/export?choice=search')}
        />
      </View>
    </View>
  )
}
