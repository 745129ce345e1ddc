export const CHUNK_BYTES = 1024 * 1024

/** Regroups a stream into chunks. They share one buffer, so use each before taking the next. */
export async function* inChunks(pieces: AsyncIterable<Buffer>) {
  const chunk = Buffer.allocUnsafe(CHUNK_BYTES)
  let filled = 0
  for await (const piece of pieces) {
    for (let taken = 0; taken < piece.length;) {
      const copied = piece.copy(chunk, filled, taken)
      taken += copied
      filled += copied
      if (filled === CHUNK_BYTES) {
        yield chunk
        filled = 0
      }
    }
  }
  if (filled > 0) yield chunk.subarray(0, filled)
}
