import type { ChangeRecord, Entity } from '@tornleaf/schemas'
import { getCard } from '@/data/card-reads'
import { editCard } from '@/data/card-writes'
import { addNote, findNotes } from '@/data/notes'
import { allRecords, findRecord } from '@/data/record-reads'
import { conditionOf, storedFile } from '@/data/stored-files'
import { type EngineOptions, createSyncEngine } from '@/sync/engine'
import { type SyncStatus, describeStatus } from '@/sync/status'
import type { MemorySyncServer } from './memory-sync-server'
import { type TestDeck, openTestDeck, removeTestDecks } from './test-deck'

export const SOME_ADDRESS = 'https://sync.example.com'

const engines: ReturnType<typeof createSyncEngine>[] = []

/** For `afterEach`. */
export async function removeTestDevices(): Promise<void> {
  await Promise.all(engines.splice(0).map((engine) => engine.setEnabled(false)))
  await removeTestDecks()
}

/** A deck with the real engine, as after a start of the app. It syncs only when told to. */
export function withEngine(
  deck: TestDeck,
  options: Pick<EngineOptions, 'connect'> & Partial<EngineOptions>,
) {
  const { storage, services } = deck
  const engine = createSyncEngine({
    storage,
    secureStore: services.secureStore,
    defaultAddress: SOME_ADDRESS,
    allowHttp: false,
    deviceLabel: 'iPhone',
    ...options,
  })
  engines.push(engine)
  const statuses: SyncStatus[] = []
  engine.onStatus((status) => statuses.push(status))

  return {
    ...deck,
    engine,
    statuses,
    status() {
      const status = statuses.at(-1)
      return status && { ...status, text: describeStatus(status) }
    },
    sync: () => engine.syncNow(),
    card: (id: string) => getCard(storage, id),
    record: (entity: Entity, id: string) =>
      storage.read((db) => findRecord(db, { entity, id })),
    records: (): Promise<ChangeRecord[]> => storage.read(allRecords),
    rename: (id: string, name: string) =>
      editCard(storage, { id, changes: { name } }),
    async addNote(cardId: string, text: string) {
      const id = services.crypto.uuid()
      await storage.write((tx) =>
        addNote(tx, id, { cardId, text, source: 'free', readingId: null }),
      )
      return id
    },
    async noteTexts(cardId: string) {
      const { notes } = await findNotes(storage, { cardId, limit: 1000 })
      return notes.map(({ text }) => text).sort()
    },
    /** The sha256 of the card's picture, if its very bytes are on this device. */
    async pictureOf(id: string) {
      const { image, files } = (await getCard(storage, id)) ?? {}
      if (!image || !files) return null
      const original = storedFile(files.originalPath)
      const condition = await conditionOf(storage, original, image)
      return condition === 'whole' ? image.sha256 : null
    },
  }
}

export async function openTestDevice(
  server: MemorySyncServer,
  deck?: TestDeck,
) {
  deck ??= await openTestDeck()
  const line = server.connect(deck.services.files)
  return { ...withEngine(deck, { connect: () => line }), line }
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>

type Engined = Pick<TestDevice, 'engine'>

export async function pair(first: Engined, ...others: Engined[]) {
  await first.engine.setEnabled(true)
  await first.engine.invite()
  for (const { engine } of others) {
    await engine.setEnabled(true)
    await engine.join(await first.engine.invite())
  }
}

export async function syncInTurn(...devices: Engined[]) {
  for (const { engine } of devices) await engine.syncNow()
}
