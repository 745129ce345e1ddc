import { useMemo } from 'react'
import type { Card } from '@/data/card-reads'
import type { CardFilter } from '@/lib/card-filter'
import { useCardPagesInfiniteQuery } from '@/store/deck'
import { useLoadMore } from './use-load-more'

export interface CardResults {
  /** Those read so far. The last filter's cards stay until the next one's arrive. */
  cards: Card[]
  /** Undefined until the first page is in. */
  total: number | undefined
  error: unknown
  loadMore: () => void
  retry: () => unknown
}

/** The cards that match a filter, a page at a time, for a CardGrid. */
export function useCardResults(filter: CardFilter): CardResults {
  const query = useCardPagesInfiniteQuery(filter)
  const { data, error, refetch } = query
  const cards = useMemo(
    () => data?.pages.flatMap((page) => page.cards) ?? [],
    [data],
  )
  const total = data?.pages[0]?.total
  const loadMore = useLoadMore(cards, query)

  return useMemo(
    () => ({ cards, total, error, loadMore, retry: refetch }),
    [cards, total, error, loadMore, refetch],
  )
}
