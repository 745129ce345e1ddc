import type { AnyFile, AppFile } from '@/lib/services'

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>
  }
}

/** Resolves once the addresses of stored files can be loaded. */
export async function serveStoredFiles(): Promise<void> {
  const { serviceWorker } = navigator
  if (serviceWorker.controller) return

  // A first visit and a hard reload both start without the worker.
  const claimed = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve, { once: true }),
  )
  await serviceWorker.register('/stored-files-worker.js')
  const { active } = await serviceWorker.ready
  active?.postMessage('claim')
  await claimed
}

export function addressOf(file: AnyFile): string {
  if (file.area === 'picked') return file.uri
  const path = file.path.split('/').map(encodeURIComponent).join('/')
  return `${location.origin}/stored-files/${file.area}/${path}`
}

export async function locate(file: AppFile, { create = false } = {}) {
  let folder = await navigator.storage.getDirectory()
  let name: string = file.area
  for (const next of file.path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create })
    name = next
  }
  return { folder, name }
}

export async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null
    }
    throw error
  }
}

/** Makes a new file's folders. Like a phone, it refuses a file that exists. */
export async function makeRoomFor(file: AppFile) {
  const { folder, name } = await locate(file, { create: true })
  if (await unlessMissing(folder.getFileHandle(name))) {
    throw new Error(`${file.area}/${file.path} already exists`)
  }
  return { folder, name }
}

export async function handleOf(file: AppFile): Promise<FileSystemFileHandle> {
  const { folder, name } = await locate(file)
  return folder.getFileHandle(name)
}

export async function readBlob(file: AnyFile): Promise<Blob> {
  return file.area === 'picked'
    ? (await fetch(file.uri)).blob()
    : (await handleOf(file)).getFile()
}

export async function createFile(
  file: AppFile,
): Promise<FileSystemWritableFileStream> {
  const { folder, name } = await makeRoomFor(file)
  const handle = await folder.getFileHandle(name, { create: true })
  return handle.createWritable()
}

export async function writeBlob(file: AppFile, blob: Blob): Promise<void> {
  const stream = await createFile(file)
  await stream.write(blob)
  await stream.close()
}
