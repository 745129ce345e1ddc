import { Image } from 'expo-image'
import Camera from 'lucide-react-native/icons/camera'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import type { PictureFacts } from '@/data/originals'
import type { PictureSources } from '@/hooks/use-picture-sources'
import { useServices } from '@/hooks/use-services'
import { cn } from '@/lib/cn'
import type { PickedFile } from '@/lib/services'
import { formatBytes } from '@/lib/wording'

function OtherSources({ sources }: { sources: PictureSources }) {
  return (
    <>
      <Button
        variant="text"
        icon={Camera}
        label="Take photo"
        onPress={() => sources.fromCamera()}
      />
      <Button
        variant="text"
        icon={FolderOpen}
        label="Choose from files"
        onPress={() => sources.fromFiles()}
      />
    </>
  )
}

export function PictureInvitation({ sources }: { sources: PictureSources }) {
  return (
    <View className="items-center justify-center gap-2 rounded-2xl border border-dashed border-input px-3 pb-2 pt-5 md:min-h-96">
      <Button
        icon={Images}
        label="Choose from library"
        busy={sources.busy}
        className="px-3.5"
        onPress={() => sources.fromLibrary()}
      />
      <Text variant="caption" className="text-center">
        One picture, or many at once.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <OtherSources sources={sources} />
      </View>
    </View>
  )
}

export function PickedPreview({ file }: { file: PickedFile }) {
  const { files } = useServices()
  return (
    <Image
      source={{ uri: files.uri(file) }}
      recyclingKey={file.uri}
      accessible
      accessibilityLabel={file.name}
      contentFit="contain"
      // It is shown once, and hundreds may follow it.
      cachePolicy="none"
      enforceEarlyResizing
      style={{ flex: 1 }}
    />
  )
}

interface Props {
  sources: PictureSources
  facts: PictureFacts | null | undefined
  /** The picture. */
  children: ReactNode
}

export function PictureField({ sources, facts, children }: Props) {
  // Large text leaves no room for the buttons beside the picture.
  const beside = useWindowDimensions().fontScale < 1.5
  return (
    <View
      className={cn(
        'gap-4 md:flex-col md:items-stretch md:gap-3',
        beside && 'flex-row items-start',
      )}
    >
      <View className="aspect-[5/8] w-[106px] overflow-hidden rounded-lg bg-muted md:w-full">
        {children}
      </View>
      <View className="shrink grow items-start md:items-stretch">
        <Button
          variant="outline"
          label="Replace image"
          busy={sources.busy}
          onPress={() => sources.fromLibrary()}
        />
        <Text variant="caption" className="mt-2 min-h-9">
          {facts &&
            `${facts.width} × ${facts.height} · ${formatBytes(facts.byteSize)}\nKept exactly as it is`}
        </Text>
        <View className="-mx-2 items-start self-stretch">
          <OtherSources sources={sources} />
        </View>
      </View>
    </View>
  )
}
