import { readFileSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { makePicture } from '../support'

/** An entry of a photo folder's expected.json. Sizes are upright. */
interface Expected {
  file: string
  sha256?: string
  width?: number
  height?: number
  warns?: boolean
  refused?: boolean
  /** A phone opens it, and a browser refuses it. */
  phoneOnly?: boolean
}

export interface Photo extends Expected {
  read: () => Promise<Buffer>
}

function photosIn(folder: string): Photo[] {
  const list = readFileSync(path.join(folder, 'expected.json'), 'utf8')
  return (JSON.parse(list) as Expected[]).map((photo) => ({
    ...photo,
    read: () => readFile(path.join(folder, photo.file)),
  }))
}

function drawn(
  file: string,
  width: number,
  height: number,
  encode = (picture: Sharp) => picture.jpeg(),
): Photo {
  async function read() {
    const { buffer } = await makePicture({ width, height, seed: 1 })
    return encode(sharp(buffer)).toBuffer()
  }
  return { file, width, height, warns: Math.min(width, height) < 1000, read }
}

// How a camera stores an upright picture under EXIF orientations 1 to 8: mirrored first, then turned.
const STORED_AS = [
  { mirrored: false, turn: 0 },
  { mirrored: true, turn: 0 },
  { mirrored: false, turn: 180 },
  { mirrored: true, turn: 180 },
  { mirrored: true, turn: 270 },
  { mirrored: false, turn: 270 },
  { mirrored: true, turn: 90 },
  { mirrored: false, turn: 90 },
]

const ROUNDED_CORNERS = Buffer.from(
  '<svg width="1000" height="1600"><rect width="1000" height="1600" rx="200" /></svg>',
)

function generatedPhotos(): Photo[] {
  const unreadable = (name: string, read: Photo['read']) => ({
    file: `unreadable/${name}`,
    refused: true,
    read,
  })
  return [
    ...STORED_AS.map(({ mirrored, turn }, index) =>
      drawn(`orientation/exif-${index + 1}.jpg`, 1000, 1500, (picture) =>
        picture
          .flop(mirrored)
          .rotate(turn)
          .withMetadata({ orientation: index + 1 }),
      ),
    ),
    drawn('formats/Île #1 (50%).JPG', 1600, 1000),
    drawn('formats/narrow.webp', 999, 1600, (picture) => picture.webp()),
    drawn('formats/tiny.gif', 200, 320, (picture) => picture.gif()),
    drawn('formats/misnamed.jpg', 1000, 1600, (picture) => picture.png()),
    drawn('formats/rounded.png', 1000, 1600, (picture) =>
      picture.composite([{ input: ROUNDED_CORNERS, blend: 'dest-in' }]).png(),
    ),
    unreadable('nothing.jpg', () => Promise.resolve(Buffer.alloc(0))),
    unreadable('page.jpg', () => Promise.resolve(Buffer.from('<html></html>'))),
    unreadable('cut-off.jpg', async () =>
      (await makePicture()).buffer.subarray(0, 100),
    ),
  ]
}

const { PHOTO_DIR } = process.env

export const PHOTOS = PHOTO_DIR ? photosIn(PHOTO_DIR) : generatedPhotos()
