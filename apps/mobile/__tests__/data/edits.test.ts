import { DAY_MS } from '@tornleaf/schemas'
import { getCard } from '@/data/card-reads'
import { editCard } from '@/data/card-writes'
import { deleteRecord } from '@/data/deletion'
import { sweepFiles } from '@/data/file-sweep'
import { mergeRecords } from '@/data/merge'
import { keepOriginal } from '@/data/originals'
import { findRecord, selectRecords } from '@/data/record-reads'
import { isWaiting } from '@/data/sql'
import { cards } from '@/data/tables'
import { localDay } from '@/lib/calendar'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

const LEAST_DEVICE = '00000000-0000-4000-8000-000000000000'
const GREATEST_DEVICE = 'ffffffff-ffff-4fff-bfff-ffffffffffff'
const FAR_AHEAD = '2999-01-01T00:00:00.000Z'

let deck, storage, id
beforeEach(async () => {
  deck = await openTestDeck()
  storage = deck.storage
  id = await deck.addCard({ name: 'Sun' })
})
afterEach(removeTestDecks)

const held = (entity = 'card') =>
  storage.read((db) => findRecord(db, { entity, id }))
const waitingCards = () =>
  storage.read((db) => selectRecords(db, 'card', isWaiting(cards)))

async function arrive(version, payload, entity) {
  const record = await held(entity)
  const incoming = {
    ...record,
    ...version,
    payload: { ...record.payload, ...payload },
  }
  await storage.write((tx) => mergeRecords(tx, [incoming], { waiting: false }))
  await sweepFiles(storage)
}

it('stamps an edit later than a version from a fast clock, and marks it as waiting', async () => {
  await arrive({ updatedAt: FAR_AHEAD }, { name: 'Ahead' })
  expect(await waitingCards()).toEqual([])

  await editCard(storage, { id, changes: { name: 'Mine' } })
  expect(await waitingCards()).toMatchObject([
    { updatedAt: '2999-01-01T00:00:00.001Z', payload: { name: 'Mine' } },
  ])
})

it('gives a tie to the greater device', async () => {
  await arrive({ deviceId: LEAST_DEVICE }, { name: 'Least' })
  expect((await held()).payload.name).toBe('Sun')
  await arrive({ deviceId: GREATEST_DEVICE }, { name: 'Greatest' })
  expect((await held()).payload.name).toBe('Greatest')
})

it('writes nothing for an unchanged Save', async () => {
  const before = await held()
  await editCard(storage, { id, changes: { name: 'Sun' } })
  await editCard(storage, { id, changes: {} })
  expect(await held()).toEqual(before)
})

it('keeps an edit that arrived while the form was open, with its date from the future', async () => {
  await arrive(
    { updatedAt: FAR_AHEAD },
    { suit: 'Council', dateMade: '2998-01-01' },
  )
  await editCard(storage, { id, changes: { name: 'Mine' } })
  expect(await getCard(storage, id)).toMatchObject({
    name: 'Mine',
    suit: 'Council',
    dateMade: '2998-01-01',
  })
})

it('brings back a card that was deleted under its open form', async () => {
  await deleteRecord(storage, { entity: 'card', id })
  await editCard(storage, { id, changes: { name: 'Mine' } })
  expect(await getCard(storage, id)).toMatchObject({ name: 'Mine' })
})

it('refuses a date made tomorrow', async () => {
  const dateMade = localDay(Date.now() + 2 * DAY_MS)
  await expect(deck.addCard({ dateMade })).rejects.toThrow('future')
  await expect(
    editCard(storage, { id, changes: { dateMade } }),
  ).rejects.toThrow('future')
})

it('keeps a picture that was replaced elsewhere, twice over, until its successor is here', async () => {
  const oldPaths = deck.storedPaths()
  const [skipped, successor] = [await deck.pick(), await deck.pick()]
  await arrive(
    { updatedAt: '2998-01-01T00:00:00.000Z' },
    { sha256: skipped.sha256 },
    'cardImage',
  )
  await arrive(
    { updatedAt: FAR_AHEAD },
    { sha256: successor.sha256 },
    'cardImage',
  )
  expect((await getCard(storage, id)).files).toBeNull()
  expect(deck.storedPaths()).toEqual(oldPaths)

  await keepOriginal(storage, {
    picture: successor,
    deliver: (to) => storage.files.copy(successor.file, to),
  })
  const { files } = await getCard(storage, id)
  expect(deck.storedPaths()).toEqual([files.originalPath, files.thumbPath])
})
