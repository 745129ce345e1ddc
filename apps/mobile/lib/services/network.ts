import type { AppFile } from './files'

export interface Transfer {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  /** Called as bytes move, so that a slow transfer is not taken for a stalled one. */
  onProgress: () => void
}

export interface TransferResponse {
  status: number
  /** Names are in lower case. */
  headers: Record<string, string>
  body: string
}

export interface Network {
  fetch: (url: string, init: RequestInit) => Promise<Response>
  /** Streams a file as the body of a PUT. Resolves on any HTTP status. */
  upload: (from: AppFile, transfer: Transfer) => Promise<TransferResponse>
  /** Streams the body of a GET into a file. Rejects on any status but success. */
  download: (to: AppFile, transfer: Transfer) => Promise<void>
  onReconnect: (listener: () => void) => () => void
}
