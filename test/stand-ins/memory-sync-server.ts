import { createHash, randomUUID } from 'node:crypto'
import {
  type Credentials,
  DEFAULT_SERVER_LIMITS,
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  MAX_ORIGINAL_BYTES,
  type ServerLimits,
  deviceListSchema,
  jsonBytes,
} from '@tornleaf/schemas'
import type { AppFile, Clock } from '@/lib/services'
import {
  SyncRefused,
  type SyncServer,
  type SyncSpace,
} from '@/sync/sync-server'
import { createMemoryPairing } from './memory-pairing'
import {
  type MemorySpace,
  copySpace,
  pullFromSpace,
  pushToSpace,
  sweepSpace,
  usedBytes,
} from './memory-space'
import type { StreamedFiles } from './node-network'
import {
  type SyncCall,
  type SyncSwitches,
  throughSwitches,
} from './sync-switches'

interface Options {
  limits?: Partial<ServerLimits>
  clock?: Clock
  /** Lower it to make a small deck take several pages. */
  pageSize?: number
}

/** One device's line to the stand-in. */
export interface MemoryLink extends SyncServer {
  switches: SyncSwitches
  /** Every call tried on this line, whether or not it got through. */
  calls: SyncCall[]
}

export type MemorySyncServer = ReturnType<typeof createMemorySyncServer>

function overTheWire<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T
}

async function readOriginal(files: StreamedFiles, file: AppFile) {
  const reader = await files.openReader(file)
  try {
    if (reader.size > MAX_ORIGINAL_BYTES) throw new SyncRefused('imageTooLarge')
    return await reader.read(0, reader.size)
  } finally {
    await reader.close()
  }
}

export function createMemorySyncServer(options: Options = {}) {
  const { clock = Date, pageSize = MAX_BATCH_RECORDS } = options
  const limits = { ...DEFAULT_SERVER_LIMITS, ...options.limits }
  const spaces = new Map<string, MemorySpace>()
  let clockOffset = 0
  const now = () => clock.now() + clockOffset
  const pairing = createMemoryPairing(spaces, limits, now)

  function connect(files: StreamedFiles): MemoryLink {
    function call<T>(
      name: SyncCall,
      signal: AbortSignal | undefined,
      work: () => T | Promise<T>,
    ): Promise<T> {
      link.calls.push(name)
      const boards = [link.switches, server.switches]
      return throughSwitches(boards, name, signal, work)
    }

    function spaceOf(credentials: Credentials): SyncSpace {
      const paired = <T>(
        name: SyncCall,
        signal: AbortSignal | undefined,
        work: (space: MemorySpace, deviceId: string) => T | Promise<T>,
      ) =>
        call(name, signal, () => {
          const { space, deviceId } = pairing.authenticate(credentials)
          return work(space, deviceId)
        })

      return {
        invite: (signal) => paired('invite', signal, pairing.invite),
        listDevices: (signal) =>
          paired('listDevices', signal, (space) => {
            const devices = [...space.devices.values()]
            return deviceListSchema.parse({ devices }).devices
          }),
        removeDevice: (deviceId, signal) =>
          paired('removeDevice', signal, (space) => {
            const removed = pairing.dismiss(space, deviceId)
            if (!removed) throw new SyncRefused('noSuchDevice')
            if (space.devices.size === 0) spaces.delete(credentials.spaceId)
          }),
        erase: (signal) =>
          paired('erase', signal, () => {
            spaces.delete(credentials.spaceId)
          }),
        push(records, signal) {
          const sent = overTheWire({ records })
          return paired('push', signal, (space) => {
            if (
              sent.records.length > MAX_BATCH_RECORDS ||
              jsonBytes(sent) > MAX_BATCH_BYTES
            ) {
              throw new SyncRefused('batchTooLarge')
            }
            return pushToSpace(space, sent.records, limits, now())
          })
        },
        pull: (since, signal) =>
          paired('pull', signal, (space) =>
            overTheWire(pullFromSpace(space, since, pageSize)),
          ),
        hasImage: (sha256, signal) =>
          paired('hasImage', signal, (space) => space.images.has(sha256)),
        uploadImage: (sha256, from, signal) =>
          paired('uploadImage', signal, async (space) => {
            const bytes = await readOriginal(files, from)
            const isNew = !space.images.has(sha256)
            if (isNew && usedBytes(space) + bytes.length > limits.spaceBytes) {
              throw new SyncRefused('spaceFull')
            }
            if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
              throw new SyncRefused('wrongHash')
            }
            space.images.set(sha256, bytes)
          }),
        downloadImage: (sha256, to, signal) =>
          paired('downloadImage', signal, async (space) => {
            const bytes = space.images.get(sha256)
            if (!bytes) return false
            const writer = await files.openWriter(to)
            await writer.write(bytes).finally(() => writer.close())
            return true
          }),
      }
    }

    const link: MemoryLink = {
      switches: {},
      calls: [],
      space: spaceOf,
      startSpace: (device, signal) =>
        call('startSpace', signal, () => pairing.start(device)),
      joinSpace: (code, device, signal) =>
        call('joinSpace', signal, () => pairing.join(code, device)),
    }
    return link
  }

  const switches: SyncSwitches = {}
  const server = {
    connect,
    /** These apply to every line. */
    switches,
    /** A test may change these at any time. */
    limits,
    spaces,
    now,
    setClock(time: number) {
      clockOffset = time - clock.now()
    },
    sweep() {
      for (const space of spaces.values()) sweepSpace(space, now())
    },
    wipe: () => spaces.clear(),
    dump: () => new Map([...spaces].map(([id, held]) => [id, copySpace(held)])),
    /** Ends by renewing every generation, as an operator must. */
    restore(dump: ReadonlyMap<string, MemorySpace>) {
      spaces.clear()
      for (const [id, held] of dump) {
        spaces.set(id, { ...copySpace(held), generation: randomUUID() })
      }
    },
  }
  return server
}
