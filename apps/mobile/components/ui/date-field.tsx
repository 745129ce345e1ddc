import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useDates } from '@/hooks/use-dates'
import { type DateRules, readDate } from '@/lib/date-input'
import { CalendarDialog } from './calendar-dialog'
import { IconButton } from './icon-button'
import { TextField, type TextFieldProps } from './text-field'

export interface DateFieldProps
  extends
    DateRules,
    Pick<
      TextFieldProps,
      'label' | 'value' | 'error' | 'placeholder' | 'className' | 'ref'
    > {
  onChangeText: (text: string) => void
  onBlur?: () => void
  /** For a range, which words both of its ends in one line. */
  hideReading?: boolean
}

/** Takes a typed day, month or year, or a day from the calendar. Its value is the text. */
export function DateField({
  wholeDays,
  allowFuture,
  hideReading,
  error,
  onBlur,
  ...field
}: DateFieldProps) {
  const dates = useDates()
  const [typing, setTyping] = useState(false)
  const [calendarOpen, setCalendarOpen] = useState(false)

  const text = field.value.trim()
  const { period, problem } = readDate(text, dates, { wholeDays, allowFuture })
  const reading = period && dates.formatPeriod(period)
  // A half-typed date is not wrong until the field is left.
  const ownError = typing || text === '' ? undefined : problem

  return (
    <>
      <TextField
        placeholder={wholeDays ? 'Day, month and year' : 'Day, month or year'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        error={error ?? ownError}
        hint={hideReading || reading === text ? undefined : reading}
        onFocus={() => setTyping(true)}
        onBlur={() => {
          setTyping(false)
          onBlur?.()
        }}
        accessory={
          <IconButton
            icon={Calendar}
            label={`Calendar for ${field.label}`}
            color="muted-foreground"
            size={18}
            className="-ml-3"
            onPress={() => {
              Keyboard.dismiss()
              setCalendarOpen(true)
            }}
          />
        }
        {...field}
      />
      <CalendarDialog
        visible={calendarOpen}
        title="Choose a day"
        day={period?.firstDay}
        onClose={() => setCalendarOpen(false)}
        onPick={(day) => {
          field.onChangeText(dates.formatDay(day))
          setCalendarOpen(false)
        }}
      />
    </>
  )
}
