import { DEFAULT_SERVER_LIMITS, type ServerLimits } from '@tornleaf/schemas'
import { z } from 'zod'

export const SETTINGS = Symbol('settings')

function wholeNumber(fallback: number, min = 1, max = Number.MAX_SAFE_INTEGER) {
  const error =
    max < Number.MAX_SAFE_INTEGER
      ? `must be a whole number from ${min} to ${max}`
      : `must be a whole number, ${min} or more`
  return z.coerce
    .number(error)
    .refine((n) => Number.isInteger(n) && n >= min && n <= max, error)
    .default(fallback)
}

const origins = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(
    z.array(
      z
        .url({
          protocol: /^https?$/,
          error: 'must be origins such as https://example.org, with commas',
        })
        .transform((address) => new URL(address).origin),
    ),
  )

const NEEDS_ADDRESS = 'must be an address such as postgres://user@host/tornleaf'
const defaults = DEFAULT_SERVER_LIMITS

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(NEEDS_ADDRESS)
    .regex(/^postgres(ql)?:\/\//, NEEDS_ADDRESS),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(3000, 0, 65_535),
  CORS_ORIGINS: origins,
  TRUSTED_PROXIES: wholeNumber(0, 0, 10),
  MAX_SPACES: wholeNumber(defaults.spaces),
  MAX_SPACE_BYTES: wholeNumber(defaults.spaceBytes),
  MAX_SPACE_RECORDS: wholeNumber(defaults.spaceRecords),
  MAX_SPACE_DEVICES: wholeNumber(defaults.spaceDevices),
  MAX_NEW_SPACES_PER_ADDRESS: wholeNumber(defaults.newSpacesPerAddress),
  MAX_WRONG_CODES_PER_ADDRESS: wholeNumber(defaults.wrongCodesPerAddress),
  MAX_REQUESTS_PER_DEVICE: wholeNumber(defaults.requestsPerDevice),
})

/** Names every setting at fault but quotes none, since one holds a password. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value)
  const parsed = environmentSchema.safeParse(Object.fromEntries(given))
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}.`,
    )
    throw new Error([...new Set(faults)].join(' '))
  }

  const env = parsed.data
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    limits: {
      spaces: env.MAX_SPACES,
      spaceBytes: env.MAX_SPACE_BYTES,
      spaceRecords: env.MAX_SPACE_RECORDS,
      spaceDevices: env.MAX_SPACE_DEVICES,
      newSpacesPerAddress: env.MAX_NEW_SPACES_PER_ADDRESS,
      wrongCodesPerAddress: env.MAX_WRONG_CODES_PER_ADDRESS,
      requestsPerDevice: env.MAX_REQUESTS_PER_DEVICE,
    } satisfies ServerLimits,
  }
}

export type Settings = ReturnType<typeof readSettings>
