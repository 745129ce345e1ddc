import { cardFormSchema, changedDetails, formValuesOf } from '@/lib/card-form'
import { formatBytes } from '@/lib/wording'

const dates = {
  locale: { languageTag: 'en-US', regionCode: 'US' },
  now: () => new Date(2020, 5, 15, 12).getTime(),
}
const SUN = {
  name: 'Sun',
  dateMade: '2016-01-01',
  datePrecision: 'year',
  suit: 'Council',
  statement: '',
} as const

function save(card, typed) {
  const { data, error } = cardFormSchema(card, dates).safeParse({
    ...formValuesOf(card, dates.locale),
    ...typed,
  })
  return data ? changedDetails(card, data) : error.issues[0].message
}

test('a form gives only the fields that were changed', () => {
  expect(save(SUN, {})).toEqual({})
  expect(save(SUN, { name: ' Sun\ufffc', dateMade: '2016 ' })).toEqual({})
  expect(save(SUN, { suit: 'Unknown' })).toEqual({ suit: 'Unknown' })
})

test('a date and its precision are saved together', () => {
  expect(save(SUN, { dateMade: 'January 2016' })).toEqual({
    dateMade: '2016-01-01',
    datePrecision: 'month',
  })
  expect(save(SUN, { dateMade: '2017' })).toEqual({
    dateMade: '2017-01-01',
    datePrecision: 'year',
  })
})

test('a future date is refused, unless the card came with it from another time zone', () => {
  expect(save(SUN, { dateMade: '2020-06-16' })).toMatch('in the future')
  const fromAuckland = { ...SUN, dateMade: '2020-06-16', datePrecision: 'day' }
  expect(save(fromAuckland, { name: 'Dawn' })).toEqual({ name: 'Dawn' })
})

test.each([
  [1, '1 KB'],
  [640 * 1024, '640 KB'],
  [1023 * 1024, '1 MB'],
  [6_500_000, '6.2 MB'],
  [100 * 1024 ** 2, '100 MB'],
  [3.5 * 1024 ** 3, '3.5 GB'],
])('%d bytes read as %s', (bytes, words) => {
  expect(formatBytes(bytes)).toBe(words)
})
