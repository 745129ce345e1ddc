import { crc32, deflateRawSync } from 'node:zlib'
import JSZip from 'jszip'

export async function unzipped(bytes): Promise<Record<string, Buffer>> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true })
  const files = {}
  for (const [name, file] of Object.entries(zip.files))
    files[name] = await file.async('nodebuffer')
  return files
}

const little = (width) => (value) => {
  const bytes = Buffer.alloc(8)
  bytes.writeBigUInt64LE(BigInt(value))
  return bytes.subarray(0, width)
}
const [u16, u32, u64] = [2, 4, 8].map(little)
const join = (...pieces) => Buffer.concat(pieces)

/** Zips as other programs do, with the features that jszip never writes. `claims` overrides an entry's fields. */
export function zipped(
  files,
  {
    deflate = false,
    descriptors = false,
    zip64 = false,
    comment = '',
    claims = {},
  } = {},
) {
  const [bodies, records] = [[], []]
  const narrow = (value) => u32(zip64 ? 0xffffffff : value)
  const wide = (...values) =>
    zip64 ? join(u16(1), u16(8 * values.length), ...values.map(u64)) : join()
  const modified = join(u16(0x5455), u16(5), Buffer.of(1), u32(1_700_000_000))
  let offset = 0

  for (const [path, content] of Object.entries(files)) {
    const [name, bytes] = [Buffer.from(path), Buffer.from(content)]
    const { size, method, flags, crc, packed } = {
      size: bytes.length,
      method: deflate ? 8 : 0,
      flags: descriptors ? 8 : 0,
      crc: crc32(bytes),
      packed: deflate ? deflateRawSync(bytes) : bytes,
      ...claims[path],
    }
    const kind = join(u16(45), u16(flags), u16(method), u16(0), u16(0x5821))
    const sizes = join(u32(crc), narrow(packed.length), narrow(size))
    const localExtra = wide(size, packed.length)
    const extra = join(modified, wide(size, packed.length, offset))
    const long = zip64 ? u64 : u32
    const body = join(
      ...[u32(0x04034b50), kind, descriptors ? Buffer.alloc(12) : sizes],
      ...[u16(name.length), u16(localExtra.length), name, localExtra, packed],
      descriptors
        ? join(u32(0x08074b50), u32(crc), long(packed.length), long(size))
        : join(),
    )
    records.push(
      ...[u32(0x02014b50), u16(45), kind, sizes, u16(name.length)],
      ...[u16(extra.length), u16(1), Buffer.alloc(8), narrow(offset)],
      ...[name, extra, Buffer.from('*')],
    )
    bodies.push(body)
    offset += body.length
  }

  const directory = join(...records)
  const count = bodies.length
  const end64 = join(
    ...[u32(0x06064b50), u64(44), u16(45), u16(45), u64(0), u64(count)],
    ...[u64(count), u64(directory.length), u64(offset)],
    ...[u32(0x07064b50), u32(0), u64(offset + directory.length), u32(1)],
  )
  return join(
    ...[...bodies, directory, zip64 ? end64 : join()],
    ...[u32(0x06054b50), u32(0), u16(count), u16(count)],
    ...[narrow(directory.length), narrow(offset)],
    ...[u16(comment.length), Buffer.from(comment)],
  )
}

export function withOneByteChanged(bytes, at = bytes.length >> 1) {
  const changed = Buffer.from(bytes)
  changed[at] ^= 1
  return changed
}
