import {
  type ThunkAction,
  type UnknownAction,
  combineSlices,
  configureStore,
} from '@reduxjs/toolkit'
import { STORED, type StoreContext, api } from './api'
import { batchSlice } from './batch'
import { browsingSlice } from './deck'
import { draftsSlice } from './drafts'
import { thumbnailRepairsSlice } from './pictures'
import { searchSlice } from './search'
import { slideshowSlice } from './slideshow'
import { syncSlice } from './sync'

const reducer = combineSlices(
  batchSlice,
  browsingSlice,
  draftsSlice,
  searchSlice,
  slideshowSlice,
  thumbnailRepairsSlice,
  syncSlice,
  api,
)

export function createStore(context: StoreContext) {
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // The two development checks walk the whole state, which stalls a large deck.
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for the next frame, which would show each search result a frame late.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  })
  context.storage.onCommit(() =>
    store.dispatch(api.util.invalidateTags([STORED])),
  )
  context.sync.onStatus((status) =>
    store.dispatch(syncSlice.actions.statusChanged(status)),
  )
  return store
}

export type AppStore = ReturnType<typeof createStore>
export type AppState = ReturnType<typeof reducer>
export type AppDispatch = AppStore['dispatch']
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  StoreContext,
  UnknownAction
>
