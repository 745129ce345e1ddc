import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { noop } from 'es-toolkit/function'
import { createQueue } from '@/lib/queue'
import { createEmitter } from '@/lib/emitter'
import type { Clock, SqliteConnection, SqlValue } from '@/lib/services'

export type Db = SqliteRemoteDatabase

export interface Transaction {
  db: Db
  now: number
}

/** Calls take turns, so work must use the `db` it is given and never call these again. */
export interface Database {
  read: <T>(work: (db: Db) => Promise<T>) => Promise<T>
  /** A `quiet` write changes nothing that a screen lists, and gives no signal. */
  write: <T>(
    work: (tx: Transaction) => Promise<T>,
    options?: { quiet: boolean | ((result: T) => boolean) },
  ) => Promise<T>
  onCommit: (listener: () => void) => () => void
  close: () => Promise<void>
}

export function createDatabase(
  connection: SqliteConnection,
  clock: Clock,
): Database {
  // On one connection, a rollback would otherwise discard another caller's write.
  const inTurn = createQueue()
  const commits = createEmitter()
  const db = drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await connection.query(sql, params)
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows }
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  )

  async function transact<T>(work: (tx: Transaction) => Promise<T>) {
    await connection.exec('BEGIN IMMEDIATE')
    try {
      const result = await work({ db, now: clock.now() })
      await connection.exec('COMMIT')
      return result
    } catch (error) {
      // After a full disk, SQLite has rolled back already.
      await connection.exec('ROLLBACK').catch(noop)
      throw error
    }
  }

  return {
    read: (work) => inTurn(() => work(db)),
    async write(work, { quiet } = { quiet: false }) {
      const result = await inTurn(() => transact(work))
      const silent = typeof quiet === 'function' ? quiet(result) : quiet
      if (!silent) commits.emit()
      return result
    },
    onCommit: commits.subscribe,
    close: () => inTurn(() => connection.close()),
  }
}
