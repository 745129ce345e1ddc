import {
  type FullRecord,
  isBare,
  ownersOfNote,
  recordKey,
  standingOfNote,
} from '@tornleaf/schemas'
import { and, eq, inArray, isNotNull } from 'drizzle-orm'
import type { Db } from './database'
import { findRecords, selectRecords } from './record-reads'
import { isLive } from './sql'
import { cards, notes, tombstones } from './tables'

interface NoteOfDeletedCard {
  note: FullRecord<'note'>
  standing: ReturnType<typeof standingOfNote>
  ownersPurged: boolean
}

export async function notesOfDeletedCards(
  db: Db,
): Promise<NoteOfDeletedCard[]> {
  const deletedCardIds = db
    .select({ id: cards.id })
    .from(cards)
    .where(isNotNull(cards.tombstonedAt))
    .unionAll(
      db
        .select({ id: tombstones.id })
        .from(tombstones)
        .where(eq(tombstones.entity, 'card')),
    )
  const found = await selectRecords(
    db,
    'note',
    and(isLive(notes), inArray(notes.cardId, deletedCardIds)),
  )
  const held = await findRecords(
    db,
    found.flatMap(({ payload }) => ownersOfNote(payload)),
  )
  return found.map((note) => {
    const owners = ownersOfNote(note.payload).map((owner) =>
      held.get(recordKey(owner)),
    )
    return {
      note,
      standing: standingOfNote(note, owners),
      ownersPurged: owners.every(
        (owner) => owner !== undefined && isBare(owner),
      ),
    }
  })
}
