import type { ListRenderItem } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/ui/button'
import { DateRangeFields } from '@/components/ui/date-range-fields'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { List } from '@/components/ui/list'
import { Loading } from '@/components/ui/loading'
import { Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import type { ListedReading } from '@/data/reading-reads'
import { useReadingResults } from '@/hooks/use-reading-results'
import { EMPTY_RANGE } from '@/lib/date-range'
import { ReadingRow } from './reading-row'

const idOf = ({ id }: ListedReading) => id
const kindOf = ({ entity }: ListedReading) => entity
const renderRow: ListRenderItem<ListedReading> = ({ item }) => (
  <ReadingRow reading={item} />
)

export function ReadingsScreen() {
  const { bottom } = useSafeAreaInsets()
  const [words, setWords] = useState('')
  const [range, setRange] = useState(EMPTY_RANGE)
  const filter = { words: words.trim(), from: range.from, to: range.to }
  const { query, readings, loadMore } = useReadingResults(filter)

  function clear() {
    setWords('')
    setRange(EMPTY_RANGE)
  }

  function status() {
    if (query.error) {
      return (
        <ErrorState
          title="Your readings could not be read"
          error={query.error}
          onRetry={query.refetch}
        />
      )
    }
    if (readings.length > 0) return null
    const searching = Object.values(filter).some(Boolean)
    if (searching && query.data) return <NoMatches onClear={clear} />
    return query.currentData ? (
      <NoReadings />
    ) : (
      <Loading label="Loading readings" />
    )
  }

  return (
    <Screen title="Readings">
      <List
        data={readings}
        keyExtractor={idOf}
        getItemType={kindOf}
        renderItem={renderRow}
        onEndReached={loadMore}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom }}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            <TextField
              label="Search readings"
              placeholder="Words in a question or note"
              icon={Search}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              value={words}
              onChangeText={setWords}
            />
            <DateRangeFields
              fromLabel="From"
              toLabel="To"
              value={range}
              onChange={setRange}
            />
          </View>
        }
        ListFooterComponent={status()}
      />
    </Screen>
  )
}

function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No readings match"
      message="Try fewer words or wider dates."
    >
      <Button variant="outline" label="Clear filters" onPress={onClear} />
    </EmptyState>
  )
}

function NoReadings() {
  const router = useRouter()
  return (
    <EmptyState
      icon={BookOpen}
      title="No readings yet"
      message="Each reading that you save is kept here, with its cards and notes."
    >
      <Button
        label="Draw one card"
        onPress={() => router.navigate('/one-card')}
      />
      <Button
        variant="text"
        label="Start a four-card reading"
        onPress={() => router.navigate('/four-card')}
      />
    </EmptyState>
  )
}
