import {
  type PayloadAction,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit'
import { EMPTY_SEARCH, type SearchForm, filterOf } from '@/lib/search-form'

/** The Search screen's filters. They outlive it, since Slideshow and Export use them too. */
export const searchSlice = createSlice({
  name: 'search',
  initialState: EMPTY_SEARCH,
  reducers: {
    searchChanged: (_form, { payload }: PayloadAction<SearchForm>) => payload,
    searchCleared: ({ sort }) => ({ ...EMPTY_SEARCH, sort }),
  },
})

export const { searchChanged, searchCleared } = searchSlice.actions
export const selectSearchForm = searchSlice.selectSlice
export const selectSearchFilter = createSelector([selectSearchForm], filterOf)
