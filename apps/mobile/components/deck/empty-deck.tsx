import { useRouter } from 'expo-router'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { TornPaperCards } from './torn-paper-cards'

export function EmptyDeck() {
  const router = useRouter()
  return (
    <EmptyState
      picture={<TornPaperCards />}
      title="Add your first card"
      message="Photograph a card you have made, or choose it from your library. It stays on this device at full quality."
    >
      <Button label="Add Card" onPress={() => router.navigate('/cards/new')} />
      <Button
        variant="text"
        label="Restore from a backup"
        onPress={() => router.navigate('/settings/restore')}
      />
    </EmptyState>
  )
}
