import { ApiError, type Booking } from '@rentlark/contract'
import {
  applyQuantities,
  assertBookingOpen,
  BOOKING_TRANSITIONS,
  calculateDeposit,
  findPastDateIssues,
  getBillableBooking,
  getCancelledStatus,
  getNextStatus,
  getShortenedEnd,
  isBookingOverdue,
  listDocumentWarnings,
  listFreeQuantities,
  listQuantityChanges,
  listUnavailableItems,
  rebasePendingChange,
  requirePendingChange,
  summarizeBilling,
  summarizePrice,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { assertNoIssues, createPage, getRecord, insertRecord, listRecords, requireValue } from '../records'
import { createId, type StoredBooking } from '../store'
import { priceTerms, resolveLines, reviseTerms } from './booking-terms'
import { listBilledInvoices } from './invoices'
import { assertClientEligible, getMembershipDetail, listClientDocuments } from './memberships'
import { assertItemsBookable, assertReservable, findConflicts, listReservedItems } from './reservations'

const FIRST_BOOKING_NUMBER = 1001
const NO_CHANGE_REQUEST = { pendingChange: null, changeRejection: null }

const presentBooking = ({ today }: MemberContext, booking: StoredBooking): Booking => {
  const { itemId, name: itemName } = requireValue(booking.items[0], `first item of bookingId ${booking.id}`)
  return { ...booking, itemId, itemName, isOverdue: isBookingOverdue(booking, today) }
}

const saveBooking = (
  context: MemberContext,
  bookingId: string,
  getUpdate: (booking: StoredBooking) => Partial<StoredBooking>,
): Booking => {
  const booking = getRecord(context, 'bookings', bookingId)
  const update = getUpdate(booking)
  assertReservable(context, { ...booking, ...update })
  return presentBooking(context, Object.assign(booking, update))
}

const advanceBooking = (context: MemberContext, bookingId: string, action: 'confirm' | 'start'): Booking =>
  saveBooking(context, bookingId, (booking) => {
    const status = getNextStatus(BOOKING_TRANSITIONS, booking.status, action)
    assertClientEligible(context, booking.clientId)
    return { status, pickupDate: action === 'start' ? context.today : null }
  })

/** Returns the caller's bookings, with the values of the list's computed filters. */
export const listBookingRows = (
  context: MemberContext,
): (Booking & { due: string | false; hasPendingChange: boolean })[] =>
  listRecords(context, 'bookings').map((booking) => ({
    ...presentBooking(context, booking),
    due:
      (booking.status === 'confirmed' && booking.start <= context.today && 'pickup') ||
      (booking.status === 'active' && booking.end <= context.today && 'return'),
    hasPendingChange: booking.pendingChange !== null,
  }))

export const bookingHandlers: Handlers = {
  listBookings: (context, { query: { itemId, from = '', to = '9', ...query } }) =>
    createPage(
      listBookingRows(context).filter(
        ({ start, end, items }) =>
          end >= from && start <= to && items.some((line) => line.itemId === (itemId ?? line.itemId)),
      ),
      query,
    ),
  getBooking: (context, { bookingId }) => {
    const booking = getRecord(context, 'bookings', bookingId)
    const { email: clientEmail, phone: clientPhone, eligibility } = getMembershipDetail(context, booking.clientId)
    return {
      ...booking,
      ...presentBooking(context, booking),
      ...summarizeBilling(getBillableBooking(booking, context.today), listBilledInvoices(context, bookingId)),
      ...summarizePrice(booking),
      clientEmail,
      clientPhone,
      eligibility,
      nextInvoiceDate: null,
      deposit: calculateDeposit(booking),
      documentWarnings: listDocumentWarnings(
        listClientDocuments(context, booking.clientId),
        context.business.requiredDocTypes,
        booking.end,
      ),
    }
  },
  quoteBooking: (context, { body }) => {
    const { business, membership, today } = context
    const { bookingId, clientId = membership.role === 'client' ? membership.id : undefined } = body
    const booking = bookingId ? getRecord(context, 'bookings', bookingId) : undefined
    const terms = priceTerms({ ...body, ...resolveLines(context, body, booking) }, booking)
    const draft = {
      id: '',
      status: 'requested' as const,
      pickupDate: null,
      pricesIncludeTax: business.pricesIncludeTax,
      ...booking,
      ...terms,
    }
    const items = listReservedItems(context)
    return {
      ...summarizePrice(draft),
      subtotal: terms.subtotal,
      deposit: calculateDeposit(terms),
      conflicts: findConflicts(context, draft),
      freeQuantities: listFreeQuantities(draft, items, today),
      itemWarnings: [],
      unavailableItems: listUnavailableItems(draft, items, today).map((item) => ({ ...item, itemId: item.id })),
      eligibility: clientId ? getMembershipDetail(context, clientId).eligibility : null,
      documentWarnings: clientId
        ? listDocumentWarnings(listClientDocuments(context, clientId), business.requiredDocTypes, terms.end)
        : [],
    }
  },
  createBooking: (context, { body }) => {
    const { store, business, membership, now, today } = context
    const { clientId = membership.id, notes = '', internalNotes = '', pickupTime = null, returnTime = null } = body
    const isClient = membership.role === 'client'
    if (isClient && body.confirm) {
      throw new ApiError('forbidden', 'role client may not set confirm')
    }
    const terms = priceTerms({ ...body, ...resolveLines(context, body) })
    assertNoIssues(isClient ? findPastDateIssues(body, today) : [])
    assertClientEligible(context, clientId)
    assertItemsBookable(terms.items.map(({ itemId }) => getRecord(context, 'items', itemId)))
    const booking = insertRecord(context, 'bookings', {
      ...terms,
      ...NO_CHANGE_REQUEST,
      number: FIRST_BOOKING_NUMBER + store.bookings.filter(({ businessId }) => businessId === business.id).length,
      clientId,
      clientName: getRecord(context, 'memberships', clientId).name,
      status: 'requested',
      pricesIncludeTax: business.pricesIncludeTax,
      notes,
      internalNotes: isClient ? '' : internalNotes,
      pickupTime,
      returnTime,
      createdAt: now,
      reference: null,
      pickupDate: null,
      returnDate: null,
      inspectionDueDate: null,
      swaps: [],
      charges: [],
      depositBalance: 0,
    })
    return body.confirm ? advanceBooking(context, booking.id, 'confirm') : presentBooking(context, booking)
  },
  updateBooking: (context, { bookingId, body }) =>
    saveBooking(context, bookingId, (booking) => {
      const terms = reviseTerms(context, booking, { ...body, ...resolveLines(context, body, booking) })
      return { ...body, ...terms, pendingChange: rebasePendingChange(booking, { ...booking, ...terms }) }
    }),
  confirmBooking: (context, { bookingId }) => advanceBooking(context, bookingId, 'confirm'),
  startBooking: (context, { bookingId }) => advanceBooking(context, bookingId, 'start'),
  completeBooking: (context, { bookingId, body }) =>
    saveBooking(context, bookingId, (booking) => {
      const status = getNextStatus(BOOKING_TRANSITIONS, booking.status, 'complete')
      const end = (body.shortenEnd && getShortenedEnd(booking, context.today)) || booking.end
      return { ...reviseTerms(context, booking, { end }), ...NO_CHANGE_REQUEST, status, returnDate: context.today }
    }),
  cancelBooking: (context, { bookingId }) =>
    saveBooking(context, bookingId, (booking) => ({
      ...NO_CHANGE_REQUEST,
      status: getCancelledStatus(booking, context.membership.role, context.today),
    })),

  requestBookingChange: (context, { bookingId, body }) =>
    saveBooking(context, bookingId, (booking) => {
      assertBookingOpen(booking)
      assertNoIssues(findPastDateIssues(body, context.today, booking))
      const quantities = listQuantityChanges(booking.items, body.quantities)
      const { start, end, services, subtotal } = reviseTerms(context, booking, {
        ...body,
        ...resolveLines(context, body, booking),
        items: applyQuantities(booking.items, quantities),
      })
      return {
        pendingChange: { id: createId(), start, end, services, quantities, subtotal, requestedAt: context.now },
        changeRejection: null,
      }
    }),
  withdrawBookingChange: (context, { bookingId }) =>
    saveBooking(context, bookingId, (booking) => requirePendingChange(booking) && NO_CHANGE_REQUEST),
  approveBookingChange: (context, { bookingId, body }) =>
    saveBooking(context, bookingId, (booking) => {
      const change = requirePendingChange(booking, body.changeId)
      const items = applyQuantities(booking.items, change.quantities)
      return { ...reviseTerms(context, booking, { ...change, items }), ...NO_CHANGE_REQUEST }
    }),
  rejectBookingChange: (context, { bookingId, body: { changeId, reason = '' } }) =>
    saveBooking(
      context,
      bookingId,
      (booking) =>
        requirePendingChange(booking, changeId) && {
          pendingChange: null,
          changeRejection: { reason, rejectedAt: context.now },
        },
    ),
}
