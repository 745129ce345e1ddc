import { createHash } from 'node:crypto'
import { deleteRecord } from '@/data/deletion'
import { keepDraft } from '@/data/drafts'
import { UNSAVED_DRAW, drawCardIds, drawOneCard, saveDraw } from '@/data/draws'
import { getReading } from '@/data/reading-reads'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { openReadingDeck } from './reading-deck'

afterAll(removeTestDecks)

function seededUint32(seed) {
  let step = 0
  return () =>
    createHash('sha256').update(`${seed} ${step++}`).digest().readUInt32BE()
}

describe('with seven cards in the deck and two deleted', () => {
  const DEALS = 5000
  // Chi-squared with six degrees of freedom passes this once in a thousand times.
  const UNLIKELY = 22.46
  let storage, live, random

  beforeAll(async () => {
    const deck = await openReadingDeck(9)
    storage = deck.storage
    for (const id of [deck.ids[0], deck.ids[8]])
      await deleteRecord(storage, { entity: 'card', id })
    live = deck.ids.slice(1, 8)
  })
  beforeEach(() => {
    random = storage.crypto.randomUint32 = seededUint32('tornleaf')
  })

  async function dealMany(deal) {
    const deals = []
    for (let n = 0; n < DEALS; n++) deals.push(await deal())
    return deals
  }

  /** Chi-squared of the position that is furthest from uniform. */
  function unevenness(deals) {
    const fair = DEALS / live.length
    const ofPosition = (_, position) =>
      live
        .map((id) => deals.filter((deal) => deal[position] === id).length)
        .reduce((sum, seen) => sum + (seen - fair) ** 2 / fair, 0)
    return Math.max(...deals[0].map(ofPosition))
  }

  test.each([1, 4])(
    'draws of %i are distinct, uniform in every position and never a deleted card',
    async (count) => {
      const deals = await dealMany(() => drawCardIds(storage, count))
      expect(new Set(deals.flat())).toEqual(new Set(live))
      expect(deals.filter((deal) => new Set(deal).size !== count)).toEqual([])
      expect(unevenness(deals)).toBeLessThan(UNLIKELY)
    },
  )

  test('the same measure fails a shuffle that swaps each card with any other', async () => {
    const deals = await dealMany(() => {
      const pile = [...live]
      for (const top of pile.keys()) {
        const other = random() % pile.length
        ;[pile[top], pile[other]] = [pile[other], pile[top]]
      }
      return pile.slice(0, 4)
    })
    expect(unevenness(deals)).toBeGreaterThan(UNLIKELY)
  })

  test('a random number that would favour the first cards is drawn again', async () => {
    const drawWith = (...numbers) => {
      storage.crypto.randomUint32 = () => numbers.shift()
      return drawCardIds(storage, 1)
    }
    expect(await drawWith(2 ** 32 - 1, 5)).toEqual(await drawWith(5))
  })
})

test('three cards are too few to draw four', async () => {
  const { storage } = await openReadingDeck(3)
  await expect(drawCardIds(storage, 4)).rejects.toThrow('Add at least 4 cards')
})

test('a draw is stored only on Save, once, with its note on the card', async () => {
  const { storage, ...deck } = await openReadingDeck(1)
  const draw = { ...(await drawOneCard(storage)), note: ' Rooting \ufffc' }
  await keepDraft(storage, UNSAVED_DRAW, draw)
  expect(await deck.readings()).toEqual([])

  await Promise.all([saveDraw(storage, draw), saveDraw(storage, draw)])
  const notes = await deck.notesOn(deck.ids[0])
  expect(notes).toMatchObject([{ text: 'Rooting', source: 'oneCard' }])
  expect((await getReading(storage, draw.id)).cards).toMatchObject([{ notes }])
  expect(await deck.draftIn(UNSAVED_DRAW)).toBeNull()
})

test('a draw saves without a note', async () => {
  const { storage, ...deck } = await openReadingDeck(1)
  await saveDraw(storage, { ...(await drawOneCard(storage)), note: ' \n' })
  expect(await deck.readings()).toMatchObject([{ entity: 'draw' }])
  expect(await deck.notesOn(deck.ids[0])).toEqual([])
})

test('writing that is added to a draw after its Save is stored too', async () => {
  const { storage, ...deck } = await openReadingDeck(1)
  const draw = await drawOneCard(storage)
  await saveDraw(storage, { ...draw, note: 'Rooting' })
  await saveDraw(storage, { ...draw, note: 'Rooting deeply' })
  expect(await deck.readings()).toHaveLength(1)
  expect(await deck.notesOn(deck.ids[0])).toContainEqual(
    expect.objectContaining({ text: 'Rooting deeply', source: 'oneCard' }),
  )
})
