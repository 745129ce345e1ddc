import { range } from 'es-toolkit'
import { nth, type Random } from './random'

export type Point = readonly [x: number, y: number]

export interface Sheet {
  context: OffscreenCanvasRenderingContext2D
  width: number
  height: number
  random: Random
}

const PAPER_CORE = '#fffaf0'
const TEAR_STEP = 16

/** An outline around a centre, whose radius may differ at each corner. */
export function around(
  [x, y]: Point,
  corners: number,
  radiusAt: (corner: number) => number,
): Point[] {
  return range(corners).map((corner) => {
    const angle = (corner / corners) * 2 * Math.PI
    const radius = radiusAt(corner)
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]
  })
}

function inShortSteps(outline: Point[]): Point[] {
  return outline.flatMap(([x, y], index) => {
    const [nextX, nextY] = nth(outline, index + 1)
    const steps = Math.ceil(Math.hypot(nextX - x, nextY - y) / TEAR_STEP)
    return range(steps).map((step): Point => [
      x + ((nextX - x) * step) / steps,
      y + ((nextY - y) * step) / steps,
    ])
  })
}

export function fill({ context }: Sheet, outline: Point[], colour: string) {
  context.beginPath()
  for (const [x, y] of outline) context.lineTo(x, y)
  context.fillStyle = colour
  context.fill()
}

/** Glues down a torn piece. The tear bares the paper's white core along its upper edge. */
export function glue(sheet: Sheet, outline: Point[], colour: string) {
  const { between } = sheet.random
  const edge = inShortSteps(outline)
  const torn = (roughness: number, drop: number) =>
    edge.map(([x, y]): Point => [
      x + between(-roughness, roughness),
      y + between(-roughness, roughness) + drop,
    ])

  fill(sheet, torn(3, 7), '#00000022')
  fill(sheet, torn(6, -8), PAPER_CORE)
  fill(sheet, torn(3, 0), colour)
}
