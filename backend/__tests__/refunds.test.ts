import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import { createInvoicedBusiness, createTaxedRental, waitUntil, type InvoicedBusiness } from '@rentlark/dev/testing'
import { createLogger } from '../src/setup/logger'
import { recordCash } from './support/invoices'
import { listBillingNotificationTypes } from './support/notifications'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const cardProcessor = createInMemoryCardProcessor()
const server = setUpServer(() => ({
  createAdapters: () => ({ cardProcessor, logger: Object.assign(createLogger(), { silent: true }) }),
}))

afterEach(() => {
  jest.restoreAllMocks()
  server.clock.resetTime()
})

/** Shortens the rental to one week, and credits 120.00. */
const creditTwoDays = async ({ manager, bookingId }: InvoicedBusiness) => {
  await manager.updateBooking({ bookingId, body: { end: '2131-03-08' } })
  return manager.createCreditNote({ body: { bookingId } })
}

const payByCard = async ({ client, invoiceId }: InvoicedBusiness) => {
  const intent = await client.createPaymentIntent({ body: { invoiceId } })
  cardProcessor.submitCheckout(intent.id, 'pay')
  await client.confirmPaymentIntent({ intentId: intent.id })
  return intent
}

const createOverpaidRental = async (method: 'card' | 'cash') => {
  const rental = await createTaxedRental(server)
  const payment = await (method === 'card' ? payByCard(rental) : recordCash(rental.manager, rental.invoiceId, 36_000))
  await creditTwoDays(rental)
  return { ...rental, paymentId: payment.id }
}

describe('cash and transfer refunds', () => {
  test('refunds at most the refund due, and at most the payment', async () => {
    const rental = await createTaxedRental(server)
    const { manager, client, invoiceId } = rental
    const [small, large] = [await recordCash(manager, invoiceId, 5000), await recordCash(manager, invoiceId, 31_000)]
    const requestRefund = (paymentId: string, amount: number) => manager.createRefund({ body: { paymentId, amount } })
    const describeRefusal = (balance: number) => ({ status: 409, code: 'amount_exceeds_balance', details: { balance } })

    await expect(requestRefund(large.id, 1)).rejects.toMatchObject(describeRefusal(0))
    await creditTwoDays(rental)
    await expect(requestRefund(small.id, 5001)).rejects.toMatchObject(describeRefusal(5000))
    await expect(
      manager.createRefund({ body: { paymentId: small.id, amount: 1, method: 'card' } }),
    ).rejects.toMatchObject({ details: { reason: 'not_card_payment' } })
    expect(await requestRefund(small.id, 5000)).toMatchObject({ method: 'cash', status: 'succeeded' })
    await expect(requestRefund(large.id, 7001)).rejects.toMatchObject(describeRefusal(7000))

    expect(await listOutcomes([requestRefund(large.id, 7000), requestRefund(large.id, 7000)])).toEqual([
      'amount_exceeds_balance',
      'ok',
    ])
    expect(await client.getInvoice({ invoiceId })).toMatchObject({
      status: 'paid',
      credited: 12_000,
      paid: 24_000,
      balance: 0,
    })
    expect((await client.listRefunds({ query: {} })).data).toMatchObject([{ amount: 7000 }, { amount: 5000 }])
    expect(await listBillingNotificationTypes(client)).toContain('payment_refunded')
  })

  test('a refund due keeps the client from being archived and from deleting the account', async () => {
    const { manager, client, bookingId, paymentId } = await createOverpaidRental('cash')
    const { membershipId } = client
    await manager.cancelBooking({ bookingId })
    await manager.createCreditNote({ body: { bookingId } })

    await expect(client.deleteAccount()).rejects.toMatchObject({ details: { reason: 'has_refund_due' } })
    await expect(manager.deleteMembership({ membershipId })).rejects.toMatchObject({
      status: 409,
      details: { reason: 'client_has_refund_due' },
    })
    await manager.createRefund({ body: { paymentId, amount: 36_000, method: 'transfer' } })
    await manager.deleteMembership({ membershipId })
  })
})

describe('card refunds', () => {
  test('sends one refund for repeats of one Idempotency-Key', async () => {
    const { manager, invoiceId, paymentId } = await createOverpaidRental('card')
    const createRefund = jest.spyOn(cardProcessor, 'createRefund')
    const requestRefund = () =>
      manager.createRefund({ body: { paymentId, amount: 4000 } }, { idempotencyKey: 'refund' })

    const refunds = [...(await Promise.all([requestRefund(), requestRefund(), requestRefund()])), await requestRefund()]

    expect(new Set(refunds.map(({ id }) => id)).size).toBe(1)
    expect(createRefund.mock.calls.flat()).toMatchObject([
      { refundId: refunds[0]?.id, amount: 4000, providerRef: cardProcessor.checkouts.get(paymentId)?.providerRef },
    ])
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ paid: 32_000, balance: -8000 })
  })

  test('keeps a refund pending while the processor is down, and the job completes it under the same id', async () => {
    const { manager, invoiceId, paymentId } = await createOverpaidRental('card')
    const createRefund = jest.spyOn(cardProcessor, 'createRefund').mockRejectedValueOnce(new Error('connection reset'))

    const refund = await manager.createRefund({ body: { paymentId, amount: 12_000 } })

    expect(refund.status).toBe('pending')
    expect((await manager.getInvoice({ invoiceId })).balance).toBe(-12_000)
    await expect(manager.createRefund({ body: { paymentId, amount: 12_000, method: 'cash' } })).rejects.toMatchObject({
      details: { reason: 'refund_pending' },
    })

    await Promise.all([server.runJob('reconcileRefunds'), server.runJob('reconcileRefunds')])

    expect(createRefund.mock.calls.map(([{ refundId }]) => refundId)).toEqual([refund.id, refund.id])
    expect((await manager.listRefunds({ query: {} })).data).toMatchObject([
      { status: 'succeeded', providerRef: expect.any(String) },
    ])
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ paid: 24_000, balance: 0 })
  })

  test.each([
    ['refuses', 2, 'cancelled', -12_000],
    ['accepts', 1, 'succeeded', 0],
  ])(
    'cancels a pending refund only if the processor fails again: it %s the last attempt',
    async (_name, failureCount, status, balance) => {
      const { manager, invoiceId, paymentId } = await createOverpaidRental('card')
      const createRefund = jest.spyOn(cardProcessor, 'createRefund')
      for (let index = 0; index < failureCount; index++) {
        createRefund.mockRejectedValueOnce(new Error('charge is too old'))
      }
      const { id: refundId } = await manager.createRefund({ body: { paymentId, amount: 12_000 } })

      expect((await manager.cancelRefund({ refundId })).status).toBe(status)

      await server.runJob('reconcileRefunds')
      expect(createRefund).toHaveBeenCalledTimes(2)
      expect((await manager.getInvoice({ invoiceId })).balance).toBe(balance)
      await expect(manager.cancelRefund({ refundId })).rejects.toMatchObject({ code: 'invalid_transition' })
    },
  )

  test('holds no lock during the call, and refuses to cancel the refund meanwhile', async () => {
    const { manager, bookingId, paymentId } = await createOverpaidRental('card')
    const resolvers: ((result: { providerRef: string }) => void)[] = []
    const createRefund = jest
      .spyOn(cardProcessor, 'createRefund')
      .mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)))
    const request = manager.createRefund({ body: { paymentId, amount: 12_000 } })
    await waitUntil('the processor call', () => resolvers.length > 0)

    await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: 100 } })
    await expect(manager.cancelRefund({ refundId: createRefund.mock.calls[0]![0].refundId })).rejects.toMatchObject({
      status: 503,
    })
    resolvers[0]?.({ providerRef: 're_1' })

    expect(await request).toMatchObject({ status: 'succeeded', providerRef: 're_1' })
  })

  test.each([
    ['cancels a pending checkout', false, 24_000],
    ['records a checkout that succeeded first', true, -12_000],
  ])('a credit note %s', async (_name, isPaid, balance) => {
    const rental = await createTaxedRental(server)
    const { client, invoiceId } = rental
    const { id: paymentId } = await client.createPaymentIntent({ body: { invoiceId } })
    if (isPaid) {
      cardProcessor.submitCheckout(paymentId, 'pay')
    }

    expect((await creditTwoDays(rental)).number).toBe('CN-0001')

    expect((await client.getPayment({ paymentId })).checkoutStatus).toBe(isPaid ? 'succeeded' : 'cancelled')
    expect((await client.getInvoice({ invoiceId })).balance).toBe(balance)
  })
})

describe('corrections', () => {
  const body = { reason: 'Wrong invoice' }

  test('reverses a manual payment once, and keeps it with its reason', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const { id: paymentId } = await recordCash(manager, invoiceId, 18_000)
    const reversePayment = () => manager.reversePayment({ paymentId, body })

    await expect(manager.reversePayment({ paymentId, body: { reason: ' ' } })).rejects.toMatchObject({ status: 422 })
    expect(await listOutcomes([reversePayment(), reversePayment()])).toEqual(['invalid_transition', 'ok'])

    expect(await manager.getPayment({ paymentId })).toMatchObject({
      status: 'reversed',
      reversalReason: 'Wrong invoice',
    })
    expect((await server.takeMail(client.user.email, /reversed/)).text).toContain('Reason: Wrong invoice')
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ status: 'issued', paid: 0, balance: 18_000 })
    expect((await manager.voidInvoice({ invoiceId })).status).toBe('void')
  })

  test('reverses neither a card payment nor a refunded payment', async () => {
    const [card, cash] = await Promise.all([createOverpaidRental('card'), createOverpaidRental('cash')])
    await cash.manager.createRefund({ body: { paymentId: cash.paymentId, amount: 1 } })

    for (const { manager, paymentId } of [card, cash]) {
      await expect(manager.reversePayment({ paymentId, body })).rejects.toMatchObject({ code: 'invalid_transition' })
    }
  })

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('backdates a transfer in time zone %s', async (timeZone) => {
    server.clock.setTime('2031-04-03T12:00:00Z')
    const { manager, invoiceId } = await createInvoicedBusiness(server, 18_000, { timeZone })
    const recordTransfer = (paymentDate?: string) =>
      manager.createPayment({ body: { invoiceId, amount: 100, method: 'transfer', paymentDate } })
    await recordTransfer()

    const { id, at } = await recordTransfer('2031-03-31')

    expect(new Date(at).toLocaleDateString('sv-SE', { timeZone })).toBe('2031-03-31')
    expect((await manager.listPayments({ query: { from: '2031-03-01', to: '2031-03-31' } })).data).toMatchObject([
      { id, paymentDate: '2031-03-31' },
    ])
    await expect(recordTransfer('2031-04-05')).rejects.toMatchObject({
      details: { issues: [{ path: 'paymentDate', code: 'in_future' }] },
    })
  })
})
