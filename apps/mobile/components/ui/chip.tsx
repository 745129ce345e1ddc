import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon } from './icon'
import { Text } from './text'

interface ChipProps extends Omit<PressableProps, 'children' | 'role'> {
  label: string
  role: 'radio' | 'checkbox'
  checked: boolean
  /** Stands before the label, and gives way to a tick when the chip is checked. */
  mark?: ReactNode
}

function Chip({ label, checked, mark, className, ...props }: ChipProps) {
  return (
    <Pressable
      aria-checked={checked}
      className={cn(
        'min-h-11 min-w-[52px] max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3 py-1 active:opacity-70',
        checked ? 'border-foreground bg-foreground' : 'border-border bg-card',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {mark && (
        // One width for mark and tick, or a tap would rewrap the row under the finger.
        <View className="w-3 items-center">
          {checked ? <Icon as={Check} color="background" size={15} /> : mark}
        </View>
      )}
      <Text
        variant="label"
        className={cn('shrink', checked && 'text-background')}
      >
        {label}
      </Text>
    </Pressable>
  )
}

export interface ChipOption<Value> {
  value: Value
  label: string
  mark?: ReactNode
  disabled?: boolean
}

interface GroupProps {
  label: string
  /** Leaves the label to screen readers. */
  hideLabel?: boolean
}

function ChipGroup({
  label,
  hideLabel,
  role,
  children,
}: GroupProps & { role: 'radiogroup' | 'group'; children: ReactNode }) {
  return (
    <View className="shrink gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  )
}

interface ChoiceProps<Value, Chosen> extends GroupProps {
  options: readonly ChipOption<Value>[]
  value: Chosen
  onChange: (value: Chosen) => void
}

export function RadioChips<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...group
}: ChoiceProps<Value, Value>) {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map(({ value, ...chip }) => (
        <Chip
          key={value}
          role="radio"
          checked={value === chosen}
          onPress={() => onChange(value)}
          {...chip}
        />
      ))}
    </ChipGroup>
  )
}

export function CheckboxChips<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...group
}: ChoiceProps<Value, Value[]>) {
  return (
    <ChipGroup role="group" {...group}>
      {options.map(({ value, ...chip }) => (
        <Chip
          key={value}
          role="checkbox"
          checked={chosen.includes(value)}
          onPress={() =>
            onChange(
              chosen.includes(value)
                ? chosen.filter((other) => other !== value)
                : [...chosen, value],
            )
          }
          {...chip}
        />
      ))}
    </ChipGroup>
  )
}
