import { delay } from 'es-toolkit/promise'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { AnyFile, AppFile, Files } from '@/lib/services'

/** Expo's own joining leaves [, ], ^ and | bare, and Android refuses such an address. */
function uriOf(file: AnyFile): string {
  if (file.area === 'picked') return file.uri
  const root = file.area === 'documents' ? Paths.document : Paths.cache
  const names = file.path.split('/').map(encodeURIComponent)
  return [root.uri.replace(/\/$/, ''), ...names].join('/')
}

export function fileAt(file: AnyFile): File {
  return new File(uriOf(file))
}

/** The place for a new file, with its folders made. */
export function placeFor(file: AppFile): File {
  const target = fileAt(file)
  target.parentDirectory.create({ intermediates: true, idempotent: true })
  return target
}

export const files: Files = {
  uri: uriOf,

  async size(file) {
    const found = fileAt(file)
    return found.exists ? found.size : null
  },

  copy: async (from, to) => fileAt(from).copy(placeFor(to)),

  move: async (from, to) => fileAt(from).move(placeFor(to)),

  async remove(file) {
    // Each says that it exists only if the path is of its own kind.
    for (const entry of [fileAt(file), new Directory(uriOf(file))]) {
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
