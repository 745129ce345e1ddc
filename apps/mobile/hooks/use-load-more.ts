import { useCallback, useEffect, useState } from 'react'

interface PagedQuery {
  error?: unknown
  hasNextPage: boolean
  isFetching: boolean
  fetchNextPage: () => unknown
}

/** What a list calls on reaching the end of `items`. */
export function useLoadMore(
  items: unknown[],
  { error, hasNextPage, isFetching, fetchNextPage }: PagedQuery,
): () => void {
  // The wish is kept, because a request made while the pages are read again is dropped.
  const [exhausted, setExhausted] = useState<unknown[]>()
  const needsMore = exhausted === items && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (needsMore) fetchNextPage()
  }, [needsMore, exhausted, fetchNextPage])

  return useCallback(() => setExhausted(items), [items])
}
