import { MAX_ORIGINAL_BYTES } from '@tornleaf/schemas'
import { UserError } from '@/lib/errors'
import { formatOf } from '@/lib/image-formats'
import type { PickedFile } from '@/lib/services'
import type { PictureFacts } from './originals'
import type { Storage } from './storage'
import { readWholeFile } from './stored-files'

export interface PickedPicture extends PictureFacts {
  file: PickedFile
}

/** Reads a picked file without storing anything. A refusal names the file and its cause. */
export async function inspectPicked(
  { files, pictures, crypto }: Storage,
  file: PickedFile,
): Promise<PickedPicture> {
  const refusal = (reason: string, cause?: unknown) =>
    new UserError(`“${file.name}” ${reason}`, { cause })
  const refuseUnreadable = (cause?: unknown): never => {
    throw refusal(
      'could not be read. Check that it is still on this device, then choose it again.',
      cause,
    )
  }

  const size =
    (await files.size(file).catch(refuseUnreadable)) ?? refuseUnreadable()
  if (size === 0)
    throw refusal('is an empty file. Choose another copy of the picture.')
  if (size > MAX_ORIGINAL_BYTES) {
    throw refusal(
      `is over ${MAX_ORIGINAL_BYTES / 1024 ** 2} MB, the most that one picture can be. Choose a smaller scan.`,
    )
  }

  const bytes = await readWholeFile(files, file).catch(refuseUnreadable)
  const format = formatOf(bytes)
  if (!format)
    throw refusal(
      'is not a picture. Choose a photo or scan, such as a JPEG or PNG file.',
    )

  const [sha256, { width, height }] = await Promise.all([
    crypto.sha256(bytes),
    pictures.measure(file).catch((cause: unknown) => {
      throw refusal(
        'could not be opened as a picture. It is damaged, or in a format that this device cannot show.',
        cause,
      )
    }),
  ])
  return { file, sha256, format, width, height, byteSize: bytes.length }
}
