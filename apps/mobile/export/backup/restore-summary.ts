import { type ChangeRecord, isDeleted, recordKey } from '@tornleaf/schemas'
import { groupBy } from 'es-toolkit/array'
import type { MergeResult } from '@/data/merge'
import {
  type Counts,
  type Item,
  type PictureProblem,
  countItems,
  imageRecords,
  itemsAmong,
  pictureProblems,
} from './contents'
import type { DeckFile } from './deck-file'
import type { Intake } from './take-in'

export interface PictureOutcome {
  /** Cards whose picture this backup could not give. */
  problems: PictureProblem[]
  /** The other parts that hold a picture which this device still lacks. */
  partsToCome: number[]
}

export interface RecordOutcome {
  added: Counts
  updated: Counts
  leftAlone: Counts
  /** Items that were in this deck, and that the backup knows to have been deleted later. */
  deleted: number
  /** Missing or damaged originals that the backup filled in. */
  picturesMended: number
  /** In the backup, and deleted from this deck since. */
  deletedSince: Item[]
}

function fateOf({ held, won }: MergeResult, pictureChanged: boolean) {
  const wasHere = held !== undefined && !isDeleted(held)
  if (!wasHere) return won ? 'added' : 'deletedSince'
  return won || pictureChanged ? 'updated' : 'leftAlone'
}

const sha256Of = (record: ChangeRecord | undefined) =>
  record?.entity === 'cardImage' ? [record.payload.sha256] : []

export function recordOutcome(
  { records }: DeckFile,
  { merges, taken }: Intake,
): RecordOutcome {
  const mergeOf = new Map(
    merges.map((merge) => [recordKey(merge.incoming), merge]),
  )
  const {
    added = [],
    updated = [],
    leftAlone = [],
    deletedSince = [],
  } = groupBy(itemsAmong(records), ({ entity, id }) => {
    const merge = mergeOf.get(recordKey({ entity, id }))
    const image = mergeOf.get(recordKey({ entity: 'cardImage', id }))
    // The notes of a purged card are not merged. They come back with it.
    return merge ? fateOf(merge, image?.won ?? false) : 'purged'
  })
  const deletions = merges.filter(
    ({ incoming, held, won }) =>
      won && isDeleted(incoming) && held && !isDeleted(held),
  )
  const namedBefore = new Set(merges.flatMap(({ held }) => sha256Of(held)))
  return {
    added: countItems(added),
    updated: countItems(updated),
    leftAlone: countItems(leftAlone),
    deleted: deletions.length,
    picturesMended: [...taken].filter((sha256) => namedBefore.has(sha256))
      .length,
    deletedSince,
  }
}

export function pictureOutcome(
  { records, part, parts }: DeckFile,
  { lacking, damaged }: Intake,
): PictureOutcome {
  const partOf = new Map(
    parts.flatMap((hashes, index) =>
      hashes.map((sha256) => [sha256, index + 1] as const),
    ),
  )
  const faults = new Map<string, PictureProblem['fault']>()
  const toCome = new Set<number>()
  for (const { id, payload } of imageRecords(records)) {
    if (!lacking.has(payload.sha256)) continue
    const home = partOf.get(payload.sha256) ?? part
    if (damaged.has(payload.sha256)) faults.set(id, 'damaged')
    else if (home === part) faults.set(id, 'missing')
    else toCome.add(home)
  }
  return {
    problems: pictureProblems(
      itemsAmong(records),
      (id) => faults.get(id) ?? null,
    ),
    partsToCome: [...toCome].sort((a, b) => a - b),
  }
}
