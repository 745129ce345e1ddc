import { z } from 'zod'

export const SUITS = [
  'Committee',
  'Community',
  'Companions',
  'Council',
  'Transpersonal',
  'Unknown',
] as const
export type Suit = (typeof SUITS)[number]

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const
export type DatePrecision = (typeof DATE_PRECISIONS)[number]

export const NOTE_SOURCES = ['free', 'oneCard', 'fourCard'] as const
export type NoteSource = (typeof NOTE_SOURCES)[number]

export const READING_MODES = ['random', 'manual'] as const
export type ReadingMode = (typeof READING_MODES)[number]

/** Each is also the format's file extension. */
export const IMAGE_FORMATS = [
  'jpg',
  'png',
  'heic',
  'avif',
  'webp',
  'gif',
  'tif',
  'bmp',
] as const
export type ImageFormat = (typeof IMAGE_FORMATS)[number]

export const CARDS_IN_A_READING = 4
export const MAX_ORIGINAL_BYTES = 100 * 1024 * 1024
export const TEXT_LIMITS = {
  name: 80,
  statement: 500,
  question: 500,
  note: 10_000,
} as const

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

/** Dictation leaves U+FFFC behind, and SQLite ends a text at a NUL. */
export function tidyText(text: string): string {
  return text.replaceAll('\ufffc', '').replaceAll('\0', '').trim()
}

function textUpTo(limit: number, what: string) {
  return z
    .string()
    .refine(
      (text) =>
        text.length <= limit ||
        (text.length <= 2 * limit && countCharacters(text) <= limit),
      `${what} can be up to ${limit.toLocaleString('en-US')} characters. Shorten it to save.`,
    )
}

export const nameText = textUpTo(TEXT_LIMITS.name, 'A name').min(
  1,
  'Give this card a name.',
)
export const statementText = textUpTo(TEXT_LIMITS.statement, 'A statement')
export const questionText = textUpTo(TEXT_LIMITS.question, 'A question').min(
  1,
  'Write your question first.',
)
export const optionalNoteText = textUpTo(TEXT_LIMITS.note, 'A note')
export const noteText = optionalNoteText.min(1, 'Write a note first.')

/** A stored text's rule, applied to what someone typed or dictated. */
export function typed(rule: z.ZodString) {
  return z.string().overwrite(tidyText).pipe(rule)
}

// Lower case only: ids are compared as text, on devices and on the server.
export const idSchema = z.uuid().lowercase()

/** UTC with milliseconds, so that text order is time order. */
export const stampSchema = z.iso.datetime({ precision: 3 })

/** A calendar day as YYYY-MM-DD, in no time zone. */
export const daySchema = z.iso.date()

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/)
