/** A failure whose message is written for the card maker: what happened, and what to do. */
export class UserError extends Error {
  override name = 'UserError'
}

export const DISK_FULL =
  'This device is out of storage space. Free some up, then try again.'
const UNEXPECTED =
  'Something went wrong, and nothing was lost. Please try again.'

// As Android, iOS, SQLite and browsers word it.
const DISK_FULL_SIGNS =
  /ENOSPC|no space left|enough space|out of space|disk is full|quota/i

/** Reads only the root cause, since a wrapper may quote the user's own text. */
export function isDiskFull(error: unknown): boolean {
  const cause = (error as Error | null | undefined)?.cause
  return cause ? isDiskFull(cause) : DISK_FULL_SIGNS.test(String(error))
}

/** A failure as the store holds it, already in words. */
export interface Failure {
  userMessage: string
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'userMessage' in error
}

/** Words for any failure. A developer's message never reaches the screen. */
export function explain(error: unknown): string {
  if (error instanceof UserError) return error.message
  if (isFailure(error)) return error.userMessage
  return isDiskFull(error) ? DISK_FULL : UNEXPECTED
}
