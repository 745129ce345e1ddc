import { Paths } from 'expo-file-system'
import { copyAsync } from 'expo-file-system/legacy'
import * as ImagePicker from 'expo-image-picker'
import * as MediaLibrary from 'expo-media-library'
import { Platform } from 'react-native'
import { permissions } from '@/device/permissions'

jest.mock('expo-image-picker')
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))

afterEach(() => jest.clearAllMocks())

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])(
  'The photo answer %j means %s, and the camera is not asked for',
  async (answer, access) => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue(answer)

    expect(await permissions.photos({ ask: true })).toBe(access)

    const [writeOnly, granular] =
      MediaLibrary.requestPermissionsAsync.mock.lastCall
    expect({ writeOnly, granular }).toEqual({ writeOnly: false, granular: [] })
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
  },
)

test('Looking again after the system settings shows no prompt', async () => {
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: true })
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await permissions.photos({ ask: false })).toBe('granted')
  expect(await permissions.camera({ ask: false })).toBe('denied')

  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled()
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
})

test.each([28, 29])(
  'At system version %i, only Android 9 needs storage for the camera',
  async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted: true,
    })
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
      granted: false,
    })

    expect(await permissions.camera({ ask: true })).toBe(
      Platform.OS === 'android' && version === 28 ? 'denied' : 'granted',
    )
  },
)

test('An allowed photo is copied by the one call that reads a ph:// address', async () => {
  const id = 'ph://ABC/L0/001'
  const file = await permissions.fileOfAllowedPhoto({
    id,
    uri: id,
    name: 'Sun.heic',
  })

  expect(copyAsync).toHaveBeenCalledWith({ from: id, to: file.uri })
  expect(file.uri).toContain(Paths.cache.uri)
})
