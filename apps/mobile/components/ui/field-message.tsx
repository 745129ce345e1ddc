import { useAnnouncement } from '@/hooks/use-announcement'
import { Text } from './text'

interface Props {
  error?: string | null
  hint?: string
}

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: Props) {
  useAnnouncement(error)
  if (error) {
    return (
      <Text role="alert" variant="caption" className="text-destructive">
        {error}
      </Text>
    )
  }
  return hint ? <Text variant="caption">{hint}</Text> : null
}
