import { DAY_MS, REFUSAL_MESSAGES } from '@tornleaf/schemas'
import { eq } from 'drizzle-orm'
import { requestFullResync } from '@/data/sync-state'
import { cards } from '@/data/tables'
import { syncInTurn } from '../../stand-ins/test-device'
import { callsOf, during, twoDevices } from './two-devices'

const resync = ({ storage }) => storage.write(({ db }) => requestFullResync(db))

test('a change that is pushed long after it was made is still pulled', async () => {
  const { a, b, id } = await twoDevices()
  a.services.clock.advance(-20 * DAY_MS)
  await a.addNote(id, 'Old')
  await b.addNote(id, 'New')
  await syncInTurn(b, a, b)
  expect(await b.noteTexts(id)).toEqual(['New', 'Old'])
})

test('a push whose answer was lost is repeated, and doubles nothing', async () => {
  const { a, b, id } = await twoDevices()
  await a.addNote(id, 'Once')
  a.line.switches.failure = 'lostResponse'
  await a.sync()
  expect(a.status().text).toBe('Offline, 1 change waiting')
  a.line.switches.failure = null
  await syncInTurn(a, b)
  expect(a.status().text).toBe('Up to date')
  expect(await b.noteTexts(id)).toEqual(['Once'])
})

test('an edit that loses to a later one stops waiting', async () => {
  const { a, b, id } = await twoDevices()
  await a.rename(id, 'Earlier')
  b.services.clock.advance(60_000)
  await b.rename(id, 'Later')
  await b.sync()
  a.line.switches = { failure: 'offline', only: ['pull'] }
  await a.sync()
  expect(a.status().changesWaiting).toBe(0)
})

test('an edit made during a push is sent after it', async () => {
  const { a, b, id } = await twoDevices()
  await a.rename(id, 'First')
  during(a, 'push', () => a.rename(id, 'Second'))
  await syncInTurn(a, b)
  expect((await b.card(id)).name).toBe('Second')
})

test('a new card counts as one change, and a note on it as another', async () => {
  const { a } = await twoDevices()
  a.line.switches.failure = 'offline'
  await a.addNote(await a.addCard(), 'A note')
  await a.sync()
  expect(a.status().text).toBe('Offline, 2 changes waiting')
})

test('an invalid record holds up nothing else, says why it waits, and goes once it is mended', async () => {
  const { a, b, id } = await twoDevices()
  const broken = await a.addCard()
  await a.storage.write(({ db }) =>
    db.update(cards).set({ name: '' }).where(eq(cards.id, broken)),
  )
  await a.addNote(id, 'Behind it in the queue')
  await syncInTurn(a, b)
  expect(await b.noteTexts(id)).toEqual(['Behind it in the queue'])
  expect(a.status()).toMatchObject({
    text: 'Could not sync, 1 change waiting',
    problem: REFUSAL_MESSAGES.invalidRecord,
  })
  expect(await a.engine.lookForChanges()).toBe(false)

  await a.rename(broken, 'Mended')
  expect(await a.engine.lookForChanges()).toBe(true)
  await syncInTurn(a, b)
  expect(await b.pictureOf(broken)).not.toBeNull()
  expect(a.status()).toMatchObject({ text: 'Up to date', problem: null })
})

test('a full space keeps new work waiting, and takes it when there is room', async () => {
  const { server, a, b, id } = await twoDevices()
  server.limits.spaceRecords = 2
  await a.addNote(id, 'No room')
  await b.rename(id, 'Moon')
  await syncInTurn(b, a)
  expect(a.status().problem).toBe(REFUSAL_MESSAGES.spaceFull)
  expect((await a.card(id)).name).toBe('Moon')

  await a.engine.syncRecords()
  expect(await callsOf(a, a.engine.syncRecords)).toEqual(['pull'])

  server.limits.spaceRecords = 3
  a.services.clock.advance(30_000)
  await a.engine.syncRecords()
  await b.sync()
  expect(await b.noteTexts(id)).toEqual(['No room'])
})

test('a sync with nothing to do is one request, and changes neither a screen nor the status', async () => {
  const { a } = await twoDevices()
  const onCommit = jest.fn()
  a.storage.onCommit(onCommit)
  const reported = a.statuses.length
  expect(await callsOf(a, a.sync)).toEqual(['pull'])
  expect(onCommit).not.toHaveBeenCalled()
  expect(a.statuses).toHaveLength(reported)
})

test('sending a card reruns no query, and receiving one leaves nothing to send', async () => {
  const { a, b } = await twoDevices()
  await a.addCard()
  const onCommit = jest.fn()
  a.storage.onCommit(onCommit)
  await a.sync()
  expect(onCommit).not.toHaveBeenCalled()
  expect(await callsOf(b, b.sync)).toEqual(['pull', 'downloadImage'])
  expect(await b.engine.lookForChanges()).toBe(false)
})

test('a note written during a long pull is pushed between its pages', async () => {
  const { a, b, id } = await twoDevices({ pageSize: 1 })
  for (const text of ['One', 'Two', 'Three']) await a.addNote(id, text)
  await a.sync()
  during(b, 'pull', () => b.addNote(id, 'Meanwhile'))
  const calls = await callsOf(b, b.sync)
  expect(calls).toEqual(['pull', 'push', 'pull', 'pull', 'pull'])
})

test('a server restored from an older dump gets back all that the devices hold', async () => {
  const { server, a, b } = await twoDevices()
  const dump = server.dump()
  const id = await a.addCard()
  await a.sync()
  server.restore(dump)
  await syncInTurn(a, b)
  expect(await b.pictureOf(id)).not.toBeNull()
})

test('a full resync that begins during a pull still starts from the beginning', async () => {
  const { a, b, id } = await twoDevices()
  await a.addNote(id, 'Moves the cursor')
  await a.sync()
  during(b, 'pull', async () => {
    await b.storage.write(({ db }) => db.delete(cards))
    await resync(b)
  })
  await b.sync()
  expect(await b.card(id)).not.toBeNull()
})

test.each(['push', 'uploadImage'] as const)(
  'a full resync that begins during %s offers its card again',
  async (call) => {
    const { a, b, space } = await twoDevices()
    const id = await a.addCard()
    during(a, call, () => {
      space().rows.clear()
      space().images.clear()
      return resync(a)
    })
    await syncInTurn(a, a, b)
    expect(await b.pictureOf(id)).not.toBeNull()
  },
)
