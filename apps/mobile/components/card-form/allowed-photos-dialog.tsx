import { xor } from 'es-toolkit/array'
import { Image } from 'expo-image'
import Check from 'lucide-react-native/icons/check'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useRef, useState } from 'react'
import { Pressable, View, useWindowDimensions } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { ErrorState } from '@/components/ui/error-state'
import { Icon } from '@/components/ui/icon'
import { List } from '@/components/ui/list'
import { Loading } from '@/components/ui/loading'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import type { AllowedPhoto } from '@/lib/services'
import { useAllowedPhotosQuery } from '@/store/picked-files'

interface TileProps {
  photo: AllowedPhoto
  checked: boolean
  onPress: () => void
}

function PhotoTile({ photo, checked, onPress }: TileProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={photo.name}
      aria-checked={checked}
      className="p-1 active:opacity-70"
      onPress={onPress}
    >
      <View className="aspect-[3/4] overflow-hidden rounded-lg bg-muted">
        <Image
          source={{ uri: photo.uri }}
          recyclingKey={photo.id}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
        {checked && (
          <View className="absolute inset-0 items-end rounded-lg border-[3px] border-primary p-1">
            <View className="rounded-full bg-primary p-1">
              <Icon as={Check} color="primary-foreground" size={16} />
            </View>
          </View>
        )}
      </View>
    </Pressable>
  )
}

interface Props {
  visible: boolean
  multiple: boolean
  onClose: () => void
  /** Called once the dialog has gone, since the form may give way to a batch. */
  onChosen: (photos: AllowedPhoto[]) => unknown
}

/** Takes the place of the system's picker when only some photos are allowed. */
export function AllowedPhotosDialog({
  visible,
  multiple,
  onClose,
  onChosen,
}: Props) {
  const { permissions } = useServices()
  const { width } = useWindowDimensions()
  const {
    data: photos,
    error,
    refetch,
  } = useAllowedPhotosQuery(undefined, { skip: !visible })
  const allowMore = useAction(permissions.allowMorePhotos)
  const [chosenIds, setChosenIds] = useState<string[]>([])
  const confirmed = useRef<AllowedPhoto[]>([])
  const chosen = chosenIds.flatMap(
    (id) => photos?.find((photo) => photo.id === id) ?? [],
  )

  useEffect(() => {
    if (visible) return permissions.onAllowedPhotosChange(() => void refetch())
  }, [permissions, refetch, visible])

  return (
    <Dialog
      fill
      title="Allowed photos"
      visible={visible}
      onClose={onClose}
      onClosed={() => {
        setChosenIds([])
        onChosen(confirmed.current.splice(0))
      }}
      actions={
        <>
          <Button
            variant="outline"
            label="Cancel"
            className="grow"
            onPress={onClose}
          />
          <Button
            label={
              chosen.length > 1 ? `Use ${chosen.length} photos` : 'Use photo'
            }
            disabled={chosen.length === 0}
            className="grow"
            onPress={() => {
              confirmed.current = [...chosen]
              onClose()
            }}
          />
        </>
      }
    >
      <View className="items-start px-4">
        <Text variant="muted">
          Tornleaf sees only the photos that you have allowed.
        </Text>
        <Button
          variant="text"
          icon={Plus}
          label="Allow more photos"
          className="-ml-2"
          onPress={() => allowMore.run()}
        />
      </View>
      <Notice tone="error" message={allowMore.error} className="mx-4" />
      <View className="flex-1 px-3">
        <List
          data={photos}
          extraData={chosenIds}
          numColumns={width < 600 ? 3 : 5}
          keyExtractor={({ id }) => id}
          renderItem={({ item: photo }) => (
            <PhotoTile
              photo={photo}
              checked={chosenIds.includes(photo.id)}
              onPress={() =>
                setChosenIds(multiple ? xor(chosenIds, [photo.id]) : [photo.id])
              }
            />
          )}
          ListEmptyComponent={
            error ? (
              <ErrorState error={error} onRetry={refetch} />
            ) : photos ? (
              <EmptyState
                icon={Images}
                title="No photos allowed yet"
                message="Allow the photos of your cards, and they will show here."
              />
            ) : (
              <Loading />
            )
          }
        />
      </View>
    </Dialog>
  )
}
