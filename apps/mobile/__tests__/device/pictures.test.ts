import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import { Image as NativeImage } from 'react-native'
import { files, placeFor } from '@/device/files'
import { createPictures } from '@/device/pictures'
import { temporaryFiles } from '@/device/temporary-files'

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(async () => true) },
}))
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}))

const pictures = createPictures(files, temporaryFiles)
const ORIGINAL = { area: 'documents', path: 'originals/a.heic' }
const SAVED = { area: 'cache', path: 'ImageManipulator/1' }
const OPTIONS = {
  width: 250,
  height: 400,
  encoding: 'webp',
  mayBeAnimated: false,
}
const copyAt = (path) => ({ area: 'documents', path })

let held
let mostHeld
const saveAsync = jest.fn(async () => {
  const file = placeFor(SAVED)
  file.write('small')
  return { uri: file.uri }
})

function reference(members) {
  const made = { ...members, release: () => held.delete(made) }
  held.add(made)
  mostHeld = Math.max(mostHeld, held.size)
  return made
}

beforeEach(() => {
  jest.clearAllMocks()
  held = new Set()
  mostHeld = 0
  Image.loadAsync.mockImplementation(async () =>
    reference({ width: 160, height: 256 }),
  )
  ImageManipulator.manipulate.mockImplementation(() =>
    reference({
      resize: () => ({ renderAsync: async () => reference({ saveAsync }) }),
    }),
  )
})

test('A copy is scaled from a reduced decoding, never from the full-size file', async () => {
  await pictures.writeScaledCopy(ORIGINAL, copyAt('one'), OPTIONS)

  expect(Image.loadAsync).toHaveBeenCalledWith(
    { uri: files.uri(ORIGINAL) },
    { maxWidth: 400, maxHeight: 400 },
  )
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    expect.objectContaining({ height: 256 }),
  )
  expect(saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'webp' }),
  )
  expect(await files.size(copyAt('one'))).toBe(5)
  expect(await files.size(SAVED)).toBeNull()
})

test('A format that may be animated is scaled from its address', async () => {
  await pictures.writeScaledCopy(ORIGINAL, copyAt('two'), {
    ...OPTIONS,
    mayBeAnimated: true,
  })
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(files.uri(ORIGINAL))
})

test('Pictures are decoded one at a time and all released, though one fails', async () => {
  saveAsync.mockRejectedValueOnce(new Error('10-bit HDR'))

  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((name) =>
      pictures.writeScaledCopy(ORIGINAL, copyAt(name), OPTIONS),
    ),
  )

  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
    'fulfilled',
  ])
  // One picture is its decoding, the manipulator's context and the result.
  expect(mostHeld).toBe(3)
  expect(held.size).toBe(0)
})

test('A size is that of the upright picture, whichever way the header states it', async () => {
  jest
    .spyOn(NativeImage, 'getSize')
    .mockImplementation((_uri, give) => give(4000, 2500))

  expect(await pictures.measure(ORIGINAL)).toEqual({
    width: 2500,
    height: 4000,
  })
  expect(held.size).toBe(0)
})

test('Zoom decodes within its cap, and leaves no copy in the disk cache', async () => {
  const zoom = await pictures.loadForZoom(ORIGINAL, {
    width: 4096,
    height: 4096,
  })

  expect(Image.loadAsync.mock.lastCall[1]).toEqual({
    maxWidth: 4096,
    maxHeight: 4096,
  })
  expect(Image.clearDiskCache).toHaveBeenCalled()
  zoom.release()
  expect(held.size).toBe(0)
})
