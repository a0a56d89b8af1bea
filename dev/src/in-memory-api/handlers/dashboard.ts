import { findUnbilledDate, isBookingClosed, isInvoiceOverdue, isReportedPayment } from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { listRecords } from '../records'
import type { StoredBooking } from '../store'
import { listBookingRows } from './bookings'
import { listBilledInvoices } from './invoices'

const isUnbilled = (context: MemberContext, booking: StoredBooking): boolean => {
  const billedAmount = listBilledInvoices(context, booking.id).reduce((sum, { total }) => sum + total, 0)
  const unbilledDate = findUnbilledDate({ ...booking, billedAmount }, context.today)
  return unbilledDate !== null && unbilledDate <= context.today
}

export const dashboardHandlers: Handlers = {
  getDashboard: (context) => {
    const bookings = listBookingRows(context)
    const clients = listRecords(context, 'memberships').filter(({ role }) => role === 'client')
    return {
      pickupCount: bookings.filter(({ due }) => due === 'pickup').length,
      returnCount: bookings.filter(({ due }) => due === 'return').length,
      overdueInvoiceCount: listRecords(context, 'invoices').filter((invoice) =>
        isInvoiceOverdue(invoice, context.today),
      ).length,
      pendingDocumentCount: listRecords(context, 'documents').filter(({ status }) => status === 'pending').length,
      openIncidentCount: listRecords(context, 'incidents').filter(({ status }) => status !== 'closed').length,
      requestCount: bookings.filter(({ status }) => status === 'requested').length,
      pendingChangeCount: bookings.filter(({ hasPendingChange }) => hasPendingChange).length,
      submittedOnboardingCount: clients.filter(({ onboarding }) => onboarding === 'submitted').length,
      pendingTransferCount: listRecords(context, 'payments').filter(isReportedPayment).length,
      unbilledBookingCount: listRecords(context, 'bookings').filter(
        (booking) => isBookingClosed(booking) && isUnbilled(context, booking),
      ).length,
      // The fake stores no inspection schedule, deposit, credit note or item certificate.
      overdueInspectionCount: 0,
      unsettledDepositCount: 0,
      refundDueCount: 0,
      dueRequirementCount: 0,
      setup: {
        hasItem: listRecords(context, 'items').length > 0,
        hasClient: clients.length > 0,
        hasBooking: bookings.length > 0,
        hasTransferInstructions: context.business.transferInstructions !== '',
      },
    }
  },
}
