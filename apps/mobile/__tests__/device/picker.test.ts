import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'
import { createPicker } from '@/device/picker'
import { temporaryFiles } from '@/device/temporary-files'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-document-picker')
jest.mock('expo-image-picker')

const picker = createPicker(temporaryFiles)
const PHOTO = {
  uri: 'file:///mock/cache/ImagePicker/1.jpeg',
  fileName: 'Sun.heic',
}
const PICKED = [{ area: 'picked', uri: PHOTO.uri, name: 'Sun.heic' }]
const UNTOUCHED = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: 'current',
}

function fileWith(text, ...path) {
  const file = new File(...path)
  file.create({ intermediates: true })
  file.write(text)
  return file
}

test('The library and the camera are asked for the file as it is, without base64 or EXIF', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO] })
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [PHOTO] })

  expect(await picker.fromLibrary({ multiple: true })).toEqual(PICKED)
  expect(await picker.fromCamera()).toEqual(PICKED)

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(UNTOUCHED)
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    ...UNTOUCHED,
    allowsMultipleSelection: true,
    orderedSelection: true,
  })
})

test('A cancelled picker gives nothing', async () => {
  const cancelled = { canceled: true, assets: null }
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(cancelled)
  getDocumentAsync.mockResolvedValue(cancelled)

  expect(await picker.fromLibrary({ multiple: false })).toEqual([])
  expect(await picker.fromFiles({ multiple: false, mimeTypes: [] })).toEqual([])
})

test.each([
  [{ canceled: false, assets: [PHOTO] }, PICKED],
  [{ code: 'E_FAILED', message: 'It failed' }, []],
  [null, []],
])(
  'A pick that outlived the app is recovered from %j',
  async (pending, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending)
    expect(await picker.interruptedPick()).toEqual(expected)
  },
)

test('A document is taken into the cache, leaving the user’s file on Android and no second copy on iOS', async () => {
  const { uri } = fileWith('a backup', 'file:///elsewhere/deck.zip')
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'deck.zip' }] })

  const [picked] = await picker.fromFiles({
    multiple: false,
    mimeTypes: ['application/zip'],
  })

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      type: ['application/zip'],
      copyToCacheDirectory: false,
    }),
  )
  expect(await new File(picked.uri).text()).toBe('a backup')
  await picker.release(picked)
  expect(new File(picked.uri).exists).toBe(false)
  expect(new File(uri).exists).toBe(Platform.OS === 'android')
})

test('Releasing never removes a file outside the cache', async () => {
  const own = fileWith('art', Paths.document, 'own.jpg')
  await picker.release({ area: 'picked', uri: own.uri, name: own.name })
  expect(own.exists).toBe(true)
})

test('Releasing everything removes the copies of both pickers, and nothing else in the cache', async () => {
  const photo = fileWith('art', Paths.cache, 'ImagePicker', 'left.jpeg')
  const font = fileWith('font', Paths.cache, 'ExponentAsset-1.ttf')
  const { uri } = fileWith('a backup', 'file:///elsewhere/left.zip')
  const backup = new File(await temporaryFiles.makeReadable(uri))

  await picker.releaseAll()

  expect([photo, backup, font].filter((file) => file.exists)).toEqual([font])
})
