import type { BookingState } from './bookings'
import { addDays, getLaterDate, type IsoDate } from './dates'

export const MAX_INSPECTION_INTERVAL_DAYS = 730

interface InspectedBooking extends BookingState {
  pickupDate: IsoDate | null
  lastInspectionDate: IsoDate | null
}

/**
 * Returns the date of an active booking's next regular inspection: `intervalDays` after the pickup or the last
 * inspection. None is due from `end` on, when the return inspection takes its place.
 */
export const getInspectionDueDate = (booking: InspectedBooking, intervalDays: number | null): IsoDate | null => {
  if (booking.status !== 'active' || intervalDays === null) {
    return null
  }
  const pickupDate = booking.pickupDate ?? booking.start
  const dueDate = addDays(getLaterDate(pickupDate, booking.lastInspectionDate ?? pickupDate), intervalDays)
  return dueDate < booking.end ? dueDate : null
}
