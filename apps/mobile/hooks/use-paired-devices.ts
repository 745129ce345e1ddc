import { useCallback, useEffect, useState } from 'react'
import { explain } from '@/lib/errors'
import type { ListedDevice } from '@/sync/engine'
import { useAskSync } from './use-sync'

export function usePairedDevices() {
  const ask = useAskSync()
  const [list, setList] = useState<{
    devices?: ListedDevice[]
    error?: string
  }>({})

  const load = useCallback(() => {
    ask((sync) => sync.listDevices()).then(
      (devices) => setList({ devices }),
      (failure: unknown) => setList({ error: explain(failure) }),
    )
  }, [ask])
  useEffect(load, [load])

  function reload() {
    setList({})
    load()
  }

  return { ...list, reload }
}
