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

/** What a reading calls a card, which may have been deleted or not have arrived yet. */
export function nameInReading({
  card,
  lastName,
}: {
  card: { name: string } | null
  lastName: string | null
}): string {
  if (card) return card.name
  return lastName === null
    ? 'A card that is not on this device yet'
    : `Deleted card: ${lastName}`
}
