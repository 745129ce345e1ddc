import {
  type ChangeRecord,
  type DeletableEntity,
  type FullRecord,
  isBare,
  ownersOfNote,
  recordKey,
  standingOfNote,
} from '@tornleaf/schemas'

/** Something that its maker can see and delete. */
export type Item = FullRecord<DeletableEntity>

export const KIND_OF = {
  card: 'card',
  note: 'note',
  draw: 'reading',
  reading: 'reading',
} as const

export type Counts = Record<(typeof KIND_OF)[DeletableEntity], number>

export interface PictureProblem {
  cardId: string
  cardName: string
  fault: 'missing' | 'damaged' | 'syncing'
}

export function byKey(records: ChangeRecord[]): Map<string, ChangeRecord> {
  return new Map(records.map((record) => [recordKey(record), record]))
}

export function imageRecords(
  records: ChangeRecord[],
): FullRecord<'cardImage'>[] {
  return records.filter((record) => record.entity === 'cardImage')
}

/** Leaves out what is deleted, and the notes that went with it. */
export function itemsAmong(records: ChangeRecord[]): Item[] {
  const all = byKey(records)
  return records.filter((record): record is Item => {
    if (isBare(record) || record.entity === 'cardImage') return false
    if (record.payload.deleted) return false
    if (record.entity !== 'note') return true
    const owners = ownersOfNote(record.payload).map((owner) =>
      all.get(recordKey(owner)),
    )
    return standingOfNote(record, owners) !== 'hidden'
  })
}

export function countItems(items: { entity: DeletableEntity }[]): Counts {
  const counts = { card: 0, note: 0, reading: 0 }
  for (const { entity } of items) counts[KIND_OF[entity]] += 1
  return counts
}

/** The cards among `items` for which `faultOf` finds something, by name. */
export function pictureProblems(
  items: Item[],
  faultOf: (cardId: string) => PictureProblem['fault'] | null,
): PictureProblem[] {
  return items
    .filter((item) => item.entity === 'card')
    .flatMap(({ id, payload }) => {
      const fault = faultOf(id)
      return fault ? { cardId: id, cardName: payload.name, fault } : []
    })
    .sort((a, b) => a.cardName.localeCompare(b.cardName))
}
