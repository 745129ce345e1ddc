import ImageOff from 'lucide-react-native/icons/image-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useAppSelector } from '@/hooks/use-store'
import { selectIsSyncing } from '@/store/sync'

export function PicturePlaceholder({
  message,
  icon = ImageOff,
}: {
  message: string
  icon?: typeof ImageOff
}) {
  return (
    <View className="h-full w-full items-center justify-center gap-1.5 overflow-hidden bg-muted p-1">
      <Icon as={icon} color="muted-foreground" />
      <Text variant="caption" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  )
}

/** For a card whose original this device has never held. */
export function AbsentPicture() {
  const canArrive = useAppSelector(selectIsSyncing)
  if (canArrive === null) return null
  return canArrive ? (
    <PicturePlaceholder icon={RefreshCw} message="Image syncing" />
  ) : (
    <PicturePlaceholder message="Image missing" />
  )
}
