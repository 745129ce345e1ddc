import { rmSync, statSync, writeFileSync } from 'node:fs'
import { getCard } from '@/data/card-reads'
import { checkImages } from '@/data/image-check'
import { measureStorageUsed } from '@/data/storage-used'
import { storedFile } from '@/data/stored-files'
import { JobCancelled } from '@/lib/long-job'
import {
  openTestDeck,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'

let deck
beforeEach(async () => {
  deck = await openTestDeck()
})
afterEach(removeTestDecks)

const onDisk = (path) => deck.services.pathOf(storedFile(path))
const add = async (name, picture) =>
  getCard(deck.storage, await deck.addCard({ name }, picture))

it('names each card whose file is missing or changed, and no other', async () => {
  const shared = await deck.pick()
  const changed = await add('Changed', shared)
  await add('Changed too', shared)
  await add('Fine')
  rmSync(onDisk((await add('Gone')).files.originalPath))
  writeFileSync(
    onDisk(changed.files.originalPath),
    Buffer.alloc(shared.byteSize),
  )

  const { cardsChecked, faults } = await checkImages(deck.storage, {
    signal: new AbortController().signal,
    report() {},
  })
  expect(cardsChecked).toBe(4)
  expect(faults.map(({ card, fault }) => [card.name, fault])).toEqual([
    ['Changed', 'changed'],
    ['Changed too', 'changed'],
    ['Gone', 'missing'],
  ])
  expect((await getCard(deck.storage, changed.id)).files.damaged).toBe(true)
})

it('stops when it is cancelled', async () => {
  await add('One')
  await add('Two')
  const controller = new AbortController()
  await expect(
    checkImages(deck.storage, {
      signal: controller.signal,
      report: () => controller.abort(),
    }),
  ).rejects.toThrow(JobCancelled)
})

it('counts a picture that two cards share once in the storage used', async () => {
  const shared = await deck.pick()
  const { files } = await add('One', shared)
  await add('Two', shared)

  const used = await measureStorageUsed(deck.storage)
  expect(used).toMatchObject({
    pictureCount: 1,
    originalBytes: shared.byteSize,
    thumbnailBytes: statSync(onDisk(files.thumbPath)).size,
  })
  expect(used.databaseBytes).toBeGreaterThan(0)
})
