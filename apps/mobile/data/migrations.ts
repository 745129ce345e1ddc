import { UserError } from '@/lib/errors'
import type { SqliteConnection } from '@/lib/services'

const VERSION_1 = `
CREATE TABLE cards (
  id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, deleted INTEGER NOT NULL, tombstoned_at TEXT,
  name TEXT NOT NULL, name_folded TEXT NOT NULL, date_made TEXT NOT NULL,
  date_precision TEXT NOT NULL, date_made_end TEXT NOT NULL, suit TEXT NOT NULL,
  created_at TEXT NOT NULL, statement TEXT NOT NULL
) STRICT;
-- Each order's index holds every searched column, so a search reads only the rows it shows.
CREATE INDEX cards_by_date ON cards (date_made, created_at, id, name_folded, suit, date_made_end) WHERE deleted = 0;
CREATE INDEX cards_by_name ON cards (name_folded, id, suit, date_made, date_made_end) WHERE deleted = 0;
CREATE INDEX cards_by_suit ON cards (suit, date_made, date_made_end, name_folded) WHERE deleted = 0;
CREATE INDEX cards_deleted ON cards (tombstoned_at) WHERE tombstoned_at IS NOT NULL;
CREATE INDEX cards_waiting ON cards (id) WHERE waiting = 1;

CREATE TABLE card_images (
  id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, image_id TEXT NOT NULL, sha256 TEXT NOT NULL,
  format TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL,
  byte_size INTEGER NOT NULL, previous_sha256 TEXT
) STRICT;
CREATE INDEX card_images_by_sha256 ON card_images (sha256);
CREATE INDEX card_images_replaced ON card_images (previous_sha256) WHERE previous_sha256 IS NOT NULL;
CREATE INDEX card_images_waiting ON card_images (id) WHERE waiting = 1;

CREATE TABLE originals (
  sha256 TEXT PRIMARY KEY, original_path TEXT NOT NULL UNIQUE, thumb_path TEXT UNIQUE,
  thumb_byte_size INTEGER, byte_size INTEGER NOT NULL, damaged INTEGER NOT NULL,
  upload_state TEXT NOT NULL
) STRICT;
CREATE INDEX originals_by_upload_state ON originals (upload_state);

CREATE TABLE notes (
  id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, deleted INTEGER NOT NULL, tombstoned_at TEXT,
  card_id TEXT NOT NULL, source TEXT NOT NULL, reading_id TEXT,
  created_at TEXT NOT NULL, text_folded TEXT NOT NULL, text TEXT NOT NULL
) STRICT;
CREATE INDEX notes_by_card ON notes (card_id, created_at);
CREATE INDEX notes_by_reading ON notes (reading_id) WHERE reading_id IS NOT NULL;
CREATE INDEX notes_deleted ON notes (tombstoned_at) WHERE tombstoned_at IS NOT NULL;
CREATE INDEX notes_waiting ON notes (id) WHERE waiting = 1;

CREATE TABLE draws (
  id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, deleted INTEGER NOT NULL, tombstoned_at TEXT,
  card_id TEXT NOT NULL, drawn_at TEXT NOT NULL, drawn_on TEXT NOT NULL
) STRICT;
CREATE INDEX draws_by_date ON draws (drawn_on, drawn_at, id) WHERE deleted = 0;
CREATE INDEX draws_deleted ON draws (tombstoned_at) WHERE tombstoned_at IS NOT NULL;
CREATE INDEX draws_waiting ON draws (id) WHERE waiting = 1;

CREATE TABLE readings (
  id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, deleted INTEGER NOT NULL, tombstoned_at TEXT,
  reading_date TEXT NOT NULL, mode TEXT NOT NULL, card_ids TEXT NOT NULL,
  created_at TEXT NOT NULL, question TEXT NOT NULL, text_folded TEXT NOT NULL,
  overall_note TEXT NOT NULL
) STRICT;
CREATE INDEX readings_by_date ON readings (reading_date, created_at, id) WHERE deleted = 0;
CREATE INDEX readings_deleted ON readings (tombstoned_at) WHERE tombstoned_at IS NOT NULL;
CREATE INDEX readings_waiting ON readings (id) WHERE waiting = 1;

CREATE TABLE tombstones (
  entity TEXT, id TEXT, updated_at TEXT NOT NULL, device_id TEXT NOT NULL,
  waiting INTEGER NOT NULL, name TEXT, PRIMARY KEY (id, entity)
) STRICT;
CREATE INDEX tombstones_waiting ON tombstones (id) WHERE waiting = 1;

CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE files_to_sweep (path TEXT PRIMARY KEY) STRICT;

CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1), device_id TEXT NOT NULL, enabled INTEGER NOT NULL,
  server_url TEXT, space_id TEXT, last_pulled_at TEXT, generation TEXT,
  resyncs INTEGER NOT NULL DEFAULT 0
) STRICT;
`

/** A released step is never edited: add another. The count is the format's version. */
const MIGRATIONS = [VERSION_1]

/** On a failure the caller closes the connection, which rolls the unfinished step back. */
export async function migrate(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', [])
  const stored = Number(row?.[0])
  if (stored > MIGRATIONS.length) {
    throw new UserError(
      'Your deck was saved by a newer version of Tornleaf. Update the app to open it. Nothing has been changed.',
    )
  }
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < stored) continue
    await connection.exec(
      `BEGIN; ${step} PRAGMA user_version = ${index + 1}; COMMIT;`,
    )
  }
}
