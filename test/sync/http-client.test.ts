import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { type RequestListener, type Server, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Network } from '@/lib/services'
import { createHttpSyncServer } from '@/sync/http-sync-server'
import type { UnreachableReason } from '@/sync/sync-server'
import { createNodeNetwork } from '../stand-ins/node-network'
import { removeTestDecks } from '../stand-ins/test-deck'
import { aCard, aDevice, createDisk } from './contract/subject'

const CREDENTIALS = { spaceId: randomUUID(), secret: 'a'.repeat(64) }
const listening: Server[] = []

afterEach(async () => {
  jest.useRealTimers()
  for (const server of listening.splice(0)) server.close().closeAllConnections()
  await removeTestDecks()
})

async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1')
  listening.push(server)
  await once(server, 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}

async function callsTo(listener: RequestListener, limitMs = 50_000) {
  const disk = createDisk()
  const { sha256, file } = await disk.picture()
  const server = createHttpSyncServer(
    createNodeNetwork(disk.files),
    `${await serve(listener)}/deck/`,
    { answerMs: limitMs, stallMs: limitMs, slowestBytesPerMs: Infinity },
  )
  const space = server.space(CREDENTIALS)
  const calls: ((signal?: AbortSignal) => Promise<unknown>)[] = [
    (signal) => server.startSpace(aDevice(), signal),
    (signal) => server.joinSpace('00000-00000', aDevice(), signal),
    space.invite,
    space.listDevices,
    (signal) => space.removeDevice(randomUUID(), signal),
    space.erase,
    (signal) => space.push([aCard()], signal),
    (signal) => space.pull(null, signal),
    (signal) => space.hasImage(sha256, signal),
    (signal) => space.uploadImage(sha256, file, signal),
  ]
  const download = (signal?: AbortSignal) =>
    space.downloadImage(sha256, disk.newFile(), signal)
  return { space, calls, download }
}

function expectUnreachable(call: Promise<unknown>, reason: UnreachableReason) {
  return expect(call).rejects.toMatchObject({ name: 'SyncUnreachable', reason })
}

function downloadThrough(download: Network['download']) {
  const disk = createDisk()
  const network = { ...createNodeNetwork(disk.files), download }
  return createHttpSyncServer(network, 'unused:')
    .space(CREDENTIALS)
    .downloadImage('b'.repeat(64), disk.newFile())
}

describe('the HTTP client', () => {
  it('never takes a captive portal’s page for success', async () => {
    const { calls } = await callsTo((_, response) => response.end('<h1>Wi-Fi'))
    for (const call of calls) await expectUnreachable(call(), 'notASyncServer')
  })

  it.each([
    [401, 'notASyncServer'],
    [404, 'notASyncServer'],
    [511, 'notASyncServer'],
    [413, 'proxyLimit'],
    [502, 'serverTrouble'],
  ] as const)(
    'takes a proxy’s %i as %s, not as a refusal',
    async (status, reason) => {
      const { calls, download } = await callsTo((_, response) =>
        response.writeHead(status).end(),
      )
      for (const call of [...calls, download])
        await expectUnreachable(call(), reason)
    },
  )

  it('keeps the address’s path, and does not follow a redirect with the deck', async () => {
    const paths: unknown[] = []
    const { space } = await callsTo((request, response) => {
      paths.push(request.url)
      response.writeHead(307, { location: '/elsewhere' }).end()
    })
    await expectUnreachable(space.push([aCard()]), 'notASyncServer')
    expect(paths).toEqual(['/deck/sync/push'])
  })

  it('fails a page with a record that it cannot read, rather than page past it', async () => {
    const page = {
      records: [aCard({ name: '' })],
      lastPulledAt: new Date().toISOString(),
      more: false,
      generation: randomUUID(),
    }
    const { space } = await callsTo((_, response) =>
      response.end(JSON.stringify(page)),
    )
    await expectUnreachable(space.pull(null), 'notASyncServer')
  })

  it('reports a dropped connection', async () => {
    const { calls, download } = await callsTo(({ socket }) => socket.destroy())
    for (const call of [...calls, download])
      await expectUnreachable(call(), 'noConnection')
  })

  it('gives up on a server that never answers', async () => {
    const { calls, download } = await callsTo(() => {}, 20)
    for (const call of [...calls, download])
      await expectUnreachable(call(), 'timedOut')
  })

  it('gives up on an answer that stops halfway', async () => {
    const { space, download } = await callsTo(
      (_, response) => response.write('{'),
      200,
    )
    await expectUnreachable(space.pull(null), 'timedOut')
    await expectUnreachable(download(), 'timedOut')
  })

  it('hangs up when a call is cancelled, and starts none after that', async () => {
    let controller: AbortController
    const hangUps: Promise<unknown>[] = []
    const { calls, download } = await callsTo((request, response) => {
      request.resume()
      hangUps.push(once(response, 'close'))
      controller.abort()
    })
    for (const call of [...calls, download]) {
      controller = new AbortController()
      await expectUnreachable(call(controller.signal), 'cancelled')
      await expectUnreachable(call(controller.signal), 'cancelled')
    }
    expect(await Promise.all(hangUps)).toHaveLength(calls.length + 1)
  })

  it('lets a transfer run for an hour as long as bytes move', async () => {
    jest.useFakeTimers()
    const slow = downloadThrough(async (_, { onProgress }) => {
      for (let step = 0; step < 180; step++) {
        jest.advanceTimersByTime(20_000)
        onProgress()
      }
    })
    expect(await slow).toBe(true)
    expect(jest.getTimerCount()).toBe(0)
  })

  it('does not blame the connection for a full disk', async () => {
    const full = new Error('ENOSPC: no space left on device')
    await expect(downloadThrough(() => Promise.reject(full))).rejects.toBe(full)
  })
})
