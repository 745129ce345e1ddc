import { type ImageCheck, checkImages } from '@/data/image-check'
import { purgeUnlessSyncing } from '@/data/purge'
import { listRecentlyDeleted } from '@/data/recently-deleted'
import { measureStorageUsed } from '@/data/storage-used'
import { api, watching, writing } from './api'
import type { LongJob } from './long-job'

const upkeepApi = api.injectEndpoints({
  endpoints: (build) => ({
    storageUsed: build.query(watching(measureStorageUsed)),
    // The days left change with no commit, so a closed list is not kept.
    recentlyDeleted: build.query({
      ...watching(listRecentlyDeleted),
      keepUnusedDataFor: 0,
    }),
    purge: build.mutation(writing(purgeUnlessSyncing)),
  }),
})

export const {
  useStorageUsedQuery,
  useRecentlyDeletedQuery,
  usePurgeMutation,
} = upkeepApi

export const imageCheckJob: LongJob<ImageCheck> = ({ storage }, control) =>
  checkImages(storage, control)
