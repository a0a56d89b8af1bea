import { dateSchema, type Item } from '@rentlark/contract'
import { addDays, getFirstWeekday, getLaterDate, getMonthStart, listDates, type IsoDate } from '@rentlark/domain'
import { useState } from 'react'
import { compact, useApiQuery, useBusiness, useNavigation, useTranslation, type QueryModel } from '../..'
import { includesDate } from './day-selection'
import { useCalendarLabels, type CalendarDay, type PeriodNavigation } from './use-calendar-labels'
import type { DaySelectionModel } from './use-day-selection'

const WEEK_DAY_COUNT = 7
const MAX_MONTH_DAY_COUNT = 31

export interface ItemCalendarDay extends CalendarDay {
  isFree: boolean
  isBooked: boolean
  isSelected: boolean
  /** The free count of a stocked item. */
  text: string | null
}

export interface ItemCalendarModel {
  title: string
  period: PeriodNavigation
  /** From the locale's first day of the week. */
  weekdays: string[]
  /** The count of empty cells before the first day of the month. */
  leadingDayCount: number
  /** While `query` loads, no day is free or booked. */
  days: ItemCalendarDay[]
  query: QueryModel<unknown>
  hint: string
  pressDay: (date: IsoDate) => void
  extendSelection: (date: IsoDate) => void
}

/** One month of an item's free and booked days from today on, without any detail of the bookings. */
export const useItemCalendar = (
  { id: itemId, stockQuantity }: Item,
  selection: DaySelectionModel,
): ItemCalendarModel => {
  const { t, locale } = useTranslation()
  const {
    business: { today },
    formatter,
  } = useBusiness()
  const describeDay = useCalendarLabels()
  const routeStart = dateSchema.safeParse(useNavigation().query.start).data
  const [start, setStart] = useState(getMonthStart(getLaterDate(routeStart ?? today, today)))
  const end = getMonthStart(addDays(start, MAX_MONTH_DAY_COUNT))
  const query = useApiQuery('listAvailability', { query: { itemId, start, end } })

  const days = listDates({ start, end }).map((date, index) => {
    const day = describeDay(date)
    const quantity = date < today ? undefined : query.data?.data[0]?.days[index]?.availableQuantity
    const text = quantity && stockQuantity > 1 ? formatter.formatNumber(quantity) : null
    const stateLabel =
      quantity !== undefined && t(quantity > 0 ? 'availability.states.free' : 'availability.states.booked')
    return {
      ...day,
      label: compact([day.label, stateLabel, text]).join(t('common.separators.clause')),
      isFree: Boolean(quantity),
      isBooked: quantity === 0,
      text,
    }
  })
  const row = { itemId, days }
  const leadingDayCount = (new Date(start).getUTCDay() + WEEK_DAY_COUNT - getFirstWeekday(locale)) % WEEK_DAY_COUNT

  return {
    title: t('navigation.availability'),
    period: {
      label: describeDay(start).month,
      showPrevious: start > today ? () => setStart(getMonthStart(addDays(start, -1))) : undefined,
      showNext: () => setStart(end),
    },
    weekdays: Array.from(
      { length: WEEK_DAY_COUNT },
      (_, index) => describeDay(addDays(start, index - leadingDayCount)).weekday,
    ),
    leadingDayCount,
    days: days.map((day) => ({ ...day, isSelected: includesDate(selection.getSelectedRange(row), day.date) })),
    query,
    hint: t(stockQuantity > 1 ? 'availability.stockCalendarHint' : 'availability.calendarHint'),
    pressDay: (date) => selection.pressDay(row, date),
    extendSelection: (date) => selection.extendSelection(row, date),
  }
}
