import { mapKeys } from 'es-toolkit/object'
import { restoreBackup } from '@/export/backup/restore-backup'
import { UserError } from '@/lib/errors'
import { removeTestDecks } from '../../../../test/stand-ins/test-deck'
import { UNWATCHED, openDeck, openFilledDeck } from './backup-decks'
import { unzipped, withOneByteChanged, zipped } from './zips'

const MB = 1024 * 1024
let phone, zip, files, deckJson, lastPicture

beforeAll(async () => {
  phone = await openFilledDeck()
  zip = (await phone.backUp()).zip
  files = await unzipped(zip)
  deckJson = JSON.parse(files['deck.json'])
  lastPicture = Object.keys(files).at(-1)
})
afterAll(removeTestDecks)

const renamed = (rename) => mapKeys(files, (_, name) => rename(name))
const withDeckFile = (content, options?) =>
  zipped({ ...files, 'deck.json': content }, options)
const withDeck = (changes) =>
  withDeckFile(JSON.stringify({ ...deckJson, ...changes }))
const withRecord = (entity, change) =>
  withDeck({
    records: deckJson.records.map((record) =>
      record.entity === entity ? change(record) : record,
    ),
  })

it.each(
  Object.entries({
    compressed: () => zipped(files, { deflate: true }),
    'with data descriptors': () =>
      zipped(files, { deflate: true, descriptors: true }),
    'stored, with data descriptors': () => zipped(files, { descriptors: true }),
    'with zip64 records': () => zipped(files, { zip64: true }),
    'with a comment that holds a zip signature': () =>
      zipped(files, { comment: `Mum's cards PK\x05\x06${'.'.repeat(60_000)}` }),
    'with padding after its end': () => Buffer.concat([zip, Buffer.alloc(512)]),
    'in another order': () =>
      zipped(Object.fromEntries(Object.entries(files).reverse())),
    'with its names in capitals': () =>
      zipped(renamed((name) => name.toUpperCase())),
    'from inside its folder': () => zipped(renamed((name) => `./${name}`)),
    'by Windows': () =>
      zipped(
        {
          ...renamed((name) => `Backups/Kärten/${name}`.replaceAll('/', '\\')),
          'Backups\\Kärten\\images\\Thumbs.db': 'thumbnails',
          'Backups\\desktop.ini': '[.ShellClassInfo]',
        },
        { deflate: true },
      ),
    'by a Mac': () =>
      zipped(
        {
          '__MACOSX/My deck/._deck.json': 'attributes',
          [`__MACOSX/My deck/${lastPicture.replace('/', '/._')}`]: 'attributes',
          'My deck/': '',
          'My deck/images/': '',
          'My deck/.DS_Store': 'layout',
          ...renamed((name) => `My deck/${name}`),
        },
        { deflate: true, descriptors: true, zip64: true },
      ),
    'with a byte-order mark and CRLF in deck.json': () =>
      withDeckFile(
        `\ufeff${JSON.stringify(deckJson, null, 2)}\n`.replaceAll('\n', '\r\n'),
      ),
    'beside files whose names lead out of the folder': () =>
      zipped({ ...files, '../deck.db': 'x', 'images/../../stray/x.png': 'x' }),
  }),
)('restores the same from a backup zipped again %s', async (_how, make) => {
  const tablet = await openDeck()
  expect((await tablet.restore(make())).problems).toEqual([])
  expect(await tablet.records()).toEqual(await phone.records())
  expect(await tablet.pictures()).toEqual(await phone.pictures())
  expect(tablet.storedPaths()).toEqual(phone.storedPaths())
})

it.each([
  ['an empty file', /is empty/, () => Buffer.alloc(0)],
  ['a picture', /not a zip file/, () => files[lastPicture]],
  ['half a backup', /cut off/, () => zip.subarray(0, zip.length >> 1)],
  ['a backup that lacks its last byte', /cut off/, () => zip.subarray(0, -1)],
  [
    'a broken directory',
    /damaged at its end/,
    () => withOneByteChanged(zip, zip.lastIndexOf('PK\x01\x02')),
  ],
  ['an empty zip', /not a Tornleaf backup/, () => zipped({})],
  ['some other zip', /not a Tornleaf backup/, () => zipped({ 'tax.txt': '1' })],
  [
    "another app's deck.json",
    /not a Tornleaf backup/,
    () => withDeckFile('{"cards":[]}'),
  ],
  [
    'a zip around the backup',
    /another zip inside/,
    () => zipped({ 'deck-backup.zip': zip }),
  ],
  [
    'two backups in one zip',
    /more than one backup/,
    () =>
      zipped({
        ...renamed((name) => `a/${name}`),
        ...renamed((name) => `b/${name}`),
      }),
  ],
  [
    'a zip with a password',
    /password/,
    () => zipped(files, { claims: { 'deck.json': { flags: 1 } } }),
  ],
  [
    'an unusual compression',
    /compressed in a way/,
    () => zipped(files, { claims: { [lastPicture]: { method: 14 } } }),
  ],
  [
    'a newer format',
    /newer version/,
    () => withDeck({ formatVersion: 2, records: 'elsewhere' }),
  ],
  [
    'a backup that has lost its version',
    /fault is at formatVersion/,
    () => withDeck({ formatVersion: null }),
  ],
  [
    'half a deck.json',
    /deck\.json\) is damaged/,
    () => withDeckFile(files['deck.json'].subarray(0, 900)),
  ],
  [
    'one changed letter in a note',
    /deck\.json\) is damaged/,
    () => withOneByteChanged(zip, zip.indexOf('Drawn at dawn')),
  ],
  [
    'a deck.json in UTF-16',
    /UTF-8/,
    () => withDeckFile(Buffer.from(`\ufeff${files['deck.json']}`, 'utf16le')),
  ],
  [
    'an id that is a path',
    /fault is at records\[0\]\.id/,
    () => withRecord('card', (card) => ({ ...card, id: '../../deck.db' })),
  ],
  [
    'a picture format that is a path',
    /payload\.format/,
    () =>
      withRecord('cardImage', (image) => ({
        ...image,
        payload: { ...image.payload, format: '/../../deck.db' },
      })),
  ],
  [
    'a deck.json past its limit',
    /over 200 MB/,
    () => zipped(files, { claims: { 'deck.json': { size: 200 * MB + 1 } } }),
  ],
  [
    'a deck.json that lies about its size',
    /more than its stated size/,
    () =>
      withDeckFile(Buffer.alloc(20 * MB), {
        deflate: true,
        claims: { 'deck.json': { size: 5000 } },
      }),
  ],
  [
    'a picture past its limit',
    /over 100 MB/,
    () =>
      zipped(files, {
        zip64: true,
        claims: { [lastPicture]: { size: 2 ** 32 + 200 } },
      }),
  ],
  [
    'a picture that hides being past its limit',
    /over 100 MB/,
    () =>
      zipped(
        { ...files, [lastPicture]: Buffer.alloc(102 * MB) },
        {
          deflate: true,
          claims: { [lastPicture]: { size: files[lastPicture].length } },
        },
      ),
  ],
])(
  'refuses %s with its cause, and changes nothing',
  async (_what, cause, make) => {
    const tablet = await openDeck()
    await tablet.addCard()
    const before = [await tablet.records(), tablet.storedPaths()]

    const refusal = await tablet.restore(make()).catch((error) => error)
    expect(refusal).toBeInstanceOf(UserError)
    expect(refusal.message).toMatch(cause)
    expect([await tablet.records(), tablet.storedPaths()]).toEqual(before)
  },
)

it('refuses a file that has gone', async () => {
  const gone = { area: 'cache', path: 'gone.zip' }
  await expect(restoreBackup(phone.storage, gone, UNWATCHED)).rejects.toThrow(
    /could not be read/,
  )
})

it('reads only the end of a large zip before refusing it', async () => {
  const tablet = await openDeck()
  const { openReader } = tablet.services.files
  let bytesRead = 0
  tablet.services.files.openReader = async (file) => {
    const reader = await openReader(file)
    const read = (offset, length) => {
      bytesRead += length
      return reader.read(offset, length)
    }
    return { ...reader, read }
  }
  await expect(
    tablet.restore(zipped({ 'film.mov': Buffer.alloc(10 * MB) })),
  ).rejects.toThrow(UserError)
  expect(bytesRead).toBeLessThan(70_000)
})
