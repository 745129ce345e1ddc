import {
  CARDS_IN_A_READING,
  type ReadingInProgress,
  questionText,
  tidyText,
} from '@tornleaf/schemas'
import { z } from 'zod'
import { localDay } from '@/lib/calendar'
import { UserError } from '@/lib/errors'
import { problemWith } from '@/lib/reading-forms'
import { nextToTurn } from '@/lib/turning'
import {
  type DraftSlot,
  READING_IN_PROGRESS,
  putDraft,
  readDraft,
} from './drafts'
import { drawCardIds } from './draws'
import { addReading } from './reading-writes'
import { findRecord } from './record-reads'
import type { Storage } from './storage'

export const UNDEALT_QUESTION: DraftSlot<string> = {
  key: 'question',
  schema: z.string(),
}

/** Lays four cards face down. A reading already in progress is given back, never replaced. */
export async function dealReading(
  storage: Storage,
  question: string,
): Promise<ReadingInProgress> {
  const problem = problemWith(questionText, question)
  if (problem) throw new UserError(problem)
  const dealt = await drawCardIds(storage, CARDS_IN_A_READING)
  return storage.write(async ({ db, now }) => {
    const held = await readDraft(db, READING_IN_PROGRESS)
    if (held) return held
    const reading = {
      id: storage.crypto.uuid(),
      question: tidyText(question),
      readingDate: localDay(now),
      positions: dealt.map((cardId) => ({ cardId, revealed: false, note: '' })),
      overallNote: '',
      createdAt: new Date(now).toISOString(),
    }
    await putDraft(db, READING_IN_PROGRESS, reading)
    await putDraft(db, UNDEALT_QUESTION, null)
    return reading
  })
}

/** Turns the reading into records, and gives its id. A repeat stores nothing more. */
export function saveReadingInProgress(
  storage: Storage,
  reading: ReadingInProgress,
): Promise<string> {
  return storage.write(async (tx) => {
    if (nextToTurn(reading) !== null) {
      throw new UserError('Turn all four cards before you save.')
    }
    const saved = await findRecord(tx.db, { entity: 'reading', id: reading.id })
    if (saved && !(await readDraft(tx.db, READING_IN_PROGRESS))) return saved.id
    // A backup can bring back a reading that was saved since. Both are kept.
    const id = saved ? storage.crypto.uuid() : reading.id
    await addReading(storage, tx, { ...reading, id }, 'random')
    await putDraft(tx.db, READING_IN_PROGRESS, null)
    return id
  })
}
