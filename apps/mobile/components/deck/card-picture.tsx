import { Image, type ImageProps } from 'expo-image'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import type { Card, PictureFiles } from '@/data/card-reads'
import type { PictureFacts } from '@/data/originals'
import { storedFile } from '@/data/stored-files'
import { useServices } from '@/hooks/use-services'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { cn } from '@/lib/cn'
import { CARD_ASPECT } from '@/lib/theme'
import { repairThumbnail, useFileExistsQuery } from '@/store/pictures'
import { AbsentPicture, PicturePlaceholder } from './picture-placeholder'

const FILL = { width: '100%', height: '100%' } as const
const MAT = {
  aspectRatio: CARD_ASPECT,
  boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
}

interface Props {
  card: Pick<Card, 'image' | 'files'>
  /** For screen readers. Leave it out where the card's name stands beside the picture. */
  label?: string
}

/** A card's picture, fitted whole into its parent, which gives it its size. */
export function CardPicture({
  card: { image, files },
  from = 'thumbnail',
  label,
}: Props & { from?: 'thumbnail' | 'original' }) {
  if (!image || !files) return <AbsentPicture />
  const Picture = from === 'thumbnail' ? Thumbnail : Original
  return <Picture image={image} files={files} label={label} />
}

/** The thumbnail on a 5:8 mat, as wide as its parent or its `className` makes it. */
export function CardThumbnail({
  className,
  ...picture
}: Props & { className?: string }) {
  return (
    <View
      className={cn('w-full overflow-hidden rounded-lg bg-muted', className)}
      style={MAT}
    >
      <CardPicture {...picture} />
    </View>
  )
}

interface HeldPicture {
  image: PictureFacts
  files: PictureFiles
  label?: string
}

function Thumbnail(picture: HeldPicture) {
  const { image, files, label } = picture
  // A path and not a flag, since a grid hands this same component one card after another.
  const [failedPath, setFailedPath] = useState<string | null>(null)
  const path = files.thumbPath
  if (!path || path === failedPath) {
    return <RepairedThumbnail key={image.sha256} {...picture} />
  }
  return (
    <StoredImage
      path={path}
      label={label}
      onError={() => setFailedPath(path)}
    />
  )
}

/** Draws from the original until a new thumbnail has been made. */
function RepairedThumbnail(picture: HeldPicture) {
  const { image, files, label } = picture
  const dispatch = useAppDispatch()
  const repaired = useAppSelector(
    (state) => state.thumbnailRepairs[image.sha256],
  )
  const [failed, setFailed] = useState(false)

  useEffect(() => {
    void dispatch(repairThumbnail(image.sha256))
  }, [dispatch, image.sha256])

  if (!repaired || failed || !files.thumbPath) return <Original {...picture} />
  return (
    <StoredImage
      path={files.thumbPath}
      label={label}
      onError={() => setFailed(true)}
    />
  )
}

function Original(picture: HeldPicture) {
  const { originalPath, damaged } = picture.files
  const { currentData: exists } = useFileExistsQuery(originalPath)
  if (exists === false) return <PicturePlaceholder message="Image missing" />
  return (
    <DrawnOriginal
      key={`${originalPath} ${damaged}`}
      found={exists}
      {...picture}
    />
  )
}

function DrawnOriginal({
  image,
  files,
  label,
  found,
}: HeldPicture & { found?: boolean }) {
  const services = useServices()
  const [failed, setFailed] = useState(false)
  if (failed && found) {
    const undrawable = `Kept, but this device cannot show ${image.format.toUpperCase()}`
    return (
      <PicturePlaceholder
        message={files.damaged ? 'Image damaged' : undrawable}
      />
    )
  }
  return (
    <StoredImage
      path={files.originalPath}
      label={label}
      placeholder={
        files.thumbPath && {
          uri: services.files.uri(storedFile(files.thumbPath)),
        }
      }
      placeholderContentFit="contain"
      enforceEarlyResizing
      onError={() => setFailed(true)}
    />
  )
}

function StoredImage({
  path,
  label = '',
  ...props
}: ImageProps & { path: string; label?: string }) {
  const { files } = useServices()
  return (
    <Image
      source={{ uri: files.uri(storedFile(path)) }}
      recyclingKey={path}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      style={FILL}
      {...props}
    />
  )
}
