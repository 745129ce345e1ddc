import type { LucideIcon } from 'lucide-react-native'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorName } from '@/lib/theme'
import { Icon } from './icon'

interface Props extends Omit<PressableProps, 'children'> {
  icon: LucideIcon
  /** What a screen reader calls the button. */
  label: string
  variant?: 'plain' | 'filled'
  color?: ColorName
  size?: number
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  className,
  ...props
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'items-center justify-center rounded-full active:bg-border',
        variant === 'filled' ? 'h-12 w-12 bg-muted' : 'h-11 w-11',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon as={icon} color={color} size={size} />
    </Pressable>
  )
}
