import {
  type DeletableEntity,
  DAY_MS,
  cardNameOf,
  purgeCutoff,
} from '@tornleaf/schemas'
import { type SQLWrapper, isNotNull, sql } from 'drizzle-orm'
import { orderBy } from 'es-toolkit/array'
import { type Card, selectCards } from './card-reads'
import type { Db } from './database'
import type { Deletable } from './deletion'
import { notesOfDeletedCards } from './notes-of-deleted-cards'
import { RECORD_TABLES, findRecords } from './record-reads'
import type { Storage } from './storage'
import { cards, draws, notes, readings } from './tables'

export interface DeletedItem extends Deletable {
  /** The last name of the card that it is, or belongs to. */
  cardName: string | null
  /** A note's text or a reading's question. */
  text: string | null
  /** Only for a card. */
  card: Card | null
  /** Null for a note written after its card was deleted elsewhere, which is kept. */
  daysLeft: number | null
}

function selectDeleted(
  db: Db,
  entity: DeletableEntity,
  columns: { cardId?: SQLWrapper; text?: SQLWrapper },
) {
  const table = RECORD_TABLES[entity]
  return db
    .select({
      entity: sql<DeletableEntity>`${entity}`,
      id: table.id,
      cardId: sql<string | null>`${columns.cardId ?? null}`,
      text: sql<string | null>`${columns.text ?? null}`,
      tombstonedAt: table.tombstonedAt,
    })
    .from(table)
    .where(isNotNull(table.tombstonedAt))
}

async function selectStrayNotes(db: Db) {
  return (await notesOfDeletedCards(db))
    .filter(({ standing }) => standing === 'stray')
    .map(({ note: { entity, id, payload } }) => ({
      entity,
      id,
      cardId: payload.cardId,
      text: payload.text,
      tombstonedAt: null,
    }))
}

/** The latest deletion first, then the notes that have outlived their card. */
export function listRecentlyDeleted(storage: Storage): Promise<DeletedItem[]> {
  const cutoff = Date.parse(purgeCutoff(storage.clock.now()))
  const daysLeft = (tombstonedAt: string) =>
    Math.max(0, Math.ceil((Date.parse(tombstonedAt) - cutoff) / DAY_MS))

  return storage.read(async (db) => {
    const deleted = [
      ...(await selectDeleted(db, 'card', { cardId: cards.id })),
      ...(await selectDeleted(db, 'note', {
        cardId: notes.cardId,
        text: notes.text,
      })),
      ...(await selectDeleted(db, 'draw', { cardId: draws.cardId })),
      ...(await selectDeleted(db, 'reading', { text: readings.question })),
    ]
    const rows = [
      ...orderBy(deleted, ['tombstonedAt'], ['desc']),
      ...(await selectStrayNotes(db)),
    ]
    const pictured = await selectCards(db).where(isNotNull(cards.tombstonedAt))
    const cardsById = new Map(pictured.map((card) => [card.id, card]))
    const named = await findRecords(
      db,
      rows.flatMap(({ cardId }) =>
        cardId ? { entity: 'card', id: cardId } : [],
      ),
    )
    const namesById = new Map(
      [...named.values()].map((record) => [record.id, cardNameOf(record)]),
    )

    return rows.map(({ entity, id, cardId, text, tombstonedAt }) => ({
      entity,
      id,
      text,
      cardName: namesById.get(cardId ?? '') ?? null,
      card: cardsById.get(id) ?? null,
      daysLeft: tombstonedAt === null ? null : daysLeft(tombstonedAt),
    }))
  })
}
