import { range } from 'es-toolkit'
import { nth } from './random'
import { around, fill, glue, type Point, type Sheet } from './torn-paper'

export interface Palette {
  sky: string
  halo: string
  disc: string
  land: readonly string[]
}

export type Motif = (sheet: Sheet, palette: Palette) => void

function placeInSky({ width, height, random }: Sheet) {
  const centre: Point = [
    width * random.between(0.32, 0.7),
    height * random.between(0.22, 0.3),
  ]
  return { centre, size: Math.min(width, height) * random.between(0.2, 0.26) }
}

function groundUnder({ width, height }: Sheet, skyline: Point[]): Point[] {
  return [...skyline, [width * 1.1, height * 1.1], [width * -0.1, height * 1.1]]
}

export const stars: Motif = (sheet, { halo }) => {
  const { width, height, random } = sheet
  for (let star = 0; star < 36; star++) {
    const centre: Point = [
      random.between(0, width),
      random.between(0, height * 0.6),
    ]
    const size = random.between(3, 9)
    fill(
      sheet,
      around(centre, 12, () => size),
      `${halo}aa`,
    )
  }
}

export const sun: Motif = (sheet, { halo, disc }) => {
  const { centre, size } = placeInSky(sheet)
  const ray = () => size * sheet.random.between(1.5, 1.66)
  glue(
    sheet,
    around(centre, 45, (corner) => (corner % 3 ? size * 1.3 : ray())),
    halo,
  )
  glue(
    sheet,
    around(centre, 60, () => size),
    disc,
  )
}

export const moon: Motif = (sheet, { halo, disc }) => {
  const { centre, size } = placeInSky(sheet)
  glue(
    sheet,
    around(centre, 60, () => size * 1.34),
    halo,
  )
  glue(
    sheet,
    around(centre, 60, () => size),
    disc,
  )
}

export const flower: Motif = (sheet, { halo, disc, land }) => {
  const { centre, size } = placeInSky(sheet)
  const [x, y] = centre
  const stem: Point[] = [
    [x - 20, y],
    [x + 20, y],
    [x + 60, sheet.height],
    [x, sheet.height],
  ]
  const petal = (corner: number) =>
    size * (0.8 + 0.7 * Math.abs(Math.sin((corner * Math.PI) / 12)))
  glue(sheet, stem, nth(land, 1))
  glue(sheet, around(centre, 96, petal), halo)
  glue(
    sheet,
    around(centre, 40, () => size * 0.55),
    disc,
  )
}

export const hills: Motif = (sheet, { land }) => {
  const { width, height, random } = sheet
  land.forEach((colour, layer) => {
    const level = 0.5 + layer * 0.115
    const swell = random.between(0.015, 0.055)
    const phase = random.between(0, 2 * Math.PI)
    const waves = random.between(3.5, 7)
    const skyline = range(-2, 43).map((step): Point => [
      (width * step) / 40,
      height * (level + swell * Math.sin(phase + (waves * step) / 40)),
    ])
    glue(sheet, groundUnder(sheet, skyline), colour)
  })
}

export const mountains: Motif = (sheet, { land }) => {
  const { width, height, random } = sheet
  land.forEach((colour, layer) => {
    const level = 0.56 + layer * 0.11
    const rise = 0.17 - layer * 0.04
    const skyline = range(-1, 6).map((step): Point => [
      (width * (step + random.between(-0.3, 0.3))) / 4,
      height *
        (level - ((step + layer) % 2 ? rise * random.between(0.6, 1) : 0)),
    ])
    glue(sheet, groundUnder(sheet, skyline), colour)
  })
}

export const sea: Motif = (sheet, { land }) => {
  const { width, height, random } = sheet
  for (const layer of range(6)) {
    const phase = random.between(0, Math.PI)
    const skyline = range(-3, 64).map((step): Point => [
      (width * step) / 60,
      height *
        (0.5 + layer * 0.08 + 0.035 * Math.abs(Math.sin(phase + step / 5))),
    ])
    glue(sheet, groundUnder(sheet, skyline), nth(land, layer))
  }
}
