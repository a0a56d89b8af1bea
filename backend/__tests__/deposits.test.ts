import { expect, test } from '@jest/globals'
import type { DepositTransactionInput } from '@rentlark/contract'
import { createBooking, createClient, createInvoicedBusiness, createTestBusiness } from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import { bookings } from '../src/models/bookings.model'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Creates a booking with an invoice of 180.00, and collects a deposit of `amount`. */
const createDeposit = async (amount: number) => {
  const business = await createInvoicedBusiness(server)
  const recordTransaction = (body: DepositTransactionInput) =>
    business.manager.createDepositTransaction({ bookingId: business.bookingId, body })
  await recordTransaction({ kind: 'collect', amount, method: 'card' })
  return { ...business, recordTransaction }
}

test('collects a deposit, pays an invoice from it and refunds the rest', async () => {
  const { client, bookingId, invoiceId, recordTransaction } = await createDeposit(30_000)
  expect(await client.getBooking({ bookingId })).toMatchObject({
    subtotal: 18_000,
    paidAmount: 0,
    depositBalance: 30_000,
  })

  await recordTransaction({ kind: 'apply', amount: 18_000, invoiceId })
  await recordTransaction({ kind: 'refund', amount: 12_000 })

  expect((await client.listDepositTransactions({ bookingId, query: {} })).data).toMatchObject([
    { kind: 'refund', amount: 12_000, method: 'cash', depositBalance: 0 },
    { kind: 'apply', amount: 18_000, invoiceNumber: 'INV-0001', depositBalance: 12_000 },
    { kind: 'collect', amount: 30_000, method: 'card', depositBalance: 30_000 },
  ])
  expect((await client.listPayments({ query: {} })).data).toMatchObject([
    { method: 'deposit', amount: 18_000, status: 'succeeded' },
  ])
  expect((await server.takeMail(client.user.email, /Deposit received/)).text).toContain('$300.00')
  expect((await server.takeMail(client.user.email, /Deposit refunded/)).text).toContain('$120.00')
  expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', balance: 0 })
})

test.each<[DepositTransactionInput['kind'], number, number, number]>([
  ['apply', 10_000, 10_001, 10_000],
  ['apply', 30_000, 18_001, 18_000],
  ['refund', 10_000, 10_001, 10_000],
])('refuses to %s from a deposit of %i an amount of %i', async (kind, depositBalance, amount, balance) => {
  const { manager, bookingId, recordTransaction } = await createDeposit(depositBalance)

  await expect(recordTransaction({ kind, amount })).rejects.toMatchObject({
    status: 409,
    code: 'amount_exceeds_balance',
    details: { balance },
  })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ depositBalance, paidAmount: 0 })
})

test("refuses another booking's invoice, and a deposit above the limit", async () => {
  const business = await createDeposit(10 ** 13)
  const { id: bookingId } = await createBooking(business)
  const { id: invoiceId } = await business.manager.createInvoice({ body: { bookingId } })

  await expect(business.recordTransaction({ kind: 'apply', amount: 1, invoiceId })).rejects.toMatchObject({
    status: 404,
  })
  await expect(business.recordTransaction({ kind: 'collect', amount: 1 })).rejects.toMatchObject({ status: 422 })
})

test('never goes negative under concurrent requests, nor by a direct write', async () => {
  const { manager, bookingId, recordTransaction } = await createDeposit(10_000)

  const outcomes = await listOutcomes(
    (['apply', 'refund', 'apply', 'refund'] as const).map((kind) => recordTransaction({ kind, amount: 4000 })),
  )

  expect(outcomes).toEqual(['amount_exceeds_balance', 'amount_exceeds_balance', 'ok', 'ok'])
  expect((await manager.getBooking({ bookingId })).depositBalance).toBe(2000)
  await expect(
    server.createContext().db.update(bookings).set({ depositBalance: -1 }).where(eq(bookings.id, bookingId)),
  ).rejects.toMatchObject({ cause: { constraint: 'bookings_ledger_check' } })
})

test('returns a reversed deposit payment to the deposit', async () => {
  const { manager, bookingId, recordTransaction } = await createDeposit(10_000)
  const { paymentId } = await recordTransaction({ kind: 'apply', amount: 4000 })

  await manager.reversePayment({ paymentId: paymentId!, body: { reason: 'The client pays by transfer' } })

  expect(await manager.getBooking({ bookingId })).toMatchObject({ depositBalance: 10_000, paidAmount: 0 })
})

test('lists a held deposit, which keeps the client from leaving until it is settled', async () => {
  const { manager, client, bookingId, invoiceId, recordTransaction } = await createDeposit(10_000)
  const archiveClient = () => manager.deleteMembership({ membershipId: client.membershipId })
  expect((await manager.getDashboard()).unsettledDepositCount).toBe(0)
  await manager.cancelBooking({ bookingId })
  await expect(archiveClient()).rejects.toMatchObject({ details: { reason: 'client_has_balance' } })
  await manager.voidInvoice({ invoiceId })

  expect(
    (await manager.listBookings({ query: { depositHeld: true, status: 'completed,cancelled' } })).data,
  ).toMatchObject([{ depositBalance: 10_000 }])
  expect((await manager.getDashboard()).unsettledDepositCount).toBe(1)
  await expect(archiveClient()).rejects.toMatchObject({ details: { reason: 'client_has_deposit' } })
  await expect(client.deleteAccount()).rejects.toMatchObject({ details: { reason: 'has_deposit' } })

  await recordTransaction({ kind: 'refund', amount: 10_000 })
  expect((await manager.listBookings({ query: { depositHeld: true } })).data).toEqual([])
  await client.deleteAccount()
})

test('keeps a request with a deposit with its client', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: bookingId } = await createBooking(business)
  const { membershipId: clientId } = await createClient(server, manager)
  await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: 100 } })

  await expect(manager.updateBooking({ bookingId, body: { clientId } })).rejects.toMatchObject({
    details: { reason: 'client_fixed' },
  })
})
