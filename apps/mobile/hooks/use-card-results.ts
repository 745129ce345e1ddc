import { useCallback, useEffect, useMemo, useState } from 'react'
import type { Card } from '@/data/card-reads'
import type { CardFilter } from '@/lib/card-filter'
import { useCardPagesInfiniteQuery } from '@/store/deck'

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
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useCardPagesInfiniteQuery(filter)
  const cards = useMemo(
    () => data?.pages.flatMap((page) => page.cards) ?? [],
    [data],
  )
  const total = data?.pages[0]?.total

  // The wish is kept, because a request made while the pages are read again is dropped.
  const [exhausted, setExhausted] = useState<Card[]>()
  const loadMore = useCallback(() => setExhausted(cards), [cards])
  const needsMore = exhausted === cards && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (needsMore) void fetchNextPage()
  }, [needsMore, exhausted, fetchNextPage])

  return useMemo(
    () => ({ cards, total, error, loadMore, retry: refetch }),
    [cards, total, error, loadMore, refetch],
  )
}
