import { View } from 'react-native'
import {
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller'
import { Text } from '@/components/ui/text'

/** On a phone the keyboard hides the results, so their count rides on top of it. */
export function CountAboveKeyboard({ count }: { count: string }) {
  const keyboardShown = useKeyboardState((keyboard) => keyboard.isVisible)
  if (!keyboardShown) return null
  return (
    <KeyboardStickyView
      aria-hidden
      pointerEvents="none"
      style={{ position: 'absolute', right: 16, bottom: 8 }}
    >
      <View className="rounded-3xl bg-primary px-3.5 py-1.5">
        <Text variant="label" className="text-primary-foreground">
          {count}
        </Text>
      </View>
    </KeyboardStickyView>
  )
}
