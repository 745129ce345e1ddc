import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native'
import { useStableCallback } from '@/hooks/use-stable-callback'

// Left on, a list jumps when a search is cleared, and hides what is added at its top.
const NO_ANCHORING = { disabled: true }

/**
 * A layout can be reported after its cell has moved, and FlashList throws if the
 * shortened list no longer has the old index, so the report goes to the latest handler.
 */
function Cell({ onLayout, ...props }: ViewProps) {
  const report = useStableCallback((event: LayoutChangeEvent) =>
    onLayout?.(event),
  )
  return <View {...props} onLayout={report} />
}

/** Draws only the items in sight. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}
