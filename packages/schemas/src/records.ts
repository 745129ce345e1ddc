import { z } from 'zod'
import {
  CARDS_IN_A_READING,
  DATE_PRECISIONS,
  IMAGE_FORMATS,
  MAX_ORIGINAL_BYTES,
  NOTE_SOURCES,
  READING_MODES,
  SUITS,
  daySchema,
  idSchema,
  nameText,
  noteText,
  optionalNoteText,
  questionText,
  sha256Schema,
  stampSchema,
  statementText,
} from './fields'

export const DELETABLE_ENTITIES = ['card', 'note', 'draw', 'reading'] as const
export type DeletableEntity = (typeof DELETABLE_ENTITIES)[number]

export const ENTITIES = [...DELETABLE_ENTITIES, 'cardImage'] as const
export type Entity = (typeof ENTITIES)[number]

export const payloadSchemas = {
  card: z.object({
    name: nameText,
    /** The first day of the period, when only a month or year is known. */
    dateMade: daySchema,
    datePrecision: z.enum(DATE_PRECISIONS),
    suit: z.enum(SUITS),
    statement: statementText,
    createdAt: stampSchema,
    deleted: z.boolean(),
  }),
  // Travels under its card's id, so a rename elsewhere cannot undo a replacement.
  cardImage: z.object({
    imageId: idSchema,
    sha256: sha256Schema,
    format: z.enum(IMAGE_FORMATS),
    width: z.int().positive(),
    height: z.int().positive(),
    byteSize: z.int().positive().max(MAX_ORIGINAL_BYTES),
  }),
  note: z.object({
    cardId: idSchema,
    text: noteText,
    source: z.enum(NOTE_SOURCES),
    /**
     * The reading, or for a one-card note the draw. The link is kept on this
     * side alone, so that an edit to the reading elsewhere cannot drop it.
     */
    readingId: idSchema.nullable(),
    createdAt: stampSchema,
    deleted: z.boolean(),
  }),
  draw: z.object({
    cardId: idSchema,
    drawnAt: stampSchema,
    /** The local day where the card was drawn. */
    drawnOn: daySchema,
    deleted: z.boolean(),
  }),
  reading: z.object({
    question: questionText,
    readingDate: daySchema,
    mode: z.enum(READING_MODES),
    /** Positions 1 to 4. */
    cardIds: z
      .array(idSchema)
      .length(CARDS_IN_A_READING)
      .refine(
        (ids) => new Set(ids).size === ids.length,
        'A card cannot be chosen twice.',
      ),
    overallNote: optionalNoteText,
    createdAt: stampSchema,
    deleted: z.boolean(),
  }),
} satisfies Record<Entity, z.ZodType>

export type Payload<E extends Entity> = z.infer<(typeof payloadSchemas)[E]>

const envelope = z.object({
  id: idSchema,
  updatedAt: stampSchema,
  deviceId: idSchema,
})

function recordOf<E extends Entity>(entity: E) {
  return envelope.extend({
    entity: z.literal(entity),
    payload: payloadSchemas[entity],
  })
}

const fullRecordSchema = z.discriminatedUnion('entity', [
  recordOf('card'),
  recordOf('cardImage'),
  recordOf('note'),
  recordOf('draw'),
  recordOf('reading'),
])

const bareTombstoneSchema = envelope.extend({
  entity: z.enum(DELETABLE_ENTITIES),
  payload: z.object({
    deleted: z.literal(true),
    purged: z.literal(true),
    /** A card's last name, which its readings go on showing. */
    name: nameText.nullable(),
  }),
})

/** A record with its content, whether live or deleted. */
export type FullRecord<E extends Entity = Entity> = Extract<
  z.infer<typeof fullRecordSchema>,
  { entity: E }
>

/** What is left of a deleted record after the purge. */
export type BareTombstone = z.infer<typeof bareTombstoneSchema>

/** The unit of sync and of a backup. */
export type ChangeRecord = FullRecord | BareTombstone

const claimsToBePurged = z.object({
  payload: z.object({ purged: z.literal(true) }),
})

/** Picks the schema first, because a union's error would not name the field at fault. */
export function parseChangeRecord(
  input: unknown,
): z.ZodSafeParseResult<ChangeRecord> {
  const full = fullRecordSchema.safeParse(input)
  return !full.success && claimsToBePurged.safeParse(input).success
    ? bareTombstoneSchema.safeParse(input)
    : full
}

export function isBare(record: ChangeRecord): record is BareTombstone {
  return 'purged' in record.payload
}

export function isDeleted(record: ChangeRecord): boolean {
  return record.entity !== 'cardImage' && record.payload.deleted
}

/** A card and its image share an id, so only entity and id together name a record. */
export function recordKey(record: { entity: Entity; id: string }): string {
  return `${record.entity}/${record.id}`
}
