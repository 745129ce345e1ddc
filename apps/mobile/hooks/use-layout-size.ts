import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import type { Size } from '@/lib/services'

/** The size of the view that is given `onLayout`. Null until it has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null)

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout
    // A covered screen can measure as nothing.
    if (width > 0) setSize({ width, height })
  }

  return { size, onLayout }
}
