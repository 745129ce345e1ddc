import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScrollBody } from '@/components/ui/screen'
import { useLayoutSize } from '@/hooks/use-layout-size'
import type { Size } from '@/lib/services'

const TWO_PANES_FROM = 640
const GUTTER = 16

interface Props {
  picture: (frame: Size) => ReactNode
  children: ReactNode
}

/** The picture above the text, or beside it where there is room. */
export function CardPanes({ picture, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  const { size, onLayout } = useLayoutSize()
  const beside = size !== null && size.width >= TWO_PANES_FROM
  return (
    <View className="flex-1 flex-row" onLayout={onLayout}>
      {beside && (
        <View className="z-10 px-4 pt-1">
          {picture({
            width: size.width / 2 - GUTTER,
            height: size.height - bottom - 1.5 * GUTTER,
          })}
        </View>
      )}
      {/* One body in both layouts, so that turning the device keeps a note being written. */}
      {size && (
        <View className="flex-1">
          <ScrollBody className={beside ? 'pr-8' : 'gap-3'}>
            {!beside &&
              picture({
                width: size.width - 2 * GUTTER,
                height: size.height * 0.54,
              })}
            {children}
          </ScrollBody>
        </View>
      )}
    </View>
  )
}
