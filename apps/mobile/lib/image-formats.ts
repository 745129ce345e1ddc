import { IMAGE_FORMATS, type ImageFormat } from '@tornleaf/schemas'
import { filetypename, register } from 'magic-bytes.js'
import type { Size } from './services'

interface FormatTraits {
  mimeType: string
  mayBeAnimated: boolean
}

export const FORMAT_TRAITS: Record<ImageFormat, FormatTraits> = {
  jpg: { mimeType: 'image/jpeg', mayBeAnimated: false },
  png: { mimeType: 'image/png', mayBeAnimated: false },
  heic: { mimeType: 'image/heic', mayBeAnimated: false },
  avif: { mimeType: 'image/avif', mayBeAnimated: true },
  webp: { mimeType: 'image/webp', mayBeAnimated: true },
  gif: { mimeType: 'image/gif', mayBeAnimated: true },
  tif: { mimeType: 'image/tiff', mayBeAnimated: false },
  bmp: { mimeType: 'image/bmp', mayBeAnimated: false },
}

export const SHARP_SHORT_EDGE = 1000

// magic-bytes knows 8-bit HEIC, but not the brand of a phone's 10-bit photos.
register(
  'heif',
  Array.from('ftypheix', (letter) => `0x${letter.charCodeAt(0).toString(16)}`),
  undefined,
  4,
)

const OTHER_NAMES: Record<string, ImageFormat> = { heif: 'heic', tiff: 'tif' }

/** By content, since Android names HEIC and AVIF files `.jpeg`. */
export function formatOf(bytes: Uint8Array): ImageFormat | undefined {
  const names = filetypename(bytes.subarray(0, 64)).map(
    (name) => OTHER_NAMES[name] ?? name,
  )
  return IMAGE_FORMATS.find((format) => names.includes(format))
}

export function isLowResolution({ width, height }: Size): boolean {
  return Math.min(width, height) < SHARP_SHORT_EDGE
}

/** Never enlarges. */
export function fitLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height))
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale))
  return { width: scaled(width), height: scaled(height) }
}
