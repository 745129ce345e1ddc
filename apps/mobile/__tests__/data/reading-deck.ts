import { randomUUID } from 'node:crypto'
import { readDraft } from '@/data/drafts'
import { findNotes } from '@/data/notes'
import { findReadings } from '@/data/reading-reads'
import { saveManualReading } from '@/data/reading-writes'
import { openTestDeck } from '../../../../test/stand-ins/test-deck'

export const ALL_READINGS = { words: '', from: null, to: null }

/** A deck of "Card 1", "Card 2" and so on. */
export async function openReadingDeck(size = 4) {
  const deck = await openTestDeck()
  const { storage } = deck
  const ids = []
  for (let n = 1; n <= size; n++)
    ids.push(await deck.addCard({ name: `Card ${n}` }))

  const newReading = ({ notes = [], ...fields } = {}) => ({
    id: randomUUID(),
    question: 'What now?',
    readingDate: '2020-05-01',
    positions: ids
      .slice(0, 4)
      .map((cardId, index) => ({ cardId, note: notes[index] ?? '' })),
    overallNote: '',
    ...fields,
  })

  return {
    ...deck,
    ids,
    newReading,
    async addReading(fields = {}) {
      const reading = newReading(fields)
      await saveManualReading(storage, reading)
      return reading.id
    },
    readings: (filter = {}) =>
      findReadings(
        storage,
        { ...ALL_READINGS, ...filter },
        { after: null, limit: 1000 },
      ),
    notesOn: async (cardId) =>
      (await findNotes(storage, { cardId, limit: 1000 })).notes,
    draftIn: (slot) => storage.read((db) => readDraft(db, slot)),
  }
}
