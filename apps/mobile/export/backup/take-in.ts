import { type ChangeRecord, isBare } from '@tornleaf/schemas'
import { groupBy } from 'es-toolkit/array'
import { sumBy } from 'es-toolkit/math'
import type { Db, Transaction } from '@/data/database'
import { sweepFiles } from '@/data/file-sweep'
import { checkOriginal } from '@/data/image-check'
import type { MergeResult } from '@/data/merge'
import {
  type PictureFacts,
  PictureMismatchError,
  keepOriginal,
} from '@/data/originals'
import type { Storage } from '@/data/storage'
import { discardTemporary, incomingFile } from '@/data/temporary-files'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import type { AppFile } from '@/lib/services'
import { imageRecords } from './contents'
import { countSteps, requireFreeSpace } from './job-steps'
import type { OpenBackup } from './open-backup'
import {
  type Revivals,
  heldAmong,
  picturesWanted,
  restoreRecords,
} from './restore-records'

const THUMBNAIL_BYTES = 64 * 1024
// Each text is stored with a folded copy, and passes through the write-ahead log.
const DATABASE_BYTES_PER_DECK_BYTE = 4

export interface Intake {
  merges: MergeResult[]
  /** By sha256, as are the other two. */
  taken: Set<string>
  damaged: Set<string>
  /** Wanted, and still not on this device. */
  lacking: Set<string>
}

const LAST = 'last'

/** A card is written with its picture and its free notes. Readings and their notes come last. */
function inBatches(records: ChangeRecord[]) {
  const pictureOf = new Map(
    imageRecords(records).map(({ id, payload }) => [id, payload.sha256]),
  )
  const batches = groupBy(records, (record) => {
    if (isBare(record)) return LAST
    if (record.entity !== 'note') return pictureOf.get(record.id) ?? LAST
    const { cardId, readingId } = record.payload
    return (readingId === null && pictureOf.get(cardId)) || LAST
  })
  return new Map(Object.entries(batches))
}

/**
 * Unpacks the pictures that the device lacks, so that a refusal comes before any
 * change, and then commits each with its card. A stop at any point leaves a whole deck.
 */
export async function takeIn(
  storage: Storage,
  backup: OpenBackup,
  { records, revivals }: { records: ChangeRecord[]; revivals: Revivals },
  control: JobControl,
): Promise<Intake> {
  const { files } = storage
  const batches = inBatches(records)
  const merges: MergeResult[][] = []
  const unpacked = new Map<string, AppFile>()
  const taken = new Set<string>()
  const damaged = new Set<string>()

  async function picturesLacking(db: Db) {
    const wanted = await picturesWanted(db, records, revivals)
    const held = await heldAmong(db, wanted)
    return wanted.filter(({ sha256 }) => !held.has(sha256))
  }

  async function commit(tx: Transaction, keys: string[]) {
    const due = keys.flatMap((key) => batches.get(key) ?? [])
    merges.push(await restoreRecords(tx, due, revivals))
    for (const key of keys) batches.delete(key)
  }

  // These go first: a picture that is here now may be let go when another replaces it.
  async function commitCardsThatNeedNoPicture(tx: Transaction) {
    const due = (await picturesLacking(tx.db)).filter(backup.holds)
    const later = new Set([LAST, ...due.map(({ sha256 }) => sha256)])
    await commit(
      tx,
      [...batches.keys()].filter((key) => !later.has(key)),
    )
    return due
  }

  async function commitWithPicture(picture: PictureFacts) {
    const ready = unpacked.get(picture.sha256)
    try {
      await keepOriginal(storage, {
        picture,
        // It was not unpacked if the device had it then, and has purged it since.
        deliver: (to) =>
          ready ? files.move(ready, to) : backup.unpack(picture, to),
        commit: (tx) => commit(tx, [picture.sha256]),
      })
      taken.add(picture.sha256)
    } catch (error) {
      if (!(error instanceof PictureMismatchError)) throw error
      damaged.add(picture.sha256)
    }
    unpacked.delete(picture.sha256)
  }

  const offered = (
    await storage.read((db) => picturesWanted(db, records, revivals))
  ).filter(backup.holds)
  const step = countSteps(control, { pictures: offered.length, stepsEach: 3 })
  const needed: PictureFacts[] = []
  for (const picture of offered) {
    const whole = (await checkOriginal(storage, picture.sha256)) === 'whole'
    if (!whole) needed.push(picture)
    step(whole ? 3 : 0)
  }
  await requireFreeSpace(
    files,
    sumBy(needed, ({ byteSize }) => byteSize + THUMBNAIL_BYTES) +
      backup.deckBytes * DATABASE_BYTES_PER_DECK_BYTE,
    'restore this backup',
  )

  try {
    for (const picture of needed) {
      const file = incomingFile(storage, picture.format)
      unpacked.set(picture.sha256, file)
      await backup.unpack(picture, file)
      step()
    }
    stopIfCancelled(control)
    for (const picture of await storage.write(commitCardsThatNeedNoPicture)) {
      await commitWithPicture(picture)
      step(2)
    }
    await storage.write((tx) => commit(tx, [...batches.keys()]))
  } finally {
    await discardTemporary(files, ...unpacked.values())
    await sweepFiles(storage)
  }

  const lacking = await storage.read(picturesLacking)
  return {
    merges: merges.flat(),
    taken,
    damaged,
    lacking: new Set(lacking.map(({ sha256 }) => sha256)),
  }
}
