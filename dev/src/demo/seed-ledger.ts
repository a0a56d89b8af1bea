import { calculateDeposit } from '@rentlark/domain'
import { createIssuedInvoice, type TestMember } from '../testing'
import { bookRental } from './seed-bookings'
import type { Catalogue } from './seed-catalogue'
import { setDayOffset, type Seeder } from './seeder'

/** Adds a prepaid rental that came back early, with a credit note, a refund due and its deposit still held. */
export const seedEarlyReturn = async (seeder: Seeder, catalogue: Catalogue, client: TestMember): Promise<void> => {
  const { manager } = seeder
  const booking = await bookRental(seeder, catalogue, { client, itemIndex: 0, dayOffsets: [-32, -28] })
  const bookingId = booking.id
  const deposit = calculateDeposit(booking)
  const { id: invoiceId, total } = await createIssuedInvoice(manager, { bookingId })
  await manager.createPayment({ body: { invoiceId, amount: total, method: 'transfer' } })
  if (deposit > 0) {
    await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: deposit, method: 'card' } })
  }

  setDayOffset(seeder, -30)
  const { subtotal } = await manager.completeBooking({ bookingId, body: { shortenEnd: true } })
  // A flat rate stays the same after an early return.
  if (subtotal < booking.subtotal) {
    await manager.createCreditNote({ body: { bookingId } })
  }
}
