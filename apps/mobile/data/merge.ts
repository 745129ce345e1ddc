import {
  type ChangeRecord,
  formToStore,
  isBare,
  recordKey,
  revivesPurged,
  supersedes,
} from '@tornleaf/schemas'
import type { Transaction } from './database'
import { releaseReplacedOriginals } from './file-sweep'
import { findRecords } from './record-reads'
import { putRecords, undoPurge } from './record-writes'

export interface MergeResult {
  incoming: ChangeRecord
  /** What this copy had before. */
  held: ChangeRecord | undefined
  won: boolean
}

/** A deletion that was purged elsewhere still gets its thirty days here. */
function keepingContent(
  winner: ChangeRecord,
  held: ChangeRecord | undefined,
): ChangeRecord {
  if (!isBare(winner) || !held || isBare(held)) return winner
  const { name } = winner.payload
  return {
    ...winner,
    payload: { ...held.payload, ...(name !== null && { name }), deleted: true },
  } as ChangeRecord
}

/**
 * The one merge, for a pull and for a restore. Winners from a restore are
 * `waiting`, since the server may lack them. It can request a full resync, so a
 * pull stores its cursor first. Sweep files after the commit.
 */
export async function mergeRecords(
  tx: Transaction,
  records: ChangeRecord[],
  marks: { waiting: boolean },
): Promise<MergeResult[]> {
  const before = await findRecords(tx.db, records)
  const winners = new Map<string, ChangeRecord>()
  const results = records.map((incoming) => {
    const key = recordKey(incoming)
    const held = before.get(key)
    const won = supersedes(incoming, winners.get(key) ?? held)
    if (won) winners.set(key, keepingContent(formToStore(incoming, held), held))
    return { incoming, held, won }
  })

  const stored = [...winners.values()]
  await putRecords(tx, stored, marks)
  await undoPurge(
    tx.db,
    stored.filter((record) =>
      revivesPurged(record, before.get(recordKey(record))),
    ),
  )
  await releaseReplacedOriginals(tx.db)
  return results
}
