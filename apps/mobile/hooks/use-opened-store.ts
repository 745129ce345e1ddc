import { memoize } from 'es-toolkit/function'
import { useCallback, useEffect, useState } from 'react'
import { openStorage } from '@/data/storage'
import type { Services } from '@/lib/services'
import { type AppStore, createStore } from '@/store'
import { releaseLeftPicks } from '@/store/card-drafts'
import { createAppSyncEngine } from './use-sync'

// Kept outside React, since Android can rebuild the root while saves and sync run on.
// A second opening would share their connection and sweep away their files.
const openStore = memoize(async (services: Services) => {
  const storage = await openStorage(services)
  const sync = createAppSyncEngine(storage, services)
  const store = createStore({ storage, services, sync })
  void store.dispatch(releaseLeftPicks())
  return store
})

/** Opens the deck once, for as long as the app runs. */
export function useOpenedStore(services: Services) {
  const [store, setStore] = useState<AppStore>()
  const [failure, setFailure] = useState<{ error: unknown }>()

  const open = useCallback(() => {
    openStore(services).then(setStore, (error: unknown) => {
      openStore.cache.delete(services)
      setFailure({ error })
    })
  }, [services])

  useEffect(open, [open])

  return { store, failure, retry: open }
}
