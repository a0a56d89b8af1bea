import { DEPOSIT_TRANSACTION_KINDS, TENDER_METHODS } from '@rentlark/domain'
import * as z from 'zod'
import { MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { idSchema, positiveAmountSchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'
import { BOOKING_PATH } from './bookings'
import { paymentReferenceSchema } from './payments'

const kindSchema = z.enum(DEPOSIT_TRANSACTION_KINDS)

export const depositTransactionSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  bookingId: z.string(),
  clientId: z.string(),
  kind: kindSchema,
  /** Positive for every kind. */
  amount: z.number(),
  /** The amount held after this transaction. */
  depositBalance: z.number(),
  /** Null for `apply` and `reversal`, which have the next three fields instead. */
  method: z.enum(TENDER_METHODS).nullable(),
  paymentId: z.string().nullable(),
  invoiceId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  reference: z.string(),
  date: z.string(),
  at: z.number(),
})

export type DepositTransaction = z.output<typeof depositTransactionSchema>

export const depositTransactionInputSchema = z.object({
  kind: kindSchema.exclude(['reversal']),
  amount: positiveAmountSchema,
  /** For `collect` and `refund`; the default is cash. `card` records a payment at the business's own terminal. */
  method: z.enum(TENDER_METHODS).optional(),
  /** For `apply`; the default is the booking's oldest unpaid invoice. */
  invoiceId: idSchema.optional(),
  reference: paymentReferenceSchema,
})

export type DepositTransactionInput = z.output<typeof depositTransactionInputSchema>

const COLLECTION = `${BOOKING_PATH}/deposit-transactions` as const

export const depositEndpoints = {
  /** Newest first. */
  listDepositTransactions: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: listQuerySchema,
    response: createPageSchema(depositTransactionSchema),
  },
  createDepositTransaction: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: depositTransactionInputSchema,
    response: depositTransactionSchema,
    status: 201,
  },
} as const satisfies EndpointGroup
