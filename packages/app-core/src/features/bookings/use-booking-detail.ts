import type { BookingDetail } from '@rentlark/contract'
import { BOOKING_STATUSES, isBookingClosed } from '@rentlark/domain'
import {
  compact,
  useApiQuery,
  useBusiness,
  useDownloadAction,
  useRouteParam,
  useTranslation,
  type Action,
  type AmountRow,
  type Badge,
  type DetailRow,
  type Notice,
  type QueryModel,
} from '../..'
import { useContactActions } from '../clients'
import { useBillingRows } from './use-billing-rows'
import { useBillingSchedule, type ScheduleModel } from '../pricing'
import { useBookingActions } from './use-booking-actions'
import { useBookingNotices } from './use-booking-notices'
import { useBookingPresenter } from './use-booking-presenter'
import { useItemFolding } from './use-item-folding'
import { usePricePresenter } from './use-price-presenter'

const STEP_STATUSES = BOOKING_STATUSES.filter((status) => status !== 'cancelled')

export interface BookingDetailModel {
  title: string
  badges: Badge[]
  actions: Action[]
  menuActions: Action[]
  cancelAction: Action | null
  notices: Notice[]
  /** Null for a cancelled booking. */
  stepper: { steps: string[]; activeIndex: number } | null
  rental: { title: string; rows: DetailRow[]; actions: Action[] }
  /** The client for a manager, and the business for a client. */
  contact: { title: string; rows: DetailRow[]; actions: Action[] }
  price: { title: string; rows: AmountRow[]; schedule: ScheduleModel | null; billingRows: AmountRow[] }
}

export const useBooking = (): QueryModel<BookingDetail> =>
  useApiQuery('getBooking', { bookingId: useRouteParam('bookingId') })

const useContact = ({
  clientId,
  clientName,
  clientPhone,
  clientEmail,
}: BookingDetail): BookingDetailModel['contact'] => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  const contact = isManager ? { name: clientName, phone: clientPhone, email: clientEmail, address: null } : business
  return {
    title: t(isManager ? 'common.client' : 'bookings.detail.contact'),
    rows: compact<DetailRow>([
      {
        label: t('common.personName'),
        text: contact.name,
        secondaryText: contact.address,
        route: isManager ? { name: 'client', clientId } : undefined,
      },
      contact.phone && { label: t('common.phone'), text: contact.phone },
      contact.email && { label: t('common.email'), text: contact.email },
    ]),
    actions: useContactActions(contact),
  }
}

const useRentalRows = (booking: BookingDetail, maxItemCount: number): DetailRow[] => {
  const { t } = useTranslation()
  const { formatDate, formatDateRange, formatTime } = useBusiness().formatter
  const { describeLine, describeLength } = useBookingPresenter()
  const { items, swaps, pickupTime, returnTime, pickupDate, returnDate, notes, internalNotes } = booking
  return compact<DetailRow>([
    { label: t('common.dates'), text: formatDateRange(booking), secondaryText: describeLength(booking) },
    pickupTime && { label: t('orders.times.pickup'), text: formatTime(pickupTime) },
    returnTime && { label: t('orders.times.return'), text: formatTime(returnTime) },
    ...items.slice(0, maxItemCount).map((item, index): DetailRow => ({
      label: items.length > 1 ? t('bookings.form.numberedItem', { number: index + 1 }) : t('common.item'),
      text: describeLine(item),
      secondaryText:
        item.swapDate && swaps.some(({ bookingItemId }) => bookingItemId === item.id)
          ? t('orders.swap.since', { date: formatDate(item.swapDate) })
          : null,
      route: { name: 'item', itemId: item.itemId },
    })),
    ...swaps.map((swap): DetailRow => ({
      label: t('orders.swap.swappedOut'),
      text: describeLine(swap),
      secondaryText: formatDateRange(swap),
      route: { name: 'item', itemId: swap.itemId },
    })),
    pickupDate && { label: t('bookings.detail.pickedUp'), text: formatDate(pickupDate) },
    booking.inspectionDueDate && { label: t('handovers.schedule.next'), text: formatDate(booking.inspectionDueDate) },
    returnDate && { label: t('bookings.detail.returned'), text: formatDate(returnDate) },
    notes && { label: t('common.notes'), text: notes },
    internalNotes && { label: t('bookings.form.internalNotes'), text: internalNotes },
  ])
}

export const useBookingDetail = (booking: BookingDetail): BookingDetailModel => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { listBadges, getReportAction, getSwapAction } = useBookingPresenter()
  const { listPriceRows } = usePricePresenter()
  const { getSchedule, listBillingRows } = useBillingSchedule()
  const { getNextAction, getCancelAction, refusal } = useBookingActions()
  const { maxItemCount, actions: foldingActions } = useItemFolding(booking.items.length)
  const createDownloadAction = useDownloadAction()
  const { id: bookingId, status, pendingChange } = booking
  const nextAction = getNextAction(booking)

  return {
    title: t('bookings.title', { number: booking.number }),
    badges: listBadges(booking),
    actions: compact<Action>([
      isManager && { label: t('common.edit'), icon: 'edit', route: { name: 'editBooking', bookingId } },
      // While a change is pending, its approval is the main action.
      nextAction && { ...nextAction, variant: pendingChange ? undefined : 'primary' },
      !isManager && status === 'active' && getReportAction(booking),
      !isManager &&
        !isBookingClosed(booking) &&
        !pendingChange && {
          label: t('bookings.change.request'),
          variant: 'primary',
          route: { name: 'changeBooking', bookingId },
        },
    ]),
    menuActions: compact<Action>([
      isManager &&
        status !== 'cancelled' &&
        createDownloadAction(
          'getPackingListPdf',
          { bookingId },
          {
            label: t('pdf.packingList.title'),
            title: `${t('pdf.packingList.title')} ${booking.number}`,
            icon: 'print',
          },
        ),
      isManager && !isBookingClosed(booking) && getSwapAction(booking),
      isManager && {
        label: t('orders.duplicate.action'),
        icon: 'copy',
        route: { name: 'newBooking', query: { duplicateOf: bookingId } },
      },
    ]),
    cancelAction: getCancelAction(booking),
    notices: useBookingNotices(booking, refusal),
    stepper:
      status === 'cancelled'
        ? null
        : {
            steps: STEP_STATUSES.map((step) => t(`bookings.statuses.${step}`)),
            activeIndex: status === 'completed' ? STEP_STATUSES.length : STEP_STATUSES.indexOf(status),
          },
    rental: {
      title: t('bookings.detail.rental'),
      rows: [...useRentalRows(booking, maxItemCount), ...listBillingRows(booking)],
      actions: foldingActions,
    },
    contact: useContact(booking),
    price: {
      title: t('bookings.price.title'),
      rows: listPriceRows({ ...booking, maxItemCount }),
      schedule: getSchedule(booking.periodGroups),
      billingRows: useBillingRows(booking),
    },
  }
}
