import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  calculateTax,
  calculateTotals,
  calculateUnbilledAmount,
  sumBy,
  type BillableLine,
  type UnbilledAmount,
} from '../src'

const createLine = (sourceKey: string, amount: number, taxRate: number): BillableLine => ({
  sourceKey,
  qty: 1,
  amount,
  taxRate,
  taxName: taxRate > 0 ? 'VAT' : null,
})

test.each([
  [30_000, 20, false, 6000],
  [10_000, 8.875, false, 888],
  [-10_000, 8.875, false, -888],
  [25, 10, false, 3],
  [24, 10, false, 2],
  [-25, 10, false, -3],
  // 5000 × 0.0029 is 14.499999999999998 in floating point.
  [5000, 0.29, false, 15],
  [9_999_999_999_999, 8.875, false, 887_500_000_000],
  [11_900, 19, true, 1900],
  [10_000, 19, true, 1597],
  [3, 20, true, 1],
  [-3, 20, true, -1],
])('calculates the tax of %i at %d percent, inclusive: %s', (amount, taxRate, pricesIncludeTax, expectedTax) => {
  expect(calculateTax(amount, taxRate, pricesIncludeTax)).toBe(expectedTax)
})

test('rounds once per rate, and not once per line', () => {
  const lines = [createLine('a', 5, 10), createLine('b', 5, 10), createLine('c', 1000, 20), createLine('d', 70, 0)]

  expect(calculateTotals(lines, false)).toEqual({
    netTotal: 1080,
    taxTotal: 201,
    total: 1281,
    taxes: [
      { taxRate: 20, taxName: 'VAT', netAmount: 1000, taxAmount: 200 },
      { taxRate: 10, taxName: 'VAT', netAmount: 10, taxAmount: 1 },
      { taxRate: 0, taxName: null, netAmount: 70, taxAmount: 0 },
    ],
  })
})

test('lists no rate for untaxed lines alone', () => {
  expect(calculateTotals([createLine('a', 70, 0)], true)).toEqual({ netTotal: 70, taxTotal: 0, total: 70, taxes: [] })
})

test('bills the minor unit of tax that a voided invoice leaves open', () => {
  const [toll, fine] = [createLine('toll', 5, 10), createLine('fine', 5, 10)]
  const first = calculateUnbilledAmount({ dueLines: [toll], pricesIncludeTax: false }, [])
  const second = calculateUnbilledAmount({ dueLines: [toll, fine], pricesIncludeTax: false }, [first])

  expect([first.taxTotal, second.taxTotal]).toEqual([1, 0])
  expect(calculateUnbilledAmount({ dueLines: [fine], pricesIncludeTax: false }, [second])).toMatchObject({
    lines: [{ sourceKey: 'fine', amount: 0, taxAmount: 1 }],
    total: 1,
  })
})

test('any sequence of documents and voids carries the tax of one document for the final price', () => {
  const taxRates = [20, 20, 8.875, 8.875, 0]
  const amount = fc.option(fc.oneof(fc.nat(12), fc.nat(1_000_000)))
  const step = fc.record({ index: fc.nat(taxRates.length - 1), amount, voidedIndex: fc.option(fc.nat(4)) })

  fc.assert(
    fc.property(fc.boolean(), fc.array(step, { minLength: 10, maxLength: 30 }), (pricesIncludeTax, steps) => {
      const amounts: (number | null)[] = taxRates.map(() => 333)
      let documents: UnbilledAmount<BillableLine>[] = []
      for (const { index, amount, voidedIndex } of steps) {
        amounts[index] = amount
        const dueLines = amounts.flatMap((value, key) =>
          value === null ? [] : createLine(`${key}`, value, taxRates[key]!),
        )
        documents = documents.filter((_, documentIndex) => documentIndex !== voidedIndex)
        const document = calculateUnbilledAmount({ dueLines, pricesIncludeTax }, documents)
        documents.push(document)

        expect(sumBy(document.lines, 'netAmount')).toBe(document.netTotal)
        expect(sumBy(document.lines, 'amount')).toBe(pricesIncludeTax ? document.total : document.netTotal)
        for (const rate of [20, 8.875]) {
          const base = sumBy(
            dueLines.filter(({ taxRate }) => taxRate === rate),
            'amount',
          )
          const billedTaxes = documents.flatMap(({ taxes }) => taxes).filter(({ taxRate }) => taxRate === rate)
          expect(sumBy(billedTaxes, 'taxAmount')).toBe(
            Math.round((base * rate) / (pricesIncludeTax ? 100 + rate : 100)),
          )
        }
      }
    }),
    { seed: 1 },
  )
})
