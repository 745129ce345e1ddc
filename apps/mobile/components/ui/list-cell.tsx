import { useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A FlashList's `CellRendererComponent`. A layout can be reported after its cell
 * has moved, and FlashList throws if the shortened list no longer has the old
 * index, so the report goes to the cell's latest handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const latest = useRef(onLayout)
  useLayoutEffect(() => {
    latest.current = onLayout
  })
  return <View {...props} onLayout={(event) => latest.current?.(event)} />
}
