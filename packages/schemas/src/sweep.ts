import { ownersOfNote, standingOfNote } from './purge'
import { type ChangeRecord, isBare, isDeleted, recordKey } from './records'

/**
 * Whether a record is forgotten along with the tombstones that are due, which
 * are given by key. A deleted note is not: it leaves a bare tombstone of its own.
 */
export function goesWithPurge(
  record: ChangeRecord,
  due: ReadonlyMap<string, ChangeRecord>,
): boolean {
  if (isBare(record) || isDeleted(record)) return false
  if (record.entity === 'cardImage') {
    return due.has(recordKey({ entity: 'card', id: record.id }))
  }
  if (record.entity !== 'note') return false
  const owners = ownersOfNote(record.payload).map((owner) =>
    due.get(recordKey(owner)),
  )
  return standingOfNote(record, owners) === 'hidden'
}
