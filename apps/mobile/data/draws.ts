import { tidyText } from '@tornleaf/schemas'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'
import { localDay } from '@/lib/calendar'
import { WHOLE_DECK } from '@/lib/card-filter'
import { drawDistinct } from '@/lib/draws'
import { UserError } from '@/lib/errors'
import { countOf } from '@/lib/wording'
import { findCardIds } from './card-search'
import { type DraftSlot, putDraft } from './drafts'
import { saveRecord } from './edits'
import { addNote } from './notes'
import { findRecord } from './record-reads'
import type { Storage } from './storage'
import { notes } from './tables'

const unsavedDrawSchema = z.object({
  id: z.string(),
  cardId: z.string(),
  drawnAt: z.string(),
  drawnOn: z.string(),
  note: z.string(),
})
export type UnsavedDraw = z.infer<typeof unsavedDrawSchema>

/** A draw that nothing was written on is not taken up again. */
export const UNSAVED_DRAW: DraftSlot<UnsavedDraw | null> = {
  key: 'one-card',
  schema: unsavedDrawSchema.transform((draw) =>
    tidyText(draw.note) ? draw : null,
  ),
}

/** Distinct cards, each card in the deck as likely as any other in every place. */
export async function drawCardIds(
  storage: Storage,
  count: number,
): Promise<string[]> {
  const deck = await findCardIds(storage, WHOLE_DECK)
  if (deck.length < count) {
    throw new UserError(`Add at least ${countOf(count, 'card')} to your deck.`)
  }
  return drawDistinct(deck, count, storage.crypto)
}

export async function drawOneCard(storage: Storage): Promise<UnsavedDraw> {
  const [cardId = ''] = await drawCardIds(storage, 1)
  const now = storage.clock.now()
  return {
    id: storage.crypto.uuid(),
    cardId,
    drawnAt: new Date(now).toISOString(),
    drawnOn: localDay(now),
    note: '',
  }
}

/** Stores the draw and its note, if it has one. A repeat stores nothing more. */
export function saveDraw(
  storage: Storage,
  { id, note, ...draw }: UnsavedDraw,
): Promise<void> {
  const name = { entity: 'draw', id } as const
  const text = tidyText(note)
  return storage.write(async (tx) => {
    await putDraft(tx.db, UNSAVED_DRAW, null)
    if (!(await findRecord(tx.db, name)))
      await saveRecord(tx, name, { ...draw, deleted: false })
    // A word dictated as Save is tapped leaves a draft of a saved draw, which can be written on.
    const sameNote = and(eq(notes.readingId, id), eq(notes.text, text))
    if (text === '' || (await tx.db.$count(notes, sameNote)) > 0) return
    await addNote(tx, storage.crypto.uuid(), {
      cardId: draw.cardId,
      text,
      source: 'oneCard',
      readingId: id,
    })
  })
}
