import { constants } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import type { AnyFile, AppFile, Files } from '@/lib/services'

/** Real files under `root`, as strict as a phone about a target that exists. */
export function createNodeFiles(root: string) {
  const pathOf = (file: AnyFile) =>
    file.area === 'picked'
      ? fileURLToPath(file.uri)
      : path.join(root, file.area, file.path)

  async function prepare(file: AppFile) {
    await fs.mkdir(path.dirname(pathOf(file)), { recursive: true })
    return pathOf(file)
  }

  const files: Files = {
    uri: (file) => pathToFileURL(pathOf(file)).href,
    size: (file) =>
      fs.stat(pathOf(file)).then(
        ({ size }) => size,
        () => null,
      ),
    copy: async (from, to) =>
      fs.copyFile(pathOf(from), await prepare(to), constants.COPYFILE_EXCL),
    async move(from, to) {
      await fs.link(pathOf(from), await prepare(to))
      await fs.unlink(pathOf(from))
    },
    remove: (file) => fs.rm(pathOf(file), { recursive: true, force: true }),
    readBase64: (file) => fs.readFile(pathOf(file), 'base64'),
    async openReader(file) {
      const handle = await fs.open(pathOf(file))
      const { size } = await handle.stat()
      return {
        size,
        async read(offset, length) {
          const bytes = new Uint8Array(
            Math.max(0, Math.min(length, size - offset)),
          )
          await handle.read(bytes, 0, bytes.length, offset)
          return bytes
        },
        close: () => handle.close(),
      }
    },
    async openWriter(file) {
      const handle = await fs.open(await prepare(file), 'ax')
      return {
        write: (bytes) => handle.appendFile(bytes),
        close: () => handle.close(),
      }
    },
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root)
      return bavail * bsize
    },
  }
  return { files, pathOf }
}
