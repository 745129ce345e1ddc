import { isDiskFull } from '@/lib/errors'
import { SyncUnreachable } from './sync-server'

/**
 * Runs one request, and gives up on it after `limitMs` or when `cancel` fires.
 * The request calls `allow` to start the wait afresh.
 */
export function withTimeLimit<T>(
  limitMs: number,
  cancel: AbortSignal | undefined,
  request: (signal: AbortSignal, allow: (ms: number) => void) => Promise<T>,
): Promise<T> {
  if (cancel?.aborted) return Promise.reject(new SyncUnreachable('cancelled'))

  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    let finished = false

    function finish() {
      finished = true
      clearTimeout(timer)
      cancel?.removeEventListener('abort', onCancel)
    }
    // Rejects by itself, so that a request that ignores its signal cannot hang sync.
    function giveUp(reason: 'timedOut' | 'cancelled') {
      finish()
      reject(new SyncUnreachable(reason))
      controller.abort()
    }
    function onCancel() {
      giveUp('cancelled')
    }
    function allow(ms: number) {
      clearTimeout(timer)
      if (!finished) timer = setTimeout(() => giveUp('timedOut'), ms)
    }
    async function run() {
      try {
        resolve(await request(controller.signal, allow))
      } catch (error) {
        reject(
          error instanceof Error && isDiskFull(error)
            ? error
            : new SyncUnreachable('noConnection', error),
        )
      } finally {
        finish()
      }
    }

    cancel?.addEventListener('abort', onCancel)
    allow(limitMs)
    void run()
  })
}
