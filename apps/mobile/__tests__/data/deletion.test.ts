import { readFileSync } from 'node:fs'
import { DAY_MS } from '@tornleaf/schemas'
import { typedIn } from '@/data/card-drafts'
import { getCard } from '@/data/card-reads'
import { bringBack, deleteRecord } from '@/data/deletion'
import { keepDraft } from '@/data/drafts'
import { saveRecord } from '@/data/edits'
import { mergeRecords } from '@/data/merge'
import { findNotes, openNotesOf } from '@/data/notes'
import { purge, purgeUnlessSyncing } from '@/data/purge'
import { editDraftOf } from '@/data/reading-writes'
import { listRecentlyDeleted } from '@/data/recently-deleted'
import { allRecords, findRecord, selectRecords } from '@/data/record-reads'
import { drafts, syncState } from '@/data/tables'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

let deck, storage, picture, card
beforeEach(async () => {
  deck = await openTestDeck()
  storage = deck.storage
  picture = await deck.pick()
  card = {
    entity: 'card',
    id: await deck.addCard(
      { name: 'Sun', statement: 'a private statement' },
      picture,
    ),
  }
})
afterEach(removeTestDecks)

async function save(entity, payload) {
  const name = { entity, id: storage.crypto.uuid() }
  const now = new Date().toISOString()
  await storage.write((tx) =>
    saveRecord(tx, name, {
      cardId: card.id,
      createdAt: now,
      drawnAt: now,
      deleted: false,
      ...payload,
    }),
  )
  return name
}
const writeNote = (text, draw) =>
  save('note', {
    text,
    source: draw ? 'oneCard' : 'free',
    readingId: draw?.id ?? null,
  })
const noteTexts = async () =>
  (await storage.read((db) => selectRecords(db, 'note'))).map(
    ({ payload }) => payload.text,
  )

async function purgeAfter(days) {
  deck.services.clock.advance(days * DAY_MS)
  await purge(storage)
}

it('brings a card back whole on day 29', async () => {
  await writeNote('kept')
  const before = {
    card: await getCard(storage, card.id),
    paths: deck.storedPaths(),
  }
  await deleteRecord(storage, card)
  expect(await getCard(storage, card.id)).toBeNull()
  await purgeAfter(29)
  expect(await listRecentlyDeleted(storage)).toMatchObject([
    { ...card, cardName: 'Sun', daysLeft: 1 },
  ])

  await bringBack(storage, card)
  await purgeAfter(5)
  expect({
    card: await getCard(storage, card.id),
    paths: deck.storedPaths(),
  }).toEqual(before)
  expect(await noteTexts()).toEqual(['kept'])
})

it('leaves only the last name on day 30, even in the database file', async () => {
  await writeNote('a private note')
  await deleteRecord(storage, card)
  const { updatedAt, deviceId } = await storage.read((db) =>
    findRecord(db, card),
  )
  await purgeAfter(30)

  expect(await storage.read(allRecords)).toEqual([
    {
      ...card,
      updatedAt,
      deviceId,
      payload: { deleted: true, purged: true, name: 'Sun' },
    },
  ])
  expect(deck.storedPaths()).toEqual([])
  await expect(bringBack(storage, card)).rejects.toThrow('deleted for good')
  await storage.close()
  expect(readFileSync(deck.services.databasePath).includes('a private')).toBe(
    false,
  )
})

it('keeps a picture that another card shares', async () => {
  await deck.addCard({ name: 'Twin' }, picture)
  const paths = deck.storedPaths()
  await deleteRecord(storage, card)
  await purgeAfter(30)
  expect(deck.storedPaths()).toEqual(paths)
})

it("keeps a reading's note until both its card and its reading are purged", async () => {
  const draw = await save('draw', { drawnOn: '2020-01-01' })
  await writeNote('drawn', draw)
  await deleteRecord(storage, card)
  await purgeAfter(30)
  await deleteRecord(storage, draw)
  await purgeAfter(29)
  expect(await noteTexts()).toEqual(['drawn'])
  await purgeAfter(1)
  expect(await noteTexts()).toEqual([])
})

it('takes a note with its card though the clock has gone back since the note', async () => {
  await writeNote('earlier')
  deck.services.clock.advance(DAY_MS)
  await writeNote('from a fast clock')
  deck.services.clock.advance(-DAY_MS)
  await deleteRecord(storage, card)
  await purgeAfter(30)
  expect(await noteTexts()).toEqual([])
})

it('keeps and lists a note that is newer than the deletion of its card', async () => {
  await deleteRecord(storage, card)
  deck.services.clock.advance(DAY_MS)
  await writeNote('written offline')
  await purgeAfter(60)
  expect(await listRecentlyDeleted(storage)).toMatchObject([
    {
      entity: 'note',
      cardName: 'Sun',
      text: 'written offline',
      daysLeft: null,
    },
  ])
})

it('counts the thirty days from when this device learned of a deletion that was purged elsewhere', async () => {
  const held = await storage.read((db) => findRecord(db, card))
  const bare = {
    ...held,
    updatedAt: new Date(Date.now() + 1000).toISOString(),
    payload: { deleted: true, purged: true, name: 'Sun' },
  }
  deck.services.clock.advance(100 * DAY_MS)
  await storage.write((tx) => mergeRecords(tx, [bare], { waiting: false }))
  await purgeAfter(29)

  await bringBack(storage, card)
  expect(await getCard(storage, card.id)).toMatchObject({
    statement: 'a private statement',
    image: { sha256: picture.sha256 },
  })
})

it('leaves the purge to the engine while sync is on', async () => {
  await deleteRecord(storage, card)
  await storage.write(({ db }) =>
    db.update(syncState).set({ enabled: true, spaceId: storage.crypto.uuid() }),
  )
  deck.services.clock.advance(31 * DAY_MS)
  await purgeUnlessSyncing(storage)
  expect(await listRecentlyDeleted(storage)).toMatchObject([
    { ...card, daysLeft: 0 },
  ])
})

it('purges when sync is switched on but there is nothing to sync with', async () => {
  await deleteRecord(storage, card)
  await storage.write(({ db }) => db.update(syncState).set({ enabled: true }))
  deck.services.clock.advance(31 * DAY_MS)
  await purgeUnlessSyncing(storage)
  expect(await listRecentlyDeleted(storage)).toEqual([])
})

const filesHold = (text) =>
  ['', '-wal'].some((ending) =>
    readFileSync(deck.services.databasePath + ending).includes(text),
  )

it('wipes purged writing from a database that stays open, as it does on a phone', async () => {
  await deleteRecord(storage, card)
  await purgeAfter(29)
  expect(filesHold('a private')).toBe(true)
  await purgeAfter(1)
  expect(filesHold('a private')).toBe(false)
})

it('drops the edit drafts of a purged card and a purged reading', async () => {
  const draw = await save('draw', { drawnOn: '2020-01-01' })
  const values = { question: '', notes: [], overallNote: 'half written' }
  await keepDraft(storage, editDraftOf(draw.id), { opened: values, values })
  await keepDraft(storage, typedIn(card.id), { statement: 'half written' })
  await keepDraft(storage, typedIn(null), { name: 'Moon' })
  await deleteRecord(storage, card)
  await deleteRecord(storage, draw)
  await purgeAfter(30)
  expect(await storage.read((db) => db.select().from(drafts))).toMatchObject([
    { value: { name: 'Moon' } },
  ])
})

it('keeps no copy of a purged note that was once left open', async () => {
  const name = await writeNote('a secret note')
  const { notes } = await findNotes(storage, { cardId: card.id, limit: 1 })
  const open = notes.map((note) => ({ note, typed: note.text }))
  await keepDraft(storage, openNotesOf(card.id), open)
  await deleteRecord(storage, name)
  await purgeAfter(30)
  expect(await storage.read((db) => db.select().from(drafts))).toEqual([])
  expect(filesHold('a secret')).toBe(false)
})
