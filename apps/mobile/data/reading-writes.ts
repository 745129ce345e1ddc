import { type ReadingMode, tidyText } from '@tornleaf/schemas'
import { parseISO } from 'date-fns/parseISO'
import { localDay } from '@/lib/calendar'
import { UserError } from '@/lib/errors'
import {
  type ManualValues,
  type ReadingChanges,
  type ReadingEditDraft,
  manualValuesSchema,
  readingEditDraftSchema,
} from '@/lib/reading-forms'
import type { Transaction } from './database'
import { type DraftSlot, putDraft } from './drafts'
import { editRecord, saveRecord } from './edits'
import { addNote } from './notes'
import { findRecord } from './record-reads'
import type { Storage } from './storage'

export const MANUAL_READING: DraftSlot<ManualValues> = {
  key: 'manual-reading',
  schema: manualValuesSchema,
}

export function editDraftOf(readingId: string): DraftSlot<ReadingEditDraft> {
  return { key: `reading-edit/${readingId}`, schema: readingEditDraftSchema }
}

interface NewReading {
  id: string
  question: string
  readingDate: string
  positions: { cardId: string; note: string }[]
  overallNote: string
}

export async function addReading(
  { crypto }: Storage,
  tx: Transaction,
  { id, question, readingDate, positions, overallNote }: NewReading,
  mode: ReadingMode,
): Promise<void> {
  const now = new Date(tx.now)
  await saveRecord(
    tx,
    { entity: 'reading', id },
    {
      question: tidyText(question),
      readingDate,
      mode,
      cardIds: positions.map(({ cardId }) => cardId),
      overallNote: tidyText(overallNote),
      createdAt: now.toISOString(),
      deleted: false,
    },
  )
  // Notes from an earlier day take their place in each card's history.
  const written =
    readingDate < localDay(now) ? parseISO(`${readingDate}T12:00`) : now
  for (const { cardId, note } of positions) {
    const text = tidyText(note)
    if (text === '') continue
    await addNote(tx, crypto.uuid(), {
      cardId,
      text,
      source: 'fourCard',
      readingId: id,
      createdAt: written.toISOString(),
    })
  }
}

/** A reading done with the physical cards. A repeat stores nothing more. */
export function saveManualReading(
  storage: Storage,
  reading: NewReading,
): Promise<void> {
  return storage.write(async (tx) => {
    if (reading.readingDate > localDay(tx.now)) {
      throw new UserError('The date of a reading cannot be in the future.')
    }
    await putDraft(tx.db, MANUAL_READING, null)
    if (await findRecord(tx.db, { entity: 'reading', id: reading.id })) return
    await addReading(storage, tx, reading, 'manual')
  })
}

interface ReadingEdit extends ReadingChanges {
  entity: 'reading' | 'draw'
  id: string
}

/** A note that was emptied is deleted. */
export function editReading(
  storage: Storage,
  { entity, id, notes, ...texts }: ReadingEdit,
): Promise<void> {
  const source = entity === 'draw' ? 'oneCard' : 'fourCard'
  return storage.write(async (tx) => {
    await editRecord(tx, { entity, id }, texts)
    for (const { id: noteId, cardId, text, isNew } of notes) {
      await (isNew
        ? addNote(tx, noteId, { cardId, text, source, readingId: id })
        : editRecord(
            tx,
            { entity: 'note', id: noteId },
            text === '' ? { deleted: true } : { text },
          ))
    }
    await putDraft(tx.db, editDraftOf(id), null)
  })
}
