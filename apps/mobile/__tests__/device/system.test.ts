import { setImmediate as nextTurn } from 'node:timers/promises'
import * as Crypto from 'expo-crypto'
import { File } from 'expo-file-system'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getLocales } from 'expo-localization'
import { printToFileAsync } from 'expo-print'
import * as SecureStore from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'
import { openDatabaseAsync } from 'expo-sqlite'
import { crypto } from '@/device/crypto'
import { files, placeFor } from '@/device/files'
import { locale } from '@/device/locale'
import { network } from '@/device/network'
import { printer } from '@/device/printer'
import { screenLock } from '@/device/screen-lock'
import { secureStore } from '@/device/secure-store'
import { shareSheet } from '@/device/share-sheet'
import { openSqlite } from '@/device/sqlite'

jest.mock('expo-crypto')
jest.mock('expo-keep-awake')
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))
jest.mock('expo-print')
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}))

const PDF = { area: 'cache', path: 'scratch/Deck.pdf' }
const transfer = {
  url: 'https://sync.example/images/abc',
  headers: { authorization: 'secret' },
  signal: new AbortController().signal,
  onProgress() {},
}

test('Printing sets the paper, iOS’s margins and Android’s text size, and leaves one file', async () => {
  const printed = { area: 'cache', path: 'Print/1.pdf' }
  placeFor(printed).write('%PDF')
  printToFileAsync.mockResolvedValue({ uri: files.uri(printed) })

  await printer.writePdf('<p>Sun', { width: 595, height: 842, margin: 54 }, PDF)

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Sun',
    width: 595,
    height: 842,
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
    textZoom: 100,
  })
  expect([await files.size(PDF), await files.size(printed)]).toEqual([4, null])
})

test('Sharing gives Android a type and an iPad an anchor', async () => {
  await shareSheet.open(PDF, { mimeType: 'application/pdf' })

  expect(shareAsync).toHaveBeenCalledWith(files.uri(PDF), {
    mimeType: 'application/pdf',
    anchor: expect.objectContaining({
      x: expect.any(Number),
      y: expect.any(Number),
    }),
  })
})

test('An original is uploaded from its file by a foreground PUT, and a refusal is an answer', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({
    status: 429,
    headers: { 'Retry-After': '3' },
    body: '',
  })

  expect(await network.upload(PDF, transfer)).toEqual({
    status: 429,
    headers: { 'retry-after': '3' },
    body: '',
  })
  expect(upload).toHaveBeenCalledWith(
    transfer.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: transfer.headers,
      signal: transfer.signal,
    }),
  )
})

test('A download goes straight into its file, in a folder made for it', async () => {
  const target = { area: 'documents', path: 'incoming/new.jpg' }
  await network.download(target, transfer)
  expect(await files.size(target)).toBeGreaterThan(0)
})

test('A secret stays on this device, out of the system’s backups', async () => {
  await secureStore.set('key', 'secret')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'this device only',
  })
})

test('Randomness comes from getRandomValues, and a digest is lower-case hex', async () => {
  Crypto.getRandomValues.mockImplementation((bytes) => bytes.fill(255))
  Crypto.digest.mockResolvedValue(Uint8Array.of(0, 10, 255).buffer)

  expect(crypto.randomUint32()).toBe(2 ** 32 - 1)
  expect(await crypto.sha256(Uint8Array.of(1))).toBe('000aff')
  expect(Crypto.digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(1))
})

test('One caller letting the screen sleep does not end another’s hold', async () => {
  activateKeepAwakeAsync.mockResolvedValue()
  const allowSleep = screenLock.keepAwake()
  screenLock.keepAwake()

  allowSleep()
  await nextTurn()

  const [first, second] = activateKeepAwakeAsync.mock.calls
  expect(first).not.toEqual(second)
  expect(deactivateKeepAwake.mock.calls).toEqual([first])
})

test('A failed statement gives its own error, not that of finalizing it', async () => {
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => ({
      executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
      finalizeAsync: () =>
        Promise.reject(new Error('Error finalizing statement')),
    }),
  })
  const connection = await openSqlite()

  await expect(connection.query('insert', [])).rejects.toThrow('disk is full')
})

test('The locale is the first language with the device’s region, which may not be the language’s', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'DE' },
    { languageTag: 'de-DE', languageRegionCode: 'DE', regionCode: 'DE' },
  ])

  expect(locale()).toEqual({ languageTag: 'en-US', regionCode: 'DE' })
})
