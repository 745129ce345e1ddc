import { truncate } from 'node:fs/promises'
import { DAY_MS, MAX_ORIGINAL_BYTES, jsonBytes } from '@tornleaf/schemas'
import {
  type Subject,
  aCard,
  aNote,
  deleted,
  edited,
  expectRefusal,
  join,
  moveClock,
  pullAll,
  several,
  start,
} from './subject'

const MINUTE_MS = 60_000

export function limitsContract(subject: () => Subject) {
  it('refuses a record over 256 KB alone', async () => {
    const a = await start(subject().server)
    const card = aCard()
    const huge = aNote(card, { text: 'a'.repeat(256 * 1024) })
    expect(await a.push([huge, card])).toMatchObject({
      accepted: [card.id],
      refused: [{ index: 0, reason: 'recordTooLarge' }],
    })
  })

  it('refuses a whole push of over 500 records or 4 MB', async () => {
    const a = await start(subject().server)
    const cards = several(501, () => aCard())
    const text = '🌞'.repeat(10_000)
    const notes = several(105, () => aNote(aCard(), { text }))
    await expectRefusal(a.push(cards), 'batchTooLarge')
    await expectRefusal(a.push(notes), 'batchTooLarge')
    expect(await pullAll(a)).toEqual([])
    expect((await a.push(cards.slice(1))).accepted).toHaveLength(500)
  })

  it('refuses an original over 100 MB', async () => {
    const { server, disk } = subject()
    const a = await start(server)
    const { sha256, file } = await disk.picture()
    await truncate(disk.pathOf(file), MAX_ORIGINAL_BYTES + 1)
    await expectRefusal(a.uploadImage(sha256, file), 'imageTooLarge')
  })

  it('refuses a new record past the count, but still takes edits', async () => {
    const { server, limits } = subject()
    limits.spaceRecords = 1
    const a = await start(server)
    const [card, extra] = [aCard(), aCard()]
    const renamed = edited(card, { name: 'Sun Dog' })
    await a.push([card])
    expect(await a.push([extra, renamed])).toMatchObject({
      accepted: [card.id],
      refused: [{ index: 0, reason: 'spaceFull' }],
    })
    expect(await pullAll(a)).toEqual([renamed])
  })

  it('refuses more bytes in a full space, but still takes a deletion', async () => {
    const { server, disk, limits } = subject()
    const a = await start(server)
    const card = aCard()
    const [held, extra] = [await disk.picture(1000), await disk.picture(1)]
    limits.spaceBytes = jsonBytes(card) + 1000
    await a.push([card])
    await a.uploadImage(held.sha256, held.file)

    await expectRefusal(a.uploadImage(extra.sha256, extra.file), 'spaceFull')
    expect(await a.push([aCard(), deleted(card)])).toMatchObject({
      accepted: [card.id],
      refused: [{ index: 0, reason: 'spaceFull' }],
    })
    expect(await disk.download(a, held.sha256)).toBe(held.sha256)
  })

  it('refuses a twenty-first device, and keeps the code good for when there is room', async () => {
    const { server } = subject()
    const a = await start(server)
    for (let count = 1; count < 20; count++) {
      await join(server, (await a.invite()).code)
    }
    await expectRefusal(join(server, a.code), 'tooManyDevices')

    const others = (await a.listDevices()).filter((d) => d.label !== a.label)
    for (const { deviceId } of others) await a.removeDevice(deviceId)
    expect((await join(server, a.code)).spaceId).toBe(a.spaceId)
  })

  it('refuses a space on a full server, until one loses its last device', async () => {
    const { server, limits } = subject()
    limits.spaces = 1
    const a = await start(server)
    await expectRefusal(start(server), 'serverFull')
    await a.removeDevice(a.deviceId)
    expect(await pullAll(await start(server))).toEqual([])
  })

  it('refuses a twenty-first new space in a day from one address', async () => {
    const { server } = subject()
    await Promise.all(several(20, () => start(server)))
    await expectRefusal(start(server), 'tooManyNewSpaces', DAY_MS)
    moveClock(DAY_MS)
    expect(await pullAll(await start(server))).toEqual([])
  })

  it('refuses even a good code for a while after ten wrong ones', async () => {
    const { server } = subject()
    const a = await start(server)
    for (let tries = 0; tries < 10; tries++) {
      await expectRefusal(join(server, '00000-00000'), 'wrongCode')
    }
    moveClock(9 * MINUTE_MS)
    const { code } = await a.invite()
    await expectRefusal(join(server, code), 'tooManyWrongCodes', MINUTE_MS)
    moveClock(MINUTE_MS)
    expect((await join(server, code)).spaceId).toBe(a.spaceId)
  })

  it('tells a device that calls too often when to retry, and serves the others', async () => {
    const { server, limits } = subject()
    limits.requestsPerDevice = 3
    const a = await start(server)
    const b = await join(server, a.code)
    await Promise.all(several(3, () => a.pull(null)))
    moveClock(15_000)

    await expectRefusal(a.push([aCard()]), 'tooManyRequests', 45_000)
    expect(await pullAll(b)).toEqual([])
    moveClock(45_000)
    expect((await a.push([aCard()])).accepted).toHaveLength(1)
  })
}
