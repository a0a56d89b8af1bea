import type { Booking, Route } from '@rentlark/contract'
import { countRentalDays, type BookingStatus, type DateRange, type HandoverKind } from '@rentlark/domain'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type Action, type Badge, type RecordSummary, type Tone } from '../..'

export const BOOKING_STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'info',
  active: 'accent',
  completed: 'success',
  cancelled: 'neutral',
}

export const getBookingRoute = ({ id }: Pick<Booking, 'id'>): Route => ({ name: 'booking', bookingId: id })

export const getHandoverRoute = ({ id }: Pick<Booking, 'id'>, kind: HandoverKind): Route => ({
  name: `${kind}Booking`,
  bookingId: id,
})

export interface BookingPresenter {
  /** Returns "Transit van · AB12 CDE", or "120 × Chair". */
  describeLine: (line: { name: string; qty: number; identifier?: string | null }) => string
  /** Names the first item, and counts the others. */
  describeItems: (booking: Booking) => string
  describeLength: (range: DateRange) => string
  listBadges: (booking: Booking) => Badge[]
  /** The badges of `listBadges` that call for attention. */
  listAlertBadges: (booking: Booking) => Badge[]
  getSummary: (booking: Booking, options?: { hasClientName?: boolean }) => RecordSummary
  /** Returns the action that opens the booking form, filled in with `presets`. */
  getCreateAction: (presets?: Route['query']) => Action
  getReportAction: (booking: Booking) => Action
  getSwapAction: (booking: Booking, itemId?: string) => Action
}

export const useBookingPresenter = (): BookingPresenter => {
  const { t } = useTranslation()
  const { business, membership, isManager, formatter } = useBusiness()

  return useMemo(() => {
    const describeLine: BookingPresenter['describeLine'] = ({ name, qty, identifier }) =>
      compact([
        qty === 1 ? name : t('bookings.quantityOf', { name, qty: formatter.formatNumber(qty) }),
        identifier,
      ]).join(' · ')

    const describeItems = ({ items: [firstItem, ...otherItems] }: Booking): string => {
      const name = firstItem ? describeLine(firstItem) : ''
      return otherItems.length > 0 ? t('bookings.moreItems', { name, count: otherItems.length }) : name
    }

    const listAlertBadges = ({ status, start, isOverdue, pendingChange, inspectionDueDate }: Booking): Badge[] =>
      compact<Badge>([
        isOverdue && { label: t('bookings.overdue'), tone: 'danger' },
        status === 'confirmed' && start < business.today && { label: t('bookings.latePickup'), tone: 'warning' },
        inspectionDueDate &&
          inspectionDueDate < business.today && { label: t('handovers.schedule.overdue'), tone: 'warning' },
        pendingChange && { label: t('bookings.changeRequested'), tone: 'warning' },
      ])

    const listBadges = (booking: Booking): Badge[] => [
      { label: t(`bookings.statuses.${booking.status}`), tone: BOOKING_STATUS_TONES[booking.status] },
      ...listAlertBadges(booking),
    ]

    return {
      describeLine,
      describeItems,
      describeLength: (range) => t('common.dayCount', { count: countRentalDays(range) }),
      listBadges,
      listAlertBadges,
      getSummary: (booking, { hasClientName = isManager } = {}) => ({
        key: booking.id,
        title: hasClientName ? booking.clientName : describeItems(booking),
        lines: compact([
          hasClientName && describeItems(booking),
          `#${booking.number} · ${formatter.formatDateRange(booking)}`,
        ]),
        trailingText: formatter.formatAmount(booking.subtotal),
        badges: listBadges(booking),
        route: getBookingRoute(booking),
      }),
      getCreateAction: (presets) => ({
        label: t(`bookings.add.${membership.role}`),
        icon: 'add',
        route: { name: 'newBooking', query: presets },
      }),
      getSwapAction: ({ id }, itemId) => ({
        label: t('orders.swap.action'),
        icon: 'swap',
        route: { name: 'swapItem', bookingId: id, query: { itemId } },
      }),
      getReportAction: ({ id }) => ({
        label: t('incidents.report'),
        route: { name: 'newIncident', query: { bookingId: id } },
      }),
    }
  }, [business.today, formatter, isManager, membership.role, t])
}
