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
  onFocus?: () => void
  onBlur?: () => void
  /** Half as wide, and without the line below, which the range gives both of its ends. */
  inRange?: boolean
}

/** Takes a typed day, month or year, or a day from the calendar. Its value is the text. */
export function DateField({
  wholeDays,
  allowFuture,
  inRange,
  error,
  onFocus,
  onBlur,
  ...field
}: DateFieldProps) {
  const dates = useDates()
  const [typing, setTyping] = useState(false)
  const [calendarOpen, setCalendarOpen] = useState(false)

  const text = field.value.trim()
  const { period, problem } = readDate(text, dates, { wholeDays, allowFuture })
  const reading = period && dates.formatPeriod(period)
  const expected = wholeDays ? 'Day, month and year' : 'Day, month or year'
  // A half-typed date is not wrong until the field is left.
  const ownError = typing || text === '' ? undefined : problem

  return (
    <>
      <TextField
        placeholder={expected}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        error={error ?? ownError}
        hint={
          text === '' || text === reading ? undefined : (reading ?? expected)
        }
        hideMessage={inRange}
        onFocus={() => {
          setTyping(true)
          onFocus?.()
        }}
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
          field.onChangeText(dates.formatDay(day, inRange ? 'short' : 'long'))
          setCalendarOpen(false)
        }}
      />
    </>
  )
}
