import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon } from './icon'
import { Text } from './text'

interface Props {
  title: string
  /** What to do next. */
  message?: string
  icon?: LucideIcon
  /** A drawing, in place of the icon. */
  picture?: ReactNode
  /** 1 where the screen has no other heading. */
  level?: 1 | 2
  className?: string
  /** Buttons. */
  children?: ReactNode
}

export function EmptyState({
  title,
  message,
  icon,
  picture,
  level = 2,
  className,
  children,
}: Props) {
  return (
    <View className={cn('grow items-center justify-center py-4', className)}>
      <View className="w-full max-w-md items-center gap-3 rounded-3xl border border-dashed border-input px-6 py-7">
        {picture}
        {icon && (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-muted">
            <Icon as={icon} color="muted-foreground" size={28} />
          </View>
        )}
        <Text
          variant={picture ? 'display' : 'title'}
          level={level}
          className="max-w-full text-center"
        >
          {title}
        </Text>
        {message ? (
          <Text variant="muted" className="max-w-full text-center">
            {message}
          </Text>
        ) : null}
        {children ? (
          <View className="mt-1 max-w-full items-center gap-1">{children}</View>
        ) : null}
      </View>
    </View>
  )
}
