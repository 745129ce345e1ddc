import { useLocalSearchParams } from 'expo-router'
import { EditCardScreen } from '@/components/card-form/edit-card-screen'

export default function EditCardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditCardScreen key={id} id={id} />
}
