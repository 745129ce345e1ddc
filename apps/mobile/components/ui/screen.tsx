import type { Href } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGoBack } from '@/hooks/use-go-back'
import { cn } from '@/lib/cn'
import { IconButton } from './icon-button'
import { Text } from './text'

/** Keeps lines short enough to read on a tablet. */
const READABLE_WIDTH = 'w-full max-w-2xl self-center'

// Room under the caret for the field's edge, its message and a row of buttons.
const KEYBOARD_CLEARANCE = 96

/** The ground of every screen. Its content minds the bottom inset, so that lists run under it. */
export function Page({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  )
}

interface ScreenProps {
  title?: string
  /** At the right of the header: a text Button, say. */
  action?: ReactNode
  /** Where Back leads when a link opened this screen. The Deck, unless given. */
  backTo?: Href
  /** Uses a tablet's whole width. */
  wide?: boolean
  children: ReactNode
}

/** A header over content that has no padding and scrolls by itself, as a list does. */
export function Screen({ title, action, backTo, wide, children }: ScreenProps) {
  const goBack = useGoBack(backTo)
  return (
    <Page>
      <View className="flex-row items-start px-2 pb-1 pt-3">
        <IconButton
          icon={ChevronLeft}
          label="Back"
          size={26}
          onPress={goBack}
        />
        <View className="min-h-11 flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
          {title ? (
            <Text variant="title" className="shrink grow py-2">
              {title}
            </Text>
          ) : null}
          {action}
        </View>
      </View>
      <View className={cn('flex-1', !wide && READABLE_WIDTH)}>{children}</View>
    </Page>
  )
}

interface ScrollBodyProps {
  /** Of a bar that rides on the keyboard below this body. */
  footerHeight?: number
  /** For content that comes in steps: each new one starts at the top. */
  step?: number
  className?: string
  children: ReactNode
}

/** A padded, scrolling column that keeps the field in use above the keyboard. */
export function ScrollBody({
  footerHeight = 0,
  step,
  className,
  children,
}: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets()
  const scroller = useRef<KeyboardAwareScrollViewRef>(null)
  useEffect(() => {
    if (step !== undefined)
      scroller.current?.scrollTo({ y: 0, animated: false })
  }, [step])

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={Math.max(KEYBOARD_CLEARANCE, footerHeight + 40)}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: footerHeight ? 0 : bottom,
      }}
    >
      <View className={cn('grow gap-4 px-4 pb-6 pt-1', className)}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}

interface ScrollScreenProps extends ScreenProps, Pick<ScrollBodyProps, 'step'> {
  /** Stays at the bottom, and above the keyboard: Save, and why it failed. */
  footer?: ReactNode
}

/** A Screen for forms and text. Its children stand in a column, 16 px apart. */
export function ScrollScreen({
  footer,
  step,
  wide,
  children,
  ...header
}: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const width = wide ? undefined : READABLE_WIDTH
  return (
    <Screen wide {...header}>
      <ScrollBody
        step={step}
        footerHeight={footer ? footerHeight : 0}
        className={width}
      >
        {children}
      </ScrollBody>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="bg-background" style={{ paddingBottom: bottom }}>
            <View
              className={cn('gap-3 px-4 py-3', width)}
              onLayout={(event) =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  )
}
