import { SchedulerRegistry } from '@nestjs/schedule'
import { DAY_MS } from '@tornleaf/schemas'
import request from 'supertest'
import {
  aCard,
  deleted,
  deviceAt,
  pair,
  several,
  startSpace,
} from './support/calls'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()

async function twoInstances(environment) {
  const servers = await Promise.all(
    several(2, () => fixture.serve(environment)),
  )
  return (index) => servers[index % 2].url
}

async function tally(calls) {
  const counts = {}
  for (const { headers } of await Promise.all(calls)) {
    const outcome = headers['tornleaf-refusal'] ?? 'ok'
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}

it('migrates an empty database once when four instances start together', async () => {
  const servers = await Promise.all(several(4, () => fixture.serve()))
  for (const { url } of servers) await request(url).get('/health').expect(200)
  const applied = await fixture.query(
    'select count(*) from drizzle.__drizzle_migrations group by hash',
  )
  expect(new Set(applied.map(({ count }) => count))).toEqual(new Set(['1']))
})

it('loses no row to eight writers and three paging readers over two instances', async () => {
  const urlOf = await twoInstances({ MAX_REQUESTS_PER_DEVICE: '1000000' })
  const space = await startSpace(urlOf(0))
  const written = []
  let writing = true

  async function write(writer) {
    for (let round = 0; round < 25; round++) {
      const isLarge = round === writer * 3
      const cards = several(isLarge ? 500 : 1 + (round % 7), () => aCard())
      await deviceAt(urlOf(writer), space).push(cards).expect(200)
      written.push(...cards.map(({ id }) => id))
    }
  }
  async function read(reader) {
    const seen = []
    for (let turn = reader, since = null; ; turn++) {
      const wasWriting = writing
      const { body } = await deviceAt(urlOf(turn), space)
        .pull(since)
        .expect(200)
      seen.push(...body.records.map(({ id }) => id))
      since = body.lastPulledAt
      if (!wasWriting && !body.more) return seen
    }
  }

  const [readers] = await Promise.all([
    Promise.all(several(3, read)),
    Promise.all(several(8, write)).finally(() => (writing = false)),
  ])
  expect(written.length).toBeGreaterThan(4000)
  for (const seen of readers) expect(seen.sort()).toEqual(written.sort())
})

describe('two instances called at once', () => {
  it('allow ten wrong codes between them', async () => {
    const urlOf = await twoInstances()
    const tries = several(25, (n) =>
      pair(urlOf(n), 'join', { code: '00000-00000' }),
    )
    expect(await tally(tries)).toEqual({ wrongCode: 10, tooManyWrongCodes: 15 })
  })

  it.each([
    ['MAX_SPACES', 'serverFull'],
    ['MAX_NEW_SPACES_PER_ADDRESS', 'tooManyNewSpaces'],
  ])('start no more spaces than %s', async (setting, reason) => {
    const urlOf = await twoInstances({ [setting]: '3' })
    const starts = several(12, (n) => pair(urlOf(n), 'start'))
    expect(await tally(starts)).toEqual({ ok: 3, [reason]: 9 })
  })

  it('admit no more devices than a space may have', async () => {
    const urlOf = await twoInstances({ MAX_SPACE_DEVICES: '3' })
    const a = await startSpace(urlOf(0))
    const invitations = await Promise.all(
      several(8, () => a.call('post', '/pair/start')),
    )
    const joins = invitations.map(({ body }, n) => pair(urlOf(n), 'join', body))
    expect(await tally(joins)).toEqual({ ok: 2, tooManyDevices: 6 })
  })

  it('share one count of a device’s requests', async () => {
    const urlOf = await twoInstances({ MAX_REQUESTS_PER_DEVICE: '12' })
    const space = await startSpace(urlOf(0))
    const pulls = several(20, (n) => deviceAt(urlOf(n), space).pull())
    expect(await tally(pulls)).toEqual({ ok: 12, tooManyRequests: 8 })
  })
})

it('sweeps once a day by itself, and forgets old codes and counts', async () => {
  const { app, url } = await fixture.serve()
  const a = await startSpace(url)
  await a.push([deleted(aCard())])
  await fixture.query(`
    update records set stored_at = '2000-01-01';
    update pairing_codes set expires_at = '2000-01-01';
    update rate_counts set expire = 0`)

  const job = app.get(SchedulerRegistry).getCronJob('sweep')
  const [next, following] = job.nextDates(2)
  expect(following - next).toBe(DAY_MS)
  await job.fireOnTick()

  await fixture.untilCount(`records where state = 'bare'`, 1)
  expect(await fixture.count('pairing_codes')).toBe(0)
  expect(await fixture.count('rate_counts')).toBe(0)
})
