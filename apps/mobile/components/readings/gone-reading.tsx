import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ScrollScreen } from '@/components/ui/screen'
import { IF_DELETED_LATELY } from '@/lib/wording'

export function GoneReading() {
  const router = useRouter()
  return (
    <ScrollScreen title="Reading" backTo="/readings">
      <EmptyState
        icon={BookOpen}
        title="This reading is not here"
        message={IF_DELETED_LATELY}
      >
        <Button
          label="Go to your readings"
          onPress={() => router.dismissTo('/readings')}
        />
      </EmptyState>
    </ScrollScreen>
  )
}
