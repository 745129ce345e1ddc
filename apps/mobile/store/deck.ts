import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import {
  type CardPage,
  FIRST_PAGE,
  type PageRequest,
  findCardIds,
  findCardPage,
  pageAfter,
} from '@/data/card-search'
import type { CardFilter } from '@/lib/card-filter'
import type { AppState, AppThunk } from '.'
import { api, watching } from './api'

const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    cardPages: build.infiniteQuery<CardPage, CardFilter, PageRequest>({
      ...watching(
        (storage, arg: { queryArg: CardFilter; pageParam: PageRequest }) =>
          findCardPage(storage, arg.queryArg, arg.pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam: (page, _pages, request) => pageAfter(page, request),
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
export const selectBrowsedIds = (state: AppState) => state.browsing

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
