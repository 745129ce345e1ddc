import { zodResolver } from '@hookform/resolvers/zod'
import { cloneDeep } from 'es-toolkit/object'
import { useEffect, useEffectEvent } from 'react'
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form'
import type { z } from 'zod'
import { useAction } from './use-action'

interface Options<Values> {
  /** Read once, as the form opens. */
  defaultValues: DefaultValues<Values>
  rules: z.ZodType<Values, Values>
  /** Given the values as typed, at each change. */
  keep: (values: Values) => void
  onSave: (values: Values) => Promise<void>
}

/** A form that keeps a draft as it is filled in. */
export function useKeptForm<Values extends FieldValues>({
  defaultValues,
  rules,
  keep,
  onSave,
}: Options<Values>) {
  const { control, formState, handleSubmit, subscribe } = useForm<Values>({
    defaultValues,
    resolver: zodResolver(rules),
  })

  // A copy, since the form goes on changing its values in place.
  const onChange = useEffectEvent((values: Values) => keep(cloneDeep(values)))
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange(values),
      }),
    [subscribe],
  )

  return {
    control,
    invalid: Object.keys(formState.errors).length > 0,
    save: useAction(handleSubmit(onSave)),
  }
}
