import { sql } from 'drizzle-orm'
import type { Db } from './database'
import {
  cardImages,
  cards,
  draws,
  notes,
  originals,
  readings,
  syncState,
  tombstones,
} from './tables'

export type SyncState = typeof syncState.$inferSelect

export async function readSyncState(db: Db): Promise<SyncState> {
  const state = await db.select().from(syncState).get()
  if (!state) throw new Error('The sync_state row is missing')
  return state
}

export async function updateSyncState(
  db: Db,
  changes: Partial<Omit<SyncState, 'id' | 'resyncs'>>,
): Promise<void> {
  await db.update(syncState).set(changes)
}

/** On and paired. */
export async function isSyncing(db: Db): Promise<boolean> {
  const { enabled, spaceId } = await readSyncState(db)
  return enabled && spaceId !== null
}

/** What to call a picture that this device has never held. */
export async function absenceOfPicture(db: Db): Promise<'syncing' | 'missing'> {
  return (await isSyncing(db)) ? 'syncing' : 'missing'
}

/** The one recovery: pull everything again, and offer the server everything. */
export async function requestFullResync(db: Db): Promise<void> {
  await db
    .update(syncState)
    .set({ lastPulledAt: null, resyncs: sql`${syncState.resyncs} + 1` })
  await db.update(originals).set({ uploadState: 'pending' })
  for (const table of [cards, cardImages, notes, draws, readings, tombstones]) {
    await db.update(table).set({ waiting: true })
  }
}
