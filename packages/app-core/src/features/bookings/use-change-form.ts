import { quoteRequestSchema, type BookingDetail } from '@rentlark/contract'
import { applyQuantities, isExtension, isStartFixed } from '@rentlark/domain'
import { useApi, useAppForm, useBusiness, useInputParsers, useNavigation, useTranslation } from '../..'
import { createBookingValues, parseTerms } from './booking-values'
import type { BookingFormModel } from './use-booking-form'
import { getBookingRoute } from './use-booking-presenter'
import { useDateFields } from './use-date-fields'
import { useItemRows } from './use-item-rows'
import { useObstacleNotices } from './use-obstacle-notices'
import { useQuote } from './use-quote'
import { useServiceChoices } from './use-service-choices'

/** A client's request for other dates, quantities or services. It starts from their pending request, if there is one. */
export const useChangeForm = (booking: BookingDetail): BookingFormModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { goBack } = useNavigation()
  const api = useApi()
  const parsers = useInputParsers()
  const bookingId = booking.id

  const form = useAppForm({
    title: t('bookings.change.request'),
    description: t('bookings.change.description', { businessName: business.name }),
    submitLabel: t('bookings.form.sendRequest'),
    schema: quoteRequestSchema,
    initialValues: createBookingValues({
      ...booking,
      ...booking.pendingChange,
      items: applyQuantities(booking.items, booking.pendingChange?.quantities),
    }),
    fields: {},
    toInput: parseTerms,
    submit: async ({ start, end, services }, { values }) => {
      const body = { start, end, services, quantities: parseTerms(values, parsers).items }
      goBack(getBookingRoute(await api.requestBookingChange({ bookingId, body })))
    },
    successMessage: t('bookings.form.requestSent'),
  })

  const terms = parseTerms(form.values, parsers)
  const isUnchanged = JSON.stringify(terms) === JSON.stringify(parseTerms(createBookingValues(booking), parsers))
  const { dateFields, moveDates } = useDateFields(form, booking)
  const { quote, price } = useQuote({ ...terms, bookingId }, booking.subtotal)
  const items = useItemRows(form, { booking, freeQuantities: quote?.freeQuantities, isSelectionFixed: true })
  const hasQuantities = business.hasStockedItems && !isStartFixed(booking)
  const obstacles = {
    conflicts: quote?.conflicts,
    documentWarnings: quote?.documentWarnings,
    eligibility: isExtension(booking, terms) ? quote?.eligibility : null,
  }

  return {
    ...form,
    disabledReason: form.disabledReason ?? (isUnchanged ? t('bookings.change.unchanged') : null),
    clientField: null,
    clientAction: null,
    timeFields: [],
    timeAction: null,
    items: hasQuantities ? items : null,
    dateFields,
    notices: useObstacleNotices(obstacles, booking.clientId, {
      moveDates,
      reviseItem: hasQuantities ? (revision) => ({ perform: () => items.reviseItem(revision) }) : undefined,
      revisionKind: 'reduction',
    }),
    services: useServiceChoices(form, booking.services),
    priceOptions: null,
    price,
    secondaryActions: [],
  }
}
