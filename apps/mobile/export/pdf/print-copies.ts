import UPNG from '@pdf-lib/upng'
import type { Card } from '@/data/card-reads'
import type { PictureFacts } from '@/data/originals'
import type { Storage } from '@/data/storage'
import { readWholeFile, storedFile } from '@/data/stored-files'
import { absenceOfPicture } from '@/data/sync-state'
import { discardTemporary, incomingFile } from '@/data/temporary-files'
import { isDiskFull } from '@/lib/errors'
import { FORMAT_TRAITS, fitLongEdge } from '@/lib/image-formats'
import type { AppFile } from '@/lib/services'

export type PrintCopy =
  | { dataUri: string; lying: boolean }
  | { absent: 'missing' | 'syncing' | 'undrawable' | 'deleted' }

interface Scaling {
  path: string
  image: PictureFacts
  longEdge: number
  encoding: 'jpg' | 'png'
}

// Both come to about 300 dots an inch on paper.
const LONG_EDGE = { alone: 1600, inARow: 800 }
// For all the pictures of a page. It leaves room in a part for fonts and writing.
const MAX_BASE64_LENGTH = 4_500_000
const SHRINK_STEP = 0.7
const PROBE_LONG_EDGE = 160
// Scaling can leave an opaque picture's edge a shade short of 255.
const OPAQUE = 250

async function readScaledCopy<Result>(
  storage: Storage,
  { path, image, longEdge, encoding }: Scaling,
  read: (copy: AppFile) => Promise<Result>,
): Promise<Result> {
  const copy = incomingFile(storage, encoding)
  try {
    await storage.pictures.writeScaledCopy(storedFile(path), copy, {
      ...fitLongEdge(image, longEdge),
      encoding,
      mayBeAnimated: FORMAT_TRAITS[image.format].mayBeAnimated,
    })
    return await read(copy)
  } finally {
    await discardTemporary(storage.files, copy)
  }
}

/** By its pixels: most PNG and HEIC scans are opaque, and as PNG they would be ten times the size. */
async function hasTransparency(
  storage: Storage,
  path: string,
  image: PictureFacts,
): Promise<boolean> {
  if (image.format === 'jpg') return false
  const png = await readScaledCopy(
    storage,
    { path, image, longEdge: PROBE_LONG_EDGE, encoding: 'png' },
    (copy) => readWholeFile(storage.files, copy),
  )
  return UPNG.toRGBA8(UPNG.decode(png.buffer)).some((frame) =>
    new Uint8Array(frame).some((value, at) => at % 4 === 3 && value < OPAQUE),
  )
}

async function dataUriOf(
  storage: Storage,
  scaling: Scaling,
  maxLength: number,
): Promise<string> {
  const base64 = await readScaledCopy(
    storage,
    scaling,
    storage.files.readBase64,
  )
  return base64.length > maxLength
    ? dataUriOf(
        storage,
        { ...scaling, longEdge: scaling.longEdge * SHRINK_STEP },
        maxLength,
      )
    : `data:${FORMAT_TRAITS[scaling.encoding].mimeType};base64,${base64}`
}

/** An upright, reduced copy to put inline. The original is only read. */
export async function printCopyOf(
  storage: Storage,
  { image, files }: Pick<Card, 'image' | 'files'>,
  { picturesOnPage }: { picturesOnPage: number },
): Promise<PrintCopy> {
  if (!image || !files) return { absent: await storage.read(absenceOfPicture) }
  const { originalPath: path, thumbPath } = files
  if ((await storage.files.size(storedFile(path))) === null)
    return { absent: 'missing' }

  try {
    // The thumbnail is far quicker to look at, but it may be lost.
    const transparent = await hasTransparency(
      storage,
      thumbPath ?? path,
      image,
    ).catch(() => hasTransparency(storage, path, image))
    const encoding = transparent ? 'png' : 'jpg'
    const longEdge = picturesOnPage > 1 ? LONG_EDGE.inARow : LONG_EDGE.alone
    return {
      dataUri: await dataUriOf(
        storage,
        { path, image, longEdge, encoding },
        MAX_BASE64_LENGTH / picturesOnPage,
      ),
      lying: image.width > image.height,
    }
  } catch (error) {
    if (isDiskFull(error)) throw error
    return { absent: 'undrawable' }
  }
}
