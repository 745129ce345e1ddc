import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { files, placeFor } from './files'
import type { Temporaries } from './temporaries'

const OUR_COPIES = 'picked'
const IMAGE_PICKER_COPIES = 'ImagePicker'

async function discard(uri: string) {
  // Outside the cache, the address may be the user's own file.
  if (!uri.startsWith(Paths.cache.uri)) return
  const file = new File(uri)
  if (file.exists) file.delete()
}

/** Gives the address of a new file in the cache, or leaves nothing if `write` fails. */
export async function writeTemporaryFile(
  write: (target: File) => Promise<void>,
): Promise<string> {
  const target = placeFor({
    area: 'cache',
    path: `${OUR_COPIES}/${randomUUID()}`,
  })
  try {
    await write(target)
    return target.uri
  } catch (error) {
    await discard(target.uri)
    throw error
  }
}

export const temporaryFiles: Temporaries = {
  // Android hands over a stream of the user's own file. iOS hands over a copy
  // that is ours to remove, in a folder that it may empty at any time.
  makeReadable: (uri) =>
    writeTemporaryFile((target) =>
      Platform.OS === 'ios'
        ? new File(uri).move(target)
        : new File(uri).copy(target),
    ),
  discard,
  async discardPicked() {
    for (const path of [OUR_COPIES, IMAGE_PICKER_COPIES])
      await files.remove({ area: 'cache', path })
  },
  release: (reference) => reference.release(),
}
