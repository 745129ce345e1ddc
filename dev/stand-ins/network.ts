import type { Network } from '@/lib/services'
import { createFile, readBlob } from './stored-files'

export const network: Network = {
  fetch: (url, init) => fetch(url, init),

  // A browser's fetch tells nothing of an upload until it has ended.
  async upload(from, { url, headers, signal, onProgress }) {
    const body = await readBlob(from)
    const response = await fetch(url, { method: 'PUT', headers, body, signal })
    onProgress()
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    }
  },

  async download(to, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal })
    if (!response.ok || !response.body) {
      throw new Error(`The download failed with status ${response.status}`)
    }
    const reportProgress = new TransformStream({
      transform(chunk, controller) {
        onProgress()
        controller.enqueue(chunk)
      },
    })
    await response.body.pipeThrough(reportProgress).pipeTo(await createFile(to))
  },

  onReconnect(listener) {
    addEventListener('online', listener)
    return () => removeEventListener('online', listener)
  },
}
