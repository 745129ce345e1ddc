import type { CardFilter } from './card-filter'
import { EMPTY_RANGE, type TypedRange } from './date-range'

/** The search filters as they stand on screen. */
export interface SearchForm extends Omit<CardFilter, 'from' | 'to'> {
  range: TypedRange
}

export const EMPTY_SEARCH: SearchForm = {
  name: '',
  range: EMPTY_RANGE,
  suits: [],
  sort: 'newest',
}

export function filterOf({ name, range, suits, sort }: SearchForm): CardFilter {
  return { name: name.trim(), from: range.from, to: range.to, suits, sort }
}
