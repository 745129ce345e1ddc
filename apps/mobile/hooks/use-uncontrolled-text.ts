import { useLayoutEffect, useRef, useState } from 'react'
import { type TextInput, useWindowDimensions } from 'react-native'
import { usePalette } from './use-palette'

/**
 * Writing to an input can end dictation, so what is typed is never echoed back.
 * The input is rewritten only when `value` changes to something else, as on a reset.
 */
export function useUncontrolledText(value: string) {
  const input = useRef<TextInput>(null)
  const [text, setText] = useState(value)
  const [lastValue, setLastValue] = useState(value)
  const [mount, setMount] = useState({ key: 0, defaultValue: value })
  const [timesCleared, setTimesCleared] = useState(0)

  // A phone puts `defaultValue` back when the text's colour or size changes, as at dusk.
  const look = `${usePalette().foreground} ${useWindowDimensions().fontScale}`
  const [lastLook, setLastLook] = useState(look)
  if (look !== lastLook) {
    setLastLook(look)
    setMount({ key: mount.key, defaultValue: text })
  }

  if (value !== lastValue) {
    setLastValue(value)
    if (value !== text) {
      setText(value)
      // Clearing in place keeps the keyboard up. Other text needs a new input.
      const cleared = value === ''
      if (cleared) setTimesCleared(timesCleared + 1)
      setMount({ key: mount.key + (cleared ? 0 : 1), defaultValue: value })
    }
  }

  useLayoutEffect(() => {
    if (timesCleared > 0) input.current?.clear()
  }, [timesCleared])

  return { input, mount, text, onTyped: setText }
}
