/** One of the app's own files. The path is relative, because iOS moves the app's folder. */
export interface AppFile {
  area: 'documents' | 'cache'
  path: string
}

/** A file that a system picker handed over. */
export interface PickedFile {
  area: 'picked'
  uri: string
  /** For messages only. The format is taken from the bytes. */
  name: string
}

export type AnyFile = AppFile | PickedFile

export type Bytes = Uint8Array<ArrayBuffer>

export interface ByteReader {
  size: number
  /** Gives fewer bytes than asked for only at the end of the file. */
  read: (offset: number, length: number) => Promise<Bytes>
  close: () => Promise<void>
}

export interface ByteWriter {
  write: (bytes: Uint8Array) => Promise<void>
  close: () => Promise<void>
}

/** Whatever makes a file also makes its folders, and fails if the file exists. */
export interface Files {
  /** An address that an image view can load. It is never stored. */
  uri: (file: AnyFile) => string
  /** Null when there is no such file. */
  size: (file: AnyFile) => Promise<number | null>
  copy: (from: AnyFile, to: AppFile) => Promise<void>
  move: (from: AppFile, to: AppFile) => Promise<void>
  /** Removes a file or a whole folder. A missing one is no error. */
  remove: (file: AppFile) => Promise<void>
  /** The whole file, encoded by the system, which is far quicker at it than Hermes. */
  readBase64: (file: AnyFile) => Promise<string>
  openReader: (file: AnyFile) => Promise<ByteReader>
  openWriter: (file: AppFile) => Promise<ByteWriter>
  freeBytes: () => Promise<number>
}
