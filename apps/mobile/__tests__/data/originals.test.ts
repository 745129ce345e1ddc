import {
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs'
import path from 'node:path'
import { MAX_ORIGINAL_BYTES } from '@tornleaf/schemas'
import sharp from 'sharp'
import { findRepeat, getCard } from '@/data/card-reads'
import { countCards } from '@/data/card-search'
import { editCard } from '@/data/card-writes'
import { inspectPicked } from '@/data/picked-picture'
import { purge } from '@/data/purge'
import { storedFile } from '@/data/stored-files'
import { rebuildThumbnail } from '@/data/thumbnails'
import { WHOLE_DECK } from '@/lib/card-filter'
import { createNodeServices } from '../../../../test/stand-ins/node-services'
import {
  distinctPicture,
  openTestDeck,
  removeTestDecks,
  scratchFolder,
} from '../../../../test/stand-ins/test-deck'

let deck
beforeEach(async () => {
  deck = await openTestDeck()
})
afterEach(removeTestDecks)

async function pathTo(id, kind, from = deck) {
  const { files } = await getCard(from.storage, id)
  return from.services.pathOf(storedFile(files[kind]))
}

it('keeps the picked bytes, and a thumbnail of 400 px', async () => {
  const bytes = await distinctPicture(1500, 2400)
  const id = await deck.addCard({}, await deck.pick(bytes))

  expect(readFileSync(await pathTo(id, 'originalPath')).equals(bytes)).toBe(
    true,
  )
  expect(await sharp(await pathTo(id, 'thumbPath')).metadata()).toMatchObject({
    width: 250,
    height: 400,
  })
})

it('does not touch the original when the text is edited', async () => {
  const id = await deck.addCard()
  const { ino, mtimeMs } = statSync(await pathTo(id, 'originalPath'))
  await editCard(deck.storage, { id, changes: { name: 'Moon' } })

  expect(statSync(await pathTo(id, 'originalPath'))).toMatchObject({
    ino,
    mtimeMs,
  })
})

it.each([
  ['', /“scan.jpg” is an empty file/],
  ['<!doctype html><p>Not found', /“scan.jpg” is not a picture/],
  ['\xff\xd8\xff\xe0\0\x10JFIF', /“scan.jpg” could not be opened as a picture/],
])('refuses a file that holds %j', async (content, message) => {
  const file = deck.pickedFile(Buffer.from(content, 'latin1'), 'scan.jpg')
  await expect(inspectPicked(deck.storage, file)).rejects.toThrow(message)
})

it('refuses a file over 100 MB without reading it', async () => {
  const file = deck.pickedFile(await distinctPicture())
  truncateSync(deck.services.pathOf(file), MAX_ORIGINAL_BYTES + 1)
  const openReader = jest.spyOn(deck.services.files, 'openReader')

  await expect(inspectPicked(deck.storage, file)).rejects.toThrow('over 100 MB')
  expect(openReader).not.toHaveBeenCalled()
})

it('keeps nothing of a copy that differs from its source', async () => {
  const picture = await deck.pick()
  writeFileSync(
    deck.services.pathOf(picture.file),
    Buffer.alloc(picture.byteSize),
  )

  await expect(deck.addCard({}, picture)).rejects.toThrow('did not match')
  expect(await countCards(deck.storage, WHOLE_DECK)).toBe(0)
  expect(deck.storedPaths()).toEqual([])
})

it('asks for the picture again when the system has emptied the cache under the form', async () => {
  const picture = await deck.pick()
  rmSync(deck.services.pathOf(picture.file))
  await expect(deck.addCard({}, picture)).rejects.toThrow(
    'Choose the picture again',
  )
})

it('saves a card whose thumbnail fails, and makes the thumbnail later', async () => {
  jest
    .spyOn(deck.services.pictures, 'writeScaledCopy')
    .mockRejectedValueOnce(new Error('HDR'))
  const id = await deck.addCard()
  const { image, files } = await getCard(deck.storage, id)
  expect(files.thumbPath).toBeNull()

  expect(await rebuildThumbnail(deck.storage, image.sha256)).toBe(true)
  expect(await sharp(await pathTo(id, 'thumbPath')).metadata()).toMatchObject({
    width: 50,
    height: 80,
  })
})

it('names a repeat, and keeps its picture when the first card gets another', async () => {
  const bytes = await distinctPicture()
  const picture = await deck.pick(bytes)
  const first = await deck.addCard({ name: 'First' }, picture)
  expect(await findRepeat(deck.storage, picture)).toMatchObject({
    name: 'First',
  })
  expect(
    await findRepeat(deck.storage, { ...picture, exceptCardId: first }),
  ).toBeNull()

  const second = await deck.addCard({ name: 'Second' }, picture)
  await editCard(deck.storage, {
    id: first,
    changes: {},
    picture: await deck.pick(),
  })
  expect(readFileSync(await pathTo(second, 'originalPath'))).toEqual(bytes)
})

it('mends a damaged original when the same picture is chosen again', async () => {
  const bytes = await distinctPicture()
  const id = await deck.addCard({}, await deck.pick(bytes))
  writeFileSync(await pathTo(id, 'originalPath'), Buffer.alloc(bytes.length))

  await editCard(deck.storage, {
    id,
    changes: {},
    picture: await deck.pick(bytes),
  })
  expect(readFileSync(await pathTo(id, 'originalPath'))).toEqual(bytes)
})

it('opens after its folder has moved and the cache is emptied', async () => {
  const bytes = await distinctPicture()
  const id = await deck.addCard({}, await deck.pick(bytes))
  await deck.storage.close()
  const root = scratchFolder()
  renameSync(
    path.join(deck.services.root, 'documents'),
    path.join(root, 'documents'),
  )

  const moved = await openTestDeck(createNodeServices(root))
  expect(readFileSync(await pathTo(id, 'originalPath', moved))).toEqual(bytes)
  expect(statSync(await pathTo(id, 'thumbPath', moved)).size).toBeGreaterThan(0)
})

it('keeps every original when the database is lost, even through a failed add of the same picture', async () => {
  const picture = await deck.pick()
  const { files } = await getCard(deck.storage, await deck.addCard({}, picture))
  await deck.storage.close()
  rmSync(deck.services.databasePath)

  const emptied = await openTestDeck(deck.services)
  await purge(emptied.storage)
  await expect(emptied.addCard({ name: '' }, picture)).rejects.toThrow(
    'Give this card a name',
  )
  expect(emptied.storedPaths()).toContain(files.originalPath)
})
