import { aCard, several, startSpace } from './support/calls'
import { setUpFixture } from './support/fixture'
import { startTestServer } from './support/test-server'

const fixture = setUpFixture()
const RECORDS = 4000

async function fillAndRead(url) {
  const a = await startSpace(url)
  for (let sent = 0; sent < RECORDS; sent += 500) {
    await a.push(several(500, () => aCard())).expect(200)
  }
  for (let page = { more: true }; page.more;) {
    page = (await a.pull(page.lastPulledAt).expect(200)).body
  }
}

it('reads each row about twice in a first sync, though the planner knows nothing of the space', async () => {
  const server = await startTestServer(fixture.databaseUrl)
  try {
    await fixture.query('alter table records set (autovacuum_enabled = off)')
    await fillAndRead(server.url)
    await fixture.query('analyze records')
    await fillAndRead(server.url)
  } finally {
    // A connection reports what it read when it closes.
    await server.close()
  }
  await fixture.untilCount(
    `pg_stat_activity where datname = current_database() and backend_type = 'client backend'`,
    1,
  )

  const [{ read }] = await fixture.query(
    `select seq_tup_read + idx_tup_fetch as read from pg_stat_user_tables where relname = 'records'`,
  )
  expect(read / (2 * RECORDS)).toBeCloseTo(2, 0)
})
