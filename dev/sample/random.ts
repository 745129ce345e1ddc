import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export type Random = ReturnType<typeof seededRandom>

/** The same seed always gives the same choices. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed)
  const integer = (min: number, max: number) => uniformInt(generator, min, max)

  return {
    integer,
    between: (min: number, max: number) =>
      min + uniformFloat64(generator) * (max - min),
    chance: (probability: number) => uniformFloat64(generator) < probability,
    pick: <T>(items: readonly T[]) => nth(items, integer(0, items.length - 1)),
  }
}

/** Counts through the items, starting over at their end. */
export function nth<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length]
  if (item === undefined)
    throw new RangeError('There is nothing to choose from')
  return item
}
