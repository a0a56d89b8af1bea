import { expect, test } from '@jest/globals'
import { createBooking, createConfirmedBooking, createIssuedInvoice, createTestBusiness } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

const TOLL = { kind: 'toll', label: 'Bridge toll', amount: 1000 } as const

test('bills a charge after completion outside the subtotal, then its correction and its removal', async () => {
  const business = await createTestBusiness(server)
  const { manager, client, item } = business
  const { id: bookingId } = await createConfirmedBooking(business)
  await manager.startBooking({ bookingId })
  await manager.completeBooking({ bookingId })
  await createIssuedInvoice(manager, { bookingId })

  const { id: chargeId } = await manager.createCharge({ bookingId, body: TOLL })
  expect(await client.getBooking({ bookingId })).toMatchObject({
    subtotal: 15_000,
    total: 16_000,
    unbilledAmount: 1000,
    charges: [{ ...TOLL, itemId: item.id }],
  })
  expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({
    total: 1000,
    lines: [{ label: 'Bridge toll' }],
  })

  await manager.updateCharge({ bookingId, chargeId, body: { amount: 1250 } })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ unbilledAmount: 250 })
  await manager.deleteCharge({ bookingId, chargeId })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ unbilledAmount: -1000, charges: [] })
})

test('bills only the charges of a cancelled booking, with no discount', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: bookingId } = await createBooking(business, { discount: { type: 'amount', value: 500 } })
  await manager.cancelBooking({ bookingId })

  await manager.createCharge({ bookingId, body: { kind: 'other', label: 'Cancellation fee', amount: 2500 } })

  expect(await manager.getBooking({ bookingId })).toMatchObject({ total: 2500 })
  expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({ total: 2500, lines: [{ kind: 'charge' }] })
})

test('keeps the stored tax through a correction, and credits the difference after a change of rate', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: bookingId } = await createBooking(business)
  const { id: taxRateId } = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  const { id: chargeId } = await manager.createCharge({ bookingId, body: { ...TOLL, taxRateId } })
  expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({ taxTotal: 200, total: 16_200 })
  await manager.updateTaxRate({ taxRateId, body: { percent: 25 } })

  expect(await manager.updateCharge({ bookingId, chargeId, body: { label: 'Tunnel', taxRateId } })).toMatchObject({
    taxRate: 20,
  })
  await manager.updateCharge({ bookingId, chargeId, body: { taxRateId: null } })

  expect(await manager.getBooking({ bookingId })).toMatchObject({ total: 16_000, unbilledAmount: -200 })
})

test('links a charge only to an incident of its own booking', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: bookingId } = await createConfirmedBooking(business)
  const otherBooking = await createBooking(business)
  const { id: incidentId } = await manager.createIncident({
    body: { bookingId, type: 'damage', occurredAt: server.clock.getTime(), description: 'Dent in the rear door' },
  })
  const body = { kind: 'damage', label: 'Rear door', amount: 30_000, incidentId } as const

  const charge = await manager.createCharge({ bookingId, body })

  expect(charge).toMatchObject(body)
  await expect(manager.createCharge({ bookingId: otherBooking.id, body })).rejects.toMatchObject({ status: 404 })
  await expect(manager.deleteCharge({ bookingId: otherBooking.id, chargeId: charge.id })).rejects.toMatchObject({
    status: 404,
  })
})

test('returns 422 when a charge takes the total past the limit', async () => {
  const business = await createTestBusiness(server)
  const { id: bookingId } = await createBooking(business)

  await expect(business.manager.createCharge({ bookingId, body: { ...TOLL, amount: 10 ** 13 } })).rejects.toMatchObject(
    {
      status: 422,
      details: { issues: [{ path: 'amount', code: 'amount_too_large' }] },
    },
  )
})
