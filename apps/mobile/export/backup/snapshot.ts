import { eq } from 'drizzle-orm'
import type { Db } from '@/data/database'
import { READING_IN_PROGRESS, readDraft } from '@/data/drafts'
import { allRecords } from '@/data/record-reads'
import { absenceOfPicture } from '@/data/sync-state'
import { cardImages, originals } from '@/data/tables'

/** Each original on this device that a card has, deleted cards included. */
export function heldPictures(db: Db) {
  const { sha256, originalPath, byteSize, damaged } = originals
  return db
    .select({
      sha256,
      originalPath,
      byteSize,
      damaged,
      format: cardImages.format,
    })
    .from(originals)
    .innerJoin(cardImages, eq(cardImages.sha256, sha256))
    .groupBy(sha256)
    .all()
}

export type HeldPicture = Awaited<ReturnType<typeof heldPictures>>[number]

export async function takeSnapshot(db: Db) {
  return {
    records: await allRecords(db),
    readingInProgress: await readDraft(db, READING_IN_PROGRESS),
    pictures: (await heldPictures(db)).filter(({ damaged }) => !damaged),
    absence: await absenceOfPicture(db),
  }
}

export type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>
