import { REFUND_STATUSES, TENDER_METHODS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { dateSchema, idSchema, positiveAmountSchema } from '../fields'
import { createFilterSchema, createPageSchema, listQuerySchema } from '../lists'
import { paymentReferenceSchema } from './payments'

export const refundSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  paymentId: z.string(),
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  bookingId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  amount: z.number(),
  method: z.enum(TENDER_METHODS),
  providerRef: z.string().nullable(),
  reference: z.string(),
  /** A card refund is pending until the processor has accepted it. */
  status: z.enum(REFUND_STATUSES),
  refundDate: z.string(),
  at: z.number(),
})

export type Refund = z.output<typeof refundSchema>

export const refundInputSchema = z.object({
  paymentId: idSchema,
  amount: positiveAmountSchema,
  /** The default is the payment's method. */
  method: z.enum(TENDER_METHODS).optional(),
  reference: paymentReferenceSchema,
})

const refundQuerySchema = listQuerySchema.extend({
  invoiceId: idSchema.optional(),
  clientId: idSchema.optional(),
  status: createFilterSchema(REFUND_STATUSES),
  /** Inclusive bounds of `refundDate`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
})

const COLLECTION = `${BUSINESS_PATH}/refunds` as const
const response = refundSchema

export const refundEndpoints = {
  listRefunds: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: refundQuerySchema,
    response: createPageSchema(refundSchema),
  },
  /** Pays back at most the refund due of the payment's invoice. */
  createRefund: { method: 'post', path: COLLECTION, access: MANAGERS, body: refundInputSchema, response, status: 201 },
  /** Stops retrying a pending card refund. The status is `succeeded` if the processor accepts one last attempt. */
  cancelRefund: { method: 'post', path: `${COLLECTION}/:refundId/cancel`, access: MANAGERS, response },
} as const satisfies EndpointGroup
