import { isExists } from 'date-fns/isExists'
import { z } from 'zod'
import { type Period, isInTheFuture, localDay } from './calendar'
import { formatDay, putsMonthFirst } from './date-wording'
import { monthNamedIn } from './month-names'
import type { Locale } from './services'

export interface DateContext {
  locale: Locale
  now: () => number
}

export interface DateRules {
  /** Refuses a month or a year alone. */
  wholeDays?: boolean
  allowFuture?: boolean
}

type DateReading =
  | { period: Period; problem?: undefined }
  | { period?: undefined; problem: string }

interface Parts {
  year: string
  month?: number
  day?: number
}

const LONGEST_DATE = 60
const EXAMPLE_DAY = '2020-03-04'

const PROBLEMS = {
  unreadable: (example: string) =>
    `That is not a date. Write it like ${example}.`,
  empty: (example: string) => `Enter a date, like ${example}.`,
  noYear: (example: string) => `The year is missing. Write it like ${example}.`,
  noDay: (example: string) => `The day is missing. Write it like ${example}.`,
  noSuchDay: () => 'There is no such day. Check the day and the month.',
  noSuchMonth: () => 'There is no such month. Months run from 1 to 12.',
  future: () => 'That date is in the future. Choose today or earlier.',
}
type Problem = keyof typeof PROBLEMS

/** A keyboard may give Arabic, Indic, Thai or full-width digits. */
function numbersIn(text: string): string[] {
  const western = text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0)
    // Unicode puts a script's zero at a multiple of 16, but 6 past it in India's scripts.
    return String((code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16)
  })
  return western.match(/\d+/g) ?? []
}

function isFullYear(number: string): boolean {
  return /^[1-9]\d{3}$/.test(number)
}

function partsAround(month: number, numbers: string[]): Parts | Problem {
  const [first, second, ...extra] = numbers
  if (extra.length > 0) return 'unreadable'
  if (!first) return 'noYear'
  if (!second) return isFullYear(first) ? { year: first, month } : 'noYear'
  return isFullYear(first)
    ? { year: first, month, day: Number(second) }
    : { year: second, month, day: Number(first) }
}

function numericParts(numbers: string[], locale: Locale): Parts | Problem {
  const [first, second, third, ...extra] = numbers
  if (!first || extra.length > 0) return 'unreadable'
  if (isFullYear(first)) {
    const [, month, day] = numbers.map(Number)
    return { year: first, month, day }
  }
  if (!second) return 'unreadable'
  const [a, b] = [Number(first), Number(second)]
  if (!third) return isFullYear(second) ? { year: second, month: a } : 'noYear'
  // The region settles the order only when both are possible.
  const monthFirst = a <= 12 && (b > 12 || putsMonthFirst(locale))
  return monthFirst
    ? { year: third, month: a, day: b }
    : { year: third, month: b, day: a }
}

/** Two digits mean the latest such year that has begun. */
function fullYear(year: string, now: number): number | null {
  if (isFullYear(year)) return Number(year)
  if (year.length !== 2) return null
  const thisYear = new Date(now).getFullYear()
  return thisYear - ((thisYear - Number(year)) % 100)
}

function parsePeriod(
  text: string,
  { locale, now }: DateContext,
): Period | Problem {
  if (text === '') return 'empty'
  if (text.length > LONGEST_DATE) return 'unreadable'
  const named = monthNamedIn(text, locale.languageTag)
  if (named === 'unknown words') return 'unreadable'
  const numbers = numbersIn(text)
  const parts =
    named === 'none'
      ? numericParts(numbers, locale)
      : partsAround(named, numbers)
  if (typeof parts === 'string') return parts

  const year = fullYear(parts.year, now())
  if (year === null) return 'unreadable'
  const { month = 1, day = 1 } = parts
  const precision =
    parts.day !== undefined
      ? 'day'
      : parts.month !== undefined
        ? 'month'
        : 'year'
  if (!isExists(year, month - 1, day)) {
    return precision === 'day' ? 'noSuchDay' : 'noSuchMonth'
  }
  return { firstDay: localDay(new Date(year, month - 1, day)), precision }
}

/** What a date field makes of typed text: a day, month or year, or why it is none. */
export function readDate(
  text: string,
  context: DateContext,
  { wholeDays, allowFuture }: DateRules = {},
): DateReading {
  const refuse = (problem: Problem) => ({
    problem: PROBLEMS[problem](formatDay(EXAMPLE_DAY, context.locale)),
  })
  const period = parsePeriod(text.trim(), context)
  if (typeof period === 'string') return refuse(period)
  if (wholeDays && period.precision !== 'day') return refuse('noDay')
  if (!allowFuture && isInTheFuture(period, context.now()))
    return refuse('future')
  return { period }
}

/** A form's rule for a date field: text in, a Period out, and never the future. */
export function typedPeriod(context: DateContext, rules?: DateRules) {
  return z.string().transform((text, check) => {
    const { period, problem } = readDate(text, context, rules)
    if (period) return period
    check.addIssue({ code: 'custom', message: problem })
    return z.NEVER
  })
}

/** The rule for a field with `wholeDays`: text in, YYYY-MM-DD out. */
export function typedDay(context: DateContext) {
  return typedPeriod(context, { wholeDays: true }).transform(
    ({ firstDay }) => firstDay,
  )
}
