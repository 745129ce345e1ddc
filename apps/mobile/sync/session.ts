import { noop } from 'es-toolkit/function'
import { purge } from '@/data/purge'
import type { Storage } from '@/data/storage'
import { selectWaiting } from '@/data/sync-records'
import { createPace, transferPictures } from './picture-transfers'
import { exchangeRecords } from './record-exchange'
import { createSetAside } from './set-aside'
import { isRefusal } from './status'
import type { SyncSpace } from './sync-server'

const PURGE_EVERY_MS = 60 * 60_000

/** Runs never overlap. However often it is asked for during one, a single further run follows. */
function createLane(work: () => Promise<void>) {
  let last = Promise.resolve()
  let queued = false
  return {
    run(): Promise<void> {
      if (queued) return last
      queued = true
      last = last.catch(noop).then(() => {
        queued = false
        return work()
      })
      return last
    },
    settled: () => last,
  }
}

export type Session = ReturnType<typeof createSession>

/** Syncing under one pairing: a lane for records, and one beside it for pictures. */
export function createSession(
  storage: Storage,
  space: SyncSpace,
  report: { progress: () => void; outcome: () => Promise<void> },
) {
  const { clock } = storage
  const stopping = new AbortController()
  const { signal } = stopping
  const line = { storage, space, signal, onProgress: report.progress }
  const refusedRecords = createSetAside(clock)
  const stuckPictures = createSetAside(clock)
  const mayTransfer = createPace(clock)
  let recordFailure: unknown = null
  let pictureFailure: unknown = null
  let caughtUp = false
  let purgedAt = -Infinity

  function onLongExchange() {
    caughtUp = false
    recordFailure = null
    report.progress()
  }

  const pictures = createLane(async () => {
    if (signal.aborted) return
    pictureFailure = await transferPictures(
      line,
      stuckPictures,
      mayTransfer,
    ).catch((error: unknown) => error)
    await report.outcome()
  })

  const records = createLane(async () => {
    if (signal.aborted) return
    try {
      await exchangeRecords(
        { ...line, onProgress: onLongExchange },
        refusedRecords,
      )
      // Only now, since the pull may have brought a deleted card back.
      if (Math.abs(clock.now() - purgedAt) >= PURGE_EVERY_MS) {
        purgedAt = clock.now()
        await purge(storage)
      }
      recordFailure = null
      caughtUp = true
      report.progress()
      void pictures.run()
    } catch (error) {
      if (signal.aborted) return
      recordFailure = error
      await report.outcome()
    }
  })

  return {
    /** Gives its failure, or null. Pictures follow, and are not waited for. */
    async syncRecords(): Promise<unknown> {
      await records.run()
      return recordFailure
    },
    async syncEverything() {
      refusedRecords.releaseAll()
      stuckPictures.releaseAll()
      await records.run()
      await pictures.settled()
    },
    async hasRecordsToSend() {
      await records.settled()
      const waiting = await storage.read((db) =>
        selectWaiting(db, refusedRecords.resting(), 1),
      )
      return waiting.length > 0
    },
    /** For the calls that Settings makes. */
    async call<T>(
      request: (space: SyncSpace, signal: AbortSignal) => Promise<T>,
    ): Promise<T> {
      try {
        return await request(space, signal)
      } catch (error) {
        if (isRefusal(error, 'notPaired')) {
          recordFailure = error
          await report.outcome()
        }
        throw error
      }
    },
    standing: () => ({
      caughtUp,
      stopped: signal.aborted,
      shutOut: isRefusal(recordFailure, 'notPaired'),
      problem:
        recordFailure ??
        refusedRecords.problem() ??
        pictureFailure ??
        stuckPictures.problem(),
    }),
    /** Ends its requests at once, and resolves when it has written its last. */
    async stop() {
      stopping.abort()
      await records.settled()
      await pictures.settled()
    },
  }
}
