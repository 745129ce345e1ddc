import { findCardIds } from '@/data/card-search'
import { findReadingIds, getReading } from '@/data/reading-reads'
import type { Storage } from '@/data/storage'
import { localDay } from '@/lib/calendar'
import { type CardFilter, WHOLE_DECK } from '@/lib/card-filter'

export type ExportChoice =
  'everything' | 'cards' | 'search' | 'readings' | 'reading'

export interface ExportRequest {
  choice: ExportChoice
  search: CardFilter
  readingId: string | null
}

/** A snapshot, so that a sync during the export neither doubles nor skips a page. */
export interface Contents {
  title: string
  cardIds: string[]
  readingIds: string[]
}

const SUBJECTS: Record<ExportChoice, string> = {
  everything: 'cards and readings',
  cards: 'cards',
  search: 'search results',
  readings: 'readings',
  reading: 'reading',
}

export async function contentsOf(
  storage: Storage,
  { choice, search, readingId }: ExportRequest,
): Promise<Contents> {
  const titled = (day = localDay(storage.clock.now())) =>
    `Tornleaf ${SUBJECTS[choice]} ${day}`

  if (choice === 'reading') {
    const reading = readingId ? await getReading(storage, readingId) : null
    return {
      title: `${titled(reading?.day)} ${reading?.question ?? ''}`.trim(),
      cardIds: [],
      readingIds: reading ? [reading.id] : [],
    }
  }
  const withReadings = choice === 'everything' || choice === 'readings'
  return {
    title: titled(),
    cardIds:
      choice === 'readings'
        ? []
        : await findCardIds(storage, choice === 'search' ? search : WHOLE_DECK),
    readingIds: withReadings ? await findReadingIds(storage) : [],
  }
}
