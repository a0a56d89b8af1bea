import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import { createClient, createInvoicedBusiness, type TestMember } from '@rentlark/dev/testing'
import { reconcileCheckouts } from '../src/jobs/checkouts.job'
import { createProcessorClient } from '../src/payment/processor-client'
import { createLogger } from '../src/setup/logger'
import { recordCash } from './support/invoices'
import { listBillingNotificationTypes } from './support/notifications'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const MINUTE_MS = 60_000
const PROCESSOR_FAILURE = { status: 503, code: 'service_unavailable', details: { reason: 'card_processor_failed' } }

const logger = Object.assign(createLogger(), { silent: true })
const processor = createInMemoryCardProcessor({ lateSuccessDelayMs: Infinity })
const server = setUpServer(() => ({ createAdapters: () => ({ cardProcessor: processor, logger }) }))

afterEach(() => {
  jest.restoreAllMocks()
})

const openCheckout = async (total?: number) => {
  const business = await createInvoicedBusiness(server, total)
  const intent = await business.client.createPaymentIntent({ body: { invoiceId: business.invoiceId } })
  return { ...business, intent, intentId: intent.id }
}

const listPaymentStates = async (member: TestMember) =>
  (await member.listPayments({ query: {} })).data
    .map(({ method, amount, status, checkoutStatus }) => `${method} ${amount} ${checkoutStatus ?? status}`)
    .sort()

describe('results', () => {
  test('acceptance check 6: a card payment of 180.00 pays the invoice, and the manager sees it', async () => {
    const { manager, client, invoiceId, intent, intentId } = await openCheckout()
    expect(intent.amount).toBe(18_000)
    expect(await client.confirmPaymentIntent({ intentId })).toEqual({ result: 'pending' })

    processor.submitCheckout(intentId, 'pay')

    const results = await Promise.all([
      client.confirmPaymentIntent({ intentId }),
      client.confirmPaymentIntent({ intentId }),
      client.cancelPaymentIntent({ intentId }),
    ])
    expect(results).toEqual(Array(3).fill({ result: 'succeeded' }))
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', paid: 18_000 })
    expect(await listPaymentStates(manager)).toEqual(['card 18000 succeeded'])
    expect(await listBillingNotificationTypes(manager)).toEqual(['payment_received'])
    expect(await listBillingNotificationTypes(client)).toEqual(['invoice_issued', 'payment_received'])
  })

  test.each([
    [18_002, 'declined'],
    [18_003, 'cancelled'],
  ])('acceptance check 7: a payment of %i is %s, and the invoice stays issued', async (total, result) => {
    const { client, invoice, invoiceId, intentId } = await openCheckout(total)

    processor.submitCheckout(intentId, 'pay')

    expect(await client.confirmPaymentIntent({ intentId })).toEqual({ result })
    expect(await client.cancelPaymentIntent({ intentId })).toEqual({ result })
    expect(await client.getInvoice({ invoiceId })).toEqual(invoice)
    expect((await client.getPayment({ paymentId: intentId })).status).toBe('failed')
    expect((await client.createPaymentIntent({ body: { invoiceId } })).id).not.toBe(intentId)
  })

  test('charges JPY 5000 as 5000 minor units', async () => {
    const { client, invoiceId } = await createInvoicedBusiness(server, 5000, { currency: 'JPY' })

    const { id } = await client.createPaymentIntent({ body: { invoiceId, app: 'phone' } })

    expect(processor.checkouts.get(id)).toMatchObject({
      amount: 5000,
      currency: 'JPY',
      description: 'Harbour Hire, INV-0001',
      returnUrl: `${server.url}/checkout-return?businessId=${client.business.id}&invoiceId=${invoiceId}&intentId=${id}&app=phone`,
    })
  })

  test('lets neither a manager decide a card payment nor another client read it', async () => {
    const { manager, intentId } = await openCheckout()
    const otherClient = await createClient(server, manager)

    await expect(manager.confirmPayment({ paymentId: intentId })).rejects.toMatchObject({ code: 'invalid_transition' })
    await expect(manager.rejectPayment({ paymentId: intentId })).rejects.toMatchObject({ code: 'invalid_transition' })
    await expect(otherClient.cancelPaymentIntent({ intentId })).rejects.toMatchObject({ status: 404 })
    expect(await listPaymentStates(manager)).toEqual(['card 18000 pending'])
  })
})

describe('a second Pay', () => {
  test('gives concurrent requests one checkout and one payment', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const initialCheckoutCount = processor.checkouts.size

    const intents = await Promise.all(
      [client, client, client, manager].map((member) => member.createPaymentIntent({ body: { invoiceId } })),
    )

    expect(intents).toEqual(Array(4).fill(await client.createPaymentIntent({ body: { invoiceId } })))
    expect(processor.checkouts.size - initialCheckoutCount).toBe(1)
    expect(await listPaymentStates(manager)).toEqual(['card 18000 pending'])
  })

  test('records a first checkout that succeeded unconfirmed, and opens no other', async () => {
    const { client, invoiceId, intentId } = await openCheckout()
    processor.submitCheckout(intentId, 'pay')

    await expect(client.createPaymentIntent({ body: { invoiceId } })).rejects.toMatchObject({
      status: 409,
      details: { reason: 'invoice_paid' },
    })
    expect(await listPaymentStates(client)).toEqual(['card 18000 succeeded'])
  })

  test('replaces a checkout after 30 minutes', async () => {
    const { client, invoiceId, intentId } = await openCheckout()
    server.clock.advanceTime(30 * MINUTE_MS)

    await client.createPaymentIntent({ body: { invoiceId } })

    expect(processor.checkouts.get(intentId)?.status).toBe('cancelled')
    expect(await listPaymentStates(client)).toEqual(['card 18000 cancelled', 'card 18000 pending'])
  })
})

describe('a balance change', () => {
  test('cancels the checkout only if the change is valid', async () => {
    const { manager, client, invoiceId, intentId } = await openCheckout()
    const report = await client.createPayment({ body: { invoiceId, amount: 3000, method: 'transfer' } })
    await expect(recordCash(manager, invoiceId, 18_001)).rejects.toMatchObject({ status: 409 })
    expect(processor.checkouts.get(intentId)?.status).toBe('pending')

    await manager.confirmPayment({ paymentId: report.id })
    await client.createPaymentIntent({ body: { invoiceId } })
    await manager.createPayment({ body: { invoiceId, amount: 1000, method: 'cash' } }, { idempotencyKey: 'cash-1' })

    expect(processor.checkouts.get(intentId)?.status).toBe('cancelled')
    expect(await listPaymentStates(manager)).toEqual([
      'card 15000 cancelled',
      'card 18000 cancelled',
      'cash 1000 succeeded',
      'transfer 3000 succeeded',
    ])
  })

  test('cancels the checkout of an invoice that is voided', async () => {
    const { manager, invoiceId, intentId } = await openCheckout()

    await manager.voidInvoice({ invoiceId })

    expect(processor.checkouts.get(intentId)?.status).toBe('cancelled')
  })

  test('records a charge that completed first, and is then refused', async () => {
    const { manager, invoiceId, intentId } = await openCheckout(18_004)
    processor.submitCheckout(intentId, 'pay')

    expect(await listOutcomes([recordCash(manager, invoiceId, 100), manager.voidInvoice({ invoiceId })])).toEqual([
      'amount_exceeds_balance',
      'invalid_transition',
    ])
    expect(await listPaymentStates(manager)).toEqual(['card 18004 succeeded'])
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', paid: 18_004 })
  })

  test('commits during a slow createCheckout, whose outdated checkout is then replaced', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const { createCheckout } = processor
    const createSpy = jest.spyOn(processor, 'createCheckout').mockImplementationOnce(async (input) => {
      await recordCash(manager, invoiceId, 5000)
      return createCheckout(input)
    })

    expect((await client.createPaymentIntent({ body: { invoiceId } })).amount).toBe(13_000)
    expect(createSpy.mock.calls.map(([{ paymentId }]) => processor.checkouts.get(paymentId)?.status)).toEqual([
      'cancelled',
      'pending',
    ])
  })

  test('holds no booking lock during cancelCheckout', async () => {
    const { manager, invoiceId, bookingId } = await openCheckout()
    jest.spyOn(processor, 'cancelCheckout').mockImplementation(async () => {
      await manager.updateBooking({ bookingId, body: { notes: 'Edited meanwhile' } })
      return 'cancelled'
    })

    expect((await recordCash(manager, invoiceId, 100)).status).toBe('succeeded')
  })
})

describe('reconciliation', () => {
  test('records a late success once, after the app has closed', async () => {
    const { client, invoiceId, intentId } = await openCheckout(18_004)
    processor.submitCheckout(intentId, 'pay')
    expect(await client.confirmPaymentIntent({ intentId })).toEqual({ result: 'pending' })

    processor.checkouts.get(intentId)!.pendingUntil = 0
    await Promise.all([server.runJob('reconcileCheckouts'), server.runJob('reconcileCheckouts')])

    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', paid: 18_004 })
    expect(await listBillingNotificationTypes(client)).toEqual(['invoice_issued', 'payment_received'])
  })

  test.each([
    ['with', processor],
    ['without', null],
  ])('cancels a checkout only after 30 minutes, %s a processor', async (_name, cardProcessor) => {
    const { client } = await openCheckout()

    server.clock.advanceTime(28 * MINUTE_MS)
    await reconcileCheckouts({ ...server.createContext(), cardProcessor })
    expect(await listPaymentStates(client)).toEqual(['card 18000 pending'])

    server.clock.advanceTime(2 * MINUTE_MS)
    await reconcileCheckouts({ ...server.createContext(), cardProcessor })
    expect(await listPaymentStates(client)).toEqual(['card 18000 cancelled'])
  })
})

describe('a failing processor', () => {
  test('returns 503 from Pay, and reuses the payment on the next attempt', async () => {
    const { client, invoiceId } = await createInvoicedBusiness(server)
    const createSpy = jest.spyOn(processor, 'createCheckout').mockRejectedValueOnce(new Error('connection reset'))

    await expect(client.createPaymentIntent({ body: { invoiceId } })).rejects.toMatchObject(PROCESSOR_FAILURE)
    const { id } = await client.createPaymentIntent({ body: { invoiceId } })

    expect(createSpy.mock.calls.map(([{ paymentId }]) => paymentId)).toEqual([id, id])
  })

  test('does not block a cash payment after a Pay that opened no checkout', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    jest.spyOn(processor, 'createCheckout').mockResolvedValue({ providerRef: 'ch_1', checkoutUrl: 'not a URL' })
    await expect(client.createPaymentIntent({ body: { invoiceId } })).rejects.toMatchObject(PROCESSOR_FAILURE)

    await recordCash(manager, invoiceId, 18_000)

    expect(await listPaymentStates(manager)).toEqual(['card 18000 cancelled', 'cash 18000 succeeded'])
  })

  test('changes no balance while a result is unknown, and records the charge afterwards', async () => {
    const { manager, client, invoiceId, intentId } = await openCheckout()
    jest.spyOn(processor, 'getCheckoutStatus').mockRejectedValue(new Error('connection reset'))
    jest.spyOn(processor, 'cancelCheckout').mockRejectedValue(new Error('connection reset'))
    processor.submitCheckout(intentId, 'pay')

    await expect(client.confirmPaymentIntent({ intentId })).rejects.toMatchObject(PROCESSOR_FAILURE)
    await expect(recordCash(manager, invoiceId, 100)).rejects.toMatchObject(PROCESSOR_FAILURE)
    await server.runJob('reconcileCheckouts')
    expect(await listPaymentStates(manager)).toEqual(['card 18000 pending'])

    jest.restoreAllMocks()
    await server.runJob('reconcileCheckouts')
    expect(await listPaymentStates(manager)).toEqual(['card 18000 succeeded'])
  })

  test('throws 503 once a call exceeds the timeout', async () => {
    const cardProcessor = { ...processor, getCheckoutStatus: () => new Promise<never>(() => undefined) }
    const { getCheckoutStatus } = createProcessorClient({ cardProcessor, logger }, 10)

    await expect(getCheckoutStatus({ businessId: 'b', providerRef: 'ch_1' })).rejects.toMatchObject(PROCESSOR_FAILURE)
  })
})
