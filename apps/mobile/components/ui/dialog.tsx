import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'
import { IconButton } from './icon-button'
import { Overlay, type OverlayProps } from './overlay'
import { Text } from './text'

const MARGIN = 12

interface DialogProps extends Omit<OverlayProps, 'label'> {
  title: string
  /** Buttons, in a row under the content. Without any, the dialog gets a Close button. */
  actions?: ReactNode
  /** Nearly fills the screen, for content that pads and scrolls itself, as a grid does. */
  fill?: boolean
}

export function Dialog({
  title,
  actions,
  fill,
  children,
  ...overlay
}: DialogProps) {
  const insets = useSafeAreaInsets()
  return (
    <Overlay label={title} {...overlay}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-center"
          style={{
            paddingTop: insets.top + MARGIN,
            paddingBottom: insets.bottom + MARGIN,
            paddingHorizontal: Math.max(insets.left, insets.right) + MARGIN,
          }}
        >
          <View
            className={cn(
              'w-full shrink overflow-hidden rounded-2xl border border-border bg-background',
              fill ? 'max-w-3xl flex-1' : 'max-w-md',
            )}
          >
            <View
              className={cn(
                'min-h-[60px] flex-row items-center pr-2 pt-2',
                fill ? 'pl-4' : 'pl-5',
              )}
            >
              <Text variant="title" level={2} className="flex-1 py-2 pr-3">
                {title}
              </Text>
              {!actions && (
                <IconButton icon={X} label="Close" onPress={overlay.onClose} />
              )}
            </View>
            {fill ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-3 px-5 pb-5"
              >
                {children}
              </ScrollView>
            )}
            {actions ? (
              <View
                className={cn(
                  'flex-row flex-wrap justify-end gap-3',
                  fill ? 'p-4' : 'px-5 pb-5',
                )}
              >
                {actions}
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}
