import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { DateField, type DateFieldProps } from './date-field'
import { TextField, type TextFieldProps } from './text-field'

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  onChangeText?: (text: string) => void
}

type Unbound<Props> = Omit<
  Props,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
>

function useBinding<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
}: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return {
    ref: field.ref,
    value: field.value ?? '',
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    onChangeText: (text: string) => {
      field.onChange(text)
      onChangeText?.(text)
    },
  }
}

/** A TextField in a react-hook-form form. `reset`, `setValue` and `setFocus` reach it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>) {
  return (
    <TextField {...props} {...useBinding({ control, name, onChangeText })} />
  )
}

/** The form holds the typed text. `typedPeriod` or `typedDay` reads it in the form's schema. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<Values, Output> & Unbound<DateFieldProps>) {
  return (
    <DateField {...props} {...useBinding({ control, name, onChangeText })} />
  )
}
