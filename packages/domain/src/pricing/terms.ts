import type { DateRange, IsoDate } from '../dates'
import type { ServiceUnit } from '../enums'

export const BILLING_PERIODS = ['once', 'week', 'month'] as const
export type BillingPeriod = (typeof BILLING_PERIODS)[number]

export const CHARGE_KINDS = ['fuel', 'toll', 'fine', 'cleaning', 'damage', 'late', 'usage', 'other'] as const
export type ChargeKind = (typeof CHARGE_KINDS)[number]

export const DISCOUNT_TYPES = ['percent', 'amount'] as const

export interface Discount {
  type: (typeof DISCOUNT_TYPES)[number]
  /** A percentage, or minor units. */
  value: number
}

export interface LineTax {
  /** A percentage, such as 8.875. */
  taxRate: number
  /** Null where no tax rate applies. */
  taxName: string | null
}

export interface ItemRates {
  dailyRate: number
  weeklyRate: number | null
  monthlyRate: number | null
  /** Replaces the other three. */
  flatRate: number | null
}

export interface SeasonTerms {
  name: string
  start: IsoDate
  /** The season's last day. */
  end: IsoDate
  /** Negative for a reduction. */
  percent: number
}

/** An item of a booking. Name, rates, seasons, tax and deposit are those of the time when it was added. */
export interface ItemLine extends ItemRates, LineTax {
  id: string
  itemId: string
  name: string
  qty: number
  deposit: number
  /** The price of one unit for the rental, or for a full period of a recurring booking. No season adjusts it. */
  priceOverride: number | null
  seasons: SeasonTerms[]
}

/** A service of a booking. Name, price and tax are those of the time when it was added. */
export interface ServiceLine extends LineTax {
  id: string
  serviceId: string
  name: string
  qty: number
  price: number
  per: ServiceUnit
}

export interface ChargeLine extends LineTax {
  id: string
  kind: ChargeKind
  label: string
  amount: number
  date: IsoDate
  itemId: string | null
}

export interface BillingSchedule extends DateRange {
  billingPeriod: BillingPeriod
}

/** Everything that a booking's subtotal depends on. */
export interface BookingTerms extends BillingSchedule {
  items: ItemLine[]
  services: ServiceLine[]
  discount: Discount | null
}

/** Returns the deposit of all units, which is outside the subtotal. */
export const calculateDeposit = ({ items }: Pick<BookingTerms, 'items'>): number =>
  items.reduce((sum, { deposit, qty }) => sum + deposit * qty, 0)
