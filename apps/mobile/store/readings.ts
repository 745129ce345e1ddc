import { drawOneCard, saveDraw } from '@/data/draws'
import { getReadingCard } from '@/data/reading-cards'
import { dealReading, saveReadingInProgress } from '@/data/reading-in-progress'
import {
  type ListedReading,
  type ReadingFilter,
  type ReadingPage,
  findReadings,
  getReading,
} from '@/data/reading-reads'
import { editReading, saveManualReading } from '@/data/reading-writes'
import { api, watching, writing } from './api'

// The first page is read at every keystroke, so it is small.
export const FIRST_PAGE: ReadingPage = { after: null, limit: 12 }
const LATER_PAGES = 100

export const {
  useReadingPagesInfiniteQuery,
  useReadingQuery,
  useReadingCardQuery,
  useDrawOneCardMutation,
  useSaveDrawMutation,
  useDealReadingMutation,
  useSaveReadingInProgressMutation,
  useSaveManualReadingMutation,
  useEditReadingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    readingPages: build.infiniteQuery<
      ListedReading[],
      ReadingFilter,
      ReadingPage
    >({
      ...watching(
        (storage, arg: { queryArg: ReadingFilter; pageParam: ReadingPage }) =>
          findReadings(storage, arg.queryArg, arg.pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam(page, _pages, { limit }) {
          const after = page[limit - 1]
          return after && { after, limit: LATER_PAGES }
        },
      },
    }),
    reading: build.query(watching(getReading)),
    readingCard: build.query(watching(getReadingCard)),
    drawOneCard: build.mutation(writing(drawOneCard)),
    saveDraw: build.mutation(writing(saveDraw)),
    dealReading: build.mutation(writing(dealReading)),
    saveReadingInProgress: build.mutation(writing(saveReadingInProgress)),
    saveManualReading: build.mutation(writing(saveManualReading)),
    editReading: build.mutation(writing(editReading)),
  }),
})
