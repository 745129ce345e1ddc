function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error
}

/**
 * A failure's kind and code, for the log. Its message is left out, because
 * Drizzle's quote the query's parameters and PostgreSQL's quote the row.
 */
export function describeFailure(error: unknown): string {
  const cause = rootCause(error)
  if (typeof cause !== 'object' || cause === null) return typeof cause
  const kind = cause.constructor.name
  return 'code' in cause ? `${kind} ${String(cause.code)}` : kind
}

/** Ends a command with one line. Nothing of a user's is in play yet, so the message is safe. */
export function exitWith(what: string) {
  return (error: unknown): never => {
    const cause = rootCause(error)
    const message = cause instanceof Error && cause.message
    console.error(`${what}: ${message || describeFailure(error)}`)
    process.exit(1)
  }
}
