import {
  type ChangeRecord,
  type ReadingInProgress,
  formToStore,
  isBare,
  isDeleted,
  ownersOfNote,
  recordKey,
  standingOfNote,
  supersedes,
} from '@tornleaf/schemas'
import { and, eq } from 'drizzle-orm'
import { partition, uniqBy } from 'es-toolkit/array'
import type { Db, Transaction } from '@/data/database'
import { READING_IN_PROGRESS, putDraft, readDraft } from '@/data/drafts'
import { editRecord, saveRecord } from '@/data/edits'
import { type MergeResult, mergeRecords } from '@/data/merge'
import { type PictureFacts, recordAsMissing } from '@/data/originals'
import { type RecordName, findRecord, findRecords } from '@/data/record-reads'
import { isAmong } from '@/data/sql'
import { cardImages, originals } from '@/data/tables'
import { byKey, imageRecords } from './contents'

/** The `recordKey`s of items to bring back, if they are deleted on this device. */
export type Revivals = ReadonlySet<string>

const cardOf = ({ id }: RecordName): RecordName => ({ entity: 'card', id })

/** The sha256 of each of these pictures that the device holds undamaged. */
export async function heldAmong(
  db: Db,
  pictures: PictureFacts[],
): Promise<Set<string>> {
  const hashes = pictures.map(({ sha256 }) => sha256)
  const rows = await db
    .select({ sha256: originals.sha256 })
    .from(originals)
    .where(and(isAmong(originals.sha256, hashes), eq(originals.damaged, false)))
  return new Set(rows.map(({ sha256 }) => sha256))
}

/** The pictures among `records` that a card on this device has now, or will have after the merge. */
export async function picturesWanted(
  db: Db,
  records: ChangeRecord[],
  revivals: Revivals,
): Promise<PictureFacts[]> {
  const images = imageRecords(records)
  const incoming = byKey(records)
  const held = await findRecords(db, [...images, ...images.map(cardOf)])
  const rows = await db.select({ sha256: cardImages.sha256 }).from(cardImages)
  const inUse = new Set(rows.map(({ sha256 }) => sha256))

  function staysPurged(card: string) {
    const [theirs, ours] = [incoming.get(card), held.get(card)]
    const merged =
      theirs && supersedes(theirs, ours) ? formToStore(theirs, ours) : ours
    return merged !== undefined && isBare(merged) && !revivals.has(card)
  }

  const wanted = images.filter(
    (image) =>
      inUse.has(image.payload.sha256) ||
      (supersedes(image, held.get(recordKey(image))) &&
        !staysPurged(recordKey(cardOf(image)))),
  )
  return uniqBy(
    wanted.map(({ payload }) => payload),
    ({ sha256 }) => sha256,
  )
}

async function mergeAndRevive(
  tx: Transaction,
  records: ChangeRecord[],
  revivals: Revivals,
): Promise<MergeResult[]> {
  const results = await mergeRecords(tx, records, { waiting: true })
  for (const { incoming, held, won } of results) {
    if (won || !held || !isDeleted(held) || isBare(incoming)) continue
    if (!revivals.has(recordKey(incoming))) continue
    // Until the purge, the device has its own last version, which may be the newer one.
    await (isBare(held)
      ? saveRecord(tx, incoming, incoming.payload)
      : editRecord(tx, held, { deleted: false }))
  }
  return results
}

/** The records that this one is purged with. */
export function ownersOf(record: ChangeRecord): RecordName[] {
  if (isBare(record)) return []
  if (record.entity === 'note') return ownersOfNote(record.payload)
  return record.entity === 'cardImage' ? [cardOf(record)] : []
}

/** Leaves out what the purge has dropped, and an image record that would swap a picture for none. */
async function admissible(db: Db, dependents: ChangeRecord[]) {
  const images = imageRecords(dependents)
  const held = await findRecords(db, [
    ...uniqBy(dependents.flatMap(ownersOf), recordKey),
    ...images,
  ])
  const pictures = await heldAmong(
    db,
    images.map(({ payload }) => payload),
  )
  return dependents.filter((record) => {
    if (isDeleted(record)) return true
    const owners = ownersOf(record).map((name) => held.get(recordKey(name)))
    const purged = owners.every((owner) => owner && isBare(owner))
    if (record.entity !== 'cardImage')
      return !purged || standingOfNote(record, owners) !== 'hidden'
    return (
      !purged &&
      (pictures.has(record.payload.sha256) || !held.has(recordKey(record)))
    )
  })
}

async function recordMissingPictures(db: Db, results: MergeResult[]) {
  const winners = results.flatMap(({ incoming, won }) => (won ? incoming : []))
  const pictures = imageRecords(winners).map(({ payload }) => payload)
  const held = await heldAmong(db, pictures)
  for (const picture of pictures)
    if (!held.has(picture.sha256)) await recordAsMissing(db, picture)
}

/** Decides from what it finds in this transaction, since sync or a purge may have run since the last. */
export async function restoreRecords(
  tx: Transaction,
  records: ChangeRecord[],
  revivals: Revivals,
): Promise<MergeResult[]> {
  const [dependents, owners] = partition(
    records,
    ({ entity }) => entity === 'note' || entity === 'cardImage',
  )
  const results = await mergeAndRevive(tx, owners, revivals)
  const admitted = await admissible(tx.db, dependents)
  const dependentResults = await mergeAndRevive(tx, admitted, revivals)
  await recordMissingPictures(tx.db, dependentResults)
  return [...results, ...dependentResults]
}

/** Tells whether it was taken: the device may have one of its own, or have saved this one since. */
export async function restoreReadingInProgress(
  db: Db,
  reading: ReadingInProgress,
): Promise<boolean> {
  if (await readDraft(db, READING_IN_PROGRESS)) return false
  if (await findRecord(db, { entity: 'reading', id: reading.id })) return false
  await putDraft(db, READING_IN_PROGRESS, reading)
  return true
}
