import { purge } from '@/data/purge'
import { backupJob } from '@/store/backup'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

let storage
beforeEach(async () => {
  const deck = await openTestDeck()
  storage = deck.storage
  await deck.addCard()
})
afterEach(removeTestDecks)

const control = { signal: new AbortController().signal, report() {} }

test('a new backup frees the room that the last one took', async () => {
  const {
    parts: [first],
  } = await backupJob({ storage }, control)
  const {
    parts: [second],
  } = await backupJob({ storage }, control)
  expect(await storage.files.size(first.file)).toBeNull()
  expect(await storage.files.size(second.file)).toBe(second.byteSize)
})

test('upkeep with no file to remove does not wait for a backup', async () => {
  async function openWriter(file) {
    await purge(storage)
    return storage.files.openWriter(file)
  }
  const files = { ...storage.files, openWriter }
  const backup = await backupJob({ storage: { ...storage, files } }, control)
  expect(backup.counts.card).toBe(1)
})
