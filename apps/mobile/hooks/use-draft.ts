import { useCallback, useEffect, useRef, useState } from 'react'
import type { DraftSlot } from '@/data/drafts'
import { explain } from '@/lib/errors'
import {
  type DraftChange,
  changeDraft,
  loadDraft,
  selectDraft,
} from '@/store/drafts'
import { useAppDispatch, useAppSelector } from './use-store'

export interface Draft<T> {
  /** Undefined until it is read, and null when there is none. */
  value: T | null | undefined
  readError: unknown
  retry: () => void
  /** Set while the device lacks the latest change. */
  warning: string | null
  change: (change: DraftChange<T>) => void
  /** Drops the draft as its screen leaves. The screen holds still, and late keystrokes are ignored. */
  close: () => void
}

/** Unsaved writing, stored as it is typed. `slot` must stay the same while it is mounted. */
export function useDraft<T>(slot: DraftSlot<T>): Draft<T> {
  const dispatch = useAppDispatch()
  const current = useAppSelector((state) => selectDraft(state, slot))
  const [read, setRead] = useState<{ done: boolean; error?: unknown }>()
  const [warning, setWarning] = useState<string | null>(null)
  const [lastShown, setLastShown] = useState<T | null>(null)
  const closed = useRef(false)

  // Read at each opening, since a restore may have filled the slot.
  const load = useCallback(() => {
    dispatch(loadDraft(slot)).then(
      () => setRead({ done: true }),
      (error: unknown) => setRead({ done: false, error }),
    )
  }, [dispatch, slot])
  useEffect(load, [load])

  const change = useCallback(
    (next: DraftChange<T>) => {
      if (closed.current) return
      dispatch(changeDraft(slot, next)).then(
        () => setWarning(null),
        (error: unknown) =>
          setWarning(
            `What you have written is only on this screen so far. ${explain(error)}`,
          ),
      )
    },
    [dispatch, slot],
  )

  return {
    value: read?.done ? (lastShown ?? current) : undefined,
    readError: read?.error,
    retry: load,
    warning,
    change,
    close() {
      setLastShown(current)
      change(() => null)
      closed.current = true
    },
  }
}
