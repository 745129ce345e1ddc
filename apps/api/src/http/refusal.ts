import { REFUSAL_MESSAGES, type RefusalReason } from '@tornleaf/schemas'
import type { z } from 'zod'

export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: { field?: string; retryAfterMs?: number } = {},
  ) {
    super(REFUSAL_MESSAGES[reason])
  }
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input)
  if (parsed.success) return parsed.data
  const field = parsed.error.issues[0]?.path.join('.') || undefined
  throw new Refusal('badRequest', { field })
}
