import { aCard, aNote, pair, sha256Of, startSpace } from './support/calls'
import { TABLES, setUpFixture } from './support/fixture'

const fixture = setUpFixture()

it('keeps no secret, code or address in any table', async () => {
  const { url } = await fixture.serve()
  const a = await startSpace(url)
  await a.pull().expect(200)
  await pair(url, 'join', { code: 'ZZZZZ-ZZZZZ' }).expect(403)

  let everything = ''
  for (const table of [...TABLES, 'rate_counts']) {
    everything += JSON.stringify(await fixture.query(`select * from ${table}`))
  }
  expect(everything).toContain(sha256Of(a.secret))
  for (const kept of [
    a.secret,
    a.code,
    'ZZZZZ',
    '127.0.0.1',
    sha256Of('127.0.0.1').slice(0, 8),
  ]) {
    expect(everything).not.toContain(kept)
  }
})

it('logs a failed write by its route and code, without what was written', async () => {
  const a = await startSpace((await fixture.serve()).url)
  await fixture.query('alter table records add check (byte_size < 0)')

  const { text } = await a
    .push([aNote(aCard(), { text: 'My private thought' })])
    .expect(503)

  expect(text).not.toContain('private')
  expect(fixture.log).toEqual([
    expect.stringMatching(/^POST \/sync\/push: DatabaseError 23514\s+Http$/),
  ])
})
