import { describe, expect, test } from '@jest/globals'
import { createBooking, createClient, createInvoicedBusiness, type TestMember } from '@rentlark/dev/testing'
import { arrayContains } from 'drizzle-orm'
import { auditEvents } from '../src/models/audit.model'
import { recordCash } from './support/invoices'
import { listBillingNotificationTypes } from './support/notifications'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

const reportTransfer = (client: TestMember, invoiceId: string, amount = 18_000) =>
  client.createPayment({ body: { invoiceId, amount, method: 'transfer' } })

describe('manual payments', () => {
  test('moves an invoice to part_paid and then to paid', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)

    expect(await recordCash(manager, invoiceId, 5000)).toMatchObject({
      status: 'succeeded',
      invoiceNumber: 'INV-0001',
      clientName: 'Carl Client',
    })
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'part_paid', paid: 5000, balance: 13_000 })
    await expect(recordCash(manager, invoiceId, 13_001)).rejects.toMatchObject({
      status: 409,
      code: 'amount_exceeds_balance',
      details: { balance: 13_000 },
    })
    await expect(manager.voidInvoice({ invoiceId })).rejects.toMatchObject({
      code: 'invalid_transition',
      details: { reason: 'invoice_has_payments' },
    })
    await recordCash(manager, invoiceId, 13_000)
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', balance: 0 })
  })

  test('returns 422 for an amount that is not a positive integer within the limit', async () => {
    const { manager, invoiceId } = await createInvoicedBusiness(server)

    const outcomes = await listOutcomes(
      [0, -1, 12.5, 10 ** 13 + 1].map((amount) => recordCash(manager, invoiceId, amount)),
    )

    expect(outcomes).toEqual(Array(4).fill('validation_failed'))
  })

  test('takes no payment on a draft or a void invoice', async () => {
    const business = await createInvoicedBusiness(server)
    const { manager, invoiceId } = business
    const draft = await manager.createInvoice({ body: { bookingId: (await createBooking(business)).id } })
    await manager.voidInvoice({ invoiceId })

    expect(await listOutcomes([recordCash(manager, draft.id, 1), recordCash(manager, invoiceId, 1)])).toEqual([
      'invalid_transition',
      'invalid_transition',
    ])
  })

  test('never exceeds the balance under concurrent payments', async () => {
    const { manager, invoiceId } = await createInvoicedBusiness(server)

    const outcomes = await listOutcomes(Array.from({ length: 12 }, () => recordCash(manager, invoiceId, 5000)))

    expect(outcomes).toEqual([...Array(9).fill('amount_exceeds_balance'), 'ok', 'ok', 'ok'])
    expect((await manager.getInvoice({ invoiceId })).paid).toBe(15_000)
  })

  test('accepts only one of a concurrent payment and void', async () => {
    const { manager, invoiceId } = await createInvoicedBusiness(server)

    expect(await listOutcomes([recordCash(manager, invoiceId, 100), manager.voidInvoice({ invoiceId })])).toEqual([
      'invalid_transition',
      'ok',
    ])
  })

  test('records every payment that runs concurrently with a rename of the client', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const renameClient = (name: string) =>
      manager.updateMembership({ membershipId: client.membershipId, body: { name } })

    const outcomes = await listOutcomes([
      recordCash(manager, invoiceId, 100),
      renameClient('Carla'),
      recordCash(manager, invoiceId, 100),
    ])

    expect(outcomes).toEqual(['ok', 'ok', 'ok'])
    expect((await manager.listPayments({ query: {} })).data.map(({ clientName }) => clientName)).toEqual([
      'Carla',
      'Carla',
    ])
  })

  test('records one payment for concurrent requests with one idempotency key', async () => {
    const { manager, invoiceId } = await createInvoicedBusiness(server)
    const body = { invoiceId, amount: 1000, method: 'cash' } as const

    await Promise.all([1, 2, 3].map(() => manager.createPayment({ body }, { idempotencyKey: 'payment-1' })))

    expect((await manager.getInvoice({ invoiceId })).paid).toBe(1000)
  })

  test("records each step in the booking's history", async () => {
    const { manager, invoiceId, bookingId } = await createInvoicedBusiness(server)
    await recordCash(manager, invoiceId, 5000)

    const { db } = server.createContext()
    expect(
      await db
        .select()
        .from(auditEvents)
        .where(arrayContains(auditEvents.parentIds, [bookingId]))
        .orderBy(auditEvents.id),
    ).toMatchObject([
      { recordType: 'invoice', action: 'created' },
      { recordType: 'invoice', action: 'issued', recordLabel: 'INV-0001' },
      { recordType: 'payment', action: 'created', actorId: manager.membershipId, changes: { amount: { to: 5000 } } },
    ])
  })
})

describe('reported transfers', () => {
  test('changes the invoice only once a manager confirms, and only once', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)

    const { id: paymentId, status } = await reportTransfer(client, invoiceId)

    expect(status).toBe('pending')
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'issued', balance: 18_000 })
    expect(
      await listOutcomes([manager, manager, client].map((member) => member.confirmPayment({ paymentId }))),
    ).toEqual(['forbidden', 'invalid_transition', 'ok'])
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', paid: 18_000 })
    expect(await listBillingNotificationTypes(manager)).toEqual(['payment_reported'])
    expect(await listBillingNotificationTypes(client)).toEqual(['invoice_issued', 'payment_received'])
  })

  test('reserves nothing, so a later confirmation can exceed the balance and is refused', async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const { id: paymentId } = await reportTransfer(client, invoiceId)

    await recordCash(manager, invoiceId, 1000)

    await expect(manager.confirmPayment({ paymentId })).rejects.toMatchObject({ code: 'amount_exceeds_balance' })
    expect((await manager.rejectPayment({ paymentId })).status).toBe('failed')
    expect((await client.getInvoice({ invoiceId })).paid).toBe(1000)
    expect(await listBillingNotificationTypes(client)).toContain('payment_rejected')
  })

  test("refuses cash, more than the balance, and another client's invoice or payment", async () => {
    const { manager, client, invoiceId } = await createInvoicedBusiness(server)
    const otherClient = await createClient(server, manager)
    const { id: paymentId } = await reportTransfer(client, invoiceId)

    await expect(recordCash(client, invoiceId, 100)).rejects.toMatchObject({ status: 403 })
    await expect(reportTransfer(client, invoiceId, 18_001)).rejects.toMatchObject({ code: 'amount_exceeds_balance' })
    await expect(reportTransfer(otherClient, invoiceId)).rejects.toMatchObject({ status: 404 })
    await expect(otherClient.getPayment({ paymentId })).rejects.toMatchObject({ status: 404 })
    expect((await otherClient.listPayments({ query: { invoiceId } })).data).toEqual([])
  })

  test('cannot be confirmed as a payment intent', async () => {
    const { client, invoiceId } = await createInvoicedBusiness(server)
    const { id: intentId } = await reportTransfer(client, invoiceId)

    await expect(client.confirmPaymentIntent({ intentId })).rejects.toMatchObject({ status: 404 })
  })
})

test('returns 409 card_payments_unavailable when there is no card processor', async () => {
  const { client, invoiceId } = await createInvoicedBusiness(server)

  await expect(client.createPaymentIntent({ body: { invoiceId } })).rejects.toMatchObject({
    status: 409,
    code: 'card_payments_unavailable',
  })
  expect((await client.listPayments({ query: {} })).data).toEqual([])
})
