import type { Booking } from '@rentlark/contract'
import { DEFAULT_BILLING_OPTIONS, type BillingOptions, type Formatter } from '@rentlark/domain'
import type { InputParsers } from '../..'
import { parseTerms, type BookingValues } from './booking-values'

/** Returns `values` with the overrides, the discount and the billing options of `booking`, or with the defaults. */
export const addPriceOptions = (
  values: BookingValues,
  booking: Booking | null,
  formatter: Formatter,
): BookingValues => {
  const { discount, billingPeriod, autoRenew, billedThrough } = booking ?? DEFAULT_BILLING_OPTIONS
  const formatDiscount = discount?.type === 'amount' ? formatter.formatAmountInput : formatter.formatNumberInput
  return {
    ...values,
    items: values.items.map((row, index) => ({
      ...row,
      priceOverride: formatter.formatAmountInput(booking?.items[index]?.priceOverride),
    })),
    discount: { type: discount?.type ?? 'percent', value: formatDiscount(discount?.value) },
    billingPeriod,
    autoRenew,
    billedThrough: billedThrough ?? '',
  }
}

type PricedTerms = ReturnType<typeof parseTerms> & BillingOptions

/** Like `parseTerms`, with the values of `addPriceOptions`. */
export const parsePricedTerms = (values: BookingValues, parsers: InputParsers): PricedTerms => {
  const { discount, billingPeriod = 'once', autoRenew = false, billedThrough } = values
  const terms = parseTerms(values, parsers)
  const discountValue =
    (discount?.type === 'amount' ? parsers.parseAmount : parsers.parseNumber)(discount?.value ?? '') ?? 0
  return {
    ...terms,
    items: terms.items.map((row, index) => ({
      ...row,
      priceOverride: parsers.parseAmount(values.items[index]?.priceOverride ?? '') ?? null,
    })),
    discount: discount && discountValue !== 0 ? { type: discount.type, value: discountValue } : null,
    billingPeriod,
    autoRenew,
    billedThrough: billedThrough || null,
  }
}
