import { useCallback, useMemo, useState } from 'react'
import { type Note, type OpenNote, openNotesOf } from '@/data/notes'
import { useDraft } from './use-draft'
import { useServices } from './use-services'

/** The notes of one card that are being written or rewritten. */
export function useOpenNotes(cardId: string) {
  const { crypto, clock } = useServices()
  const draft = useDraft(useMemo(() => openNotesOf(cardId), [cardId]))
  // A draft that was waiting does not raise the keyboard.
  const [focusedId, setFocusedId] = useState<string>()
  const { change } = draft
  const all = draft.value ?? []

  const open = useCallback(
    (note: Note) => {
      setFocusedId(note.id)
      change((held) => [...without(held, note), { note, typed: note.text }])
    },
    [change],
  )

  return {
    draft,
    focusedId,
    fresh: all.find(({ note }) => note.text === ''),
    edited: all.filter(({ note }) => note.text !== ''),
    open,
    openFresh: () =>
      open({
        id: crypto.uuid(),
        cardId,
        text: '',
        source: 'free',
        createdAt: new Date(clock.now()).toISOString(),
      }),
    type: ({ id }: Note, typed: string) =>
      change(
        (held) =>
          held?.map((one) => (one.note.id === id ? { ...one, typed } : one)) ??
          null,
      ),
    close: (note: Note) =>
      change((held) => {
        const rest = without(held, note)
        return rest.length > 0 ? rest : null
      }),
  }
}

function without(held: OpenNote[] | null, { id }: Note): OpenNote[] {
  return held?.filter(({ note }) => note.id !== id) ?? []
}
