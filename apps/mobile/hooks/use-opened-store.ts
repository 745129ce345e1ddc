import { useCallback, useEffect, useRef, useState } from 'react'
import { openStorage } from '@/data/storage'
import type { Services } from '@/lib/services'
import { type AppStore, createStore } from '@/store'
import { releaseLeftPicks } from '@/store/card-drafts'
import { createAppSyncEngine } from './use-sync'

/** Opens the deck once, for as long as the app runs. */
export function useOpenedStore(services: Services) {
  const [store, setStore] = useState<AppStore>()
  const [failure, setFailure] = useState<{ error: unknown }>()
  // A double tap on Retry must not open a second connection.
  const started = useRef(false)

  const open = useCallback(() => {
    if (started.current) return
    started.current = true
    openStorage(services).then(
      (storage) => {
        const sync = createAppSyncEngine(storage, services)
        const opened = createStore({ storage, services, sync })
        void opened.dispatch(releaseLeftPicks())
        setStore(opened)
      },
      (error: unknown) => {
        started.current = false
        setFailure({ error })
      },
    )
  }, [services])

  useEffect(open, [open])

  return { store, failure, retry: open }
}
