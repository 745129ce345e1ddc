import { randomBytes, randomInt, randomUUID } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import {
  type Invitation,
  type Membership,
  type NewDevice,
  type NewSpace,
  PAIRING_CODE_LIFETIME_MS,
  makePairingCode,
  readPairingCode,
} from '@tornleaf/schemas'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { ADVISORY_LOCKS, Database, type Queries } from '../database/database'
import { devices, pairingCodes, spaces } from '../database/schema'
import { Refusal } from '../http/refusal'
import { SETTINGS, type Settings } from '../settings'
import { type Caller, isDevice } from './devices.service'
import { addressBucket, hashOf } from './hashes'
import { RateLimits } from './rate-limits'

async function admit(tx: Queries, spaceId: string, device: NewDevice) {
  const secret = randomBytes(32).toString('hex')
  const now = new Date()
  await tx.insert(devices).values({
    spaceId,
    id: device.deviceId,
    label: device.label,
    secretHash: hashOf(secret),
    pairedAt: now,
    lastSeenAt: now,
  })
  return secret
}

async function issueCode(tx: Queries, spaceId: string, deviceId: string) {
  const code = makePairingCode((limit) => randomInt(limit))
  const expiresAt = new Date(Date.now() + PAIRING_CODE_LIFETIME_MS)
  await tx
    .insert(pairingCodes)
    .values({ codeHash: hashOf(code), spaceId, deviceId, expiresAt })
  return code
}

@Injectable()
export class PairingService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimits,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async startSpace(device: NewDevice, address?: string): Promise<NewSpace> {
    const bucket = addressBucket(address)
    await this.rateLimits.spend('newSpacesPerAddress', bucket)

    const started = await this.database.transaction(async (tx) => {
      await tx.execute(
        sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.newSpace})`,
      )
      if ((await tx.$count(spaces)) >= this.settings.limits.spaces) return null
      const spaceId = randomUUID()
      const generation = randomUUID()
      await tx.insert(spaces).values({ id: spaceId, generation })
      const secret = await admit(tx, spaceId, device)
      const code = await issueCode(tx, spaceId, device.deviceId)
      return { spaceId, secret, generation, code }
    })
    if (started) return started

    await this.rateLimits.refund('newSpacesPerAddress', bucket)
    throw new Refusal('serverFull')
  }

  invite({ spaceId, deviceId }: Caller): Promise<Invitation> {
    return this.database.withSpaceLocked(spaceId, async (tx) => ({
      code: await issueCode(tx, spaceId, deviceId),
    }))
  }

  async join(
    typedCode: string,
    device: NewDevice,
    address?: string,
  ): Promise<Membership> {
    // A try is paid for first, or guesses sent all at once would pass the limit.
    const bucket = addressBucket(address)
    await this.rateLimits.spend('wrongCodesPerAddress', bucket)
    const isGoodCode = and(
      eq(pairingCodes.codeHash, hashOf(readPairingCode(typedCode) ?? '')),
      gt(pairingCodes.expiresAt, new Date()),
    )
    const [issued] = await this.database.queries
      .select()
      .from(pairingCodes)
      .where(isGoodCode)
    if (!issued) throw new Refusal('wrongCode')
    await this.rateLimits.refund('wrongCodesPerAddress', bucket)

    const { spaceId } = issued
    return this.database.withSpaceLocked(spaceId, async (tx, space) => {
      const used = await tx.delete(pairingCodes).where(isGoodCode)
      if (!used.rowCount) throw new Refusal('wrongCode')

      await tx.delete(devices).where(isDevice(spaceId, device.deviceId))
      const others = await tx.$count(devices, eq(devices.spaceId, spaceId))
      if (others >= this.settings.limits.spaceDevices) {
        throw new Refusal('tooManyDevices')
      }
      const secret = await admit(tx, spaceId, device)
      return { spaceId, secret, generation: space.generation }
    })
  }

  async forgetExpired() {
    await this.rateLimits.forgetExpired()
    await this.database.queries
      .delete(pairingCodes)
      .where(lte(pairingCodes.expiresAt, new Date()))
  }
}
