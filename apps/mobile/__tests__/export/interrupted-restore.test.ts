import { editCard } from '@/data/card-writes'
import { openStorage } from '@/data/storage'
import { restoreBackup } from '@/export/backup/restore-backup'
import { JobCancelled } from '@/lib/long-job'
import { createNodeServices } from '../../../../test/stand-ins/node-services'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { interruptible } from '../data/interruptible'
import {
  UNWATCHED,
  cancellingAt,
  openDeck,
  openFilledDeck,
} from './backup-decks'

afterEach(removeTestDecks)

it('keeps the whole cards so far when it is cancelled, and finishes when run again', async () => {
  const [phone, tablet] = [await openFilledDeck(), await openDeck()]
  const { zip } = await phone.backUp()
  await expect(tablet.restore(zip, cancellingAt(2))).rejects.toThrow(
    JobCancelled,
  )

  const soFar = await tablet.pictures()
  expect(Object.keys(soFar)).toHaveLength(2)
  expect(await phone.pictures()).toMatchObject(soFar)
  expect(tablet.storedPaths()).toHaveLength(4)

  expect(await tablet.restore(zip)).toMatchObject({ added: { card: 2 } })
  expect(await tablet.records()).toEqual(await phone.records())
})

it.each(['fails', 'stops dead'])(
  'leaves a whole deck whichever step %s, and finishes when run again',
  async (how) => {
    const phone = await openDeck()
    const id = await phone.addCard({ name: 'Old' })
    const [earlier, { Old }] = [await phone.backUp(), await phone.pictures()]
    await editCard(phone.storage, {
      id,
      changes: { name: 'Replaced' },
      picture: await phone.pick(),
    })
    await phone.addNote(await phone.addCard({ name: 'Added' }), 'Its note')
    const { zip } = await phone.backUp()
    const { Replaced, Added } = await phone.pictures()
    const seen = new Set()

    for (let nth = 0, hit = true; hit; nth++) {
      const tablet = await openDeck()
      await tablet.restore(earlier.zip)
      await tablet.storage.close()
      const run = interruptible(tablet.services, how)
      const storage = await openStorage(run.services)
      run.arm(nth)
      await Promise.race([
        restoreBackup(storage, tablet.pickedFile(zip), UNWATCHED).catch(String),
        run.state.stopped,
      ])
      await run.endProcess()
      hit = run.state.hit

      const next = await openDeck(createNodeServices(tablet.services.root))
      const left = await next.pictures()
      expect([
        { Old },
        { Old, Added },
        { Replaced },
        { Replaced, Added },
      ]).toContainEqual(left)
      expect(await next.notes()).toEqual(left.Added ? ['Its note'] : [])
      seen.add(Object.keys(left).sort().join())

      await next.restore(zip)
      expect(await next.records()).toEqual(await phone.records())
      expect(await next.pictures()).toEqual({ Replaced, Added })
      expect(phone.storedPaths()).toEqual(
        expect.arrayContaining(next.storedPaths()),
      )
      await next.storage.close()
    }
    expect(seen.size).toBe(3)
  },
  240_000,
)
