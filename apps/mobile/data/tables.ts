import {
  DATE_PRECISIONS,
  DELETABLE_ENTITIES,
  IMAGE_FORMATS,
  NOTE_SOURCES,
  READING_MODES,
  SUITS,
} from '@tornleaf/schemas'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

// The tables as queries see them. Keys and indexes are in migrations.ts.

const flag = () => integer({ mode: 'boolean' }).notNull()

const recordColumns = () => ({
  id: text().notNull(),
  updatedAt: text().notNull(),
  deviceId: text().notNull(),
  /** Not yet accepted by the sync server. */
  waiting: flag(),
})

const deletableColumns = () => ({
  ...recordColumns(),
  deleted: flag(),
  /** When this copy stored the deletion. The purge counts from here. */
  tombstonedAt: text(),
})

export const cards = sqliteTable('cards', {
  ...deletableColumns(),
  name: text().notNull(),
  nameFolded: text().notNull(),
  dateMade: text().notNull(),
  datePrecision: text({ enum: DATE_PRECISIONS }).notNull(),
  dateMadeEnd: text().notNull(),
  suit: text({ enum: SUITS }).notNull(),
  statement: text().notNull(),
  createdAt: text().notNull(),
})

/** Which picture a card has, under the card's id. */
export const cardImages = sqliteTable('card_images', {
  ...recordColumns(),
  imageId: text().notNull(),
  sha256: text().notNull(),
  format: text({ enum: IMAGE_FORMATS }).notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  byteSize: integer().notNull(),
  /** The replaced original, kept until this device holds its successor. */
  previousSha256: text(),
})

/** The picture files on this device. Cards with the same picture share one. */
export const originals = sqliteTable('originals', {
  sha256: text().notNull(),
  originalPath: text().notNull(),
  thumbPath: text(),
  thumbByteSize: integer(),
  byteSize: integer().notNull(),
  /** The file was found missing or changed. */
  damaged: flag(),
  uploadState: text({ enum: ['pending', 'uploaded', 'failed'] }).notNull(),
})

export const notes = sqliteTable('notes', {
  ...deletableColumns(),
  cardId: text().notNull(),
  source: text({ enum: NOTE_SOURCES }).notNull(),
  readingId: text(),
  createdAt: text().notNull(),
  textFolded: text().notNull(),
  text: text().notNull(),
})

export const draws = sqliteTable('draws', {
  ...deletableColumns(),
  cardId: text().notNull(),
  drawnAt: text().notNull(),
  drawnOn: text().notNull(),
})

/** Saved four-card readings. */
export const readings = sqliteTable('readings', {
  ...deletableColumns(),
  readingDate: text().notNull(),
  mode: text({ enum: READING_MODES }).notNull(),
  cardIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: text().notNull(),
  question: text().notNull(),
  /** The question and the overall note. */
  textFolded: text().notNull(),
  overallNote: text().notNull(),
})

/** What the purge leaves of a deleted record, for good. */
export const tombstones = sqliteTable('tombstones', {
  ...recordColumns(),
  entity: text({ enum: DELETABLE_ENTITIES }).notNull(),
  name: text(),
})

/** Unsaved work, the reading in progress among it. It never syncs. */
export const drafts = sqliteTable('drafts', {
  key: text().notNull(),
  value: text({ mode: 'json' }).notNull(),
})

/** Files that are half added or due for removal. No other file is ever swept. */
export const filesToSweep = sqliteTable('files_to_sweep', {
  path: text().notNull(),
})

/** Always exactly one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().notNull(),
  deviceId: text().notNull(),
  enabled: flag(),
  serverUrl: text(),
  spaceId: text(),
  lastPulledAt: text(),
  generation: text(),
  /** Counts full resyncs, so that a request begun before one cannot undo it. */
  resyncs: integer().notNull().default(0),
})
