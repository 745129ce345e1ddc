import type { PickedFile } from './files'

/** Each picker gives an empty list when it is cancelled. */
export interface Picker {
  fromLibrary: (options: { multiple: boolean }) => Promise<PickedFile[]>
  fromCamera: () => Promise<PickedFile[]>
  fromFiles: (options: {
    multiple: boolean
    mimeTypes: string[]
  }) => Promise<PickedFile[]>
  /** What was picked while Android ended the app behind the picker. */
  interruptedPick: () => Promise<PickedFile[]>
  /** Frees the temporary copy that a picker made. The user's own file is never touched. */
  release: (file: PickedFile) => Promise<void>
  /** Frees every such copy, also those of an earlier run. */
  releaseAll: () => Promise<void>
}

export type Access = 'granted' | 'limited' | 'denied'

export interface AllowedPhoto {
  id: string
  /** An address that an image view can load. */
  uri: string
  name: string
}

export interface Permissions {
  /** With `ask`, shows the system's prompt if the user has not answered it yet. */
  photos: (options: { ask: boolean }) => Promise<Access>
  camera: (options: { ask: boolean }) => Promise<Access>
  openSettings: () => Promise<void>
  /** Under limited access, the photos that the user has allowed, newest first. */
  allowedPhotos: () => Promise<AllowedPhoto[]>
  allowMorePhotos: () => Promise<void>
  onAllowedPhotosChange: (listener: () => void) => () => void
  fileOfAllowedPhoto: (photo: AllowedPhoto) => Promise<PickedFile>
}
