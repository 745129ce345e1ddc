import { useMemo } from 'react'
import type { ReadingFilter } from '@/data/reading-reads'
import { useReadingPagesInfiniteQuery } from '@/store/readings'
import { useLoadMore } from './use-load-more'

/** The readings that match a filter, a page at a time. */
export function useReadingResults(filter: ReadingFilter) {
  const query = useReadingPagesInfiniteQuery(filter)
  const readings = useMemo(() => query.data?.pages.flat() ?? [], [query.data])
  return { query, readings, loadMore: useLoadMore(readings, query) }
}
