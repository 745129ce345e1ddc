import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@tornleaf/schemas'
import { deleteRecord } from '@/data/deletion'
import { mergeRecords } from '@/data/merge'
import { purge } from '@/data/purge'
import { getReading } from '@/data/reading-reads'
import { editReading, saveManualReading } from '@/data/reading-writes'
import { allRecords } from '@/data/record-reads'
import { localDay } from '@/lib/calendar'
import { changesIn, editValuesOf, resumeEdit } from '@/lib/reading-forms'
import { nameInReading } from '@/lib/reading-wording'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { openReadingDeck } from './reading-deck'

let deck, storage, id
beforeEach(async () => {
  deck = await openReadingDeck()
  storage = deck.storage
  id = await deck.addReading({ notes: ['One', 'Two'], overallNote: 'All' })
})
afterEach(removeTestDecks)

const noteTexts = async () =>
  (await getReading(storage, id)).cards.map(({ notes }) =>
    notes.map(({ text }) => text),
  )

/** Opens the form now, and gives its Save. */
async function openForm() {
  const opened = editValuesOf(await getReading(storage, id), randomUUID)
  return ({ notes = {}, ...texts }) => {
    const values = {
      ...opened,
      ...texts,
      notes: opened.notes.map((note, at) => ({
        ...note,
        text: notes[at] ?? note.text,
      })),
    }
    const changes = changesIn({ opened, values })
    return editReading(storage, { entity: 'reading', id, ...changes })
  }
}

test('a previous reading keeps its date, and its notes are on the cards under that date', async () => {
  const reading = await getReading(storage, id)
  expect(reading).toMatchObject({ mode: 'manual', day: '2020-05-01' })
  const notes = await deck.notesOn(deck.ids[0])
  expect(notes).toEqual(reading.cards[0].notes)
  expect(localDay(notes[0].createdAt)).toBe('2020-05-01')
})

test('a previous reading is refused with a future date or a card chosen twice', async () => {
  await expect(deck.addReading({ readingDate: '2999-01-01' })).rejects.toThrow(
    'in the future',
  )
  const positions = [0, 1, 2, 0].map((at) => ({
    cardId: deck.ids[at],
    note: '',
  }))
  await expect(deck.addReading({ positions })).rejects.toThrow('chosen twice')
  expect(await deck.readings()).toHaveLength(1)
})

test('saving a previous reading again adds no notes', async () => {
  await saveManualReading(storage, deck.newReading({ id, notes: ['One'] }))
  expect(await noteTexts()).toEqual([['One'], ['Two'], [], []])
})

test('an edit rewrites, removes and adds notes, once however often it is saved', async () => {
  const save = await openForm()
  const notes = { 0: 'Uno', 1: ' ', 3: 'Four' }
  await save({ notes })
  await save({ notes })
  expect(await noteTexts()).toEqual([['Uno'], [], [], ['Four']])
})

test('two edits made side by side both survive, and a position shows both of its notes', async () => {
  const [here, elsewhere] = [await openForm(), await openForm()]
  await elsewhere({ question: 'Why?', notes: { 0: 'Uno', 2: 'There' } })
  deck.services.clock.advance(1000)
  await here({ overallNote: 'Whole', notes: { 2: 'Here' } })
  expect(await getReading(storage, id)).toMatchObject({
    question: 'Why?',
    overallNote: 'Whole',
  })
  expect(await noteTexts()).toEqual([['Uno'], ['Two'], ['There', 'Here'], []])
})

test('a deleted card keeps its last name and its note, after the purge too', async () => {
  await deleteRecord(storage, { entity: 'card', id: deck.ids[0] })
  for (const days of [0, 31]) {
    deck.services.clock.advance(days * DAY_MS)
    await purge(storage)
    const [first] = (await getReading(storage, id)).cards
    expect(nameInReading(first)).toBe('Deleted card: Card 1')
    expect(first.notes).toMatchObject([{ text: 'One' }])
  }
})

test('deleting a reading leaves its notes on their cards, after the purge too', async () => {
  await deleteRecord(storage, { entity: 'reading', id })
  expect(await getReading(storage, id)).toBeNull()
  expect(await deck.readings()).toEqual([])
  deck.services.clock.advance(31 * DAY_MS)
  await purge(storage)
  expect(await deck.notesOn(deck.ids[1])).toMatchObject([{ text: 'Two' }])
})

test('a reading that arrives before its cards shows its notes, and calls no card deleted', async () => {
  const other = await openReadingDeck(0)
  const early = (await storage.read(allRecords)).filter(
    ({ entity }) => entity !== 'card',
  )
  await other.storage.write((tx) => mergeRecords(tx, early, { waiting: false }))
  const [first] = (await getReading(other.storage, id)).cards
  expect(nameInReading(first)).toBe('A card that is not on this device yet')
  expect(first.notes).toMatchObject([{ text: 'One' }])
})

describe('an edit that is taken up again after the reading has changed', () => {
  async function resumeAfter(typed, changes) {
    const opened = editValuesOf(await getReading(storage, id), randomUUID)
    const notes = opened.notes.map((note, at) => ({
      ...note,
      text: typed[at] ?? note.text,
    }))
    const draft = { opened, values: { ...opened, question: 'Why?', notes } }
    const saveElsewhere = await openForm()
    await saveElsewhere(changes)
    return resumeEdit(
      editValuesOf(await getReading(storage, id), randomUUID),
      draft,
    )
  }
  const save = (edit) =>
    editReading(storage, { entity: 'reading', id, ...changesIn(edit) })

  test('shows the newer text in each field that was left alone', async () => {
    const edit = await resumeAfter(
      { 0: 'Mine', 2: 'New' },
      { overallNote: 'All, and more', notes: { 1: 'Theirs' } },
    )
    expect(edit.values).toMatchObject({
      question: 'Why?',
      overallNote: 'All, and more',
      notes: ['Mine', 'Theirs', 'New', ''].map((text) => ({ text })),
    })
    await save(edit)
    expect(await noteTexts()).toEqual([['Mine'], ['Theirs'], ['New'], []])
  })

  test('keeps what was typed where a note has been deleted or added since', async () => {
    await save(
      await resumeAfter(
        { 0: 'Mine', 2: 'New' },
        { notes: { 0: '', 2: 'Theirs' } },
      ),
    )
    const texts = (await noteTexts()).map((notes) => notes.sort())
    expect(texts).toEqual([['Mine'], ['Two'], ['New', 'Theirs'], []])
  })
})
