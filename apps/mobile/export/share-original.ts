import type { Card } from '@/data/card-reads'
import { storedFile } from '@/data/stored-files'
import { scratchFile } from '@/data/temporary-files'
import { UserError } from '@/lib/errors'
import { safeFileName } from '@/lib/file-names'
import { FORMAT_TRAITS } from '@/lib/image-formats'
import type { Services } from '@/lib/services'

/** Shares a copy, so that the file bears the card's name and no other app can touch the original. */
export async function shareOriginal(
  services: Pick<Services, 'files' | 'crypto' | 'shareSheet'>,
  { name, image, files: held }: Card,
): Promise<void> {
  const { files, shareSheet } = services
  const original = held && storedFile(held.originalPath)
  if (!image || !original || (await files.size(original)) === null) {
    throw new UserError(
      'This card’s picture is not on this device. Let it sync, restore a backup, or choose Edit and replace it.',
    )
  }
  const copy = scratchFile(
    services,
    `${safeFileName(name, 'Card')}.${image.format}`,
  )
  await files.copy(original, copy)
  await shareSheet.open(copy, {
    mimeType: FORMAT_TRAITS[image.format].mimeType,
  })
}
