import type { Booking } from '@rentlark/contract'
import type { BillingPeriod, DateRange, Discount } from '@rentlark/domain'
import type { InputParsers } from '../..'

interface TermsFields<Quantity> extends DateRange {
  clientId: string
  items: { itemId: string; qty: Quantity }[]
  services: { serviceId: string; qty: Quantity }[]
}

/** What the inputs of the booking form and of the change request hold. */
export interface BookingValues extends TermsFields<string> {
  pickupTime: string
  returnTime: string
  notes: string
  internalNotes: string
  items: { itemId: string; qty: string; priceOverride?: string }[]
  // The change request has none of the price options.
  discount?: { type: Discount['type']; value: string }
  billingPeriod?: BillingPeriod
  autoRenew?: boolean
  billedThrough?: string
}

export const createBookingValues = (booking: Booking): BookingValues => ({
  clientId: booking.clientId,
  start: booking.start,
  end: booking.end,
  pickupTime: booking.pickupTime ?? '',
  returnTime: booking.returnTime ?? '',
  items: booking.items.map(({ itemId, qty }) => ({ itemId, qty: String(qty) })),
  services: booking.services.map(({ serviceId, qty }) => ({ serviceId, qty: String(qty) })),
  notes: booking.notes,
  internalNotes: booking.internalNotes ?? '',
})

/** Returns the request fields that the price depends on. An empty quantity becomes 0, which the schema refuses. */
export const parseTerms = (
  { clientId, start, end, items, services }: BookingValues,
  { parseNumber }: InputParsers,
): TermsFields<number> => ({
  clientId,
  start,
  end,
  items: items.map(({ itemId, qty }) => ({ itemId, qty: parseNumber(qty) ?? 0 })),
  services: services.map(({ serviceId, qty }) => ({ serviceId, qty: parseNumber(qty) ?? 0 })),
})

/** Returns the fields of `input` that differ from `savedInput`, so that a save does not undo someone else's edit. */
export const pickEditedFields = <Input extends object>(input: Input, savedInput: Input): Partial<Input> =>
  Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedInput[name as keyof Input]),
    ),
  ) as Partial<Input>
