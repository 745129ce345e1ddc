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

/** The one recovery: pull everything again, and offer the server everything. */
export async function requestFullResync(db: Db): Promise<void> {
  await db.update(syncState).set({ lastPulledAt: null })
  await db.update(originals).set({ uploadState: 'pending' })
  for (const table of [cards, cardImages, notes, draws, readings, tombstones]) {
    await db.update(table).set({ waiting: true })
  }
}
