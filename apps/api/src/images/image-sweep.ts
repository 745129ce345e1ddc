import { and, eq, lt, not, sql } from 'drizzle-orm'
import type { Queries } from '../database/database'
import { images, records } from '../database/schema'

export const LONGEST_UPLOAD_MS = 6 * 60 * 60 * 1000

/** The original that a row of `records` keeps from the sweep: its own, or else the one before. */
export const keptOriginal = sql`coalesce(
  (select own.sha256 from ${images} as own
   where own.space_id = ${records.spaceId} and own.sha256 = ${records.sha256} and own.verified),
  ${records.previousSha256}
)`

export async function removeUnnamedImages(tx: Queries, spaceId: string) {
  const inSpace = eq(images.spaceId, spaceId)
  await tx.execute(sql`
    delete from ${images} where ${inSpace} and verified and sha256 = any(array(
      select sha256 from ${images} where ${inSpace}
      except
      select ${keptOriginal} from ${records}
      where space_id = ${spaceId} and entity = 'cardImage'
    ))`)

  // An upload clears up after itself, unless its instance or the database died.
  const abandonedBefore = new Date(Date.now() - LONGEST_UPLOAD_MS)
  await tx
    .delete(images)
    .where(
      and(inSpace, not(images.verified), lt(images.startedAt, abandonedBefore)),
    )
}
