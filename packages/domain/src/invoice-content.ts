import { calculateUnbilledAmount, type BillableBooking, type BilledDocument, type UnbilledAmount } from './billing'
import type { DateRange, IsoDate } from './dates'
import { FINISHED_BOOKING_STATUSES } from './deposits'
import { LIMITS } from './limits'
import { isRecurring, listDueLines, pricePeriods, type BookingPriceLine, type PricedBooking } from './pricing'
import { calculateTotals } from './tax'

interface Party {
  name: string
  address: string
  email: string | null
  phone: string | null
  taxId: string | null
  logoKey: string | null
  transferInstructions: string
}

export type TaxedBooking = PricedBooking & { pricesIncludeTax: boolean }

export interface InvoiceSource {
  business: Party
  client: Pick<Party, 'name' | 'email' | 'phone' | 'taxId'> & { legalName: string | null; address: string | null }
  booking: TaxedBooking
  documents: BilledDocument<BookingPriceLine>[]
}

/** What a draft shows, and what issuing stores. */
export interface InvoiceContent extends UnbilledAmount<BookingPriceLine> {
  pricesIncludeTax: boolean
  seller: Party
  buyer: Party
  rentalPeriod: DateRange
}

export const getBillableBooking = (booking: TaxedBooking, today: IsoDate): BillableBooking<BookingPriceLine> => ({
  dueLines: listDueLines(booking, today),
  pricesIncludeTax: booking.pricesIncludeTax,
})

const copyParty = ({ name, address, email, phone, taxId, logoKey, transferInstructions }: Party): Party => ({
  name,
  address,
  email,
  phone,
  taxId,
  logoKey,
  transferInstructions,
})

/** Returns the span of the billing periods in `lines`, or the booking's dates if they have none. */
const getRentalPeriod = (booking: DateRange, lines: BookingPriceLine[]): DateRange => {
  const dates = lines.flatMap(({ period }) => (period ? [period.start, period.end] : [])).sort()
  return { start: dates[0] ?? booking.start, end: dates.at(-1) ?? booking.end }
}

/** Returns the content of a booking's next document: an invoice, or with a negative total, a credit note. */
export const composeInvoice = (
  { business, client, booking, documents }: InvoiceSource,
  today: IsoDate,
): InvoiceContent => {
  const unbilledAmount = calculateUnbilledAmount(getBillableBooking(booking, today), documents)
  return {
    ...unbilledAmount,
    pricesIncludeTax: booking.pricesIncludeTax,
    seller: copyParty(business),
    buyer: copyParty({
      ...client,
      name: client.legalName ?? client.name,
      address: client.address ?? '',
      logoKey: null,
      transferInstructions: '',
    }),
    rentalPeriod: getRentalPeriod(booking, unbilledAmount.lines),
  }
}

/**
 * Returns the date from which a booking needs an invoice or a credit note if nothing changes: the earliest date if it
 * needs one now, and null if it never will. A request needs none. `billedAmount` is the total of its documents.
 */
export const findUnbilledDate = (booking: TaxedBooking & { billedAmount: number }, today: IsoDate): IsoDate | null => {
  const { status, pricesIncludeTax, billedAmount, billedThrough } = booking
  if (status === 'requested') {
    return null
  }
  if (calculateTotals(listDueLines(booking, today), pricesIncludeTax).total !== billedAmount) {
    return LIMITS.minDate
  }
  const periods = isRecurring(booking) && !FINISHED_BOOKING_STATUSES.includes(status) ? pricePeriods(booking) : []
  return (
    periods.find(({ start, amount }) => start > today && start > (billedThrough ?? today) && amount > 0)?.start ?? null
  )
}
