import { useEffect, useState } from 'react'
import type { PickedFile } from '@/lib/services'
import {
  type Restored,
  bringBackJob,
  pickBackup,
  restoreJob,
} from '@/store/backup'
import { releasePicked } from '@/store/picked-files'
import { useAction } from './use-action'
import { useLongJob } from './use-long-job'
import { useAppDispatch } from './use-store'

export function useRestore() {
  const dispatch = useAppDispatch()
  const { state, start, cancel } = useLongJob<Restored>()
  const [file, setFile] = useState<PickedFile | null>(null)

  // The picker's copy can be gigabytes. It is kept only while there is something to take from it.
  const inUse =
    state.status === 'running' ||
    (state.status === 'done' && state.result.deletedSince.length > 0)
  // By address, since a second pick of the same file may land on the first.
  const { uri, name = '' } = file ?? {}
  useEffect(() => {
    if (!uri || !inUse) return
    return () => void dispatch(releasePicked({ area: 'picked', uri, name }))
  }, [dispatch, uri, name, inUse])

  // Not from the press: copying a large file takes a while, and the screen may have closed.
  useEffect(() => {
    if (file) void start(restoreJob(file))
  }, [file, start])

  const choose = useAction(async () => {
    const [picked] = await dispatch(pickBackup())
    if (picked) setFile(picked)
  })
  const bringBack = (restored: Restored) => start(bringBackJob(restored))

  return { state, choose, bringBack, cancel }
}
