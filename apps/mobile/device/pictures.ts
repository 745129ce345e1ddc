import { Image, type ImageRef } from 'expo-image'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { Image as HeaderReader } from 'react-native'
import { createQueue } from '@/lib/queue'
import type { Files, Pictures, ScaledCopyOptions, Size } from '@/lib/services'
import type { Temporaries } from './temporaries'

const SAVE_FORMATS = {
  jpg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
}
const COPY_QUALITY = 0.85
const TRIAL_SIZE = { width: 256, height: 256 }

function sizeInHeader(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    HeaderReader.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      (cause) => reject(new Error('The picture states no size', { cause })),
    )
  })
}

/** Header readers and decoders can disagree on a HEIC's rotation. What is drawn counts. */
function turnedLike(drawn: Size, { width, height }: Size): Size {
  const disagree = (drawn.width - drawn.height) * (width - height) < 0
  return disagree ? { width: height, height: width } : { width, height }
}

async function decode(uri: string, atMost: Size): Promise<ImageRef> {
  const reference = await Image.loadAsync(
    { uri },
    { maxWidth: atMost.width, maxHeight: atMost.height },
  )
  // loadAsync always fills the disk cache, on iOS with a second copy of the whole file.
  await Image.clearDiskCache().catch(() => false)
  return reference
}

export function createPictures(
  files: Files,
  temporaries: Temporaries,
): Pictures {
  // A decoded picture can take hundreds of megabytes.
  const oneAtATime = createQueue()

  function holding<Reference extends { release: () => void }, Result>(
    reference: Reference,
    work: (reference: Reference) => Promise<Result>,
  ) {
    return work(reference).finally(() => temporaries.release(reference))
  }

  async function saveScaled(
    source: string | ImageRef,
    { width, height, encoding }: ScaledCopyOptions,
  ) {
    return holding(ImageManipulator.manipulate(source), async (context) =>
      holding(await context.resize({ width, height }).renderAsync(), (scaled) =>
        scaled.saveAsync({
          format: SAVE_FORMATS[encoding],
          compress: COPY_QUALITY,
        }),
      ),
    )
  }

  return {
    measure: (file) =>
      oneAtATime(async () => {
        const uri = files.uri(file)
        return holding(await decode(uri, TRIAL_SIZE), async (trial) =>
          turnedLike(trial, await sizeInHeader(uri)),
        )
      }),

    writeScaledCopy: (from, to, options) =>
      oneAtATime(async () => {
        // Given an address, the manipulator decodes at full size. The bounds
        // are square because iOS applies them before it turns the picture.
        const edge = Math.max(options.width, options.height)
        const { uri } = options.mayBeAnimated
          ? await saveScaled(files.uri(from), options)
          : await holding(
              await decode(files.uri(from), { width: edge, height: edge }),
              (reduced) => saveScaled(reduced, options),
            )
        try {
          await files.copy({ area: 'picked', uri, name: to.path }, to)
        } finally {
          await temporaries.discard(uri)
        }
      }),

    async loadForZoom(file, atMost) {
      const source = await decode(files.uri(file), atMost)
      return { source, release: () => temporaries.release(source) }
    },

    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
    },
  }
}
