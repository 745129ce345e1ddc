import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import {
  type CardPage,
  type PageRequest,
  findCardIds,
  findCardPage,
} from '@/data/card-search'
import type { CardFilter } from '@/lib/card-filter'
import type { AppThunk } from '.'
import { api, watching } from './api'

// The first page is read at every keystroke, so it is small. Later ones grow,
// so that a deck scrolled far down is read again in few steps after a commit.
const FIRST_PAGE: PageRequest = { after: null, limit: 24 }
const LARGEST_PAGE = 384

const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    cardPages: build.infiniteQuery<CardPage, CardFilter, PageRequest>({
      ...watching(
        (storage, arg: { queryArg: CardFilter; pageParam: PageRequest }) =>
          findCardPage(storage, arg.queryArg, arg.pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam({ cards }, _pages, { limit }) {
          const after = cards[limit - 1]
          return after && { after, limit: Math.min(4 * limit, LARGEST_PAGE) }
        },
      },
    }),
  }),
})

export const { useCardPagesInfiniteQuery } = deckApi

const NO_IDS: string[] = []

/** What Previous and Next walk: a snapshot, so that editing a card does not move the list. */
export const browsingSlice = createSlice({
  name: 'browsing',
  initialState: NO_IDS,
  reducers: {
    browsingStarted: (_ids, { payload }: PayloadAction<string[]>) => payload,
    browsingEnded: () => NO_IDS,
  },
})

export const { browsingEnded } = browsingSlice.actions
export const selectBrowsedIds = browsingSlice.selectSlice

export function startBrowsing(
  list: CardFilter | string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    // Without a snapshot the card still opens, only with no neighbours.
    const ids = Array.isArray(list)
      ? list
      : await findCardIds(storage, list).catch(() => NO_IDS)
    dispatch(browsingSlice.actions.browsingStarted(ids))
  }
}
