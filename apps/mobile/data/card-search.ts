import {
  type SQL,
  and,
  asc,
  count,
  desc,
  gte,
  inArray,
  lte,
  sql,
} from 'drizzle-orm'
import type { CardFilter, CardSort } from '@/lib/card-filter'
import { isReversed } from '@/lib/date-range'
import { fold } from '@/lib/fold'
import { type Card, selectCards } from './card-reads'
import { containsEveryWord, isLive } from './sql'
import type { Storage } from './storage'
import { cards } from './tables'

/** The last card of the page before. */
export type CardCursor = Pick<Card, 'id' | 'name' | 'dateMade' | 'createdAt'>

// Each order ends in the id, so paging misses and doubles no card though many share a date.
const BY_DATE = {
  columns: [cards.dateMade, cards.createdAt, cards.id],
  keyOf: (card: CardCursor) => [card.dateMade, card.createdAt, card.id],
}
const BY_NAME = {
  columns: [cards.nameFolded, cards.id],
  keyOf: (card: CardCursor) => [fold(card.name), card.id],
}

function orderOf(sort: CardSort): SQL[] {
  return (sort === 'name' ? BY_NAME : BY_DATE).columns.map((column) =>
    sort === 'newest' ? desc(column) : asc(column),
  )
}

function comesAfter(card: CardCursor, sort: CardSort): SQL {
  const { columns, keyOf } = sort === 'name' ? BY_NAME : BY_DATE
  return sort === 'newest'
    ? sql`${columns} < ${keyOf(card)}`
    : sql`${columns} > ${keyOf(card)}`
}

function matches(
  { name, from, to, suits }: CardFilter,
  suit: SQL,
): SQL | undefined {
  return and(
    isLive(cards),
    // Or a card dated by its year would overlap both ends of a range that holds no day.
    isReversed({ from, to }) ? sql`0` : undefined,
    suits.length > 0 ? inArray(suit, suits) : undefined,
    // A card dated by month or year matches any range that overlaps that period.
    from === null ? undefined : gte(cards.dateMadeEnd, from),
    // Implied by the line above, but it lets an index skip the earlier years.
    from === null
      ? undefined
      : gte(cards.dateMade, `${from.slice(0, 4)}-01-01`),
    to === null ? undefined : lte(cards.dateMade, to),
    containsEveryWord(cards.nameFolded, name),
  )
}

// The plus keeps SQLite on the index of the order, where it can stop at the end of a page.
const matchesInOrder = (filter: CardFilter) =>
  matches(filter, sql`+${cards.suit}`)

export function findCards(
  storage: Storage,
  {
    filter,
    after,
    limit,
  }: { filter: CardFilter; after?: CardCursor | null; limit: number },
): Promise<Card[]> {
  return storage.read((db) =>
    selectCards(db)
      .where(
        and(
          after ? comesAfter(after, filter.sort) : undefined,
          matchesInOrder(filter),
        ),
      )
      .orderBy(...orderOf(filter.sort))
      .limit(limit),
  )
}

/** A snapshot of a whole result, for browsing, the slideshow, draws and export. */
export async function findCardIds(
  storage: Storage,
  filter: CardFilter,
): Promise<string[]> {
  const rows = await storage.read((db) =>
    db
      .select({ id: cards.id })
      .from(cards)
      .where(matchesInOrder(filter))
      .orderBy(...orderOf(filter.sort)),
  )
  return rows.map(({ id }) => id)
}

export async function countCards(
  storage: Storage,
  filter: CardFilter,
): Promise<number> {
  const row = await storage.read((db) =>
    db
      .select({ total: count() })
      .from(cards)
      .where(matches(filter, sql`${cards.suit}`))
      .get(),
  )
  return row?.total ?? 0
}

export interface PageRequest {
  after: CardCursor | null
  limit: number
}

export interface CardPage {
  cards: Card[]
  /** How many cards match in all. Only the first page has it. */
  total?: number
}

// The first page is read at every keystroke, so it is small. Later ones grow,
// so that a deck scrolled far down is read again in few steps after a commit.
export const FIRST_PAGE: PageRequest = { after: null, limit: 24 }
const LARGEST_PAGE = 384

export function pageAfter(
  page: CardPage,
  { limit }: PageRequest,
): PageRequest | undefined {
  const after = page.cards[limit - 1]
  return after && { after, limit: Math.min(4 * limit, LARGEST_PAGE) }
}

export async function findCardPage(
  storage: Storage,
  filter: CardFilter,
  page: PageRequest,
): Promise<CardPage> {
  const found = await findCards(storage, { filter, ...page })
  if (page.after) return { cards: found }
  // A first page that is not full has counted the matches already.
  const total =
    found.length < page.limit ? found.length : await countCards(storage, filter)
  return { cards: found, total }
}
