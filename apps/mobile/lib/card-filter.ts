import type { Suit } from '@tornleaf/schemas'

export const CARD_SORTS = ['newest', 'oldest', 'name'] as const
export type CardSort = (typeof CARD_SORTS)[number]

/** The parts combine with AND, and an empty part matches every card. */
export interface CardFilter {
  name: string
  /** The first and last day of the range, both included. */
  from: string | null
  to: string | null
  suits: Suit[]
  sort: CardSort
}

export const WHOLE_DECK: CardFilter = {
  name: '',
  from: null,
  to: null,
  suits: [],
  sort: 'newest',
}
