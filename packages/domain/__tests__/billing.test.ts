import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  calculateUnbilledAmount,
  sumAmounts,
  summarizeBilling,
  type BillableLine,
  type BilledDocument,
  type TaxSplit,
} from '../src'

type Amounts = Record<string, number>

const createLines = (amounts: Amounts): (BillableLine & TaxSplit)[] =>
  Object.entries(amounts).map(([sourceKey, amount]) => ({
    sourceKey,
    qty: 1,
    amount,
    taxRate: 0,
    taxName: null,
    netAmount: amount,
    taxAmount: 0,
  }))

const createBooking = (amounts: Amounts) => ({ dueLines: createLines(amounts), pricesIncludeTax: false })

const createDocument = (amounts: Amounts, paid = 0) => ({
  id: 'id',
  number: 'INV-0001',
  status: 'issued' as const,
  lines: createLines(amounts),
  total: sumAmounts(createLines(amounts)),
  credited: 0,
  paid,
})

test.each<[string, Amounts, Amounts[], Amounts, boolean]>([
  ['a first invoice', { van: 150, map: 0 }, [], { van: 150, map: 0 }, true],
  ['a first invoice of 0', { van: 0 }, [], { van: 0 }, true],
  ['a second invoice of 0', { van: 0, map: 0 }, [{ van: 0 }], { map: 0 }, false],
  ['a fully billed booking', { van: 250 }, [{ van: 150 }, { van: 100 }], {}, false],
  ['an extension', { van: 250, seat: 30 }, [{ van: 150, seat: 30 }], { van: 100 }, true],
  ['an early return', { van: 100 }, [{ van: 150 }], { van: -50 }, false],
  ['a replaced line', { bus: 200 }, [{ van: 150 }], { bus: 200, van: -150 }, true],
  ['a replacement of equal price', { bus: 150 }, [{ van: 150 }], { bus: 150, van: -150 }, false],
  ['a line that is already reversed', { bus: 300 }, [{ van: 150 }, { bus: 200, van: -150 }], { bus: 100 }, true],
  ['a cancellation', {}, [{ van: 150 }], { van: -150 }, false],
  ['a cancellation before any invoice', {}, [], {}, false],
])('calculates the unbilled lines of %s', (_name, due, billed, expectedAmounts, isInvoiceable) => {
  const unbilled = calculateUnbilledAmount(
    createBooking(due),
    billed.map((amounts) => createDocument(amounts)),
  )

  expect(unbilled.lines.map(({ sourceKey, amount }) => [sourceKey, amount])).toEqual(Object.entries(expectedAmounts))
  expect(unbilled.isInvoiceable).toBe(isInvoiceable)
})

test('summarizes the billed, paid and unbilled amounts', () => {
  const documents = [createDocument({ van: 150 }, 150), createDocument({ van: 50 }, 20)]

  expect(summarizeBilling(createBooking({ van: 300 }), documents)).toEqual({
    billedAmount: 200,
    paidAmount: 170,
    unbilledAmount: 100,
    isInvoiceable: true,
    openInvoices: [{ id: 'id', number: 'INV-0001', balance: 30 }],
  })
})

test('bills each part exactly once over any sequence of edits, documents and voids', () => {
  const sourceKeys = ['a', 'b', 'c']
  const step = fc.record({
    due: fc.dictionary(fc.constantFrom(...sourceKeys), fc.nat(10_000)),
    voidedIndex: fc.option(fc.nat(5)),
  })

  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let documents: BilledDocument<BillableLine & TaxSplit>[] = []
      for (const { due, voidedIndex } of steps) {
        documents = documents.filter((_, index) => index !== voidedIndex)
        documents.push(calculateUnbilledAmount(createBooking(due), documents))

        const lines = documents.flatMap((document) => document.lines)
        expect(sourceKeys.map((key) => sumAmounts(lines.filter(({ sourceKey }) => sourceKey === key)))).toEqual(
          sourceKeys.map((key) => due[key] ?? 0),
        )
      }
    }),
    { seed: 1 },
  )
})
