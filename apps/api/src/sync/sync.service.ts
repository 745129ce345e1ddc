import { randomUUID } from 'node:crypto'
import { Inject, Injectable } from '@nestjs/common'
import {
  MAX_BATCH_RECORDS,
  type PullPage,
  type PushResult,
  checkBatch,
  firstBatch,
  planPush,
} from '@tornleaf/schemas'
import { and, eq, gt } from 'drizzle-orm'
import { Database } from '../database/database'
import { records, spaces } from '../database/schema'
import { Refusal } from '../http/refusal'
import type { Caller } from '../pairing/devices.service'
import { SETTINGS, type Settings } from '../settings'
import { findHeld, writeRecords } from './record-store'

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async push(spaceId: string, inputs: unknown[]): Promise<PushResult> {
    if (inputs.length > MAX_BATCH_RECORDS) throw new Refusal('batchTooLarge')
    const batch = checkBatch(inputs)
    const incoming = batch.valid.map(({ record }) => record)
    const { limits } = this.settings

    return this.database.withSpaceLocked(spaceId, async (tx, space) => {
      const held = await findHeld(tx, spaceId, incoming)
      const plan = planPush(batch, space, held, limits, Date.now())
      const generation = plan.revived ? randomUUID() : space.generation
      if (plan.writes.length > 0) {
        await writeRecords(tx, spaceId, plan.writes)
        await tx
          .update(spaces)
          .set({ ...plan.tally, generation })
          .where(eq(spaces.id, spaceId))
      }
      return { accepted: plan.accepted, refused: plan.refused, generation }
    })
  }

  /** A page as JSON. The stored texts are joined as they are, with no parsing. */
  async pull({ spaceId, generation }: Caller, since?: string): Promise<string> {
    const changed = await this.database.queries
      .select({
        body: records.body,
        byteSize: records.byteSize,
        changedAt: records.changedAt,
      })
      .from(records)
      .where(
        and(
          eq(records.spaceId, spaceId),
          since ? gt(records.changedAt, Date.parse(since)) : undefined,
        ),
      )
      .orderBy(records.changedAt)
      .limit(MAX_BATCH_RECORDS + 1)

    const page = firstBatch(changed, (row) => row.byteSize)
    const last = page.at(-1)
    const rest: Omit<PullPage, 'records'> = {
      lastPulledAt: last
        ? new Date(last.changedAt).toISOString()
        : (since ?? null),
      more: page.length < changed.length,
      generation,
    }
    const list = page.map((row) => row.body).join(',')
    return `{"records":[${list}],${JSON.stringify(rest).slice(1)}`
  }
}
