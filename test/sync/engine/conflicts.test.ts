import { DAY_MS } from '@tornleaf/schemas'
import { editCard } from '@/data/card-writes'
import { bringBack, deleteRecord } from '@/data/deletion'
import { READING_IN_PROGRESS, readDraft } from '@/data/drafts'
import { drawOneCard, saveDraw } from '@/data/draws'
import { dealReading, saveReadingInProgress } from '@/data/reading-in-progress'
import { listRecentlyDeleted } from '@/data/recently-deleted'
import { syncInTurn } from '../../stand-ins/test-device'
import { twoDevices } from './two-devices'

test('an edit made on a slow clock still replaces the version that it edited', async () => {
  const { a, b, id } = await twoDevices()
  b.services.clock.advance(-400 * DAY_MS)
  await b.rename(id, 'Moon')
  await syncInTurn(b, a)
  expect((await a.card(id)).name).toBe('Moon')
})

test('a card from a clock that is a year ahead arrives, and can be edited', async () => {
  const { a, b } = await twoDevices()
  a.services.clock.advance(400 * DAY_MS)
  const dateMade = `${new Date().getFullYear() + 1}-01-01`
  const id = await a.addCard({ dateMade })
  await syncInTurn(a, b)
  await b.rename(id, 'Moon')
  await syncInTurn(b, a)
  expect(await a.card(id)).toMatchObject({ name: 'Moon', dateMade })
})

test('two edits of the same millisecond end as the same one on both devices', async () => {
  const { a, b, id } = await twoDevices()
  const versions = []
  for (const [device, name] of [
    [a, 'From A'],
    [b, 'From B'],
  ] as const) {
    device.services.clock.advance(-DAY_MS)
    await device.rename(id, name)
    versions.push(await device.record('card', id))
  }
  expect(versions[0].updatedAt).toBe(versions[1].updatedAt)
  await syncInTurn(a, b, a)
  const winner = versions[versions[0].deviceId > versions[1].deviceId ? 0 : 1]
  expect(await a.record('card', id)).toEqual(winner)
  expect(await b.record('card', id)).toEqual(winner)
})

test('work done while sync was off travels when it is turned on', async () => {
  const { a, b, id } = await twoDevices()
  await a.engine.setEnabled(false)
  await a.addNote(id, 'Written with sync off')
  await a.engine.setEnabled(true)
  await syncInTurn(a, b)
  expect(await b.noteTexts(id)).toEqual(['Written with sync off'])
})

test('saving a form that was open does not undo an edit that arrived meanwhile', async () => {
  const { a, b, id } = await twoDevices()
  await a.rename(id, 'Moon')
  await syncInTurn(a, b)
  await editCard(b.storage, { id, changes: { suit: 'Council' } })
  await syncInTurn(b, a)
  expect(await a.card(id)).toMatchObject({ name: 'Moon', suit: 'Council' })
})

test('a replaced picture and a later rename on another device are both kept', async () => {
  const { a, b, id } = await twoDevices()
  const picture = await a.pick()
  await editCard(a.storage, { id, changes: {}, picture })
  b.services.clock.advance(60_000)
  await b.rename(id, 'Moon')
  await syncInTurn(a, b, a)
  for (const device of [a, b]) {
    expect((await device.card(id)).name).toBe('Moon')
    expect(await device.pictureOf(id)).toBe(picture.sha256)
  }
})

test('a reading stays on its device until it is saved, and then arrives whole', async () => {
  const { a, b, space } = await twoDevices({ pageSize: 1 })
  for (const name of ['Two', 'Three', 'Four']) await a.addCard({ name })
  await syncInTurn(a, b)
  const onA = await dealReading(a.storage, 'What next?')
  const onB = await dealReading(b.storage, 'What now?')
  await syncInTurn(a, b, a)
  expect(space().rows.size).toBe(8)

  const positions = onA.positions.map((at) => ({ ...at, revealed: true }))
  await saveReadingInProgress(a.storage, { ...onA, positions })
  await syncInTurn(a, b)
  expect(space().rows.size).toBe(9)
  expect((await b.record('reading', onA.id)).payload.cardIds).toEqual(
    positions.map(({ cardId }) => cardId),
  )
  expect(
    await b.storage.read((db) => readDraft(db, READING_IN_PROGRESS)),
  ).toEqual(onB)
})

test('a deleted one-card reading is deleted on the other device too', async () => {
  const { a, b } = await twoDevices()
  const draw = await drawOneCard(a.storage)
  await saveDraw(a.storage, draw)
  await syncInTurn(a, b)
  await deleteRecord(b.storage, { entity: 'draw', id: draw.id })
  await syncInTurn(b, a)
  expect((await a.record('draw', draw.id)).payload.deleted).toBe(true)
})

test('a card that is edited after its deletion elsewhere returns with its notes and picture', async () => {
  const { a, b, id, card } = await twoDevices()
  await a.addNote(id, 'An old note')
  await deleteRecord(a.storage, card)
  b.services.clock.advance(60_000)
  await b.rename(id, 'Moon')
  await syncInTurn(a, b, a)
  for (const device of [a, b]) {
    expect(await device.noteTexts(id)).toEqual(['An old note'])
    expect(await device.pictureOf(id)).not.toBeNull()
  }
})

test('a note written offline on a card deleted elsewhere outlives the purge', async () => {
  const { server, a, b, id, card, passDays } = await twoDevices()
  await deleteRecord(a.storage, card)
  b.services.clock.advance(60_000)
  await b.addNote(id, 'Written on the train')
  await syncInTurn(a, b, a)
  passDays(31)
  server.sweep()
  await syncInTurn(a, b)
  for (const { storage } of [a, b]) {
    expect(await listRecentlyDeleted(storage)).toMatchObject([
      { text: 'Written on the train', cardName: 'Sun' },
    ])
  }
})

test('a device left in a drawer does not bring a purged card back', async () => {
  const { server, a, b, id, card, passDays } = await twoDevices()
  await deleteRecord(a.storage, card)
  await a.sync()
  passDays(31)
  server.sweep()
  await a.sync()
  expect(a.storedPaths()).toEqual([])

  await b.engine.join(await a.engine.invite())
  await syncInTurn(b, a)
  expect(await a.card(id)).toBeNull()
  expect(await b.card(id)).toBeNull()
  expect(a.storedPaths()).toEqual([])
  expect(a.status().text).toBe('Up to date')
})

test('nothing is purged until a sync has completed, since it may bring the card back', async () => {
  const { a, b, id, card, passDays } = await twoDevices()
  await deleteRecord(a.storage, card)
  await syncInTurn(a, b)
  await bringBack(b.storage, card)
  await b.sync()
  passDays(31)
  const files = a.storedPaths()

  a.line.switches.failure = 'offline'
  await a.sync()
  expect(a.storedPaths()).toEqual(files)
  a.line.switches.only = ['downloadImage']
  await a.sync()
  expect(await a.pictureOf(id)).not.toBeNull()
})

test('a purged card that comes alive gets its notes and picture from the device that still has them', async () => {
  const { server, a, b, id, card, passDays } = await twoDevices()
  await a.addNote(id, 'An old note')
  await syncInTurn(a, b)
  await deleteRecord(a.storage, card)
  await a.sync()
  passDays(31)
  server.sweep()
  await a.sync()
  expect(await a.noteTexts(id)).toEqual([])

  await b.rename(id, 'Moon')
  await syncInTurn(b, a)
  expect(await a.noteTexts(id)).toEqual(['An old note'])
  expect(await a.pictureOf(id)).not.toBeNull()
})
