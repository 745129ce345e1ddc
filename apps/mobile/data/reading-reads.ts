import type { ReadingMode } from '@tornleaf/schemas'
import { type SQL, and, desc, eq, gte, lte, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { orderBy } from 'es-toolkit/array'
import type { Db } from './database'
import { type Note, selectNotes } from './notes'
import { type ReadingCard, lookUpCards } from './reading-cards'
import { NO_LIMIT, containsEveryWord, isLive } from './sql'
import type { Storage } from './storage'
import { draws, notes, readings } from './tables'

/** Both kinds in one shape. A draw has no mode, question or overall note. */
interface ReadingRow {
  entity: 'reading' | 'draw'
  id: string
  /** The local day of the reading. */
  day: string
  createdAt: string
  mode: ReadingMode | null
  question: string
  overallNote: string
  cardIds: string[]
}

export interface ListedReading extends ReadingRow {
  cards: ReadingCard[]
}

export interface SavedReading extends ReadingRow {
  /** A position has two notes when two devices each wrote one. */
  cards: (ReadingCard & { notes: Note[] })[]
}

export interface ReadingFilter {
  /** Each word must occur in the question or in one of the notes. */
  words: string
  from: string | null
  to: string | null
}

export interface ReadingPage {
  /** The last reading of the page before. */
  after: Pick<ReadingRow, 'day' | 'createdAt' | 'id'> | null
  limit: number
}

const FOUR_CARD = {
  day: readings.readingDate,
  createdAt: readings.createdAt,
  id: readings.id,
}
const ONE_CARD = { day: draws.drawnOn, createdAt: draws.drawnAt, id: draws.id }

type Order = Record<keyof typeof FOUR_CARD, SQLiteColumn>

const newestFirst = (order: Order) => Object.values(order).map(desc)

/** Each kind walks its own date index, and stops once it has filled the page. */
async function selectBothKinds(
  db: Db,
  where: (order: Order, ownText: SQL) => SQL | undefined,
  limit: number,
): Promise<ReadingRow[]> {
  const { mode, question, overallNote, cardIds, textFolded } = readings
  const fourCard = await db
    .select({ ...FOUR_CARD, mode, question, overallNote, cardIds })
    .from(readings)
    .where(and(isLive(readings), where(FOUR_CARD, sql`${textFolded}`)))
    .orderBy(...newestFirst(FOUR_CARD))
    .limit(limit)
  const oneCard = await db
    .select({ ...ONE_CARD, cardId: draws.cardId })
    .from(draws)
    .where(and(isLive(draws), where(ONE_CARD, sql`''`)))
    .orderBy(...newestFirst(ONE_CARD))
    .limit(limit)

  const rows = [
    ...fourCard.map((row): ReadingRow => ({ ...row, entity: 'reading' })),
    ...oneCard.map(({ cardId, ...row }): ReadingRow => ({
      ...row,
      entity: 'draw',
      mode: null,
      question: '',
      overallNote: '',
      cardIds: [cardId],
    })),
  ]
  return orderBy(rows, ['day', 'createdAt', 'id'], ['desc']).slice(0, limit)
}

function withNotes(ownText: SQL, readingId: SQLiteColumn): SQL {
  return sql`(
    select ${ownText} || ' ' || coalesce(group_concat(${notes.textFolded}, ' '), '')
    from ${notes} where ${notes.readingId} = ${readingId} and ${isLive(notes)})`
}

/** Saved readings of both kinds, newest first. */
export function findReadings(
  storage: Storage,
  { words, from, to }: ReadingFilter,
  { after, limit }: ReadingPage,
): Promise<ListedReading[]> {
  return storage.read(async (db) => {
    const rows = await selectBothKinds(
      db,
      ({ day, createdAt, id }, ownText) =>
        and(
          after
            ? sql`${[day, createdAt, id]} < ${[after.day, after.createdAt, after.id]}`
            : undefined,
          from === null ? undefined : gte(day, from),
          to === null ? undefined : lte(day, to),
          containsEveryWord(withNotes(ownText, id), words),
        ),
      limit,
    )
    const cardOf = await lookUpCards(
      db,
      rows.flatMap((row) => row.cardIds),
    )
    return rows.map((row) => ({ ...row, cards: row.cardIds.map(cardOf) }))
  })
}

/** A snapshot of all saved readings, newest first. */
export async function findReadingIds(storage: Storage): Promise<string[]> {
  const rows = await storage.read((db) =>
    selectBothKinds(db, () => undefined, NO_LIMIT),
  )
  return rows.map(({ id }) => id)
}

export function countReadings(storage: Storage): Promise<number> {
  return storage.read(
    async (db) =>
      (await db.$count(readings, isLive(readings))) +
      (await db.$count(draws, isLive(draws))),
  )
}

/** Null when the reading is deleted or unknown. */
export function getReading(
  storage: Storage,
  readingId: string,
): Promise<SavedReading | null> {
  return storage.read(async (db) => {
    const [row] = await selectBothKinds(db, ({ id }) => eq(id, readingId), 1)
    if (!row) return null
    const cardOf = await lookUpCards(db, row.cardIds)
    const written = await selectNotes(db)
      .where(and(eq(notes.readingId, readingId), isLive(notes)))
      .orderBy(notes.createdAt, notes.id)
    return {
      ...row,
      cards: row.cardIds.map((id) => ({
        ...cardOf(id),
        notes: written.filter((note) => note.cardId === id),
      })),
    }
  })
}
