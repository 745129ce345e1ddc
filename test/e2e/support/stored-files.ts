import type { Page } from '@playwright/test'
import { sha256, type Picture } from './pictures'

// A path here starts with its area: "documents/…" or "cache/…".

function folderOf(page: Page, path: string) {
  return page.evaluateHandle(
    async (names) => {
      let folder = await navigator.storage.getDirectory()
      for (const name of names) folder = await folder.getDirectoryHandle(name)
      return folder
    },
    path.split('/').slice(0, -1),
  )
}

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1)

/** The sorted paths of the app's files in a folder and below it. */
export async function listStoredFiles(page: Page, folder = 'documents') {
  const paths = await page.evaluate(async () => {
    const found: string[] = []
    const folders = [
      { prefix: '', handle: await navigator.storage.getDirectory() },
    ]
    for (const { prefix, handle } of folders) {
      for await (const [name, entry] of handle) {
        if (entry instanceof FileSystemDirectoryHandle) {
          folders.push({ prefix: `${prefix}${name}/`, handle: entry })
        } else found.push(prefix + name)
      }
    }
    return found
  })
  return paths.filter((path) => path.startsWith(`${folder}/`)).sort()
}

export async function readStoredFile(page: Page, path: string) {
  const folder = await folderOf(page, path)
  const bytes = await folder.evaluate(async (handle, name) => {
    const file = await (await handle.getFileHandle(name)).getFile()
    return new Uint8Array(await file.arrayBuffer())
  }, nameOf(path))
  return Buffer.from(bytes)
}

/** Where the app keeps a JPEG that was added to it. */
export const storedPathOf = ({ buffer }: Picture) =>
  `documents/originals/${sha256(buffer)}.jpg`

export async function hashesOfOriginals(page: Page) {
  const paths = await listStoredFiles(page, 'documents/originals')
  return Promise.all(
    paths.map(async (path) => sha256(await readStoredFile(page, path))),
  )
}

/** Flips one byte in the middle, as a failing disk might. The size stays. */
export async function damageStoredFile(page: Page, path: string) {
  const folder = await folderOf(page, path)
  await folder.evaluate(async (handle, name) => {
    const file = await handle.getFileHandle(name)
    const bytes = new DataView(await (await file.getFile()).arrayBuffer())
    const middle = Math.floor(bytes.byteLength / 2)
    bytes.setUint8(middle, ~bytes.getUint8(middle))
    const stream = await file.createWritable()
    await stream.write(bytes)
    await stream.close()
  }, nameOf(path))
}

/** Removes a file or a whole folder behind the app's back. */
export async function removeStoredFile(page: Page, path: string) {
  const folder = await folderOf(page, path)
  await folder.evaluate(
    (handle, name) => handle.removeEntry(name, { recursive: true }),
    nameOf(path),
  )
}
