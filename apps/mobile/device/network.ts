import { mapKeys } from 'es-toolkit/object'
import { File, UploadType } from 'expo-file-system'
import { addNetworkStateListener } from 'expo-network'
import type { Network } from '@/lib/services'
import { fileAt, placeFor } from './files'

export const network: Network = {
  fetch: (url, init) => fetch(url, init),

  async upload(from, { url, headers, signal, onProgress }) {
    const response = await fileAt(from).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress,
    })
    return {
      ...response,
      headers: mapKeys(response.headers, (_value, name) => name.toLowerCase()),
    }
  },

  async download(to, { url, headers, signal, onProgress }) {
    await File.downloadFileAsync(url, placeFor(to), {
      headers,
      signal,
      onProgress,
    })
  },

  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener()
    })
    return () => subscription.remove()
  },
}
