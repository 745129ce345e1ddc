import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useEffect, useRef, useState } from 'react'
import {
  type CardDraft,
  type FormId,
  discardCardDraft,
  findOpenPicker,
  openCardDraft,
} from '@/store/card-drafts'
import { useOnLeave } from './use-on-leave'
import { useAppDispatch } from './use-store'

/** Null until it is read. Leaving the form drops it, so it outlives only an app that was ended. */
export function useCardDraft(formId: FormId): CardDraft | null {
  const dispatch = useAppDispatch()
  const [draft, setDraft] = useState<CardDraft | null>(null)

  useEffect(() => {
    void dispatch(openCardDraft(formId)).then(setDraft)
  }, [dispatch, formId])
  useOnLeave(
    useCallback(
      () => void dispatch(discardCardDraft(formId)),
      [dispatch, formId],
    ),
  )

  return draft
}

/** For the first screen: goes back to the form that was open when Android ended the app behind a picker. */
export function useReturnToInterruptedForm(): void {
  const dispatch = useAppDispatch()
  const router = useRouter()
  const looked = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (looked.current) return
      looked.current = true
      void dispatch(findOpenPicker()).then((picker) => {
        if (!picker) return
        router.push(
          picker.formId ? `/cards/${picker.formId}/edit` : '/cards/new',
        )
      })
    }, [dispatch, router]),
  )
}
