import { View } from 'react-native'
import { NotesSection } from '@/components/notes/notes-section'
import { SuitLabel } from '@/components/ui/suit'
import { Text } from '@/components/ui/text'
import type { Card } from '@/data/card-reads'
import { useDates } from '@/hooks/use-dates'
import { periodMade } from '@/lib/calendar'

/** All that is written about a card. */
export function CardText({ card }: { card: Card }) {
  const dates = useDates()
  return (
    <View className="gap-3">
      <View>
        <Text variant="display">{card.name}</Text>
        <SuitLabel
          variant="muted"
          suit={card.suit}
          detail={dates.formatPeriod(periodMade(card))}
        />
      </View>
      {card.statement ? (
        <Text variant="statement" selectable>
          {card.statement}
        </Text>
      ) : null}
      <NotesSection cardId={card.id} />
    </View>
  )
}
