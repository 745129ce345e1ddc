import { View } from 'react-native'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useDates } from '@/hooks/use-dates'
import { countOf } from '@/lib/wording'
import type { Restored } from '@/store/backup'
import { describeCounts } from './wording'

const ifAny = (count: number, noun: string) =>
  count > 0 ? countOf(count, noun) : null

export function RestoreReport(restored: Restored) {
  const { formatDayOf } = useDates()
  const { part, partCount, createdAt } = restored
  const title =
    partCount > 1 ? `Part ${part} of ${partCount} restored` : 'Backup restored'
  useAnnouncement(title)

  const rows = Object.entries({
    Added: describeCounts(restored.added) || 'Nothing',
    Updated: describeCounts(restored.updated) || 'Nothing',
    'Left alone': describeCounts(restored.leftAlone) || 'Nothing',
    'Not restored': ifAny(restored.problems.length, 'picture'),
    'Filled in': ifAny(restored.picturesMended, 'picture'),
    'Brought back': ifAny(restored.broughtBack, 'item'),
    'Moved to Recently deleted': ifAny(restored.deleted, 'item'),
    'Ready to resume': restored.readingToResume ? 'A four-card reading' : null,
  }).filter(([, value]) => value !== null)

  return (
    <Panel className="gap-2.5">
      <View className="gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text variant="caption">Made on {formatDayOf(createdAt)}</Text>
      </View>
      <View role="list" className="gap-2.5">
        {rows.map(([label, value]) => (
          <View
            key={label}
            accessible
            role="listitem"
            className="flex-row flex-wrap justify-between gap-x-4 border-t border-border pt-2.5"
          >
            <Text variant="muted" className="shrink">
              {label}
            </Text>
            <Text className="shrink">{value}</Text>
          </View>
        ))}
      </View>
    </Panel>
  )
}
