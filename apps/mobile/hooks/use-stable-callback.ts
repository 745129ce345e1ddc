import { useCallback, useLayoutEffect, useRef } from 'react'

/** Always the same function, so a memoised child holds still, yet it runs the latest `callback`. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
) {
  const latest = useRef(callback)
  useLayoutEffect(() => {
    latest.current = callback
  })
  return useCallback((...args: Args) => latest.current(...args), [])
}
