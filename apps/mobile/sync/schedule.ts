import { noop } from 'es-toolkit/function'
import type { Storage } from '@/data/storage'
import type { Network } from '@/lib/services'
import type { SyncEngine } from './engine'
import { isRefusal } from './status'
import { SyncRefused } from './sync-server'

const POLL_MS = 10_000
/** Long enough for the commits of one action to travel together. */
const AFTER_CHANGE_MS = 500
const FIRST_RETRY_MS = 2_000
const LONGEST_RETRY_MS = 30_000
const LONGEST_ASKED_WAIT_MS = 10 * 60_000

type Timer = ReturnType<typeof setTimeout> | undefined

/** Decides when the engine syncs. Tell it whenever the app comes to the front or leaves it. */
export function scheduleSync(
  engine: Pick<
    SyncEngine,
    'canSync' | 'syncRecords' | 'lookForChanges' | 'onSessionChange'
  >,
  storage: Pick<Storage, 'onCommit' | 'crypto'>,
  network: Pick<Network, 'onReconnect'>,
) {
  let nextSync: Timer
  let afterChange: Timer
  let askedWait: Timer
  let failures = 0
  let runsBegun = 0
  let shutOut = false
  let inFront = true
  let stopped = false

  // The jitter keeps devices that lost a server together from returning together.
  function retryDelay(): number {
    const longest = FIRST_RETRY_MS * 2 ** (failures - 1)
    const jitter = storage.crypto.randomUint32() / 2 ** 32 / 2
    return Math.min(longest, LONGEST_RETRY_MS) * (1 - jitter)
  }

  async function run(): Promise<void> {
    clearTimeout(nextSync)
    const thisRun = ++runsBegun
    if (!(await engine.canSync()) || thisRun !== runsBegun) return
    const failure = await engine.syncRecords()
    if (stopped || thisRun !== runsBegun) return

    failures = failure ? failures + 1 : 0
    shutOut = isRefusal(failure, 'notPaired')
    if (failure instanceof SyncRefused && failure.retryAfterMs) {
      const wait = Math.min(failure.retryAfterMs, LONGEST_ASKED_WAIT_MS)
      askedWait = setTimeout(startAfresh, wait)
    } else if (inFront && !shutOut) {
      nextSync = setTimeout(sync, failure ? retryDelay() : POLL_MS)
    }
  }

  function sync() {
    if (!stopped && askedWait === undefined) void run()
  }

  function startAfresh() {
    clearTimeout(askedWait)
    askedWait = undefined
    wake()
  }

  function wake() {
    failures = 0
    sync()
  }

  // Sync's own commits leave nothing to send, so they lead to no further sync.
  function sendChanges() {
    clearTimeout(afterChange)
    afterChange = undefined
    engine.lookForChanges().then((found) => found && !shutOut && sync(), noop)
  }

  const subscriptions = [
    engine.onSessionChange(startAfresh),
    network.onReconnect(wake),
    storage.onCommit(() => {
      afterChange ??= setTimeout(sendChanges, AFTER_CHANGE_MS)
    }),
  ]
  sync()

  return {
    setInFront(now: boolean) {
      if (now === inFront) return
      inFront = now
      if (inFront) return wake()
      clearTimeout(nextSync)
      // A phone soon stops the timers of an app in the background.
      if (afterChange !== undefined) sendChanges()
    },
    stop() {
      stopped = true
      for (const timer of [nextSync, afterChange, askedWait])
        clearTimeout(timer)
      for (const unsubscribe of subscriptions) unsubscribe()
    },
  }
}
