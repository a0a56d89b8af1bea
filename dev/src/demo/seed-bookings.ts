import type { Booking, InvoiceDetail } from '@rentlark/contract'
import { createIssuedInvoice, type TestMember } from '../testing'
import type { Catalogue } from './seed-catalogue'
import type { ApprovedClients } from './seed-clients'
import { getCyclicElement, getRelativeDate, setDayOffset, type Seeder } from './seeder'

export const HISTORY_DAY_COUNT = 360
const HISTORY_BOOKING_COUNT = 27

export interface Rental {
  client: TestMember
  itemIndex: number
  /** The start and the end, in days from today. */
  dayOffsets: [start: number, end: number]
  serviceCount?: number
}

/** The client requests `rental` some days before its start. */
const requestRental = (
  seeder: Seeder,
  { items, services }: Catalogue,
  { client, itemIndex, dayOffsets: [start, end], serviceCount = 0 }: Rental,
): Promise<Booking> => {
  const item = getCyclicElement(items, itemIndex)
  setDayOffset(seeder, Math.min(0, start - 3))
  return client.createBooking({
    body: {
      items: [{ itemId: item.id, qty: Math.ceil(item.stockQuantity * 0.3) }],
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

/** Adds a year of completed and paid rentals. */
export const seedHistory = async (seeder: Seeder, catalogue: Catalogue, clients: ApprovedClients): Promise<void> => {
  for (let index = 0; index < HISTORY_BOOKING_COUNT; index++) {
    const start = 5 - HISTORY_DAY_COUNT + 12 * index + (index % 4)
    const { id: invoiceId, total } = await completeRental(seeder, catalogue, {
      client: getCyclicElement(Object.values(clients), index),
      itemIndex: index + Math.floor(index / 5),
      dayOffsets: [start, start + 2 + ((index * 5) % 7)],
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
