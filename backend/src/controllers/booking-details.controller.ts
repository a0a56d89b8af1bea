import {
  assessEligibility,
  calculateDeposit,
  findNextInvoiceDate,
  getBillableBooking,
  isItemBookable,
  isStartFixed,
  listDocumentWarnings,
  resolveBillingOptions,
  summarizeBilling,
  summarizePrice,
} from '@rentlark/domain'
import { eq } from 'drizzle-orm'
import { identifyRecord, matchIdentifiedRecord } from '../db/conditions'
import { prepareSelect } from '../db/rows'
import { requireRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { BILLED_DOCUMENTS } from '../services/billing.service'
import { priceTerms } from '../services/booking-edits.service'
import { resolveClientId, resolveSelection } from '../services/booking-sources.service'
import { BOOKING_RECORD_COLUMNS, loadBooking, presentBooking } from '../services/bookings.service'
import { loadClientWithDocuments, selectClientDocuments } from '../services/eligibility.service'
import { findItemWarnings } from '../services/item-requirements.service'
import { assessAvailability } from '../services/reservations.service'

const selectBookingDetail = prepareSelect('select_booking_detail', {
  table: bookings,
  columns: {
    ...BOOKING_RECORD_COLUMNS,
    clientEmail: memberships.email,
    clientPhone: memberships.phone,
    onboarding: memberships.onboarding,
    documents: selectClientDocuments(bookings.clientId),
    billedDocuments: BILLED_DOCUMENTS,
  },
  joins: [[memberships, eq(memberships.id, bookings.clientId)]],
  where: [matchIdentifiedRecord(bookings)],
})

export const getBooking: Handler<'getBooking'> = async (context, { params: { bookingId } }) => {
  const { db, business, today } = context
  const booking = requireRow(
    await selectBookingDetail(db, identifyRecord(context, bookingId)),
    `bookingId ${bookingId}`,
  )
  return {
    ...presentBooking(context, booking),
    ...summarizeBilling(getBillableBooking(booking, today), booking.billedDocuments),
    ...summarizePrice(booking),
    nextInvoiceDate: booking.renewalFailure ? null : findNextInvoiceDate(booking, booking.billedDocuments),
    deposit: calculateDeposit(booking),
    eligibility: assessEligibility(booking, business.requiredDocTypes, today),
    documentWarnings: listDocumentWarnings(booking.documents, business.requiredDocTypes, booking.end),
  }
}

export const quoteBooking: Handler<'quoteBooking'> = async (context, { body }) => {
  const { requiredDocTypes } = context.business
  const booking = body.bookingId ? await loadBooking(context, body.bookingId) : undefined
  const clientId = resolveClientId(context, body.clientId)
  const [{ lines, itemSources, addedItems }, client] = await Promise.all([
    resolveSelection(context, body, booking),
    clientId ? loadClientWithDocuments(context, clientId) : null,
  ])
  const terms = priceTerms(
    context,
    { start: body.start, end: body.end, ...lines, ...resolveBillingOptions(body, booking) },
    booking,
  )
  const itemsToHandOver = booking && isStartFixed(booking) ? addedItems : itemSources
  return {
    subtotal: terms.subtotal,
    ...summarizePrice({ pricesIncludeTax: context.business.pricesIncludeTax, ...booking, ...terms }),
    deposit: calculateDeposit(terms),
    ...(await assessAvailability(context, { ...booking, ...terms })),
    itemWarnings: await findItemWarnings(context, terms),
    unavailableItems: itemsToHandOver
      .filter((item) => !isItemBookable(item))
      .map((item) => ({ ...item, itemId: item.id })),
    eligibility: client && assessEligibility(client, requiredDocTypes, context.today),
    documentWarnings: client ? listDocumentWarnings(client.documents, requiredDocTypes, terms.end) : [],
  }
}
