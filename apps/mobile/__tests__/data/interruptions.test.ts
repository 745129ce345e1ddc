import { getCards } from '@/data/card-reads'
import { findCardIds } from '@/data/card-search'
import { conditionOf, storedFile } from '@/data/stored-files'
import { WHOLE_DECK } from '@/lib/card-filter'
import { DISK_FULL, explain } from '@/lib/errors'
import { createNodeServices } from '../../../../test/stand-ins/node-services'
import {
  SOME_DETAILS,
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'
import { addCard, editCard } from '@/data/card-writes'
import { openStorage } from '@/data/storage'
import { interruptible } from './interruptible'

afterEach(removeTestDecks)

const JOBS = {
  adding: {
    run: (storage, _id, picture) =>
      addCard(storage, { details: { ...SOME_DETAILS, name: 'New' }, picture }),
    after: (old, fresh) => [
      ['New', fresh],
      ['Old', old],
    ],
  },
  replacing: {
    run: (storage, id, picture) =>
      editCard(storage, { id, changes: { name: 'New' }, picture }),
    after: (_old, fresh) => [['New', fresh]],
  },
}

describe.each(['adding', 'replacing'])('%s a picture', (job) => {
  it.each(['fails', 'stops dead'])(
    'leaves the old deck or the new one, whole, whichever step %s',
    async (how) => {
      const outcomes = new Set()
      for (let nth = 0, hit = true; hit; nth++) {
        const first = await openTestDeck()
        const [old, fresh] = [await first.pick(), await first.pick()]
        const id = await first.addCard({ name: 'Old' }, old)
        await first.storage.close()

        const run = interruptible(first.services, how)
        const storage = await openStorage(run.services)
        run.arm(nth)
        const told = await Promise.race([
          JOBS[job].run(storage, id, fresh).then(() => 'saved', explain),
          run.state.stopped.then(() => 'nothing'),
        ])
        await run.endProcess()
        hit = run.state.hit

        const next = await openTestDeck(createNodeServices(first.services.root))
        const deck = await getCards(
          next.storage,
          await findCardIds(next.storage, { ...WHOLE_DECK, sort: 'name' }),
        )
        const shown = deck.map(({ name, image }) => [name, image.sha256])
        const before = [['Old', old.sha256]]
        const after = JOBS[job].after(old.sha256, fresh.sha256)
        expect(
          { saved: [after], [DISK_FULL]: [before], nothing: [before, after] }[
            told
          ],
        ).toContainEqual(shown)
        for (const { files, image } of deck) {
          expect(
            await conditionOf(
              next.storage,
              storedFile(files.originalPath),
              image,
            ),
          ).toBe('whole')
        }
        const named = deck
          .flatMap(({ files }) => [files.originalPath, files.thumbPath])
          .filter(Boolean)
        expect(next.storedPaths()).toEqual(named.sort())
        if (hit) outcomes.add(deck[0].name)
      }
      // Interruptions fell on both sides of the commit.
      expect([...outcomes].sort()).toEqual(['New', 'Old'])
    },
    120_000,
  )
})
