import { SYNC_HEADERS, refusalReasonSchema } from '@tornleaf/schemas'
import type { z } from 'zod'
import type { TransferResponse } from '@/lib/services'
import { SyncRefused, SyncUnreachable } from './sync-server'

const PAYLOAD_TOO_LARGE = 413
const WIFI_SIGN_IN_NEEDED = 511

/** Only our own header makes a refusal: a 401 from a proxy must not unpair the device. */
export function requireSuccess({ status, headers }: TransferResponse): void {
  if (status >= 200 && status < 300) return

  const refusal = headers[SYNC_HEADERS.refusal]
  if (refusal) {
    const seconds = Number(headers['retry-after'])
    throw new SyncRefused(
      refusalReasonSchema.catch('badRequest').parse(refusal),
      Number.isFinite(seconds) && seconds > 0 ? seconds * 1000 : null,
    )
  }
  if (status === PAYLOAD_TOO_LARGE) throw new SyncUnreachable('proxyLimit')
  throw new SyncUnreachable(
    status >= 500 && status !== WIFI_SIGN_IN_NEEDED
      ? 'serverTrouble'
      : 'notASyncServer',
  )
}

export function readAnswer<T>(
  schema: z.ZodType<T>,
  response: TransferResponse,
): T {
  requireSuccess(response)
  try {
    return schema.parse(JSON.parse(response.body))
  } catch (error) {
    throw new SyncUnreachable('notASyncServer', error)
  }
}
