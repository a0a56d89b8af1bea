import { expect, test } from '@jest/globals'
import { addDays, sumBy } from '@rentlark/domain'
import { createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import { createConfirmedBooking, createIssuedInvoice, createTestBusiness, type TestMember } from '@rentlark/dev/testing'
import fc from 'fast-check'
import { recordCash } from './support/invoices'
import { setUpServer } from './support/server'

const RENT_TAX_RATE = 8.875
const CHARGE_TAX_RATE = 19

const cardProcessor = createInMemoryCardProcessor({ lateSuccessDelayMs: 0 })
const server = setUpServer(() => ({ createAdapters: () => ({ cardProcessor }) }))

const loadLedger = async (manager: TestMember, bookingId: string, taxRateId: string) => {
  const query = { limit: 200 }
  const [booking, invoices, creditNotes, payments, refunds, deposits, clients, unbilledBookings] = await Promise.all([
    manager.getBooking({ bookingId }),
    manager.listInvoices({ query }),
    manager.listInvoices({ query: { ...query, kind: 'credit_note' } }),
    manager.listPayments({ query: { ...query, status: 'succeeded' } }),
    manager.listRefunds({ query }),
    manager.listDepositTransactions({ bookingId, query }),
    manager.listMemberships({ query: { role: 'client' } }),
    manager.listBookings({ query: { unbilled: true } }),
  ])
  return {
    manager,
    bookingId,
    taxRateId,
    booking,
    invoices: invoices.data,
    creditNotes: creditNotes.data,
    payments: payments.data,
    refunds: refunds.data,
    deposits: deposits.data,
    clientBalance: sumBy(clients.data, 'balance'),
    isListedAsUnbilled: unbilledBookings.data.length > 0,
  }
}

type Ledger = Awaited<ReturnType<typeof loadLedger>>

/** Picks one of `records`. With none, it returns an id that the server does not know. */
const pickId = (records: { id: string }[], value: number) => records[value % records.length]?.id ?? crypto.randomUUID()

/** Picks all of `maxAmount`, a part of it, or one minor unit too much. */
const pickAmount = (maxAmount: number, value: number) =>
  Math.max(1, [maxAmount + 1, maxAmount, maxAmount][value % 7] ?? value % (maxAmount + 1))

const findOpenInvoice = ({ booking }: Ledger, sign: number) =>
  booking.openInvoices.find(({ balance }) => Math.sign(balance) === sign) ?? { id: crypto.randomUUID(), balance: 0 }

const OPERATIONS: Record<string, (ledger: Ledger, value: number) => Promise<unknown>> = {
  changeEnd: ({ manager, bookingId, booking }, value) =>
    manager.updateBooking({ bookingId, body: { end: addDays(booking.start, value % 20) } }),
  changeDiscount: ({ manager, bookingId }, value) =>
    manager.updateBooking({ bookingId, body: { discount: { type: 'percent', value: value % 60 } } }),
  addCharge: ({ manager, bookingId, taxRateId }, value) =>
    manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Toll', amount: value + 1, taxRateId } }),
  removeCharge: ({ manager, bookingId, booking }, value) =>
    manager.deleteCharge({ bookingId, chargeId: pickId(booking.charges, value) }),
  invoice: ({ manager, bookingId }) => createIssuedInvoice(manager, { bookingId }),
  void: ({ manager, invoices }, value) => manager.voidInvoice({ invoiceId: pickId(invoices, value) }),
  credit: ({ manager, bookingId }) => manager.createCreditNote({ body: { bookingId } }),
  payCash: (ledger, value) => {
    const { id, balance } = findOpenInvoice(ledger, 1)
    return recordCash(ledger.manager, id, pickAmount(balance, value))
  },
  payByCard: async (ledger) => {
    const { id: intentId } = await ledger.manager.createPaymentIntent({
      body: { invoiceId: findOpenInvoice(ledger, 1).id },
    })
    cardProcessor.submitCheckout(intentId, 'pay')
    return ledger.manager.confirmPaymentIntent({ intentId })
  },
  refund: (ledger, value) => {
    const { id, balance } = findOpenInvoice(ledger, -1)
    const paymentId = pickId(
      ledger.payments.filter(({ invoiceId }) => invoiceId === id),
      value,
    )
    return ledger.manager.createRefund({ body: { paymentId, amount: pickAmount(-balance, value) } })
  },
  reverse: ({ manager, payments }, value) =>
    manager.reversePayment({ paymentId: pickId(payments, value), body: { reason: 'Mistake' } }),
  collectDeposit: ({ manager, bookingId }, value) =>
    manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: value + 1 } }),
  applyDeposit: ({ manager, bookingId, booking }, value) =>
    manager.createDepositTransaction({
      bookingId,
      body: { kind: 'apply', amount: pickAmount(booking.depositBalance, value) },
    }),
  refundDeposit: ({ manager, bookingId, booking }, value) =>
    manager.createDepositTransaction({
      bookingId,
      body: { kind: 'refund', amount: pickAmount(booking.depositBalance, value) },
    }),
}

/** Picks any operation, with a higher weight for those that the booking waits for. */
const pickOperation = (ledger: Ledger, value: number) => {
  const { isInvoiceable, unbilledAmount, depositBalance } = ledger.booking
  const isUnpaid = findOpenInvoice(ledger, 1).balance > 0
  const conditions = {
    invoice: isInvoiceable,
    credit: unbilledAmount < 0,
    changeEnd: unbilledAmount === 0,
    payCash: isUnpaid,
    void: isUnpaid,
    applyDeposit: isUnpaid && depositBalance > 0,
    refund: findOpenInvoice(ledger, -1).balance < 0,
  }
  const names = Object.entries(conditions)
    .flatMap(([name, isDue]) => Array<string>(isDue ? 4 : 0).fill(name))
    .concat(Object.keys(OPERATIONS))
  return names[value % names.length]!
}

const listCounters = (documents: { number: string | null }[]) =>
  documents.map(({ number }) => Number(number?.slice(-4))).sort((left, right) => left - right)

const expectConsistentLedger = (ledger: Ledger) => {
  const { booking, invoices, creditNotes, payments, refunds, deposits } = ledger
  const documents = [...invoices, ...creditNotes].filter(({ status }) => status !== 'void')
  const sumDeposits = (kind: string) =>
    sumBy(
      deposits.filter((entry) => entry.kind === kind),
      'amount',
    )
  const rent = booking.status === 'cancelled' ? 0 : booking.subtotal
  const chargeTotal = sumBy(booking.charges, 'amount')
  const calculateTax = (amount: number, rate: number) =>
    Math.round((amount * rate) / (booking.pricesIncludeTax ? 100 + rate : 100))
  const expectedTax = calculateTax(rent, RENT_TAX_RATE) + calculateTax(chargeTotal, CHARGE_TAX_RATE)
  const expectedTotal = rent + chargeTotal + (booking.pricesIncludeTax ? 0 : expectedTax)
  const receivedAmount =
    sumBy(
      payments.filter(({ method }) => method !== 'deposit'),
      'amount',
    ) +
    sumDeposits('collect') -
    sumBy(refunds, 'amount') -
    sumDeposits('refund')

  expect(sumBy(documents, 'total') + booking.unbilledAmount).toBe(expectedTotal)
  expect(sumBy(documents, 'total') - ledger.clientBalance + booking.depositBalance).toBe(receivedAmount)
  expect(sumBy(documents, 'credited')).toBe(0)
  expect(ledger.isListedAsUnbilled).toBe(booking.unbilledAmount !== 0)
  for (const series of [invoices, creditNotes]) {
    expect(listCounters(series)).toEqual(series.map((_, index) => index + 1))
  }
  for (const { lines, netTotal, taxes, taxTotal } of documents) {
    expect([sumBy(lines, 'netAmount'), sumBy(taxes, 'taxAmount')]).toEqual([netTotal, taxTotal])
  }
  for (const { id, paid, credited } of invoices) {
    const sumEntries = (entries: { invoiceId: string; amount: number }[]) =>
      sumBy(
        entries.filter(({ invoiceId }) => invoiceId === id),
        'amount',
      )
    expect([paid, credited]).toEqual([
      sumEntries(payments) - sumEntries(refunds),
      sumEntries(creditNotes.flatMap(({ allocations }) => allocations)),
    ])
  }
}

/** Cancels the booking and pays everything back. */
const settleLedger = async ({ manager, bookingId, booking, payments }: Ledger) => {
  await manager.cancelBooking({ bookingId })
  await Promise.all(booking.charges.map(({ id: chargeId }) => manager.deleteCharge({ bookingId, chargeId })))
  if (booking.billedAmount > 0) {
    await manager.createCreditNote({ body: { bookingId } })
  }
  for (const { id: paymentId, amount, refunded } of payments.filter((payment) => payment.amount > payment.refunded)) {
    await manager.createRefund({ body: { paymentId, amount: amount - refunded } })
  }
}

test('random operations bill nothing twice, lose no minor unit and leave no gap in the numbers', async () => {
  const operation = fc.tuple(fc.nat(9999), fc.nat(9999))
  // The operations of one step run concurrently.
  const steps = fc.noBias(
    fc.array(fc.array(operation, { minLength: 1, maxLength: 3 }), { minLength: 30, maxLength: 30 }),
  )
  const succeededNames = new Set<string>()

  await fc.assert(
    fc.asyncProperty(fc.boolean(), steps, async (pricesIncludeTax, sequence) => {
      const business = await createTestBusiness(server)
      const { manager, item } = business
      const rentRate = await manager.createTaxRate({ body: { name: 'Sales tax', percent: RENT_TAX_RATE } })
      const chargeRate = await manager.createTaxRate({ body: { name: 'VAT', percent: CHARGE_TAX_RATE } })
      await manager.updateBusiness({ body: { defaultTaxRateId: rentRate.id, pricesIncludeTax } })
      await manager.updateItem({ itemId: item.id, body: { dailyRate: 1999, weeklyRate: 9999 } })
      const { id: bookingId } = await createConfirmedBooking(business)
      let ledger = await loadLedger(manager, bookingId, chargeRate.id)

      for (const operations of sequence) {
        await Promise.all(
          operations.map(([choice, value]) => {
            const name = pickOperation(ledger, choice)
            return OPERATIONS[name]?.(ledger, value).then(
              () => succeededNames.add(name),
              (error) => expect(`${name} ${error.status}`).toMatch(/ (404|409)$/),
            )
          }),
        )
        // A concurrent edit can leave a draft with nothing to issue.
        for (const { id: invoiceId } of (await manager.listInvoices({ query: { status: 'draft' } })).data) {
          await manager.deleteInvoice({ invoiceId })
        }
        ledger = await loadLedger(manager, bookingId, chargeRate.id)
        expectConsistentLedger(ledger)
      }

      await settleLedger(ledger)
      ledger = await loadLedger(manager, bookingId, chargeRate.id)
      expectConsistentLedger(ledger)
      expect(ledger.booking).toMatchObject({ billedAmount: 0, paidAmount: 0, unbilledAmount: 0, openInvoices: [] })
      expect(
        sumBy(
          [...ledger.invoices, ...ledger.creditNotes].filter(({ status }) => status !== 'void'),
          'taxTotal',
        ),
      ).toBe(0)
    }),
    { seed: 1, numRuns: 8, endOnFailure: true },
  )

  expect([...succeededNames].sort()).toEqual(Object.keys(OPERATIONS).sort())
}, 300_000)
