import { View } from 'react-native'
import { Text } from './text'

interface Props {
  /** Shown above the bar: "Checking 12 of 214". */
  label: string
  done: number
  total: number
}

export function ProgressBar({ label, done, total }: Props) {
  const percent =
    total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="label">{label}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  )
}
