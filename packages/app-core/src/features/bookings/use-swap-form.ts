import { itemSwapInputSchema, type Booking, type BookingItem } from '@rentlark/contract'
import { addDays, getEarlierDate, getPlannedRange, LIMITS, type DateRange } from '@rentlark/domain'
import { compact, useApi, useAppForm, useBusiness, useNavigation, useTranslation, type OptionSource } from '../..'
import { useItemLabels, useItemSource } from '../items'
import { getBookingRoute, useBookingPresenter } from './use-booking-presenter'
import { useRefusalNotices, type ReservationFormModel } from './use-refusal-notices'

/** Returns the source of the items that have a line's quantity free over `range`, those of its category first. */
const useReplacementSource = (booking: Booking, { start, end }: DateRange): ((line: BookingItem) => OptionSource) => {
  const { t } = useTranslation()
  const { formatDateRange } = useBusiness().formatter
  const { loadOption } = useItemSource()
  const { getIdentifier } = useItemLabels()
  const range = { start, end: getEarlierDate(end, addDays(start, LIMITS.availabilityDayCount)) }

  return (line) => ({
    key: `replacements:${line.id}`,
    emptyHint: t('orders.swap.noReplacement', { dates: formatDateRange({ start, end }) }),
    loadOption,
    searchOptions: async (api, search) => {
      const query = { ...range, search, availableOnly: true }
      const pages = await Promise.all([
        api.getItem(line).then(({ category }) => api.listAvailability({ query: { ...query, category } })),
        api.listAvailability({ query }),
      ])
      const candidates = new Map(pages.flatMap(({ data }) => data).map((item) => [item.itemId, item]))
      booking.items.forEach(({ itemId }) => candidates.delete(itemId))
      return [...candidates.values()]
        .filter(({ bookableQuantity }) => bookableQuantity >= line.qty)
        .map((item) => ({
          value: item.itemId,
          label: compact([item.name, getIdentifier(item)]).join(' · '),
          description: item.category,
        }))
    },
  })
}

/** Replaces one item of `booking` at the same price. The route can preset `itemId`. */
export const useSwapForm = (booking: Booking): ReservationFormModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { query, goBack, replace } = useNavigation()
  const { describeLine } = useBookingPresenter()
  const api = useApi()
  const range = getPlannedRange({ ...booking, swapDate: business.today })
  const getSource = useReplacementSource(booking, range)
  const hasOneItem = booking.items.length === 1
  const findLine = (itemId: string | undefined): BookingItem | undefined =>
    booking.items.find((line) => line.itemId === itemId)

  const form = useAppForm({
    title: t('orders.swap.action'),
    description: t('orders.swap.description', { number: booking.number, clientName: booking.clientName }),
    submitLabel: t('orders.swap.action'),
    schema: itemSwapInputSchema,
    initialValues: {
      itemId: hasOneItem ? booking.itemId : (findLine(query.itemId)?.itemId ?? ''),
      replacementItemId: '',
      opensBlockForm: false,
    },
    fields: ({ itemId }) => {
      const line = findLine(itemId)
      return {
        itemId: {
          type: 'select',
          label: t('orders.swap.item'),
          options: booking.items.map((item) => ({ value: item.itemId, label: describeLine(item) })),
          isDisabled: hasOneItem,
        },
        replacementItemId: line && {
          type: 'picker',
          label: t('orders.swap.replacement'),
          hint: t('orders.swap.replacementHint', { dates: formatter.formatDateRange(range) }),
          source: getSource(line),
        },
        opensBlockForm: booking.status === 'active' && {
          type: 'checkbox',
          label: t('orders.swap.blockNext'),
          hint: t('orders.swap.blockNextHint'),
        },
      }
    },
    toInput: ({ itemId, replacementItemId }) => ({ itemId, replacementItemId }),
    submit: async (body, { values }) => {
      const { itemId } = body
      await api.swapBookingItem({ bookingId: booking.id, body })
      if (values.opensBlockForm) {
        replace({ name: 'newItemBlock', query: { itemId, qty: findLine(itemId)?.qty.toString() } })
      } else {
        goBack(getBookingRoute(booking))
      }
    },
    successMessage: t('orders.swap.done'),
  })

  return {
    ...form,
    ...useRefusalNotices(form, {
      reviseItem: ({ replacementId = '' }) => ({
        perform: () => form.methods.setValue('replacementItemId', replacementId),
      }),
      revisionKind: 'replacement',
    }),
  }
}
