import { DAYS_UNTIL_PURGE } from '@tornleaf/schemas'
import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ScrollScreen } from '@/components/ui/screen'

export function GoneReading() {
  const router = useRouter()
  return (
    <ScrollScreen title="Reading" backTo="/readings">
      <EmptyState
        icon={BookOpen}
        title="This reading is not here"
        message={`If it was deleted in the last ${DAYS_UNTIL_PURGE} days, Recently deleted in Settings can bring it back.`}
      >
        <Button
          label="Go to your readings"
          onPress={() => router.dismissTo('/readings')}
        />
      </EmptyState>
    </ScrollScreen>
  )
}
