import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'

export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn(
        'gap-2 rounded-xl border border-border bg-card p-3.5',
        className,
      )}
      {...props}
    />
  )
}
