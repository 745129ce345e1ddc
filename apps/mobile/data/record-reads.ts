import {
  type BareTombstone,
  type ChangeRecord,
  type Entity,
  type FullRecord,
  ENTITIES,
  payloadSchemas,
  recordKey,
} from '@tornleaf/schemas'
import type { SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { pick } from 'es-toolkit/object'
import type { Db } from './database'
import { NO_LIMIT, isAmong } from './sql'
import { cardImages, cards, draws, notes, readings, tombstones } from './tables'

export const RECORD_TABLES = {
  card: cards,
  cardImage: cardImages,
  note: notes,
  draw: draws,
  reading: readings,
}

export interface RecordName<E extends Entity = Entity> {
  entity: E
  id: string
}

/** An entity's rows in the form in which they travel. */
export async function selectRecords<E extends Entity>(
  db: Db,
  entity: E,
  where?: SQL,
  limit = NO_LIMIT,
): Promise<FullRecord<E>[]> {
  const fields = Object.keys(payloadSchemas[entity].shape)
  const table: SQLiteTable = RECORD_TABLES[entity]
  const rows: Record<string, unknown>[] = await db
    .select()
    .from(table)
    .where(where)
    .limit(limit)
  // Each payload field is the column of the same name.
  return rows.map(
    (row) =>
      ({
        entity,
        ...pick(row, ['id', 'updatedAt', 'deviceId']),
        payload: pick(row, fields),
      }) as FullRecord<E>,
  )
}

export async function selectBareTombstones(
  db: Db,
  where?: SQL,
  limit = NO_LIMIT,
): Promise<BareTombstone[]> {
  const rows = await db.select().from(tombstones).where(where).limit(limit)
  return rows.map(({ entity, id, updatedAt, deviceId, name }) => ({
    entity,
    id,
    updatedAt,
    deviceId,
    payload: { deleted: true, purged: true, name },
  }))
}

/** What this copy holds of the named records, by `recordKey`. */
export async function findRecords(
  db: Db,
  names: RecordName[],
): Promise<Map<string, ChangeRecord>> {
  const held = new Map<string, ChangeRecord>()
  const hold = (record: ChangeRecord) => held.set(recordKey(record), record)
  for (const entity of ENTITIES) {
    const ids = names
      .filter((name) => name.entity === entity)
      .map(({ id }) => id)
    if (ids.length === 0) continue
    const records = await selectRecords(
      db,
      entity,
      isAmong(RECORD_TABLES[entity].id, ids),
    )
    records.forEach(hold)
  }
  const absent = names
    .filter((name) => !held.has(recordKey(name)))
    .map(({ id }) => id)
  if (absent.length > 0) {
    const bare = await selectBareTombstones(db, isAmong(tombstones.id, absent))
    bare.forEach(hold)
  }
  return held
}

export async function findRecord(
  db: Db,
  name: RecordName,
): Promise<ChangeRecord | undefined> {
  return (await findRecords(db, [name])).get(recordKey(name))
}

export async function allRecords(db: Db): Promise<ChangeRecord[]> {
  const groups: ChangeRecord[][] = []
  for (const entity of ENTITIES) groups.push(await selectRecords(db, entity))
  groups.push(await selectBareTombstones(db))
  return groups.flat()
}
