import { useLocalSearchParams } from 'expo-router'
import { ReadingDetailScreen } from '@/components/readings/reading-detail-screen'

export default function ReadingDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ReadingDetailScreen key={id} id={id} />
}
