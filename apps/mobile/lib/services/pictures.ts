import type { ImageProps } from 'expo-image'
import type { AnyFile, AppFile } from './files'

export interface Size {
  width: number
  height: number
}

export interface ScaledCopyOptions extends Size {
  encoding: 'jpg' | 'png' | 'webp'
  /** Whether the source's format can hold an animation, which a decoded reference cannot. */
  mayBeAnimated: boolean
}

export interface ZoomReference {
  source: ImageProps['source']
  release: () => void
}

export interface Pictures {
  /** The full upright size. Rejects when this device cannot decode the file. */
  measure: (file: AnyFile) => Promise<Size>
  /** Writes an upright copy of the given size. The source is only read. */
  writeScaledCopy: (
    from: AppFile,
    to: AppFile,
    options: ScaledCopyOptions,
  ) => Promise<void>
  /** Decodes the picture at no more than the given size, to be shown without downscaling. */
  loadForZoom: (file: AppFile, atMost: Size) => Promise<ZoomReference>
  /** Forgets the copies that image views have kept. */
  clearCache: () => Promise<void>
}
