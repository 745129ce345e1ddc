import { delay } from 'es-toolkit/promise'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { AnyFile, AppFile, Files } from '@/lib/services'

const rootOf = ({ area }: AppFile) =>
  area === 'documents' ? Paths.document : Paths.cache

export function fileAt(file: AnyFile): File {
  return file.area === 'picked'
    ? new File(file.uri)
    : new File(rootOf(file), file.path)
}

/** The place for a new file, with its folders made. */
export function placeFor(file: AppFile): File {
  const target = fileAt(file)
  target.parentDirectory.create({ intermediates: true, idempotent: true })
  return target
}

export const files: Files = {
  uri: (file) => (file.area === 'picked' ? file.uri : fileAt(file).uri),

  async size(file) {
    const found = fileAt(file)
    return found.exists ? found.size : null
  },

  copy: async (from, to) => fileAt(from).copy(placeFor(to)),

  move: async (from, to) => fileAt(from).move(placeFor(to)),

  async remove(file) {
    // Each says that it exists only if the path is of its own kind.
    for (const entry of [
      fileAt(file),
      new Directory(rootOf(file), file.path),
    ]) {
      if (entry.exists) entry.delete()
    }
  },

  readBase64: async (file) => fileAt(file).base64(),

  async openReader(file) {
    const source = fileAt(file)
    const handle = source.open(FileMode.ReadOnly)
    return {
      size: handle.size ?? source.size,
      async read(offset, length) {
        // Reads are synchronous, so a loop of them would freeze the screen.
        await delay(0)
        handle.offset = offset
        // On iOS, Hermes does not count native bytes and lets them pile up. It counts a copy.
        return handle.readBytes(length).slice()
      },
      close: async () => handle.close(),
    }
  },

  async openWriter(file) {
    const target = placeFor(file)
    target.create()
    const handle = target.open(FileMode.WriteOnly)
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    }
  },

  freeBytes: async () => Paths.availableDiskSpace,
}
