import { noop } from 'es-toolkit/function'
import { useEffect, useState } from 'react'
import { storedFile } from '@/data/stored-files'
import type { ZoomReference } from '@/lib/services'
import { useServices } from './use-services'

// Android crashes on drawing a bitmap much larger than this.
const LARGEST = { width: 4096, height: 4096 }

/** An original decoded for zooming, held while the caller is mounted. Null until it is ready. */
export function useZoomReference(
  path: string | undefined,
): ZoomReference['source'] {
  const { pictures } = useServices()
  const [reference, setReference] = useState<ZoomReference | null>(null)

  useEffect(() => {
    if (!path) return
    let wanted = true
    const loading = pictures.loadForZoom(storedFile(path), LARGEST)
    // On a failure the fitted picture stays, and says itself what is wrong.
    loading.then((loaded) => wanted && setReference(loaded), noop)
    return () => {
      wanted = false
      setReference(null)
      loading.then((loaded) => loaded.release(), noop)
    }
  }, [pictures, path])

  return reference?.source ?? null
}
