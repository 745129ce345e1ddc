import type { Payload } from '@tornleaf/schemas'
import { UserError } from '@/lib/errors'
import type { AppFile } from '@/lib/services'
import type { Db, Transaction } from './database'
import {
  markForSweep,
  releaseReplacedOriginals,
  sweepFiles,
  unmarkForSweep,
} from './file-sweep'
import type { Storage } from './storage'
import { conditionOf, storedFile } from './stored-files'
import { originals } from './tables'
import { discardTemporary, incomingFile } from './temporary-files'
import { type NewThumbnail, makeThumbnail, placeThumbnail } from './thumbnails'

export type PictureFacts = Omit<Payload<'cardImage'>, 'imageId'>

export class PictureMismatchError extends UserError {
  constructor() {
    super(
      'The copy of this picture did not match the original, so it was not kept. Please try again.',
    )
  }
}

const originalPathOf = ({ sha256, format }: PictureFacts) =>
  `originals/${sha256}.${format}`

/** For a picture that should have come and did not, so that it shows as missing and not as syncing. */
export async function recordAsMissing(
  db: Db,
  picture: PictureFacts,
): Promise<void> {
  await db
    .insert(originals)
    .values({
      sha256: picture.sha256,
      byteSize: picture.byteSize,
      originalPath: originalPathOf(picture),
      damaged: true,
      uploadState: 'pending',
    })
    .onConflictDoNothing()
}

interface Arrival {
  picture: PictureFacts
  /** Copies, downloads or unpacks the picture's bytes into a new file. */
  deliver: (to: AppFile) => Promise<void>
  /** Records to commit together with the picture. */
  commit?: (tx: Transaction) => Promise<void>
}

/**
 * The one way in for an original: deliver, check, make the thumbnail, and only
 * then commit. A stop at any step leaves the old state or the new one, whole.
 * It also mends a stored copy that is missing or damaged.
 */
export async function keepOriginal(
  storage: Storage,
  arrival: Arrival,
): Promise<void> {
  const { picture } = arrival
  const incoming = incomingFile(storage, picture.format)
  let scaling: Promise<NewThumbnail | null> | undefined
  try {
    await arrival.deliver(incoming)
    // Begun first, since a phone decodes off the JavaScript thread while the copy is hashed.
    scaling = makeThumbnail(storage, incoming, picture)
    if ((await conditionOf(storage, incoming, picture)) !== 'whole')
      throw new PictureMismatchError()
    const thumbnail = await scaling
    await storage.changeFiles(() =>
      placeAndCommit(storage, arrival, incoming, thumbnail),
    )
  } catch (error) {
    const thumbnail = await scaling
    await discardTemporary(
      storage.files,
      incoming,
      ...(thumbnail ? [thumbnail.incoming] : []),
    )
    throw error
  } finally {
    await sweepFiles(storage)
  }
}

async function placeAndCommit(
  storage: Storage,
  { picture, commit }: Arrival,
  incoming: AppFile,
  thumbnail: NewThumbnail | null,
): Promise<void> {
  const { sha256, byteSize } = picture
  const original = storedFile(originalPathOf(picture))
  const thumbPaths = thumbnail ? [thumbnail.path] : []
  const paths = [original.path, ...thumbPaths]
  const condition = await conditionOf(storage, original, picture)

  // A file that was here before is never marked: it may have outlived a lost database.
  await storage.write(
    ({ db }) => markForSweep(db, condition === 'missing' ? paths : thumbPaths),
    { quiet: true },
  )
  if (condition === 'changed') await storage.files.remove(original)
  if (condition !== 'whole') await storage.files.move(incoming, original)
  else await storage.files.remove(incoming)
  if (thumbnail) await placeThumbnail(storage, thumbnail)

  await storage.write(async (tx) => {
    const row = {
      sha256,
      byteSize,
      uploadState: 'pending' as const,
      originalPath: original.path,
      thumbPath: thumbnail?.path,
      thumbByteSize: thumbnail?.byteSize,
      damaged: false,
    }
    await tx.db
      .insert(originals)
      .values(row)
      .onConflictDoUpdate({ target: originals.sha256, set: row })
    await unmarkForSweep(tx.db, paths)
    await commit?.(tx)
    await releaseReplacedOriginals(tx.db)
  })
}
