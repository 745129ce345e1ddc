import { ActivityIndicator, View } from 'react-native'
import { usePalette } from '@/hooks/use-palette'

export function Loading({ label = 'Loading' }: { label?: string }) {
  const palette = usePalette()
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={label} color={palette.input} />
    </View>
  )
}
