import { createHash } from 'node:crypto'
import sharp from 'sharp'

/** In the shape that a file chooser takes. */
export interface Picture {
  name: string
  mimeType: string
  buffer: Buffer
}

interface PictureOptions {
  width?: number
  height?: number
  format?: 'jpeg' | 'png' | 'webp'
  /** The same seed and size give the same bytes. Without one, each picture is new. */
  seed?: number
}

let picturesMade = 0

export function sha256(bytes: Uint8Array | string): string {
  return createHash('sha256').update(bytes).digest('hex')
}

export async function makePicture({
  width = 1000,
  height = 1600,
  format = 'jpeg',
  seed,
}: PictureOptions = {}): Promise<Picture> {
  const name = seed === undefined ? `picture-${++picturesMade}` : `seed-${seed}`
  const [sky, sun, hill] = sha256(name).match(/.{6}/g) ?? []
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 50 80" preserveAspectRatio="none">
      <rect width="50" height="80" fill="#${sky}" />
      <circle cx="30" cy="22" r="12" fill="#${sun}" stroke="white" />
      <path d="M-1 52Q14 40 26 52T51 50V81H-1Z" fill="#${hill}" stroke="white" />
    </svg>`
  return {
    name: `${name}.${format}`,
    mimeType: `image/${format}`,
    buffer: await sharp(Buffer.from(drawing)).toFormat(format).toBuffer(),
  }
}
