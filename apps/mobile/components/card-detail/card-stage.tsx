import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { CardPicture } from '@/components/deck/card-picture'
import { IconButton } from '@/components/ui/icon-button'
import type { Card } from '@/data/card-reads'
import type { Browsing } from '@/hooks/use-browsing'
import { useCardGestures } from '@/hooks/use-card-gestures'
import type { Size } from '@/lib/services'
import { CARD_ASPECT } from '@/lib/theme'
import { type Zoom, fitInto } from '@/lib/zoom'

const ARROW_ROOM = 52
const UPRIGHT = { width: CARD_ASPECT, height: 1 }
const LIFTED = { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)' }

/** The arrows keep their corners. The picture goes between or above them, whichever is larger. */
function fitClearOfArrows(frame: Size, shape: Size): Size {
  const between = fitInto(
    { ...frame, width: frame.width - 2 * ARROW_ROOM },
    shape,
  )
  const above = fitInto(
    { ...frame, height: frame.height - 2 * ARROW_ROOM },
    shape,
  )
  return above.width > between.width ? above : between
}

interface Props {
  card: Card
  frame: Size
  browsing: Browsing | null
  onZoom: (opening: Zoom) => void
}

/** A card's picture, with the gestures and arrows that lead on from it. */
export function CardStage({ card, frame, browsing, onZoom }: Props) {
  const fit = browsing ? fitClearOfArrows : fitInto
  const picture = fit(frame, card.image ?? UPRIGHT)
  const { gesture, style } = useCardGestures(
    { frame, picture },
    browsing,
    onZoom,
  )
  return (
    <View className="z-10" style={frame}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          className="flex-1 items-center justify-center"
        >
          <Animated.View style={[picture, style]}>
            <View
              className="flex-1 overflow-hidden rounded-[10px] bg-muted"
              style={LIFTED}
            >
              <CardPicture card={card} from="original" label={card.name} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {browsing && (
        <>
          <IconButton
            icon={ArrowLeft}
            label="Previous card"
            disabled={!browsing.goToPrevious}
            onPress={browsing.goToPrevious}
            className="absolute bottom-0 left-0 bg-muted"
          />
          <IconButton
            icon={ArrowRight}
            label="Next card"
            disabled={!browsing.goToNext}
            onPress={browsing.goToNext}
            className="absolute bottom-0 right-0 bg-muted"
          />
        </>
      )}
    </View>
  )
}
