import type { ByteReader } from '@/lib/services'
import {
  DIRECTORY_RECORD,
  END_RECORD,
  LOCAL_HEADER,
  type ZipEntry,
  readView,
  uint16,
} from './zip-directory'
import {
  type BlockConsumer,
  type ByteStream,
  JSZip,
  drain,
} from './zip-streams'

const STORED = 0
const DEFLATED = 8

export function canUnpack({ method }: ZipEntry): boolean {
  return method === STORED || method === DEFLATED
}

/** The entry's bytes and a directory of its own. Null when it runs off the end of the file. */
async function asOneEntryArchive(
  reader: ByteReader,
  entry: ZipEntry,
): Promise<Uint8Array | null> {
  if (entry.offset + LOCAL_HEADER.bytes > reader.size) return null
  const header = await readView(reader, entry.offset, LOCAL_HEADER.bytes)
  const nameAndExtra = uint16(header, 26) + uint16(header, 28)
  const record = LOCAL_HEADER.bytes + nameAndExtra + entry.packedSize
  const end = record + DIRECTORY_RECORD.bytes
  const length = end + END_RECORD.bytes
  if (entry.offset + length > reader.size) return null

  // Reading on past the entry leaves room for the directory, and spares a copy of the picture.
  const archive = (await reader.read(entry.offset, length)).fill(0, record)
  const view = new DataView(archive.buffer, archive.byteOffset)
  const put = (at: number, value: number) => view.setUint32(at, value, true)
  put(record, DIRECTORY_RECORD.signature)
  view.setUint16(record + 10, entry.method, true)
  put(record + 16, entry.crc32)
  put(record + 20, entry.packedSize)
  put(record + 24, entry.size)
  put(end, END_RECORD.signature)
  view.setUint16(end + 8, 1, true)
  view.setUint16(end + 10, 1, true)
  put(end + 12, DIRECTORY_RECORD.bytes)
  put(end + 16, record)
  return archive
}

// Documented, but left out of jszip's types.
interface Streamable extends JSZip.JSZipObject {
  internalStream: (type: 'uint8array') => ByteStream
}

/** Counts what really comes out and stops at `limit`, since an entry can lie about its size. */
export async function unpackEntry(
  reader: ByteReader,
  entry: ZipEntry,
  limit: number,
  consume: BlockConsumer,
): Promise<'unpacked' | 'damaged' | 'pastLimit'> {
  const archive = await asOneEntryArchive(reader, entry)
  const zip = archive && (await JSZip.loadAsync(archive).catch(() => null))
  const [file] = Object.values(zip?.files ?? {})
  if (!file) return 'damaged'

  let unpacked = 0
  let broken = false
  const stream = (file as Streamable)
    .internalStream('uint8array')
    .on('error', () => (broken = true))
  try {
    await drain(stream, async (block) => {
      unpacked += block.length
      if (unpacked > limit) throw new RangeError('Past the limit')
      if (unpacked <= entry.size) await consume(block)
    })
    return 'unpacked'
  } catch (error) {
    if (unpacked > limit) return 'pastLimit'
    if (broken) return 'damaged'
    throw error
  }
}

/** jszip unpacks with no limit for this, so the entry's size must be known to be true. */
export async function matchesChecksum(
  reader: ByteReader,
  entry: ZipEntry,
): Promise<boolean> {
  const archive = await asOneEntryArchive(reader, entry)
  if (!archive) return false
  return JSZip.loadAsync(archive, { checkCRC32: true }).then(
    () => true,
    () => false,
  )
}
