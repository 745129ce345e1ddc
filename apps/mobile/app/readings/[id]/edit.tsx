import { useLocalSearchParams } from 'expo-router'
import { EditReadingScreen } from '@/components/readings/edit-reading-screen'

export default function EditReadingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditReadingScreen key={id} id={id} />
}
