import { DEFAULT_SERVER_LIMITS } from '@tornleaf/schemas'
import { createHttpSyncServer } from '@/sync/http-sync-server'
import { stopTheClock } from '../../apps/api/test/support/stopped-clock'
import {
  type TestServer,
  startTestServer,
} from '../../apps/api/test/support/test-server'
import {
  type ScratchDatabase,
  createScratchDatabase,
  queryOnce,
} from '../scratch-database'
import { createMemorySyncServer } from '../stand-ins/memory-sync-server'
import { createNodeNetwork } from '../stand-ins/node-network'
import { removeTestDecks } from '../stand-ins/test-deck'
import { imagesContract } from './contract/images'
import { limitsContract } from './contract/limits'
import { pairingContract } from './contract/pairing'
import { recordsContract } from './contract/records'
import { type Disk, type Subject, createDisk } from './contract/subject'
import { sweepContract } from './contract/sweep'

function contract(open: (disk: Disk) => Promise<Subject>) {
  let subject: Subject
  stopTheClock()
  beforeEach(async () => {
    subject = await open(createDisk())
  })
  afterEach(removeTestDecks)

  describe('pairing', () => pairingContract(() => subject))
  describe('records', () => recordsContract(() => subject))
  describe('images', () => imagesContract(() => subject))
  describe('limits', () => limitsContract(() => subject))
  describe('the sweep', () => sweepContract(() => subject))
}

describe('the stand-in', () => {
  contract(async (disk) => {
    const { connect, limits, sweep } = createMemorySyncServer()
    return { server: connect(disk.files), limits, sweep, disk }
  })
})

describe('the real server through the HTTP client', () => {
  let database: ScratchDatabase
  let running: TestServer
  beforeAll(async () => {
    database = await createScratchDatabase()
    running = await startTestServer(database.url)
  })
  afterAll(async () => {
    await running?.close()
    await database?.drop()
  })

  contract(async (disk) => {
    await queryOnce(database.url, 'delete from spaces; delete from rate_counts')
    return {
      server: createHttpSyncServer(createNodeNetwork(disk.files), running.url),
      limits: Object.assign(running.limits, DEFAULT_SERVER_LIMITS),
      sweep: running.sweep,
      disk,
    }
  })
})
