import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { View } from 'react-native'
import { ReadingRow } from '@/components/readings/reading-row'
import { Dialog } from '@/components/ui/dialog'
import { ErrorState } from '@/components/ui/error-state'
import { List } from '@/components/ui/list'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { TextField } from '@/components/ui/text-field'
import { useReadingResults } from '@/hooks/use-reading-results'

interface Props {
  visible: boolean
  onPick: (readingId: string) => void
  onClose: () => void
}

export function ReadingPicker({ onPick, ...dialog }: Props) {
  return (
    <Dialog fill title="Choose a reading" {...dialog}>
      <PickableReadings onPick={onPick} />
    </Dialog>
  )
}

function PickableReadings({ onPick }: Pick<Props, 'onPick'>) {
  const [words, setWords] = useState('')
  const { query, readings, loadMore } = useReadingResults({
    words: words.trim(),
    from: null,
    to: null,
  })

  return (
    <>
      <View className="px-4 pb-3">
        <TextField
          label="Search readings"
          icon={Search}
          autoCorrect={false}
          value={words}
          onChangeText={setWords}
        />
      </View>
      <List
        data={readings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReadingRow reading={item} onPick={onPick} />}
        onEndReached={loadMore}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListEmptyComponent={
          query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : query.data ? (
            <Notice message="No readings match. Try fewer words." />
          ) : (
            <Loading />
          )
        }
      />
    </>
  )
}
