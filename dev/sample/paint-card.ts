import {
  flower,
  hills,
  moon,
  mountains,
  sea,
  stars,
  sun,
  type Palette,
} from './motifs'
import { nth, seededRandom } from './random'

const UPRIGHT = { width: 1250, height: 2000 }
const LYING = { width: 2000, height: 1250 }

// The lists differ in length, so counting through them gives ever new pairings.
const SKIES = [sun, moon, sun, moon, flower]
const GROUNDS = [hills, hills, mountains, sea]
const PALETTES: Palette[] = [
  {
    sky: '#2e2a4a',
    halo: '#e8b04b',
    disc: '#d98e9b',
    land: ['#f0d9b5', '#6b7fb8', '#e8b04b', '#d98e9b'],
  },
  {
    sky: '#e9dcc3',
    halo: '#7a3b2e',
    disc: '#2f5d50',
    land: ['#d4703a', '#9cb380', '#7a3b2e', '#2f5d50'],
  },
  {
    sky: '#f3c9a0',
    halo: '#faeed8',
    disc: '#b5412f',
    land: ['#3b2f2f', '#e98a4b', '#faeed8', '#b5412f'],
  },
  {
    sky: '#0f2f3a',
    halo: '#e6b85f',
    disc: '#2a7f8e',
    land: ['#9fd3c7', '#f5f0e1', '#2a7f8e', '#17505e'],
  },
  {
    sky: '#4a2740',
    halo: '#f4dfc8',
    disc: '#e0913d',
    land: ['#b85c6e', '#7f9b6d', '#f4dfc8', '#35503f'],
  },
  {
    sky: '#1f3a4d',
    halo: '#5e8c86',
    disc: '#e0a63c',
    land: ['#c8553d', '#f2e3c6', '#5e8c86', '#e0a63c'],
  },
  {
    sky: '#cfd8dc',
    halo: '#22303c',
    disc: '#c9553f',
    land: ['#44586e', '#f3efe6', '#8fa5b3', '#22303c'],
  },
]

function blankCanvas(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    // Each canvas is drawn once and then encoded, which is quicker off the GPU.
    willReadFrequently: true,
  })
  if (!context) throw new Error('This browser cannot draw on a canvas')
  return context
}

/** Paints a torn-paper collage. Each index and seed gives a different one. */
export function paintCard(index: number, seed = 0): OffscreenCanvas {
  const { width, height } = index % 9 === 5 ? LYING : UPRIGHT
  const palette = nth(PALETTES, index)
  const context = blankCanvas(width, height)
  const sheet = { context, width, height, random: seededRandom(seed + index) }

  context.fillStyle = palette.sky
  context.fillRect(0, 0, width, height)
  for (const motif of [stars, nth(SKIES, index), nth(GROUNDS, index)]) {
    motif(sheet, palette)
  }
  return context.canvas
}

export function shrink(picture: OffscreenCanvas, longEdge: number) {
  const scale = longEdge / Math.max(picture.width, picture.height)
  const context = blankCanvas(picture.width * scale, picture.height * scale)
  context.imageSmoothingQuality = 'high'
  context.scale(scale, scale)
  context.drawImage(picture, 0, 0)
  return context.canvas
}

export function toJpeg(picture: OffscreenCanvas): Promise<Blob> {
  return picture.convertToBlob({ type: 'image/jpeg', quality: 0.9 })
}
