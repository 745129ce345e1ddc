import { rmSync, writeFileSync } from 'node:fs'
import { REFUSAL_MESSAGES } from '@tornleaf/schemas'
import { editCard } from '@/data/card-writes'
import { checkOriginal } from '@/data/image-check'
import { storedFile } from '@/data/stored-files'
import { DISK_FULL } from '@/lib/errors'
import { syncInTurn } from '../../stand-ins/test-device'
import { callsOf, during, twoDevices } from './two-devices'

async function originalOf(device, id) {
  const { files } = await device.card(id)
  return device.services.pathOf(storedFile(files.originalPath))
}

test('a picture follows its record, and gets its thumbnail where it arrives', async () => {
  const { a, b } = await twoDevices()
  const picture = await a.pick()
  const id = await a.addCard({}, picture)
  const calls = await callsOf(a, a.sync)
  expect(calls).toEqual(['push', 'pull', 'hasImage', 'uploadImage'])
  await b.sync()
  expect(await b.pictureOf(id)).toBe(picture.sha256)
  expect(b.storedPaths()).toContain((await b.card(id)).files.thumbPath)
})

test('a picture that the server holds is not sent again', async () => {
  const { a } = await twoDevices()
  const picture = await a.pick()
  await a.addCard({}, picture)
  await a.sync()
  await a.addCard({}, picture)
  expect(await callsOf(a, a.sync)).toEqual(['push', 'pull', 'hasImage'])
})

test('a note travels while an upload is under way', async () => {
  const { a, b, id } = await twoDevices()
  await a.addCard()
  let arrived
  during(a, 'uploadImage', async () => {
    await a.addNote(id, 'Not held up')
    await a.engine.syncRecords()
    await b.sync()
    arrived = await b.noteTexts(id)
  })
  await a.sync()
  expect(arrived).toEqual(['Not held up'])
})

test('a replaced picture is kept until its successor has arrived', async () => {
  const { server, a, b, id, space } = await twoDevices()
  const old = b.storedPaths()
  const picture = await a.pick()
  await editCard(a.storage, { id, changes: {}, picture })
  a.line.switches = { failure: 'offline', only: ['uploadImage'] }
  await syncInTurn(a, b)
  server.sweep()
  expect(a.status().text).toBe('Offline, 1 change waiting')
  expect(b.status().text).toBe('1 picture still to come')
  expect(b.storedPaths()).toEqual(old)
  expect(space().images.size).toBe(1)

  a.line.switches = {}
  await syncInTurn(a, b)
  expect(await b.pictureOf(id)).toBe(picture.sha256)
  expect(b.storedPaths()).toEqual(a.storedPaths())
})

test('a download with the wrong bytes is not kept, and holds up no other picture', async () => {
  const { a, b, space } = await twoDevices()
  const good = await a.addCard()
  const picture = await a.pick()
  const bad = await a.addCard({}, picture)
  await a.sync()
  const bytes = space().images.get(picture.sha256)
  space().images.set(picture.sha256, bytes.slice().reverse())
  await b.sync()
  expect(b.storedPaths().join()).not.toContain(picture.sha256)
  expect(await b.pictureOf(good)).not.toBeNull()
  expect(b.status().problem).toMatch('arrived damaged')

  space().images.set(picture.sha256, bytes)
  await b.sync()
  expect(await b.pictureOf(bad)).toBe(picture.sha256)
  expect(b.status().text).toBe('Up to date')
})

test('an original that is found damaged is downloaded again', async () => {
  const { a, id } = await twoDevices()
  const sha256 = await a.pictureOf(id)
  writeFileSync(await originalOf(a, id), 'rot')
  await checkOriginal(a.storage, sha256)
  await a.sync()
  expect(await a.pictureOf(id)).toBe(sha256)
})

test.each([
  ['changed', (file) => writeFileSync(file, 'rot')],
  ['gone', rmSync],
])(
  'an original that is %s before its upload is marked damaged, and not sent again',
  async (_, harm) => {
    const { a, space } = await twoDevices()
    const id = await a.addCard()
    harm(await originalOf(a, id))
    await a.sync()
    expect((await a.card(id)).files.damaged).toBe(true)
    expect(space().images.size).toBe(1)
    expect(await callsOf(a, a.sync)).not.toContain('uploadImage')
  },
)

test('a space with no room for pictures stops uploads but not downloads', async () => {
  const { a, b } = await twoDevices()
  const theirs = await b.addCard()
  await b.sync()
  await a.addCard()
  await a.addCard()
  a.line.switches = { refusal: 'spaceFull', only: ['uploadImage'] }
  const calls = await callsOf(a, a.sync)
  expect(calls.filter((call) => call === 'uploadImage')).toHaveLength(1)
  expect(await a.pictureOf(theirs)).not.toBeNull()
  expect(a.status()).toMatchObject({
    text: 'Could not sync, 2 changes waiting',
    problem: REFUSAL_MESSAGES.spaceFull,
  })

  await a.sync()
  const idle = await callsOf(a, async () => {
    for (let polls = 0; polls < 3; polls++) await a.engine.syncRecords()
  })
  expect(idle).toEqual(['pull', 'pull', 'pull'])
  a.line.switches = {}
  await a.sync()
  expect(a.status().text).toBe('Up to date')
})

test('a device with no room says so, and takes the picture once there is some', async () => {
  const { a, b } = await twoDevices()
  const id = await a.addCard()
  jest
    .spyOn(b.services.files, 'openWriter')
    .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'))
  await syncInTurn(a, b)
  expect(b.status()).toMatchObject({ phase: 'error', problem: DISK_FULL })
  await b.sync()
  expect(await b.pictureOf(id)).not.toBeNull()
})

test('many small pictures are paced, so that the server’s limit leaves room for records', async () => {
  const { a, space } = await twoDevices()
  const now = jest
    .spyOn(a.services.clock, 'now')
    .mockReturnValue(Date.now() + 10_000)
  for (let made = 0; made < 75; made++) await a.addCard()
  await a.sync()
  expect(a.status().text).toBe('Syncing, 5 changes waiting')
  now.mockReturnValue(Date.now() + 20_000)
  await a.sync()
  expect(space().images.size).toBe(76)
})
