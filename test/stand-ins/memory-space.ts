import { randomUUID } from 'node:crypto'
import {
  type PairedDevice,
  type PullPage,
  type PushResult,
  type RecordToWrite,
  type ServerLimits,
  checkBatch,
  firstBatch,
  goesWithPurge,
  isDeleted,
  jsonBytes,
  planPush,
  purgeCutoff,
  recordKey,
  toBareTombstone,
} from '@tornleaf/schemas'

interface Row extends RecordToWrite {
  storedAt: number
  /** The original that this image record replaced, kept until its own is held. */
  previousSha256?: string
}

export interface MemorySpace {
  generation: string
  lastChangedAt: number
  devices: Map<string, PairedDevice & { secret: string }>
  codes: Map<string, { deviceId: string; expiresAt: number }>
  /** By `recordKey`. */
  rows: Map<string, Row>
  /** By sha256. */
  images: Map<string, Uint8Array>
}

export function emptySpace(): MemorySpace {
  return {
    generation: randomUUID(),
    lastChangedAt: 0,
    devices: new Map(),
    codes: new Map(),
    rows: new Map(),
    images: new Map(),
  }
}

/** Entries are replaced and never changed, so a copy can share them. */
export function copySpace(space: MemorySpace): MemorySpace {
  return {
    ...space,
    devices: new Map(space.devices),
    codes: new Map(space.codes),
    rows: new Map(space.rows),
    images: new Map(space.images),
  }
}

export function usedBytes(space: MemorySpace): number {
  let total = 0
  for (const row of space.rows.values()) total += row.byteSize
  for (const image of space.images.values()) total += image.length
  return total
}

/** The original that a row keeps from the sweep: its own, or else the one before. */
function keptOriginal(space: MemorySpace, row?: Row): string | undefined {
  if (row?.record.entity !== 'cardImage') return undefined
  const { sha256 } = row.record.payload
  return space.images.has(sha256) ? sha256 : row.previousSha256
}

export function pushToSpace(
  space: MemorySpace,
  records: unknown[],
  limits: ServerLimits,
  now: number,
): PushResult {
  const tally = {
    lastChangedAt: space.lastChangedAt,
    recordCount: space.rows.size,
    usedBytes: usedBytes(space),
  }
  const plan = planPush(checkBatch(records), tally, space.rows, limits, now)
  for (const write of plan.writes) {
    const key = recordKey(write.record)
    const previousSha256 = keptOriginal(space, space.rows.get(key))
    space.rows.set(key, { ...write, storedAt: now, previousSha256 })
  }
  space.lastChangedAt = plan.tally.lastChangedAt
  if (plan.revived) space.generation = randomUUID()
  const { accepted, refused } = plan
  return { accepted, refused, generation: space.generation }
}

export function pullFromSpace(
  space: MemorySpace,
  since: string | null,
  pageSize: number,
): PullPage {
  const changed = [...space.rows.values()]
    .filter((row) => since === null || row.changedAt > Date.parse(since))
    .sort((a, b) => a.changedAt - b.changedAt)
  const page = firstBatch(changed.slice(0, pageSize), (row) => row.byteSize)
  const last = page.at(-1)
  return {
    records: page.map((row) => row.record),
    lastPulledAt: last ? new Date(last.changedAt).toISOString() : since,
    more: page.length < changed.length,
    generation: space.generation,
  }
}

export function sweepSpace(space: MemorySpace, now: number): void {
  const cutoff = Date.parse(purgeCutoff(now))
  const due = new Map<string, Row['record']>()
  for (const [key, row] of space.rows) {
    if (row.record.entity === 'cardImage' || !isDeleted(row.record)) continue
    if (row.storedAt > cutoff) continue
    const record = toBareTombstone(row.record)
    space.rows.set(key, { ...row, record, byteSize: jsonBytes(record) })
    due.set(key, record)
  }

  const named = new Set<string | undefined>()
  for (const [key, row] of space.rows) {
    if (goesWithPurge(row.record, due)) space.rows.delete(key)
    else named.add(keptOriginal(space, row))
  }
  for (const sha256 of space.images.keys()) {
    if (!named.has(sha256)) space.images.delete(sha256)
  }
}
