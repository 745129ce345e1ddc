import { SUITS, type Suit } from '@tornleaf/schemas'
import { View } from 'react-native'
import { SUIT_COLORS } from '@/lib/theme'
import type { ChipOption } from './chip'
import { Text } from './text'

/** Never alone: colour is no name for a suit. */
function SuitDot({ suit }: { suit: Suit }) {
  return (
    <View
      className="h-2 w-2 rounded-full"
      style={{ backgroundColor: SUIT_COLORS[suit] }}
    />
  )
}

interface SuitLabelProps {
  suit: Suit
  /** Follows the suit's name, as a date does. */
  detail?: string
  variant?: 'caption' | 'muted'
}

export function SuitLabel({
  suit,
  detail,
  variant = 'caption',
}: SuitLabelProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <SuitDot suit={suit} />
      <Text variant={variant} className="shrink">
        {detail ? `${suit} · ${detail}` : suit}
      </Text>
    </View>
  )
}

/** The suits, for RadioChips or CheckboxChips. */
export const SUIT_OPTIONS: ChipOption<Suit>[] = SUITS.map((suit) => ({
  value: suit,
  label: suit,
  mark: <SuitDot suit={suit} />,
}))
