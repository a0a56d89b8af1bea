import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '@rentlark/domain'

/** The days of one item. */
export interface SelectableRow {
  itemId: string
  days: readonly { date: IsoDate; isFree: boolean }[]
}

export const includesDate = (range: DateRange | null, date: IsoDate): boolean =>
  range !== null && date >= range.start && date < range.end

/** Returns the booking dates that occupy both days and those between them. */
export const spanDays = (first: IsoDate, second: IsoDate): DateRange => ({
  start: getEarlierDate(first, second),
  end: addDays(getLaterDate(first, second), 1),
})

/** Shortens `range` to the run of free days around `anchor`. It can then end on the day that another booking starts. */
export const clampToFreeDays = (days: SelectableRow['days'], anchor: IsoDate, range: DateRange): DateRange =>
  days
    .filter(({ isFree }) => !isFree)
    .reduce(
      ({ start, end }, { date }) =>
        date < anchor
          ? { start: date < start ? start : addDays(date, 1), end }
          : { start, end: getEarlierDate(end, date) },
      range,
    )
