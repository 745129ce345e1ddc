import { Gesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import {
  DOUBLE_TAP_SCALE,
  FITTED,
  type Point,
  type Stage,
  type Zoom,
  fromCentre,
  panBy,
  zoomBy,
} from '@/lib/zoom'

const GLIDE = { duration: 200 }

/** Pinch, drag and double tap over a picture, and the same moves for buttons. */
export function useZoom(stage: Stage, initial: Zoom) {
  // Kept apart from what is shown, so that a press during a glide adds a whole step.
  const target = useSharedValue(initial)
  const shown = useSharedValue({ ...initial })

  function jumpTo(zoom: Zoom) {
    'worklet'
    target.set(zoom)
    shown.set({ ...zoom })
  }

  function glideTo(zoom: Zoom) {
    'worklet'
    target.set(zoom)
    shown.set(withTiming({ ...zoom }, GLIDE))
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const focus = fromCentre(focalX, focalY, stage.frame)
      jumpTo(zoomBy(target.get(), scaleChange, focus, stage))
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        jumpTo(panBy(target.get(), { x: changeX, y: changeY }, stage))
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => {
        const focus = fromCentre(x, y, stage.frame)
        glideTo(
          target.get().scale > 1
            ? FITTED
            : zoomBy(FITTED, DOUBLE_TAP_SCALE, focus, stage),
        )
      }),
  )

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = shown.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return {
    gesture,
    style,
    zoomBy: (factor: number) =>
      glideTo(zoomBy(target.get(), factor, { x: 0, y: 0 }, stage)),
    panBy: (by: Point) => glideTo(panBy(target.get(), by, stage)),
  }
}
