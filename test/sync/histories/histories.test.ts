import { DAY_MS } from '@tornleaf/schemas'
import fc from 'fast-check'
import { removeTestDevices } from '../../stand-ins/test-device'
import { isLive } from './oracle'
import { histories } from './steps'
import { openWorld } from './world'

const numRuns = Number(process.env.SYNC_HISTORIES ?? 12)
const seed = Number(process.env.SYNC_SEED ?? 1)

async function expectSamePictures({ devices, oracle }) {
  for (const card of await devices[0].records()) {
    if (card.entity !== 'card' || !isLive(card)) continue
    const [first, ...others] = await Promise.all(
      devices.map((device) => device.pictureOf(card.id)),
    )
    expect(others).toEqual([first, first])
    if (!oracle.wasEverPurged(card)) expect(first).not.toBeNull()
  }
}

async function live(history) {
  const world = await openWorld()
  const { oracle, run, settle } = world
  for (const step of history) await run(step)
  await settle()
  oracle.expectAllEqual()
  oracle.expectNothingLost()
  await expectSamePictures(world)

  await run({ type: 'wait', device: 0, ms: 100 * DAY_MS })
  await run({ type: 'sweep', device: 0 })
  await settle()
  oracle.expectEvenHiddenEqual()
  await expectSamePictures(world)
  return oracle.seen
}

test(
  'after any history three devices end equal, and lose only what a later edit or the purge gives up',
  async () => {
    const seen = { purges: 0, revivals: 0, conflicts: 0 }
    await fc.assert(
      fc
        .asyncProperty(histories, async (history) => {
          const counts = await live(history)
          for (const kind in seen) seen[kind] += counts[kind]
        })
        .afterEach(removeTestDevices),
      { numRuns, seed, unbiased: true, includeErrorInReport: true },
    )
    // Histories without these would pass for any engine.
    expect(Object.values(seen)).not.toContain(0)
  },
  numRuns * 60_000,
)
