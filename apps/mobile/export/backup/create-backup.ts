import { sumBy } from 'es-toolkit/math'
import { checkOriginal } from '@/data/image-check'
import type { Storage } from '@/data/storage'
import { type FileCondition, storedFile } from '@/data/stored-files'
import { discardTemporary, scratchFile } from '@/data/temporary-files'
import { localDay } from '@/lib/calendar'
import { UserError } from '@/lib/errors'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import type { AppFile, Files } from '@/lib/services'
import {
  type Counts,
  type PictureProblem,
  countItems,
  imageRecords,
  itemsAmong,
  pictureProblems,
} from './contents'
import {
  DECK_FILE_NAME,
  MAX_DECK_FILE_BYTES,
  encodeDeckFile,
  pictureEntryName,
} from './deck-file'
import { type Step, countSteps, requireFreeSpace } from './job-steps'
import {
  type HeldPicture,
  type Snapshot,
  heldPictures,
  takeSnapshot,
} from './snapshot'
import { BLOCK_BYTES } from './zip-streams'
import { MAX_ZIP_ENTRIES, type NewEntry, writeZip } from './zip-writer'

/** Past 4 GB, jszip writes a broken file with no error. */
const PART_BYTES = 3.5 * 1024 ** 3

// An entry's two headers, each with its name.
const ENTRY_OVERHEAD = 256

export interface BackupPart {
  name: string
  file: AppFile
  byteSize: number
}

export interface Backup {
  parts: BackupPart[]
  counts: Counts
  /** Cards that are in the backup without their picture. */
  problems: PictureProblem[]
}

const packedSize = ({ byteSize }: HeldPicture) => byteSize + ENTRY_OVERHEAD

function splitIntoParts(pictures: HeldPicture[], room: number) {
  let part: HeldPicture[] = []
  let used = 0
  const parts = [part]
  for (const picture of pictures) {
    const full =
      used + packedSize(picture) > room || part.length + 1 === MAX_ZIP_ENTRIES
    if (full && part.length > 0) {
      part = []
      used = 0
      parts.push(part)
    }
    part.push(picture)
    used += packedSize(picture)
  }
  return parts
}

function pictureEntry(files: Files, picture: HeldPicture, step: Step) {
  return {
    name: pictureEntryName(picture),
    async produce(emit) {
      const reader = await files.openReader(storedFile(picture.originalPath))
      try {
        for (let at = 0; at < reader.size; at += BLOCK_BYTES)
          emit(await reader.read(at, BLOCK_BYTES))
      } finally {
        await reader.close()
      }
      step()
    },
  } satisfies NewEntry
}

async function writeParts(
  storage: Storage,
  { records, readingInProgress, pictures }: Snapshot,
  partBytes: number,
  job: { control: JobControl; step: Step },
): Promise<BackupPart[]> {
  const { files } = storage
  const now = new Date(storage.clock.now())
  const deckFile = (part: number, groups: HeldPicture[][]) =>
    encodeDeckFile({
      createdAt: now.toISOString(),
      part,
      parts: groups.map((group) => group.map(({ sha256 }) => sha256)),
      readingInProgress,
      records,
    })

  // With every picture in a part of its own, deck.json is as long as it can be.
  const singly = pictures.map((picture) => [picture])
  const deckBytes = deckFile(pictures.length, singly).length + ENTRY_OVERHEAD
  if (deckBytes > MAX_DECK_FILE_BYTES) {
    throw new UserError(
      'Your notes and readings come to over 200 MB, which is more than a backup can hold. To keep a copy, turn on sync or export them to PDF.',
    )
  }
  const groups = splitIntoParts(pictures, partBytes - deckBytes)
  await requireFreeSpace(
    files,
    sumBy(pictures, packedSize) + groups.length * deckBytes,
    'create the backup',
  )

  const parts: BackupPart[] = []
  try {
    for (const group of groups) {
      const number = parts.length + 1
      const name = `deck-backup-${localDay(now)}${number > 1 ? `-part${number}` : ''}.zip`
      const part = { name, file: scratchFile(storage, name), byteSize: 0 }
      parts.push(part)
      const entries: NewEntry[] = [
        {
          name: DECK_FILE_NAME,
          produce: async (emit) => emit(deckFile(number, groups)),
        },
        ...group.map((picture) => pictureEntry(files, picture, job.step)),
      ]
      const writer = await files.openWriter(part.file)
      await writeZip(entries, now, (block) => {
        stopIfCancelled(job.control)
        part.byteSize += block.length
        return writer.write(block)
      }).finally(() => writer.close())
    }
    return parts
  } catch (error) {
    await discardTemporary(files, ...parts.map(({ file }) => file))
    throw error
  }
}

/** Writes the whole deck into scratch files to share. A damaged original is named and left out. */
export async function createBackup(
  storage: Storage,
  control: JobControl,
  partBytes = PART_BYTES,
): Promise<Backup> {
  const held = await storage.read(heldPictures)
  const step = countSteps(control, { pictures: held.length, stepsEach: 2 })
  const conditions = new Map<string, FileCondition | null>()
  for (const { sha256 } of held) {
    const condition = await checkOriginal(storage, sha256)
    conditions.set(sha256, condition)
    step(condition === 'whole' ? 1 : 2)
  }

  // Sync or a purge could otherwise remove an original before its turn comes.
  return storage.changeFiles(async () => {
    const snapshot = await storage.read(takeSnapshot)
    const { records, pictures, absence } = snapshot
    const whole = new Set(pictures.map(({ sha256 }) => sha256))
    const pictureOf = new Map(
      imageRecords(records).map(({ id, payload }) => [id, payload.sha256]),
    )
    const items = itemsAmong(records)
    return {
      parts: await writeParts(storage, snapshot, partBytes, { control, step }),
      counts: countItems(items),
      problems: pictureProblems(items, (cardId) => {
        const sha256 = pictureOf.get(cardId) ?? ''
        if (whole.has(sha256)) return null
        const condition = conditions.get(sha256)
        if (condition === 'changed') return 'damaged'
        return condition ? 'missing' : absence
      }),
    }
  })
}
