import { countCharacters, tidyText } from '@tornleaf/schemas'
import type { LucideIcon } from 'lucide-react-native'
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { usePalette } from '@/hooks/use-palette'
import { useUncontrolledText } from '@/hooks/use-uncontrolled-text'
import { cn } from '@/lib/cn'
import { outOf } from '@/lib/wording'
import { FieldMessage } from './field-message'
import { Icon } from './icon'
import { Text } from './text'

const COUNTER_FROM = 0.8

export type TextFieldHandle = Pick<TextInput, 'focus' | 'blur'>

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength'
> {
  label: string
  /** Pass it as to a controlled input. Only text that was not typed here is written. */
  value: string
  error?: string | null
  hint?: string
  /** Leaves the error and hint to a line that several fields share. */
  hideMessage?: boolean
  /** A counter shows near it. Nothing is cut: the form's rule refuses longer text. */
  limit?: number
  icon?: LucideIcon
  /** A button at the end of the box. */
  accessory?: ReactNode
  ref?: Ref<TextFieldHandle>
}

export function TextField({
  label,
  value,
  error,
  hint,
  hideMessage,
  limit,
  icon,
  accessory,
  className,
  ref,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const palette = usePalette()
  const { input, mount, text, onTyped } = useUncontrolledText(value)
  const [focusedKey, setFocusedKey] = useState<number | null>(null)

  useImperativeHandle(
    ref,
    () => ({
      focus: () => input.current?.focus(),
      blur: () => input.current?.blur(),
    }),
    [input],
  )

  return (
    <View className={cn('gap-1', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={cn(
          'flex-row items-center rounded-lg border border-input bg-card',
          focusedKey === mount.key && '-m-px border-2 border-primary',
          error && 'border-destructive',
        )}
      >
        {icon && (
          <View className="-mr-1 pl-3">
            <Icon as={icon} size={18} />
          </View>
        )}
        <TextInput
          key={mount.key}
          ref={input}
          defaultValue={mount.defaultValue}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette['muted-foreground']}
          cursorColor={palette.primary}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={cn(
            'min-h-[46px] min-w-0 flex-1 px-3 py-2.5 font-sans text-[16px] text-foreground web:outline-none',
            props.multiline &&
              'max-h-56 min-h-[84px] leading-[23px] web:[field-sizing:content]',
          )}
          onChangeText={(typed) => {
            onTyped(typed)
            onChangeText?.(typed)
          }}
          onFocus={(event) => {
            setFocusedKey(mount.key)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocusedKey(null)
            onBlur?.(event)
          }}
          {...props}
        />
        {accessory}
      </View>
      {!hideMessage && <FieldMessage error={error} hint={hint} />}
      {limit !== undefined && <Counter text={text} limit={limit} />}
    </View>
  )
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const count = countCharacters(tidyText(text))
  if (count < limit * COUNTER_FROM) return null
  return (
    <Text
      variant="caption"
      className={cn('text-right', count > limit && 'text-destructive')}
    >
      {outOf(count, limit)}
    </Text>
  )
}
