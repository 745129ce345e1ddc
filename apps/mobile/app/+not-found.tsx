import { useRouter } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ScrollScreen } from '@/components/ui/screen'

export default function NotFoundRoute() {
  const router = useRouter()
  return (
    <ScrollScreen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing here"
        message="That link leads to no part of Tornleaf. Your deck is as you left it."
      >
        <Button label="Go to your deck" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  )
}
