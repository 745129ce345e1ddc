import { randomBytes, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import type {
  ChangeRecord,
  RefusalReason,
  ServerLimits,
} from '@tornleaf/schemas'
import type { AppFile } from '@/lib/services'
import type { SyncServer, SyncSpace } from '@/sync/sync-server'
import { sha256Of } from '../../../packages/schemas/test/sample-records'
import { createNodeFiles } from '../../stand-ins/node-files'
import { scratchFolder } from '../../stand-ins/test-deck'

export { moveClock } from '../../../apps/api/test/support/stopped-clock'
export * from '../../../packages/schemas/test/sample-records'

/** An empty server with the default limits, and a device's disk. */
export interface Subject {
  server: SyncServer
  limits: ServerLimits
  sweep: () => unknown
  disk: Disk
}

export type Disk = ReturnType<typeof createDisk>

export function createDisk() {
  const { files, pathOf } = createNodeFiles(scratchFolder())
  const newFile = (): AppFile => ({ area: 'cache', path: randomUUID() })
  return {
    files,
    pathOf,
    newFile,
    async picture(size = 1000) {
      const bytes = randomBytes(size)
      const file = newFile()
      const writer = await files.openWriter(file)
      await writer.write(bytes)
      await writer.close()
      return { bytes, file, sha256: sha256Of(bytes) }
    },
    /** The sha256 of what a download gives, or null if the server lacks it. */
    async download(space: SyncSpace, sha256: string) {
      const file = newFile()
      const arrived = await space.downloadImage(sha256, file)
      return arrived ? sha256Of(await readFile(pathOf(file))) : null
    },
  }
}

export const aDevice = (label = 'Phone') => ({ deviceId: randomUUID(), label })

export async function start(server: SyncServer, device = aDevice()) {
  const started = await server.startSpace(device)
  return { ...device, ...started, ...server.space(started) }
}

export async function join(
  server: SyncServer,
  code: string,
  device = aDevice('Tablet'),
) {
  const membership = await server.joinSpace(code, device)
  return { ...device, ...membership, ...server.space(membership) }
}

export async function pullPages(space: SyncSpace) {
  const pages: ChangeRecord[][] = []
  for (let since: string | null = null, more = true; more;) {
    const page = await space.pull(since)
    pages.push(page.records)
    ;({ lastPulledAt: since, more } = page)
  }
  return pages
}

export const pullAll = async (space: SyncSpace) =>
  (await pullPages(space)).flat()

export function expectRefusal(
  call: Promise<unknown>,
  reason: RefusalReason,
  retryAfterMs: number | null = null,
) {
  return expect(call).rejects.toMatchObject({
    name: 'SyncRefused',
    reason,
    retryAfterMs,
  })
}
