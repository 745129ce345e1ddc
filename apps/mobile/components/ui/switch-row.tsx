import { Pressable, Switch, View } from 'react-native'
import { usePalette } from '@/hooks/use-palette'
import { PALETTES } from '@/lib/theme'
import { Text } from './text'

interface Props {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

// A browser names the thumb's second colour apart, and would paint it green.
const THUMB = {
  thumbColor: PALETTES.light.card,
  activeThumbColor: PALETTES.light.card,
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: Props) {
  const palette = usePalette()
  return (
    <View className="flex-row items-center gap-4">
      {/* The words widen the target for a finger. Screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center active:opacity-70"
      >
        <Text className="font-sans-medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.input, true: palette.primary }}
        ios_backgroundColor={palette.input}
        {...THUMB}
      />
    </View>
  )
}
