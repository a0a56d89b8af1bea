import { changeDecisionSchema, type BookingDetail, type PendingChange } from '@rentlark/contract'
import { applyQuantities, areLinesEqual, areRangesEqual, isExtension, isStartFixed } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useApiQuery,
  useBusiness,
  useTranslation,
  type Action,
  type AmountRow,
  type Notice,
} from '../..'
import { createAgreedPriceNotice } from './agreed-price-notice'
import { useBookingPresenter } from './use-booking-presenter'
import { useObstacleNotices } from './use-obstacle-notices'
import { usePricePresenter } from './use-price-presenter'

interface ComparedField {
  label: string
  lines: string[]
}

export interface PendingChangeModel {
  title: string
  description: string
  /** The fields that differ: first as they are, then as requested. */
  columns: { title: string; fields: ComparedField[] }[]
  differenceRow: AmountRow
  notices: Notice[]
  actions: Action[]
}

type ComparedTerms = Pick<BookingDetail, 'start' | 'end' | 'items' | 'services' | 'subtotal'>

export const usePendingChange = (booking: BookingDetail, change: PendingChange): PendingChangeModel => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { describeLine, describeLength } = useBookingPresenter()
  const { getDifferenceRow } = usePricePresenter()
  const api = useApi()
  const bookingId = booking.id
  const { id: changeId, start, end, quantities } = change
  const items = applyQuantities(booking.items, quantities)
  const quoteRequest = { bookingId, start, end, items: items.map(({ itemId, qty }) => ({ itemId, qty })) }
  const quote = useApiQuery('quoteBooking', { body: quoteRequest }, { isTransient: true }).data
  // Before the start, the booking's own notices already name what the client lacks.
  const eligibility = isStartFixed(booking) && isExtension(booking, change) ? booking.eligibility : null
  const notices = useObstacleNotices({ conflicts: quote?.conflicts, eligibility }, booking.clientId)

  const listChangedFields = (terms: ComparedTerms): ComparedField[] =>
    compact([
      !areRangesEqual(booking, change) && {
        label: t('common.dates'),
        lines: [formatter.formatDateRange(terms), describeLength(terms)],
      },
      quantities && {
        label: t('common.quantity'),
        lines: terms.items.filter((item) => quantities.some(({ id }) => id === item.id)).map(describeLine),
      },
      !areLinesEqual(booking.services, change.services) && {
        label: t('navigation.services'),
        lines: terms.services.length > 0 ? terms.services.map(describeLine) : [t('bookings.change.noServices')],
      },
      { label: t('bookings.price.subtotal'), lines: [formatter.formatAmount(terms.subtotal)] },
    ])

  const managerActions: Action[] = [
    {
      label: t('bookings.change.approve'),
      icon: 'approve',
      variant: 'primary',
      disabledReason: isStartFixed(booking) && start !== booking.start ? t('errors.reasons.start_fixed') : null,
      perform: () => api.approveBookingChange({ bookingId, body: { changeId } }),
      successMessage: t('bookings.change.approved'),
    },
    {
      label: t('common.reject'),
      form: defineForm({
        title: t('bookings.change.reject'),
        submitLabel: t('bookings.change.reject'),
        schema: changeDecisionSchema,
        initialValues: { changeId, reason: '' },
        fields: {
          reason: {
            type: 'multiline',
            label: t('common.reason'),
            hint: t('bookings.change.reasonHint'),
            isOptional: true,
          },
        },
        submit: (body) => api.rejectBookingChange({ bookingId, body }),
        successMessage: t('bookings.change.rejected'),
      }),
    },
  ]
  const clientActions: Action[] = [
    { label: t('bookings.change.edit'), icon: 'edit', route: { name: 'changeBooking', bookingId } },
    {
      label: t('bookings.change.withdraw'),
      confirmation: { title: t('bookings.change.withdrawTitle'), message: t('bookings.change.withdrawMessage') },
      perform: () => api.withdrawBookingChange({ bookingId }),
      successMessage: t('bookings.change.withdrawn'),
    },
  ]

  return {
    title: t('bookings.change.title'),
    description: t('bookings.change.requestedAt', { time: formatter.formatDateTime(change.requestedAt) }),
    columns: [
      { title: t('bookings.change.current'), fields: listChangedFields(booking) },
      { title: t('bookings.change.requested'), fields: listChangedFields({ ...change, items }) },
    ],
    differenceRow: {
      ...getDifferenceRow(change.subtotal - booking.subtotal),
      description: booking.taxes.length > 0 && !booking.pricesIncludeTax ? t('pricing.tax.beforeTax') : undefined,
      isTotal: true,
    },
    notices: compact([...notices, isManager && createAgreedPriceNotice(t, booking, { start, end, items })]),
    actions: isManager ? managerActions : clientActions,
  }
}
