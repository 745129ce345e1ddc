import type { RefusalReason } from '@tornleaf/schemas'
import {
  SyncRefused,
  type SyncSpace,
  SyncUnreachable,
} from '@/sync/sync-server'
import { withTimeLimit } from '@/sync/time-limit'

export type SyncCall = 'startSpace' | 'joinSpace' | keyof SyncSpace

export interface SyncSwitches {
  delayMs?: number
  /** `offline` fails before the server hears of the call, `lostResponse` after it did the work. */
  failure?: 'offline' | 'lostResponse' | null
  refusal?: RefusalReason | null
  retryAfterMs?: number | null
  /** Limits every switch here to these calls. */
  only?: SyncCall[] | null
  /** Awaited after the work and before the answer, to act while a call is under way. */
  beforeAnswer?: ((call: SyncCall) => unknown) | null
}

const LONGEST_PAUSE_MS = 10 * 60 * 1000

function pause(wait: () => unknown, cancel?: AbortSignal) {
  return withTimeLimit(LONGEST_PAUSE_MS, cancel, async () => {
    await wait()
  })
}

export async function throughSwitches<T>(
  boards: SyncSwitches[],
  call: SyncCall,
  cancel: AbortSignal | undefined,
  work: () => T | Promise<T>,
): Promise<T> {
  const active = () => boards.filter(({ only }) => only?.includes(call) ?? true)

  for (const { delayMs } of active()) {
    if (!delayMs) continue
    await pause(
      () => new Promise((done) => setTimeout(done, delayMs).unref()),
      cancel,
    )
  }
  if (cancel?.aborted) throw new SyncUnreachable('cancelled')
  if (active().some(({ failure }) => failure === 'offline')) {
    throw new SyncUnreachable('noConnection')
  }
  for (const { refusal, retryAfterMs } of active()) {
    if (refusal) throw new SyncRefused(refusal, retryAfterMs)
  }

  const result = await work()

  for (const { beforeAnswer } of active()) {
    if (beforeAnswer) await pause(() => beforeAnswer(call), cancel)
  }
  if (active().some(({ failure }) => failure === 'lostResponse')) {
    throw new SyncUnreachable('timedOut')
  }
  return result
}
