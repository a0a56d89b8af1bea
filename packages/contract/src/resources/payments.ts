import { CHECKOUT_STATUSES, MANUAL_PAYMENT_METHODS, PAYMENT_METHODS, PAYMENT_STATUSES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, dateSchema, idSchema, positiveAmountSchema, reasonBodySchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, listQuerySchema } from '../lists'

export const paymentSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  bookingId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  amount: z.number(),
  method: z.enum(PAYMENT_METHODS),
  providerRef: z.string().nullable(),
  /** Free text, such as a bank reference. */
  reference: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  /** Null unless the method is card. Tells a declined payment from a cancelled one. */
  checkoutStatus: z.enum(CHECKOUT_STATUSES).nullable(),
  /** The sum of the payment's succeeded refunds. */
  refunded: z.number(),
  /** Null unless the status is `reversed`. */
  reversalReason: z.string().nullable(),
  /** The day on which the money arrived. */
  paymentDate: z.string(),
  at: z.number(),
})

export type Payment = z.output<typeof paymentSchema>

export const paymentReferenceSchema = createTextSchema(0, 200).optional()

export const paymentInputSchema = z.object({
  invoiceId: idSchema,
  amount: positiveAmountSchema,
  method: z.enum(MANUAL_PAYMENT_METHODS),
  reference: paymentReferenceSchema,
  /** Today, which is the default, or earlier. */
  paymentDate: dateSchema.optional(),
})

const paymentQuerySchema = listQuerySchema.extend({
  invoiceId: idSchema.optional(),
  clientId: idSchema.optional(),
  method: createFilterSchema(PAYMENT_METHODS),
  status: createFilterSchema(PAYMENT_STATUSES),
  /** Inclusive bounds of `paymentDate`. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  sort: createSortSchema(['at', 'amount'], '-at'),
})

/** `id` is also the id of the card payment. */
export const paymentIntentSchema = z.object({ id: z.string(), amount: z.number(), checkoutUrl: z.string() })

export type PaymentIntent = z.output<typeof paymentIntentSchema>

/** The link with which the `checkoutReturn` page reopens the phone app. */
export const PHONE_CHECKOUT_RETURN_URI = 'rentlark://checkout-return'

const paymentIntentInputSchema = z.object({
  invoiceId: idSchema,
  /** The app to which a new checkout returns. The default is `web`. */
  app: z.enum(['web', 'phone']).optional(),
})

export type PaymentIntentInput = z.output<typeof paymentIntentInputSchema>

const checkoutResultSchema = z.object({ result: z.enum(CHECKOUT_STATUSES) })

const COLLECTION = `${BUSINESS_PATH}/payments` as const
const RECORD = `${COLLECTION}/:paymentId` as const
const INTENTS = `${BUSINESS_PATH}/payment-intents` as const
const response = paymentSchema

export const paymentEndpoints = {
  listPayments: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: paymentQuerySchema,
    response: createPageSchema(paymentSchema),
  },
  /** A manager's payment succeeds at once. A client's ("I've paid") must be a transfer, and stays pending. */
  createPayment: { method: 'post', path: COLLECTION, access: MEMBERS, body: paymentInputSchema, response, status: 201 },
  getPayment: { method: 'get', path: RECORD, access: MEMBERS, response },
  confirmPayment: { method: 'post', path: `${RECORD}/confirm`, access: MANAGERS, response },
  rejectPayment: { method: 'post', path: `${RECORD}/reject`, access: MANAGERS, response },
  /** Undoes a payment that was recorded by mistake. One that came from a deposit returns to it. */
  reversePayment: { method: 'post', path: `${RECORD}/reverse`, access: MANAGERS, body: reasonBodySchema, response },
  /** Opens a checkout for the invoice's balance, or returns the one that is still pending. */
  createPaymentIntent: {
    method: 'post',
    path: INTENTS,
    access: MEMBERS,
    body: paymentIntentInputSchema,
    response: paymentIntentSchema,
    status: 201,
  },
  confirmPaymentIntent: {
    method: 'post',
    path: `${INTENTS}/:intentId/confirm`,
    access: MEMBERS,
    response: checkoutResultSchema,
  },
  cancelPaymentIntent: {
    method: 'post',
    path: `${INTENTS}/:intentId/cancel`,
    access: MEMBERS,
    response: checkoutResultSchema,
  },
} as const satisfies EndpointGroup
