import type { Entity } from '@tornleaf/schemas'
import {
  bigint,
  boolean,
  customType,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })
const wide = (name: string) => bigint(name, { mode: 'number' })
const moment = (name: string) =>
  timestamp(name, { withTimezone: true }).notNull()

/** A space's row is also its lock. */
export const spaces = pgTable('spaces', {
  id: uuid('id').primaryKey(),
  generation: uuid('generation').notNull(),
  lastChangedAt: wide('last_changed_at').notNull().default(0),
  recordCount: integer('record_count').notNull().default(0),
  /** Records and images, with uploads under way. */
  usedBytes: wide('used_bytes').notNull().default(0),
})

const ownedBySpace = () =>
  uuid('space_id')
    .notNull()
    .references(() => spaces.id, { onDelete: 'cascade' })

export const devices = pgTable(
  'devices',
  {
    spaceId: ownedBySpace(),
    id: uuid('id').notNull(),
    secretHash: text('secret_hash').notNull(),
    label: text('label').notNull(),
    pairedAt: moment('paired_at'),
    lastSeenAt: moment('last_seen_at'),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.id] })],
)

export const pairingCodes = pgTable(
  'pairing_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    spaceId: uuid('space_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    expiresAt: moment('expires_at'),
  },
  // A code goes with the device that asked for it, or a lost phone could let itself back in.
  (table) => [
    foreignKey({
      name: 'pairing_codes_device_fk',
      columns: [table.spaceId, table.deviceId],
      foreignColumns: [devices.spaceId, devices.id],
    }).onDelete('cascade'),
  ],
)

export const records = pgTable(
  'records',
  {
    spaceId: ownedBySpace(),
    id: uuid('id').notNull(),
    entity: text('entity').$type<Entity>().notNull(),
    state: text('state').$type<'live' | 'deleted' | 'bare'>().notNull(),
    /** The whole record. It is text because jsonb refuses a NUL or half an emoji. */
    body: text('body').notNull(),
    byteSize: integer('byte_size').notNull(),
    /** The card that a note or an image record belongs to. */
    cardId: uuid('card_id'),
    sha256: text('sha256'),
    /** The original that this image record replaced, kept until its own is held. */
    previousSha256: text('previous_sha256'),
    /** In milliseconds. It orders a pull, and runs ahead of the clock in a large push. */
    changedAt: wide('changed_at').notNull(),
    storedAt: moment('stored_at'),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.id, table.entity] }),
    index('records_by_change').on(table.spaceId, table.changedAt),
  ],
)

export const images = pgTable(
  'images',
  {
    spaceId: ownedBySpace(),
    /** Each upload has its own, so that two of the same picture cannot mix. */
    id: uuid('id').notNull(),
    sha256: text('sha256').notNull(),
    byteSize: integer('byte_size').notNull(),
    verified: boolean('verified').notNull().default(false),
    startedAt: moment('started_at'),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.sha256, table.id] })],
)

export const imageChunks = pgTable(
  'image_chunks',
  {
    spaceId: uuid('space_id').notNull(),
    sha256: text('sha256').notNull(),
    imageId: uuid('image_id').notNull(),
    position: integer('position').notNull(),
    bytes: bytea('bytes').notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.spaceId, table.sha256, table.imageId, table.position],
    }),
    foreignKey({
      name: 'image_chunks_image_fk',
      columns: [table.spaceId, table.sha256, table.imageId],
      foreignColumns: [images.spaceId, images.sha256, images.id],
    }).onDelete('cascade'),
  ],
)

/** In the shape that rate-limiter-flexible asks for. */
export const rateCounts = pgTable('rate_counts', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: wide('expire'),
})
