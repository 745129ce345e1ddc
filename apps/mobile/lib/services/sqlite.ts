export type SqlValue = string | number | null

export interface SqliteConnection {
  /** Runs one statement, and gives each row as an array of its columns. */
  query: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>
  /** Runs any number of statements that take no parameters. */
  exec: (sql: string) => Promise<void>
  close: () => Promise<void>
}
