import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useDates } from '@/hooks/use-dates'
import { usePairedDevices } from '@/hooks/use-paired-devices'
import { useAskSync } from '@/hooks/use-sync'
import type { ListedDevice } from '@/sync/engine'
import { SettingsSection } from '../settings-section'

export function PairedDevices() {
  const { devices, error, reload } = usePairedDevices()
  return (
    <SettingsSection title="Paired devices">
      {devices?.map((device) => (
        <DeviceRow
          key={device.deviceId}
          device={device}
          isLast={devices.length === 1}
          onUnpaired={reload}
        />
      ))}
      {!devices && !error && <Loading />}
      <Notice tone="error" message={error}>
        <Button variant="outline" label="Retry" onPress={reload} />
      </Notice>
    </SettingsSection>
  )
}

interface RowProps {
  device: ListedDevice
  isLast: boolean
  onUnpaired: () => void
}

function consequence({ device, isLast }: RowProps): string {
  if (isLast)
    return 'It is the only one, so the server’s copy will be erased too. Your deck stays on this device.'
  return device.isThisDevice
    ? 'Your deck stays here, and your other devices go on syncing without this one.'
    : 'It keeps the cards that it has, but can no longer send or receive anything.'
}

function DeviceRow(props: RowProps) {
  const { deviceId, label, isThisDevice, pairedAt, lastSeenAt } = props.device
  const ask = useAskSync()
  const { formatDayOf } = useDates()
  const [asking, setAsking] = useState(false)
  const name = isThisDevice ? 'this device' : label
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="font-sans-medium">
          {isThisDevice ? `${label} (this device)` : label}
        </Text>
        <Text variant="caption">Paired {formatDayOf(pairedAt)}</Text>
        {!isThisDevice && (
          <Text variant="caption">Last seen {formatDayOf(lastSeenAt)}</Text>
        )}
      </View>
      <Button
        variant="text"
        label="Unpair"
        aria-label={`Unpair ${name}`}
        className="-mr-2"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={`Unpair ${name}?`}
        message={consequence(props)}
        confirmLabel="Unpair"
        destructive
        onConfirm={() => ask((sync) => sync.unpair(deviceId))}
        onClose={() => setAsking(false)}
        onClosed={(confirmed) => confirmed && props.onUnpaired()}
      />
    </View>
  )
}
