import { copyFileSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { isBare, isDeleted } from '@tornleaf/schemas'
import { getCards } from '@/data/card-reads'
import { findCardIds } from '@/data/card-search'
import { READING_IN_PROGRESS, readDraft } from '@/data/drafts'
import { WHOLE_DECK } from '@/lib/card-filter'
import { createNodeServices } from '../../../../test/stand-ins/node-services'
import {
  removeTestDecks,
  scratchFolder,
} from '../../../../test/stand-ins/test-deck'
import { openDeck } from './backup-decks'

// People keep files like these for years. If a change fails here, mend the change and never the files.
const FIXTURES = path.join(__dirname, '../fixtures/format-1')

afterEach(removeTestDecks)

async function expectTheFixtureDeck({ storage, records }) {
  const ids = await findCardIds(storage, { ...WHOLE_DECK, sort: 'name' })
  const cards = await getCards(storage, ids)
  expect(cards).toMatchObject([
    {
      name: 'Fox 🦊',
      suit: 'Companions',
      dateMade: '2012-01-01',
      datePrecision: 'year',
    },
    {
      name: 'Mère Lune',
      suit: 'Community',
      dateMade: '2016-03-01',
      datePrecision: 'month',
    },
    { name: 'River', suit: 'Unknown', dateMade: '2020-05-01' },
    { name: 'Sun', suit: 'Council', statement: 'I am one who rises anyway.' },
  ])
  for (const { image, files } of cards) {
    expect(image).toMatchObject({ format: 'png', width: 50, height: 80 })
    expect(files).toMatchObject({
      originalPath: `originals/${image.sha256}.png`,
      damaged: false,
    })
  }
  const [fox, mere, river, sun] = ids

  const all = await records()
  const only = (test) => {
    expect(all.filter(test)).toHaveLength(1)
    return all.find(test)
  }
  const purged = only(isBare)
  expect(purged.payload.name).toBe('Long Gone')
  const deleted = only((record) => isDeleted(record) && !isBare(record))
  expect(deleted.payload.name).toBe('Just Deleted')

  const draw = only(({ entity }) => entity === 'draw')
  expect(draw.payload).toMatchObject({ cardId: mere, drawnOn: '2024-03-01' })
  const reading = only(({ entity }) => entity === 'reading')
  expect(reading.payload).toMatchObject({
    question: 'What needs my attention?',
    readingDate: '2024-02-10',
    mode: 'manual',
    cardIds: [fox, sun, purged.id, river],
    overallNote: 'Go slowly.',
  })

  const notes = all
    .filter(({ entity }) => entity === 'note')
    .map(({ payload: note }) => [
      note.text,
      note.cardId,
      note.source,
      note.readingId,
    ])
  expect(notes.sort()).toEqual([
    ['Drawn at dawn', mere, 'oneCard', draw.id],
    ['First of four', fox, 'fourCard', reading.id],
    ['Hidden with its card', deleted.id, 'free', null],
    ['Warm again.\n“Stay a while.”', sun, 'free', null],
  ])

  expect(
    await storage.read((db) => readDraft(db, READING_IN_PROGRESS)),
  ).toMatchObject({
    question: 'What is unfinished?',
    positions: [
      { cardId: river, revealed: true, note: 'Half a thou' },
      ...[fox, mere, sun].map((cardId) => ({ cardId, revealed: false })),
    ],
  })
  return cards
}

it('restores a backup of format version 1', async () => {
  const deck = await openDeck()
  const { problems } = await deck.restore(
    readFileSync(path.join(FIXTURES, 'deck-backup.zip')),
  )
  expect(problems).toEqual([])
  const cards = await expectTheFixtureDeck(deck)
  expect(await deck.pictures()).toEqual(
    Object.fromEntries(cards.map(({ name, image }) => [name, image.sha256])),
  )
})

it('opens a device database of format version 1, and goes on writing to it', async () => {
  const services = createNodeServices(scratchFolder())
  copyFileSync(path.join(FIXTURES, 'deck.db'), services.databasePath)
  const deck = await openDeck(services)
  await expectTheFixtureDeck(deck)

  await deck.addNote(await deck.addCard({ name: 'Newcomer' }), 'A later note')
  expect(await deck.pictures()).toHaveProperty('Newcomer', expect.any(String))
  expect(await deck.notes()).toContain('A later note')
})
