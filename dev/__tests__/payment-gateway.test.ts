import { afterAll, beforeAll, expect, jest, test } from '@jest/globals'
import { createCheckoutGateway, type PaymentSheet } from '@rentlark/app-core/api'
import { createLogger } from '@rentlark/backend/setup/logger'
import { createFakePaymentGateway, createInMemoryCardProcessor } from '../src/payment-gateway'
import { createInvoicedBusiness, startTestServer, type TestServer } from '../src/testing'

const cardProcessor = createInMemoryCardProcessor({ lateSuccessDelayMs: 500 })
let server: TestServer

beforeAll(async () => {
  const logger = Object.assign(createLogger(), { silent: true })
  server = await startTestServer({ createAdapters: () => ({ cardProcessor, logger }) })
}, 120_000)
afterAll(() => server.stop(), 120_000)

test.each([
  [18_000, 'succeeded', 'paid'],
  [18_002, 'declined', 'issued'],
  [18_003, 'cancelled', 'issued'],
  [18_004, 'succeeded', 'paid'],
])('the fake gateway reports %i as %s, and the invoice is %s', async (total, expectedResult, expectedStatus) => {
  const { client, invoiceId } = await createInvoicedBusiness(server, total)
  const gateway = createFakePaymentGateway(client, cardProcessor)

  const intent = await gateway.createIntent(invoiceId)

  expect(await gateway.confirm(intent.id)).toBe(expectedResult)
  expect((await client.getInvoice({ invoiceId })).status).toBe(expectedStatus)
})

test('reports a charge whose sheet was closed, and does not reopen the sheet after a failed confirmation', async () => {
  const { client, invoiceId } = await createInvoicedBusiness(server)
  const open = jest.fn<PaymentSheet['open']>(async (_checkoutUrl, { intentId }) => {
    cardProcessor.submitCheckout(intentId, 'pay')
    return 'closed'
  })
  const gateway = createCheckoutGateway(client, { app: 'web', open })
  const intent = await gateway.createIntent(invoiceId)
  jest.spyOn(cardProcessor, 'cancelCheckout').mockRejectedValueOnce(new Error('connection reset'))

  await expect(gateway.confirm(intent.id)).rejects.toMatchObject({ status: 503 })
  expect(await gateway.confirm(intent.id)).toBe('succeeded')
  expect(open).toHaveBeenCalledTimes(1)
})
