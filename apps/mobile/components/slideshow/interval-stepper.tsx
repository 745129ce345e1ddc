import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { countOf } from '@/lib/wording'
import { isAllowedInterval } from '@/store/slideshow'

const REPEAT_MS = 90

interface Props {
  seconds: number
  onChange: (seconds: number) => void
}

/** A tap changes the interval by a second, and holding a button runs on. */
export function IntervalStepper({ seconds, onChange }: Props) {
  const [heldChange, setHeldChange] = useState(0)

  useEffect(() => {
    if (heldChange === 0 || !isAllowedInterval(seconds + heldChange)) return
    const timer = setTimeout(() => onChange(seconds + heldChange), REPEAT_MS)
    return () => clearTimeout(timer)
  }, [heldChange, seconds, onChange])

  const changingBy = (change: number) => ({
    disabled: !isAllowedInterval(seconds + change),
    onPress() {
      onChange(seconds + change)
      AccessibilityInfo.announceForAccessibility(
        countOf(seconds + change, 'second'),
      )
    },
    onLongPress: () => setHeldChange(change),
    onPressOut: () => setHeldChange(0),
  })

  return (
    <View
      role="group"
      aria-label="Time on each card"
      className="flex-row flex-wrap items-center justify-between gap-2"
    >
      <Text className="font-sans-medium">Time on each card</Text>
      <View className="flex-row items-center">
        <IconButton
          variant="filled"
          icon={Minus}
          label="Shorter"
          {...changingBy(-1)}
        />
        <Text className="min-w-14 px-1 text-center font-sans-semibold">
          {seconds} s
        </Text>
        <IconButton
          variant="filled"
          icon={Plus}
          label="Longer"
          {...changingBy(1)}
        />
      </View>
    </View>
  )
}
