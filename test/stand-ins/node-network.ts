import * as http from 'node:http'
import * as https from 'node:https'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import type { Files, Network, Transfer } from '@/lib/services'

export type StreamedFiles = Pick<Files, 'openReader' | 'openWriter'>

export interface NodeNetwork extends Network {
  /** Tells the listeners that the connection is back. */
  reconnect: () => void
}

const PIECE_BYTES = 256 * 1024

// Transfers avoid fetch, which keeps a streamed body and can lose an early answer.
function open(method: string, { url, headers, signal }: Transfer) {
  const transport = url.startsWith('https:') ? https : http
  const request = transport.request(url, { method, headers, signal })
  const answer = new Promise<http.IncomingMessage>((resolve, reject) => {
    request.on('response', resolve).on('error', reject)
  })
  return { request, answer }
}

export function createNodeNetwork(files: StreamedFiles): NodeNetwork {
  const listeners = new Set<() => void>()

  return {
    fetch: (url, init) => fetch(url, init),

    async upload(from, transfer) {
      const reader = await files.openReader(from)
      async function* pieces() {
        for (let offset = 0; offset < reader.size; offset += PIECE_BYTES) {
          yield await reader.read(offset, PIECE_BYTES)
          transfer.onProgress()
        }
      }
      const { request, answer } = open('PUT', transfer)
      request.setHeader('content-length', reader.size)
      const sending = pipeline(pieces, request).catch((error: Error) => {
        request.destroy(error)
      })
      try {
        const response = await answer
        const headers = Object.entries(response.headers).map(
          ([name, value]) => [name, String(value)] as const,
        )
        return {
          status: response.statusCode ?? 0,
          headers: Object.fromEntries(headers),
          body: await text(response),
        }
      } finally {
        if (!request.writableFinished) request.destroy()
        await sending
        await reader.close()
      }
    },

    async download(to, transfer) {
      const { request, answer } = open('GET', transfer)
      request.end()
      const response = await answer
      try {
        if (response.statusCode !== 200) {
          throw new Error(`The download was answered ${response.statusCode}`)
        }
        const writer = await files.openWriter(to)
        try {
          for await (const piece of response as AsyncIterable<Buffer>) {
            await writer.write(piece)
            transfer.onProgress()
          }
        } finally {
          await writer.close()
        }
      } finally {
        if (!response.readableEnded) request.destroy()
      }
    },

    onReconnect(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    reconnect: () => listeners.forEach((listener) => listener()),
  }
}
