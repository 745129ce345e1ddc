import { useState } from 'react'
import { UNSAVED_DRAW, type UnsavedDraw } from '@/data/draws'
import { useDrawOneCardMutation, useSaveDrawMutation } from '@/store/readings'
import { useAction } from './use-action'
import { useDraft } from './use-draft'

export function useOneCard() {
  const draft = useDraft(UNSAVED_DRAW)
  const [drawOneCard] = useDrawOneCardMutation()
  const [saveDraw] = useSaveDrawMutation()
  const [savedDraw, setSavedDraw] = useState<UnsavedDraw | null>(null)

  const draw = useAction(async () => {
    const drawn = await drawOneCard().unwrap()
    draft.change(() => drawn)
  })
  const save = useAction(async (drawn: UnsavedDraw) => {
    await saveDraw(drawn).unwrap()
    setSavedDraw(drawn)
  })

  return {
    draft,
    /** Undefined until the draft is read, and null before a draw. */
    drawn: savedDraw ?? draft.value,
    saved: savedDraw !== null,
    draw,
    save,
    write: (note: string) => {
      save.clearError()
      draft.change((drawn) => drawn && { ...drawn, note })
    },
    startOver: () => {
      save.clearError()
      setSavedDraw(null)
      draft.change(() => null)
    },
  }
}
