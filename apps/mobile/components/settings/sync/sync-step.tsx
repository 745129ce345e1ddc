import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

interface Props {
  title: string
  description: string
  children: ReactNode
}

export function SyncStep({ title, description, children }: Props) {
  return (
    <View className="mt-2 gap-2 border-t border-border pt-3">
      <View>
        <Text className="font-sans-medium">{title}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      {children}
    </View>
  )
}
