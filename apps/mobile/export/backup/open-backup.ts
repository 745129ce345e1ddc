import { MAX_ORIGINAL_BYTES } from '@tornleaf/schemas'
import { attempt } from 'es-toolkit/util'
import type { PictureFacts } from '@/data/originals'
import { type JobControl, stopIfCancelled } from '@/lib/long-job'
import type { AnyFile, AppFile, ByteReader, Files } from '@/lib/services'
import {
  DECK_FILE_NAME,
  type DeckFile,
  MAX_DECK_FILE_BYTES,
  parseDeckFile,
  pictureEntryName,
} from './deck-file'
import { Refusal } from './refusals'
import { imageRecords } from './contents'
import { type ZipEntry, readDirectory } from './zip-directory'
import { canUnpack, matchesChecksum, unpackEntry } from './zip-entry'

export interface OpenBackup {
  deck: DeckFile
  deckBytes: number
  holds: (picture: PictureFacts) => boolean
  /** A damaged entry gives a file that fails its sha256. */
  unpack: (picture: PictureFacts, to: AppFile) => Promise<void>
}

// Deflate makes bytes that are already compressed slightly longer.
const PACKING_ALLOWANCE = 1.02

/** By their path from the folder that holds deck.json. A name is only ever looked up. */
function entriesOfBackup(directory: ZipEntry[]): Map<string, ZipEntry> {
  const named = directory.map((entry) => ({
    entry,
    path: `/${entry.name.replaceAll('\\', '/').toLowerCase()}`,
  }))
  const [deck, other] = named.filter(({ path }) =>
    path.endsWith(`/${DECK_FILE_NAME}`),
  )
  if (other) throw new Refusal('severalBackups')
  if (!deck) return new Map()
  const folder = deck.path.slice(0, -DECK_FILE_NAME.length)
  return new Map(
    named
      .filter(({ path }) => path.startsWith(folder))
      .map(({ path, entry }) => [path.slice(folder.length), entry]),
  )
}

function refuseUnfit(
  entry: ZipEntry,
  limit: number,
  tooLarge: 'recordsTooLarge' | 'pictureTooLarge',
) {
  if (entry.encrypted) throw new Refusal('password')
  if (!canUnpack(entry)) throw new Refusal('compression')
  if (entry.size > limit || entry.packedSize > limit * PACKING_ALLOWANCE)
    throw new Refusal(tooLarge)
}

async function readDeckText(reader: ByteReader, entry: ZipEntry) {
  refuseUnfit(entry, MAX_DECK_FILE_BYTES, 'recordsTooLarge')
  const bytes = new Uint8Array(entry.size)
  let filled = 0
  const outcome = await unpackEntry(reader, entry, entry.size, (block) => {
    bytes.set(block, filled)
    filled += block.length
  })
  if (outcome === 'pastLimit') throw new Refusal('recordsPastTheirSize')
  // Only the checksum would notice one changed letter in a note.
  if (outcome === 'damaged' || !(await matchesChecksum(reader, entry)))
    throw new Refusal('recordsDamaged')

  const [, text] = attempt(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  )
  if (text === null) throw new Refusal('recordsNotUtf8')
  return text
}

async function inspect(
  files: Files,
  reader: ByteReader,
  control: JobControl,
): Promise<OpenBackup> {
  const directory = await readDirectory(reader)
  const entries = entriesOfBackup(directory)
  const deckEntry = entries.get(DECK_FILE_NAME)
  if (!deckEntry) {
    const wrapped = directory.some(({ name }) => /\.zip$/i.test(name))
    throw new Refusal(wrapped ? 'zipInZip' : 'otherZip')
  }
  const deck = await parseDeckFile(await readDeckText(reader, deckEntry))

  const entryOf = (picture: PictureFacts) =>
    entries.get(pictureEntryName(picture))
  for (const { payload } of imageRecords(deck.records)) {
    const entry = entryOf(payload)
    if (entry) refuseUnfit(entry, MAX_ORIGINAL_BYTES, 'pictureTooLarge')
  }

  return {
    deck,
    deckBytes: deckEntry.size,
    holds: (picture) => entryOf(picture) !== undefined,
    async unpack(picture, to) {
      const entry = entryOf(picture)
      const writer = await files.openWriter(to)
      try {
        const outcome =
          entry &&
          (await unpackEntry(reader, entry, MAX_ORIGINAL_BYTES, (block) => {
            stopIfCancelled(control)
            return writer.write(block)
          }))
        if (outcome === 'pastLimit') throw new Refusal('pictureTooLarge')
      } finally {
        await writer.close()
      }
    },
  }
}

/** Checks the archive and all its records, and only then runs `work`. */
export async function withBackup<T>(
  files: Files,
  file: AnyFile,
  control: JobControl,
  work: (backup: OpenBackup) => Promise<T>,
): Promise<T> {
  const reader = await files.openReader(file).catch(() => {
    throw new Refusal('unreadable')
  })
  try {
    return await work(await inspect(files, reader, control))
  } finally {
    await reader.close()
  }
}
