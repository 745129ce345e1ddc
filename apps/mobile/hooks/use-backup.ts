import type { Backup, BackupPart } from '@/export/backup/create-backup'
import { stopIfCancelled } from '@/lib/long-job'
import { backupJob, shareBackup } from '@/store/backup'
import { useAction } from './use-action'
import { useLongJob } from './use-long-job'
import { useAppDispatch } from './use-store'

export function useBackup() {
  const dispatch = useAppDispatch()
  const { state, start, cancel } = useLongJob<Backup>()
  const share = useAction((part: BackupPart) => dispatch(shareBackup(part)))

  const create = () =>
    start(async (context, control) => {
      const backup = await backupJob(context, control)
      stopIfCancelled(control)
      const [first, second] = backup.parts
      // Otherwise there is something to read before the share sheet covers it.
      if (first && !second && backup.problems.length === 0)
        void share.run(first)
      return backup
    })

  return { state, create, cancel, share }
}
