import { createAsyncThunk, createSlice } from '@reduxjs/toolkit'
import { storedFile } from '@/data/stored-files'
import { rebuildThumbnail } from '@/data/thumbnails'
import { type StoreContext, api, watching } from './api'

const picturesApi = api.injectEndpoints({
  endpoints: (build) => ({
    fileExists: build.query(
      watching(
        async ({ files }, path: string) =>
          (await files.size(storedFile(path))) !== null,
      ),
    ),
  }),
})

export const { useFileExistsQuery } = picturesApi

/** By sha256: whether the try gave a new thumbnail. */
type Repairs = Record<string, boolean>

/** Tries once for each picture while the app runs, so one that cannot be scaled never loops. */
export const repairThumbnail = createAsyncThunk<
  boolean,
  string,
  { extra: StoreContext; state: { thumbnailRepairs: Repairs } }
>(
  'thumbnailRepairs/repair',
  (sha256, { extra }) => rebuildThumbnail(extra.storage, sha256),
  {
    condition: (sha256, { getState }) =>
      !(sha256 in getState().thumbnailRepairs),
  },
)

const NO_REPAIRS: Repairs = {}

export const thumbnailRepairsSlice = createSlice({
  name: 'thumbnailRepairs',
  initialState: NO_REPAIRS,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(repairThumbnail.pending, (repairs, { meta }) => {
        repairs[meta.arg] = false
      })
      .addCase(repairThumbnail.fulfilled, (repairs, { meta, payload }) => {
        repairs[meta.arg] = payload
      }),
})
