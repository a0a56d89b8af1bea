import type { BookingDetail } from '@rentlark/contract'
import { compact, useBusiness, type RelatedListModel } from '../..'
import { useDepositSection } from '../deposits'
import { useRelatedIncidents } from '../incidents'
import { useRelatedInspections } from '../inspections'
import { useBillingAction, useRelatedInvoices } from '../invoices'

/** The sections that other features add to a booking's screen. Those features import `bookings`, so this one is apart. */
export const useBookingRecords = (
  booking: BookingDetail,
): Record<'invoices' | 'deposit' | 'incidents' | 'inspections', RelatedListModel> => {
  const { isManager } = useBusiness()
  const parent = { bookingId: booking.id }
  const options = { canReport: booking.status !== 'requested' && booking.status !== 'cancelled' }
  const invoices = useRelatedInvoices(parent)
  return {
    invoices: {
      ...invoices,
      emptyHint: isManager ? invoices.emptyHint : undefined,
      actions: compact([useBillingAction(booking)]),
    },
    deposit: useDepositSection(booking),
    incidents: useRelatedIncidents(parent, options),
    inspections: useRelatedInspections(parent, options),
  }
}
