import { type ChangeRecord, recordKey } from '@tornleaf/schemas'
import type { RecordName } from '@/data/record-reads'
import type { Storage } from '@/data/storage'
import type { JobControl } from '@/lib/long-job'
import type { AnyFile } from '@/lib/services'
import { withBackup } from './open-backup'
import { ownersOf, restoreReadingInProgress } from './restore-records'
import {
  type PictureOutcome,
  type RecordOutcome,
  pictureOutcome,
  recordOutcome,
} from './restore-summary'
import { takeIn } from './take-in'

export interface RestoreSummary extends RecordOutcome, PictureOutcome {
  createdAt: string
  part: number
  partCount: number
  readingToResume: boolean
}

/** Merges a backup into the deck. It is safe to run again, which finishes one that was stopped. */
export function restoreBackup(
  storage: Storage,
  file: AnyFile,
  control: JobControl,
): Promise<RestoreSummary> {
  return withBackup(storage.files, file, control, async (backup) => {
    const { deck } = backup
    const { records, readingInProgress } = deck
    const revivals = new Set<string>()
    const intake = await takeIn(storage, backup, { records, revivals }, control)
    return {
      ...recordOutcome(deck, intake),
      ...pictureOutcome(deck, intake),
      createdAt: deck.createdAt,
      part: deck.part,
      partCount: deck.parts.length,
      readingToResume:
        readingInProgress !== null &&
        (await storage.write(({ db }) =>
          restoreReadingInProgress(db, readingInProgress),
        )),
    }
  })
}

/** Saves deleted items as new edits. What the purge took with them comes from the backup again. */
export function bringBackFromBackup(
  storage: Storage,
  { file, items }: { file: AnyFile; items: RecordName[] },
  control: JobControl,
): Promise<PictureOutcome> {
  const revivals = new Set(items.map(recordKey))
  const concerned = (record: ChangeRecord) =>
    [record, ...ownersOf(record)].some((name) => revivals.has(recordKey(name)))

  return withBackup(storage.files, file, control, async (backup) => {
    const records = backup.deck.records.filter(concerned)
    const intake = await takeIn(storage, backup, { records, revivals }, control)
    return pictureOutcome(backup.deck, intake)
  })
}
