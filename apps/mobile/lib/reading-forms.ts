import {
  optionalNoteText,
  questionText,
  tidyText,
  typed,
} from '@tornleaf/schemas'
import { differenceBy, sortBy } from 'es-toolkit/array'
import { z } from 'zod'
import { type DateContext, typedDay } from './date-input'

/** Why typed text cannot be saved under a rule, if it cannot. */
export function problemWith(
  rule: z.ZodString,
  text: string,
): string | undefined {
  return typed(rule).safeParse(text).error?.issues[0]?.message
}

/** The form for a previous reading, as typed. An empty slot has an empty `cardId`. */
export const manualValuesSchema = z.object({
  id: z.string(),
  question: z.string(),
  readingDate: z.string(),
  positions: z.array(z.object({ cardId: z.string(), note: z.string() })),
  overallNote: z.string(),
})
export type ManualValues = z.infer<typeof manualValuesSchema>

export function manualRules(dates: DateContext) {
  return manualValuesSchema.extend({
    question: typed(questionText),
    readingDate: typedDay(dates),
    positions: z.array(
      z.object({
        cardId: z.string().min(1, 'Choose a card for this place.'),
        note: typed(optionalNoteText),
      }),
    ),
    overallNote: typed(optionalNoteText),
  })
}

/** The form for a saved reading, as typed. A position without a note has an empty one. */
const editValuesSchema = z.object({
  question: z.string(),
  notes: z.array(
    z.object({ id: z.string(), cardId: z.string(), text: z.string() }),
  ),
  overallNote: z.string(),
})
export type EditValues = z.infer<typeof editValuesSchema>

interface Editable extends Omit<EditValues, 'notes'> {
  cards: { id: string; notes: EditValues['notes'] }[]
}

export function editValuesOf(
  { question, cards, overallNote }: Editable,
  newId: () => string,
): EditValues {
  const notes = cards.flatMap((card) =>
    card.notes.length > 0
      ? card.notes.map(({ id, cardId, text }) => ({ id, cardId, text }))
      : { id: newId(), cardId: card.id, text: '' },
  )
  return { question, notes, overallNote }
}

export const readingEditDraftSchema = z.object({
  opened: editValuesSchema,
  values: editValuesSchema,
})
export type ReadingEditDraft = z.infer<typeof readingEditDraftSchema>

/** Lays what a draft had typed over the reading as it is now, so that no field opens on old text. */
export function resumeEdit(
  current: EditValues,
  draft: ReadingEditDraft | null | undefined,
): ReadingEditDraft {
  if (!draft) return { opened: current, values: current }
  const textOf = (field: 'question' | 'overallNote') =>
    (draft.values[field] === draft.opened[field] ? current : draft.values)[
      field
    ]
  const written = draft.values.notes.filter(
    ({ text }, index) => text !== draft.opened.notes[index]?.text,
  )
  const unstored = differenceBy(written, current.notes, ({ id }) => id)
  const others = current.notes.filter(
    ({ cardId, text }) =>
      text !== '' || !unstored.some((note) => note.cardId === cardId),
  )
  const notes = sortBy(
    [...others, ...unstored.map((note) => ({ ...note, text: '' }))],
    [({ cardId }) => current.notes.findIndex((note) => note.cardId === cardId)],
  )
  return {
    opened: { ...current, notes },
    values: {
      question: textOf('question'),
      notes: notes.map(
        (note) => written.find(({ id }) => id === note.id) ?? note,
      ),
      overallNote: textOf('overallNote'),
    },
  }
}

const drawRules = editValuesSchema.extend({
  notes: z.array(
    editValuesSchema.shape.notes.element.extend({
      text: typed(optionalNoteText),
    }),
  ),
})

export const EDIT_RULES: Record<
  'draw' | 'reading',
  z.ZodType<EditValues, EditValues>
> = {
  draw: drawRules,
  reading: drawRules.extend({
    question: typed(questionText),
    overallNote: typed(optionalNoteText),
  }),
}

export interface ReadingChanges {
  question?: string
  overallNote?: string
  notes: (EditValues['notes'][number] & { isNew: boolean })[]
}

/** Only what the user changed, so that Save cannot undo an edit that synced in meanwhile. */
export function changesIn({
  opened,
  values,
}: ReadingEditDraft): ReadingChanges {
  const ifChanged = (before: string, after: string) =>
    tidyText(after) === tidyText(before) ? undefined : tidyText(after)
  return {
    question: ifChanged(opened.question, values.question),
    overallNote: ifChanged(opened.overallNote, values.overallNote),
    notes: opened.notes.flatMap((note, index) => {
      const text = ifChanged(note.text, values.notes[index]?.text ?? note.text)
      return text === undefined ? [] : { ...note, text, isNew: !note.text }
    }),
  }
}
