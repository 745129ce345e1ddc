import { count, eq, sql } from 'drizzle-orm'
import type { Storage } from './storage'
import { originals } from './tables'

export interface StorageUsed {
  pictureCount: number
  originalBytes: number
  thumbnailBytes: number
  databaseBytes: number
}

export async function measureStorageUsed(
  storage: Storage,
): Promise<StorageUsed> {
  const [used] = await storage.read((db) =>
    db
      .select({
        pictureCount: count(),
        originalBytes: sql<number>`total(${originals.byteSize})`,
        thumbnailBytes: sql<number>`total(${originals.thumbByteSize})`,
        databaseBytes: sql<number>`(select page_count * page_size from pragma_page_count, pragma_page_size)`,
      })
      .from(originals)
      .where(eq(originals.damaged, false)),
  )
  // An aggregate always gives one row.
  return used as StorageUsed
}
