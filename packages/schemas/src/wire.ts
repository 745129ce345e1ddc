import { z } from 'zod'
import { idSchema, sha256Schema, stampSchema } from './fields'
import { typedPairingCode } from './pairing-code'
import { parseChangeRecord } from './records'
import { refusalReasonSchema } from './refusals'

export const SYNC_HEADERS = {
  space: 'tornleaf-space',
  /** A header, because the answer to a HEAD has no body. */
  refusal: 'tornleaf-refusal',
  /** Tells a held image from a captive portal, which answers 200 to anything. */
  sha256: 'tornleaf-sha256',
} as const

export const credentialsSchema = z.object({
  spaceId: idSchema,
  /** 256 random bits. */
  secret: z.string().regex(/^[0-9a-f]{64}$/),
})
export type Credentials = z.infer<typeof credentialsSchema>

export const newDeviceSchema = z.object({
  deviceId: idSchema,
  /** The kind of device, such as "iPad", to tell it by in the list. */
  label: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,40}$/u),
})
export type NewDevice = z.infer<typeof newDeviceSchema>

export const joinRequestSchema = newDeviceSchema.extend({
  code: z.string().max(100),
})

export const membershipSchema = credentialsSchema.extend({
  generation: idSchema,
})
export type Membership = z.infer<typeof membershipSchema>

export const invitationSchema = z.object({ code: typedPairingCode })
export type Invitation = z.infer<typeof invitationSchema>

export const newSpaceSchema = membershipSchema.extend(invitationSchema.shape)
export type NewSpace = z.infer<typeof newSpaceSchema>

const pairedDeviceSchema = newDeviceSchema.extend({
  pairedAt: stampSchema,
  /** To the minute. */
  lastSeenAt: stampSchema,
})
export type PairedDevice = z.infer<typeof pairedDeviceSchema>

export const deviceListSchema = z.object({
  devices: z.array(pairedDeviceSchema),
})

export const removalSchema = z.object({ removed: z.literal(true) })
export type Removal = z.infer<typeof removalSchema>

/** The records are checked one by one, so that a bad one is refused alone. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()) })

const refusedRecordSchema = z.object({
  /** Its place in the batch, since an invalid record may lack an id. */
  index: z.int().nonnegative(),
  reason: refusalReasonSchema,
  /** The field at fault in an invalid record. */
  field: z.string().optional(),
})
export type RefusedRecord = z.infer<typeof refusedRecordSchema>

export const pushResultSchema = z.object({
  /** Repeats and losers too. An id is here only if none of its records was refused. */
  accepted: z.array(idSchema),
  refused: z.array(refusedRecordSchema),
  generation: idSchema,
})
export type PushResult = z.infer<typeof pushResultSchema>

export const pullQuerySchema = z.object({ since: stampSchema.optional() })

const pulledRecordSchema = z.unknown().transform((input, context) => {
  const parsed = parseChangeRecord(input)
  if (parsed.success) return parsed.data
  context.addIssue('Not a change record')
  return z.NEVER
})

export const pullPageSchema = z.object({
  records: z.array(pulledRecordSchema),
  /** The server's time, to send as the next `since`. Null until it holds a record. */
  lastPulledAt: stampSchema.nullable(),
  more: z.boolean(),
  /** A device that sees it change starts a full resync. */
  generation: idSchema,
})
export type PullPage = z.infer<typeof pullPageSchema>

export const storedImageSchema = z.object({ sha256: sha256Schema })
