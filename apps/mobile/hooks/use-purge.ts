import { useEffect } from 'react'
import { AppState } from 'react-native'
import { usePurgeMutation } from '@/store/upkeep'

// Queries take turns, and the first screen's go first.
const AFTER_START_MS = 1500

/** Purges soon after the start and on each return, since a phone can keep the app open for weeks. */
export function usePurge(): void {
  const [purge] = usePurgeMutation({ selectFromResult: () => ({}) })
  useEffect(() => {
    const timer = setTimeout(() => void purge(), AFTER_START_MS)
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void purge()
    })
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [purge])
}
