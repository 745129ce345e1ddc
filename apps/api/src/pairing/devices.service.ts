import { Injectable } from '@nestjs/common'
import type { Credentials, PairedDevice } from '@tornleaf/schemas'
import { and, eq, notExists } from 'drizzle-orm'
import { Database } from '../database/database'
import { devices, spaces } from '../database/schema'
import { Refusal } from '../http/refusal'
import { hashOf } from './hashes'
import { RateLimits } from './rate-limits'

export interface Caller {
  spaceId: string
  deviceId: string
  generation: string
}

const LAST_SEEN_STEP_MS = 60_000

export function isDevice(spaceId: string, deviceId: string) {
  return and(eq(devices.spaceId, spaceId), eq(devices.id, deviceId))
}

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimits,
  ) {}

  async authenticate({ spaceId, secret }: Credentials): Promise<Caller> {
    const [found] = await this.database.queries
      .select({
        deviceId: devices.id,
        lastSeenAt: devices.lastSeenAt,
        generation: spaces.generation,
      })
      .from(devices)
      .innerJoin(spaces, eq(spaces.id, devices.spaceId))
      .where(
        and(eq(spaces.id, spaceId), eq(devices.secretHash, hashOf(secret))),
      )
    if (!found) throw new Refusal('notPaired')

    const { deviceId, lastSeenAt, generation } = found
    await this.rateLimits.spend('requestsPerDevice', hashOf(spaceId + deviceId))
    if (Date.now() - lastSeenAt.getTime() >= LAST_SEEN_STEP_MS) {
      await this.database.queries
        .update(devices)
        .set({ lastSeenAt: new Date() })
        .where(isDevice(spaceId, deviceId))
    }
    return { spaceId, deviceId, generation }
  }

  async list(spaceId: string): Promise<PairedDevice[]> {
    const rows = await this.database.queries
      .select()
      .from(devices)
      .where(eq(devices.spaceId, spaceId))
      .orderBy(devices.pairedAt)
    return rows.map(({ id, label, pairedAt, lastSeenAt }) => ({
      deviceId: id,
      label,
      pairedAt: pairedAt.toISOString(),
      lastSeenAt: lastSeenAt.toISOString(),
    }))
  }

  async remove(spaceId: string, deviceId: string) {
    const { rowCount } = await this.database.withSpaceLocked(spaceId, (tx) =>
      tx.delete(devices).where(isDevice(spaceId, deviceId)),
    )
    if (!rowCount) throw new Refusal('noSuchDevice')
    await this.eraseIfAbandoned(spaceId)
  }

  /** Shuts every device out first, because removing gigabytes takes a while. */
  async eraseSpace(spaceId: string) {
    await this.database.withSpaceLocked(spaceId, (tx) =>
      tx.delete(devices).where(eq(devices.spaceId, spaceId)),
    )
    await this.eraseIfAbandoned(spaceId)
  }

  /** Nobody can ever reach a space that has no device. */
  async eraseIfAbandoned(spaceId: string) {
    const { queries } = this.database
    const paired = queries
      .select()
      .from(devices)
      .where(eq(devices.spaceId, spaceId))
    await queries
      .delete(spaces)
      .where(and(eq(spaces.id, spaceId), notExists(paired)))
  }
}
