import type { AnyFile, AppFile, Bytes, Files, Services } from '@/lib/services'

/** The file at a path that the database holds. */
export function storedFile(path: string): AppFile {
  return { area: 'documents', path }
}

export async function readWholeFile(
  files: Files,
  file: AnyFile,
): Promise<Bytes> {
  const reader = await files.openReader(file)
  try {
    return await reader.read(0, reader.size)
  } finally {
    await reader.close()
  }
}

export type FileCondition = 'whole' | 'missing' | 'changed'

export async function conditionOf(
  { files, crypto }: Pick<Services, 'files' | 'crypto'>,
  file: AppFile,
  expected: { sha256: string; byteSize: number },
): Promise<FileCondition> {
  const size = await files.size(file)
  if (size === null) return 'missing'
  if (size !== expected.byteSize) return 'changed'
  const sha256 = await crypto.sha256(await readWholeFile(files, file))
  return sha256 === expected.sha256 ? 'whole' : 'changed'
}
