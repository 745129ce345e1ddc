import { useLocalSearchParams } from 'expo-router'
import { ExportScreen } from '@/components/export/export-screen'

export default function ExportRoute() {
  const { choice, reading } = useLocalSearchParams<{
    choice?: string
    reading?: string
  }>()
  const opening = reading
    ? 'reading'
    : choice === 'search'
      ? 'search'
      : 'everything'
  return (
    <ExportScreen
      key={`${opening} ${reading}`}
      initialChoice={opening}
      initialReadingId={reading ?? null}
    />
  )
}
