import type { RunningServer } from '@rentlark/backend/server'
import { createConfirmedBooking, createIssuedInvoice, createTestBusiness, type InvoicedBusiness } from './fixtures'

/**
 * Creates a business with 20% VAT, a confirmed booking of a van from 1 to 10 March 2131, and its invoice of 360.00. The
 * van costs 50.00 a day or 200.00 a week, and has a deposit of 300.00.
 */
export const createTaxedRental = async (server: RunningServer): Promise<InvoicedBusiness> => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const taxRate = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  await manager.updateBusiness({ body: { defaultTaxRateId: taxRate.id } })
  await manager.updateItem({ itemId: item.id, body: { weeklyRate: 20_000, deposit: 30_000 } })
  const { id: bookingId } = await createConfirmedBooking(business, { end: '2131-03-10' })
  const invoice = await createIssuedInvoice(manager, { bookingId })
  return { ...business, bookingId, invoice, invoiceId: invoice.id }
}
