import {
  type ChangeRecord,
  ENTITIES,
  MAX_BATCH_RECORDS,
  type PullPage,
} from '@tornleaf/schemas'
import { type SQL, type SQLWrapper, and, not, sql } from 'drizzle-orm'
import type { Db } from './database'
import { sweepFiles } from './file-sweep'
import { mergeRecords } from './merge'
import {
  RECORD_TABLES,
  selectBareTombstones,
  selectRecords,
} from './record-reads'
import { isAmong, isWaiting } from './sql'
import type { Storage } from './storage'
import { offerOriginals } from './sync-pictures'
import {
  type SyncState,
  readSyncState,
  requestFullResync,
  updateSyncState,
} from './sync-state'
import { tombstones } from './tables'

/** Names one version of one record. */
export function versionKey(record: ChangeRecord): string {
  return `${record.entity}/${record.id}/${record.updatedAt}/${record.deviceId}`
}

function versionKeyOf(
  entity: string | SQLWrapper,
  row: Record<'id' | 'updatedAt' | 'deviceId', SQLWrapper>,
): SQL {
  return sql`(${entity} || '/' || ${row.id} || '/' || ${row.updatedAt} || '/' || ${row.deviceId})`
}

/** At most a batch of waiting records, leaving out the versions named. */
export async function selectWaiting(
  db: Db,
  except: string[],
  limit = MAX_BATCH_RECORDS,
): Promise<ChangeRecord[]> {
  const found: ChangeRecord[] = []
  for (const entity of ENTITIES) {
    const table = RECORD_TABLES[entity]
    const due = and(
      isWaiting(table),
      not(isAmong(versionKeyOf(entity, table), except)),
    )
    found.push(...(await selectRecords(db, entity, due, limit - found.length)))
  }
  const due = and(
    isWaiting(tombstones),
    not(isAmong(versionKeyOf(tombstones.entity, tombstones), except)),
  )
  found.push(...(await selectBareTombstones(db, due, limit - found.length)))
  return found
}

/** A row that was edited while its push was under way is another version, and goes on waiting. */
async function clearMarks(db: Db, accepted: ChangeRecord[]): Promise<void> {
  const ids = accepted.map(({ id }) => id)
  const versions = accepted.map(versionKey)
  for (const [entity, table] of [
    ...Object.entries(RECORD_TABLES),
    [tombstones.entity, tombstones] as const,
  ]) {
    await db
      .update(table)
      .set({ waiting: false })
      .where(
        and(
          isAmong(table.id, ids),
          isAmong(versionKeyOf(entity, table), versions),
        ),
      )
  }
}

/** An answer is out of date if a full resync began since it was asked for, or has to begin now. */
async function isCurrent(
  db: Db,
  asked: SyncState,
  generation: string,
): Promise<boolean> {
  const state = await readSyncState(db)
  if (state.generation === generation) return state.resyncs === asked.resyncs
  await updateSyncState(db, { generation })
  await requestFullResync(db)
  return false
}

export function storePushAnswer(
  storage: Storage,
  asked: SyncState,
  answer: { accepted: ChangeRecord[]; generation: string },
): Promise<void> {
  return storage.write(
    async ({ db }) => {
      if (!(await isCurrent(db, asked, answer.generation))) return
      await clearMarks(db, answer.accepted)
      await offerOriginals(db, answer.accepted)
    },
    { quiet: true },
  )
}

export async function storePulledPage(
  storage: Storage,
  asked: SyncState,
  { records, lastPulledAt, generation }: PullPage,
): Promise<void> {
  if (records.length === 0 && generation === asked.generation) return
  await storage.write(
    async (tx) => {
      if (await isCurrent(tx.db, asked, generation))
        await updateSyncState(tx.db, { lastPulledAt })
      const winners = (await mergeRecords(tx, records, { waiting: false }))
        .filter(({ won }) => won)
        .map(({ incoming }) => incoming)
      await offerOriginals(tx.db, winners)
      return winners.length
    },
    { quiet: (winners) => winners === 0 },
  )
  await sweepFiles(storage)
}
