import type { DateRange, IsoDate } from '../dates'
import { prorateAmount } from '../percentages'
import { calculateMixPrice, type RatePart } from './rate-mix'
import type { ChargeKind, LineTax } from './terms'

/** In the order of a breakdown. */
export const PRICE_LINE_KINDS = ['item', 'season', 'service', 'discount', 'billed_elsewhere', 'charge'] as const
export type PriceLineKind = (typeof PRICE_LINE_KINDS)[number]

/** What explains the amount of a price line. */
export type PriceBasis =
  | { type: 'rates'; parts: RatePart[] }
  | { type: 'flat' | 'override' }
  | { type: 'adjustment'; percent: number | null; baseAmount: number; itemName: string | null }
  | { type: 'charge'; kind: ChargeKind; date: IsoDate }

export interface UnitPrice {
  unitAmount: number
  dayCount: number | null
  basis: PriceBasis | null
}

/** One part of a booking's price: `unitAmount × qty`, times `dayCount` where that is not null. */
export interface BookingPriceLine extends UnitPrice, LineTax {
  /** Stays the same across edits of the booking, so that invoices can be matched to the part. Its tax never changes. */
  sourceKey: string
  kind: PriceLineKind
  label: string
  itemId: string | null
  qty: number
  /** Includes tax if the booking's prices do. */
  amount: number
  /** The billing period, on a recurring booking. */
  period: DateRange | null
}

export type TaxedAmount = LineTax & { amount: number }

type LineIdentity = Pick<BookingPriceLine, 'sourceKey' | 'kind' | 'label'>
type LineSource = LineTax & Partial<Pick<BookingPriceLine, 'itemId' | 'qty'>>

export const createFixedPrice = (unitAmount: number, basis: PriceBasis | null = null): UnitPrice => ({
  unitAmount,
  dayCount: null,
  basis,
})

export const createMixPrice = (parts: RatePart[]): UnitPrice => {
  const basis = { type: 'rates', parts } as const
  return parts.length === 1 && parts[0]?.unit === 'day'
    ? { unitAmount: parts[0].rate, dayCount: parts[0].count, basis }
    : createFixedPrice(calculateMixPrice(parts), basis)
}

export const createPriceLine = (
  { sourceKey, kind, label }: LineIdentity,
  { itemId = null, qty = 1, taxRate, taxName }: LineSource,
  { unitAmount, dayCount, basis }: UnitPrice,
): BookingPriceLine => ({
  sourceKey,
  kind,
  label,
  unitAmount,
  dayCount,
  basis,
  itemId,
  qty,
  amount: unitAmount * qty * (dayCount ?? 1),
  taxRate,
  taxName,
  period: null,
})

export const getTaxKey = ({ taxRate, taxName }: LineTax): string => `${taxRate}%${taxName ?? ''}`

/** The inverse of `getTaxKey`. */
export const parseTaxKey = (taxKey: string): LineTax => ({
  taxRate: Number.parseFloat(taxKey),
  taxName: taxKey.slice(taxKey.indexOf('%') + 1) || null,
})

/** Returns one sum per tax rate. */
export const sumAmountsByTax = (lines: TaxedAmount[]): TaxedAmount[] => {
  const sums = new Map<string, TaxedAmount>()
  for (const { taxRate, taxName, amount } of lines) {
    const key = getTaxKey({ taxRate, taxName })
    sums.set(key, { taxRate, taxName, amount: amount + (sums.get(key)?.amount ?? 0) })
  }
  return [...sums.values()]
}

interface Deduction {
  kind: 'discount' | 'billed_elsewhere'
  /** At most the sum of the bases. */
  amount: number
  percent: number | null
}

// The apps, mail and PDFs translate `kind`; these labels are for other readers of the API.
const DEDUCTION_LABELS = { discount: 'Discount', billed_elsewhere: 'Billed elsewhere' }

/** Returns negative lines that add up to the deduction, prorated across `bases`, which has one entry per tax rate. */
export const createDeductionLines = (
  { kind, amount, percent }: Deduction,
  bases: TaxedAmount[],
): BookingPriceLine[] => {
  const shares =
    amount > 0
      ? prorateAmount(
          amount,
          bases.map((base) => base.amount),
        )
      : []
  return bases.flatMap((base, index) => {
    const share = shares[index]
    const basis = { type: 'adjustment', percent, baseAmount: base.amount, itemName: null } as const
    const identity = { sourceKey: `${kind}:${getTaxKey(base)}`, kind, label: DEDUCTION_LABELS[kind] }
    return share ? [createPriceLine(identity, base, createFixedPrice(-share, basis))] : []
  })
}
