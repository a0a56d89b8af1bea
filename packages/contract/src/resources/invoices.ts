import { INVOICE_KINDS, INVOICE_STATUSES, RECEIVABLE_AGES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { dateSchema, idSchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, flagSchema, listQuerySchema } from '../lists'
import { priceLineSchema } from './prices'

/** A price line, whose `amount` is what remains after `previouslyBilled`. */
export const invoiceLineSchema = priceLineSchema.extend({
  /** What earlier documents carry for this `sourceKey`. */
  previouslyBilled: z.number(),
  /** The lines' values add up to the document's `netTotal` and `taxTotal`. */
  netAmount: z.number(),
  taxAmount: z.number(),
})

/** An invoice, or a credit note, whose amounts are negative, whose status is `paid` and whose balance is 0. */
export const invoiceSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  bookingId: z.string(),
  bookingNumber: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  kind: z.enum(INVOICE_KINDS),
  /** Null for a draft. */
  number: z.string().nullable(),
  lines: z.array(invoiceLineSchema),
  /** Whether each line's `amount` includes its tax. */
  pricesIncludeTax: z.boolean(),
  /** The totals per rate. Empty if no line has a rate. */
  taxes: z.array(invoiceLineSchema.pick({ taxRate: true, taxName: true, netAmount: true, taxAmount: true })),
  netTotal: z.number(),
  taxTotal: z.number(),
  total: z.number(),
  /** The part of `total` that credit notes have taken back. */
  credited: z.number(),
  /** Payments, less refunds. */
  paid: z.number(),
  /** `total − credited − paid`. A negative balance is a refund due. */
  balance: z.number(),
  /** The invoices whose balances a credit note lowers. */
  allocations: z.array(z.object({ invoiceId: z.string(), invoiceNumber: z.string(), amount: z.number() })),
  status: z.enum(INVOICE_STATUSES),
  isOverdue: z.boolean(),
  issueDate: z.string().nullable(),
  dueDate: z.string(),
  createdAt: z.number(),
})

export type Invoice = z.output<typeof invoiceSchema>

const invoicePartySchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  taxId: z.string().nullable(),
  /** Null for the buyer. */
  logoKey: z.string().nullable(),
  /** Empty for the buyer. */
  transferInstructions: z.string(),
})

export type InvoiceParty = z.output<typeof invoicePartySchema>

/** `seller`, `buyer` and `rentalPeriod` are stored at issue; a draft shows the current values. */
export const invoiceDetailSchema = invoiceSchema.extend({
  seller: invoicePartySchema,
  buyer: invoicePartySchema,
  rentalPeriod: z.object({ start: z.string(), end: z.string() }),
  /** Whether this is a draft whose booking still has an unbilled amount. */
  isIssuable: z.boolean(),
})

export type InvoiceDetail = z.output<typeof invoiceDetailSchema>

export const invoiceInputSchema = z.object({ bookingId: idSchema, dueDate: dateSchema.optional() })

export const invoiceUpdateSchema = z.object({ dueDate: dateSchema })

const invoiceQuerySchema = listQuerySchema.extend({
  /** The default is `invoice`. */
  kind: createFilterSchema(INVOICE_KINDS),
  status: createFilterSchema(INVOICE_STATUSES),
  clientId: idSchema.optional(),
  bookingId: idSchema.optional(),
  overdue: flagSchema,
  /** Unpaid invoices, by their days overdue. */
  age: createFilterSchema(RECEIVABLE_AGES),
  refundDue: flagSchema,
  /** Inclusive bounds of `issueDate`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  sort: createSortSchema(['createdAt', 'dueDate', 'total'], '-createdAt'),
})

const COLLECTION = `${BUSINESS_PATH}/invoices` as const
const RECORD = `${COLLECTION}/:invoiceId` as const
const response = invoiceDetailSchema

export const invoiceEndpoints = {
  listInvoices: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: invoiceQuerySchema,
    response: createPageSchema(invoiceSchema),
  },
  /** Creates the booking's draft, or recomputes the draft that it already has. */
  createInvoice: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: invoiceInputSchema,
    response,
    status: 201,
  },
  /** Also returns a credit note. */
  getInvoice: { method: 'get', path: RECORD, access: MEMBERS, response },
  /** Drafts only. */
  updateInvoice: { method: 'patch', path: RECORD, access: MANAGERS, body: invoiceUpdateSchema, response },
  /** Drafts only. */
  deleteInvoice: { method: 'delete', path: RECORD, access: MANAGERS },
  issueInvoice: { method: 'post', path: `${RECORD}/issue`, access: MANAGERS, response },
  voidInvoice: { method: 'post', path: `${RECORD}/void`, access: MANAGERS, response },
  /** Issues a credit note for what the booking has been billed above what is due. */
  createCreditNote: {
    method: 'post',
    path: `${BUSINESS_PATH}/credit-notes`,
    access: MANAGERS,
    body: invoiceInputSchema.pick({ bookingId: true }),
    response,
    status: 201,
  },
} as const satisfies EndpointGroup
