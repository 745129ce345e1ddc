import { ConsoleLogger } from '@nestjs/common'
import {
  createScratchDatabase,
  queryOnce,
} from '../../../../test/scratch-database'
import { until } from './calls'
import { startTestServer } from './test-server'

/** The tables that hold a space. */
export const TABLES = [
  'spaces',
  'devices',
  'pairing_codes',
  'records',
  'images',
  'image_chunks',
]

/** Gives each test of a file an empty database, and closes what the test started. */
export function setUpFixture() {
  let database
  const closers = []
  const fixture = {
    databaseUrl: '',
    /** Every warning and error that the servers logged. */
    log: [],
    afterTest: (close) => closers.push(close),
    query: (statement) => queryOnce(database.url, statement),
    async count(from) {
      const [{ count }] = await fixture.query(`select count(*) from ${from}`)
      return Number(count)
    },
    untilCount: (from, wanted) =>
      until(async () => (await fixture.count(from)) === wanted),
    async serve(environment = {}) {
      const server = await startTestServer(database.url, environment)
      fixture.afterTest(server.close)
      return server
    },
  }

  beforeAll(async () => {
    database = await createScratchDatabase()
    fixture.databaseUrl = database.url
    for (const level of ['warn', 'error']) {
      jest
        .spyOn(ConsoleLogger.prototype, level)
        .mockImplementation((...parts) => fixture.log.push(parts.join(' ')))
    }
  })
  afterEach(async () => {
    for (const close of closers.splice(0).reverse()) await close()
    fixture.log.length = 0
    if (!database) return
    await fixture.query(
      `drop schema if exists drizzle cascade;
       drop table if exists ${TABLES.join()}, rate_counts`,
    )
  })
  afterAll(() => database?.drop())
  return fixture
}
