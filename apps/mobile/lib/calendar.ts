import type { DatePrecision } from '@tornleaf/schemas'
import { endOfMonth } from 'date-fns/endOfMonth'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A day, a month or a year. Days are local YYYY-MM-DD text, never instants. */
export interface Period {
  firstDay: string
  precision: DatePrecision
}

/** The day that an instant falls on where this device is. */
export function localDay(instant: number | string | Date): string {
  return lightFormat(new Date(instant), 'yyyy-MM-dd')
}

export function lastDay({ firstDay, precision }: Period): string {
  switch (precision) {
    case 'day':
      return firstDay
    case 'month':
      return localDay(endOfMonth(parseISO(firstDay)))
    case 'year':
      return `${firstDay.slice(0, 4)}-12-31`
  }
}

/** This month and this year have begun, so they are not in the future. */
export function isInTheFuture(period: Period, now: number): boolean {
  return period.firstDay > localDay(now)
}

export function periodMade(card: {
  dateMade: string
  datePrecision: DatePrecision
}): Period {
  return { firstDay: card.dateMade, precision: card.datePrecision }
}
