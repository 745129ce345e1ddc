import type { AppFile, Bytes } from './files'

export interface ShareSheet {
  /** Resolves on cancel too, so the app can never say that a file was saved. */
  open: (file: AppFile, options: { mimeType: string }) => Promise<void>
}

/** In points. */
export interface Paper {
  width: number
  height: number
  margin: number
}

export interface Printer {
  /** The HTML can load nothing: its pictures and fonts are inline. */
  writePdf: (html: string, paper: Paper, to: AppFile) => Promise<void>
}

/** Kept on this device alone, and left out of the system's backups. */
export interface SecureStore {
  get: (key: string) => Promise<string | null>
  set: (key: string, value: string) => Promise<void>
  remove: (key: string) => Promise<void>
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void
}

export interface Crypto {
  /** In lower-case hex. */
  sha256: (bytes: Bytes) => Promise<string>
  randomUint32: () => number
  uuid: () => string
}

export interface Clock {
  now: () => number
}

export interface Locale {
  languageTag: string
  regionCode: string | null
}
