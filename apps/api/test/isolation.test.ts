import { randomBytes } from 'node:crypto'
import { DAY_MS } from '@tornleaf/schemas'
import request from 'supertest'
import {
  aCard,
  aNote,
  anImage,
  deleted,
  deviceAt,
  edited,
  expectDownload,
  pair,
  refusalOf,
  sha256Of,
  startSpace,
} from './support/calls'
import { TABLES, setUpFixture } from './support/fixture'
import { moveClock, stopTheClock } from './support/stopped-clock'

const fixture = setUpFixture()
stopTheClock()

const picture = randomBytes(1000)
const card = aCard()
const image = anImage(card, picture)
const records = [card, image, aNote(card)]
let server, owner, neighbour

beforeEach(async () => {
  server = await fixture.serve()
  owner = await startSpace(server.url)
  neighbour = await startSpace(server.url)
  await owner.push(records).expect(200)
  await owner.upload(picture).expect(200)
})

async function expectOwnerUntouched() {
  expect((await owner.pull()).body).toMatchObject({
    records,
    generation: owner.generation,
  })
  await expectDownload(owner, picture)
}

describe('another space', () => {
  it('sees no record, image or device of the owner’s', async () => {
    expect((await neighbour.pull()).body.records).toEqual([])
    for (const method of ['get', 'head']) {
      const call = neighbour.call(method, `/images/${sha256Of(picture)}`)
      expect(await refusalOf(call)).toBe('404 noSuchImage')
    }
    const { body } = await neighbour.call('get', '/devices')
    expect(body.devices).toMatchObject([{ deviceId: neighbour.deviceId }])
  })

  it('keeps its own copy of the same ids and bytes, through a purge and a revival', async () => {
    await neighbour.push([card, image]).expect(200)
    await neighbour.upload(picture).expect(200)
    expect((await neighbour.pull()).body.records).toEqual([card, image])
    await expectDownload(neighbour, picture)

    await neighbour.push([deleted(card)]).expect(200)
    moveClock(30 * DAY_MS)
    await server.sweep()
    await neighbour.download(picture).expect(404)
    await neighbour.push([edited(edited(card))]).expect(200)
    await expectOwnerUntouched()
  })

  it('cannot unpair the owner’s device or use up its requests, even under its id', async () => {
    const path = `/devices/${owner.deviceId}`
    expect(await refusalOf(neighbour.call('delete', path))).toBe(
      '404 noSuchDevice',
    )

    moveClock(60_000)
    server.limits.requestsPerDevice = 2
    const namesake = await startSpace(server.url, owner.deviceId)
    await namesake.pull().expect(200)
    await namesake.call('delete', path).expect(200)
    await expectOwnerUntouched()
  })

  it('erases all of its own rows and none of the owner’s', async () => {
    await neighbour.push(records).expect(200)
    await neighbour.upload(picture).expect(200)
    await neighbour.call('delete', '/space').expect(200)
    await expectOwnerUntouched()
    await pair(server.url, 'join', { code: owner.code }).expect(200)

    for (const table of TABLES) {
      const rows = await fixture.query(`select * from ${table}`)
      expect(JSON.stringify(rows)).not.toContain(neighbour.spaceId)
    }
  })
})

it('refuses every call without the secret that goes with the space', async () => {
  const mismatched = deviceAt(server.url, {
    ...owner,
    secret: neighbour.secret,
  })
  const malformed = deviceAt(server.url, { ...owner, spaceId: 'mine' })
  for (const [method, path] of [
    ['get', '/devices'],
    ['delete', `/devices/${owner.deviceId}`],
    ['delete', '/space'],
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['head', `/images/${sha256Of(picture)}`],
    ['get', `/images/${sha256Of(picture)}`],
    ['put', `/images/${sha256Of(picture)}`],
  ]) {
    for (const call of [
      request(server.url)[method](path),
      mismatched.call(method, path),
      malformed.call(method, path),
    ]) {
      expect(await refusalOf(call)).toBe('401 notPaired')
    }
  }
  expect(await refusalOf(mismatched.call('post', '/pair/start'))).toBe(
    '401 notPaired',
  )
  await expectOwnerUntouched()
})
