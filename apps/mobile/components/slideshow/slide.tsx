import { StyleSheet, View } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { CardPicture } from '@/components/deck/card-picture'
import { PicturePlaceholder } from '@/components/deck/picture-placeholder'
import { Text } from '@/components/ui/text'
import { explain } from '@/lib/errors'
import { useCardQuery } from '@/store/cards'

interface Props {
  cardId: string
  showName: boolean
  /** Whether it is the card being shown, and not one waiting beside the frame. */
  current: boolean
  step: number
  position: SharedValue<number>
  width: number
}

export function Slide({
  cardId,
  showName,
  current,
  step,
  position,
  width,
}: Props) {
  const { data: card, error } = useCardQuery(cardId)
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: (step - position.get()) * width }],
  }))

  return (
    <Animated.View
      aria-hidden={!current}
      style={[StyleSheet.absoluteFill, place]}
    >
      <View className="flex-1">
        {card && <CardPicture card={card} from="original" label={card.name} />}
        {card === null && <PicturePlaceholder message="Deleted card" />}
        {card === undefined && error && (
          <PicturePlaceholder message={explain(error)} />
        )}
      </View>
      {card && showName && (
        <View className="min-h-16 justify-center px-4 py-1.5">
          <Text variant="title" className="text-center">
            {card.name}
          </Text>
        </View>
      )}
    </Animated.View>
  )
}
