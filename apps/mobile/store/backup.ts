import { union, unionBy } from 'es-toolkit/array'
import { clearScratchFiles } from '@/data/temporary-files'
import {
  type Backup,
  type BackupPart,
  createBackup,
} from '@/export/backup/create-backup'
import {
  type RestoreSummary,
  bringBackFromBackup,
  restoreBackup,
} from '@/export/backup/restore-backup'
import type { PickedFile } from '@/lib/services'
import type { AppThunk } from '.'
import type { LongJob } from './long-job'

const ZIP = 'application/zip'
// File providers label a zip in all these ways. It is judged by its content.
const MAYBE_ZIP = [
  ZIP,
  'application/x-zip-compressed',
  'application/octet-stream',
]

export interface Restored extends RestoreSummary {
  file: PickedFile
  broughtBack: number
}

export const backupJob: LongJob<Backup> = async ({ storage }, control) => {
  // The last backup is as large as the deck, and could leave no room for this one.
  await clearScratchFiles(storage.files)
  return createBackup(storage, control)
}

export function shareBackup({ file }: BackupPart): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.shareSheet.open(file, { mimeType: ZIP })
}

export function pickBackup(): AppThunk<Promise<PickedFile[]>> {
  return (_dispatch, _getState, { services }) =>
    services.picker.fromFiles({ multiple: false, mimeTypes: MAYBE_ZIP })
}

export function restoreJob(file: PickedFile): LongJob<Restored> {
  return async ({ storage }, control) => ({
    ...(await restoreBackup(storage, file, control)),
    file,
    broughtBack: 0,
  })
}

export function bringBackJob(restored: Restored): LongJob<Restored> {
  const { file, deletedSince: items } = restored
  return async ({ storage }, control) => {
    const { problems, partsToCome } = await bringBackFromBackup(
      storage,
      { file, items },
      control,
    )
    return {
      ...restored,
      deletedSince: [],
      broughtBack: items.length,
      problems: unionBy(restored.problems, problems, ({ cardId }) => cardId),
      partsToCome: union(restored.partsToCome, partsToCome).sort(
        (a, b) => a - b,
      ),
    }
  }
}
