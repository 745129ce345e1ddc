import type { AnyFile, Files, Paper } from '@/lib/services'
import { PALETTES } from '@/lib/theme'
import { type Markup, trustedAscii } from './markup'

/** Every part carries its fonts, so the layout keeps to three. */
const PRINT_FONTS = ['sans', 'serif', 'serif-italic'] as const

export type FindFont = (font: (typeof PRINT_FONTS)[number]) => Promise<AnyFile>

const color = PALETTES.light

// A section breaks before itself and no box is page-high, or blank pages appear.
// iOS prints a CSS inch a little larger than Android does, so widths are relative.
const LAYOUT = `
* { margin: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 10.5pt/1.55 deck-sans, sans-serif; font-variant-ligatures: none; color: ${color.foreground}; overflow-wrap: anywhere; }
section + section { break-before: page; page-break-before: always; }
h1, h2, h3 { font: normal 13pt/1.25 deck-serif, serif; }
h1 { font-size: 24pt; }
h2, h3, header, .note .caption { break-after: avoid; page-break-after: avoid; }
header, figure, .spread { break-inside: avoid; page-break-inside: avoid; }
h2 { margin-top: 18pt; padding-bottom: 5pt; border-bottom: 0.75pt solid ${color.border}; }
.voice { font: normal 14pt/1.45 deck-serif-italic, serif; }
h1.voice { margin: 6pt 0; font-size: 21pt; line-height: 1.3; }
.typed { white-space: pre-wrap; }
.caption { font-size: 9pt; color: ${color['muted-foreground']}; }
.facts { margin-top: 3pt; color: ${color['muted-foreground']}; }
.dot { display: inline-block; width: 6pt; height: 6pt; margin-right: 5pt; border-radius: 50%; }
.statement { margin-top: 10pt; }
.note { margin-top: 9pt; }
figure { text-align: center; }
figure img { max-width: 100%; vertical-align: top; }
.placeholder { display: flex; align-items: center; justify-content: center; max-width: 115pt; height: 184pt; margin: auto; padding: 8pt; border: 0.75pt dashed ${color.input}; }
.card header, .card .statement { text-align: center; }
.card figure { margin-bottom: 18pt; }
.card img { height: 380pt; object-fit: contain; }
.card img.lying { width: 100%; height: auto; max-height: 380pt; }
.spread { display: flex; justify-content: center; gap: 12pt; margin-top: 18pt; }
.spread figure { flex: 1; min-width: 0; }
.spread img { width: 100%; height: 184pt; object-fit: contain; }
.spread figure:only-child img { height: 300pt; }
.spread figcaption { margin-top: 5pt; }
`

async function fontFace(
  files: Files,
  findFont: FindFont,
  font: (typeof PRINT_FONTS)[number],
): Promise<string> {
  try {
    const base64 = await files.readBase64(await findFont(font))
    // Without swap, text is invisible if printing starts before its font is ready.
    return `@font-face { font-family: deck-${font}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`
  } catch {
    // The system's fonts are better than no PDF.
    return ''
  }
}

export async function loadStyles(
  files: Files,
  findFont: FindFont,
  paper: Paper,
): Promise<Markup> {
  const faces = await Promise.all(
    PRINT_FONTS.map((font) => fontFace(files, findFont, font)),
  )
  return trustedAscii(
    `${faces.join('')} @page { margin: ${paper.margin}pt; } ${LAYOUT}`,
  )
}
