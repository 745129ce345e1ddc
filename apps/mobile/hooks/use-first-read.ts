import { useState } from 'react'

/**
 * What a form opens on: a query's first fresh result. It is kept, so that a synced
 * edit or deletion takes nothing out of the form.
 */
export function useFirstRead<T>({
  data,
  isFetching,
}: {
  data?: T | null
  isFetching: boolean
}): T | undefined {
  const [first, setFirst] = useState<T>()
  if (!first && data && !isFetching) setFirst(data)
  return first
}
