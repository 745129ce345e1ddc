import { DAY_MS } from '@tornleaf/schemas'
import { createMemorySyncServer } from '../stand-ins/memory-sync-server'
import { removeTestDecks } from '../stand-ins/test-deck'
import {
  aCard,
  createDisk,
  expectRefusal,
  pullAll,
  start,
} from './contract/subject'

afterEach(removeTestDecks)

async function setUp() {
  const server = createMemorySyncServer()
  const { files } = createDisk()
  const link = server.connect(files)
  const a = await start(link)
  return { server, link, a, elsewhere: server.connect(files).space(a) }
}

describe('the stand-in', () => {
  it.each([
    ['offline', 0],
    ['lostResponse', 1],
  ] as const)(
    'fails one line as %s, having stored %i',
    async (failure, stored) => {
      const { link, a, elsewhere } = await setUp()
      link.switches.failure = failure
      await expect(a.push([aCard()])).rejects.toMatchObject({
        name: 'SyncUnreachable',
      })
      expect(await pullAll(elsewhere)).toHaveLength(stored)
    },
  )

  it('refuses the chosen calls on every line', async () => {
    const { server, a } = await setUp()
    server.switches = {
      refusal: 'tooManyRequests',
      retryAfterMs: 2000,
      only: ['push'],
    }
    await expectRefusal(a.push([aCard()]), 'tooManyRequests', 2000)
    expect(await pullAll(a)).toEqual([])
  })

  it('delays a call, which can be cancelled meanwhile', async () => {
    const { link, a, elsewhere } = await setUp()
    link.switches.delayMs = DAY_MS
    const controller = new AbortController()
    const push = a.push([aCard()], controller.signal)
    expect(await pullAll(elsewhere)).toEqual([])
    controller.abort()
    await expect(push).rejects.toMatchObject({ reason: 'cancelled' })
  })

  it('stamps by the clock that it was set to', async () => {
    const { server, a } = await setUp()
    server.setClock(Date.parse('2050-06-01T00:00:00Z'))
    await a.push([aCard()])
    expect((await a.pull(null)).lastPulledAt).toMatch(/^2050-06-01/)
  })

  it('goes back to a dump under a new generation', async () => {
    const { server, a } = await setUp()
    const early = aCard()
    await a.push([early])
    const dump = server.dump()
    await a.push([aCard()])
    server.wipe()
    await expectRefusal(a.pull(null), 'notPaired')

    server.restore(dump)
    const page = await a.pull(null)
    expect(page.records).toEqual([early])
    expect(page.generation).not.toBe(a.generation)
  })
})
