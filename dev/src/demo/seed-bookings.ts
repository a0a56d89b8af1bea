import type { Booking, InvoiceDetail } from '@rentlark/contract'
import { createIssuedInvoice, type TestMember } from '../testing'
import type { Catalogue } from './seed-catalogue'
import type { ApprovedClients } from './seed-clients'
import { getCyclicElement, getRelativeDate, setDayOffset, type Seeder } from './seeder'

export const HISTORY_DAY_COUNT = 360
const TURNAROUND_DAY_COUNT = 4
const HISTORY_BOOKING_COUNT = 27

export interface Rental {
  client: TestMember
  itemIndex: number
  /** The count of consecutive items from `itemIndex`. */
  itemCount?: number
  /** The fraction of each item's stock. */
  stockShare?: number
  /** The start and the end, in days from today. */
  dayOffsets: [start: number, end: number]
  serviceCount?: number
}

/** The client requests `rental` some days before its start. */
const requestRental = (
  seeder: Seeder,
  { items, services }: Catalogue,
  { client, itemIndex, itemCount = 1, stockShare = 0.3, dayOffsets: [start, end], serviceCount = 0 }: Rental,
): Promise<Booking> => {
  const rentedItems = Array.from({ length: itemCount }, (_, index) => getCyclicElement(items, itemIndex + index))
  setDayOffset(seeder, Math.min(0, start - 3))
  return client.createBooking({
    body: {
      items: rentedItems.map(({ id, stockQuantity }) => ({ itemId: id, qty: Math.ceil(stockQuantity * stockShare) })),
      start: getRelativeDate(seeder, start),
      end: getRelativeDate(seeder, end),
      services: services.slice(0, serviceCount).map(({ id }) => ({ serviceId: id })),
    },
  })
}

/** Confirms `rental`, and starts it if its start is in the past. */
export const bookRental = async (seeder: Seeder, catalogue: Catalogue, rental: Rental): Promise<Booking> => {
  const { id: bookingId } = await requestRental(seeder, catalogue, rental)
  const booking = await seeder.manager.confirmBooking({ bookingId })
  if (rental.dayOffsets[0] >= 0) {
    return booking
  }
  setDayOffset(seeder, rental.dayOffsets[0])
  return seeder.manager.startBooking({ bookingId })
}

const completeRental = async (seeder: Seeder, catalogue: Catalogue, rental: Rental): Promise<InvoiceDetail> => {
  const { id: bookingId } = await bookRental(seeder, catalogue, rental)
  setDayOffset(seeder, rental.dayOffsets[1])
  await seeder.manager.completeBooking({ bookingId })
  return createIssuedInvoice(seeder.manager, { bookingId })
}

/** Adds a year of completed and paid rentals. They are few, so they are long, or for an event, take most of the stock. */
export const seedHistory = async (seeder: Seeder, catalogue: Catalogue, clients: ApprovedClients): Promise<void> => {
  const isEventBusiness = seeder.definition.details.industryAddon === 'events'
  const itemCount = catalogue.items.length
  const freeDayOffsets = new Map<number, number>()
  for (let index = 0; index < HISTORY_BOOKING_COUNT; index++) {
    const itemIndex = (index + Math.floor(index / 5)) % itemCount
    const end = 15 - HISTORY_DAY_COUNT + 12 * index + (index % 3)
    const dayCount = isEventBusiness ? 4 + (index % 4) : 35 + ((index * 17) % 49)
    const start = Math.max(end - dayCount, freeDayOffsets.get(itemIndex) ?? 5 - HISTORY_DAY_COUNT)
    freeDayOffsets.set(itemIndex, end + TURNAROUND_DAY_COUNT)
    const { id: invoiceId, total } = await completeRental(seeder, catalogue, {
      client: getCyclicElement(Object.values(clients), index),
      itemIndex,
      itemCount: isEventBusiness ? itemCount - (index % 3) : 1,
      stockShare: 0.8,
      dayOffsets: [start, end],
      serviceCount: index % 3,
    })
    await seeder.manager.createPayment({
      body: { invoiceId, amount: total, method: index % 4 === 0 ? 'cash' : 'transfer' },
    })
  }
}

/** Adds a booking in each state that needs attention. Returns the regular client's active booking. */
export const seedCurrentBookings = async (
  seeder: Seeder,
  catalogue: Catalogue,
  { regular, overdue, expiring, requesting }: ApprovedClients,
): Promise<Booking> => {
  const { manager } = seeder
  const overdueInvoice = await completeRental(seeder, catalogue, {
    client: overdue,
    itemIndex: 4,
    dayOffsets: [-27, -22],
  })
  await manager.createPayment({
    body: { invoiceId: overdueInvoice.id, amount: Math.round(overdueInvoice.total / 500) * 100, method: 'cash' },
  })
  const reportedInvoice = await completeRental(seeder, catalogue, {
    client: requesting,
    itemIndex: 3,
    dayOffsets: [-9, -6],
    serviceCount: 1,
  })

  await bookRental(seeder, catalogue, { client: overdue, itemIndex: 1, dayOffsets: [-6, -1] })
  await bookRental(seeder, catalogue, { client: expiring, itemIndex: 2, dayOffsets: [-4, 0], serviceCount: 1 })
  const activeBooking = await bookRental(seeder, catalogue, {
    client: regular,
    itemIndex: 0,
    dayOffsets: [-2, 3],
    serviceCount: 1,
  })
  await createIssuedInvoice(manager, { bookingId: activeBooking.id })
  await bookRental(seeder, catalogue, { client: requesting, itemIndex: 3, dayOffsets: [0, 4], serviceCount: 2 })
  await bookRental(seeder, catalogue, { client: regular, itemIndex: 2, dayOffsets: [9, 12] })

  const changedBooking = await bookRental(seeder, catalogue, { client: overdue, itemIndex: 4, dayOffsets: [3, 6] })
  await overdue.requestBookingChange({
    bookingId: changedBooking.id,
    body: { start: changedBooking.start, end: getRelativeDate(seeder, 8) },
  })
  const cancelledBooking = await requestRental(seeder, catalogue, {
    client: expiring,
    itemIndex: 1,
    dayOffsets: [4, 5],
  })
  await expiring.cancelBooking({ bookingId: cancelledBooking.id })
  await requestRental(seeder, catalogue, { client: requesting, itemIndex: 0, dayOffsets: [6, 10], serviceCount: 1 })
  await requesting.createPayment({
    body: { invoiceId: reportedInvoice.id, amount: reportedInvoice.total, method: 'transfer' },
  })
  return activeBooking
}
