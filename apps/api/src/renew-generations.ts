import { sql } from 'drizzle-orm'
import { Database } from './database/database'
import { spaces } from './database/schema'
import { exitWith } from './failures'
import { readSettings } from './settings'

/** The last step of restoring a dump: every device then sends all that it has again. */
async function renewGenerations() {
  const database = await Database.open(readSettings(process.env).databaseUrl)
  const { rowCount } = await database.queries
    .update(spaces)
    .set({ generation: sql`gen_random_uuid()` })
  await database.pool.end()
  console.log(`Spaces renewed: ${rowCount}`)
}

renewGenerations().catch(exitWith('No generation was renewed'))
