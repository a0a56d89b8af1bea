import { expect } from '@jest/globals'
import type { Page } from '@rentlark/contract'
import { listDates } from '@rentlark/domain'
import type { TestMember } from '@rentlark/dev/testing'
import { countValues } from './cluster'

export const listAll = async <Row>(
  list: (input: { query: { limit: number; cursor?: string } }) => Promise<Page<Row>>,
) => {
  const rows: Row[] = []
  let cursor: string | null | undefined
  while (cursor !== null) {
    const page = await list({ query: { limit: 200, cursor } })
    rows.push(...page.data)
    cursor = page.nextCursor
  }
  return rows
}

/**
 * Checks that no item is over its stock, every invoice equals its payments, and invoice numbers have no gap. Returns
 * the records, so that the caller can check that each acknowledged write is present once.
 */
export const checkInvariants = async (manager: TestMember) => {
  const [items, bookings, invoices, payments] = await Promise.all([
    listAll(manager.listItems),
    listAll(manager.listBookings),
    listAll(manager.listInvoices),
    listAll(manager.listPayments),
  ])

  const heldUnits = bookings
    .filter(({ status }) => status === 'confirmed' || status === 'active')
    .flatMap((booking) =>
      booking.items.flatMap(({ itemId, qty }) =>
        listDates(booking).flatMap((date) => Array(qty).fill(`${itemId} ${date}`)),
      ),
    )
  const stockQuantities = new Map(items.map(({ id, stockQuantity }) => [id, stockQuantity]))
  expect(
    Object.entries(countValues(heldUnits)).filter(
      ([key, unitCount]) => unitCount > stockQuantities.get(key.split(' ')[0]!)!,
    ),
  ).toEqual([])

  for (const { id, paid, total } of invoices) {
    const receivedPayments = payments.filter(({ invoiceId, status }) => invoiceId === id && status === 'succeeded')
    expect({ id, paid }).toEqual({ id, paid: receivedPayments.reduce((sum, { amount }) => sum + amount, 0) })
    expect(paid).toBeLessThanOrEqual(total)
  }

  const counters = invoices
    .flatMap(({ number }) => (number ? [Number(number.replace(/\D/g, ''))] : []))
    .sort((first, second) => first - second)
  expect(counters).toEqual(counters.map((_, index) => index + 1))

  return { bookings, invoices, payments }
}

export const listSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort()
