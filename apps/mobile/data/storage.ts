import { noop } from 'es-toolkit/function'
import { DISK_FULL, UserError, isDiskFull } from '@/lib/errors'
import { type Queue, createQueue } from '@/lib/queue'
import type { Services, SqliteConnection } from '@/lib/services'
import { type Database, createDatabase } from './database'
import { sweepFiles } from './file-sweep'
import { migrate } from './migrations'
import { syncState } from './tables'
import { clearTemporaryFiles } from './temporary-files'

export type StorageServices = Pick<
  Services,
  'openSqlite' | 'files' | 'pictures' | 'crypto' | 'clock'
>

/** The open deck: its database and its picture files. */
export interface Storage extends Database, Omit<StorageServices, 'openSqlite'> {
  /** Adding and removing picture files take turns, so a sweep never meets a half-added one. */
  changeFiles: Queue
}

// FULL makes a commit outlast a power cut, since a replaced original is removed right after it.
// secure_delete wipes purged writing from the file.
const SETTINGS = `
PRAGMA busy_timeout = 5000;
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA secure_delete = ON;
PRAGMA cache_size = -16000;
`

const WILL_NOT_OPEN =
  'Your deck could not be opened. Nothing has been erased, and your pictures are still on this device. Try again, or restart the device first.'

/** Rejects with a UserError. A database that will not open is never reset. */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const { files, pictures, crypto, clock } = services
  let connection: SqliteConnection | undefined
  try {
    connection = await services.openSqlite()
    await connection.exec(SETTINGS)
    await migrate(connection)
    const storage = {
      ...createDatabase(connection, clock),
      files,
      pictures,
      crypto,
      clock,
      changeFiles: createQueue(),
    }
    await storage.write(({ db }) =>
      db
        .insert(syncState)
        .values({ id: 1, deviceId: crypto.uuid(), enabled: false })
        .onConflictDoNothing(),
    )
    await Promise.all([clearTemporaryFiles(files), sweepFiles(storage)])
    return storage
  } catch (cause) {
    await connection?.close().catch(noop)
    if (cause instanceof UserError) throw cause
    throw new UserError(isDiskFull(cause) ? DISK_FULL : WILL_NOT_OPEN, {
      cause,
    })
  }
}
