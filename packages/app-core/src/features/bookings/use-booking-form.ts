import {
  bookingCreationSchema,
  dateSchema,
  type Booking,
  type BookingDetail,
  type EndpointInput,
} from '@rentlark/contract'
import { addDays, getLaterDate, isBookingClosed, isExtension, isStartFixed } from '@rentlark/domain'
import { useState } from 'react'
import {
  compact,
  useApi,
  useApiQuery,
  useAppForm,
  useBusiness,
  useEditedRecord,
  useInputParsers,
  useNavigation,
  useTranslation,
  type Action,
  type Field,
  type FormModel,
  type Notice,
  type QueryModel,
} from '../..'
import { CLIENT_SOURCE } from '../clients'
import { useSelectedItems } from '../items'
import { createAgreedPriceNotice } from './agreed-price-notice'
import { createBookingValues, pickEditedFields, type BookingValues } from './booking-values'
import { addPriceOptions, parsePricedTerms } from './price-option-values'
import { getBookingRoute } from './use-booking-presenter'
import { useBookingTemplate } from './use-booking-template'
import { useConflictNotices } from './use-conflict-notices'
import { useDateFields } from './use-date-fields'
import { useDefaultEnd } from './use-default-end'
import { useFirstItemNotice } from './use-first-item-notice'
import { useItemRows, type ItemRowsModel } from './use-item-rows'
import { useObstacleNotices } from './use-obstacle-notices'
import { usePriceOptions, type PriceOptionsModel } from './use-price-options'
import { useQuote, type PriceModel } from './use-quote'
import { useCurrentRefusal } from './use-refusal-notices'
import { useServiceChoices, type ServiceChoicesModel } from './use-service-choices'
import { useTimeFields, type TimeFieldsModel } from './use-time-fields'
import { useWalkIn } from './use-walk-in'

type BookingInput = EndpointInput<'createBooking', 'body'>

const SAVE_ONLY_INTENT = 'save'

/** The booking form or the change request. `fields` holds the notes; a part that is null is hidden. */
export interface BookingFormModel extends FormModel, TimeFieldsModel {
  clientField: Field | null
  /** Adds a walk-in client. */
  clientAction: Action | null
  items: ItemRowsModel | null
  dateFields: Field[]
  notices: Notice[]
  services: ServiceChoicesModel | null
  priceOptions: PriceOptionsModel | null
  price: PriceModel | null
  /** Submit buttons beside the main one. */
  secondaryActions: Action[]
}

export const useEditedBooking = (): QueryModel<BookingDetail | null> => {
  const { bookingId } = useNavigation().params
  return useEditedRecord('getBooking', bookingId ? { bookingId } : null)
}

/** The values of a new booking: those of `template`, the presets in the route's query, or else one day from today. */
const usePresetValues = (template: Booking | null): BookingValues => {
  const { business, membership, isManager } = useBusiness()
  const { query } = useNavigation()
  const itemIds = new Set(compact([...(query.itemIds?.split(',') ?? []), query.itemId]))
  const items = (itemIds.size > 0 ? [...itemIds] : ['']).map((itemId) => ({ itemId, qty: '1' }))
  if (template) {
    return { ...createBookingValues(template), ...(template.items.length === 0 && { items }) }
  }
  const start = dateSchema.safeParse(query.start).data ?? business.today
  return {
    clientId: isManager ? (query.clientId ?? '') : membership.id,
    start,
    end: getLaterDate(start, dateSchema.safeParse(query.end).data ?? addDays(start, 1)),
    pickupTime: '',
    returnTime: '',
    items,
    services: [],
    notes: '',
    internalNotes: '',
  }
}

/** Edits `booking`, or creates one if it is null. A client's new booking is a request. */
export const useBookingForm = (booking: BookingDetail | null): BookingFormModel => {
  const { t } = useTranslation()
  const { business, membership, isManager, formatter } = useBusiness()
  const { query, goBack, replace } = useNavigation()
  const api = useApi()
  const parsers = useInputParsers()
  const selectedItems = useSelectedItems()
  const { template, notice: templateNotice } = useBookingTemplate()
  const presetValues = usePresetValues(template)
  const source = booking ?? template
  const templateHint = template ? t('orders.duplicate.hint', { number: template.number }) : undefined
  const [isCreated, setIsCreated] = useState(false)
  const canConfirm = isManager && !booking
  const isClosed = booking !== null && isBookingClosed(booking)
  const businessName = business.name
  const initialValues = addPriceOptions(booking ? createBookingValues(booking) : presetValues, source, formatter)
  const toInput = (values: BookingValues): BookingInput => ({ ...values, ...parsePricedTerms(values, parsers) })

  const form = useAppForm({
    title: booking ? t('bookings.form.editTitle', { number: booking.number }) : t(`bookings.add.${membership.role}`),
    description: isManager ? templateHint : t('bookings.form.requestHint', { businessName }),
    submitLabel: booking ? undefined : t(`bookings.form.${isManager ? 'saveAndConfirm' : 'sendRequest'}`),
    schema: bookingCreationSchema,
    initialValues,
    fields: {
      notes: {
        type: 'multiline',
        rowCount: 2,
        label: t('common.notes'),
        hint: t(`bookings.form.notesHint.${membership.role}`, { businessName }),
        isOptional: true,
      },
      internalNotes: isManager && {
        type: 'multiline',
        rowCount: 2,
        label: t('bookings.form.internalNotes'),
        hint: t('bookings.form.internalNotesHint'),
        isOptional: true,
      },
    },
    toInput,
    submit: async (body, { intent }) => {
      if (booking) {
        await api.updateBooking({ bookingId: booking.id, body: pickEditedFields(body, toInput(initialValues)) })
        goBack(getBookingRoute(booking))
        return
      }
      // `secondaryActions` stay on screen until the next one opens.
      if (isCreated) {
        return
      }
      const newBooking = await api.createBooking({
        body: { ...body, confirm: canConfirm && intent !== SAVE_ONLY_INTENT },
      })
      setIsCreated(true)
      if (query.itemIds) {
        selectedItems.setItemIds([])
      }
      replace(getBookingRoute(newBooking))
    },
    successMessage: t(`bookings.form.${isManager ? 'saved' : 'requestSent'}`),
  })

  const { values, methods, bindField } = form
  const hasChosenEnd = booking || query.end || query.duplicateOf
  useDefaultEnd(values, hasChosenEnd ? null : (end) => methods.setValue('end', end, { shouldDirty: true }))
  const { priceOptions, getPriceField } = usePriceOptions(form, booking)
  const times = useTimeFields(form)
  const services = useServiceChoices(form, source?.services ?? [])
  const { dateFields, moveDates } = useDateFields(form, booking)
  const terms = parsePricedTerms(values, parsers)
  const { quote, price } = useQuote(
    {
      ...terms,
      // A row that is being filled in does not hide the price and the free counts of the others.
      items: terms.items.filter(({ itemId, qty }) => itemId && qty !== 0),
      bookingId: booking?.id,
      // The client of a closed booking may be archived.
      clientId: (!isClosed && values.clientId) || undefined,
    },
    booking?.subtotal,
  )

  const needsEligibility = !booking || !isStartFixed(booking) || isExtension(booking, values)
  // Until the next screen opens, the quote reports the new booking as a conflict.
  const currentQuote = isCreated ? undefined : quote
  const items = useItemRows(form, {
    booking,
    template,
    freeQuantities: currentQuote?.freeQuantities,
    getPriceField,
  })
  const obstacleNotices = useObstacleNotices({ ...currentQuote, eligibility: null }, values.clientId, {
    moveDates,
    reviseItem: (revision) => ({ perform: () => items.reviseItem(revision) }),
  })
  const hasItem = values.items.some(({ itemId }) => itemId)
  const firstItemNotice = useFirstItemNotice(isManager && !hasItem, (itemId) =>
    methods.setValue('items.0.itemId', itemId, { shouldDirty: true, shouldValidate: true }),
  )
  // There is no quote until an item is chosen.
  const client = useApiQuery(
    'getMembership',
    values.clientId && !hasItem ? { membershipId: values.clientId } : null,
  ).data
  const eligibility = (hasItem ? currentQuote : client)?.eligibility
  const walkIn = useWalkIn(values.clientId, needsEligibility ? eligibility : null, (clientId) =>
    methods.setValue('clientId', clientId, { shouldDirty: true, shouldValidate: true }),
  )
  const { details, errorMessage } = useCurrentRefusal(form, eligibility?.isEligible)
  const [refusal] = useConflictNotices(details?.conflicts ?? [], true, {})
  const isClientFixed = booking !== null && (booking.status !== 'requested' || booking.billedAmount > 0)

  return {
    ...form,
    // The notices of a long order are far from its submit button.
    errorMessage: refusal
      ? compact([refusal.title, refusal.lines?.[0]]).join(t('common.separators.heading'))
      : errorMessage,
    clientField:
      isManager && !isClosed
        ? bindField('clientId', {
            type: 'picker',
            label: t('common.client'),
            source: { ...CLIENT_SOURCE, emptyHint: t('orders.walkIn.noClients') },
            isDisabled: isClientFixed,
            hint: isClientFixed ? t('errors.reasons.client_fixed') : undefined,
          })
        : null,
    clientAction: isManager && !booking ? walkIn.addAction : null,
    ...(isClosed ? { timeFields: [], timeAction: null } : times),
    items: isClosed ? null : items,
    dateFields,
    notices: compact<Notice>([
      templateNotice,
      ...obstacleNotices,
      firstItemNotice,
      walkIn.notice,
      booking && createAgreedPriceNotice(t, booking, terms),
      booking?.pendingChange && {
        tone: 'info',
        title: t('bookings.change.supersedeTitle'),
        lines: [t('bookings.change.supersedeHint')],
      },
    ]),
    services: isClosed ? null : services,
    priceOptions,
    price: booking?.status === 'cancelled' ? null : price,
    secondaryActions: canConfirm
      ? [{ label: t('bookings.form.saveAsRequest'), perform: () => form.submit(SAVE_ONLY_INTENT) }]
      : [],
  }
}
