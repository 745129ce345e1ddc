import { useRouter } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { Loading } from '@/components/ui/loading'
import { ScrollScreen } from '@/components/ui/screen'
import { WHOLE_DECK } from '@/lib/card-filter'
import { useCardCountQuery } from '@/store/cards'
import { SlideshowOptions } from './slideshow-options'

export function SlideshowScreen() {
  const router = useRouter()
  const { data: deckSize, error, refetch } = useCardCountQuery(WHOLE_DECK)
  if (deckSize) return <SlideshowOptions />

  return (
    <ScrollScreen title="Slideshow">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : deckSize === undefined ? (
        <Loading />
      ) : (
        <EmptyState
          icon={Play}
          title="No cards to show yet"
          message="Add a card, and your deck can play here, one picture at a time."
        >
          <Button
            label="Add Card"
            onPress={() => router.replace('/cards/new')}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  )
}
