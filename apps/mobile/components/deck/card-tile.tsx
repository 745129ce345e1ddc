import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { SuitLabel } from '@/components/ui/suit'
import { Text } from '@/components/ui/text'
import type { Card } from '@/data/card-reads'
import { useDates } from '@/hooks/use-dates'
import { periodMade } from '@/lib/calendar'
import { CardThumbnail } from './card-picture'

interface Props {
  card: Card
  role: 'link' | 'button'
  badge?: string
  onPress: (card: Card) => void
}

export const CardTile = memo(function CardTile({
  card,
  role,
  badge,
  onPress,
}: Props) {
  const made = useDates().formatPeriod(periodMade(card))
  return (
    <Pressable
      role={role}
      aria-label={[card.name, card.suit, made, badge]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(card)}
      className="mx-1.5 mb-3.5 active:opacity-70"
    >
      <CardThumbnail card={card} />
      <Text variant="name" numberOfLines={3} className="mt-1.5">
        {card.name}
      </Text>
      <SuitLabel suit={card.suit} />
      {badge ? (
        <View className="absolute left-1.5 top-1.5 rounded-xl bg-foreground px-2 py-0.5">
          <Text variant="label" className="text-background">
            {badge}
          </Text>
        </View>
      ) : null}
    </Pressable>
  )
})
