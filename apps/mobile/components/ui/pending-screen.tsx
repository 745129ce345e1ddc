import type { Href } from 'expo-router'
import { ErrorState } from '@/components/ui/error-state'
import { Loading } from '@/components/ui/loading'
import { ScrollScreen } from '@/components/ui/screen'

interface Props {
  title: string
  backTo?: Href
  error: unknown
  onRetry: () => unknown
}

/** A screen whose content is still being read, or could not be. */
export function PendingScreen({ error, onRetry, ...header }: Props) {
  return (
    <ScrollScreen {...header}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Loading />}
    </ScrollScreen>
  )
}
