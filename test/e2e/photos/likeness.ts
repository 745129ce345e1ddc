import { mean, sum } from 'es-toolkit'
import sharp from 'sharp'

/** Light and dark across a coarse grid, about their mean. */
async function shadesOf(picture: Buffer): Promise<number[]> {
  // Decoded first, since shrinking a small JPEG as it loads trims its edges.
  const { data, info } = await sharp(picture)
    .autoOrient()
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
  const grid = await sharp(data, { raw: info })
    .resize(24, 24, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer()
  const average = mean([...grid])
  return Array.from(grid, (shade) => shade - average)
}

const dot = (a: number[], b: number[]) =>
  sum(a.map((shade, index) => shade * (b[index] ?? 0)))

/** 1 for the same picture at any size. Turning, mirroring or cropping one lowers it. */
export async function likeness(one: Buffer, other: Buffer): Promise<number> {
  const [a, b] = await Promise.all([shadesOf(one), shadesOf(other)])
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b))
}

export async function cornerOpacity(picture: Buffer) {
  const [, , , alpha] = await sharp(picture)
    .autoOrient()
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return alpha
}
