import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common'
import { Cron, CronExpression } from '@nestjs/schedule'
import { eq, sql } from 'drizzle-orm'
import { Database, type Queries } from '../database/database'
import { images, records, spaces } from '../database/schema'
import { describeFailure } from '../failures'
import { Refusal } from '../http/refusal'
import { removeUnnamedImages } from '../images/image-sweep'
import { DevicesService } from '../pairing/devices.service'
import { PairingService } from '../pairing/pairing.service'
import { purgeRecords } from './record-sweep'

async function recount(tx: Queries, spaceId: string) {
  const bytesIn = (table: typeof records | typeof images) =>
    sql`(select coalesce(sum(byte_size), 0) from ${table} where space_id = ${spaceId})`
  await tx
    .update(spaces)
    .set({
      recordCount: tx.$count(records, eq(records.spaceId, spaceId)),
      usedBytes: sql`${bytesIn(records)} + ${bytesIn(images)}`,
    })
    .where(eq(spaces.id, spaceId))
}

/** Every instance sweeps. The second to take a space's lock finds nothing left to do. */
@Injectable()
export class SweepService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger('Sweep')
  private latest = Promise.resolve()
  private stopping = false

  constructor(
    private readonly database: Database,
    private readonly pairing: PairingService,
    private readonly devices: DevicesService,
  ) {}

  /** Also at start, for a server that is never running at night. */
  onApplicationBootstrap() {
    void this.sweep()
  }

  async onModuleDestroy() {
    this.stopping = true
    await this.latest
  }

  @Cron(CronExpression.EVERY_DAY_AT_4AM, { name: 'sweep', utcOffset: 0 })
  sweep(): Promise<void> {
    this.latest = this.latest
      .then(() => this.sweepEverySpace())
      .catch((error) => this.report(error))
    return this.latest
  }

  private async sweepEverySpace() {
    await this.pairing.forgetExpired()
    // The joins below are slow on a space that the planner's statistics lack.
    await this.database.queries.execute(sql`analyze (skip_locked) ${records}`)
    for (const { id } of await this.database.queries.select().from(spaces)) {
      if (this.stopping) return
      await this.sweepSpace(id).catch((error) => this.report(error))
    }
  }

  private async sweepSpace(spaceId: string) {
    await this.database.withSpaceLocked(spaceId, async (tx) => {
      await purgeRecords(tx, spaceId)
      await removeUnnamedImages(tx, spaceId)
      await recount(tx, spaceId)
    })
    await this.devices.eraseIfAbandoned(spaceId)
  }

  private report(error: unknown) {
    // A refusal here only means that the space was erased meanwhile.
    if (!(error instanceof Refusal)) this.logger.error(describeFailure(error))
  }
}
