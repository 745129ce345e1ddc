import type { PictureFacts } from '@/data/originals'
import { storedFile } from '@/data/stored-files'
import type { Services } from '@/lib/services'
import { writeBlob } from '../stand-ins/stored-files'
import { paintCard, shrink, toJpeg } from './paint-card'

export interface SamplePicture {
  facts: PictureFacts
  originalPath: string
  thumbPath: string
}

const THUMBNAIL_LONG_EDGE = 400
const MOST_PAINTINGS = 500

async function paint(index: number, seed: number) {
  const canvas = paintCard(index, seed)
  const [original, thumbnail] = await Promise.all([
    toJpeg(canvas),
    toJpeg(shrink(canvas, THUMBNAIL_LONG_EDGE)),
  ])
  return { original, thumbnail, width: canvas.width, height: canvas.height }
}

const paintings: ReturnType<typeof paint>[] = []

/** Paints a picture, and stores it with its thumbnail. */
export async function storePicture(
  { files, crypto }: Services,
  index: number,
  seed: number,
): Promise<SamplePicture> {
  const { thumbnail, width, height, ...painting } = await (paintings[
    index % MOST_PAINTINGS
  ] ??= paint(index, seed))
  // Bytes after a JPEG's end are ignored, and make each use of a painting a file of its own.
  const original = new Blob([painting.original, String(index)])
  const sha256 = await crypto.sha256(
    new Uint8Array(await original.arrayBuffer()),
  )

  async function store(folder: string, picture: Blob) {
    const file = storedFile(`${folder}/${sha256}.jpg`)
    // A fill that was cut short may have left it.
    await files.remove(file)
    await writeBlob(file, picture)
    return file.path
  }

  return {
    facts: { sha256, format: 'jpg', width, height, byteSize: original.size },
    originalPath: await store('originals', original),
    thumbPath: await store('thumbnails', thumbnail),
  }
}
