import { findRepeat, getCard } from '@/data/card-reads'
import { countCards } from '@/data/card-search'
import { addCard, editCard } from '@/data/card-writes'
import { bringBack, deleteRecord } from '@/data/deletion'
import { api, watching, writing } from './api'

const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    card: build.query(watching(getCard)),
    cardCount: build.query(watching(countCards)),
    repeat: build.query(watching(findRepeat)),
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
  useAddCardMutation,
  useEditCardMutation,
  useDeleteRecordMutation,
  useBringBackMutation,
} = cardsApi
