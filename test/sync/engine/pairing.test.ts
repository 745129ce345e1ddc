import { cpSync } from 'node:fs'
import { REFUSAL_MESSAGES } from '@tornleaf/schemas'
import { isSyncing, readSyncState } from '@/data/sync-state'
import { createMemorySyncServer } from '../../stand-ins/memory-sync-server'
import { createNodeServices } from '../../stand-ins/node-services'
import { openTestDeck, scratchFolder } from '../../stand-ins/test-deck'
import {
  SOME_ADDRESS,
  openTestDevice,
  pair,
  syncInTurn,
  withEngine,
} from '../../stand-ins/test-device'
import { callsOf, during, twoDevices } from './two-devices'

const idOf = async ({ storage }) => (await storage.read(readSyncState)).deviceId

/** A new phone, set up from this one's backup: the same files, and an empty secure store. */
async function cloneOf(server, device) {
  const root = scratchFolder()
  cpSync(device.services.root, root, { recursive: true })
  return openTestDevice(server, await openTestDeck(createNodeServices(root)))
}

test('sync is off at first, and makes no request while it is off', async () => {
  const { server, a, id } = await twoDevices()
  const fresh = await openTestDevice(server)
  await a.engine.setEnabled(false)
  await a.rename(id, 'Moon')
  for (const device of [fresh, a]) {
    const { engine } = device
    const calls = await callsOf(device, async () => {
      await device.sync()
      for (const call of [
        engine.invite,
        engine.join,
        engine.listDevices,
        engine.unpair,
        engine.eraseServerCopy,
      ])
        await expect(call('ABCDE-FGHJK')).rejects.toThrow('Turn sync on')
      await engine.changeAddress('other.example.com')
    })
    expect(calls).toEqual([])
    expect(device.status().text).toBe('Off')
  }
})

test('turning sync off ends a sync that is under way', async () => {
  const { a } = await twoDevices()
  await a.addCard()
  let turnedOff
  during(a, 'push', () => (turnedOff = a.engine.setEnabled(false)))
  expect(await callsOf(a, a.sync)).toEqual(['push'])
  await turnedOff
  expect(a.status().text).toBe('Off')
})

test('turning sync off does not wait for a server that is slow to give a code', async () => {
  const { a } = await twoDevices()
  let turnedOff
  during(a, 'invite', () => (turnedOff = a.engine.setEnabled(false)))
  await expect(a.engine.invite()).rejects.toThrow('Syncing was stopped')
  await turnedOff
  expect(a.status().text).toBe('Off')
})

test('pictures are awaited only while sync is on and the device is paired', async () => {
  const device = await openTestDevice(createMemorySyncServer())
  await device.engine.setEnabled(true)
  expect(await device.storage.read(isSyncing)).toBe(false)
  expect(device.status()).toMatchObject({ text: 'Not paired', problem: null })
  await device.engine.invite()
  expect(await device.storage.read(isSyncing)).toBe(true)
})

test('joining another deck merges both, and leaves the old one', async () => {
  const { server, a, b, id } = await twoDevices()
  const c = await openTestDevice(server)
  const theirs = await c.addCard()
  await pair(c, b)
  await syncInTurn(c, b, c, a)
  expect(await c.pictureOf(id)).not.toBeNull()
  expect(await b.pictureOf(theirs)).not.toBeNull()
  expect(await a.card(theirs)).toBeNull()
  expect(await a.engine.listDevices()).toMatchObject([{ isThisDevice: true }])
})

test('a wrong code leaves a paired device as it was', async () => {
  const { a, b, id } = await twoDevices()
  await expect(b.engine.join('ABCDE-FGHJK')).rejects.toThrow(
    REFUSAL_MESSAGES.wrongCode,
  )
  await b.rename(id, 'Moon')
  await syncInTurn(b, a)
  expect((await a.card(id)).name).toBe('Moon')
})

test('an unpaired device keeps its deck and asks to be paired again', async () => {
  const { a, b, id } = await twoDevices()
  await a.engine.unpair(await idOf(b))
  await b.addNote(id, 'While shut out')
  await b.sync()
  expect(b.status()).toMatchObject({
    text: 'Not paired',
    problem: REFUSAL_MESSAGES.notPaired,
  })
  expect(await b.pictureOf(id)).not.toBeNull()
  await pair(a, b)
  await syncInTurn(b, a)
  expect(await a.noteTexts(id)).toEqual(['While shut out'])
})

test('a wiped server is filled again by pairing', async () => {
  const { server, a, id } = await twoDevices()
  server.wipe()
  await a.sync()
  const c = await openTestDevice(server)
  await pair(a, c)
  await syncInTurn(a, c)
  expect(await c.pictureOf(id)).not.toBeNull()
})

test('erasing the server’s copy turns sync off, and leaves each deck', async () => {
  const { server, a, b, id } = await twoDevices()
  a.line.switches.failure = 'offline'
  await expect(a.engine.eraseServerCopy()).rejects.toThrow('not be reached')
  expect(a.status().paired).toBe(true)

  a.line.switches.failure = null
  await a.engine.eraseServerCopy()
  await b.sync()
  expect(server.spaces.size).toBe(0)
  expect([a.status().text, b.status().text]).toEqual(['Off', 'Not paired'])
  expect(await a.pictureOf(id)).not.toBeNull()
  expect(await b.pictureOf(id)).not.toBeNull()
})

test('a cloned database asks to be paired again, and leaves the first phone paired', async () => {
  const { server, a, b } = await twoDevices()
  const clone = await cloneOf(server, a)
  await clone.sync()
  expect(clone.line.calls).toEqual([])
  expect(clone.status().problem).toBe(REFUSAL_MESSAGES.notPaired)
  await pair(b, clone)
  expect(await a.engine.listDevices()).toHaveLength(3)
})

test('a clone of a deck that was never paired takes its own device id, and a restart does not', async () => {
  const server = createMemorySyncServer()
  const first = await openTestDevice(server)
  await first.sync()
  const id = await idOf(first)
  const clone = await cloneOf(server, first)
  await syncInTurn(clone, await openTestDevice(server, first))
  expect(await idOf(clone)).not.toBe(id)
  expect(await idOf(first)).toBe(id)
})

test('a secure store that is locked for a while unpairs nothing', async () => {
  const { server, a } = await twoDevices()
  const locked = jest
    .spyOn(a.services.secureStore, 'get')
    .mockRejectedValue(new Error('User interaction is not allowed'))
  const restarted = await openTestDevice(server, a)
  await restarted.sync()
  expect(restarted.status().phase).toBe('error')
  await expect(restarted.engine.invite()).rejects.toThrow()
  expect(server.spaces.size).toBe(1)
  locked.mockRestore()
  await restarted.sync()
  expect(restarted.status().text).toBe('Up to date')
})

test('the secret goes only to the address that issued it', async () => {
  const { a } = await twoDevices()
  const elsewhere = createMemorySyncServer().connect(a.services.files)
  const rebuilt = withEngine(a, {
    defaultAddress: 'https://new-default.example.com',
    connect: (address) => (address === SOME_ADDRESS ? a.line : elsewhere),
  })
  await rebuilt.engine.changeAddress(' Sync.Example.com/ ')
  await rebuilt.sync()
  expect(rebuilt.status()).toMatchObject({
    address: SOME_ADDRESS,
    phase: 'idle',
  })

  await rebuilt.engine.changeAddress('other.example.com')
  await rebuilt.sync()
  expect(elsewhere.calls).toEqual([])
  await rebuilt.engine.changeAddress(SOME_ADDRESS)
  expect(rebuilt.status()).toMatchObject({ text: 'Not paired', problem: null })
})

test('a built-in address that is not https is not used', async () => {
  const connect = jest.fn()
  const { engine } = withEngine(await openTestDeck(), {
    defaultAddress: 'http://sync.example.com',
    connect,
  })
  await engine.setEnabled(true)
  await expect(engine.invite()).rejects.toThrow('Enter the server address')
  expect(connect).not.toHaveBeenCalled()
})
