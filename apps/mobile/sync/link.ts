import { REFUSAL_MESSAGES } from '@tornleaf/schemas'
import { isEqual } from 'es-toolkit/predicate'
import { type Backlog, countBacklog } from '@/data/sync-backlog'
import { type SyncState, readSyncState } from '@/data/sync-state'
import { createEmitter } from '@/lib/emitter'
import { explain } from '@/lib/errors'
import { createQueue } from '@/lib/queue'
import { type Keeping, type Pairing, loadPairing } from './pairing'
import { type Session, createSession } from './session'
import { type SyncStatus, isOffline } from './status'
import type { SyncServer } from './sync-server'

const PROGRESS_EVERY_MS = 500
const NO_BACKLOG: Backlog = { changesWaiting: 0, picturesToCome: 0 }

export interface LinkOptions extends Keeping {
  connect: (address: string) => SyncServer
  defaultAddress: string | null
}

export interface Setup {
  state: SyncState
  /** Undefined when the secure store could not be read. */
  pairing: Pairing | null | undefined
  address: string | null
}

/** Holds a session whenever sync is on and the device is paired, and tells how things stand. */
export function createLink(options: LinkOptions) {
  const { storage } = options
  const inTurn = createQueue()
  const sessionChanges = createEmitter()
  const statuses = createEmitter<SyncStatus>()
  let setup: Setup | null = null
  let session: Session | null = null
  let failure: unknown = null
  let backlog = NO_BACKLOG
  let reported: SyncStatus | null = null
  let progressTimer: ReturnType<typeof setTimeout> | undefined

  function standing(): Pick<SyncStatus, 'phase' | 'problem'> {
    if (setup?.state.enabled === false) return { phase: 'off', problem: null }
    if (!setup || failure) return { phase: 'error', problem: explain(failure) }
    const live = session?.standing()
    if (!live || live.shutOut) {
      const wasPaired = setup.state.spaceId !== null
      return {
        phase: 'unpaired',
        problem: wasPaired ? REFUSAL_MESSAGES.notPaired : null,
      }
    }
    if (live.problem) {
      const phase = isOffline(live.problem) ? 'offline' : 'error'
      return { phase, problem: explain(live.problem) }
    }
    const done = live.caughtUp && backlog.changesWaiting === 0
    return { phase: done ? 'idle' : 'syncing', problem: null }
  }

  async function report(): Promise<void> {
    clearTimeout(progressTimer)
    progressTimer = undefined
    backlog = session
      ? await storage.read(countBacklog).catch(() => backlog)
      : NO_BACKLOG
    const status: SyncStatus = {
      ...backlog,
      ...standing(),
      paired: Boolean(setup?.pairing) && !session?.standing().shutOut,
      address: setup?.address ?? null,
    }
    if (isEqual(status, reported)) return
    reported = status
    statuses.emit(status)
  }

  // Counting reads every waiting row, so a long sync does not count after each batch.
  function reportSoon() {
    progressTimer ??= setTimeout(() => void report(), PROGRESS_EVERY_MS)
  }

  async function load(): Promise<Setup> {
    failure = null
    // A locked phone refuses the secure store, which must not pass for being unpaired.
    const pairing = await loadPairing(options).catch((error: unknown) => {
      failure = error
      return undefined
    })
    const state = await storage.read(readSyncState)
    const wanted = state.enabled && pairing ? pairing : null
    const changed =
      session?.standing().stopped || !isEqual(wanted, session && setup?.pairing)
    if (changed) {
      await session?.stop()
      session =
        wanted &&
        createSession(storage, options.connect(wanted.address).space(wanted), {
          progress: reportSoon,
          outcome: report,
        })
    }
    const address =
      pairing?.address ?? state.serverUrl ?? options.defaultAddress
    setup = { state, pairing, address }
    if (changed) sessionChanges.emit()
    return setup
  }

  async function reload(): Promise<void> {
    await load().catch((error: unknown) => (failure = error))
    await report()
  }

  return {
    report,
    /** Does not wait its turn behind a change that is waiting for the server. */
    stopNow: () => void session?.stop(),
    /** Null while sync is off or the device is not paired. */
    async session(): Promise<Session | null> {
      if (!setup || failure) await inTurn(reload)
      return session
    },
    /** Changes to the setup take turns, and the session follows what each has stored. */
    change: <T>(work: (setup: Setup, session: Session | null) => Promise<T>) =>
      inTurn(async () => {
        try {
          return await work(setup && !failure ? setup : await load(), session)
        } finally {
          await reload()
        }
      }),
    onSessionChange: sessionChanges.subscribe,
    onStatus: statuses.subscribe,
  }
}
