import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { readdirSync, rmSync } from 'node:fs'
import { deleteRecord } from '@/data/deletion'
import { mergeRecords } from '@/data/merge'
import { syncState } from '@/data/tables'
import { createBackup } from '@/export/backup/create-backup'
import { BLOCK_BYTES } from '@/export/backup/zip-streams'
import { writeZip } from '@/export/backup/zip-writer'
import { localDay } from '@/lib/calendar'
import { DISK_FULL, explain } from '@/lib/errors'
import { JobCancelled } from '@/lib/long-job'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import {
  UNWATCHED,
  cancellingAt,
  openDeck,
  openFilledDeck,
} from './backup-decks'
import { unzipped } from './zips'

afterEach(removeTestDecks)

const zipsLeft = ({ services }) =>
  readdirSync(services.root, { recursive: true }).filter((path) =>
    path.endsWith('.zip'),
  )

it('writes a dated zip of deck.json and the uncompressed originals, which unzip accepts', async () => {
  const deck = await openFilledDeck()
  const { parts, paths, zip, counts, problems } = await deck.backUp()

  expect(parts).toMatchObject([
    { name: `deck-backup-${localDay(Date.now())}.zip`, byteSize: zip.length },
  ])
  expect(counts).toEqual({ card: 4, note: 3, reading: 2 })
  expect(problems).toEqual([])
  const unzip = (flag) => execFileSync('unzip', [flag, paths[0]]).toString()
  expect(unzip('-t')).toContain('No errors detected')
  expect(unzip('-v').match(/ Stored /g)).toHaveLength(5)
  const hashes = Object.values(await deck.pictures()).sort()
  expect(Object.keys(await unzipped(zip)).sort()).toEqual([
    'deck.json',
    ...hashes.map((sha256) => `images/${sha256}.png`),
  ])
})

it('leaves the sync settings out', async () => {
  const deck = await openFilledDeck()
  await deck.storage.write(({ db }) =>
    db
      .update(syncState)
      .set({ serverUrl: 'https://private.example', spaceId: 'private-space' }),
  )
  expect((await deck.backUp()).zip.includes('private')).toBe(false)
})

it('names each card whose picture is damaged, missing or still syncing, and leaves those pictures out', async () => {
  const [deck, other] = [await openFilledDeck(), await openDeck()]
  await other.addCard({ name: 'Far away' })
  const pulled = await other.records()
  await deck.storage.write((tx) => mergeRecords(tx, pulled, { waiting: false }))
  await deck.damage(deck.sun)
  rmSync(await deck.originalOf(deck.moon))
  expect((await deck.backUp()).problems[0]).toMatchObject({
    cardName: 'Far away',
    fault: 'missing',
  })

  await deck.storage.write(({ db }) =>
    db.update(syncState).set({ enabled: true, spaceId: 'a space' }),
  )
  const { problems, zip } = await deck.backUp()
  expect(problems).toMatchObject([
    { cardName: 'Far away', fault: 'syncing' },
    { cardName: 'Moon', fault: 'missing' },
    { cardName: 'Sun', fault: 'damaged' },
  ])
  expect(Object.keys(await unzipped(zip))).toHaveLength(3)
})

it('keeps a picture that a purge lets go while the zip is being written', async () => {
  const deck = await openFilledDeck()
  await deleteRecord(deck.storage, { entity: 'card', id: deck.sun })
  const { files } = deck.services
  let purging
  jest.spyOn(files, 'freeBytes').mockImplementation(async () => {
    purging = deck.purge()
    await deck.records()
    return Infinity
  })
  const { zip } = await deck.backUp()
  await purging
  expect(Object.keys(await unzipped(zip))).toHaveLength(5)
})

it('refuses to start without room, and says how much to free', async () => {
  const deck = await openFilledDeck()
  deck.services.files.freeBytes = async () => 1000
  await expect(deck.backUp()).rejects.toThrow(
    /not enough room .* Free up 5\d(\.\d)?\sMB/,
  )
  expect(zipsLeft(deck)).toEqual([])
})

it('leaves no part behind when it is cancelled or the disk fills', async () => {
  const deck = await openFilledDeck()
  await expect(createBackup(deck.storage, cancellingAt(3), 1)).rejects.toThrow(
    JobCancelled,
  )
  expect(zipsLeft(deck)).toEqual([])

  const { openWriter } = deck.services.files
  deck.services.files.openWriter = async (file) => ({
    ...(await openWriter(file)),
    write: () => Promise.reject(new Error('ENOSPC')),
  })
  expect(await deck.backUp().catch(explain)).toBe(DISK_FULL)
  expect(zipsLeft(deck)).toEqual([])
})

it('counts the pictures up to the last, even when one is left out', async () => {
  const deck = await openFilledDeck()
  await deck.damage(deck.sun)
  const report = jest.fn()
  await createBackup(deck.storage, { ...UNWATCHED, report })
  const counted = report.mock.calls.map(([{ done }]) => done)
  expect([...new Set(counted)]).toEqual([0, 1, 2, 3, 4])
  expect(report).toHaveBeenLastCalledWith({ done: 4, total: 4 })
})

it('reads a picture only once a slow disk has taken those before it', async () => {
  const pictures = [2.5, 0.001, 1, 3.2, 0.4, 0.7, 2].map((blocks) =>
    randomBytes(Math.round(blocks * BLOCK_BYTES)),
  )
  const blocks = []
  let [read, written, mostAhead] = [0, 0, 0]
  const entries = pictures.map((picture, index) => ({
    name: `p${index}`,
    async produce(emit) {
      mostAhead = Math.max(mostAhead, read - written)
      read += picture.length
      emit(new Uint8Array(picture))
    },
  }))
  await writeZip(entries, new Date(), async (block) => {
    await new Promise((resolve) => setTimeout(resolve, 20))
    blocks.push(Buffer.from(block))
    written += block.length
  })
  expect(mostAhead).toBeLessThan(2 * BLOCK_BYTES)
  const back = Object.values(await unzipped(Buffer.concat(blocks)))
  expect(back.map((bytes, index) => bytes.equals(pictures[index]))).toEqual(
    pictures.map(() => true),
  )
})
