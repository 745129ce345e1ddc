import { getDocumentAsync } from 'expo-document-picker'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker'
import type { PickedFile, Picker } from '@/lib/services'
import type { Temporaries } from './temporaries'

// With any other quality, editing or representation, the picker re-encodes the photo.
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Current,
}

function photosOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    area: 'picked',
    uri,
    name: fileName ?? `Photo ${index + 1}`,
  }))
}

export function createPicker(temporaries: Temporaries): Picker {
  return {
    fromLibrary: async ({ multiple }) =>
      photosOf(
        await launchImageLibraryAsync({
          ...UNTOUCHED,
          allowsMultipleSelection: multiple,
          orderedSelection: multiple,
        }),
      ),

    fromCamera: async () => photosOf(await launchCameraAsync(UNTOUCHED)),

    async fromFiles({ multiple, mimeTypes }) {
      // The picker's own copying blocks the main thread.
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        multiple,
        copyToCacheDirectory: false,
        base64: false,
      })
      const picked: PickedFile[] = []
      for (const { uri, name } of assets ?? []) {
        // A file that cannot be copied is handed over as it is: the app names it if it is unreadable.
        const readable = await temporaries.makeReadable(uri).catch(() => uri)
        picked.push({ area: 'picked', uri: readable, name })
      }
      return picked
    },

    async interruptedPick() {
      const result = await getPendingResultAsync()
      return result && 'assets' in result ? photosOf(result) : []
    },

    release: (file) => temporaries.discard(file.uri),

    releaseAll: temporaries.discardPicked,
  }
}
