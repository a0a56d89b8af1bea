import { ApiError, bookingCompletionSchema, type Booking } from '@rentlark/contract'
import {
  BOOKING_TRANSITIONS,
  calculateSubtotal,
  canTransition,
  countDays,
  getShortenedEnd,
  isCancellationTooLate,
  type BookingAction,
} from '@rentlark/domain'
import { useState } from 'react'
import { defineForm, useApi, useBusiness, useTranslation, type Action, type AnyFormDefinition } from '../..'
import { useItemWarnings } from '../item-compliance/use-item-warnings'
import { useBookingPresenter } from './use-booking-presenter'

/** The last status action that the server refused. */
export interface BookingRefusal {
  booking: Booking
  error: ApiError
}

export interface BookingActions {
  /** Returns Confirm, Start or Complete; null for a client and for a closed booking. */
  getNextAction: (booking: Booking) => Action | null
  getCancelAction: (booking: Booking) => Action | null
  refusal: BookingRefusal | null
}

const ACTION_ICONS = { confirm: 'approve', start: 'pickup', complete: 'return', cancel: 'cancel' } as const

export const useBookingActions = (): BookingActions => {
  const { t } = useTranslation()
  const { business, membership, isManager, formatter } = useBusiness()
  const { describeLength } = useBookingPresenter()
  const { loadWarning } = useItemWarnings()
  const api = useApi()
  const [refusal, setRefusal] = useState<BookingRefusal | null>(null)
  const { formatAmount, formatDate } = formatter

  const createAction = (booking: Booking, action: BookingAction): Action => ({
    label: t(`bookings.actions.${action}`),
    icon: ACTION_ICONS[action],
    successMessage: t(`bookings.actions.done.${action}`),
    loadWarning: action === 'confirm' || action === 'start' ? () => loadWarning(booking, action) : undefined,
    perform: async () => {
      setRefusal(null)
      await api[`${action}Booking`]({ bookingId: booking.id }).catch((error: unknown) => {
        setRefusal(error instanceof ApiError ? { booking, error } : null)
        throw error
      })
    },
  })

  const describeBookedEnd = ({ number, end }: Booking): string =>
    t('bookings.actions.earlyReturnMessage', { number, date: formatDate(end) })

  const defineEarlyReturnForm = (booking: Booking, shortenedEnd: string): AnyFormDefinition => {
    const describePeriod = (terms: Booking): string =>
      `${describeLength(terms)} · ${formatAmount(calculateSubtotal(terms))}`
    return defineForm({
      title: t('bookings.actions.earlyReturnTitle'),
      description: describeBookedEnd(booking),
      submitLabel: t('bookings.actions.complete'),
      schema: bookingCompletionSchema,
      initialValues: { end: booking.end },
      fields: {
        end: {
          type: 'choice',
          label: t('bookings.actions.earlyReturnChoice'),
          options: [
            { value: booking.end, label: t('bookings.actions.keepEnd'), description: describePeriod(booking) },
            {
              value: shortenedEnd,
              label: t('bookings.actions.shortenEnd'),
              description: describePeriod({ ...booking, end: shortenedEnd }),
            },
          ],
        },
      },
      toInput: ({ end }) => ({ shortenEnd: end === shortenedEnd }),
      submit: (body) => api.completeBooking({ bookingId: booking.id, body }),
      successMessage: t('bookings.actions.done.complete'),
    })
  }

  const getStartAction = (booking: Booking): Action => ({
    ...createAction(booking, 'start'),
    ...(booking.start > business.today && {
      confirmation: {
        title: t('bookings.actions.earlyStartTitle'),
        message: t('bookings.actions.earlyStartMessage', { date: formatDate(booking.start) }),
      },
    }),
  })

  const getCompleteAction = (booking: Booking): Action => {
    const action = createAction(booking, 'complete')
    const shortenedEnd = getShortenedEnd(booking, business.today)
    if (shortenedEnd && calculateSubtotal({ ...booking, end: shortenedEnd }) !== booking.subtotal) {
      return { label: action.label, icon: action.icon, form: defineEarlyReturnForm(booking, shortenedEnd) }
    }
    if (shortenedEnd) {
      return {
        ...action,
        confirmation: { title: t('bookings.actions.earlyReturnTitle'), message: describeBookedEnd(booking) },
      }
    }
    return {
      ...action,
      ...(booking.isOverdue && {
        confirmation: {
          title: t('bookings.actions.lateReturnTitle', { count: countDays(booking.end, business.today) }),
          message: t('bookings.actions.lateReturnMessage', { price: formatAmount(booking.subtotal) }),
        },
      }),
    }
  }

  const getNextAction = (booking: Booking): Action | null => {
    switch (isManager && booking.status) {
      case 'requested':
        return createAction(booking, 'confirm')
      case 'confirmed':
        return getStartAction(booking)
      case 'active':
        return getCompleteAction(booking)
      default:
        return null
    }
  }

  const getCancelAction = (booking: Booking): Action | null => {
    if (!canTransition(BOOKING_TRANSITIONS, booking.status, 'cancel')) {
      return null
    }
    const isTooLate = isCancellationTooLate(booking, membership.role, business.today)
    return {
      ...createAction(booking, 'cancel'),
      variant: 'destructive',
      disabledReason: isTooLate ? t('errors.reasons.cancellation_too_late') : null,
      confirmation: {
        title: t('bookings.actions.cancelTitle', { number: booking.number }),
        message: t('bookings.actions.cancelMessage'),
        cancelLabel: t('bookings.actions.keep'),
      },
    }
  }

  return { getNextAction, getCancelAction, refusal }
}
