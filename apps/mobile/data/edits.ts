import {
  type ChangeRecord,
  type Entity,
  type FullRecord,
  type Payload,
  isBare,
  nextStamp,
  payloadSchemas,
  revivesPurged,
} from '@tornleaf/schemas'
import { omitBy } from 'es-toolkit/object'
import { isEqual, isUndefined } from 'es-toolkit/predicate'
import { UserError } from '@/lib/errors'
import type { Transaction } from './database'
import { type RecordName, findRecord } from './record-reads'
import { putRecords, undoPurge } from './record-writes'
import { readSyncState } from './sync-state'

interface Stamping {
  /** The new stamp is later than this one too. */
  after?: string | null
}

async function writeVersion(
  tx: Transaction,
  { entity, id }: RecordName,
  content: unknown,
  held: ChangeRecord | undefined,
  { after }: Stamping,
): Promise<void> {
  // Checked here too, since the server would refuse an invalid record for ever.
  const parsed = payloadSchemas[entity].safeParse(content)
  if (!parsed.success) throw new UserError(parsed.error.issues[0]?.message)
  if (held && isEqual(held.payload, parsed.data)) return

  const { deviceId } = await readSyncState(tx.db)
  const previous = [held?.updatedAt ?? '', after ?? ''].sort().pop()
  const record = {
    entity,
    id,
    deviceId,
    updatedAt: nextStamp(tx.now, previous),
    payload: parsed.data,
  } as FullRecord
  await putRecords(tx, [record], { waiting: true })
  if (revivesPurged(record, held)) await undoPurge(tx.db, [record])
}

/** Writes a whole record as this device's newest version of it. */
export async function saveRecord<E extends Entity>(
  tx: Transaction,
  name: RecordName<E>,
  payload: Payload<E>,
): Promise<void> {
  await writeVersion(tx, name, payload, await findRecord(tx.db, name), {})
}

/**
 * Applies only the given fields to the current row, so an open form cannot undo
 * a synced edit. A record deleted elsewhere meanwhile comes back, as the later
 * write. Nothing is written when nothing changes.
 */
export async function editRecord<E extends Entity>(
  tx: Transaction,
  name: RecordName<E>,
  changes: Partial<Payload<E>>,
  stamping: Stamping = {},
): Promise<void> {
  const given = omitBy(changes, isUndefined)
  if (Object.keys(given).length === 0) return
  const held = await findRecord(tx.db, name)
  if (!held || isBare(held))
    throw new UserError(
      'This has been deleted for good, so it can no longer be changed.',
    )
  await writeVersion(
    tx,
    name,
    { ...held.payload, deleted: false, ...given },
    held,
    stamping,
  )
}
