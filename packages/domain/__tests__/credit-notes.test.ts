import { expect, test } from '@jest/globals'
import { allocateCredit, getBilledStatus } from '../src'

type Amounts = [total: number, paid: number, credited?: number]

const createDocument = ([total, paid, credited = 0]: Amounts, index: number) => ({
  id: `${index}`,
  number: `${index}`,
  status: getBilledStatus({ total, paid, credited }),
  lines: [{ sourceKey: `line ${index}`, amount: total }],
  total,
  paid,
  credited,
})

test.each<[string, Amounts[], number, Record<number, number>]>([
  [
    'an unpaid balance before a newer paid invoice',
    [
      [100, 40],
      [100, 100],
    ],
    50,
    { 0: 50 },
  ],
  [
    'the newest paid invoice after the unpaid balances',
    [
      [100, 40],
      [100, 100],
      [100, 100],
    ],
    90,
    { 0: 60, 2: 30 },
  ],
  [
    'the paid part of a part-paid invoice',
    [
      [100, 40],
      [100, 100],
    ],
    200,
    { 0: 100, 1: 100 },
  ],
  [
    'the unpaid invoice that billed the credited line, then the newest',
    [
      [100, 0],
      [100, 0],
      [100, 0],
    ],
    130,
    { 0: 100, 2: 30 },
  ],
  [
    'what an earlier credit note has left',
    [
      [100, 100],
      [100, 100, 80],
      [-80, 0, -80],
    ],
    50,
    { 0: 30, 1: 20 },
  ],
])('allocates a credit to %s', (_name, documents, amount, expectedAmounts) => {
  const creditNote = { total: -amount, lines: [{ sourceKey: 'line 0', amount: -amount }] }

  const allocations = allocateCredit(creditNote, documents.map(createDocument))

  expect(Object.fromEntries(allocations.map((entry) => [entry.invoiceId, entry.amount]))).toEqual(expectedAmounts)
})
