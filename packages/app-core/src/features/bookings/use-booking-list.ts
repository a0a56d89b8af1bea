import type { Booking } from '@rentlark/contract'
import { BOOKING_STATUSES } from '@rentlark/domain'
import {
  compact,
  createClientColumn,
  useBusiness,
  useList,
  useNavigation,
  useTranslation,
  type ListColumn,
  type ListDefinition,
  type ListModel,
} from '../..'
import { CLIENT_SOURCE } from '../clients'
import { useItemSource } from '../items'
import { getBookingRoute, useBookingPresenter } from './use-booking-presenter'

type BookingFilter = ListDefinition<'listBookings'>['filters'][number]

export const useBookingList = (): ListModel<Booking> => {
  const { t } = useTranslation()
  const { business, isManager, membership, formatter } = useBusiness()
  const { describeItems, describeLength, listBadges, getSummary, getCreateAction } = useBookingPresenter()
  const itemSource = useItemSource()
  const amountField = useNavigation().query.depositHeld ? 'depositBalance' : 'subtotal'

  return useList('listBookings', {
    title: t('navigation.bookings'),
    icon: 'bookings',
    emptyHint: t(`bookings.emptyHint.${membership.role}`),
    actions: [{ ...getCreateAction(), variant: 'primary' }],
    filters: compact<BookingFilter>([
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: BOOKING_STATUSES.map((value) => ({ value, label: t(`bookings.statuses.${value}`) })),
      },
      isManager && {
        name: 'due',
        type: 'single',
        label: t('bookings.filters.due'),
        options: (['pickup', 'return'] as const).map((value) => ({ value, label: t(`bookings.filters.${value}`) })),
      },
      isManager && { name: 'hasPendingChange', type: 'flag', label: t('bookings.changeRequested') },
      isManager && { name: 'unbilled', type: 'flag', label: t('invoices.unbilled') },
      isManager &&
        (business.hasDeposits || amountField === 'depositBalance') && {
          name: 'depositHeld',
          type: 'flag',
          label: t('deposits.held'),
        },
      business.inspectionIntervalDays !== null && {
        name: 'inspection',
        type: 'single',
        label: t('handovers.schedule.filter'),
        options: (['due', 'overdue'] as const).map((value) => ({ value, label: t(`handovers.schedule.${value}`) })),
      },
      isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
      { name: 'itemId', type: 'picker', label: t('common.item'), source: itemSource },
      { name: 'from', type: 'date', label: t('bookings.filters.from') },
      { name: 'to', type: 'date', label: t('bookings.filters.to') },
    ]),
    defaultSort: '-number',
    columns: compact<ListColumn<Booking>>([
      {
        key: 'number',
        label: t('bookings.number'),
        isSortable: true,
        getCell: (booking) => ({ text: `#${booking.number}`, route: getBookingRoute(booking) }),
      },
      isManager && createClientColumn(t),
      {
        key: 'item',
        label: t('common.item'),
        getCell: (booking) => ({
          text: describeItems(booking),
          route: booking.items.length > 1 ? getBookingRoute(booking) : { name: 'item', itemId: booking.itemId },
        }),
      },
      {
        key: 'start',
        label: t('bookings.start'),
        isSortable: true,
        getCell: ({ start }) => ({ text: formatter.formatDate(start) }),
      },
      {
        key: 'end',
        label: t('bookings.end'),
        isSortable: true,
        getCell: (booking) => ({ text: formatter.formatDate(booking.end), secondaryText: describeLength(booking) }),
      },
      { key: 'status', label: t('common.status'), getCell: (booking) => ({ badges: listBadges(booking) }) },
      {
        key: amountField,
        label: t(amountField === 'subtotal' ? 'bookings.price.subtotal' : 'deposits.title'),
        isSortable: amountField === 'subtotal',
        isNumeric: true,
        getCell: (booking) => ({ text: formatter.formatAmount(booking[amountField]) }),
      },
    ]),
    getSummary: (booking) => ({ ...getSummary(booking), trailingText: formatter.formatAmount(booking[amountField]) }),
  })
}
