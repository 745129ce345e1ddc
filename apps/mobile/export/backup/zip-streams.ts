import './buffer-global'
import { noop } from 'es-toolkit/function'
import { delay } from 'es-toolkit/promise'
import JSZip from 'jszip'

export { JSZip }

export type ByteStream = JSZip.JSZipStreamHelper<Uint8Array>

export const BLOCK_BYTES = 1024 * 1024

/** The block is filled again as soon as this has finished with it. */
export type BlockConsumer = (block: Uint8Array) => void | Promise<void>

/** jszip's chunks can be a few bytes each, and every write to a file is a native call. */
function gatherInto(consume: BlockConsumer) {
  const block = new Uint8Array(BLOCK_BYTES)
  let filled = 0

  async function flush() {
    await consume(block.subarray(0, filled))
    filled = 0
  }

  async function add(chunk: Uint8Array) {
    for (let taken = 0; taken < chunk.length;) {
      const piece = chunk.subarray(taken, taken + BLOCK_BYTES - filled)
      block.set(piece, filled)
      filled += piece.length
      taken += piece.length
      if (filled === BLOCK_BYTES) await flush()
    }
  }

  return { add, flush }
}

/** Hands a stream on in blocks, and holds it still while they are dealt with. */
export async function drain(
  stream: ByteStream,
  consume: BlockConsumer,
): Promise<void> {
  const blocks = gatherInto(consume)
  const waiting: Uint8Array[] = []
  let waitingBytes = 0
  let onPause = noop
  stream.on('data', (chunk) => {
    waiting.push(chunk)
    waitingBytes += chunk.length
    if (waitingBytes < BLOCK_BYTES) return
    stream.pause()
    onPause()
  })
  const end = new Promise<'ended'>((resolve, reject) => {
    stream.on('end', () => resolve('ended')).on('error', reject)
  })

  for (;;) {
    const pause = new Promise<void>((resolve) => (onPause = resolve))
    stream.resume()
    const stop = await Promise.race([end, pause])
    waitingBytes = 0
    for (const chunk of waiting.splice(0)) await blocks.add(chunk)
    if (stop === 'ended') return blocks.flush()
    // jszip steps by setImmediate, which React Native runs as a microtask: no tap would get through.
    await delay(0)
  }
}
