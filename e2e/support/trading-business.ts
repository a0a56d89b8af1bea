import {
  createBooking,
  createIssuedInvoice,
  createTestBusiness,
  type TestBusiness,
  type TestServer,
} from '@rentlark/dev/testing'

/** Invoices 150.00 and credits 50.00, both plus 20% of tax; receives 70.00; and holds a deposit of 300.00. */
export const createTradingBusiness = async (server: TestServer): Promise<TestBusiness> => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: defaultTaxRateId } = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  await manager.updateBusiness({ body: { defaultTaxRateId } })
  const { id: bookingId } = await createBooking(business)
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })
  await manager.createPayment({ body: { invoiceId, amount: 7000, method: 'cash' } })
  await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: 30_000 } })
  await manager.updateBooking({ bookingId, body: { end: '2131-03-03' } })
  await manager.createCreditNote({ body: { bookingId } })
  return business
}
