import { type PayloadAction, createSlice } from '@reduxjs/toolkit'
import type { SyncEngine } from '@/sync/engine'
import { scheduleSync } from '@/sync/schedule'
import type { SyncStatus } from '@/sync/status'
import type { AppState, AppThunk } from '.'

export const syncSlice = createSlice({
  name: 'sync',
  // Null until the engine has read its settings.
  initialState: (): SyncStatus | null => null,
  reducers: {
    statusChanged: (_status, { payload }: PayloadAction<SyncStatus>) => payload,
  },
})

export const selectSyncStatus = (state: AppState) => state.sync

/** On and paired. Null until that is known. */
export const selectIsSyncing = ({ sync }: AppState) =>
  sync && sync.paired && sync.phase !== 'off'

export function startSyncSchedule(): AppThunk<ReturnType<typeof scheduleSync>> {
  return (_dispatch, _getState, { sync, storage, services }) =>
    scheduleSync(sync, storage, services.network)
}

/** Not a mutation: open queries wait for a pending one, and these calls wait for a server. */
export function askSync<Result>(
  call: (engine: SyncEngine) => Result,
): AppThunk<Result> {
  return (_dispatch, _getState, { sync }) => call(sync)
}
