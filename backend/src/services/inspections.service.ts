import { addDays, type IsoDate } from '@rentlark/domain'
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookings } from '../models/bookings.model'
import { inspections } from '../models/inspections.model'
import { selectReportNames } from './booking-reports.service'
import { getLocalDate } from './time-zones.service'

export const INSPECTION_SOURCE = {
  table: inspections,
  columns: { ...getTableColumns(inspections), ...selectReportNames(inspections) },
}

/** The expression of `bookings_inspection_index`. */
const INTERVAL_START = sql`greatest(coalesce(${bookings.pickupDate}, ${bookings.start}), ${bookings.lastInspectionDate})`

/** `getInspectionDueDate` in SQL. */
export const selectInspectionDueDate = (intervalDays: number): SQL<IsoDate> =>
  sql`${INTERVAL_START} + ${intervalDays}::integer`

/** Matches the bookings whose regular inspection is due on `date` or earlier. */
export const matchDueInspections = (intervalDays: number | null, date: IsoDate): SQL =>
  intervalDays === null
    ? sql`false`
    : sql`${bookings.status} = 'active'
        and ${INTERVAL_START} <= ${addDays(date, -intervalDays)}
        and ${selectInspectionDueDate(intervalDays)} < ${bookings.end}`

/** An inspection is `due` from its date, and `overdue` from the day after. An undefined `state` gives no condition. */
export const matchInspectionState = (
  { business, today }: BusinessContext,
  state: 'due' | 'overdue' | undefined,
): SQL | undefined =>
  state && matchDueInspections(business.inspectionIntervalDays, state === 'due' ? today : addDays(today, -1))

/** Starts a booking's next interval on the date of the capture time `at`, unless it has a later inspection. */
export const restartInspectionInterval = async (
  { db, business, now }: BusinessContext,
  bookingId: string,
  at: number,
): Promise<void> => {
  const date = getLocalDate(Math.min(at, now), business.timeZone)
  await db
    .update(bookings)
    .set({ lastInspectionDate: sql`greatest(${bookings.lastInspectionDate}, ${date})` })
    .where(eq(bookings.id, bookingId))
}
