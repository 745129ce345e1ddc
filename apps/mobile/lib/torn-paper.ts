import { range } from 'es-toolkit/math'

// Torn shapes as SVG points, on a card of this size.
export const WIDTH = 84
export const HEIGHT = 134

/** Between -1 and 1, ragged from one step to the next, and the same at every render. */
function tear(step: number): number {
  return Math.sin(step * step * 1.7)
}

export function disc(
  x: number,
  y: number,
  radius: number,
  rays: number,
): string {
  const corners = 42
  return range(corners)
    .map((step) => {
      const angle = (2 * Math.PI * step) / corners
      const reach = radius + (step % 3 === 0 ? rays : 0) + tear(step) / 2
      return `${x + reach * Math.cos(angle)},${y + reach * Math.sin(angle)}`
    })
    .join(' ')
}

export function hill(top: number, phase: number): string {
  const ridge = range(-3, WIDTH + 6, 3).map(
    (x) => `${x},${top + 5 * Math.sin(x / 19 + phase) + tear(x + top) * 0.7}`,
  )
  return [...ridge, `${WIDTH + 3},${HEIGHT + 3}`, `-3,${HEIGHT + 3}`].join(' ')
}
