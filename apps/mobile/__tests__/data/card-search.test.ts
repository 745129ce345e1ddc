import { SUITS } from '@tornleaf/schemas'
import fc from 'fast-check'
import { countCards, findCardIds, findCards } from '@/data/card-search'
import { saveRecord } from '@/data/edits'
import { cards } from '@/data/tables'
import { lastDay } from '@/lib/calendar'
import { CARD_SORTS, WHOLE_DECK } from '@/lib/card-filter'
import { fold } from '@/lib/fold'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'
import { DECK, SEARCHES } from './search-cases'

afterAll(removeTestDecks)

const periodOf = (text) => ({
  firstDay: `${text}-01-01`.slice(0, 10),
  precision: { 4: 'year', 7: 'month', 10: 'day' }[text.length],
})

const filterOf = ({ name = '', suits = [], from, to, sort = 'newest' }) => ({
  name,
  suits,
  sort,
  from: from ? periodOf(from).firstDay : null,
  to: to ? lastDay(periodOf(to)) : null,
})

function fill(storage, deck) {
  return storage.write(async (tx) => {
    await tx.db.delete(cards)
    for (const {
      id = storage.crypto.uuid(),
      name,
      suit,
      made,
      deleted = false,
    } of deck) {
      const { firstDay, precision } = periodOf(made)
      await saveRecord(
        tx,
        { entity: 'card', id },
        {
          name,
          suit,
          deleted,
          dateMade: firstDay,
          datePrecision: precision,
          statement: '',
          createdAt: '2024-01-01T00:00:00.000Z',
        },
      )
    }
  })
}

async function everyPage(storage, filter, limit) {
  const found = []
  for (;;) {
    const page = await findCards(storage, {
      filter,
      limit,
      after: found.at(-1),
    })
    found.push(...page)
    if (page.length < limit) return found
  }
}

describe('a deck with names in many scripts', () => {
  let storage
  beforeAll(async () => {
    storage = (await openTestDeck()).storage
    await fill(storage, DECK)
  })

  it.each(SEARCHES.map(({ finds, ...search }) => [search, finds]))(
    'answers %j with %j',
    async (search, finds) => {
      const found = await everyPage(storage, filterOf(search), 50)
      expect(found.map(({ name }) => name).sort()).toEqual([...finds].sort())
      expect(await countCards(storage, filterOf(search))).toBe(finds.length)
    },
  )

  it('tests every word of a pasted page', async () => {
    const page = Array.from({ length: 3000 }, (_, n) => `w${n}`).join(' ')
    const pieces = 's u n d o g su un do og sun dog'
    expect(await countCards(storage, filterOf({ name: page }))).toBe(0)
    expect(await countCards(storage, filterOf({ name: pieces }))).toBe(1)
    expect(await countCards(storage, filterOf({ name: `${pieces} cat` }))).toBe(
      0,
    )
  })

  it('lists the newest card first', async () => {
    const dates = (await everyPage(storage, WHOLE_DECK, 7)).map(
      ({ dateMade }) => dateMade,
    )
    expect(dates).toHaveLength(DECK.length)
    expect(dates).toEqual([...dates].sort().reverse())
  })
})

it('pages through just what a plain filter finds, in the order asked for', async () => {
  const { storage } = await openTestDeck()
  const word = fc.constantFrom(
    'Sun',
    'sün',
    'Dog',
    'ß',
    'ss',
    '%',
    '_',
    '’',
    "'",
    '月',
    'n d',
    'É',
  )
  const date = fc.constantFrom(
    '2019',
    '2020',
    '2020-02',
    '2020-02-29',
    '2020-03-01',
    '2020-12',
    '2020-12-31',
    '2021-01-01',
  )
  const words = (minLength) =>
    fc
      .array(word, { minLength, maxLength: minLength + 2 })
      .map((list) => list.join(' '))
  const card = fc.record({
    id: fc.uuid(),
    name: words(1),
    suit: fc.constantFrom(...SUITS),
    made: date,
    deleted: fc.constantFrom(false, false, true),
  })
  const search = fc.record({
    name: words(0),
    suits: fc.subarray([...SUITS]),
    from: fc.option(date, { freq: 2 }),
    to: fc.option(date, { freq: 2 }),
    sort: fc.constantFrom(...CARD_SORTS),
  })

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(card, {
        selector: ({ id }) => id,
        minLength: 10,
        maxLength: 30,
      }),
      fc.array(search, { minLength: 8, maxLength: 8 }),
      async (deck, searches) => {
        await fill(storage, deck)
        for (const { name, suits, from, to, sort } of searches) {
          // Two periods overlap when they agree as far as the vaguer one goes.
          const notBefore = (a, b) =>
            a.slice(0, b.length) >= b.slice(0, a.length)
          const keyOf = (each) =>
            `${sort === 'name' ? fold(each.name) : periodOf(each.made).firstDay}\0${each.id}`
          const expected = deck
            .filter(
              (each) =>
                !each.deleted &&
                fold(name)
                  .split(' ')
                  .every((part) => fold(each.name).includes(part)) &&
                (suits.length === 0 || suits.includes(each.suit)) &&
                (!from || !to || notBefore(to, from)) &&
                (!from || notBefore(each.made, from)) &&
                (!to || notBefore(to, each.made)),
            )
            .sort((a, b) =>
              keyOf(a) < keyOf(b) === (sort === 'newest') ? 1 : -1,
            )
            .map(({ id }) => id)

          const filter = filterOf({ name, suits, from, to, sort })
          expect(
            (await everyPage(storage, filter, 3)).map(({ id }) => id),
          ).toEqual(expected)
          expect(await findCardIds(storage, filter)).toEqual(expected)
          expect(await countCards(storage, filter)).toBe(expected.length)
        }
      },
    ),
    { seed: 20270107, numRuns: 40 },
  )
})
