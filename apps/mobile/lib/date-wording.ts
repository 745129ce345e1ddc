import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { Period } from './calendar'
import type { Locale } from './services'

// Listed, because Intl takes English in most other regions for American English.
const MONTH_FIRST_REGIONS = new Set(
  'US AS GU MP PR UM VI CA FM MH PH PW CN HU JP KP KR LT MN TW'.split(' '),
)

/** Whether the month comes before the day where this device is set up. */
export function putsMonthFirst({ languageTag, regionCode }: Locale): boolean {
  const region = regionCode ?? /-([A-Z]{2})\b/.exec(languageTag)?.[1]
  if (!region) return languageTag === 'en'
  if (region === 'CA' && languageTag.startsWith('fr')) return false
  return MONTH_FIRST_REGIONS.has(region)
}

export type MonthStyle = 'long' | 'short'

/** "March 4, 2020" or "4 March 2020": in English like the app, in the region's order. */
export function formatDay(
  day: string,
  locale: Locale,
  style: MonthStyle = 'long',
): string {
  const month = style === 'long' ? 'MMMM' : 'MMM'
  return format(
    parseISO(day),
    putsMonthFirst(locale) ? `${month} d, yyyy` : `d ${month} yyyy`,
  )
}

/** "2016", "March 2016" or a day. */
export function formatPeriod(
  { firstDay, precision }: Period,
  locale: Locale,
): string {
  if (precision === 'day') return formatDay(firstDay, locale)
  return format(
    parseISO(firstDay),
    precision === 'month' ? 'MMMM yyyy' : 'yyyy',
  )
}

export function formatRange(
  range: { from: string | null; to: string | null },
  locale: Locale,
): string | undefined {
  const from = range.from && formatDay(range.from, locale)
  const to = range.to && formatDay(range.to, locale)
  if (from && to) return from === to ? `On ${from}` : `${from} to ${to}`
  if (from) return `${from} or later`
  return to ? `${to} or earlier` : undefined
}
