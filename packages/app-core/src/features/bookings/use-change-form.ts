import { changeRequestSchema, type BookingDetail } from '@rentlark/contract'
import { isExtension } from '@rentlark/domain'
import { useApi, useAppForm, useBusiness, useInputParsers, useNavigation, useTranslation } from '../..'
import { createBookingValues, parseTerms } from './booking-values'
import type { BookingFormModel } from './use-booking-form'
import { getBookingRoute } from './use-booking-presenter'
import { useDateFields } from './use-date-fields'
import { useObstacleNotices } from './use-obstacle-notices'
import { useQuote } from './use-quote'
import { useServiceChoices } from './use-service-choices'

/** A client's request for other dates or services. It starts from their pending request, if there is one. */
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
    schema: changeRequestSchema,
    initialValues: createBookingValues({ ...booking, ...booking.pendingChange }),
    fields: {},
    toInput: parseTerms,
    submit: async ({ start, end, services }) =>
      goBack(getBookingRoute(await api.requestBookingChange({ bookingId, body: { start, end, services } }))),
    successMessage: t('bookings.form.requestSent'),
  })

  const terms = parseTerms(form.values, parsers)
  const isUnchanged = JSON.stringify(terms) === JSON.stringify(parseTerms(createBookingValues(booking), parsers))
  const { dateFields, moveDates } = useDateFields(form, booking)
  const { quote, price } = useQuote({ ...terms, bookingId }, booking.subtotal)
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
    items: null,
    dateFields,
    notices: useObstacleNotices(obstacles, booking.clientId, { moveDates }),
    services: useServiceChoices(form, booking.services),
    priceOptions: null,
    price,
    secondaryActions: [],
  }
}
