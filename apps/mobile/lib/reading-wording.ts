import type { NoteSource, ReadingMode } from '@tornleaf/schemas'

export const SOURCE_NAMES: Record<NoteSource, string> = {
  free: 'Free note',
  oneCard: 'One-card reading',
  fourCard: 'Four-card reading',
}

export const KIND_NAMES = {
  draw: SOURCE_NAMES.oneCard,
  reading: SOURCE_NAMES.fourCard,
}

export const MODE_NAMES: Record<ReadingMode, string> = {
  random: 'Random',
  manual: 'Manual',
}

interface NamedCard {
  card: { name: string } | null
  lastName: string | null
}

/** What a reading calls a card, which may have been deleted or not have arrived yet. */
export function nameInReading({ card, lastName }: NamedCard): string {
  if (card) return card.name
  return lastName === null
    ? 'A card that is not on this device yet'
    : `Deleted card: ${lastName}`
}

/** A one-card reading has no question, and goes by its card's name. */
export function titleOfReading(reading: {
  question: string
  cards: NamedCard[]
}): string {
  return reading.question || reading.cards.map(nameInReading).join()
}
