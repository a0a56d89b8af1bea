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
import { useNavigation } from '../..'

/** One date of a range. `onChange` expects a date from `minDate` to `maxDate`. */
export interface RangeInput {
  label: string
  value: IsoDate
  minDate: IsoDate
  maxDate: IsoDate
  onChange: (date: IsoDate) => void
}

interface RouteRangeOptions {
  defaultRange: DateRange
  minDate?: IsoDate
  /** The most days from `start` to `end`. */
  maxDayCount: number
  labels: Record<keyof DateRange, string>
}

interface RouteRange extends DateRange {
  isDefault: boolean
  dateInputs: RangeInput[]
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
  const maxEnd = getEarlierDate(addDays(start, maxDayCount), maxDate)
  const end = readDate(query.end, defaultEnd, start, maxEnd)

  const moveStart = (text: string): void => {
    const nextStart = readDate(text, defaultRange.start, minDate, maxDate)
    updateQuery({ start: nextStart, end: addDays(nextStart, countDays(start, end)) })
  }

  return {
    start,
    end,
    isDefault: start === defaultRange.start && end === defaultRange.end,
    dateInputs: [
      { label: labels.start, value: start, minDate, maxDate, onChange: moveStart },
      {
        label: labels.end,
        value: end,
        minDate: start,
        maxDate: maxEnd,
        onChange: (date) => updateQuery({ start, end: date }),
      },
    ],
    moveStart,
  }
}
