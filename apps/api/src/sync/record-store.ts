import {
  type ChangeRecord,
  type Entity,
  type HeldRecord,
  type RecordToWrite,
  isBare,
  isDeleted,
  recordKey,
} from '@tornleaf/schemas'
import { sql } from 'drizzle-orm'
import type { Queries } from '../database/database'
import { records } from '../database/schema'
import { keptOriginal } from '../images/image-sweep'

/** Only checked records are ever stored. */
export function readStored(json: string): ChangeRecord {
  return JSON.parse(json) as ChangeRecord
}

/** One field of every row as a single array parameter, for `unnest`. */
export function arrayOf<Row>(rows: readonly Row[], field: keyof Row) {
  return sql.param(rows.map((row) => row[field]))
}

export async function findHeld(
  tx: Queries,
  spaceId: string,
  wanted: readonly { entity: Entity; id: string }[],
): Promise<Map<string, HeldRecord>> {
  // Asks for the first row from each key on, which only the primary key can give.
  // With plain equality, a space that is new to the planner is scanned for each record.
  const { rows } = await tx.execute<{ body: string; byte_size: number }>(sql`
    select held.body, held.byte_size
    from unnest(${arrayOf(wanted, 'id')}::uuid[], ${arrayOf(wanted, 'entity')}::text[])
      as wanted (id, entity)
    join lateral (
      select * from ${records}
      where space_id = ${spaceId} and (id, entity) >= (wanted.id, wanted.entity)
      order by id, entity limit 1
    ) as held using (id, entity)`)
  return new Map(
    rows.map((row) => {
      const record = readStored(row.body)
      return [recordKey(record), { record, byteSize: row.byte_size }]
    }),
  )
}

/** What the sweep needs to know of a record without reading it. */
function outline(
  record: ChangeRecord,
): Pick<typeof records.$inferInsert, 'state' | 'cardId' | 'sha256'> {
  if (isBare(record)) return { state: 'bare' }
  const state = isDeleted(record) ? 'deleted' : 'live'
  if (record.entity === 'note') return { state, cardId: record.payload.cardId }
  return record.entity === 'cardImage'
    ? { state, cardId: record.id, sha256: record.payload.sha256 }
    : { state }
}

export async function writeRecords(
  tx: Queries,
  spaceId: string,
  writes: readonly RecordToWrite[],
) {
  const rows = writes.map(({ record, byteSize, changedAt }) => ({
    id: record.id,
    entity: record.entity,
    body: JSON.stringify(record),
    byteSize,
    changedAt,
    ...outline(record),
  }))
  await tx.execute(sql`
    insert into ${records}
      (space_id, stored_at, id, entity, state, body, byte_size, card_id, sha256, changed_at)
    select ${spaceId}::uuid, ${new Date().toISOString()}::timestamptz, *
    from unnest(
      ${arrayOf(rows, 'id')}::uuid[],
      ${arrayOf(rows, 'entity')}::text[],
      ${arrayOf(rows, 'state')}::text[],
      ${arrayOf(rows, 'body')}::text[],
      ${arrayOf(rows, 'byteSize')}::integer[],
      ${arrayOf(rows, 'cardId')}::uuid[],
      ${arrayOf(rows, 'sha256')}::text[],
      ${arrayOf(rows, 'changedAt')}::bigint[]
    )
    on conflict (space_id, id, entity) do update set
      stored_at = excluded.stored_at,
      state = excluded.state,
      body = excluded.body,
      byte_size = excluded.byte_size,
      card_id = excluded.card_id,
      sha256 = excluded.sha256,
      previous_sha256 = ${keptOriginal},
      changed_at = excluded.changed_at`)
}
