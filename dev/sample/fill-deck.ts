import { chunk, range } from 'es-toolkit'
import { z } from 'zod'
import { putRecords } from '@/data/record-writes'
import { openStorage, type Storage } from '@/data/storage'
import { readSyncState } from '@/data/sync-state'
import { cards, originals } from '@/data/tables'
import type { Services } from '@/lib/services'
import { storePicture, type SamplePicture } from './pictures'
import { seededRandom } from './random'
import {
  sampleCards,
  sampleFreeNotes,
  sampleImages,
  sampleReadings,
} from './records'

const between = (min: number, max: number) =>
  z.coerce.number().int().min(min).max(max)

const sampleSchema = z.object({
  sample: between(1, 100_000),
  readings: between(0, 100_000).default(6),
  pictures: between(1, 15_000).default(16),
  seed: between(0, 2 ** 31).default(0),
})

type Sample = z.output<typeof sampleSchema>

const PICTURES_AT_A_TIME = 8
const ROWS_PER_STATEMENT = 500

async function storePictures(
  services: Services,
  { sample, pictures, seed }: Sample,
) {
  const stored: SamplePicture[] = []
  for (const batch of chunk(
    range(Math.min(sample, pictures)),
    PICTURES_AT_A_TIME,
  )) {
    stored.push(
      ...(await Promise.all(
        batch.map((index) => storePicture(services, index, seed)),
      )),
    )
  }
  return stored
}

function storeRecords(
  storage: Storage,
  { sample, readings, seed }: Sample,
  pictures: SamplePicture[],
) {
  return storage.write(async (tx) => {
    const { deviceId } = await readSyncState(tx.db)
    const maker = {
      seed,
      random: seededRandom(seed),
      now: tx.now,
      deviceId,
      uuid: storage.crypto.uuid,
    }
    const deck = sampleCards(maker, sample)
    const records = [
      ...deck,
      ...sampleImages(maker, deck, pictures),
      ...sampleFreeNotes(maker, deck),
      ...sampleReadings(maker, deck, readings),
    ]
    await putRecords(tx, records, { waiting: true })

    for (const batch of chunk(pictures, ROWS_PER_STATEMENT)) {
      await tx.db.insert(originals).values(
        batch.map(({ facts: { sha256, byteSize }, ...paths }) => ({
          sha256,
          byteSize,
          ...paths,
          damaged: false,
          uploadState: 'pending' as const,
        })),
      )
    }
  })
}

/** Fills an empty deck with generated cards. A deck that has any is left as it is. */
export async function fillDeck(
  services: Services,
  switches: unknown,
): Promise<void> {
  const { data: sample, error } = sampleSchema.safeParse(switches)
  if (error) throw new Error(z.prettifyError(error))

  const storage = await openStorage(services)
  try {
    const anyCard = await storage.read((db) =>
      db.select().from(cards).limit(1).get(),
    )
    if (anyCard) return
    await storeRecords(storage, sample, await storePictures(services, sample))
  } finally {
    await storage.close()
  }
}
