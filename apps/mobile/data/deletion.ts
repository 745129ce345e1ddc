import type { DeletableEntity } from '@tornleaf/schemas'
import { eq, max, or } from 'drizzle-orm'
import { editRecord } from './edits'
import type { RecordName } from './record-reads'
import type { Storage } from './storage'
import { notes } from './tables'

export type Deletable = RecordName<DeletableEntity>

/** Writes one tombstone and never cascades, so the record can come back with all it had. */
export function deleteRecord(storage: Storage, name: Deletable): Promise<void> {
  return storage.write(async (tx) => {
    // A note newer than the tombstone would pass for one written after the deletion.
    const newestNote = await tx.db
      .select({ updatedAt: max(notes.updatedAt) })
      .from(notes)
      .where(or(eq(notes.cardId, name.id), eq(notes.readingId, name.id)))
      .get()
    await editRecord(
      tx,
      name,
      { deleted: true },
      { after: newestNote?.updatedAt },
    )
  })
}

export function bringBack(storage: Storage, name: Deletable): Promise<void> {
  return storage.write((tx) => editRecord(tx, name, { deleted: false }))
}
