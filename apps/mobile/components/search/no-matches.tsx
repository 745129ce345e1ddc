import SearchX from 'lucide-react-native/icons/search-x'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'

export function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No cards match"
      message="Try fewer words, wider dates or more suits."
    >
      <Button variant="outline" label="Clear filters" onPress={onClear} />
    </EmptyState>
  )
}
