import type { IsoDate } from '@rentlark/domain'
import { useMemo } from 'react'
import { useBusiness, useTranslation } from '../..'

export interface CalendarDay {
  date: IsoDate
  /** The full date, for screen readers. */
  label: string
  weekday: string
  dayOfMonth: number
  month: string
  isToday: boolean
  isWeekend: boolean
}

/** The controls that move a timeline or a calendar through time. An undefined handler disables its button. */
export interface PeriodNavigation {
  label: string
  showPrevious: (() => void) | undefined
  showNext: () => void
  showToday?: () => void
}

/** Returns a function that describes a date as a column or a cell of a calendar. */
export const useCalendarLabels = (): ((date: IsoDate) => CalendarDay) => {
  const { locale } = useTranslation()
  const { business, formatter } = useBusiness()
  const { today } = business

  return useMemo(() => {
    // The Date constructor reads an IsoDate as UTC midnight.
    const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' })
    const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' })
    return (date) => {
      const midnight = new Date(date)
      const weekday = weekdayFormat.format(midnight)
      return {
        date,
        label: `${weekday} ${formatter.formatDate(date)}`,
        weekday,
        dayOfMonth: midnight.getUTCDate(),
        month: monthFormat.format(midnight),
        isToday: date === today,
        isWeekend: [0, 6].includes(midnight.getUTCDay()),
      }
    }
  }, [formatter, locale, today])
}
