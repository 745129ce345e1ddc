import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback } from 'react'
import type { CardFilter } from '@/lib/card-filter'
import { browsingEnded, selectBrowsedIds, startBrowsing } from '@/store/deck'
import { useStableCallback } from './use-stable-callback'
import { useAppDispatch, useAppSelector } from './use-store'

/** Opens Card Detail, where Previous and Next walk this list until the user comes back. */
export function useOpenCard(list: CardFilter | string[]) {
  const router = useRouter()
  const dispatch = useAppDispatch()

  useFocusEffect(useCallback(() => void dispatch(browsingEnded()), [dispatch]))

  // Stable, so that a keystroke in a search does not redraw every tile.
  return useStableCallback(({ id }: { id: string }) => {
    router.navigate(`/cards/${id}`)
    void dispatch(startBrowsing(list))
  })
}

export interface Browsing {
  /** Counted from 1. */
  position: number
  total: number
  goToPrevious?: () => void
  goToNext?: () => void
}

/** Where a card stands in the list that it was opened from. Null if it has no neighbours. */
export function useBrowsing(cardId: string): Browsing | null {
  const router = useRouter()
  const ids = useAppSelector(selectBrowsedIds)
  const index = ids.indexOf(cardId)
  if (index < 0 || ids.length < 2) return null

  // In place, so that Back leads to the list however far the user has walked.
  const goTo = (id: string | undefined) =>
    id ? () => router.setParams({ id }) : undefined
  return {
    position: index + 1,
    total: ids.length,
    goToPrevious: goTo(ids[index - 1]),
    goToNext: goTo(ids[index + 1]),
  }
}
