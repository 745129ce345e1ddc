import { useLocalSearchParams } from 'expo-router'
import { CardDetailScreen } from '@/components/card-detail/card-detail-screen'

export default function CardDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <CardDetailScreen id={id} />
}
