import {
  type ChangeRecord,
  parseChangeRecord,
  readingInProgressSchema,
  recordKey,
  sha256Schema,
  stampSchema,
  supersedes,
} from '@tornleaf/schemas'
import { delay } from 'es-toolkit/promise'
import { attempt } from 'es-toolkit/util'
import { z } from 'zod'
import type { PictureFacts } from '@/data/originals'
import { Refusal } from './refusals'

export const DECK_FILE_NAME = 'deck.json'
export const MAX_DECK_FILE_BYTES = 200 * 1024 * 1024

const FORMAT = 'tornleaf-backup'
const FORMAT_VERSION = 1
const RECORDS_BETWEEN_PAUSES = 1000

const formatSchema = z.object({ format: z.literal(FORMAT) })
const versionSchema = z.object({ formatVersion: z.int().positive() })

const contentSchema = z.object({
  createdAt: stampSchema,
  /** Which of the parts this file is, from 1. */
  part: z.int().positive(),
  /** The pictures in each part. */
  parts: z.array(z.array(sha256Schema)).min(1),
  readingInProgress: readingInProgressSchema.nullable(),
  records: z.array(z.unknown()),
})

export interface DeckFile extends z.infer<typeof contentSchema> {
  records: ChangeRecord[]
}

export function pictureEntryName({
  sha256,
  format,
}: Pick<PictureFacts, 'sha256' | 'format'>): string {
  return `images/${sha256}.${format}`
}

export function encodeDeckFile(deck: DeckFile): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ format: FORMAT, formatVersion: FORMAT_VERSION, ...deck }),
  )
}

function faultAt({ issues }: z.ZodError, ...within: PropertyKey[]): Refusal {
  const path = z.core.toDotPath([...within, ...(issues[0]?.path ?? [])])
  return new Refusal('recordsDamaged', `The fault is at ${path}.`)
}

export async function parseDeckFile(text: string): Promise<DeckFile> {
  const [notJson, json] = attempt((): unknown => JSON.parse(text))
  if (notJson) throw new Refusal('recordsDamaged')

  if (!formatSchema.safeParse(json).success) throw new Refusal('otherZip')
  const version = versionSchema.safeParse(json)
  if (!version.success) throw faultAt(version.error)
  if (version.data.formatVersion > FORMAT_VERSION)
    throw new Refusal('newerFormat')

  const content = contentSchema.safeParse(json)
  if (!content.success) throw faultAt(content.error)

  const records = new Map<string, ChangeRecord>()
  for (const [index, input] of content.data.records.entries()) {
    const { data: record, error } = parseChangeRecord(input)
    if (error) throw faultAt(error, 'records', index)
    const key = recordKey(record)
    if (supersedes(record, records.get(key))) records.set(key, record)
    if (index % RECORDS_BETWEEN_PAUSES === 0) await delay(0)
  }
  return { ...content.data, records: [...records.values()] }
}
