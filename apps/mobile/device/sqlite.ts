import { openDatabaseAsync } from 'expo-sqlite'
import type { SqliteConnection, SqlValue } from '@/lib/services'

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('tornleaf.db')
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql)
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            params,
          )
        return await result.getAllAsync()
      } finally {
        // Finalizing a failed statement fails too, which would hide the real error.
        await statement.finalizeAsync().catch(() => undefined)
      }
    },
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  }
}
