import { BILLING_PERIODS, isSignatureDrawn, LIMITS, MAX_SIGNATURE_POINT_COUNT, SIGNATURE_BOX } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  notesSchema,
  quantitySchema,
} from '../fields'
import { inspectionInputSchema, readingSchema } from './inspections'

const MAX_PRICE_LINE_COUNT = 5000

const labelSchema = createTextSchema(0, 1000)

/** What the client saw when signing. A device that was offline may have shown an earlier state of the booking. */
export const agreementContentSchema = z.object({
  clientId: idSchema,
  start: dateSchema,
  end: dateSchema,
  billingPeriod: z.enum(BILLING_PERIODS),
  autoRenew: z.boolean(),
  items: z
    .array(
      z.object({
        name: labelSchema,
        identifier: labelSchema.nullable(),
        qty: quantitySchema,
        dailyAllowance: readingSchema.nullable(),
        usagePrice: amountSchema.nullable(),
      }),
    )
    .max(LIMITS.bookingItemCount),
  priceLines: z
    .array(
      z.object({
        label: labelSchema,
        description: labelSchema,
        amount: z.int().min(-LIMITS.amount).max(LIMITS.amount),
        taxRate: z.number().min(0).max(100),
        taxName: labelSchema.nullable(),
      }),
    )
    .max(MAX_PRICE_LINE_COUNT),
  pricesIncludeTax: z.boolean(),
  subtotal: amountSchema,
  deposit: amountSchema,
  /** The pickup inspections. An `itemName` of null covers the whole booking. */
  conditions: z
    .array(
      z.object({
        itemName: labelSchema.nullable(),
        checklist: inspectionInputSchema.shape.checklist,
        reading: readingSchema.nullable(),
        notes: notesSchema,
        photoCount: z.int().min(0).max(LIMITS.reportImageCount),
      }),
    )
    .max(LIMITS.bookingItemCount),
})

export type AgreementContent = z.output<typeof agreementContentSchema>

/** A signed rental agreement. It never changes; a booking that changed can be signed again. */
export const agreementSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  clientId: z.string(),
  signerName: z.string(),
  signedAt: z.number(),
  termsVersion: z.number(),
  start: z.string(),
  end: z.string(),
  subtotal: z.number(),
})

export type Agreement = z.output<typeof agreementSchema>

const pointSchema = z.tuple([z.int().min(0).max(SIGNATURE_BOX.width), z.int().min(0).max(SIGNATURE_BOX.height)])

export const agreementInputSchema = z.object({
  bookingId: idSchema,
  signerName: nameSchema,
  /** Lists of `[x, y]` in a box of 600 by 280. Without them, `signerName` as the client typed it is the signature. */
  strokes: z
    .array(z.array(pointSchema).min(1))
    .refine(isSignatureDrawn, describeIssue('required', 'strokes are too short for a signature'))
    .refine(
      (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
      describeIssue('invalid', `strokes must have at most ${MAX_SIGNATURE_POINT_COUNT} points`),
    )
    .optional(),
  /** The version that was shown, which need not be the latest. */
  termsVersion: z.int().min(1),
  /** The language that was shown. The default is the caller's. */
  language: languageSchema.optional(),
  signedAt: instantSchema.optional(),
  /** The default is the booking as it is now. */
  content: agreementContentSchema.optional(),
})

const COLLECTION = `${BUSINESS_PATH}/agreements` as const

export const agreementEndpoints = {
  createAgreement: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: agreementInputSchema,
    response: agreementSchema,
    status: 201,
  },
  getAgreementPdf: {
    method: 'get',
    path: `${COLLECTION}/:agreementId/pdf`,
    access: MEMBERS,
    download: 'application/pdf',
  },
} as const satisfies EndpointGroup
