import { sortBy } from 'es-toolkit/array'
import type { Clock } from '@/lib/services'

const REST_PER_TRY_MS = 30_000

/** Sending again what the server refused costs data, and seldom helps at once. */
export const LONGEST_REST_MS = 5 * 60_000

interface Entry {
  tries: number
  since: number
  /** Null once it has been released for another try. */
  restMs: number | null
  problem: unknown
}

export type SetAside = ReturnType<typeof createSetAside>

/** Records or pictures that did not go through, kept out of the way of the rest. */
export function createSetAside(clock: Clock) {
  const entries = new Map<string, Entry>()
  return {
    /** The rest grows with each try, up to `longestRestMs`. */
    add(key: string, problem: unknown, longestRestMs: number) {
      const tries = entries.get(key)?.tries ?? 0
      entries.set(key, {
        tries: tries + 1,
        since: clock.now(),
        restMs: Math.min(tries * REST_PER_TRY_MS, longestRestMs),
        problem,
      })
    },
    remove: (key: string) => void entries.delete(key),
    resting: () =>
      [...entries].flatMap(([key, { restMs }]) => (restMs === null ? [] : key)),
    /** The least tried go first, so that hopeless ones cannot crowd out a new one. */
    release(limit: number) {
      const rested = [...entries.values()].filter(
        // The clock may have been set back.
        ({ since, restMs }) => Math.abs(clock.now() - since) >= (restMs ?? 0),
      )
      for (const entry of sortBy(rested, ['tries']).slice(0, limit))
        entry.restMs = null
    },
    releaseAll() {
      for (const entry of entries.values()) entry.restMs = null
    },
    /** For when the queue is empty: whatever was released has gone through, or is no longer wanted. */
    forgetReleased() {
      for (const [key, { restMs }] of entries)
        if (restMs === null) entries.delete(key)
    },
    problem: () =>
      [...entries.values()].find(({ problem }) => problem)?.problem,
  }
}
