import type { ChangeRecord } from '@tornleaf/schemas'
import { and, desc, eq, inArray, not, or, sql } from 'drizzle-orm'
import type { Db } from './database'
import type { PictureFacts } from './originals'
import { isAmong, isWaiting } from './sql'
import { type SyncState, readSyncState } from './sync-state'
import { cardImages, originals, tombstones } from './tables'

// These conditions are on image records joined with their originals.

export const needsUpload = and(
  inArray(originals.uploadState, ['pending', 'failed']),
  eq(originals.damaged, false),
)

// The server may still send the image record of a card that is purged here.
export const needsDownload = sql`(coalesce(${originals.damaged}, 1) and not exists (
  select 1 from ${tombstones} where ${tombstones.id} = ${cardImages.id}))`

export interface PictureToMove {
  picture: PictureFacts
  /** Where the original is, if this device holds it whole. Otherwise it is to be downloaded. */
  uploadFrom: string | null
}

/** The newest goes first, so that a card just added does not wait for a whole deck. */
export async function nextPictureToMove(
  db: Db,
  ways: { up: boolean; down: boolean },
  exceptSha256s: string[],
): Promise<PictureToMove | null> {
  const { sha256, format, width, height, byteSize } = cardImages
  const [row] = await db
    .select({
      picture: { sha256, format, width, height, byteSize },
      path: originals.originalPath,
      damaged: originals.damaged,
    })
    .from(cardImages)
    .leftJoin(originals, eq(originals.sha256, sha256))
    .where(
      and(
        or(
          ways.down ? needsDownload : sql`false`,
          // The server sweeps away bytes that no record names, so the record goes first.
          ways.up ? and(needsUpload, not(isWaiting(cardImages))) : undefined,
        ),
        not(isAmong(sha256, exceptSha256s)),
      ),
    )
    .orderBy(desc(cardImages.updatedAt))
    .limit(1)
  return row
    ? { picture: row.picture, uploadFrom: row.damaged ? null : row.path }
    : null
}

/** Does nothing if a full resync began during the transfer. */
export async function setUploadState(
  db: Db,
  asked: SyncState,
  sha256: string,
  uploadState: 'uploaded' | 'failed',
): Promise<void> {
  if ((await readSyncState(db)).resyncs !== asked.resyncs) return
  await db
    .update(originals)
    .set({ uploadState })
    .where(eq(originals.sha256, sha256))
}

/** For new image records: the server may have swept their originals while no record named them. */
export async function offerOriginals(
  db: Db,
  records: ChangeRecord[],
): Promise<void> {
  const named = records.flatMap((record) =>
    record.entity === 'cardImage' ? record.payload.sha256 : [],
  )
  if (named.length === 0) return
  await db
    .update(originals)
    .set({ uploadState: 'pending' })
    .where(isAmong(originals.sha256, named))
}
