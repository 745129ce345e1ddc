import { useEffect } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Playback } from './use-playback'

const SWIPE_DISTANCE = 50
const GLIDE = { duration: 400 }

/** The step that is in the frame. It glides after the playback's, and follows a finger. */
export function useSlideStrip(
  { step, canStep, stepBy }: Playback,
  slideWidth: number,
) {
  const position = useSharedValue(step)

  useEffect(() => position.set(withTiming(step, GLIDE)), [position, step])

  const swipe = Gesture.Pan()
    .enabled(canStep)
    .activeOffsetX([-16, 16])
    .onChange(({ translationX }) =>
      position.set(step - translationX / slideWidth),
    )
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(stepBy, -Math.sign(translationX))
      } else {
        position.set(withTiming(step, GLIDE))
      }
    })

  return { position, swipe }
}
