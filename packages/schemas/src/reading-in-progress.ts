import { z } from 'zod'
import {
  CARDS_IN_A_READING,
  daySchema,
  idSchema,
  questionText,
  stampSchema,
} from './fields'

/**
 * A dealt reading that is not saved yet. It goes into a backup but never syncs.
 * Its notes are as typed, so they may be past their limit.
 */
export const readingInProgressSchema = z.object({
  /** The saved reading takes this id. */
  id: idSchema,
  question: questionText,
  readingDate: daySchema,
  positions: z
    .array(
      z.object({ cardId: idSchema, revealed: z.boolean(), note: z.string() }),
    )
    .length(CARDS_IN_A_READING),
  overallNote: z.string(),
  createdAt: stampSchema,
})

export type ReadingInProgress = z.infer<typeof readingInProgressSchema>
