import { randomUUID } from 'node:crypto'
import { deleteRecord } from '@/data/deletion'
import { saveDraw } from '@/data/draws'
import { findReadings } from '@/data/reading-reads'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { ALL_READINGS, openReadingDeck } from './reading-deck'

afterAll(removeTestDecks)

async function addDraw(deck, fields) {
  const id = randomUUID()
  await saveDraw(deck.storage, { id, cardId: deck.ids[0], note: '', ...fields })
  return id
}

describe('searching readings', () => {
  let deck, ids
  beforeAll(async () => {
    deck = await openReadingDeck()
    ids = {
      winter: await deck.addReading({
        question: 'What does Mère need this winter?',
        readingDate: '2020-12-31',
        notes: ['A long rest', 'Snow', 'struck out'],
        overallNote: 'I’m 100% sure',
      }),
      spring: await deck.addReading({
        question: 'And in spring?',
        readingDate: '2021-03-01',
      }),
      draw: await addDraw(deck, {
        drawnOn: '2021-01-01',
        drawnAt: '2020-12-31T20:00:00.000Z',
        note: 'Rest by the Straße',
      }),
    }
    const [struck] = await deck.notesOn(deck.ids[2])
    await deleteRecord(deck.storage, { entity: 'note', id: struck.id })
  })

  test.each([
    [{ words: ' ' }, ['spring', 'draw', 'winter']],
    [{ words: 'MERE' }, ['winter']],
    [{ words: 'rest' }, ['draw', 'winter']],
    [{ words: 'strasse' }, ['draw']],
    [{ words: "snow winter i'm long" }, ['winter']],
    [{ words: 'what does mere need this winter a long rest snow' }, ['winter']],
    [{ words: 'what does mere need this winter a long rest rain' }, []],
    [{ words: 'snow spring' }, []],
    [{ words: 'restsnow' }, []],
    [{ words: 'struck' }, []],
    [{ words: '%' }, ['winter']],
    [{ words: '_' }, []],
    [{ to: '2020-12-31' }, ['winter']],
    [{ from: '2021-01-01', to: '2021-01-01' }, ['draw']],
    [{ from: '2021-01-01', words: 'rest' }, ['draw']],
  ])('%j finds %j', async (filter, names) => {
    const found = await deck.readings(filter)
    expect(found.map(({ id }) => id)).toEqual(names.map((name) => ids[name]))
  })
})

test('pages over both kinds miss and double nothing, though many share a moment', async () => {
  const deck = await openReadingDeck()
  const moment = '2022-01-01T00:00:00.000Z'
  deck.services.clock.now = () => Date.parse(moment)
  const keys = []
  for (let n = 0; n < 30; n++) {
    const day = `2021-01-0${1 + (n % 3)}`
    const id = await (n % 2
      ? deck.addReading({ readingDate: day })
      : addDraw(deck, { drawnOn: day, drawnAt: moment }))
    keys.push(`${day} ${id}`)
  }

  const listed = []
  for (let page = 0; page < 9; page++) {
    const request = { after: listed.at(-1) ?? null, limit: 4 }
    listed.push(...(await findReadings(deck.storage, ALL_READINGS, request)))
  }
  expect(listed.map(({ day, id }) => `${day} ${id}`)).toEqual(
    keys.sort().reverse(),
  )
})
