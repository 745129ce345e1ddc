export const MAX_RECORD_BYTES = 256 * 1024
export const MAX_BATCH_RECORDS = 500
export const MAX_BATCH_BYTES = 4 * 1024 * 1024

/** Room for the fields that surround the records in a push or a page. */
const ENVELOPE_BYTES = 256

/** The limits that a server's operator can change. */
export const DEFAULT_SERVER_LIMITS = {
  spaces: 100,
  spaceBytes: 20 * 1024 ** 3,
  spaceRecords: 500_000,
  spaceDevices: 20,
  newSpacesPerAddress: 20,
  wrongCodesPerAddress: 10,
  requestsPerDevice: 1_200,
}
export type ServerLimits = typeof DEFAULT_SERVER_LIMITS

/** The limits that are counted over a time, and the refusal that each gives. */
export const RATES = {
  newSpacesPerAddress: { seconds: 24 * 60 * 60, reason: 'tooManyNewSpaces' },
  wrongCodesPerAddress: { seconds: 10 * 60, reason: 'tooManyWrongCodes' },
  requestsPerDevice: { seconds: 60, reason: 'tooManyRequests' },
} as const
export type Rate = keyof typeof RATES

/** The size of a value as UTF-8 JSON. */
export function jsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length
}

/** As many of the leading items as fit in one push or one page of a pull. */
export function firstBatch<T>(
  items: readonly T[],
  bytesOf: (item: T) => number = jsonBytes,
): T[] {
  const batch: T[] = []
  let bytes = ENVELOPE_BYTES
  for (const item of items.slice(0, MAX_BATCH_RECORDS)) {
    bytes += bytesOf(item) + ','.length
    // An oversized item goes alone, to be refused rather than block the rest.
    if (bytes > MAX_BATCH_BYTES && batch.length > 0) break
    batch.push(item)
  }
  return batch
}
