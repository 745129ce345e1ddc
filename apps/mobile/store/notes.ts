import { findNotes, saveNote } from '@/data/notes'
import { api, watching, writing } from './api'

export const { useNotesQuery, useSaveNoteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    notes: build.query(watching(findNotes)),
    saveNote: build.mutation(writing(saveNote)),
  }),
})
