import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useServices } from './use-services'

export type Playback = ReturnType<typeof usePlayback>

/** Counts a slideshow's steps. The count has no end, and goes below zero by stepping back. */
export function usePlayback(seconds: number, cardCount: number) {
  const { screenLock } = useServices()
  const [paused, setPaused] = useState(false)
  const [stepsByTimer, setStepsByTimer] = useState(0)
  const [stepsByHand, setStepsByHand] = useState(0)
  // A covered screen stays mounted.
  const playing = useIsFocused() && !paused
  const canStep = cardCount > 1

  useEffect(() => {
    if (playing) return screenLock.keepAwake()
  }, [playing, screenLock])

  // A step by hand restarts the timer, so that its card gets the whole interval.
  useEffect(() => {
    if (!playing || !canStep) return
    const timer = setInterval(
      () => setStepsByTimer((steps) => steps + 1),
      seconds * 1000,
    )
    return () => clearInterval(timer)
  }, [playing, canStep, seconds, stepsByHand])

  return {
    step: stepsByTimer + stepsByHand,
    canStep,
    stepBy: (change: number) => setStepsByHand((steps) => steps + change),
    paused,
    togglePaused: () => setPaused(!paused),
  }
}
