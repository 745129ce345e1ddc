import { Mutex } from 'es-toolkit/promise'

/** Runs each piece of work after the one before it has settled. */
export type Queue = <T>(work: () => Promise<T>) => Promise<T>

export function createQueue(): Queue {
  const mutex = new Mutex()
  return async (work) => {
    await mutex.acquire()
    try {
      return await work()
    } finally {
      mutex.release()
    }
  }
}
