import { noop } from 'es-toolkit/function'
import type { AppFile, Crypto, Files } from '@/lib/services'

// Beside the originals, so that taking a file in is a rename.
const INCOMING: AppFile = { area: 'documents', path: 'incoming' }
const SCRATCH: AppFile = { area: 'cache', path: 'scratch' }

/** Where a picture waits until it has been checked. */
export function incomingFile(
  { crypto }: { crypto: Crypto },
  extension: string,
): AppFile {
  return { ...INCOMING, path: `${INCOMING.path}/${crypto.uuid()}.${extension}` }
}

/** A new place for a file of this name, such as one to share. It lasts until the next start or backup. */
export function scratchFile(
  { crypto }: { crypto: Crypto },
  safeName: string,
): AppFile {
  return { ...SCRATCH, path: `${SCRATCH.path}/${crypto.uuid()}/${safeName}` }
}

/** Never rejects: what will not go now goes at the next start. */
export async function discardTemporary(
  files: Files,
  ...temporary: AppFile[]
): Promise<void> {
  await Promise.all(temporary.map((file) => files.remove(file).catch(noop)))
}

export function clearTemporaryFiles(files: Files): Promise<void> {
  return discardTemporary(files, INCOMING, SCRATCH)
}

export function clearScratchFiles(files: Files): Promise<void> {
  return discardTemporary(files, SCRATCH)
}
