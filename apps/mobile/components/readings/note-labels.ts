import type { ReadingCard } from '@/data/reading-cards'
import { nameInReading } from '@/lib/reading-wording'

/** For the field of a position's note. Its accessible name does not change with the card. */
export function noteLabels(index: number, card: ReadingCard | undefined) {
  const name = `Note for card ${index + 1}`
  return {
    label: card ? `${name} · ${nameInReading(card)}` : name,
    'aria-label': name,
  }
}
