import { TEXT_LIMITS, optionalNoteText } from '@tornleaf/schemas'
import { TextField, type TextFieldProps } from '@/components/ui/text-field'
import { problemWith } from '@/lib/reading-forms'

/** Says that a note is too long as soon as it is. */
export function NoteField({ error, ...field }: TextFieldProps) {
  return (
    <TextField
      multiline
      limit={TEXT_LIMITS.note}
      placeholder="Type or dictate"
      error={problemWith(optionalNoteText, field.value) ?? error}
      {...field}
    />
  )
}
