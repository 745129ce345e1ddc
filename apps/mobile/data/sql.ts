import { type SQL, type SQLWrapper, and, sql } from 'drizzle-orm'
import { searchWords } from '@/lib/fold'

// Flags are compared with literals: SQLite passes over a partial index for a bound value.

export function isLive(table: { deleted: SQLWrapper }): SQL {
  return sql`${table.deleted} = 0`
}

export function isWaiting(table: { waiting: SQLWrapper }): SQL {
  return sql`${table.waiting} = 1`
}

/** Binds the list as one value, so its length has no limit. */
export function isAmong(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}

const WORDS_TESTED_INLINE = 8

/** Every typed word occurs in a folded column. `instr` has no wildcards to escape. */
export function containsEveryWord(
  folded: SQLWrapper,
  typed: string,
): SQL | undefined {
  const words = searchWords(typed)
  const tests = words
    .slice(0, WORDS_TESTED_INLINE)
    .map((word) => sql`instr(${folded}, ${word}) > 0`)
  // A pasted page of words would pass SQLite's limit on the depth of an expression.
  const rest = words.slice(WORDS_TESTED_INLINE)
  if (rest.length > 0) {
    tests.push(
      sql`not exists (select 1 from json_each(${JSON.stringify(rest)}) where instr(${folded}, value) = 0)`,
    )
  }
  return and(...tests)
}

/** A limit that no deck reaches, and that every driver binds as an integer. */
export const NO_LIMIT = 2 ** 31 - 1
