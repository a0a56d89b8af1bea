import {
  DEFAULT_BILLING_OPTIONS,
  deriveBillingState,
  type BillingOptions,
  type ItemLine,
  type PricedBooking,
  type ServiceLine,
} from '../../src'

const NO_TAX = { taxRate: 0, taxName: null }

export const createItemLine = (fields: Partial<ItemLine> = {}): ItemLine => ({
  id: 'a',
  itemId: 'van',
  name: 'Van',
  qty: 1,
  dailyRate: 5000,
  weeklyRate: null,
  monthlyRate: null,
  flatRate: null,
  priceOverride: null,
  seasons: [],
  deposit: 0,
  ...NO_TAX,
  ...fields,
})

export const createServiceLine = (fields: Partial<ServiceLine> = {}): ServiceLine => ({
  id: 'b',
  serviceId: 'strap',
  name: 'Strap',
  qty: 1,
  price: 1000,
  per: 'booking',
  ...NO_TAX,
  ...fields,
})

/** A confirmed booking, by default of one item at 50.00 a day for 3 days. */
export const createPricedBooking = (fields: Partial<PricedBooking & BillingOptions> = {}) => {
  const booking = {
    ...DEFAULT_BILLING_OPTIONS,
    status: 'confirmed' as const,
    start: '2027-03-01',
    end: '2027-03-04',
    items: [createItemLine()],
    services: [],
    charges: [],
    ...fields,
  }
  return { ...booking, ...deriveBillingState(booking) }
}
