import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '@/hooks/use-announcement'
import { cn } from '@/lib/cn'
import { Icon } from './icon'
import { Text } from './text'

const TONES = {
  info: { icon: Info, color: 'muted-foreground', box: 'bg-muted' },
  warning: { icon: TriangleAlert, color: 'primary', box: 'bg-primary/10' },
  error: { icon: CircleAlert, color: 'destructive', box: 'bg-destructive/10' },
} as const

interface Props {
  tone?: keyof typeof TONES
  title?: string
  /** Without a message nothing shows, so an error that may be null can go straight in. */
  message: string | null | undefined
  className?: string
  /** Buttons, under the message. */
  children?: ReactNode
}

export function Notice({
  tone = 'info',
  title,
  message,
  className,
  children,
}: Props) {
  useAnnouncement(tone === 'info' ? null : message)
  if (!message) return null
  const { icon, color, box } = TONES[tone]
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={cn('flex-row gap-2.5 rounded-xl p-3', box, className)}
    >
      <Icon as={icon} color={color} size={20} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" className="font-sans-semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="label" className="font-sans">
          {message}
        </Text>
        {children ? (
          <View className="mt-1 flex-row flex-wrap gap-2">{children}</View>
        ) : null}
      </View>
    </View>
  )
}
