import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import {
  type CardDetails,
  cardFormSchema,
  changedFields,
  formValuesOf,
} from '@/lib/card-form'
import { type CardDraft, type FormId, keepTyped } from '@/store/card-drafts'
import { useDates } from './use-dates'
import { useAppDispatch } from './use-store'

/** `opened` must stay the same for as long as the form is open. */
export function useCardForm(
  formId: FormId,
  opened: CardDetails,
  { typed }: CardDraft,
) {
  const dispatch = useAppDispatch()
  const dates = useDates()
  const schema = useMemo(() => cardFormSchema(opened, dates), [opened, dates])
  const untouched = useMemo(
    () => formValuesOf(opened, dates.locale),
    [opened, dates],
  )
  const form = useForm({
    defaultValues: { ...untouched, ...typed },
    resolver: zodResolver(schema),
  })
  const { control, subscribe } = form

  const changed = useWatch({
    control,
    compute: (values) =>
      Object.keys(changedFields(untouched, values)).length > 0,
  })

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void dispatch(keepTyped(formId, changedFields(untouched, values))),
      }),
    [dispatch, formId, subscribe, untouched],
  )

  /**
   * The card as typed, or null after showing what is wrong. Unlike `handleSubmit`
   * it is synchronous, so the form can be cleared before the next key arrives.
   */
  function readDetails(): CardDetails | null {
    const { data = null } = schema.safeParse(form.getValues())
    if (!data) void form.handleSubmit(() => undefined)()
    return data
  }

  return {
    ...form,
    changed,
    readDetails,
  }
}

export type CardForm = ReturnType<typeof useCardForm>
