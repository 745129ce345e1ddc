import { and, eq, isNotNull, notExists, exists, or, sql } from 'drizzle-orm'
import { noop } from 'es-toolkit/function'
import type { Db } from './database'
import { isAmong } from './sql'
import type { Storage } from './storage'
import { storedFile } from './stored-files'
import { cardImages, filesToSweep, originals } from './tables'

export async function markForSweep(db: Db, paths: string[]): Promise<void> {
  await db.run(
    sql`insert or ignore into ${filesToSweep} select value from json_each(${JSON.stringify(paths)})`,
  )
}

export async function unmarkForSweep(db: Db, paths: string[]): Promise<void> {
  await db.delete(filesToSweep).where(isAmong(filesToSweep.path, paths))
}

/** Marks for removal the originals that this device took in and no image record names any more. */
export async function releaseUnnamedOriginals(db: Db): Promise<void> {
  const namedBy = db
    .select({ id: cardImages.id })
    .from(cardImages)
    .where(
      or(
        eq(cardImages.sha256, originals.sha256),
        eq(cardImages.previousSha256, originals.sha256),
      ),
    )
  const released = await db
    .delete(originals)
    .where(notExists(namedBy))
    .returning()
  const paths = released.flatMap(({ originalPath, thumbPath }) =>
    thumbPath ? [originalPath, thumbPath] : [originalPath],
  )
  await markForSweep(db, paths)
}

/** Lets go of each replaced original whose successor is now here, whole. */
export async function releaseReplacedOriginals(db: Db): Promise<void> {
  const successor = db
    .select({ sha256: originals.sha256 })
    .from(originals)
    .where(
      and(
        eq(originals.sha256, cardImages.sha256),
        eq(originals.damaged, false),
      ),
    )
  const settled = await db
    .update(cardImages)
    .set({ previousSha256: null })
    .where(and(isNotNull(cardImages.previousSha256), exists(successor)))
    .returning({ id: cardImages.id })
  if (settled.length > 0) await releaseUnnamedOriginals(db)
}

async function removeMarkedFiles(storage: Storage): Promise<void> {
  const marked = await storage.read((db) =>
    db
      .select({ path: filesToSweep.path, usedBy: originals.sha256 })
      .from(filesToSweep)
      .leftJoin(
        originals,
        or(
          eq(originals.originalPath, filesToSweep.path),
          eq(originals.thumbPath, filesToSweep.path),
        ),
      ),
  )
  if (marked.length === 0) return
  for (const { path, usedBy } of marked) {
    if (usedBy === null) await storage.files.remove(storedFile(path))
  }
  const paths = marked.map(({ path }) => path)
  await storage.write(({ db }) => unmarkForSweep(db, paths), { quiet: true })
}

/** Never rejects: a file that will not go stays marked for the next sweep. */
export async function sweepFiles(storage: Storage): Promise<void> {
  // A backup has the files for minutes, so a turn is asked for only when there is work.
  const marked = await storage
    .read((db) => db.$count(filesToSweep))
    .catch(() => 0)
  if (marked > 0)
    await storage.changeFiles(() => removeMarkedFiles(storage)).catch(noop)
}
