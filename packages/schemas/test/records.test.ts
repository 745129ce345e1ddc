import {
  MAX_ORIGINAL_BYTES,
  MAX_RECORD_BYTES,
  jsonBytes,
  nameText,
  noteText,
  parseChangeRecord,
  questionText,
  statementText,
  typed,
} from '../src'
import { aCard, aReading, anImage, edited } from './sample-records'

describe.each([
  ['name', nameText, 80],
  ['statement', statementText, 500],
  ['question', questionText, 500],
  ['note', noteText, 10_000],
])('a %s', (what, rule, limit) => {
  it.each(['a', '🌞'])('counts %s as one character at its limit', (letter) => {
    expect(rule.safeParse(letter.repeat(limit)).success).toBe(true)
    expect(rule.safeParse(letter.repeat(limit + 1)).error.issues).toMatchObject(
      [{ message: expect.stringContaining(`A ${what} can be up to`) }],
    )
  })
})

describe('typed text', () => {
  it('loses the marks that dictation leaves before it is measured', () => {
    const name = 'a'.repeat(80)
    expect(typed(nameText).parse(` ${name}\ufffc\n`)).toBe(name)
  })

  it('counts as missing when it is only spaces', () => {
    expect(typed(nameText).safeParse(' \ufffc ').error.issues).toMatchObject([
      { message: 'Give this card a name.' },
    ])
  })
})

describe('a record', () => {
  const card = aCard()

  it('is taken with a stamp and a date in the future', () => {
    const ahead = {
      ...aCard({ dateMade: '2999-01-01' }),
      updatedAt: '2999-01-01T00:00:00.000Z',
    }
    expect(parseChangeRecord(ahead).data).toEqual(ahead)
  })

  it('fits the size limit at its very largest', () => {
    const largest = edited(aReading(card), {
      question: '\u0001'.repeat(500),
      overallNote: '\u0001'.repeat(10_000),
    })
    expect(jsonBytes(largest)).toBeLessThan(MAX_RECORD_BYTES)
  })

  it.each([
    ['id', { ...card, id: 'ABCDEF00-0000-4000-8000-000000000000' }],
    ['updatedAt', { ...card, updatedAt: '2024-03-01T12:00:00Z' }],
    ['updatedAt', { ...card, updatedAt: '2024-03-01T12:00:00.000+01:00' }],
    ['entity', { ...card, entity: 'account' }],
    ['payload.dateMade', aCard({ dateMade: '2023-02-29' })],
    [
      'payload.cardIds',
      edited(aReading(card), { cardIds: Array(4).fill(card.id) }),
    ],
    [
      'payload.byteSize',
      edited(anImage(card), { byteSize: MAX_ORIGINAL_BYTES + 1 }),
    ],
  ])('is refused for a bad %s, which the error names', (field, record) => {
    expect(parseChangeRecord(record).error.issues[0].path.join('.')).toBe(field)
  })
})
