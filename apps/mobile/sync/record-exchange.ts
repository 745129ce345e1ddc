import { MAX_BATCH_RECORDS, firstBatch } from '@tornleaf/schemas'
import {
  selectWaiting,
  storePulledPage,
  storePushAnswer,
  versionKey,
} from '@/data/sync-records'
import { readSyncState } from '@/data/sync-state'
import type { Line } from './line'
import { LONGEST_REST_MS, type SetAside } from './set-aside'
import { SyncRefused, SyncUnreachable } from './sync-server'

/** Tells whether there was anything to send. */
async function pushBatch(
  { storage, space, signal }: Line,
  refusals: SetAside,
): Promise<boolean> {
  const { state, batch } = await storage.read(async (db) => ({
    state: await readSyncState(db),
    batch: firstBatch(await selectWaiting(db, refusals.resting())),
  }))
  if (batch.length === 0) return false

  const answer = await space.push(batch, signal)
  const acceptedIds = new Set(answer.accepted)
  const accepted = batch.filter(({ id }) => acceptedIds.has(id))
  let answered = accepted.length > 0
  for (const { index, reason } of answer.refused) {
    const record = batch[index]
    if (!record) continue
    refusals.add(versionKey(record), new SyncRefused(reason), LONGEST_REST_MS)
    answered = true
  }
  // The same batch would go again without end.
  if (!answered) throw new SyncUnreachable('serverTrouble')

  await storePushAnswer(storage, state, { ...answer, accepted })
  return true
}

/** Tells whether there is more to pull. */
async function pullPage({ storage, space, signal }: Line): Promise<boolean> {
  const state = await storage.read(readSyncState)
  const page = await space.pull(state.lastPulledAt, signal)
  await storePulledPage(storage, state, page)
  const { resyncs } = await storage.read(readSyncState)
  return page.more || resyncs !== state.resyncs
}

/** Pushes and pulls by turns, until this device and the server hold the same records. */
export async function exchangeRecords(
  line: Line,
  refusals: SetAside,
): Promise<void> {
  refusals.release(MAX_BATCH_RECORDS)
  await pushBatch(line, refusals)
  for (;;) {
    const more = await pullPage(line)
    const pushed = await pushBatch(line, refusals)
    if (!more && !pushed) break
    line.onProgress()
  }
  refusals.forgetReleased()
}
