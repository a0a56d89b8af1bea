import { billRecurringBookings } from '@rentlark/backend/jobs/recurring-billing.job'
import { countDays, getNextPeriodStart, type AddonName, type BillingPeriod } from '@rentlark/domain'
import type { TestMember } from '../testing'
import { renderItemPhoto } from './pictures'
import type { Catalogue } from './seed-catalogue'
import { getCyclicElement, getRelativeDate, setDayOffset, uploadPhoto, type Seeder } from './seeder'

const LONG_RENTAL_DAY_OFFSET = -34

interface DemoPricing {
  taxRate: { name: string; percent: number }
  pricesIncludeTax: boolean
  seasonName: string
  /** An item of its own that is out on an open-ended rental. */
  longRental?: { itemName: string; billingPeriod: BillingPeriod; chargeLabel: string }
}

const PRICING: Partial<Record<AddonName, DemoPricing>> = {
  vehicles: { taxRate: { name: 'VAT', percent: 20 }, pricesIncludeTax: true, seasonName: 'School holidays' },
  equipment: {
    taxRate: { name: 'GST', percent: 10 },
    pricesIncludeTax: false,
    seasonName: 'Building season',
  },
  property: {
    taxRate: { name: 'VAT', percent: 13.5 },
    pricesIncludeTax: true,
    seasonName: 'Festival weeks',
    longRental: { itemName: 'Flat 4, Merchant House', billingPeriod: 'month', chargeLabel: 'Replacement key' },
  },
  events: { taxRate: { name: 'Sales tax', percent: 8.625 }, pricesIncludeTax: false, seasonName: 'Wedding season' },
}

const getPricing = ({ manager }: Seeder): DemoPricing | undefined => PRICING[manager.business.industryAddon]

const deriveLongRates = (dailyRate: number): Record<'weeklyRate' | 'monthlyRate', number> => ({
  weeklyRate: 5 * dailyRate,
  monthlyRate: 16 * dailyRate,
})

/** Adds a default tax rate, weekly and monthly rates, and an upcoming season. */
export const seedPricingRules = async (seeder: Seeder, { items }: Catalogue): Promise<void> => {
  const { manager } = seeder
  const pricing = getPricing(seeder)
  if (!pricing) {
    return
  }
  const { id: defaultTaxRateId } = await manager.createTaxRate({ body: pricing.taxRate })
  await manager.updateBusiness({ body: { defaultTaxRateId, pricesIncludeTax: pricing.pricesIncludeTax } })
  await manager.createSeason({
    body: {
      name: pricing.seasonName,
      start: getRelativeDate(seeder, 8),
      end: getRelativeDate(seeder, 49),
      percent: 15,
    },
  })
  await Promise.all(
    items.map(({ id, dailyRate }) => manager.updateItem({ itemId: id, body: deriveLongRates(dailyRate) })),
  )
}

/** Adds a rental that renews itself, with a paid invoice from the recurring job for each period, and a new charge. */
export const seedLongRental = async (seeder: Seeder, { items }: Catalogue, client: TestMember): Promise<void> => {
  const { server, clock, manager, today } = seeder
  const rental = getPricing(seeder)?.longRental
  if (!rental) {
    return
  }
  setDayOffset(seeder, LONG_RENTAL_DAY_OFFSET)
  const { category, dailyRate, attrs, picture } = getCyclicElement(items, 0)
  const imageKeys = [await uploadPhoto(manager, renderItemPhoto(picture))]
  const item = await manager.createItem({
    body: { name: rental.itemName, category, dailyRate, ...deriveLongRates(dailyRate), attrs, imageKeys },
  })
  const recurrence = { start: getRelativeDate(seeder, LONG_RENTAL_DAY_OFFSET), billingPeriod: rental.billingPeriod }
  const end = getNextPeriodStart(recurrence, recurrence.start)
  const { id: bookingId } = await manager.createBooking({
    body: { ...recurrence, end, clientId: client.membershipId, itemId: item.id, autoRenew: true, confirm: true },
  })
  await manager.startBooking({ bookingId })

  for (let date = recurrence.start; date <= today; date = getNextPeriodStart(recurrence, date)) {
    setDayOffset(seeder, countDays(today, date))
    await billRecurringBookings({ ...server.createContext(), now: clock.getTime() })
    const { data: invoices } = await manager.listInvoices({ query: { bookingId, status: 'issued' } })
    for (const { id: invoiceId, total } of invoices) {
      await manager.createPayment({ body: { invoiceId, amount: total, method: 'transfer' } })
    }
  }
  await manager.createCharge({ bookingId, body: { kind: 'other', label: rental.chargeLabel, amount: 2500 } })
}
