import type { FlashListProps } from '@shopify/flash-list'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { List } from './list'

function Gap() {
  return <View className="h-3" />
}

/** A long column of panels that fills a Screen. */
export function PanelList<Item>(props: FlashListProps<Item>) {
  const { bottom } = useSafeAreaInsets()
  return (
    <List
      ItemSeparatorComponent={Gap}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: bottom + 24,
      }}
      {...props}
    />
  )
}
