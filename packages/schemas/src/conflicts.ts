export interface Version {
  updatedAt: string
  deviceId: string
}

/** Later than the version it replaces, even on a clock that is slow or has gone back. */
export function nextStamp(now: number, previous?: string | null): string {
  const earliest = previous ? Date.parse(previous) + 1 : now
  return new Date(Math.max(now, earliest)).toISOString()
}

/** The last writer wins. A tie goes to the greater device id, and a repeat loses. */
export function supersedes(incoming: Version, held?: Version): boolean {
  if (!held) return true
  return incoming.updatedAt === held.updatedAt
    ? incoming.deviceId > held.deviceId
    : incoming.updatedAt > held.updatedAt
}
