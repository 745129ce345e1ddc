import { purgeUnlessSyncing } from '@/data/purge'
import { createMemorySyncServer } from '../../stand-ins/memory-sync-server'
import { createNodeServices } from '../../stand-ins/node-services'
import { openTestDeck, scratchFolder } from '../../stand-ins/test-deck'
import {
  type TestDevice,
  openTestDevice,
  pair,
} from '../../stand-ins/test-device'
import { createOracle } from './oracle'
import { choose, createUserSteps } from './user-steps'

/** Three real engines and a server. Time and ids are counted out, so a history always runs alike. */
export async function openWorld() {
  let time = Date.UTC(2026, 0, 1)
  let idsGiven = 0
  const skews = [0, 0, 0]
  const server = createMemorySyncServer({
    clock: { now: () => time },
    limits: { requestsPerDevice: Infinity },
    pageSize: 7,
  })
  const oracle = createOracle()
  const dumps = []

  const devices: TestDevice[] = []
  for (const index of skews.keys()) {
    const services = createNodeServices(scratchFolder())
    services.clock.now = () => time + skews[index]
    services.crypto.uuid = () =>
      `00000000-0000-4000-8000-${String(++idsGiven).padStart(12, '0')}`
    services.pictures.writeScaledCopy = () =>
      Promise.reject(new Error('These pictures are a few bytes of text'))
    devices.push(await openTestDevice(server, await openTestDeck(services)))
  }

  async function observe(index: number) {
    oracle.observe(index, await devices[index].records(), time + skews[index])
  }

  async function syncInterrupted(
    { line, sync }: TestDevice,
    atCall,
    interrupt,
  ) {
    const switches = { ...line.switches }
    let calls = 0
    let interruption
    line.switches.beforeAnswer = () =>
      calls++ === atCall && (interruption = interrupt())
    await sync()
    line.switches = switches
    // The engine takes its failure for a lost connection.
    await interruption
  }

  const steps = {
    ...createUserSteps(),
    sync: (device) => device.sync(),
    brokenSync: (device, { atCall, failure }) =>
      syncInterrupted(device, atCall, () => {
        device.line.switches.failure = failure
      }),
    busySync: (device, step) =>
      syncInterrupted(device, step.atCall, async () => {
        await observe(step.device)
        await run({ ...step.meanwhile, device: step.device })
      }),
    async editAgainDuringPush(_, { device, which }) {
      const edit = { type: 'edit', device, which }
      await run(edit)
      await run({ type: 'busySync', device, atCall: 0, meanwhile: edit })
    },
    loseOrRegainConnection({ line: { switches } }) {
      switches.failure = switches.failure ? null : 'offline'
    },
    async purgeWithSyncOff({ engine, storage }) {
      await engine.setEnabled(false)
      await purgeUnlessSyncing(storage)
      await engine.setEnabled(true)
    },
    setClock: (_, { device, skew }) => (skews[device] = skew),
    wait: (_, { ms }) => (time += ms),
    sweep: () => server.sweep(),
    dumpServer: () => dumps.push(server.dump()),
    restoreServer: (_, { which }) => server.restore(choose(dumps, which)),
  }

  async function run(step) {
    await steps[step.type](devices[step.device], step)
    await observe(step.device)
  }

  /** Reconnects all, and syncs them until a whole round pushes and uploads nothing. */
  async function settle() {
    for (let round = 0; round < 6; round++) {
      time += 60_000
      for (const [device, { line }] of devices.entries()) {
        line.switches = {}
        line.calls.length = 0
        await run({ type: 'sync', device })
      }
      const calls = devices.flatMap(({ line }) => line.calls)
      if (!calls.includes('push') && !calls.includes('uploadImage')) return
    }
    throw new Error('The devices never came to rest')
  }

  await pair(...devices)
  for (const picture of [0, 1, 2, 3])
    await run({ type: 'addCard', device: 0, picture })
  await settle()
  await run({ type: 'backUp', device: 0 })
  await run({ type: 'dumpServer', device: 0 })
  return { devices, oracle, run, settle }
}
