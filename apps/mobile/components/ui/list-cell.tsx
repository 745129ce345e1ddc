import { View, type ViewProps } from 'react-native'
import { useLatest } from '@/hooks/use-latest'

/**
 * A FlashList's `CellRendererComponent`. A layout can be reported after its cell
 * has moved, and FlashList throws if the shortened list no longer has the old
 * index, so the report goes to the cell's latest handler.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const latest = useLatest(onLayout)
  return <View {...props} onLayout={(event) => latest.current?.(event)} />
}
