import { count, eq, sql } from 'drizzle-orm'
import type { Db } from './database'
import { RECORD_TABLES } from './record-reads'
import { isWaiting } from './sql'
import { needsDownload, needsUpload } from './sync-pictures'
import { cardImages, originals, tombstones } from './tables'

export interface Backlog {
  /** A card, its image record and its original are one change, as they are to the user. */
  changesWaiting: number
  picturesToCome: number
}

export async function countBacklog(db: Db): Promise<Backlog> {
  const withOriginal = eq(originals.sha256, cardImages.sha256)
  const waitingIds = [
    ...[...Object.values(RECORD_TABLES), tombstones].map(
      (table) =>
        sql`select ${table.id} from ${table} where ${isWaiting(table)}`,
    ),
    sql`select ${cardImages.id} from ${originals} join ${cardImages} on ${withOriginal} where ${needsUpload}`,
  ]
  const [changes] = await db
    .select({ total: count() })
    .from(sql`(${sql.join(waitingIds, sql` union `)})`)
  const [pictures] = await db
    .select({ total: count() })
    .from(cardImages)
    .leftJoin(originals, withOriginal)
    .where(needsDownload)
  return {
    changesWaiting: changes?.total ?? 0,
    picturesToCome: pictures?.total ?? 0,
  }
}
