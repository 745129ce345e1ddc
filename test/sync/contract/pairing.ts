import { PAIRING_CODE_LIFETIME_MS } from '@tornleaf/schemas'
import {
  type Subject,
  aCard,
  aDevice,
  expectRefusal,
  join,
  moveClock,
  pullAll,
  several,
  start,
} from './subject'

export function pairingContract(subject: () => Subject) {
  it('lets a second device in with the code, typed in any case and spacing', async () => {
    const { server } = subject()
    const a = await start(server)
    const b = await join(server, ` ${a.code.toLowerCase().replace('-', ' ')}`)
    expect(b).toMatchObject({ spaceId: a.spaceId, generation: a.generation })
    expect(b.secret).not.toBe(a.secret)

    const card = aCard()
    await a.push([card])
    expect(await pullAll(b)).toEqual([card])
  })

  it('gives a wrong, a used and an expired code the same answer', async () => {
    const { server } = subject()
    const a = await start(server)
    const { code: unused } = await a.invite()
    moveClock(PAIRING_CODE_LIFETIME_MS - 1)
    await join(server, a.code)
    await expectRefusal(join(server, a.code), 'wrongCode')
    moveClock(1)
    for (const code of [unused, '00000-00000', 'no', '']) {
      await expectRefusal(join(server, code), 'wrongCode')
    }
    expect(await a.listDevices()).toHaveLength(2)
  })

  it('admits one of several devices that send the same code at once', async () => {
    const { server } = subject()
    const a = await start(server)
    await Promise.allSettled(several(6, () => join(server, a.code)))
    expect(await a.listDevices()).toHaveLength(2)
  })

  it('lists the devices in the order paired, with when each was last seen', async () => {
    const { server } = subject()
    const stamp = () => new Date().toISOString()
    const first = stamp()
    const a = await start(server)
    moveClock(1000)
    const second = stamp()
    const b = await join(server, a.code, aDevice('Zoë’s 🌞'))
    moveClock(60_000)

    expect(await a.listDevices()).toEqual([
      {
        deviceId: a.deviceId,
        label: 'Phone',
        pairedAt: first,
        lastSeenAt: stamp(),
      },
      {
        deviceId: b.deviceId,
        label: 'Zoë’s 🌞',
        pairedAt: second,
        lastSeenAt: second,
      },
    ])
  })

  it('replaces the secret of a device that joins again', async () => {
    const { server } = subject()
    const a = await start(server)
    const tablet = aDevice()
    const before = await join(server, a.code, tablet)
    const after = await join(server, (await a.invite()).code, tablet)
    await expectRefusal(before.pull(null), 'notPaired')
    expect(await after.listDevices()).toHaveLength(2)
  })

  it('shuts a removed device out of every call, voids its codes and keeps its work', async () => {
    const { server, disk } = subject()
    const a = await start(server)
    const lost = await join(server, a.code)
    const card = aCard()
    const { sha256, file } = await disk.picture()
    await lost.push([card])
    await lost.uploadImage(sha256, file)
    const { code } = await lost.invite()

    await a.removeDevice(lost.deviceId)

    for (const call of [
      () => lost.invite(),
      () => lost.listDevices(),
      () => lost.removeDevice(a.deviceId),
      () => lost.erase(),
      () => lost.push([aCard()]),
      () => lost.pull(null),
      () => lost.hasImage(sha256),
      () => lost.uploadImage(sha256, file),
      () => disk.download(lost, sha256),
    ]) {
      await expectRefusal(call(), 'notPaired')
    }
    await expectRefusal(join(server, code), 'wrongCode')
    await expectRefusal(a.removeDevice(lost.deviceId), 'noSuchDevice')
    expect(await pullAll(a)).toEqual([card])
    expect(await disk.download(a, sha256)).toBe(sha256)
  })

  it('unpairs every device when the space is erased', async () => {
    const { server } = subject()
    const a = await start(server)
    const b = await join(server, a.code)
    const { code } = await a.invite()
    await b.erase()
    await expectRefusal(a.pull(null), 'notPaired')
    await expectRefusal(b.pull(null), 'notPaired')
    await expectRefusal(join(server, code), 'wrongCode')
  })

  it('refuses a label that is empty, long or not text', async () => {
    for (const label of ['', 'a'.repeat(41), 'a\0', '\ud83c']) {
      await expectRefusal(start(subject().server, aDevice(label)), 'badRequest')
    }
  })
}
