import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { Database } from '../database/database'
import { imageChunks, images } from '../database/schema'
import { Refusal } from '../http/refusal'
import { CHUNK_BYTES } from './chunks'

export type Image = Pick<
  typeof images.$inferSelect,
  'spaceId' | 'id' | 'sha256' | 'byteSize'
>

export function isHeldImage(spaceId: string, sha256: string) {
  return and(
    eq(images.spaceId, spaceId),
    eq(images.sha256, sha256),
    eq(images.verified, true),
  )
}

class MissingChunk extends Error {}

@Injectable()
export class ImagesService {
  constructor(private readonly database: Database) {}

  async find(spaceId: string, sha256: string): Promise<Image> {
    const [image] = await this.database.queries
      .select()
      .from(images)
      .where(isHeldImage(spaceId, sha256))
    if (!image) throw new Refusal('noSuchImage')
    return image
  }

  /** One short query for each chunk, so a slow reader holds no connection. */
  async *read({ spaceId, sha256, id, byteSize }: Image) {
    for (let position = 0; position * CHUNK_BYTES < byteSize; position++) {
      const [chunk] = await this.database.queries
        .select({ bytes: imageChunks.bytes })
        .from(imageChunks)
        .where(
          and(
            eq(imageChunks.spaceId, spaceId),
            eq(imageChunks.sha256, sha256),
            eq(imageChunks.imageId, id),
            eq(imageChunks.position, position),
          ),
        )
      if (!chunk) throw new MissingChunk()
      yield chunk.bytes
    }
  }
}
