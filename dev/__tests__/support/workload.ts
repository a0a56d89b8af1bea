import { expect } from '@jest/globals'
import type { Booking, Incident, Invoice, Payment } from '@rentlark/contract'
import { createIssuedInvoice, createItem, uploadTestImage, waitUntil } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import sharp from 'sharp'
import { listIndexes, mapConcurrently, type Cluster } from './cluster'
import { checkInvariants, listAll, listSortedIds } from './invariants'

const CALLER_COUNT = 4
// A job of a replica that was killed returns to its queue after 90 seconds.
const MAIL_TIMEOUT_MS = 400_000

/** Books, invoices, pays and reports damage in a loop, with callers that retry, until `verifyResult` is called. */
export const startWorkload = async ({ manager, client, deployment }: Cluster) => {
  const item = await createItem(manager)
  const acknowledged = {
    bookings: [] as Booking[],
    invoices: [] as Invoice[],
    payments: [] as Payment[],
    incidents: [] as Incident[],
  }
  let rentalCount = 0
  let isRunning = true

  const runRental = async () => {
    const start = addDays('2100-01-01', 2 * rentalCount++)
    const booking = await manager.createBooking({
      body: { clientId: client.id, itemId: item.id, start, end: addDays(start, 2) },
    })
    const bookingId = booking.id
    acknowledged.bookings.push(await manager.confirmBooking({ bookingId }))
    const invoice = await createIssuedInvoice(manager, { bookingId })
    acknowledged.invoices.push(invoice)
    acknowledged.payments.push(
      await manager.createPayment({ body: { invoiceId: invoice.id, amount: 4000, method: 'cash' } }),
    )
    const imageKeys = [await uploadTestImage(manager)]
    acknowledged.incidents.push(
      await manager.createIncident({
        body: { bookingId, type: 'damage', occurredAt: Date.now(), description: 'Dent in the door', imageKeys },
      }),
    )
  }
  const callers = Promise.allSettled(
    listIndexes(CALLER_COUNT).map(async () => {
      while (isRunning) {
        await runRental()
      }
    }),
  )

  const waitForProgress = async () => {
    const expectedCount = acknowledged.incidents.length + 2
    await waitUntil('two more rentals', () => acknowledged.incidents.length >= expectedCount, 120_000)
  }

  const verifyResult = async () => {
    isRunning = false
    expect((await callers).filter(({ status }) => status === 'rejected')).toEqual([])
    const stored = { ...(await checkInvariants(manager)), incidents: await listAll(manager.listIncidents) }
    for (const kind of ['bookings', 'invoices', 'payments', 'incidents'] as const) {
      expect(listSortedIds(stored[kind])).toEqual(listSortedIds(acknowledged[kind]))
    }
    expect(new Set([...stored.bookings, ...stored.invoices].map(({ status }) => status))).toEqual(
      new Set(['confirmed', 'part_paid']),
    )
    await mapConcurrently(stored.incidents, CALLER_COUNT, async ({ imageKeys }) => {
      const { info } = await sharp(Buffer.from(await manager.getMedia({ key: imageKeys[0]! })))
        .raw()
        .toBuffer({ resolveWithObject: true })
      expect(info).toMatchObject({ width: 320, height: 240 })
    })
    for (const { number } of stored.invoices) {
      const subjectPattern = new RegExp(`^Invoice ${number}\\b`)
      await waitUntil(
        `the mail of invoice ${number}`,
        () => deployment.smtpSink.messages.some(({ subject }) => subjectPattern.test(subject!)),
        MAIL_TIMEOUT_MS,
      )
    }
  }

  return { waitForProgress, verifyResult }
}
