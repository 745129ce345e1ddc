import { Pressable, View } from 'react-native'
import { Panel } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import type { ExportChoice } from '@/export/pdf/contents'
import { cn } from '@/lib/cn'
import type { ChoiceWording } from './choices'

interface Props {
  choices: ChoiceWording[]
  chosen: ExportChoice
  disabled: boolean
  onChoose: (choice: ExportChoice) => void
}

export function ChoiceList({ choices, chosen, disabled, onChoose }: Props) {
  return (
    <Panel
      role="radiogroup"
      aria-label="What to export"
      className="gap-0 overflow-hidden p-0"
    >
      {choices.map(({ value, label, holds }, index) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          accessibilityHint={holds}
          aria-checked={value === chosen}
          disabled={disabled}
          onPress={() => onChoose(value)}
          className={cn(
            'flex-row items-center gap-3.5 border-border px-3.5 py-2.5 active:bg-muted',
            index > 0 && 'border-t',
            disabled && value !== chosen && 'opacity-40',
          )}
        >
          <RadioMark checked={value === chosen} />
          <View className="flex-1">
            <Text className="font-sans-medium">{label}</Text>
            <Text variant="caption" numberOfLines={2}>
              {holds}
            </Text>
          </View>
        </Pressable>
      ))}
    </Panel>
  )
}

function RadioMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={cn(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
        checked ? 'border-primary' : 'border-input',
      )}
    >
      {checked && <View className="h-3 w-3 rounded-full bg-primary" />}
    </View>
  )
}
