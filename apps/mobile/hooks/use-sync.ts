import { useCallback, useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import type { Storage } from '@/data/storage'
import type { Services } from '@/lib/services'
import { askSync, startSyncSchedule } from '@/store/sync'
import { type SyncEngine, createSyncEngine } from '@/sync/engine'
import { createHttpSyncServer } from '@/sync/http-sync-server'
import { useAppDispatch } from './use-store'

// The kind of device, never its name, which often holds its owner's.
function deviceLabel(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone'
  return Platform.OS === 'android' ? 'Android device' : 'Browser'
}

export function createAppSyncEngine(
  storage: Storage,
  { network, secureStore }: Services,
): SyncEngine {
  return createSyncEngine({
    storage,
    secureStore,
    connect: (address) => createHttpSyncServer(network, address),
    defaultAddress: process.env.EXPO_PUBLIC_API_URL ?? null,
    allowHttp: __DEV__,
    deviceLabel: deviceLabel(),
  })
}

/** Keeps the deck in step for as long as the app runs. */
export function useSyncSchedule(): void {
  const dispatch = useAppDispatch()
  useEffect(() => {
    const schedule = dispatch(startSyncSchedule())
    const subscription = AppState.addEventListener('change', (state) =>
      schedule.setInFront(state !== 'background'),
    )
    return () => {
      subscription.remove()
      schedule.stop()
    }
  }, [dispatch])
}

/** `ask((sync) => sync.invite())` */
export function useAskSync() {
  const dispatch = useAppDispatch()
  return useCallback(
    <Result>(call: (engine: SyncEngine) => Result) => dispatch(askSync(call)),
    [dispatch],
  )
}
