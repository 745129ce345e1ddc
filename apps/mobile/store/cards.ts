import { findRepeat, getCard } from '@/data/card-reads'
import { countCards, findCardIds } from '@/data/card-search'
import { addCard, editCard } from '@/data/card-writes'
import { bringBack, deleteRecord } from '@/data/deletion'
import { api, watching, writing } from './api'

export const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    card: build.query(watching(getCard)),
    cardCount: build.query(watching(countCards)),
    repeat: build.query(watching(findRepeat)),
    snapshotCardIds: build.mutation(writing(findCardIds)),
    addCard: build.mutation(writing(addCard)),
    editCard: build.mutation(writing(editCard)),
    deleteRecord: build.mutation(writing(deleteRecord)),
    bringBack: build.mutation(writing(bringBack)),
  }),
})

export const {
  useCardQuery,
  useCardCountQuery,
  useRepeatQuery,
  useSnapshotCardIdsMutation,
  useAddCardMutation,
  useEditCardMutation,
  useDeleteRecordMutation,
  useBringBackMutation,
} = cardsApi
