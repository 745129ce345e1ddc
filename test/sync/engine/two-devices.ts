import { DAY_MS } from '@tornleaf/schemas'
import { createMemorySyncServer } from '../../stand-ins/memory-sync-server'
import type { SyncCall } from '../../stand-ins/sync-switches'
import {
  type TestDevice,
  openTestDevice,
  pair,
  removeTestDevices,
  syncInTurn,
} from '../../stand-ins/test-device'

afterEach(removeTestDevices)

/** Paired, and in step on one card. */
export async function twoDevices(
  options?: Parameters<typeof createMemorySyncServer>[0],
) {
  const server = createMemorySyncServer(options)
  const a = await openTestDevice(server)
  const b = await openTestDevice(server)
  await pair(a, b)
  const id = await a.addCard()
  await syncInTurn(a, b)
  return {
    server,
    a,
    b,
    id,
    card: { entity: 'card', id } as const,
    space: () => [...server.spaces.values()].at(-1)!,
    passDays(days: number) {
      server.setClock(server.now() + days * DAY_MS)
      for (const { services } of [a, b]) services.clock.advance(days * DAY_MS)
    },
  }
}

/** Acts once, after the server has done this call's work and before the device hears of it. */
export function during(device: TestDevice, call: SyncCall, act: () => unknown) {
  device.line.switches.beforeAnswer = (current) => {
    if (current !== call) return
    device.line.switches.beforeAnswer = null
    return act()
  }
}

export async function callsOf(device: TestDevice, work: () => unknown) {
  const before = device.line.calls.length
  await work()
  return device.line.calls.slice(before)
}
