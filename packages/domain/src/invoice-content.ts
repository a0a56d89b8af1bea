import { calculateUnbilledAmount, type BilledDocument, type UnbilledAmount } from './billing'
import type { DateRange } from './dates'
import type { BookingStatus } from './enums'
import { calculatePriceLines, type BookingPriceLine, type BookingTerms } from './pricing'

interface Party {
  name: string
  address: string
  email: string | null
  phone: string | null
}

/** `taxRate` is a percentage. */
type TaxedLine = BookingPriceLine & { taxRate: number }

export interface InvoiceSource {
  business: Party
  client: Omit<Party, 'address'> & { legalName: string | null; address: string | null }
  booking: BookingTerms & { status: BookingStatus }
  documents: BilledDocument<TaxedLine>[]
}

/** What a draft shows, and what issuing stores. */
export interface InvoiceContent extends UnbilledAmount<TaxedLine> {
  seller: Party
  buyer: Party
  rentalPeriod: DateRange
}

/** Returns the content of a booking's next invoice. */
export const composeInvoice = ({ business, client, booking, documents }: InvoiceSource): InvoiceContent => {
  const priceLines = calculatePriceLines(booking).map((line) => ({ ...line, taxRate: 0 }))
  return {
    ...calculateUnbilledAmount({ status: booking.status, priceLines }, documents),
    seller: { name: business.name, address: business.address, email: business.email, phone: business.phone },
    buyer: {
      name: client.legalName ?? client.name,
      address: client.address ?? '',
      email: client.email,
      phone: client.phone,
    },
    rentalPeriod: { start: booking.start, end: booking.end },
  }
}
