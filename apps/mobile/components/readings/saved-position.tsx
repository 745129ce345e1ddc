import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/text'
import type { SavedReading } from '@/data/reading-reads'
import { cn } from '@/lib/cn'
import { nameInReading } from '@/lib/reading-wording'
import { LargeFace, SmallFace } from './card-face'

const LONE_CARD_HEIGHT = 340

interface Props {
  position: SavedReading['cards'][number]
  /** A one-card reading has none, and its card is shown large. */
  number?: number
  onOpen: () => void
}

export function SavedPosition({ position, number, onOpen }: Props) {
  const name = nameInReading(position)
  const alone = number === undefined
  return (
    <View
      role="article"
      className={cn('gap-3.5', !alone && 'flex-row items-start')}
    >
      <Pressable
        role="link"
        aria-label={name}
        disabled={!position.card}
        className={cn('active:opacity-70', !alone && 'w-[76px] sm:w-28')}
        onPress={onOpen}
      >
        {alone ? (
          <LargeFace of={position} maxHeight={LONE_CARD_HEIGHT} />
        ) : (
          <SmallFace of={position} />
        )}
      </Pressable>
      <View className={cn('gap-1', !alone && 'flex-1')}>
        <View>
          {!alone && <Text variant="caption">{`Card ${number}`}</Text>}
          <Text variant="heading">{name}</Text>
        </View>
        {position.notes.map(({ id, text }, index) => (
          <View
            key={id}
            className={cn(index > 0 && 'mt-1 border-t border-border pt-2')}
          >
            <Text selectable>{text}</Text>
          </View>
        ))}
        {position.notes.length === 0 && <Text variant="muted">No note</Text>}
      </View>
    </View>
  )
}
