import {
  type Payload,
  SUITS,
  type Suit,
  nameText,
  statementText,
  typed,
} from '@tornleaf/schemas'
import { pickBy } from 'es-toolkit/object'
import { z } from 'zod'
import { periodMade } from './calendar'
import { type DateContext, typedPeriod } from './date-input'
import { formatPeriod } from './date-wording'
import type { Locale } from './services'

export type CardDetails = Omit<Payload<'card'>, 'createdAt' | 'deleted'>

export interface CardFormValues {
  name: string
  /** As typed. */
  dateMade: string
  suit: Suit
  statement: string
}

export function blankCard(today: string): CardDetails {
  return {
    name: '',
    dateMade: today,
    datePrecision: 'day',
    suit: 'Unknown',
    statement: '',
  }
}

export function formValuesOf(
  details: CardDetails,
  locale: Locale,
): CardFormValues {
  const { name, suit, statement } = details
  const dateMade = formatPeriod(periodMade(details), locale)
  return { name, dateMade, suit, statement }
}

/** Cards that go in together were often made together, so only the date carries over. */
export function valuesForNextCard({
  dateMade,
}: CardFormValues): CardFormValues {
  return { name: '', dateMade, suit: 'Unknown', statement: '' }
}

/** Reads a form that was opened on `opened`. */
export function cardFormSchema(opened: CardDetails, dates: DateContext) {
  // A date that was left alone stands, though a device in another time zone may have set it to our tomorrow.
  const openedDate = formValuesOf(opened, dates.locale).dateMade
  return z
    .object({
      name: typed(nameText),
      dateMade: z
        .string()
        .transform((text) => (text === openedDate ? undefined : text))
        .pipe(typedPeriod(dates).default(periodMade(opened))),
      suit: z.enum(SUITS),
      statement: typed(statementText),
    })
    .transform(({ dateMade, ...rest }): CardDetails => ({
      ...rest,
      dateMade: dateMade.firstDay,
      datePrecision: dateMade.precision,
    }))
}

export function changedFields<Fields extends object>(
  before: Fields,
  after: Fields,
) {
  return pickBy(after, (value, key) => value !== before[key as keyof Fields])
}

/** A date and its precision go together, or a synced edit could leave half of each. */
export function changedDetails(
  before: CardDetails,
  after: CardDetails,
): Partial<CardDetails> {
  const changes = changedFields(before, after)
  const { dateMade, datePrecision } = after
  return changes.dateMade || changes.datePrecision
    ? { ...changes, dateMade, datePrecision }
    : changes
}
