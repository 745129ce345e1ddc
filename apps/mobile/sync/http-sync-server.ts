import {
  type Credentials,
  MAX_BATCH_BYTES,
  SYNC_HEADERS,
  deviceListSchema,
  invitationSchema,
  membershipSchema,
  newSpaceSchema,
  pullPageSchema,
  pushResultSchema,
  removalSchema,
  storedImageSchema,
} from '@tornleaf/schemas'
import type { Network, Transfer, TransferResponse } from '@/lib/services'
import { readAnswer, requireSuccess } from './http-answers'
import { type SyncServer, type SyncSpace, SyncUnreachable } from './sync-server'
import { withTimeLimit } from './time-limit'

const TIME_LIMITS = {
  /** For an answer to begin. */
  answerMs: 20_000,
  /** For an image transfer in which no byte moves. */
  stallMs: 30_000,
  /** Fetch reports no progress, so a body gets the time that it needs at this speed. */
  slowestBytesPerMs: 16,
}

export function createHttpSyncServer(
  network: Pick<Network, 'fetch' | 'upload' | 'download'>,
  address: string,
  timeLimits: Partial<typeof TIME_LIMITS> = {},
): SyncServer {
  const base = address.replace(/\/+$/, '')
  const limits = { ...TIME_LIMITS, ...timeLimits }
  const timeFor = (bytes: number) =>
    limits.answerMs + bytes / limits.slowestBytesPerMs

  function sender(headers: Record<string, string>) {
    return (
      method: string,
      path: string,
      cancel?: AbortSignal,
      json?: object,
    ): Promise<TransferResponse> => {
      const body = json && JSON.stringify(json)
      const limitMs = timeFor(body?.length ?? 0)
      return withTimeLimit(limitMs, cancel, async (signal, allow) => {
        const response = await network.fetch(base + path, {
          method,
          headers: {
            ...headers,
            ...(body && { 'content-type': 'application/json' }),
          },
          body,
          signal,
          credentials: 'omit',
          // A redirect would carry private writing to an address nobody chose.
          redirect: 'manual',
        })
        const answered: Record<string, string> = {}
        response.headers.forEach((value, name) => (answered[name] = value))
        allow(timeFor(Number(answered['content-length']) || MAX_BATCH_BYTES))
        const text = method === 'HEAD' ? '' : await response.text()
        return { status: response.status, headers: answered, body: text }
      })
    }
  }

  function space({ spaceId, secret }: Credentials): SyncSpace {
    const headers = {
      authorization: `Bearer ${secret}`,
      [SYNC_HEADERS.space]: spaceId,
    }
    const send = sender(headers)

    function transfer<T>(
      sha256: string,
      cancel: AbortSignal | undefined,
      move: (transfer: Transfer) => Promise<T>,
    ) {
      const url = `${base}/images/${sha256}`
      return withTimeLimit(limits.stallMs, cancel, (signal, allow) =>
        move({ url, headers, signal, onProgress: () => allow(limits.stallMs) }),
      )
    }

    async function hasImage(sha256: string, signal?: AbortSignal) {
      const response = await send('HEAD', `/images/${sha256}`, signal)
      if (response.headers[SYNC_HEADERS.refusal] === 'noSuchImage') return false
      requireSuccess(response)
      if (response.headers[SYNC_HEADERS.sha256] === sha256) return true
      throw new SyncUnreachable('notASyncServer')
    }

    return {
      hasImage,
      async invite(signal) {
        const response = await send('POST', '/pair/start', signal, {})
        return readAnswer(invitationSchema, response)
      },
      async listDevices(signal) {
        const response = await send('GET', '/devices', signal)
        return readAnswer(deviceListSchema, response).devices
      },
      async removeDevice(deviceId, signal) {
        const path = `/devices/${encodeURIComponent(deviceId)}`
        readAnswer(removalSchema, await send('DELETE', path, signal))
      },
      async erase(signal) {
        readAnswer(removalSchema, await send('DELETE', '/space', signal))
      },
      async push(records, signal) {
        const response = await send('POST', '/sync/push', signal, { records })
        return readAnswer(pushResultSchema, response)
      },
      async pull(since, signal) {
        const query = since ? `?since=${encodeURIComponent(since)}` : ''
        const response = await send('GET', `/sync/pull${query}`, signal)
        return readAnswer(pullPageSchema, response)
      },
      async uploadImage(sha256, from, signal) {
        const response = await transfer(sha256, signal, (options) =>
          network.upload(from, options),
        )
        readAnswer(storedImageSchema, response)
      },
      async downloadImage(sha256, to, signal) {
        try {
          await transfer(sha256, signal, (options) =>
            network.download(to, options),
          )
          return true
        } catch (error) {
          // A failed download does not tell its status, so ask what was wrong.
          const unexplained =
            error instanceof SyncUnreachable && error.reason === 'noConnection'
          if (unexplained && !(await hasImage(sha256, signal))) return false
          throw error
        }
      },
    }
  }

  const sendUnpaired = sender({})
  return {
    space,
    async startSpace(device, signal) {
      const response = await sendUnpaired('POST', '/pair/start', signal, device)
      return readAnswer(newSpaceSchema, response)
    },
    async joinSpace(code, device, signal) {
      const request = { ...device, code }
      const response = await sendUnpaired('POST', '/pair/join', signal, request)
      return readAnswer(membershipSchema, response)
    },
  }
}
