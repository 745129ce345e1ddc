import type { Crypto } from './services'

type Randomness = Pick<Crypto, 'randomUint32'>

const UINT32_VALUES = 2 ** 32

/** Redraws the uneven top of the range, which a bare remainder would favour low numbers with. */
function randomBelow(bound: number, randomness: Randomness): number {
  const evenRange = UINT32_VALUES - (UINT32_VALUES % bound)
  for (;;) {
    const value = randomness.randomUint32()
    if (value < evenRange) return value % bound
  }
}

/** Up to `count` distinct items. Every choice and every order is equally likely. */
export function drawDistinct<T>(
  items: readonly T[],
  count: number,
  randomness: Randomness,
): T[] {
  const pile = [...items]
  const size = Math.min(count, pile.length)
  for (let top = 0; top < size; top++) {
    const chosen = top + randomBelow(pile.length - top, randomness)
    ;[pile[top], pile[chosen]] = [pile[chosen] as T, pile[top] as T]
  }
  return pile.slice(0, size)
}

export function shuffle<T>(items: readonly T[], randomness: Randomness): T[] {
  return drawDistinct(items, items.length, randomness)
}
