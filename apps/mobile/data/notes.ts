import { NOTE_SOURCES, type Payload, tidyText } from '@tornleaf/schemas'
import { and, count, desc, eq, like } from 'drizzle-orm'
import { z } from 'zod'
import type { Db, Transaction } from './database'
import { type DraftSlot, putDraft, readDraft } from './drafts'
import { editRecord, saveRecord } from './edits'
import { isLive } from './sql'
import type { Storage } from './storage'
import { drafts, notes } from './tables'

const noteSchema = z.object({
  id: z.string(),
  cardId: z.string(),
  text: z.string(),
  source: z.enum(NOTE_SOURCES),
  createdAt: z.string(),
})
export type Note = z.infer<typeof noteSchema>

/** A note as it was opened, which for a new one is empty, and what its field holds now. */
const openNoteSchema = z.object({ note: noteSchema, typed: z.string() })
export type OpenNote = z.infer<typeof openNoteSchema>

export function isChanged({ note, typed }: OpenNote): boolean {
  return tidyText(typed) !== note.text
}

// A field that was left as it was opened does not open again.
const openNotesSchema = z
  .array(openNoteSchema)
  .transform((open) => open.filter(isChanged))

const OPEN_NOTES = 'notes/'

export function openNotesOf(cardId: string): DraftSlot<OpenNote[]> {
  return { key: OPEN_NOTES + cardId, schema: openNotesSchema }
}

/** A note that was only opened has a copy in its card's draft, which must not outlive it. */
export async function dropUnchangedOpenNotes(db: Db): Promise<void> {
  const held = await db
    .select({ key: drafts.key })
    .from(drafts)
    .where(like(drafts.key, `${OPEN_NOTES}%`))
  for (const { key } of held) {
    const slot = { key, schema: openNotesSchema }
    const changed = await readDraft(db, slot)
    await putDraft(db, slot, changed?.length ? changed : null)
  }
}

export function selectNotes(db: Db) {
  const { id, cardId, text, source, createdAt } = notes
  return db.select({ id, cardId, text, source, createdAt }).from(notes)
}

/** A card's newest notes, and how many it has in all. */
export function findNotes(
  storage: Storage,
  { cardId, limit }: { cardId: string; limit: number },
): Promise<{ notes: Note[]; total: number }> {
  const onCard = and(eq(notes.cardId, cardId), isLive(notes))
  return storage.read(async (db) => {
    const newest = await selectNotes(db)
      .where(onCard)
      .orderBy(desc(notes.createdAt), desc(notes.id))
      .limit(limit)
    const [all] = await db.select({ total: count() }).from(notes).where(onCard)
    return { notes: newest, total: all?.total ?? 0 }
  })
}

type NewNote = Omit<Payload<'note'>, 'createdAt' | 'deleted'> & {
  createdAt?: string
}

export function addNote(tx: Transaction, id: string, note: NewNote) {
  return saveRecord(
    tx,
    { entity: 'note', id },
    { createdAt: new Date(tx.now).toISOString(), ...note, deleted: false },
  )
}

/** Adds a free note or rewrites any note, and drops its draft. */
export function saveNote(
  storage: Storage,
  { note, text }: { note: Note; text: string },
): Promise<void> {
  const { id, cardId } = note
  const slot = openNotesOf(cardId)
  return storage.write(async (tx) => {
    if (note.text === '') {
      await addNote(tx, id, { cardId, text, source: 'free', readingId: null })
    } else if (text !== note.text) {
      await editRecord(tx, { entity: 'note', id }, { text })
    }
    const stillOpen = (await readDraft(tx.db, slot))?.filter(
      (open) => open.note.id !== id,
    )
    await putDraft(tx.db, slot, stillOpen?.length ? stillOpen : null)
  })
}
