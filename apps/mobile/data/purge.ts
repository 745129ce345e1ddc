import {
  DELETABLE_ENTITIES,
  purgeCutoff,
  toBareTombstone,
} from '@tornleaf/schemas'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import { noop } from 'es-toolkit/function'
import type { Db, Transaction } from './database'
import { dropDraftsOfPurgedRecords } from './drafts'
import { releaseUnnamedOriginals, sweepFiles } from './file-sweep'
import { dropUnchangedOpenNotes } from './notes'
import { notesOfDeletedCards } from './notes-of-deleted-cards'
import { RECORD_TABLES, selectRecords } from './record-reads'
import { putRecords } from './record-writes'
import { isAmong } from './sql'
import type { Storage } from './storage'
import { isSyncing } from './sync-state'
import { cardImages, notes, tombstones } from './tables'

async function stripDueTombstones(tx: Transaction): Promise<number> {
  let stripped = 0
  for (const entity of DELETABLE_ENTITIES) {
    const table = RECORD_TABLES[entity]
    const due = lte(table.tombstonedAt, purgeCutoff(tx.now))
    // A deletion that has not travelled yet still has to.
    for (const waiting of [true, false]) {
      const records = await selectRecords(
        tx.db,
        entity,
        and(due, eq(table.waiting, waiting)),
      )
      await putRecords(tx, records.map(toBareTombstone), { waiting })
      stripped += records.length
    }
    await tx.db.delete(table).where(due)
  }
  return stripped
}

async function dropHiddenNotes(db: Db): Promise<void> {
  const ids = (await notesOfDeletedCards(db))
    .filter(
      ({ standing, ownersPurged }) => standing === 'hidden' && ownersPurged,
    )
    .map(({ note }) => note.id)
  await db.delete(notes).where(isAmong(notes.id, ids))
}

async function dropImagesOfPurgedCards(db: Db): Promise<void> {
  const purgedCardIds = db
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.entity, 'card'))
  await db.delete(cardImages).where(inArray(cardImages.id, purgedCardIds))
  await releaseUnnamedOriginals(db)
}

/** Forgets what was deleted thirty days ago. It is local, and never a synced write. */
export async function purge(storage: Storage): Promise<void> {
  const stripped = await storage.write(
    async (tx) => {
      const count = await stripDueTombstones(tx)
      await dropHiddenNotes(tx.db)
      await dropDraftsOfPurgedRecords(tx.db)
      if (count > 0) await dropUnchangedOpenNotes(tx.db)
      await dropImagesOfPurgedCards(tx.db)
      return count
    },
    { quiet: (count) => count === 0 },
  )
  await sweepFiles(storage)
  if (stripped === 0) return
  await storage.pictures.clearCache().catch(noop)
  // The log holds the pages as they were, and a phone never closes the database.
  await storage
    .read((db) => db.run(sql`pragma wal_checkpoint(truncate)`))
    .catch(noop)
}

/** On a paired device with sync on, the engine purges after a completed sync, which may bring a card back. */
export async function purgeUnlessSyncing(storage: Storage): Promise<void> {
  if (!(await storage.read(isSyncing))) await purge(storage)
}
