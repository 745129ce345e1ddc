import { copyAsync } from 'expo-file-system/legacy'
import * as ImagePicker from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import * as MediaLibrary from 'expo-media-library'
import { Platform } from 'react-native'
import type { Permissions } from '@/lib/services'
import { writeTemporaryFile } from './temporary-files'

const ANDROID_10 = 29

/** Android 9 and older open the camera only for an app that may write to storage. */
async function mayStorePhotos(ask: boolean): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10) return true
  const writeOnly = true
  const { granted } = ask
    ? await ImagePicker.requestMediaLibraryPermissionsAsync(writeOnly)
    : await ImagePicker.getMediaLibraryPermissionsAsync(writeOnly)
  return granted
}

export const permissions: Permissions = {
  async photos({ ask }) {
    // With no granular permissions, Android 13 and later have nothing to ask, and grant it.
    const { granted, accessPrivileges } = ask
      ? await MediaLibrary.requestPermissionsAsync(false, [])
      : await MediaLibrary.getPermissionsAsync(false, [])
    if (!granted) return 'denied'
    return accessPrivileges === 'limited' ? 'limited' : 'granted'
  },

  async camera({ ask }) {
    const { granted } = ask
      ? await ImagePicker.requestCameraPermissionsAsync()
      : await ImagePicker.getCameraPermissionsAsync()
    return granted && (await mayStorePhotos(ask)) ? 'granted' : 'denied'
  },

  openSettings,

  async allowedPhotos() {
    const { AssetField, MediaType, Query } = MediaLibrary
    const photos = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .exeForMetadata()
    // An id is a ph:// address, which image views can load.
    return photos.map(({ id, filename }, index) => ({
      id,
      uri: id,
      name: filename ?? `Photo ${index + 1}`,
    }))
  },

  // Resolves as soon as the system's sheet shows. The choice arrives as a change.
  allowMorePhotos: () => MediaLibrary.presentPermissionsPicker(),

  onAllowedPhotosChange(listener) {
    const subscription = MediaLibrary.addListener(() => listener())
    return () => subscription.remove()
  },

  async fileOfAllowedPhoto({ id, name }) {
    // Only the legacy copy reads ph:// addresses. It fetches from iCloud if it must.
    const uri = await writeTemporaryFile((target) =>
      copyAsync({ from: id, to: target.uri }),
    )
    return { area: 'picked', uri, name }
  },
}
