import { CHARGE_KINDS, DISCOUNT_TYPES, PERCENT_DIGIT_COUNT, PRICE_LINE_KINDS, RATE_UNITS } from '@rentlark/domain'
import * as z from 'zod'
import { describeIssue } from '../field-issues'
import { amountSchema, idSchema } from '../fields'

// The parts of a price that several resources share.

export const createPercentSchema = (min: number, max: number): z.ZodNumber =>
  z
    .number()
    .min(min)
    .max(max)
    .refine(
      (percent) => Number(percent.toFixed(PERCENT_DIGIT_COUNT)) === percent,
      describeIssue('invalid_number', `percent must have at most ${PERCENT_DIGIT_COUNT} decimal places`),
    )

/** Null removes the amount. */
export const optionalAmountSchema = amountSchema.nullable().optional()

/** Null selects the business's default rate. */
export const taxRateIdSchema = idSchema.nullable().optional()

export const discountInputSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('percent'), value: createPercentSchema(0, 100) }),
  z.object({ type: z.literal('amount'), value: amountSchema }),
])

/** `value` is a percentage, or minor units. */
export const discountSchema = z.object({ type: z.enum(DISCOUNT_TYPES), value: z.number() })

export const itemRatesShape = {
  dailyRate: z.number(),
  weeklyRate: z.number().nullable(),
  monthlyRate: z.number().nullable(),
  /** Replaces the other three. */
  flatRate: z.number().nullable(),
}

export const usageTermsShape = {
  /** The meter use that one rental day includes. */
  dailyAllowance: z.number().nullable(),
  /** The price of each meter unit above the allowance. Null makes all use free. */
  usagePrice: z.number().nullable(),
}

export const lineTaxShape = {
  /** A percentage, such as 8.875. */
  taxRate: z.number(),
  /** Null where no tax rate applies. */
  taxName: z.string().nullable(),
}

const dateRangeSchema = z.object({ start: z.string(), end: z.string() })

/** `end` is the season's last day, and a negative `percent` is a reduction. */
export const seasonTermsSchema = dateRangeSchema.extend({ name: z.string(), percent: z.number() })

/** Consecutive billing periods that each cost `amount`, tax included. */
const periodGroupSchema = dateRangeSchema.extend({ periodCount: z.number(), amount: z.number() })

const priceBasisSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rates'),
    parts: z.array(z.object({ unit: z.enum(RATE_UNITS), count: z.number(), rate: z.number() })),
  }),
  z.object({ type: z.enum(['flat', 'override']) }),
  z.object({
    type: z.literal('adjustment'),
    percent: z.number().nullable(),
    baseAmount: z.number(),
    itemName: z.string().nullable(),
  }),
  z.object({ type: z.literal('charge'), kind: z.enum(CHARGE_KINDS), date: z.string() }),
])

/** One part of a booking's price: `unitAmount × qty`, times `dayCount` where that is not null. */
export const priceLineSchema = z.object({
  sourceKey: z.string(),
  kind: z.enum(PRICE_LINE_KINDS),
  label: z.string(),
  itemId: z.string().nullable(),
  qty: z.number(),
  unitAmount: z.number(),
  dayCount: z.number().nullable(),
  amount: z.number(),
  ...lineTaxShape,
  /** The billing period, on the invoice of a recurring booking. */
  period: dateRangeSchema.nullable(),
  /** What explains `unitAmount`. */
  basis: priceBasisSchema.nullable(),
})

export const priceSummaryShape = {
  /** The breakdown of the subtotal, summed over all billing periods. */
  priceLines: z.array(priceLineSchema),
  chargeTotal: z.number(),
  pricesIncludeTax: z.boolean(),
  taxes: z.array(z.object({ ...lineTaxShape, netAmount: z.number(), taxAmount: z.number() })),
  taxTotal: z.number(),
  /** The subtotal, charges and tax. After a cancellation, only the charges and their tax. */
  total: z.number(),
  /** Empty for a booking that is billed once. */
  periodGroups: z.array(periodGroupSchema),
}
