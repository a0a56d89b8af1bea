import type { Booking, EndpointInput } from '@rentlark/contract'
import type { DateRange } from '@rentlark/domain'
import type { Catalogue } from './seed-catalogue'
import { getCyclicElement, getRelativeDate, setDayOffset, type Seeder } from './seeder'

/** A tent, two PA systems, chairs and tables for 120 guests, and chairs for the ceremony. */
const WEDDING_LINES: [itemIndex: number, qty: number][] = [
  [4, 1],
  [1, 2],
  [2, 120],
  [3, 15],
  [5, 80],
]

/** Adds a block, and for its industry a multi-item order or a swap during `activeBooking`. */
export const seedOrders = async (
  seeder: Seeder,
  { items, services }: Catalogue,
  activeBooking: Booking,
): Promise<void> => {
  const { manager, definition } = seeder
  const getItemId = (index: number): string => getCyclicElement(items, index).id
  const getRange = (start: number, end: number): DateRange => ({
    start: getRelativeDate(seeder, start),
    end: getRelativeDate(seeder, end),
  })
  const blockItem = (fields: Omit<EndpointInput<'createItemBlock', 'body'>, 'kind'>): Promise<unknown> =>
    manager.createItemBlock({ body: { ...fields, kind: 'maintenance' } })
  setDayOffset(seeder, 0)

  if (definition.details.industryAddon === 'events') {
    await manager.createBooking({
      body: {
        ...getRange(14, 16),
        clientId: activeBooking.clientId,
        pickupTime: '08:30',
        returnTime: '11:00',
        items: WEDDING_LINES.map(([index, qty]) => ({ itemId: getItemId(index), qty })),
        services: [{ serviceId: getCyclicElement(services, 0).id }],
        notes: 'Wedding for 120 guests. Ceremony on the lawn, dinner in the tent.',
        internalNotes: 'Deliver through the north gate.',
        confirm: true,
      },
    })
    await blockItem({ ...getRange(1, 6), itemId: getItemId(2), qty: 12, note: 'Respray' })
  } else if (definition.details.industryAddon === 'equipment') {
    const { id: bookingId, itemId } = activeBooking
    await manager.swapBookingItem({ bookingId, body: { itemId, replacementItemId: getItemId(5) } })
    await blockItem({ ...getRange(0, 4), itemId, note: 'Replace the engine cover' })
  } else {
    await blockItem({ ...getRange(7, 9), itemId: getItemId(3), note: 'Annual check' })
  }
}
