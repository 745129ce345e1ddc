import {
  EMPTY_RANGE,
  isReversed,
  problemOfRange,
  retypeRange,
} from '@/lib/date-range'
import { formatRange } from '@/lib/date-wording'

const locale = { languageTag: 'en-US', regionCode: 'US' }
const context = { locale, now: () => new Date(2027, 0, 7).getTime() }
const rangeOf = (fromText, toText) =>
  retypeRange(EMPTY_RANGE, { fromText, toText }, context)

describe('a date range', () => {
  it.each([
    ['2020', '2023', 'January 1, 2020 to December 31, 2023'],
    ['Feb 2020', 'Feb 2020', 'February 1, 2020 to February 29, 2020'],
    ['3/4/2020', '3/4/2020', 'On March 4, 2020'],
    ['2020', '', 'January 1, 2020 or later'],
    [' ', '2030', 'December 31, 2030 or earlier'],
  ])('from "%s" to "%s" reads as %s', (from, to, words) => {
    expect(formatRange(rangeOf(from, to), locale)).toBe(words)
  })

  it('keeps an end while it is half typed, and opens it when emptied', () => {
    const halfTyped = retypeRange(
      rangeOf('2020', ''),
      { fromText: '202' },
      context,
    )
    expect(halfTyped.from).toBe('2020-01-01')
    expect(retypeRange(halfTyped, { fromText: '' }, context)).toEqual(
      EMPTY_RANGE,
    )
  })

  it('calls a half-typed end wrong only once it is left', () => {
    const range = rangeOf('2020', '202')
    expect(problemOfRange(range, 'toText', context)).toBeNull()
    expect(problemOfRange(range, null, context)).toContain('not a date')
  })

  it('is reversed only when it holds no day', () => {
    expect(isReversed(rangeOf('2021', '2020'))).toBe(true)
    expect(isReversed(rangeOf('June 2020', '2020'))).toBe(false)
    expect(isReversed(rangeOf('2021', ''))).toBe(false)
  })
})
