import { useRouter } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import { memo } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'

export function ResultsBar({
  count,
  empty,
}: {
  count: string
  empty: boolean
}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="heading" aria-live="polite" className="py-2.5">
        {count}
      </Text>
      <Actions disabled={empty} />
    </View>
  )
}

const Actions = memo(function Actions({ disabled }: { disabled: boolean }) {
  const router = useRouter()
  return (
    <View className="-mx-2 shrink flex-row flex-wrap">
      <Button
        variant="text"
        icon={Play}
        label="Slideshow"
        disabled={disabled}
        onPress={() => router.navigate('/slideshow?cards=search')}
      />
      <Button
        variant="text"
        icon={Share}
        label="Export"
        disabled={disabled}
        onPress={() => router.navigate('/export?choice=search')}
      />
    </View>
  )
})
