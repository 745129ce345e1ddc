import {
  type ReadingInProgress,
  readingInProgressSchema,
} from '@tornleaf/schemas'
import { eq, inArray, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Db } from './database'
import type { Storage } from './storage'
import { drafts, tombstones } from './tables'

/** Where one kind of unsaved work is kept, and its shape. */
export interface DraftSlot<T> {
  /** A draft of a record is keyed `kind/id`, and is purged with that record. */
  key: string
  schema: z.ZodType<T>
}

/** One slot, so there can be only one reading in progress. */
export const READING_IN_PROGRESS: DraftSlot<ReadingInProgress> = {
  key: 'reading-in-progress',
  schema: readingInProgressSchema,
}

export async function readDraft<T>(
  db: Db,
  { key, schema }: DraftSlot<T>,
): Promise<T | null> {
  const row = await db.select().from(drafts).where(eq(drafts.key, key)).get()
  return row ? schema.parse(row.value) : null
}

/** Null removes the draft. A save does that in its own transaction, so text is never in neither place. */
export async function putDraft<T>(
  db: Db,
  { key }: DraftSlot<T>,
  value: T | null,
): Promise<void> {
  await (value === null
    ? db.delete(drafts).where(eq(drafts.key, key))
    : db
        .insert(drafts)
        .values({ key, value })
        .onConflictDoUpdate({ target: drafts.key, set: { value } }))
}

/** For keystrokes: it reruns no query. */
export function keepDraft<T>(
  storage: Storage,
  slot: DraftSlot<T>,
  value: T | null,
): Promise<void> {
  return storage.write(({ db }) => putDraft(db, slot, value), { quiet: true })
}

export async function dropDraftsOfPurgedRecords(db: Db): Promise<void> {
  const recordId = sql`substr(${drafts.key}, instr(${drafts.key}, '/') + 1)`
  const purgedIds = db.select({ id: tombstones.id }).from(tombstones)
  await db.delete(drafts).where(inArray(recordId, purgedIds))
}
