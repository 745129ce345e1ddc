import '@/lib/dayjs-local-time'
import { parseISO } from 'date-fns/parseISO'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import DateTimePicker, {
  type DatePickerBaseProps,
} from 'react-native-ui-datepicker'
import { useDates } from '@/hooks/use-dates'
import { usePalette } from '@/hooks/use-palette'
import { localDay } from '@/lib/calendar'
import { putsMonthFirst } from '@/lib/date-wording'
import { FONTS, type Palette } from '@/lib/theme'
import { Dialog } from './dialog'
import { Icon } from './icon'

const SUNDAY = 0
const MONDAY = 1
const ARROWS = {
  IconPrev: <Icon as={ChevronLeft} />,
  IconNext: <Icon as={ChevronRight} />,
}

function stylesOf(palette: Palette): DatePickerBaseProps['styles'] {
  const label = {
    fontFamily: FONTS.sans,
    fontSize: 16,
    color: palette.foreground,
  }
  const heading = { ...label, fontFamily: FONTS.serif, fontSize: 17 }
  const target = {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
  } as const
  const chosen = { backgroundColor: palette.primary, borderRadius: 12 }
  const chosenLabel = { color: palette['primary-foreground'] }
  return {
    button_prev: target,
    button_next: target,
    month_selector: target,
    year_selector: target,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: {
      ...label,
      fontSize: 13,
      color: palette['muted-foreground'],
    },
    day_label: label,
    month_label: label,
    year_label: label,
    today: { borderWidth: 1, borderColor: palette.input, borderRadius: 12 },
    selected: chosen,
    selected_month: chosen,
    selected_year: chosen,
    selected_label: chosenLabel,
    selected_month_label: chosenLabel,
    selected_year_label: chosenLabel,
    disabled: { opacity: 0.35 },
  }
}

interface Props {
  visible: boolean
  title: string
  day: string | undefined
  onPick: (day: string) => void
  onClose: () => void
}

export function CalendarDialog({ day, onPick, ...dialog }: Props) {
  const palette = usePalette()
  const dates = useDates()
  return (
    <Dialog {...dialog}>
      <DateTimePicker
        mode="single"
        date={day && parseISO(day).getTime()}
        maxDate={dates.today()}
        firstDayOfWeek={putsMonthFirst(dates.locale) ? SUNDAY : MONDAY}
        components={ARROWS}
        style={{ marginHorizontal: -12 }}
        styles={stylesOf(palette)}
        onChange={({ date }) => {
          if (date) onPick(localDay(date.valueOf()))
        }}
      />
    </Dialog>
  )
}
