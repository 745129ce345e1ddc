import { useMemo } from 'react'
import { type Period, localDay } from '@/lib/calendar'
import { type MonthStyle, formatDay, formatPeriod } from '@/lib/date-wording'
import { useServices } from './use-services'

/** Dates as this device words them. It is also the context that typed dates are read in. */
export function useDates() {
  const services = useServices()
  return useMemo(() => {
    const locale = services.locale()
    const now = () => services.clock.now()
    return {
      locale,
      now,
      today: () => localDay(now()),
      formatPeriod: (period: Period) => formatPeriod(period, locale),
      formatDay: (day: string, style?: MonthStyle) =>
        formatDay(day, locale, style),
      formatDayOf: (stamp: string, style?: MonthStyle) =>
        formatDay(localDay(stamp), locale, style),
    }
  }, [services])
}
