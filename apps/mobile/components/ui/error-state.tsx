import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useAnnouncement } from '@/hooks/use-announcement'
import { explain } from '@/lib/errors'
import { Button } from './button'
import { EmptyState } from './empty-state'

interface Props {
  error: unknown
  title?: string
  level?: 1 | 2
  onRetry?: () => unknown
  className?: string
}

/** In place of content that failed to load. */
export function ErrorState({
  error,
  title = 'This could not be shown',
  onRetry,
  ...props
}: Props) {
  const message = explain(error)
  useAnnouncement(message)
  return (
    <EmptyState icon={CircleAlert} title={title} message={message} {...props}>
      {onRetry && <Button label="Retry" onPress={() => onRetry()} />}
    </EmptyState>
  )
}
