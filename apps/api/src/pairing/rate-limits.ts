import { Inject, Injectable } from '@nestjs/common'
import { RATES, type Rate } from '@tornleaf/schemas'
import { lt } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { Database } from '../database/database'
import { rateCounts } from '../database/schema'
import { Refusal } from '../http/refusal'
import { SETTINGS, type Settings } from '../settings'

/** Counted in the database, so that a limit holds across instances and restarts. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async spend(rate: Rate, who: string) {
    try {
      await this.limiter(rate).consume(who)
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error
      throw new Refusal(RATES[rate].reason, {
        retryAfterMs: error.msBeforeNext,
      })
    }
  }

  async refund(rate: Rate, who: string) {
    await this.limiter(rate).reward(who)
  }

  async forgetExpired() {
    await this.database.queries
      .delete(rateCounts)
      .where(lt(rateCounts.expire, Date.now()))
  }

  private limiter(rate: Rate) {
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: 'rate_counts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rate,
      points: this.settings.limits[rate],
      duration: RATES[rate].seconds,
    })
  }
}
