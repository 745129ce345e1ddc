import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import sharp from 'sharp'
import { addCard } from '@/data/card-writes'
import { type PickedPicture, inspectPicked } from '@/data/picked-picture'
import { type Storage, openStorage } from '@/data/storage'
import type { CardDetails } from '@/lib/card-form'
import type { PickedFile } from '@/lib/services'
import { type NodeServices, createNodeServices } from './node-services'

const folders: string[] = []
const opened: Storage[] = []
let picturesMade = 0

export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'tornleaf-'))
  folders.push(folder)
  return folder
}

/** For `afterEach` or `afterAll`. */
export async function removeTestDecks(): Promise<void> {
  await Promise.all(opened.splice(0).map((storage) => storage.close()))
  for (const folder of folders.splice(0))
    rmSync(folder, { recursive: true, force: true })
}

/** A PNG that differs from every other one made in this run. */
export function distinctPicture(width = 50, height = 80): Promise<Buffer> {
  const n = ++picturesMade
  const background = { r: n & 255, g: (n >> 8) & 255, b: (n >> 16) & 255 }
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer()
}

export const SOME_DETAILS: CardDetails = {
  name: 'Sun',
  dateMade: '2020-05-01',
  datePrecision: 'day',
  suit: 'Unknown',
  statement: '',
}

export async function openTestDeck(
  services: NodeServices = createNodeServices(scratchFolder()),
) {
  const storage = await openStorage(services)
  opened.push(storage)

  function pickedFile(bytes: Uint8Array, name = 'photo.png'): PickedFile {
    const file = path.join(services.root, `picked-${randomUUID()}`)
    writeFileSync(file, bytes)
    return { area: 'picked', uri: pathToFileURL(file).href, name }
  }
  const pick = async (bytes?: Uint8Array) =>
    inspectPicked(storage, pickedFile(bytes ?? (await distinctPicture())))

  return {
    storage,
    services,
    pickedFile,
    pick,
    addCard: async (
      details: Partial<CardDetails> = {},
      picture?: PickedPicture,
    ) =>
      addCard(storage, {
        details: { ...SOME_DETAILS, ...details },
        picture: picture ?? (await pick()),
      }),
    /** Every file that the deck keeps beside its database, by stored path. */
    storedPaths() {
      const documents = path.join(services.root, 'documents')
      return readdirSync(documents, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && entry.parentPath !== documents)
        .map((entry) => `${path.basename(entry.parentPath)}/${entry.name}`)
        .sort()
    },
  }
}

export type TestDeck = Awaited<ReturnType<typeof openTestDeck>>
