import { REFUSAL_MESSAGES } from '@tornleaf/schemas'
import request from 'supertest'
import {
  aCard,
  aNote,
  deleted,
  expectDownload,
  pair,
  refusalOf,
  sha256Of,
  startSpace,
} from './support/calls'
import { setUpFixture } from './support/fixture'

const fixture = setUpFixture()

it('refuses a malformed request, names the field and logs nothing', async () => {
  const { url } = await fixture.serve()
  const a = await startSpace(url)
  const push = () => a.call('post', '/sync/push')

  for (const [call, field] of [
    [push()],
    [push().type('json').send('{"records": [')],
    [push().type('text').send('{"records": []}')],
    [a.push('all of them'), 'records'],
    [a.pull('yesterday'), 'since'],
    [a.call('get', '/images/picture.jpg'), 'sha256'],
    [a.call('put', '/images/%00'), 'sha256'],
    [a.call('get', '/images/%E0%A4%A')],
    [a.call('delete', '/devices/mine'), 'deviceId'],
    [pair(url, 'start', { deviceId: 7 }), 'deviceId'],
    [pair(url, 'join'), 'code'],
  ]) {
    const { body } = await call.expect(400)
    const message = REFUSAL_MESSAGES.badRequest
    expect(body).toEqual({ reason: 'badRequest', message, field })
  }
  expect(await refusalOf(request(url).get('/'))).toBe('404 unknownCall')
  expect(fixture.log).toEqual([])
})

it('keeps a NUL and half an emoji through a push, an edit and the purge', async () => {
  const server = await fixture.serve()
  const a = await startSpace(server.url)
  const text = 'a\0b \ud83c'
  const card = aCard({ name: text })
  const note = aNote(aCard(), { text })
  await a.push([card, note])
  await a.push([deleted(card)])
  await fixture.query(`update records set stored_at = '2000-01-01'`)
  await server.sweep()

  expect((await a.pull()).body.records).toMatchObject([
    note,
    { payload: { purged: true, name: text } },
  ])
})

it('refuses a record alone when it is nested too deeply to measure', async () => {
  const a = await startSpace((await fixture.serve()).url)
  const card = aCard()
  const nested = '['.repeat(200_000) + ']'.repeat(200_000)
  const { body } = await a
    .call('post', '/sync/push')
    .type('json')
    .send(`{"records":[${nested},${JSON.stringify(card)}]}`)
  expect(body).toMatchObject({
    accepted: [card.id],
    refused: [{ index: 0, reason: 'recordTooLarge' }],
  })
})

it('stores only the fields that a record is known to have', async () => {
  const a = await startSpace((await fixture.serve()).url)
  const card = aCard()
  await a.push([{ ...card, payload: { ...card.payload, path: 'originals/1' } }])
  expect((await a.pull()).body.records).toEqual([card])
})

it('takes an image as bytes whatever type it claims, and serves it as bytes', async () => {
  const a = await startSpace((await fixture.serve()).url)
  const bytes = '<p>not JSON'
  await a
    .call('put', `/images/${sha256Of(bytes)}`)
    .type('json')
    .send(bytes)
    .expect(200)
  await expectDownload(a, bytes)
  expect((await a.download(bytes)).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  })
})

it('lets only the listed origins call it from a browser', async () => {
  const allowed = async ({ url }, origin) => {
    const { headers } = await request(url).options('/sync/pull').set({ origin })
    return headers['access-control-allow-origin']
  }
  const closed = await fixture.serve()
  const open = await fixture.serve({
    CORS_ORIGINS: 'https://a.example/, https://b.example',
  })
  expect(await allowed(closed, 'https://a.example')).toBeUndefined()
  expect(await allowed(open, 'https://a.example')).toBe('https://a.example')
  expect(await allowed(open, 'https://c.example')).toBeUndefined()
})
