import { createHash, randomUUID } from 'node:crypto'
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common'
import { MAX_ORIGINAL_BYTES } from '@tornleaf/schemas'
import { and, eq, not } from 'drizzle-orm'
import { Database } from '../database/database'
import { imageChunks, images, spaces } from '../database/schema'
import { Refusal } from '../http/refusal'
import { SETTINGS, type Settings } from '../settings'
import { inChunks } from './chunks'
import { type Image, isHeldImage } from './images.service'

function isUnverified({ spaceId, sha256, id }: Image) {
  return and(
    eq(images.spaceId, spaceId),
    eq(images.sha256, sha256),
    eq(images.id, id),
    not(images.verified),
  )
}

/**
 * An upload takes the space's lock for a moment at each end. While its bytes
 * arrive it holds neither the lock nor a connection, however slow it is.
 */
@Injectable()
export class UploadsService implements OnApplicationShutdown {
  private readonly underWay = new Set<Promise<void>>()

  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async upload(claim: Omit<Image, 'id'>, body: AsyncIterable<Buffer>) {
    if (claim.byteSize > MAX_ORIGINAL_BYTES) throw new Refusal('imageTooLarge')
    const upload = this.receive({ ...claim, id: randomUUID() }, body)
    this.underWay.add(upload)
    await upload.finally(() => this.underWay.delete(upload))
  }

  /** Lets uploads that the shutdown cut off clear up before the database closes. */
  async onApplicationShutdown() {
    await Promise.allSettled(this.underWay)
  }

  private async receive(image: Image, body: AsyncIterable<Buffer>) {
    const { spaceId, sha256, id: imageId } = image
    const isNew = await this.reserve(image)
    let kept = false
    try {
      const hash = createHash('sha256')
      let position = 0
      for await (const bytes of inChunks(body)) {
        hash.update(bytes)
        if (!isNew) continue
        await this.database.queries
          .insert(imageChunks)
          .values({ spaceId, sha256, imageId, position: position++, bytes })
      }
      if (hash.digest('hex') !== sha256) throw new Refusal('wrongHash')
      kept = isNew && (await this.keep(image))
    } finally {
      if (isNew && !kept) await this.discard(image)
    }
  }

  /** Counts the bytes before they come, so that uploads side by side cannot overfill a space. */
  private reserve(image: Image): Promise<boolean> {
    const { spaceId, sha256, byteSize } = image
    return this.database.withSpaceLocked(spaceId, async (tx, space) => {
      if (await tx.$count(images, isHeldImage(spaceId, sha256))) return false
      const usedBytes = space.usedBytes + byteSize
      if (usedBytes > this.settings.limits.spaceBytes) {
        throw new Refusal('spaceFull')
      }
      await tx.insert(images).values({ ...image, startedAt: new Date() })
      await tx.update(spaces).set({ usedBytes }).where(eq(spaces.id, spaceId))
      return true
    })
  }

  /** False if another upload of the same picture finished first. */
  private keep(image: Image): Promise<boolean> {
    const { spaceId, sha256 } = image
    return this.database.withSpaceLocked(spaceId, async (tx) => {
      if (await tx.$count(images, isHeldImage(spaceId, sha256))) return false
      const { rowCount } = await tx
        .update(images)
        .set({ verified: true })
        .where(isUnverified(image))
      if (!rowCount) throw new Error('The upload was swept while it ran')
      return true
    })
  }

  private discard(image: Image): Promise<void> {
    return this.database.withSpaceLocked(image.spaceId, async (tx, space) => {
      const { rowCount } = await tx.delete(images).where(isUnverified(image))
      if (!rowCount) return
      await tx
        .update(spaces)
        .set({ usedBytes: space.usedBytes - image.byteSize })
        .where(eq(spaces.id, space.id))
    })
  }
}
