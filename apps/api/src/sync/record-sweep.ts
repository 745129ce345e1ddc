import {
  type ChangeRecord,
  MAX_BATCH_RECORDS,
  goesWithPurge,
  jsonBytes,
  purgeCutoff,
  recordKey,
  toBareTombstone,
} from '@tornleaf/schemas'
import { type SQL, and, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm'
import type { Queries } from '../database/database'
import { records } from '../database/schema'
import { arrayOf, readStored } from './record-store'

async function* inPages(tx: Queries, filter: SQL | undefined) {
  for (let after = 0; ;) {
    const rows = await tx
      .select({ body: records.body, changedAt: records.changedAt })
      .from(records)
      .where(and(filter, gt(records.changedAt, after)))
      .orderBy(records.changedAt)
      .limit(MAX_BATCH_RECORDS)
    const last = rows.at(-1)
    if (!last) return
    after = last.changedAt
    yield rows.map(({ body, changedAt }) => ({
      record: readStored(body),
      changedAt,
    }))
  }
}

/** Forgets what was deleted thirty days ago. No `changedAt` moves, so no device hears of it. */
export async function purgeRecords(tx: Queries, spaceId: string) {
  const inSpace = eq(records.spaceId, spaceId)
  const isDue = and(
    inSpace,
    ne(records.state, 'live'),
    lte(records.storedAt, new Date(purgeCutoff(Date.now()))),
  )

  const due = new Map<string, ChangeRecord>()
  for await (const page of inPages(tx, isDue)) {
    const rows = []
    for (const { record, changedAt } of page) {
      if (record.entity === 'cardImage') continue
      const bare = toBareTombstone(record)
      due.set(recordKey(bare), bare)
      rows.push({
        changedAt,
        body: JSON.stringify(bare),
        size: jsonBytes(bare),
      })
    }
    await tx.execute(sql`
      update ${records} set state = 'bare', body = bare.body, byte_size = bare.size
      from unnest(
        ${arrayOf(rows, 'changedAt')}::bigint[],
        ${arrayOf(rows, 'body')}::text[],
        ${arrayOf(rows, 'size')}::integer[]
      ) as bare (changed_at, body, size)
      where ${inSpace} and ${records.changedAt} = bare.changed_at and state = 'deleted'`)
  }
  if (due.size === 0) return

  const dueCards = tx
    .select({ id: records.id })
    .from(records)
    .where(and(isDue, eq(records.entity, 'card')))
  const onDueCard = and(inSpace, inArray(records.cardId, dueCards))
  for await (const page of inPages(tx, onDueCard)) {
    const gone = page
      .filter(({ record }) => goesWithPurge(record, due))
      .map(({ changedAt }) => changedAt)
    await tx
      .delete(records)
      .where(and(inSpace, inArray(records.changedAt, gone)))
  }
}
