import { skipToken } from '@reduxjs/toolkit/query'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import type { PickedPicture } from '@/data/picked-picture'
import { useAction } from '@/hooks/use-action'
import type { GuardedSource, PictureSources } from '@/hooks/use-picture-sources'
import { useServices } from '@/hooks/use-services'
import { SHARP_SHORT_EDGE, isLowResolution } from '@/lib/image-formats'
import { useRepeatQuery } from '@/store/cards'
import { AllowedPhotosDialog } from './allowed-photos-dialog'

const DENIALS = {
  photos: {
    title: 'Photo access is off',
    message:
      'Tornleaf needs permission to see your photos, so that it can copy the ones you choose into your deck. You can allow it in the settings.',
  },
  camera: {
    title: 'Camera access is off',
    message:
      'Tornleaf needs permission to use the camera, so that you can photograph a card. You can allow it in the settings.',
  },
}

function DenialNotice({ source }: { source: GuardedSource }) {
  const settings = useAction(useServices().permissions.openSettings)
  return (
    <>
      <Notice tone="warning" {...DENIALS[source]}>
        <Button
          variant="outline"
          label="Open settings"
          onPress={() => settings.run()}
        />
      </Notice>
      <Notice tone="error" message={settings.error} />
    </>
  )
}

interface RepeatProps {
  /** The card being edited, which is no repeat of itself. */
  exceptCardId?: string
  saving?: boolean
}

function RepeatNotice({
  sha256,
  exceptCardId,
  saving,
}: RepeatProps & { sha256: string }) {
  // While it saves, the card would find itself.
  const { data: repeat } = useRepeatQuery(
    saving ? skipToken : { sha256, exceptCardId },
  )
  return (
    <Notice
      tone="warning"
      message={
        repeat &&
        `Already in your deck as “${repeat.name}”. You can still save it.`
      }
    />
  )
}

interface Props extends RepeatProps {
  sources: PictureSources
  picture: PickedPicture | undefined
}

/** All that picking can lead to, other than the picture itself. */
export function PictureNotices({ sources, picture, ...repeat }: Props) {
  return (
    <>
      {sources.denied && <DenialNotice source={sources.denied} />}
      <Notice tone="error" message={sources.error} />
      {picture && isLowResolution(picture) && (
        <Notice
          tone="warning"
          message={`This picture is under ${SHARP_SHORT_EDGE} px on its short edge, so it may look blurry up close. You can still save it.`}
        />
      )}
      {picture && (
        <RepeatNotice
          key={picture.sha256}
          sha256={picture.sha256}
          {...repeat}
        />
      )}
      <AllowedPhotosDialog
        visible={sources.showingAllowed}
        multiple={sources.multiple}
        onClose={sources.hideAllowed}
        onChosen={sources.fromAllowed}
      />
    </>
  )
}
