import { Gesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { DOUBLE_TAP_SCALE, type Stage, type Zoom, fromCentre } from '@/lib/zoom'
import type { Browsing } from './use-browsing'

const SWIPE_DISTANCE = 50
const SETTLE = { duration: 180 }

/** On Card Detail a swipe turns to a neighbour, and a pinch or double tap opens the zoom. */
export function useCardGestures(
  { frame, picture }: Stage,
  browsing: Browsing | null,
  onZoom: (opening: Zoom) => void,
) {
  const shift = useSharedValue(0)
  const scale = useSharedValue(1)
  const pinchedAt = useSharedValue({ x: 0, y: 0 })
  const goToPrevious = browsing?.goToPrevious
  const goToNext = browsing?.goToNext

  function openZoom(to: number, x: number, y: number) {
    const focus = fromCentre(x, y, frame)
    onZoom({
      scale: to,
      x: focus.x / picture.width,
      y: focus.y / picture.height,
    })
  }

  const swipe = Gesture.Pan()
    .enabled(browsing !== null)
    .maxPointers(1)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onChange(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX }, completed) => {
      const turn = translationX < 0 ? goToNext : goToPrevious
      if (completed && turn && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(turn)
        // The neighbour comes in from the other side.
        shift.set(-shift.get())
      }
      shift.set(withTiming(0, SETTLE))
    })

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => pinchedAt.set({ x: focalX, y: focalY }))
    .onChange((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => {
      const { x, y } = pinchedAt.get()
      if (scale.get() > 1) scheduleOnRN(openZoom, scale.get(), x, y)
      scale.set(withTiming(1, SETTLE))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => scheduleOnRN(openZoom, DOUBLE_TAP_SCALE, x, y))

  const style = useAnimatedStyle(() => {
    const focus = fromCentre(pinchedAt.get().x, pinchedAt.get().y, frame)
    const growth = scale.get() - 1
    return {
      transform: [
        { translateX: shift.get() - focus.x * growth },
        { translateY: -focus.y * growth },
        { scale: scale.get() },
      ],
    }
  })

  return { gesture: Gesture.Race(pinch, swipe, doubleTap), style }
}
