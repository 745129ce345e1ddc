import { deleteRecord } from '@/data/deletion'
import { READING_IN_PROGRESS, keepDraft } from '@/data/drafts'
import { dealReading, saveReadingInProgress } from '@/data/reading-in-progress'
import { getReading } from '@/data/reading-reads'
import { allRecords } from '@/data/record-reads'
import { localDay } from '@/lib/calendar'
import { countTurned, turnCard, writeOnCard } from '@/lib/turning'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { openReadingDeck } from './reading-deck'

let deck, storage, dealt
beforeEach(async () => {
  deck = await openReadingDeck()
  storage = deck.storage
  dealt = await dealReading(storage, ' What now? ')
})
afterEach(removeTestDecks)

async function finish(note = 'Rest') {
  const reading = writeOnCard([0, 1, 2, 3].reduce(turnCard, dealt), 3, note)
  await keepDraft(storage, READING_IN_PROGRESS, reading)
  return reading
}
const entities = async () =>
  new Set((await storage.read(allRecords)).map(({ entity }) => entity))

test('a deal needs a question, and never replaces the reading in progress', async () => {
  await expect(dealReading(storage, ' ')).rejects.toThrow('Write your question')
  expect(await dealReading(storage, 'Another?')).toEqual(dealt)
  expect(await deck.draftIn(READING_IN_PROGRESS)).toEqual(dealt)
})

test('cards turn only in order, and all must be turned to save', async () => {
  const reading = [2, 0, 0, 3, 1].reduce(turnCard, dealt)
  expect(countTurned(reading)).toBe(2)
  expect(reading.positions[3].revealed).toBe(false)
  await expect(saveReadingInProgress(storage, reading)).rejects.toThrow(
    'Turn all four cards',
  )
})

test('the reading becomes records only on Save, and only once', async () => {
  const reading = await finish()
  expect(await entities()).toEqual(new Set(['card', 'cardImage']))

  const save = () => saveReadingInProgress(storage, reading)
  expect(await Promise.all([save(), save()])).toEqual([dealt.id, dealt.id])
  expect(await deck.readings()).toMatchObject([
    {
      question: 'What now?',
      mode: 'random',
      day: localDay(dealt.createdAt),
      cardIds: dealt.positions.map(({ cardId }) => cardId),
    },
  ])
  expect(await deck.notesOn(dealt.positions[3].cardId)).toMatchObject([
    { text: 'Rest', source: 'fourCard' },
  ])
  expect(await deck.draftIn(READING_IN_PROGRESS)).toBeNull()
})

test('a note past its limit stores nothing, and the reading stays in progress', async () => {
  const reading = await finish('a'.repeat(10_001))
  await expect(saveReadingInProgress(storage, reading)).rejects.toThrow(
    'up to 10,000 characters',
  )
  expect(await entities()).toEqual(new Set(['card', 'cardImage']))
  expect(await deck.draftIn(READING_IN_PROGRESS)).toEqual(reading)
})

test('it saves with its note though a card was deleted and only three are left', async () => {
  const id = dealt.positions[3].cardId
  await deleteRecord(storage, { entity: 'card', id })
  await saveReadingInProgress(storage, await finish())
  expect((await getReading(storage, dealt.id)).cards[3]).toMatchObject({
    card: null,
    lastName: `Card ${deck.ids.indexOf(id) + 1}`,
    notes: [{ text: 'Rest' }],
  })
})

test('a copy that a backup put back in progress does not overwrite the saved reading', async () => {
  const first = await saveReadingInProgress(storage, await finish('First'))
  const second = await saveReadingInProgress(storage, await finish('Second'))
  const notesOf = async (id) => (await getReading(storage, id)).cards[3].notes
  expect(await notesOf(first)).toMatchObject([{ text: 'First' }])
  expect(await notesOf(second)).toMatchObject([{ text: 'Second' }])
})
