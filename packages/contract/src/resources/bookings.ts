import {
  BILLING_PERIODS,
  BOOKING_STATUSES,
  ITEM_STATUSES,
  LIMITS,
  RENEWAL_FAILURES,
  SERVICE_UNITS,
} from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import {
  createClearableSchema,
  createUniqueCheck,
  dateOrderCheck,
  dateSchema,
  idSchema,
  notesSchema,
  quantitySchema,
  timeSchema,
} from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, flagSchema, listQuerySchema } from '../lists'
import { bookingConflictSchema } from './availability'
import { chargeSchema } from './charges'
import { itemRequirementSchema } from './item-requirements'
import { eligibilitySchema } from './memberships'
import {
  discountInputSchema,
  discountSchema,
  itemRatesShape,
  lineTaxShape,
  optionalAmountSchema,
  priceSummaryShape,
  seasonTermsSchema,
  usageTermsShape,
} from './prices'

/** Name, rates, seasons, tax and deposit are those of the time when the item was added. */
const bookingItemSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  name: z.string(),
  /** The item's current registration, serial number or code, which tells items of one name apart. */
  identifier: z.string().nullable(),
  /** The day on which this item replaced another, whose prices it keeps. */
  swapDate: z.string().nullable(),
  qty: z.number(),
  ...itemRatesShape,
  /** The price of one unit for the rental, or for a full period of a recurring booking. */
  priceOverride: z.number().nullable(),
  seasons: z.array(seasonTermsSchema),
  ...lineTaxShape,
  deposit: z.number(),
  ...usageTermsShape,
})

export type BookingItem = z.output<typeof bookingItemSchema>

/** An item that was out from `start`, and came back on `end` in exchange for `replacementItemId`. */
const itemSwapSchema = bookingItemSchema
  .pick({ id: true, itemId: true, name: true, identifier: true, qty: true })
  .extend({ bookingItemId: z.string(), start: z.string(), end: z.string(), replacementItemId: z.string() })

const bookingServiceSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  name: z.string(),
  qty: z.number(),
  price: z.number(),
  per: z.enum(SERVICE_UNITS),
  ...lineTaxShape,
})

export type BookingService = z.output<typeof bookingServiceSchema>

/** The dates, the complete service list and the subtotal that the booking would have after approval. */
const pendingChangeSchema = z.object({
  id: z.string(),
  start: z.string(),
  end: z.string(),
  services: z.array(bookingServiceSchema),
  /** The item lines whose quantity changes, if any does. */
  quantities: z.array(bookingItemSchema.pick({ id: true, name: true, qty: true })).optional(),
  subtotal: z.number(),
  requestedAt: z.number(),
})

export type PendingChange = z.output<typeof pendingChangeSchema>

export const bookingSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  /** Increases within the business; shown as "#1042". */
  number: z.number(),
  /** The booking's identifier in an imported file. */
  reference: z.string().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  /** The id and name of the first of `items`. */
  itemId: z.string(),
  itemName: z.string(),
  items: z.array(bookingItemSchema),
  swaps: z.array(itemSwapSchema),
  services: z.array(bookingServiceSchema),
  start: z.string(),
  end: z.string(),
  /** The agreed times of day as `HH:MM`. They order a day's bookings, and never change the day count. */
  pickupTime: z.string().nullable(),
  returnTime: z.string().nullable(),
  status: z.enum(BOOKING_STATUSES),
  isOverdue: z.boolean(),
  pickupDate: z.string().nullable(),
  returnDate: z.string().nullable(),
  /** The date of an active booking's next regular inspection. */
  inspectionDueDate: z.string().nullable(),
  pendingChange: pendingChangeSchema.nullable(),
  /** The rental price after seasons and the discount. Charges and the deposit are outside it. */
  subtotal: z.number(),
  pricesIncludeTax: z.boolean(),
  discount: discountSchema.nullable(),
  billingPeriod: z.enum(BILLING_PERIODS),
  autoRenew: z.boolean(),
  /** Rent up to this date was billed elsewhere. */
  billedThrough: z.string().nullable(),
  charges: z.array(chargeSchema),
  /** The part of the deposit that is held. */
  depositBalance: z.number(),
  notes: z.string(),
  /** Managers only. */
  internalNotes: z.string().optional(),
  createdAt: z.number(),
})

export type Booking = z.output<typeof bookingSchema>

/** A required document whose latest approved expiry is before the booking's `end`. */
const documentWarningSchema = z.object({ type: z.string(), expiry: z.string() })

export type DocumentWarning = z.output<typeof documentWarningSchema>

const assessmentSchema = z.object({
  ...priceSummaryShape,
  /** The sum of the items' deposits. */
  deposit: z.number(),
  eligibility: eligibilitySchema,
  documentWarnings: z.array(documentWarningSchema),
})

export const bookingDetailSchema = bookingSchema.extend({
  ...assessmentSchema.shape,
  clientEmail: z.string().nullable(),
  clientPhone: z.string().nullable(),
  /** When the recurring job next invoices the booking. */
  nextInvoiceDate: z.string().nullable(),
  /** Why the automatic renewal at `end` failed. */
  renewalFailure: z.enum(RENEWAL_FAILURES).nullable(),
  /** The manager's rejection of the latest requested change, until the client requests another. */
  changeRejection: z.object({ reason: z.string(), rejectedAt: z.number() }).nullable(),
  billedAmount: z.number(),
  paidAmount: z.number(),
  /** Negative when more is billed than is due. */
  unbilledAmount: z.number(),
  /** Whether `createInvoice` would succeed. */
  isInvoiceable: z.boolean(),
  /** The invoices with a balance to pay or, if it is negative, to refund; oldest first. */
  openInvoices: z.array(z.object({ id: z.string(), number: z.string(), balance: z.number() })),
})

export type BookingDetail = z.output<typeof bookingDetailSchema>

export const bookingQuoteSchema = assessmentSchema.extend({
  subtotal: z.number(),
  conflicts: z.array(bookingConflictSchema),
  /** The most units of each item that the booking could have over its dates. */
  freeQuantities: z.array(z.object({ itemId: z.string(), stockQuantity: z.number(), availableQuantity: z.number() })),
  /** The items' certificates and services that are overdue or fall due before `end`. Empty for a client. */
  itemWarnings: z.array(itemRequirementSchema),
  /** The items whose status would prevent the next save, Confirm or Start. */
  unavailableItems: z.array(z.object({ itemId: z.string(), name: z.string(), status: z.enum(ITEM_STATUSES) })),
  /** Null if the request names no client. */
  eligibility: eligibilitySchema.nullable(),
})

export type BookingQuote = z.output<typeof bookingQuoteSchema>

export const bookingItemsInputSchema = z
  .array(z.object({ itemId: idSchema, qty: quantitySchema.default(1), priceOverride: optionalAmountSchema }))
  .min(1)
  .max(LIMITS.bookingItemCount)
  .check(createUniqueCheck(({ itemId }) => itemId))

export const bookingServicesInputSchema = z
  .array(z.object({ serviceId: idSchema, qty: quantitySchema.default(1) }))
  .max(LIMITS.bookingServiceCount)
  .check(createUniqueCheck(({ serviceId }) => serviceId))

export const bookingFieldsSchema = z.object({
  /** Required from a manager. A client's own id is the default. */
  clientId: idSchema.optional(),
  /** Either `items` or `itemId` is required. */
  items: bookingItemsInputSchema.optional(),
  itemId: idSchema.optional(),
  start: dateSchema,
  end: dateSchema,
  pickupTime: createClearableSchema(timeSchema),
  returnTime: createClearableSchema(timeSchema),
  services: bookingServicesInputSchema.optional(),
  billingPeriod: z.enum(BILLING_PERIODS).optional(),
  /** Extends a recurring booking by one period whenever it reaches its `end`. */
  autoRenew: z.boolean().optional(),
  /** Managers only, as are `billedThrough` and an item's `priceOverride`. */
  discount: discountInputSchema.nullable().optional(),
  billedThrough: dateSchema.nullable().optional(),
  notes: notesSchema.optional(),
  /** Ignored from a client. */
  internalNotes: notesSchema.optional(),
})

/** With `confirm`, a manager creates and confirms the booking atomically. */
export const bookingCreationSchema = bookingFieldsSchema
  .extend({ confirm: z.boolean().optional() })
  .check(dateOrderCheck)

/** With `bookingId`, the quote keeps that booking's stored prices and ignores its reservations. */
export const quoteRequestSchema = bookingFieldsSchema.extend({ bookingId: idSchema.optional() }).check(dateOrderCheck)

export const bookingCompletionSchema = z.object({ shortenEnd: z.boolean().optional() })

const bookingQuerySchema = listQuerySchema.extend({
  status: createFilterSchema(BOOKING_STATUSES),
  clientId: idSchema.optional(),
  /** Bookings that have the item, or had it until a swap. */
  itemId: idSchema.optional(),
  /** Bookings that have the item now, and are active or have not ended. */
  neededItemId: idSchema.optional(),
  /** Confirmed bookings that start, or active bookings that end, today or earlier. */
  due: z.enum(['pickup', 'return']).optional(),
  hasPendingChange: flagSchema,
  /** Active bookings whose regular inspection is due today or earlier, or was due before today. */
  inspection: z.enum(['due', 'overdue']).optional(),
  /** Bookings, other than requests, that need an invoice or a credit note. */
  unbilled: flagSchema,
  depositHeld: flagSchema,
  /** Bookings that end on or after `from`, and start on or before `to`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  sort: createSortSchema(['number', 'start', 'end', 'subtotal'], '-number'),
})

const clientBookingSchema = bookingSchema.omit({ internalNotes: true })

const COLLECTION = `${BUSINESS_PATH}/bookings` as const
export const BOOKING_PATH = `${COLLECTION}/:bookingId` as const
export const bookingResponses = { response: bookingSchema, clientResponse: clientBookingSchema }

export const bookingEndpoints = {
  listBookings: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: bookingQuerySchema,
    response: createPageSchema(bookingSchema),
    clientResponse: createPageSchema(clientBookingSchema),
  },
  createBooking: {
    method: 'post',
    path: COLLECTION,
    access: MEMBERS,
    body: bookingCreationSchema,
    ...bookingResponses,
    status: 201,
  },
  /** Prices a booking and reports what would prevent its confirmation. Stores nothing. */
  quoteBooking: {
    method: 'post',
    path: `${COLLECTION}/quote`,
    access: MEMBERS,
    isReadOnly: true,
    body: quoteRequestSchema,
    response: bookingQuoteSchema,
    clientResponse: bookingQuoteSchema.extend({
      conflicts: z.array(bookingConflictSchema.omit({ bookings: true, blocks: true })),
    }),
  },
  getBooking: {
    method: 'get',
    path: BOOKING_PATH,
    access: MEMBERS,
    response: bookingDetailSchema,
    clientResponse: bookingDetailSchema.omit({ internalNotes: true }),
  },
  updateBooking: {
    method: 'patch',
    path: BOOKING_PATH,
    access: MANAGERS,
    body: bookingFieldsSchema.partial().check(dateOrderCheck),
    ...bookingResponses,
  },
  confirmBooking: { method: 'post', path: `${BOOKING_PATH}/confirm`, access: MANAGERS, ...bookingResponses },
  startBooking: { method: 'post', path: `${BOOKING_PATH}/start`, access: MANAGERS, ...bookingResponses },
  /** With `shortenEnd`, an early return moves `end` to today, or to `start` if that is later. */
  completeBooking: {
    method: 'post',
    path: `${BOOKING_PATH}/complete`,
    access: MANAGERS,
    body: bookingCompletionSchema,
    ...bookingResponses,
  },
  cancelBooking: { method: 'post', path: `${BOOKING_PATH}/cancel`, access: MEMBERS, ...bookingResponses },
} as const satisfies EndpointGroup
