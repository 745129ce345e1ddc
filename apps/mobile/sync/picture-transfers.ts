import { checkOriginal } from '@/data/image-check'
import { PictureMismatchError, keepOriginal } from '@/data/originals'
import { storedFile } from '@/data/stored-files'
import {
  type PictureToMove,
  nextPictureToMove,
  setUploadState,
} from '@/data/sync-pictures'
import { readSyncState } from '@/data/sync-state'
import { UserError, isDiskFull } from '@/lib/errors'
import type { Clock } from '@/lib/services'
import type { Line } from './line'
import { LONGEST_REST_MS, type SetAside } from './set-aside'
import { isOffline, isRefusal } from './status'

// Each costs up to two requests. The rest of the server's 1,200 a minute is left for records.
const PACE = { transfers: 70, everyMs: 10_000 }
const RETRIES_PER_ROUND = 30
const REST_WHEN_OFFLINE_MS = 30_000

class NotOnServerYet extends Error {}

class ArrivedDamaged extends UserError {
  constructor() {
    super(
      'A picture arrived damaged, so it was not kept. Tornleaf will ask for it again.',
    )
  }
}

/** Gives a function that tells whether another transfer may begin. */
export function createPace(clock: Clock): () => boolean {
  let period = 0
  let begun = 0
  return () => {
    const current = Math.floor(clock.now() / PACE.everyMs)
    begun = current === period ? begun + 1 : 1
    period = current
    return begun <= PACE.transfers
  }
}

async function upload(
  { storage, space, signal }: Line,
  sha256: string,
  path: string,
): Promise<void> {
  const asked = await storage.read(readSyncState)
  const mark = (state: 'uploaded' | 'failed') =>
    storage.write(({ db }) => setUploadState(db, asked, sha256, state), {
      quiet: true,
    })
  if (await space.hasImage(sha256, signal)) return mark('uploaded')
  try {
    await space.uploadImage(sha256, storedFile(path), signal)
  } catch (error) {
    if (signal.aborted) throw error
    // The check marks a damaged original, which is then wanted from the server instead.
    if ((await checkOriginal(storage, sha256)) !== 'whole') return
    await mark('failed')
    throw error
  }
  await mark('uploaded')
}

async function download(
  { storage, space, signal }: Line,
  { picture }: PictureToMove,
): Promise<void> {
  const asked = await storage.read(readSyncState)
  try {
    await keepOriginal(storage, {
      picture,
      async deliver(to) {
        const held = await space.downloadImage(picture.sha256, to, signal)
        if (!held) throw new NotOnServerYet()
      },
      commit: ({ db }) => setUploadState(db, asked, picture.sha256, 'uploaded'),
    })
  } catch (error) {
    throw error instanceof PictureMismatchError ? new ArrivedDamaged() : error
  }
}

/** Moves originals one at a time, until none is left, the pace is used up or the line fails. */
export async function transferPictures(
  line: Line,
  setAside: SetAside,
  mayBegin: () => boolean,
): Promise<void> {
  setAside.release(RETRIES_PER_ROUND)
  for (;;) {
    const resting = setAside.resting()
    const ways = {
      up: !resting.includes('up'),
      down: !resting.includes('down'),
    }
    const next = await line.storage.read((db) =>
      nextPictureToMove(db, ways, resting),
    )
    if (!next) return setAside.forgetReleased()
    if (!mayBegin()) return

    const { sha256 } = next.picture
    const way = next.uploadFrom ? 'up' : 'down'
    try {
      await (next.uploadFrom
        ? upload(line, sha256, next.uploadFrom)
        : download(line, next))
      setAside.remove(sha256)
      setAside.remove(way)
    } catch (error) {
      if (line.signal.aborted) return
      if (isOffline(error) || isRefusal(error, 'tooManyRequests', 'notPaired'))
        return setAside.add(sha256, error, REST_WHEN_OFFLINE_MS)
      // With no room at the far end, every picture that goes this way would fail alike.
      const noRoom = isRefusal(error, 'spaceFull') || isDiskFull(error)
      if (error instanceof NotOnServerYet) setAside.add(sha256, null, 0)
      else setAside.add(noRoom ? way : sha256, error, LONGEST_REST_MS)
    }
    line.onProgress()
  }
}
