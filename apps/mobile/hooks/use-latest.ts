import { useLayoutEffect, useRef } from 'react'

/** Lets a handler read the current value and stay the same function, so that nothing is redrawn for it. */
export function useLatest<T>(value: T): { readonly current: T } {
  const latest = useRef(value)
  useLayoutEffect(() => {
    latest.current = value
  }, [value])
  return latest
}
