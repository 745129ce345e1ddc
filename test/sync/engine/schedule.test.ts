import { createEmitter } from '@/lib/emitter'
import { scheduleSync } from '@/sync/schedule'
import { callsOf, twoDevices } from './two-devices'

const wait = (ms) => jest.advanceTimersByTimeAsync(ms)

let a, b, id, schedule, reconnect

// Inside a block, so that real timers are back before the devices are removed.
describe('with the app open', () => {
  beforeEach(async () => {
    ;({ a, b, id } = await twoDevices())
    jest.useFakeTimers()
    const reconnections = createEmitter()
    reconnect = reconnections.emit
    schedule = scheduleSync(a.engine, a.storage, {
      onReconnect: reconnections.subscribe,
    })
    await wait(0)
  })
  afterEach(() => {
    schedule.stop()
    jest.useRealTimers()
  })

  const callsWithin = (ms, act = () => {}) =>
    callsOf(a, async () => {
      await act()
      await wait(ms)
    })

  async function gapsBetweenTries(count) {
    const times = []
    while (times.length <= count) {
      const calls = await callsOf(a, jest.advanceTimersToNextTimerAsync)
      if (calls.length > 0) times.push(Date.now())
    }
    return times.slice(1).map((time, index) => time - times[index])
  }

  test('it asks for news every ten seconds', async () => {
    expect(await gapsBetweenTries(3)).toEqual([10_000, 10_000, 10_000])
  })

  test('changes made together are sent within a second, in one push', async () => {
    const calls = await callsWithin(1000, async () => {
      await a.rename(id, 'Moon')
      await a.addNote(id, 'A note')
    })
    expect(calls).toEqual(['push', 'pull'])
  })

  test('a change that arrives starts no further sync', async () => {
    await b.rename(id, 'Moon')
    await b.sync()
    expect(await callsWithin(19_000)).toEqual(['pull'])
    expect((await a.card(id)).name).toBe('Moon')
  })

  test.each([
    [0, [2000, 4000, 8000, 16_000, 30_000, 30_000]],
    [2 ** 31, [1500, 3000, 6000, 12_000, 22_500, 22_500]],
  ])(
    'retries back off to at most thirty seconds, less the jitter (%i)',
    async (random, gaps) => {
      jest.spyOn(a.services.crypto, 'randomUint32').mockReturnValue(random)
      a.line.switches.failure = 'offline'
      expect(await gapsBetweenTries(6)).toEqual(gaps)
      a.line.switches.failure = null
      expect(await gapsBetweenTries(1)).toEqual([10_000])
    },
  )

  test('the count follows each change while offline, and reconnecting sends them at once', async () => {
    a.line.switches.failure = 'offline'
    await wait(120_000)
    await callsWithin(1000, () => a.addNote(id, 'A note'))
    expect(a.status().text).toBe('Offline, 1 change waiting')
    a.line.switches.failure = null
    expect(await callsWithin(0, reconnect)).toEqual(['push', 'pull'])
    expect(a.status().text).toBe('Up to date')
  })

  test('leaving sends the last change, the background is silent, and returning syncs at once', async () => {
    await a.addNote(id, 'Just before leaving')
    const onLeaving = await callsWithin(0, () => schedule.setInFront(false))
    expect(onLeaving).toEqual(['push', 'pull'])
    expect(await callsWithin(600_000)).toEqual([])
    expect(await callsWithin(0, () => schedule.setInFront(true))).toEqual([
      'pull',
    ])
  })

  test('a wait that the server asks for is kept, whatever happens meanwhile', async () => {
    a.line.switches = { refusal: 'tooManyRequests', retryAfterMs: 45_000 }
    await wait(10_000)
    a.line.switches = {}
    const early = await callsWithin(44_000, () => {
      reconnect()
      return a.addNote(id, 'A note')
    })
    expect(early).toEqual([])
    expect(await callsWithin(1000)).toEqual(['push', 'pull'])
  })

  test('a slow server is never sent a second request beside the first', async () => {
    a.line.switches.delayMs = 25_000
    const calls = await callsWithin(24_000, async () => {
      for (let times = 0; times < 3; times++) await callsWithin(0, reconnect)
    })
    expect(calls).toEqual(['pull'])
  })

  test('a device that was shut out stops asking, and starts again when it is paired', async () => {
    const [first] = await b.engine.listDevices()
    await b.engine.unpair(first.deviceId)
    expect(await callsWithin(600_000)).toEqual(['pull'])
    await a.engine.join(await b.engine.invite())
    await wait(1000)
    expect(a.status().text).toBe('Up to date')
  })

  test('nothing causes a request while sync is off, and turning it on syncs at once', async () => {
    await a.engine.setEnabled(false)
    const calls = await callsWithin(600_000, async () => {
      await a.addNote(id, 'A note')
      reconnect()
      schedule.setInFront(false)
      schedule.setInFront(true)
    })
    expect(calls).toEqual([])
    expect(jest.getTimerCount()).toBe(0)
    expect(await callsWithin(0, () => a.engine.setEnabled(true))).toEqual([
      'push',
      'pull',
    ])
  })
})
