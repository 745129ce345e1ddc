import type { Files } from '@/lib/services'
import {
  addressOf,
  createFile,
  handleOf,
  locate,
  makeRoomFor,
  readBlob,
  unlessMissing,
  writeBlob,
} from './stored-files'

export const files: Files = {
  uri: addressOf,

  async size(file) {
    return (await unlessMissing(readBlob(file)))?.size ?? null
  },

  async copy(from, to) {
    await writeBlob(to, await readBlob(from))
  },

  async move(from, to) {
    const handle = await handleOf(from)
    const { folder, name } = await makeRoomFor(to)
    await handle.move(folder, name)
  },

  async remove(file) {
    await unlessMissing(
      locate(file).then(({ folder, name }) =>
        folder.removeEntry(name, { recursive: true }),
      ),
    )
  },

  async readBase64(file) {
    const reader = new FileReader()
    reader.readAsDataURL(await readBlob(file))
    await new Promise((resolve) => (reader.onloadend = resolve))
    if (typeof reader.result !== 'string')
      throw new Error('The file could not be read', { cause: reader.error })
    return reader.result.slice(reader.result.indexOf(',') + 1)
  },

  async openReader(file) {
    const blob = await readBlob(file)
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    }
  },

  async openWriter(file) {
    const stream = await createFile(file)
    return {
      write: (bytes) => stream.write(new Uint8Array(bytes)),
      close: () => stream.close(),
    }
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },
}
