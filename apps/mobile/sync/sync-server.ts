import {
  type ChangeRecord,
  type Credentials,
  type Invitation,
  type Membership,
  type NewDevice,
  type NewSpace,
  type PairedDevice,
  type PullPage,
  type PushResult,
  REFUSAL_MESSAGES,
  type RefusalReason,
} from '@tornleaf/schemas'
import { UserError } from '@/lib/errors'
import type { AppFile } from '@/lib/services'

/** A call that fails rejects with SyncUnreachable or SyncRefused, unless the device's disk is full. */
export interface SyncServer {
  startSpace: (device: NewDevice, signal?: AbortSignal) => Promise<NewSpace>
  /** Takes the code as it was typed. Joining again replaces the device's secret. */
  joinSpace: (
    code: string,
    device: NewDevice,
    signal?: AbortSignal,
  ) => Promise<Membership>
  /** The calls of a paired device. This makes no request. */
  space: (credentials: Credentials) => SyncSpace
}

export interface SyncSpace {
  invite: (signal?: AbortSignal) => Promise<Invitation>
  /** In the order that they were paired. */
  listDevices: (signal?: AbortSignal) => Promise<PairedDevice[]>
  /** Removing the last device erases the space, which nobody could reach again. */
  removeDevice: (deviceId: string, signal?: AbortSignal) => Promise<void>
  erase: (signal?: AbortSignal) => Promise<void>
  /** Takes one batch: see `firstBatch`. */
  push: (records: ChangeRecord[], signal?: AbortSignal) => Promise<PushResult>
  pull: (since: string | null, signal?: AbortSignal) => Promise<PullPage>
  hasImage: (sha256: string, signal?: AbortSignal) => Promise<boolean>
  uploadImage: (
    sha256: string,
    from: AppFile,
    signal?: AbortSignal,
  ) => Promise<void>
  /**
   * False if the server does not hold the image yet. The caller checks the
   * file's sha256, and removes whatever a failed download left at `to`.
   */
  downloadImage: (
    sha256: string,
    to: AppFile,
    signal?: AbortSignal,
  ) => Promise<boolean>
}

const UNREACHABLE_MESSAGES = {
  noConnection:
    'The server could not be reached. Check your connection and the server address.',
  timedOut: 'The server took too long to answer. Try again in a moment.',
  serverTrouble: 'The server is having trouble. Try again in a moment.',
  notASyncServer:
    'What answered was not a Tornleaf server. Check the server address, and whether this Wi-Fi needs you to sign in.',
  proxyLimit:
    'The server’s host turned away a large upload. Ask whoever runs it to allow 100 MB.',
  cancelled: 'Syncing was stopped.',
}
export type UnreachableReason = keyof typeof UNREACHABLE_MESSAGES

/** No answer came from the server. It may still have done the work. */
export class SyncUnreachable extends UserError {
  override name = 'SyncUnreachable'
  readonly reason: UnreachableReason

  constructor(reason: UnreachableReason, cause?: unknown) {
    super(UNREACHABLE_MESSAGES[reason], { cause })
    this.reason = reason
  }
}

/** The server answered no, and changed nothing. */
export class SyncRefused extends UserError {
  override name = 'SyncRefused'
  readonly reason: RefusalReason
  /** How long the server asked the device to wait, if it did. */
  readonly retryAfterMs: number | null

  constructor(reason: RefusalReason, retryAfterMs: number | null = null) {
    super(REFUSAL_MESSAGES[reason])
    this.reason = reason
    this.retryAfterMs = retryAfterMs
  }
}
