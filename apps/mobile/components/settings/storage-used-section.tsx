import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import type { StorageUsed } from '@/data/storage-used'
import { explain } from '@/lib/errors'
import { countOf, formatBytes } from '@/lib/wording'
import { useStorageUsedQuery } from '@/store/upkeep'
import { SettingsSection } from './settings-section'

export function StorageUsedSection() {
  const { data, error, refetch } = useStorageUsedQuery()
  return (
    <SettingsSection title="Storage used">
      {error ? (
        <Notice tone="error" message={explain(error)}>
          <Button variant="outline" label="Retry" onPress={refetch} />
        </Notice>
      ) : data ? (
        <Breakdown {...data} />
      ) : (
        <Loading />
      )}
    </SettingsSection>
  )
}

function Breakdown({
  pictureCount,
  originalBytes,
  thumbnailBytes,
  databaseBytes,
}: StorageUsed) {
  const parts = [
    { label: countOf(pictureCount, 'original picture'), bytes: originalBytes },
    { label: 'Thumbnails', bytes: thumbnailBytes },
    { label: 'Details, notes and readings', bytes: databaseBytes },
  ]
  return (
    <>
      <Text variant="display" level={null}>
        {formatBytes(originalBytes + thumbnailBytes + databaseBytes)}
      </Text>
      {parts.map(({ label, bytes }) => (
        <View key={label} accessible className="flex-row justify-between gap-4">
          <Text variant="muted" className="flex-1">
            {label}
          </Text>
          <Text>{formatBytes(bytes)}</Text>
        </View>
      ))}
    </>
  )
}
