import type { Temporaries } from '@/device/temporaries'

/** In a browser, each temporary is a blob: address, which holds its bytes until it is revoked. */
export const temporaries: Temporaries = {
  makeReadable: (uri) => Promise.resolve(uri),
  discard: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  // They go with the page.
  discardPicked: () => Promise.resolve(),
  release(reference) {
    if ('uri' in reference) URL.revokeObjectURL(String(reference.uri))
    reference.release()
  },
}
