import type { Storage } from '@/data/storage'
import type { SyncSpace } from './sync-server'

/** This device's deck at one end, and its space on the server at the other. */
export interface Line {
  storage: Storage
  space: SyncSpace
  /** Fires when sync is turned off or the pairing changes. */
  signal: AbortSignal
  /** Called after each batch, page or picture of a long sync. */
  onProgress: () => void
}
