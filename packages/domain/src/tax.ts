import { divideRounded, scalePercent } from './percentages'
import { getTaxKey, type LineTax, type TaxedAmount } from './pricing'
import { sumBy } from './sums'

export interface TaxSplit {
  netAmount: number
  taxAmount: number
}

export type TaxTotal = LineTax & TaxSplit

export interface Totals {
  netTotal: number
  taxTotal: number
  total: number
  /** One entry per rate, untaxed lines included. Empty if no line has a rate. */
  taxes: TaxTotal[]
}

/** Returns the tax on, or contained in, `amount`, rounded half away from zero. */
export const calculateTax = (amount: number, taxRate: number, pricesIncludeTax: boolean): number =>
  divideRounded(BigInt(amount) * scalePercent(taxRate), scalePercent(pricesIncludeTax ? 100 + taxRate : 100))

/** The sums of one rate's lines, on the last of those lines. */
const sumByRate = <Line extends TaxedAmount & TaxSplit>(lines: Line[]): Map<string, Line> => {
  const sums = new Map<string, Line>()
  for (const line of lines) {
    const { amount = 0, netAmount = 0, taxAmount = 0 } = sums.get(getTaxKey(line)) ?? {}
    sums.set(getTaxKey(line), {
      ...line,
      amount: amount + line.amount,
      netAmount: netAmount + line.netAmount,
      taxAmount: taxAmount + line.taxAmount,
    })
  }
  return sums
}

/**
 * Splits each line into net and tax. A line's tax is the tax on everything at its rate so far, `billedLines` and the
 * line itself included, less the tax so far. Rounding errors therefore never add up, within or across documents.
 */
export const splitTax = <Line extends TaxedAmount>(
  lines: Line[],
  pricesIncludeTax: boolean,
  billedLines: (TaxedAmount & TaxSplit)[] = [],
): (Line & TaxSplit)[] => {
  const sums: Map<string, Record<'amount' | 'taxAmount', number>> = sumByRate(billedLines)
  return lines.map((line) => {
    const previous = sums.get(getTaxKey(line)) ?? { amount: 0, taxAmount: 0 }
    const amount = previous.amount + line.amount
    const cumulativeTax = calculateTax(amount, line.taxRate, pricesIncludeTax)
    sums.set(getTaxKey(line), { amount, taxAmount: cumulativeTax })
    const taxAmount = cumulativeTax - previous.taxAmount
    return { ...line, taxAmount, netAmount: pricesIncludeTax ? line.amount - taxAmount : line.amount }
  })
}

/** Returns the keys of the rates whose billed tax is off by a rounding step, which voiding an invoice can cause. */
export const listMisroundedTaxKeys = (billedLines: (TaxedAmount & TaxSplit)[], pricesIncludeTax: boolean): string[] =>
  [...sumByRate(billedLines).values()]
    .filter(({ amount, taxRate, taxAmount }) => calculateTax(amount, taxRate, pricesIncludeTax) !== taxAmount)
    .map(getTaxKey)

export const sumTotals = (lines: (TaxedAmount & TaxSplit)[]): Totals => {
  const taxes = [...sumByRate(lines).values()]
    .map(({ taxRate, taxName, netAmount, taxAmount }) => ({ taxRate, taxName, netAmount, taxAmount }))
    .sort((left, right) => right.taxRate - left.taxRate)
  const netTotal = sumBy(taxes, 'netAmount')
  const taxTotal = sumBy(taxes, 'taxAmount')
  const hasRate = taxes.some(({ taxRate, taxName }) => taxRate > 0 || taxName)
  return { netTotal, taxTotal, total: netTotal + taxTotal, taxes: hasRate ? taxes : [] }
}

/** Returns what `lines` come to, on one document or on any number of them. */
export const calculateTotals = (lines: TaxedAmount[], pricesIncludeTax: boolean): Totals =>
  sumTotals(splitTax(lines, pricesIncludeTax))
