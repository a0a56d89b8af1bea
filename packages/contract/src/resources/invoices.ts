import { INVOICE_STATUSES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { dateSchema, idSchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, flagSchema, listQuerySchema } from '../lists'
import { priceLineSchema } from './prices'

/** A price line, whose `amount` is what remains after `previouslyBilled`. */
export const invoiceLineSchema = priceLineSchema.extend({
  /** What earlier invoices carry for this `sourceKey`. */
  previouslyBilled: z.number(),
  /** A percentage, such as 8.875. */
  taxRate: z.number(),
})

export const invoiceSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  bookingId: z.string(),
  bookingNumber: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  /** Null for a draft. */
  number: z.string().nullable(),
  lines: z.array(invoiceLineSchema),
  taxTotal: z.number(),
  total: z.number(),
  paid: z.number(),
  balance: z.number(),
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
  status: createFilterSchema(INVOICE_STATUSES),
  clientId: idSchema.optional(),
  bookingId: idSchema.optional(),
  overdue: flagSchema,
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
  getInvoice: { method: 'get', path: RECORD, access: MEMBERS, response },
  /** Drafts only. */
  updateInvoice: { method: 'patch', path: RECORD, access: MANAGERS, body: invoiceUpdateSchema, response },
  /** Drafts only. */
  deleteInvoice: { method: 'delete', path: RECORD, access: MANAGERS },
  issueInvoice: { method: 'post', path: `${RECORD}/issue`, access: MANAGERS, response },
  voidInvoice: { method: 'post', path: `${RECORD}/void`, access: MANAGERS, response },
} as const satisfies EndpointGroup
