import {
  type BareTombstone,
  type ChangeRecord,
  type DeletableEntity,
  type FullRecord,
  type Payload,
  isBare,
  isDeleted,
} from './records'

export const DAYS_UNTIL_PURGE = 30
export const DAY_MS = 24 * 60 * 60 * 1000

/** Tombstones that this copy stored at or before this moment are due. */
export function purgeCutoff(now: number): string {
  return new Date(now - DAYS_UNTIL_PURGE * DAY_MS).toISOString()
}

/** Null for any record but a card, which keeps its name after the purge. */
export function cardNameOf({ payload }: ChangeRecord): string | null {
  return 'name' in payload ? payload.name : null
}

export function toBareTombstone(
  record: FullRecord<DeletableEntity> | BareTombstone,
): BareTombstone {
  const { entity, id, updatedAt, deviceId } = record
  return {
    entity,
    id,
    updatedAt,
    deviceId,
    payload: { deleted: true, purged: true, name: cardNameOf(record) },
  }
}

/**
 * What a copy stores for a winning record. A purged record stays bare until it
 * is live again: its notes and picture are gone, so it could not come back whole.
 */
export function formToStore(
  winner: ChangeRecord,
  held?: ChangeRecord,
): ChangeRecord {
  return held &&
    isBare(held) &&
    winner.entity !== 'cardImage' &&
    isDeleted(winner)
    ? toBareTombstone(winner)
    : winner
}

/** True when a purged record comes alive, which calls for a full resync. */
export function revivesPurged(
  winner: ChangeRecord,
  held?: ChangeRecord,
): boolean {
  return held !== undefined && isBare(held) && !isDeleted(winner)
}

/** The records that a note is shown under: its card, and its reading or draw. */
export function ownersOfNote(
  note: Pick<Payload<'note'>, 'cardId' | 'readingId' | 'source'>,
): { entity: DeletableEntity; id: string }[] {
  const card = { entity: 'card', id: note.cardId } as const
  if (note.readingId === null) return [card]
  return [
    card,
    {
      entity: note.source === 'oneCard' ? 'draw' : 'reading',
      id: note.readingId,
    },
  ]
}

/**
 * `hidden` notes went with their owners, and are purged with the last of them.
 * A `stray` was written after its owners were deleted elsewhere, and is kept.
 * An owner that has not arrived yet is passed as undefined.
 */
export function standingOfNote(
  note: { updatedAt: string },
  owners: (ChangeRecord | undefined)[],
): 'shown' | 'hidden' | 'stray' {
  if (!owners.every((owner) => owner && isDeleted(owner))) return 'shown'
  return owners.some((owner) => owner && owner.updatedAt >= note.updatedAt)
    ? 'hidden'
    : 'stray'
}
