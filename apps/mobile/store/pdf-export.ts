import { countCards } from '@/data/card-search'
import { countReadings, getReading } from '@/data/reading-reads'
import type { Storage } from '@/data/storage'
import type { ExportRequest } from '@/export/pdf/contents'
import { WHOLE_DECK } from '@/lib/card-filter'
import { api, watching } from './api'

async function findExportable(
  storage: Storage,
  { search, readingId }: Omit<ExportRequest, 'choice'>,
) {
  return {
    cards: await countCards(storage, WHOLE_DECK),
    matches: await countCards(storage, search),
    readings: await countReadings(storage),
    reading: readingId ? await getReading(storage, readingId) : null,
  }
}

/** What each choice on the Export screen holds. */
export type Exportable = Awaited<ReturnType<typeof findExportable>>

export const { useExportableQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    exportable: build.query(watching(findExportable)),
  }),
})
