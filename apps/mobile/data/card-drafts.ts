import { SUITS } from '@tornleaf/schemas'
import { z } from 'zod'
import type { CardFormValues } from '@/lib/card-form'
import type { PickedFile } from '@/lib/services'
import type { DraftSlot } from './drafts'

/** The card being edited, or null for Add Card. */
export type FormId = string | null

const typedSchema = z
  .object({
    name: z.string(),
    dateMade: z.string(),
    suit: z.enum(SUITS),
    statement: z.string(),
  })
  .partial()

/** Holds only the fields that were changed. */
export function typedIn(formId: FormId): DraftSlot<Partial<CardFormValues>> {
  return { key: `card-form/${formId ?? 'new'}`, schema: typedSchema }
}

export interface OpenPicker {
  formId: FormId
  /** The form's pictures. The pick replaces the first. */
  held: PickedFile[]
}

export const OPEN_PICKER: DraftSlot<OpenPicker> = {
  key: 'card-form/picker',
  schema: z.object({
    formId: z.string().nullable(),
    held: z.array(
      z.object({
        area: z.literal('picked'),
        uri: z.string(),
        name: z.string(),
      }),
    ),
  }),
}
