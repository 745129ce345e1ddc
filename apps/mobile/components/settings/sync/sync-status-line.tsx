import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useAskSync } from '@/hooks/use-sync'
import { type SyncStatus, describeStatus } from '@/sync/status'

const ICONS = {
  off: CloudOff,
  unpaired: Unlink,
  idle: CircleCheck,
  syncing: RefreshCw,
  offline: WifiOff,
  error: CircleAlert,
}

export function SyncStatusLine({ status }: { status: SyncStatus }) {
  const { phase, paired, problem, picturesToCome } = status
  const ask = useAskSync()
  const syncNow = useAction(() => ask((sync) => sync.syncNow()))
  const awaitingPictures = phase === 'idle' && picturesToCome > 0
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View role="status" className="shrink flex-row items-center gap-2 py-1">
          <Icon
            as={awaitingPictures ? RefreshCw : ICONS[phase]}
            color={phase === 'error' ? 'destructive' : 'muted-foreground'}
            size={18}
          />
          <Text variant="label" className="shrink">
            {describeStatus(status)}
          </Text>
        </View>
        {paired && phase !== 'off' && (
          <Button
            variant="text"
            label="Sync now"
            busy={syncNow.busy}
            onPress={() => syncNow.run()}
            className="-mx-2"
          />
        )}
      </View>
      {awaitingPictures && (
        <Text variant="caption">
          Keep Tornleaf open here, and on the device where the cards were added.
        </Text>
      )}
      <Notice
        tone={phase === 'offline' ? 'info' : 'warning'}
        message={problem}
      />
    </>
  )
}
