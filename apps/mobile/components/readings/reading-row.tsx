import { useRouter } from 'expo-router'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/text'
import type { ListedReading } from '@/data/reading-reads'
import { useDates } from '@/hooks/use-dates'
import { cn } from '@/lib/cn'
import { KIND_NAMES, titleOfReading } from '@/lib/reading-wording'
import { SmallFace } from './card-face'

export const ReadingRow = memo(function ReadingRow({
  reading,
  onPick,
}: {
  reading: ListedReading
  /** In place of opening the reading. */
  onPick?: (id: string) => void
}) {
  const { entity, id, day, cards } = reading
  const router = useRouter()
  const caption = `${useDates().formatDay(day, 'short')} · ${KIND_NAMES[entity]}`
  const oneCard = entity === 'draw'
  const title = titleOfReading(reading)
  return (
    <Pressable
      role={onPick ? 'button' : 'link'}
      aria-label={`${title}, ${caption}`}
      className={cn(
        'mb-3 gap-3 rounded-xl border border-border bg-card p-3.5 active:bg-muted',
        oneCard && 'flex-row-reverse items-center',
      )}
      onPress={() => (onPick ? onPick(id) : router.navigate(`/readings/${id}`))}
    >
      <View className={cn('gap-0.5', oneCard && 'flex-1')}>
        <Text variant="caption">{caption}</Text>
        <Text
          variant={oneCard ? 'heading' : 'statement'}
          level={null}
          numberOfLines={3}
        >
          {title}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {cards.map((card, place) => (
          // By place, so that a recycled row keeps its picture views.
          <View key={place} className="w-[58px] shrink">
            <SmallFace of={card} />
          </View>
        ))}
      </View>
    </Pressable>
  )
})
