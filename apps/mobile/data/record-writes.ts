import {
  type BareTombstone,
  type ChangeRecord,
  type Entity,
  type FullRecord,
  ENTITIES,
  isBare,
  isDeleted,
} from '@tornleaf/schemas'
import { and, eq, getTableColumns, sql, type Table } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { chunk } from 'es-toolkit/array'
import { mapValues } from 'es-toolkit/object'
import { lastDay } from '@/lib/calendar'
import { fold } from '@/lib/fold'
import type { Db, Transaction } from './database'
import { RECORD_TABLES } from './record-reads'
import { isAmong } from './sql'
import { requestFullResync } from './sync-state'
import { cardImages, originals, tombstones } from './tables'

const ROWS_PER_STATEMENT = 200

function searchColumns(record: FullRecord) {
  switch (record.entity) {
    case 'card': {
      const { name, dateMade, datePrecision } = record.payload
      return {
        nameFolded: fold(name),
        dateMadeEnd: lastDay({ firstDay: dateMade, precision: datePrecision }),
      }
    }
    case 'note':
      return { textFolded: fold(record.payload.text) }
    case 'reading':
      return {
        textFolded: fold(
          `${record.payload.question}\n${record.payload.overallNote}`,
        ),
      }
    default:
      return {}
  }
}

function incomingValues(table: Table) {
  return mapValues(
    getTableColumns(table),
    (_, key) => sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  )
}

// The last original that this device really holds, across a chain of replacements.
const heldOriginal = sql`coalesce(
  (select ${originals.sha256} from ${originals} where ${originals.sha256} = ${cardImages.sha256}),
  ${cardImages.previousSha256})`

async function putRows(
  { db, now }: Transaction,
  entity: Entity,
  records: FullRecord[],
  waiting: boolean,
) {
  const table: SQLiteTable = RECORD_TABLES[entity]
  const set = {
    ...incomingValues(table),
    ...(entity === 'cardImage' && { previousSha256: heldOriginal }),
  }
  const rows = records.map((record) => ({
    id: record.id,
    updatedAt: record.updatedAt,
    deviceId: record.deviceId,
    waiting,
    tombstonedAt: isDeleted(record) ? new Date(now).toISOString() : null,
    ...record.payload,
    ...searchColumns(record),
  }))
  await db
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: RECORD_TABLES[entity].id, set })
}

async function putBareTombstones(
  db: Db,
  records: BareTombstone[],
  waiting: boolean,
) {
  await db
    .insert(tombstones)
    .values(
      records.map(({ payload, ...version }) => ({
        ...version,
        name: payload.name,
        waiting,
      })),
    )
    .onConflictDoUpdate({
      target: [tombstones.id, tombstones.entity],
      set: incomingValues(tombstones),
    })
}

/** Stores records as they are. The caller has decided that they win. */
export async function putRecords(
  tx: Transaction,
  records: ChangeRecord[],
  { waiting }: { waiting: boolean },
): Promise<void> {
  for (const entity of ENTITIES) {
    const ofEntity = records.filter(
      (record): record is FullRecord =>
        record.entity === entity && !isBare(record),
    )
    for (const batch of chunk(ofEntity, ROWS_PER_STATEMENT))
      await putRows(tx, entity, batch, waiting)
  }
  for (const batch of chunk(records.filter(isBare), ROWS_PER_STATEMENT))
    await putBareTombstones(tx.db, batch, waiting)
}

/** For purged records that are live again. Another copy may still hold their notes and pictures. */
export async function undoPurge(
  db: Db,
  revived: ChangeRecord[],
): Promise<void> {
  if (revived.length === 0) return
  for (const { entity, id } of revived) {
    await db
      .delete(tombstones)
      .where(and(eq(tombstones.id, id), isAmong(tombstones.entity, [entity])))
  }
  await requestFullResync(db)
}
