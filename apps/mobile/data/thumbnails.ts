import { eq } from 'drizzle-orm'
import { FORMAT_TRAITS, fitLongEdge } from '@/lib/image-formats'
import type { AppFile } from '@/lib/services'
import type { PictureFacts } from './originals'
import type { Storage } from './storage'
import { storedFile } from './stored-files'
import { cardImages, originals } from './tables'
import { discardTemporary, incomingFile } from './temporary-files'

const THUMBNAIL_LONG_EDGE = 400

export interface NewThumbnail {
  incoming: AppFile
  path: string
  byteSize: number | null
}

/** Null when this device cannot scale the picture. Its tile is then drawn from the original. */
export async function makeThumbnail(
  storage: Storage,
  original: AppFile,
  picture: PictureFacts,
): Promise<NewThumbnail | null> {
  // Any format but JPEG may be transparent.
  const encoding = picture.format === 'jpg' ? 'jpg' : 'webp'
  const incoming = incomingFile(storage, encoding)
  try {
    await storage.pictures.writeScaledCopy(original, incoming, {
      ...fitLongEdge(picture, THUMBNAIL_LONG_EDGE),
      encoding,
      mayBeAnimated: FORMAT_TRAITS[picture.format].mayBeAnimated,
    })
    return {
      incoming,
      path: `thumbnails/${picture.sha256}.${encoding}`,
      byteSize: await storage.files.size(incoming),
    }
  } catch {
    await discardTemporary(storage.files, incoming)
    return null
  }
}

export async function placeThumbnail(
  { files }: Storage,
  { incoming, path }: NewThumbnail,
): Promise<void> {
  await files.remove(storedFile(path))
  await files.move(incoming, storedFile(path))
}

/** For a thumbnail that is missing or will not draw. Tells whether there is a new one. */
export function rebuildThumbnail(
  storage: Storage,
  sha256: string,
): Promise<boolean> {
  return storage.changeFiles(async () => {
    const held = await storage.read((db) =>
      db
        .select({ path: originals.originalPath, picture: cardImages })
        .from(originals)
        .innerJoin(cardImages, eq(cardImages.sha256, originals.sha256))
        .where(eq(originals.sha256, sha256))
        .limit(1)
        .get(),
    )
    const thumbnail =
      held &&
      (await makeThumbnail(storage, storedFile(held.path), held.picture))
    if (!thumbnail) return false
    await placeThumbnail(storage, thumbnail)
    await storage.write(({ db }) =>
      db
        .update(originals)
        .set({ thumbPath: thumbnail.path, thumbByteSize: thumbnail.byteSize })
        .where(eq(originals.sha256, sha256)),
    )
    return true
  })
}
