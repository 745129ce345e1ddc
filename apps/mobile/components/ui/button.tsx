import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'
import { usePalette } from '@/hooks/use-palette'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/lib/theme'
import { Icon } from './icon'
import { Text } from './text'

const VARIANTS = {
  primary: {
    box: 'bg-primary active:opacity-80',
    text: 'text-primary-foreground',
    color: 'primary-foreground',
  },
  outline: {
    box: 'border border-input bg-card active:bg-muted',
    text: 'text-foreground',
    color: 'foreground',
  },
  text: {
    box: 'min-h-11 gap-1.5 px-2 active:bg-muted',
    text: 'text-[15px] leading-[22px] text-primary',
    color: 'primary',
  },
  destructive: {
    box: 'border border-destructive bg-card active:bg-muted',
    text: 'text-destructive',
    color: 'destructive',
  },
} satisfies Record<string, { box: string; text: string; color: ColorName }>

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  variant?: keyof typeof VARIANTS
  icon?: LucideIcon
  /** Shows a spinner and takes no presses. */
  busy?: boolean
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className,
  ...props
}: Props) {
  const palette = usePalette()
  const { box, text, color } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        'min-h-12 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-5 py-2',
        box,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon as={icon} color={color} size={18} />
      )}
      <Text className={cn('shrink text-center font-sans-semibold', text)}>
        {label}
      </Text>
    </Pressable>
  )
}
