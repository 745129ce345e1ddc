import type { RefusalReason } from '@tornleaf/schemas'
import type { Backlog } from '@/data/sync-backlog'
import { countOf } from '@/lib/wording'
import { SyncRefused, SyncUnreachable } from './sync-server'

export interface SyncStatus extends Backlog {
  /** `unpaired` is on, but with no space to sync with. */
  phase: 'off' | 'unpaired' | 'idle' | 'syncing' | 'offline' | 'error'
  paired: boolean
  address: string | null
  /** What is wrong and what to do, in the user's words. */
  problem: string | null
}

export function isRefusal(
  error: unknown,
  ...reasons: RefusalReason[]
): boolean {
  return error instanceof SyncRefused && reasons.includes(error.reason)
}

/** A proxy's limit is a refusal to the user: waiting will not cure it. */
export function isOffline(error: unknown): boolean {
  return error instanceof SyncUnreachable && error.reason !== 'proxyLimit'
}

export function describeStatus({
  phase,
  changesWaiting,
  picturesToCome,
}: SyncStatus): string {
  const waiting = `${countOf(changesWaiting, 'change')} waiting`
  const toCome = `${countOf(picturesToCome, 'picture')} still to come`
  const andWaiting = changesWaiting > 0 ? `, ${waiting}` : ''
  return {
    off: 'Off',
    unpaired: 'Not paired',
    idle: picturesToCome > 0 ? toCome : 'Up to date',
    syncing: `Syncing${andWaiting}`,
    offline: `Offline, ${waiting}`,
    error: `Could not sync${andWaiting}`,
  }[phase]
}
