import { z } from 'zod'
import { supersedes } from './conflicts'
import { formToStore, revivesPurged } from './purge'
import { type ChangeRecord, parseChangeRecord, recordKey } from './records'
import { MAX_RECORD_BYTES, type ServerLimits, jsonBytes } from './sync-limits'
import type { RefusedRecord } from './wire'

export interface CheckedBatch {
  valid: { index: number; record: ChangeRecord }[]
  refused: RefusedRecord[]
  refusedIds: string[]
}

export interface HeldRecord {
  record: ChangeRecord
  byteSize: number
}

export interface RecordToWrite extends HeldRecord {
  /** In milliseconds. No two records of a space share one, so a pull can page by it. */
  changedAt: number
}

export interface SpaceTally {
  lastChangedAt: number
  recordCount: number
  usedBytes: number
}

const anythingWithId = z.object({ id: z.string() })

function isSmallEnough(input: unknown): boolean {
  try {
    return jsonBytes(input) <= MAX_RECORD_BYTES
  } catch {
    // Nested too deeply to write out.
    return false
  }
}

/** The part of a push that needs no lock. */
export function checkBatch(inputs: readonly unknown[]): CheckedBatch {
  const batch: CheckedBatch = { valid: [], refused: [], refusedIds: [] }
  inputs.forEach((input, index) => {
    const parsed = isSmallEnough(input) ? parseChangeRecord(input) : null
    if (parsed?.success) {
      batch.valid.push({ index, record: parsed.data })
      return
    }
    const field = parsed?.error.issues[0]?.path.join('.')
    const reason = parsed ? 'invalidRecord' : 'recordTooLarge'
    batch.refused.push({ index, reason, ...(field && { field }) })
    const id = anythingWithId.safeParse(input).data?.id
    if (id) batch.refusedIds.push(id)
  })
  return batch
}

/** What a server writes and answers for a push, given what it holds under the space's lock. */
export function planPush(
  batch: CheckedBatch,
  space: SpaceTally,
  heldByKey: ReadonlyMap<string, HeldRecord>,
  limits: Pick<ServerLimits, 'spaceBytes' | 'spaceRecords'>,
  now: number,
) {
  let { lastChangedAt, recordCount, usedBytes } = space
  let revived = false
  const writes = new Map<string, RecordToWrite>()
  const refused = [...batch.refused]
  const accepted = new Set(batch.valid.map(({ record }) => record.id))
  for (const id of batch.refusedIds) accepted.delete(id)

  for (const { index, record: incoming } of batch.valid) {
    const key = recordKey(incoming)
    const held = writes.get(key) ?? heldByKey.get(key)
    if (!supersedes(incoming, held?.record)) continue

    const record = formToStore(incoming, held?.record)
    const byteSize = jsonBytes(record)
    // Only growth is refused, so that a full space can still be emptied.
    const growth = byteSize - (held?.byteSize ?? 0)
    if (
      (!held && recordCount >= limits.spaceRecords) ||
      (growth > 0 && usedBytes + growth > limits.spaceBytes)
    ) {
      refused.push({ index, reason: 'spaceFull' })
      accepted.delete(incoming.id)
      continue
    }

    if (!held) recordCount += 1
    if (revivesPurged(incoming, held?.record)) revived = true
    usedBytes += growth
    lastChangedAt = Math.max(now, lastChangedAt + 1)
    writes.set(key, { record, byteSize, changedAt: lastChangedAt })
  }

  return {
    writes: [...writes.values()],
    tally: { lastChangedAt, recordCount, usedBytes } satisfies SpaceTally,
    /** A purged record came alive, so the space needs a new generation. */
    revived,
    accepted: [...accepted],
    refused: refused.sort((a, b) => a.index - b.index),
  }
}
