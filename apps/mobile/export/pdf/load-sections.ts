import { getCard } from '@/data/card-reads'
import { findNotes } from '@/data/notes'
import { getReading } from '@/data/reading-reads'
import { NO_LIMIT } from '@/data/sql'
import type { Storage } from '@/data/storage'
import type { Locale } from '@/lib/services'
import type { Section } from './parts'
import { printCopyOf } from './print-copies'
import { type PrintedPosition, cardSection, readingSection } from './sections'

/** Null for a card that has been deleted since the export began. */
export async function loadCardSection(
  storage: Storage,
  cardId: string,
  locale: Locale,
): Promise<Section | null> {
  const card = await getCard(storage, cardId)
  if (!card) return null
  const [{ notes }, copy] = await Promise.all([
    findNotes(storage, { cardId, limit: NO_LIMIT }),
    printCopyOf(storage, card, { picturesOnPage: 1 }),
  ])
  return cardSection({ card, notes, copy }, locale)
}

export async function loadReadingSection(
  storage: Storage,
  readingId: string,
  locale: Locale,
): Promise<Section | null> {
  const reading = await getReading(storage, readingId)
  if (!reading) return null
  const picturesOnPage = reading.cards.length
  const positions: PrintedPosition[] = []
  for (const position of reading.cards) {
    positions.push({
      ...position,
      copy: position.card
        ? await printCopyOf(storage, position.card, { picturesOnPage })
        : { absent: position.lastName === null ? 'missing' : 'deleted' },
    })
  }
  return readingSection(reading, positions, locale)
}
