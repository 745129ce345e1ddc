import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import { findCardIds } from '@/data/card-search'
import type { CardFilter } from '@/lib/card-filter'
import { shuffle } from '@/lib/draws'
import type { AppState, AppThunk } from '.'

export function isAllowedInterval(seconds: number): boolean {
  return seconds >= 3 && seconds <= 30
}

interface SlideshowOptions {
  shuffled: boolean
  seconds: number
  showNames: boolean
}

interface Slideshow extends SlideshowOptions {
  /** A snapshot in playing order, so that a synced edit does not move the show. */
  cardIds: string[]
}

const initialState: Slideshow = {
  shuffled: false,
  seconds: 6,
  showNames: true,
  cardIds: [],
}

export const slideshowSlice = createSlice({
  name: 'slideshow',
  initialState,
  reducers: {
    optionsChanged: (
      slideshow,
      { payload }: PayloadAction<Partial<SlideshowOptions>>,
    ) => ({ ...slideshow, ...payload }),
    started: (slideshow, { payload }: PayloadAction<string[]>) => ({
      ...slideshow,
      cardIds: payload,
    }),
  },
})

export const { optionsChanged } = slideshowSlice.actions
export const selectSlideshow = (state: AppState) => state.slideshow

export function startSlideshow(filter: CardFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const ids = await findCardIds(storage, filter)
    const { shuffled } = selectSlideshow(getState())
    dispatch(
      slideshowSlice.actions.started(
        shuffled ? shuffle(ids, storage.crypto) : ids,
      ),
    )
  }
}
