import { randomBytes } from 'node:crypto'
import { readFileSync, rmSync } from 'node:fs'
import { editCard } from '@/data/card-writes'
import { bringBack, deleteRecord } from '@/data/deletion'
import { READING_IN_PROGRESS, keepDraft, readDraft } from '@/data/drafts'
import { checkImages } from '@/data/image-check'
import { measureStorageUsed } from '@/data/storage-used'
import { cards, notes, syncState } from '@/data/tables'
import {
  distinctPicture,
  removeTestDecks,
} from '../../../../test/stand-ins/test-deck'
import {
  NOTHING,
  UNWATCHED,
  openDeck,
  openFilledDeck,
  readingInProgress,
} from './backup-decks'
import { unzipped, withOneByteChanged, zipped } from './zips'

afterEach(removeTestDecks)

async function twoCopies() {
  const [phone, tablet] = [await openFilledDeck(), await openDeck()]
  const { zip } = await phone.backUp()
  return { phone, tablet, zip, summary: await tablet.restore(zip) }
}

const replacePicture = async (deck, id, bytes?) =>
  editCard(deck.storage, { id, changes: {}, picture: await deck.pick(bytes) })

it('gives an empty install the same records and the same bytes', async () => {
  const { phone, tablet, summary } = await twoCopies()
  expect(await tablet.records()).toEqual(await phone.records())
  expect(await tablet.pictures()).toEqual(await phone.pictures())
  expect(tablet.storedPaths()).toEqual(phone.storedPaths())
  expect(summary).toMatchObject({
    added: { card: 4, note: 3, reading: 2 },
    updated: NOTHING,
    leftAlone: NOTHING,
    picturesMended: 0,
    problems: [],
    partsToCome: [],
  })
})

it('carries deletions, and the picture of a card that can still be brought back', async () => {
  const [phone, tablet] = [await openFilledDeck(), await openDeck()]
  const { Moon } = await phone.pictures()
  await deleteRecord(phone.storage, { entity: 'card', id: phone.sun })
  await phone.purge()
  await deleteRecord(phone.storage, { entity: 'card', id: phone.moon })

  const summary = await tablet.restore((await phone.backUp()).zip)
  expect(summary).toMatchObject({ added: { card: 2 }, deletedSince: [] })
  expect(await tablet.records()).toEqual(await phone.records())
  await bringBack(tablet.storage, { entity: 'card', id: phone.moon })
  expect(await tablet.pictures()).toMatchObject({ Moon })
})

it('marks what it restores as waiting to sync, and changes nothing the second time', async () => {
  const { phone, tablet, zip } = await twoCopies()
  const waiting = () =>
    tablet.storage.read(async (db) =>
      [
        ...(await db.select().from(cards)),
        ...(await db.select().from(notes)),
      ].filter((row) => row.waiting),
    )
  expect(await waiting()).toHaveLength(7)
  for (const table of [cards, notes])
    await tablet.storage.write(({ db }) =>
      db.update(table).set({ waiting: false }),
    )
  const writing = jest.spyOn(tablet.services.files, 'openWriter')

  expect(await tablet.restore(zip)).toMatchObject({
    added: NOTHING,
    updated: NOTHING,
    leftAlone: { card: 4, note: 3, reading: 2 },
  })
  expect(await tablet.records()).toEqual(await phone.records())
  expect(await waiting()).toEqual([])
  expect(writing).not.toHaveBeenCalled()
})

it('keeps the newer version of each record, whichever side has it', async () => {
  const { phone, tablet } = await twoCopies()
  const [sun, moon, mere, me] = phone.ids
  await editCard(tablet.storage, { id: sun, changes: { name: 'Local' } })
  await replacePicture(tablet, sun)
  await editCard(phone.storage, { id: moon, changes: { name: 'Backed up' } })
  await replacePicture(phone, mere)
  await deleteRecord(phone.storage, { entity: 'card', id: me })
  const [local, backedUp] = [await tablet.pictures(), await phone.pictures()]

  expect(await tablet.restore((await phone.backUp()).zip)).toMatchObject({
    updated: { ...NOTHING, card: 2 },
    leftAlone: { card: 1 },
    deleted: 1,
  })
  expect(await tablet.pictures()).toEqual({
    Local: local.Local,
    'Backed up': backedUp['Backed up'],
    Mère: backedUp.Mère,
  })
  expect(tablet.storedPaths()).toHaveLength(8)
})

it('keeps a picture that has moved from one card to another', async () => {
  const { phone, tablet } = await twoCopies()
  const sunPicture = readFileSync(await phone.originalOf(phone.sun))
  await replacePicture(phone, phone.moon, sunPicture)
  await replacePicture(phone, phone.sun)
  await tablet.restore((await phone.backUp()).zip)
  expect(await tablet.pictures()).toEqual(await phone.pictures())
})

it('fills in an original that is damaged or missing on the device', async () => {
  const { phone, tablet, zip } = await twoCopies()
  await tablet.damage(phone.sun)
  rmSync(await tablet.originalOf(phone.moon))
  expect(await tablet.restore(zip)).toMatchObject({ picturesMended: 2 })
  expect(await tablet.pictures()).toEqual(await phone.pictures())
})

describe.each([
  [
    'has one byte changed',
    'damaged',
    (files, name) =>
      zipped({ ...files, [name]: withOneByteChanged(files[name]) }),
  ],
  ['is empty', 'damaged', (files, name) => zipped({ ...files, [name]: '' })],
  [
    'will not inflate',
    'damaged',
    (files, name) =>
      zipped(files, {
        deflate: true,
        claims: { [name]: { packed: Buffer.alloc(90, 0xff) } },
      }),
  ],
  [
    'is longer than it claims',
    'damaged',
    (files, name) =>
      zipped(files, { deflate: true, claims: { [name]: { size: 20 } } }),
  ],
  [
    'has a broken header',
    'damaged',
    (files, name) =>
      withOneByteChanged(zipped(files), zipped(files).indexOf(name) - 30),
  ],
  [
    'was taken out',
    'missing',
    ({ ...files }, name) => delete files[name] && zipped(files),
  ],
])('when one picture %s', (_how, fault, spoil) => {
  async function spoiledBackup(deck) {
    const files = await unzipped((await deck.backUp()).zip)
    return spoil(files, `images/${(await deck.pictures()).Sun}.png`)
  }

  it('names its card and restores the rest, and a good backup fills it in later', async () => {
    const [phone, tablet] = [await openFilledDeck(), await openDeck()]
    const { problems } = await tablet.restore(await spoiledBackup(phone))
    expect(problems).toEqual([{ cardId: phone.sun, cardName: 'Sun', fault }])
    expect(await tablet.records()).toEqual(await phone.records())
    expect(await tablet.pictures()).toEqual({
      ...(await phone.pictures()),
      Sun: null,
    })
    expect(tablet.storedPaths()).toHaveLength(6)

    await tablet.storage.write(({ db }) =>
      db.update(syncState).set({ enabled: true, spaceId: 'a space' }),
    )
    expect((await checkImages(tablet.storage, UNWATCHED)).faults).toMatchObject(
      [{ card: { name: 'Sun' }, fault: 'missing' }],
    )
    expect((await measureStorageUsed(tablet.storage)).pictureCount).toBe(3)

    await tablet.restore((await phone.backUp()).zip)
    expect(await tablet.pictures()).toEqual(await phone.pictures())
  })

  it('does not displace the good picture that the card has', async () => {
    const { phone, tablet } = await twoCopies()
    const before = await tablet.pictures()
    expect((await tablet.restore(await spoiledBackup(phone))).problems).toEqual(
      [],
    )
    await replacePicture(phone, phone.sun)
    const { problems } = await tablet.restore(await spoiledBackup(phone))
    expect(problems).toMatchObject([{ cardName: 'Sun', fault }])
    expect(await tablet.pictures()).toEqual(before)
  })
})

it('restores a reading in progress only where there is none and it has not been saved since', async () => {
  const { phone, tablet } = await twoCopies()
  const restoring = async (reading) => {
    await keepDraft(phone.storage, READING_IN_PROGRESS, reading)
    const { readingToResume } = await tablet.restore((await phone.backUp()).zip)
    const held = await tablet.storage.read((db) =>
      readDraft(db, READING_IN_PROGRESS),
    )
    return [readingToResume, held]
  }
  const first = readingInProgress(phone.ids)
  expect(await restoring({ ...first, id: phone.reading })).toEqual([
    false,
    null,
  ])
  expect(await restoring(first)).toEqual([true, first])
  expect(await restoring(readingInProgress(phone.ids))).toEqual([false, first])
})

it('asks for room only for the pictures that the device lacks', async () => {
  const [phone, tablet] = [await openDeck(), await openDeck()]
  const large = Buffer.concat([await distinctPicture(), randomBytes(3e6)])
  await phone.addCard({}, await phone.pick(large))
  const { zip } = await phone.backUp()
  for (const { services } of [phone, tablet])
    services.files.freeBytes = async () => 51 * 1024 ** 2

  await expect(tablet.restore(zip)).rejects.toThrow(/not enough room/)
  expect(await tablet.records()).toEqual([])
  expect(await phone.restore(zip)).toMatchObject({ leftAlone: { card: 1 } })
})

describe('a backup in parts', () => {
  const PART_BYTES = 250_000

  async function inThreeParts() {
    const phone = await openFilledDeck()
    const { zip: earlier } = await phone.backUp()
    for (const id of [...phone.ids, await phone.addCard({ name: 'Fifth' })]) {
      const picture = Buffer.concat([await distinctPicture(), randomBytes(1e5)])
      await replacePicture(phone, id, picture)
    }
    return { phone, earlier, ...(await phone.backUp(PART_BYTES)) }
  }

  it('keeps each part within the size, and numbers all but the first', async () => {
    const { parts, zips } = await inThreeParts()
    expect(
      parts.map(({ name }) => name.replace(/\d{4}-\d\d-\d\d/, 'DAY')),
    ).toEqual([
      'deck-backup-DAY.zip',
      'deck-backup-DAY-part2.zip',
      'deck-backup-DAY-part3.zip',
    ])
    for (const zip of zips) expect(zip.length).toBeLessThanOrEqual(PART_BYTES)
  })

  it.each([[[1, 2, 3]], [[3, 1, 2]], [[2, 3, 1]]])(
    'restores in the order %j, and says which parts are still to come',
    async (order) => {
      const [{ phone, zips }, tablet] = [await inThreeParts(), await openDeck()]
      for (const [index, part] of order.entries()) {
        expect(await tablet.restore(zips[part - 1])).toMatchObject({
          part,
          partCount: 3,
          partsToCome: order.slice(index + 1).sort(),
          problems: [],
        })
      }
      expect(await tablet.records()).toEqual(await phone.records())
      expect(await tablet.pictures()).toEqual(await phone.pictures())
    },
  )

  it('leaves a card its older picture until the part with the newer one comes', async () => {
    const [{ phone, earlier, zips }, tablet] = [
      await inThreeParts(),
      await openDeck(),
    ]
    for (const zip of [earlier, ...zips]) {
      await tablet.restore(zip)
      const older = { ...(await tablet.pictures()), Fifth: 'new to the deck' }
      expect(Object.values(older)).not.toContain(null)
    }
    expect(await tablet.pictures()).toEqual(await phone.pictures())
  })
})
