import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import { type DraftSlot, keepDraft, readDraft } from '@/data/drafts'
import type { AppState, AppThunk } from '.'

const NO_DRAFTS: Record<string, unknown> = {}

/** The reading in progress and other unsaved writing, as it stands on screen. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: NO_DRAFTS,
  reducers: {
    draftChanged(
      drafts,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      drafts[payload.key] = payload.value
    },
  },
})

const { draftChanged } = draftsSlice.actions

export function selectDraft<T>(state: AppState, slot: DraftSlot<T>): T | null {
  // Only the two thunks below write a key, each with its slot's type.
  return (state.drafts[slot.key] ?? null) as T | null
}

export function loadDraft<T>(slot: DraftSlot<T>): AppThunk<Promise<T | null>> {
  return async (dispatch, _getState, { storage }) => {
    const value = await storage.read((db) => readDraft(db, slot))
    dispatch(draftChanged({ key: slot.key, value }))
    return value
  }
}

export type DraftChange<T> = (current: T | null) => T | null

/** The screen changes at once. The promise settles when the device has the change too. */
export function changeDraft<T>(
  slot: DraftSlot<T>,
  change: DraftChange<T>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage }) => {
    const value = change(selectDraft(getState(), slot))
    dispatch(draftChanged({ key: slot.key, value }))
    return keepDraft(storage, slot, value)
  }
}
