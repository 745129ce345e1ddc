import { Pressable, View } from 'react-native'
import { nameInReading } from '@/lib/reading-wording'
import { CARD_ASPECT } from '@/lib/theme'
import { useReadingCardQuery } from '@/store/readings'
import { CardBack } from './card-back'
import { SmallFace } from './card-face'
import { Flip } from './flip'

interface Props {
  number: number
  cardId: string
  state: 'turned' | 'next' | 'waiting'
  /** Its note is the one on screen. */
  current: boolean
  onPress: () => void
}

export function DealtCard({ number, cardId, state, current, onPress }: Props) {
  const { data: card } = useReadingCardQuery(cardId)
  const turned = state === 'turned'
  return (
    <Pressable
      role="button"
      aria-label={`Card ${number}`}
      accessibilityHint={turned ? card && nameInReading(card) : 'Face down'}
      disabled={state === 'waiting'}
      className="flex-1 active:opacity-70"
      onPress={onPress}
    >
      {current && (
        <View className="absolute -inset-1 rounded-xl border-2 border-primary" />
      )}
      <View style={{ aspectRatio: CARD_ASPECT }}>
        <Flip
          back={<CardBack number={number} ready={state !== 'waiting'} />}
          face={turned && <SmallFace of={card} />}
        />
      </View>
    </Pressable>
  )
}
