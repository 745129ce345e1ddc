import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@tornleaf/schemas'
import { deleteRecord } from '@/data/deletion'
import { keepDraft } from '@/data/drafts'
import { findNotes, openNotesOf, saveNote } from '@/data/notes'
import { purge } from '@/data/purge'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { openReadingDeck } from './reading-deck'

let deck, storage, cardId
beforeEach(async () => {
  deck = await openReadingDeck(2)
  storage = deck.storage
  cardId = deck.ids[0]
})
afterEach(removeTestDecks)

const blank = () => ({
  id: randomUUID(),
  cardId,
  text: '',
  source: 'free',
  createdAt: '',
})
const texts = async () => (await deck.notesOn(cardId)).map(({ text }) => text)

async function write(text) {
  deck.services.clock.advance(1000)
  await saveNote(storage, { note: blank(), text })
  return (await deck.notesOn(cardId))[0]
}

test('a card lists its own live notes, newest first, and counts those past the limit', async () => {
  for (const text of ['one', 'two', 'three']) await write(text)
  await deleteRecord(storage, { entity: 'note', id: (await write('gone')).id })
  expect(await findNotes(storage, { cardId, limit: 2 })).toMatchObject({
    notes: [{ text: 'three', source: 'free' }, { text: 'two' }],
    total: 3,
  })
  expect(await deck.notesOn(deck.ids[1])).toEqual([])
})

test('saving a new note twice stores it once, and drops only its own draft', async () => {
  const [saved, other] = [blank(), blank()].map((note) => ({
    note,
    typed: 'x',
  }))
  await keepDraft(storage, openNotesOf(cardId), [saved, other])
  await saveNote(storage, { note: saved.note, text: 'x' })
  await saveNote(storage, { note: saved.note, text: 'x' })
  expect(await texts()).toEqual(['x'])
  expect(await deck.draftIn(openNotesOf(cardId))).toEqual([other])
})

test('a note past the limit is refused, and its draft stays whole', async () => {
  const open = { note: blank(), typed: 'a'.repeat(10_001) }
  await keepDraft(storage, openNotesOf(cardId), [open])
  await expect(
    saveNote(storage, { note: open.note, text: open.typed }),
  ).rejects.toThrow('up to 10,000 characters')
  expect(await deck.draftIn(openNotesOf(cardId))).toEqual([open])
})

test('an unchanged Save does not undo an edit made while the note was open', async () => {
  const note = await write('first')
  await saveNote(storage, { note, text: 'from elsewhere' })
  await saveNote(storage, { note, text: 'first' })
  expect(await texts()).toEqual(['from elsewhere'])
})

test('an edit brings back a note that was deleted while it was open, under its old date', async () => {
  const note = await write('first')
  await deleteRecord(storage, { entity: 'note', id: note.id })
  await saveNote(storage, { note, text: 'second' })
  expect(await deck.notesOn(cardId)).toEqual([{ ...note, text: 'second' }])
})

test('a half-written note waits with its deleted card, and is wiped with it', async () => {
  const open = [{ note: blank(), typed: 'private' }]
  const slots = deck.ids.map(openNotesOf)
  for (const slot of slots) await keepDraft(storage, slot, open)
  await deleteRecord(storage, { entity: 'card', id: cardId })
  await purge(storage)
  expect(await Promise.all(slots.map(deck.draftIn))).toEqual([open, open])

  deck.services.clock.advance(31 * DAY_MS)
  await purge(storage)
  expect(await Promise.all(slots.map(deck.draftIn))).toEqual([null, open])
})
