import { Image } from 'expo-image'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import X from 'lucide-react-native/icons/x'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { CardPicture } from '@/components/deck/card-picture'
import { IconButton } from '@/components/ui/icon-button'
import type { Card } from '@/data/card-reads'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useZoom } from '@/hooks/use-zoom'
import { useZoomReference } from '@/hooks/use-zoom-reference'
import { FITTED, type Zoom, fitInto, zoomBy } from '@/lib/zoom'

const BUTTON_STEP = 2
const MOVES = [
  { label: 'Look left', icon: ArrowLeft, x: 1, y: 0 },
  { label: 'Look up', icon: ArrowUp, x: 0, y: 1 },
  { label: 'Look down', icon: ArrowDown, x: 0, y: -1 },
  { label: 'Look right', icon: ArrowRight, x: -1, y: 0 },
]

interface Props {
  card: Card
  /** The scale to open at, about a point given in picture widths and heights from the centre. */
  opening: Zoom
  onClose: () => void
}

/** The original over the whole screen, sharp at every scale. */
export function ZoomViewer({ card, opening, onClose }: Props) {
  const screen = useSafeAreaFrame()
  const { size, onLayout } = useLayoutSize()
  const { width, height } = size ?? screen
  const insets = useSafeAreaInsets()
  const sharp = useZoomReference(card.files?.originalPath)
  const [sharpShown, setSharpShown] = useState(false)

  const frame = { width, height }
  const picture = fitInto(frame, card.image ?? frame)
  const stage = { frame, picture }
  const focus = { x: opening.x * picture.width, y: opening.y * picture.height }
  const zoom = useZoom(stage, zoomBy(FITTED, opening.scale, focus, stage))

  return (
    // A modal lies outside the app's own gesture root.
    <GestureHandlerRootView onLayout={onLayout}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label={card.name}
          collapsable={false}
          className="flex-1 items-center justify-center overflow-hidden bg-background"
        >
          <Animated.View style={[picture, zoom.style]}>
            {!sharpShown && <CardPicture card={card} />}
            {sharp ? (
              <Image
                source={sharp}
                allowDownscaling={false}
                contentFit="contain"
                draggable={false}
                accessibilityLabel=""
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
                onDisplay={() => setSharpShown(true)}
              />
            ) : null}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        className="absolute"
        style={{ top: insets.top + 12, right: insets.right + 12 }}
      >
        <IconButton variant="filled" icon={X} label="Close" onPress={onClose} />
      </View>
      <View
        className="absolute flex-row self-center rounded-full border border-border bg-card p-1"
        style={{ bottom: insets.bottom + 16 }}
      >
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoom.zoomBy(1 / BUTTON_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoom.zoomBy(BUTTON_STEP)}
        />
        <View className="mx-1 my-2 w-px bg-border" />
        {MOVES.map(({ x, y, ...button }) => (
          <IconButton
            key={button.label}
            color="muted-foreground"
            size={20}
            onPress={() =>
              zoom.panBy({ x: (x * width) / 2, y: (y * height) / 2 })
            }
            {...button}
          />
        ))}
      </View>
    </GestureHandlerRootView>
  )
}
