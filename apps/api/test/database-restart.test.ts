import { randomBytes } from 'node:crypto'
import request from 'supertest'
import {
  MIB,
  aCard,
  expectDownload,
  refusalOf,
  startSpace,
} from './support/calls'
import { openDatabaseLine } from './support/database-line'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()
let line, server, a

beforeEach(async () => {
  line = await openDatabaseLine(fixture.databaseUrl)
  fixture.afterTest(line.close)
  server = await fixture.serve({ DATABASE_URL: line.url })
  a = await startSpace(server.url)
})

describe('while the database restarts, the server', () => {
  it('answers 503 without unpairing anyone, and then carries on', async () => {
    const [before, after] = [aCard(), aCard()]
    await a.push([before]).expect(200)

    line.cut()
    await request(server.url).get('/health').expect(503)
    expect(await refusalOf(a.push([after]))).toBe('503 undefined')
    await server.sweep()

    line.mend()
    await request(server.url).get('/health').expect(200, { status: 'ok' })
    await a.push([after]).expect(200)
    expect((await a.pull()).body.records).toEqual([before, after])
  })

  it.each(['begin', 'update "spaces"'])(
    'keeps no half of a push cut off at %s, and loses no connection to it',
    async (statement) => {
      // More times than the pool has connections.
      for (let times = 0; times < 12; times++) {
        line.cutAt(statement)
        await a.push([aCard()]).expect(503)
        line.mend()
      }
      const card = aCard()
      await a.push([card]).expect(200)
      expect((await a.pull()).body.records).toEqual([card])
    },
  )

  it('fails an upload under way, and takes it again afterwards', async () => {
    const picture = randomBytes(3 * MIB)
    const upload = a.beginUpload(picture, MIB)
    await fixture.untilCount('image_chunks', 1)
    line.cut()
    expect(await upload.finish()).toBe(503)

    line.mend()
    await a.download(picture).expect(404)
    await a.upload(picture).expect(200)
    await expectDownload(a, picture)
  })
})
