import type { BookingDetail, EndpointInput } from '@rentlark/contract'
import {
  applyItemRevision,
  areTermsEqual,
  countDays,
  isBookingClosed,
  isStartFixed,
  type RenewalFailure,
} from '@rentlark/domain'
import { compact, useApi, useApiQuery, useBusiness, useTranslation, type Action, type Notice } from '../..'
import type { BookingRefusal } from './use-booking-actions'
import { useObstacleNotices } from './use-obstacle-notices'

/** The notices of the booking screen: what is late, what is awaited, and what stands in the way of the next status. */
export const useBookingNotices = (booking: BookingDetail, refusal: BookingRefusal | null): Notice[] => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const api = useApi()
  const { id: bookingId, status, start, end, changeRejection } = booking
  const isBeforePickup = !isStartFixed(booking)
  const quoteInput = isManager && isBeforePickup ? { body: { bookingId, start, end } } : null
  const quote = useApiQuery('quoteBooking', quoteInput, { isTransient: true })
  const currentQuote = quote.isPreviousData ? undefined : quote.data
  const isRefusalCurrent = refusal?.booking.status === status && areTermsEqual(refusal.booking, booking)
  const refusedConflicts = isRefusalCurrent ? refusal.error.details?.conflicts : undefined

  const createFix = (body: EndpointInput<'updateBooking', 'body'>): Omit<Action, 'label'> => ({
    confirmation: {
      title: t('bookings.conflict.fixTitle', { number: booking.number }),
      message: t('bookings.conflict.fixMessage', { clientName: booking.clientName }),
    },
    perform: () => api.updateBooking({ bookingId, body }),
    successMessage: t('bookings.form.saved'),
  })
  const obstacleNotices = useObstacleNotices(
    {
      // A refused Start can name conflicts that the quote does not, such as units that are still out.
      conflicts:
        status === 'requested'
          ? (currentQuote?.conflicts ?? refusedConflicts)
          : (refusedConflicts ?? currentQuote?.conflicts),
      isRefused: refusedConflicts !== undefined,
      unavailableItems: currentQuote?.unavailableItems,
      itemWarnings: currentQuote?.itemWarnings,
      eligibility: isBeforePickup ? booking.eligibility : null,
      documentWarnings: isBookingClosed(booking) ? [] : booking.documentWarnings,
    },
    booking.clientId,
    {
      moveDates: createFix,
      reviseItem: (revision) => createFix({ items: applyItemRevision(booking.items, revision) }),
    },
  )

  const { clientId, itemId } = booking
  const renewalActions: Record<RenewalFailure, Action> = {
    conflict: {
      label: t('navigation.availability'),
      route: { name: 'availability', query: { start: end, itemId: booking.items.length === 1 ? itemId : undefined } },
    },
    ineligible: { label: booking.clientName, route: { name: 'client', clientId } },
    limit: { label: t('bookings.add.manager'), route: { name: 'newBooking', query: { clientId, itemId, start: end } } },
  }

  return compact<Notice>([
    booking.isOverdue && {
      tone: 'danger',
      title: t('bookings.detail.overdueTitle', { count: countDays(end, business.today) }),
      lines: [t('bookings.detail.overdueHint', { date: formatter.formatDate(end) })],
      actions: [
        { label: t('bookings.detail.extend'), route: { name: isManager ? 'editBooking' : 'changeBooking', bookingId } },
      ],
    },
    isManager &&
      !isBookingClosed(booking) &&
      booking.renewalFailure && {
        tone: 'warning',
        title: t('pricing.billing.renewalFailed'),
        lines: [t(`notifications.types.booking_renewal_${booking.renewalFailure}.message`)],
        actions: [renewalActions[booking.renewalFailure]],
      },
    ...obstacleNotices,
    !isManager &&
      changeRejection && {
        tone: 'warning',
        title: t('bookings.change.rejectionTitle'),
        lines: compact([changeRejection.reason]),
      },
    !isManager &&
      status === 'requested' && {
        tone: 'info',
        title: t('bookings.detail.awaitingConfirmation', { businessName: business.name }),
        lines: [t('bookings.detail.awaitingConfirmationHint')],
      },
  ])
}
