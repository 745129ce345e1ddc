import { Controller, Get } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import { Database } from '../database/database'
import { OpenToUnpaired } from '../pairing/device.guard'

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @OpenToUnpaired()
  async check() {
    await this.database.queries.execute(sql`select 1`)
    return { status: 'ok' }
  }
}
