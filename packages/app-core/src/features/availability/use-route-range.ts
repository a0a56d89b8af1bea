import { dateSchema } from '@rentlark/contract'
import {
  addDays,
  countDays,
  getEarlierDate,
  getLaterDate,
  LIMITS,
  type DateRange,
  type IsoDate,
} from '@rentlark/domain'
import { useNavigation, type Filter } from '../..'

interface RouteRangeOptions {
  defaultRange: DateRange
  minDate?: IsoDate
  /** The most days from `start` to `end`. */
  maxDayCount: number
  labels: Record<keyof DateRange, string>
}

interface RouteRange extends DateRange {
  isDefault: boolean
  dateFilters: Filter[]
  /** Moves both dates, so that the range keeps its length. */
  moveStart: (start: IsoDate) => void
}

/** Keeps a date range in the route's query. An unreadable or excessive date becomes the nearest valid one. */
export const useRouteRange = ({
  defaultRange,
  minDate = LIMITS.minDate,
  maxDayCount,
  labels,
}: RouteRangeOptions): RouteRange => {
  const { query, updateQuery } = useNavigation()
  const readDate = (text: string | undefined, fallback: IsoDate, min: IsoDate, max: IsoDate): IsoDate =>
    getEarlierDate(getLaterDate(dateSchema.safeParse(text).data ?? fallback, min), max)

  const maxDate = addDays(LIMITS.maxDate, -1)
  const start = readDate(query.start, defaultRange.start, minDate, maxDate)
  const defaultEnd = addDays(start, countDays(defaultRange.start, defaultRange.end))
  const end = readDate(query.end, defaultEnd, start, getEarlierDate(addDays(start, maxDayCount), maxDate))

  const moveStart = (text: string): void => {
    const nextStart = readDate(text, defaultRange.start, minDate, maxDate)
    updateQuery({ start: nextStart, end: addDays(nextStart, countDays(start, end)) })
  }

  return {
    start,
    end,
    isDefault: start === defaultRange.start && end === defaultRange.end,
    dateFilters: [
      { name: 'start', type: 'date', label: labels.start, value: start, setValue: moveStart },
      {
        name: 'end',
        type: 'date',
        label: labels.end,
        value: end,
        setValue: (text) => updateQuery({ start, end: text || undefined }),
      },
    ],
    moveStart,
  }
}
