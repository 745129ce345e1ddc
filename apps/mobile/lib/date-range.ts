import { type Period, lastDay } from './calendar'
import { type DateContext, readDate } from './date-input'

/** Two date fields, and the first and last day that they last stood for. Null is an open end. */
export interface TypedRange {
  fromText: string
  toText: string
  from: string | null
  to: string | null
}

export const EMPTY_RANGE: TypedRange = {
  fromText: '',
  toText: '',
  from: null,
  to: null,
}

export type RangeEnd = 'fromText' | 'toText'

const REVERSED_RANGE = 'The first date is after the second. Swap them.'

export function isReversed({
  from,
  to,
}: Pick<TypedRange, 'from' | 'to'>): boolean {
  return from !== null && to !== null && from > to
}

/** The end being typed in is not wrong until it is left. */
export function problemOfRange(
  range: TypedRange,
  typingIn: RangeEnd | null,
  context: DateContext,
): string | null {
  for (const end of ['fromText', 'toText'] as const) {
    if (end === typingIn || range[end].trim() === '') continue
    const { problem } = readDate(range[end], context, { allowFuture: true })
    if (problem) return problem
  }
  return isReversed(range) ? REVERSED_RANGE : null
}

/** An end that is half typed keeps its last day, so that results hold still. */
export function retypeRange(
  range: TypedRange,
  typed: Partial<Pick<TypedRange, RangeEnd>>,
  context: DateContext,
): TypedRange {
  function endOf(
    text: string,
    last: string | null,
    dayOf: (period: Period) => string,
  ) {
    if (text.trim() === '') return null
    const { period } = readDate(text, context, { allowFuture: true })
    return period ? dayOf(period) : last
  }

  const { fromText, toText } = { ...range, ...typed }
  return {
    fromText,
    toText,
    from: endOf(fromText, range.from, ({ firstDay }) => firstDay),
    to: endOf(toText, range.to, lastDay),
  }
}
