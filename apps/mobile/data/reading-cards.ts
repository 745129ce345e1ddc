import { cardNameOf, recordKey } from '@tornleaf/schemas'
import { and } from 'drizzle-orm'
import { type Card, selectCards } from './card-reads'
import type { Db } from './database'
import { findRecords } from './record-reads'
import { isAmong, isLive } from './sql'
import type { Storage } from './storage'
import { cards } from './tables'

/** A card that a reading names. With neither `card` nor `lastName`, it has not arrived yet. */
export interface ReadingCard {
  id: string
  /** While it is in the deck. */
  card: Card | null
  /** Once it is deleted, and after the purge too. */
  lastName: string | null
}

/** Reads these cards at once, and gives the look-up for them. */
export async function lookUpCards(
  db: Db,
  ids: string[],
): Promise<(id: string) => ReadingCard> {
  const found = await selectCards(db).where(
    and(isAmong(cards.id, ids), isLive(cards)),
  )
  const live = new Map(found.map((card) => [card.id, card]))
  const gone = await findRecords(
    db,
    ids.filter((id) => !live.has(id)).map((id) => ({ entity: 'card', id })),
  )
  return (id) => {
    const record = gone.get(recordKey({ entity: 'card', id }))
    return {
      id,
      card: live.get(id) ?? null,
      lastName: record ? cardNameOf(record) : null,
    }
  }
}

export function getReadingCard(
  storage: Storage,
  id: string,
): Promise<ReadingCard> {
  return storage.read(async (db) => (await lookUpCards(db, [id]))(id))
}
