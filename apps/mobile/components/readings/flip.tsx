import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const TURN = { duration: 500, reduceMotion: ReduceMotion.System }
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const

function sideAt(degrees: number) {
  'worklet'
  return {
    opacity: Math.abs(degrees) < 90 ? 1 : 0,
    transform: [{ perspective: 900 }, { rotateY: `${degrees}deg` }],
  }
}

interface Props {
  back: ReactNode
  /** The card turns once it is given a face, so until then there is nothing to find out. */
  face: ReactNode
}

/** Fills its parent. */
export function Flip({ back, face }: Props) {
  const faceUp = Boolean(face)
  const degrees = useSharedValue(faceUp ? 180 : 0)
  useEffect(() => {
    degrees.set(faceUp ? withTiming(180, TURN) : 0)
  }, [degrees, faceUp])

  const backSide = useAnimatedStyle(() => sideAt(degrees.get()))
  const faceSide = useAnimatedStyle(() => sideAt(degrees.get() - 180))
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, CENTRED, backSide]}>
        {back}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, CENTRED, faceSide]}>
        {face}
      </Animated.View>
    </>
  )
}
