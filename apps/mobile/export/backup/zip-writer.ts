import { noop, once } from 'es-toolkit/function'
import { type BlockConsumer, JSZip, drain } from './zip-streams'

/** jszip writes no zip64 records, and past this count it writes a broken file with no error. */
export const MAX_ZIP_ENTRIES = 0xfffe

export interface NewEntry {
  name: string
  /** Called only once the entries before it are on their way out. */
  produce: (emit: (chunk: Uint8Array) => void) => Promise<void>
}

function lazyStream({ produce }: NewEntry): NodeJS.ReadableStream {
  const listeners: Record<string, (value?: unknown) => void> = {}
  const stream = {
    on(event: string, listener: (value?: unknown) => void) {
      listeners[event] = listener
      return stream
    },
    // jszip gives out nothing of an entry until it has all of it, so it pauses only between entries.
    pause: noop,
    resume: once(() => {
      void Promise.resolve()
        .then(() => produce((chunk) => listeners.data?.(chunk)))
        .then(listeners.end, listeners.error)
    }),
  }
  // These three methods are all that jszip asks of a stream.
  return stream as unknown as NodeJS.ReadableStream
}

/** Writes the entries without compression, holding one of them at a time. */
export function writeZip(
  entries: NewEntry[],
  date: Date,
  write: BlockConsumer,
): Promise<void> {
  const zip = new JSZip()
  for (const entry of entries)
    zip.file(entry.name, lazyStream(entry), { date, createFolders: false })
  // Not `streamFiles`: some unzippers refuse a stored entry whose size follows its bytes.
  return drain(
    zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' }),
    write,
  )
}
