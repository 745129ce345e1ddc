import { readFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { PALETTES } from '@/lib/theme'

const ASSETS = path.join(__dirname, '../apps/mobile/assets')
const CLEAR = '#00000000'

const leaf = readFileSync(path.join(ASSETS, 'leaf.svg'), 'utf8')
const stencil = leaf.replace(
  '</svg>',
  '<style>.paper { fill: #fff } .tear { fill: #000 }</style></svg>',
)

/** A square with the drawing across `share` of it. */
async function square(
  svg: string,
  size: number,
  share: number,
  background = CLEAR,
) {
  const input = await sharp(Buffer.from(svg))
    .resize(Math.round(size * share))
    .toBuffer()
  const canvas = sharp({
    create: { width: size, height: size, channels: 4, background },
  })
  return sharp(await canvas.composite([{ input }]).png().toBuffer())
}

// Android's launchers may crop all but a circle of 66 in 108.
const SAFE_CIRCLE = 0.6

/** Android tints this one by its transparency alone, so the tears are holes. */
async function monochrome() {
  const mask = await square(stencil, 1024, SAFE_CIRCLE, '#000')
  return sharp({
    create: { width: 1024, height: 1024, channels: 3, background: '#000' },
  }).joinChannel(await mask.extractChannel('red').toBuffer())
}

async function renderIcons() {
  const { primary } = PALETTES.light
  const icons = {
    // The App Store refuses an icon that has transparency.
    'icon.png': (await square(leaf, 1024, 0.98, primary)).removeAlpha(),
    'adaptive-icon.png': await square(leaf, 1024, SAFE_CIRCLE),
    'monochrome-icon.png': await monochrome(),
    'splash.png': await square(leaf, 1024, 1),
    [path.join(__dirname, 'public/favicon.png')]: await square(
      leaf,
      64,
      1,
      primary,
    ),
  }
  for (const [name, icon] of Object.entries(icons))
    await icon.png({ compressionLevel: 9 }).toFile(path.resolve(ASSETS, name))
}

void renderIcons()
