import { countRentalDays, type DateRange } from './dates'
import type { ServiceUnit } from './enums'

/** An item of a booking. Name, rate and deposit are those of the time when it was added. */
export interface ItemLine {
  id: string
  itemId: string
  name: string
  qty: number
  dailyRate: number
  deposit: number
}

/** A service of a booking. Name and price are those of the time when it was added. */
export interface ServiceLine {
  id: string
  serviceId: string
  name: string
  qty: number
  price: number
  per: ServiceUnit
}

/** Everything that a booking's price depends on. */
export interface BookingTerms extends DateRange {
  items: ItemLine[]
  services: ServiceLine[]
}

/** One part of a booking's price: `unitAmount × qty`, times `dayCount` where that is not null. */
export interface BookingPriceLine {
  /** Stays the same across edits of the booking, so that invoices can be matched to the part. */
  sourceKey: string
  kind: 'item' | 'service'
  label: string
  qty: number
  unitAmount: number
  dayCount: number | null
  amount: number
}

const createPriceLine = (
  kind: BookingPriceLine['kind'],
  { id, name, qty }: ItemLine | ServiceLine,
  unitAmount: number,
  dayCount: number | null,
): BookingPriceLine => ({
  sourceKey: `${kind}:${id}`,
  kind,
  label: name,
  qty,
  unitAmount,
  dayCount,
  amount: unitAmount * qty * (dayCount ?? 1),
})

/** Returns one line per item, then one per service. */
export const calculatePriceLines = (terms: BookingTerms): BookingPriceLine[] => {
  const dayCount = countRentalDays(terms)
  return [
    ...terms.items.map((item) => createPriceLine('item', item, item.dailyRate, dayCount)),
    ...terms.services.map((service) =>
      createPriceLine('service', service, service.price, service.per === 'day' ? dayCount : null),
    ),
  ]
}

export const calculateSubtotal = (terms: BookingTerms): number =>
  calculatePriceLines(terms).reduce((sum, { amount }) => sum + amount, 0)

/** Returns the deposit of all units, which is outside the subtotal. */
export const calculateDeposit = ({ items }: Pick<BookingTerms, 'items'>): number =>
  items.reduce((sum, { deposit, qty }) => sum + deposit * qty, 0)
