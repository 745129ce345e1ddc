import type { Size } from './services'

// The functions marked as worklets also run on the UI thread, under a finger.

/** Measured from the centre of the frame. */
export interface Point {
  x: number
  y: number
}

/** How much a fitted picture is enlarged, and where its centre has moved to. */
export interface Zoom extends Point {
  scale: number
}

export interface Stage {
  frame: Size
  /** The picture as fitted into the frame. */
  picture: Size
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 }
export const DOUBLE_TAP_SCALE = 2.5
export const MAX_SCALE = 8

/** The largest size of a picture's shape that the frame holds whole. */
export function fitInto(frame: Size, { width, height }: Size): Size {
  const scale = Math.max(
    0,
    Math.min(frame.width / width, frame.height / height),
  )
  return { width: width * scale, height: height * scale }
}

function keepCovering(offset: number, picture: number, frame: number): number {
  'worklet'
  const slack = (picture - frame) / 2
  return slack > 0 ? Math.min(slack, Math.max(-slack, offset)) : 0
}

/** Moves the picture, but never its edge into the frame. */
export function panBy(zoom: Zoom, by: Point, { frame, picture }: Stage): Zoom {
  'worklet'
  const { scale } = zoom
  return {
    scale,
    x: keepCovering(zoom.x + by.x, picture.width * scale, frame.width),
    y: keepCovering(zoom.y + by.y, picture.height * scale, frame.height),
  }
}

/** Enlarges or reduces the picture, keeping what is at `focus` where it is. */
export function zoomBy(
  zoom: Zoom,
  factor: number,
  focus: Point,
  stage: Stage,
): Zoom {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor))
  const growth = scale / zoom.scale - 1
  return panBy(
    { scale, x: zoom.x, y: zoom.y },
    { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth },
    stage,
  )
}

/** A touch's place, which a gesture gives from the top left corner. */
export function fromCentre(x: number, y: number, frame: Size): Point {
  'worklet'
  return { x: x - frame.width / 2, y: y - frame.height / 2 }
}
