import type { ByteReader } from '@/lib/services'
import { Refusal } from './refusals'

// jszip reads only an archive that is whole in memory, so the directory is read here.

export const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 }
export const DIRECTORY_RECORD = { signature: 0x02014b50, bytes: 46 }
export const END_RECORD = { signature: 0x06054b50, bytes: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 }
const ZIP64_END_RECORD_BYTES = 56
const ZIP64_FIELD = 1
const SEE_ZIP64 = 0xffffffff
const MAX_COMMENT_BYTES = 0xffff
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024

export interface ZipEntry {
  name: string
  encrypted: boolean
  method: number
  crc32: number
  /** What the archive claims, which may be untrue. */
  size: number
  packedSize: number
  offset: number
}

export async function readView(
  reader: ByteReader,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > reader.size) throw new RangeError('Past the end')
  const bytes = await reader.read(offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

export const uint16 = (view: DataView, at: number) => view.getUint16(at, true)
const uint32 = (view: DataView, at: number) => view.getUint32(at, true)
const uint64 = (view: DataView, at: number) =>
  uint32(view, at) + uint32(view, at + 4) * 2 ** 32

async function findDirectory(reader: ByteReader) {
  const tailBytes = Math.min(
    reader.size,
    ZIP64_LOCATOR.bytes + END_RECORD.bytes + MAX_COMMENT_BYTES,
  )
  const tailStart = reader.size - tailBytes
  const tail = await readView(reader, tailStart, tailBytes)

  for (let at = tailBytes - END_RECORD.bytes; at >= 0; at--) {
    if (uint32(tail, at) !== END_RECORD.signature) continue
    const locator = at - ZIP64_LOCATOR.bytes
    if (locator >= 0 && uint32(tail, locator) === ZIP64_LOCATOR.signature) {
      const start = uint64(tail, locator + 8)
      const end = await readView(reader, start, ZIP64_END_RECORD_BYTES)
      return { size: uint64(end, 40), offset: uint64(end, 48) }
    }
    const size = uint32(tail, at + 12)
    const offset = uint32(tail, at + 16)
    // The signature can also occur by chance, in a picture or a comment.
    if (offset + size === tailStart + at) return { size, offset }
  }

  const start = await readView(reader, 0, END_RECORD.bytes)
  throw new Refusal(
    uint32(start, 0) === LOCAL_HEADER.signature ? 'cutOff' : 'notAZip',
  )
}

/** The zip64 field holds, in this order, only the values that did not fit. */
function widen(entry: ZipEntry, view: DataView, from: number, to: number) {
  for (let at = from; at + 4 <= to; at += 4 + uint16(view, at + 2)) {
    if (uint16(view, at) !== ZIP64_FIELD) continue
    let next = at + 4
    for (const field of ['size', 'packedSize', 'offset'] as const) {
      if (entry[field] !== SEE_ZIP64) continue
      entry[field] = uint64(view, next)
      next += 8
    }
  }
}

function parseDirectory(view: DataView): ZipEntry[] {
  const decoder = new TextDecoder()
  const entries: ZipEntry[] = []
  for (let at = 0; at < view.byteLength;) {
    if (uint32(view, at) !== DIRECTORY_RECORD.signature)
      throw new Refusal('cutOff')
    const nameStart = at + DIRECTORY_RECORD.bytes
    const nameBytes = uint16(view, at + 28)
    const extraEnd = nameStart + nameBytes + uint16(view, at + 30)
    const entry = {
      name: decoder.decode(
        new Uint8Array(view.buffer, view.byteOffset + nameStart, nameBytes),
      ),
      encrypted: (uint16(view, at + 8) & 1) === 1,
      method: uint16(view, at + 10),
      crc32: uint32(view, at + 16),
      packedSize: uint32(view, at + 20),
      size: uint32(view, at + 24),
      offset: uint32(view, at + 42),
    }
    widen(entry, view, nameStart + nameBytes, extraEnd)
    entries.push(entry)
    at = extraEnd + uint16(view, at + 32)
  }
  return entries
}

/** Lists a zip from its end, without reading any entry. */
export async function readDirectory(reader: ByteReader): Promise<ZipEntry[]> {
  if (reader.size < END_RECORD.bytes)
    throw new Refusal(reader.size === 0 ? 'empty' : 'notAZip')
  try {
    const { offset, size } = await findDirectory(reader)
    if (size > MAX_DIRECTORY_BYTES) throw new Refusal('otherZip')
    return parseDirectory(await readView(reader, offset, size))
  } catch (error) {
    throw error instanceof RangeError ? new Refusal('cutOff') : error
  }
}
