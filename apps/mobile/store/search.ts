import {
  type PayloadAction,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit'
import { EMPTY_SEARCH, type SearchForm, filterOf } from '@/lib/search-form'
import type { AppState } from '.'

/** The Search screen's filters. They outlive it, since Slideshow and Export use them too. */
export const searchSlice = createSlice({
  name: 'search',
  initialState: EMPTY_SEARCH,
  reducers: {
    searchChanged: (form, { payload }: PayloadAction<Partial<SearchForm>>) => ({
      ...form,
      ...payload,
    }),
    searchCleared: ({ sort }) => ({ ...EMPTY_SEARCH, sort }),
  },
})

export const { searchChanged, searchCleared } = searchSlice.actions
export const selectSearchForm = (state: AppState) => state.search
export const selectSearchFilter = createSelector([selectSearchForm], filterOf)
