import { CARDS_IN_A_READING, type ReadingInProgress } from '@tornleaf/schemas'
import { range } from 'es-toolkit/math'

/** The indexes of a reading's positions. */
export const PLACES = range(CARDS_IN_A_READING)

type Position = ReadingInProgress['positions'][number]

/** The index of the only card that can be turned, or null once all are face up. */
export function nextToTurn({ positions }: ReadingInProgress): number | null {
  const index = positions.findIndex(({ revealed }) => !revealed)
  return index < 0 ? null : index
}

export function countTurned(reading: ReadingInProgress): number {
  return nextToTurn(reading) ?? reading.positions.length
}

function changePosition(
  reading: ReadingInProgress,
  index: number,
  change: Partial<Position>,
): ReadingInProgress {
  const positions = reading.positions.map((position, at) =>
    at === index ? { ...position, ...change } : position,
  )
  return { ...reading, positions }
}

/** A card out of turn stays face down. */
export function turnCard(reading: ReadingInProgress, index: number) {
  return index === nextToTurn(reading)
    ? changePosition(reading, index, { revealed: true })
    : reading
}

export function writeOnCard(
  reading: ReadingInProgress,
  index: number,
  note: string,
) {
  return changePosition(reading, index, { note })
}
