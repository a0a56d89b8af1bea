import { randomUUID } from 'node:crypto'
import { taxRateInputSchema } from '@rentlark/contract'
import { LIMITS, parseDecimal, type NamedTaxRate } from '@rentlark/domain'
import { getMatchKey } from './matching'

export interface TaxRateResolver {
  /** Returns the rate that `text` names: "VAT", "20%" or "VAT (20%)". The last form creates a missing rate. */
  findTaxRate: (text: string) => NamedTaxRate | undefined
  newTaxRates: NamedTaxRate[]
}

export const createTaxRateResolver = (storedRates: NamedTaxRate[]): TaxRateResolver => {
  const newTaxRates: NamedTaxRate[] = []

  const findNamedRate = (input: Omit<NamedTaxRate, 'id'>): NamedTaxRate | undefined => {
    const rates = [...storedRates, ...newTaxRates]
    const rate = rates.find(
      ({ name, percent }) => percent === input.percent && getMatchKey(name) === getMatchKey(input.name),
    )
    if (rate || rates.length >= LIMITS.taxRateCount) {
      return rate
    }
    newTaxRates.push({ ...input, id: randomUUID() })
    return newTaxRates.at(-1)
  }

  // A percentage has no digit groups, so either separator is the decimal one.
  const parsePercent = (text: string): number | null => parseDecimal(text.replace(',', '.').replace('%', ''), 'en')

  const findTaxRate: TaxRateResolver['findTaxRate'] = (text) => {
    const [, name, percentText = ''] = /^(.+) \(([\d.,]+) ?%\)$/.exec(text) ?? []
    const { data: input } = taxRateInputSchema.safeParse({ name, percent: parsePercent(percentText) })
    const number = parsePercent(text)
    // A workbook stores 20% as 0.2.
    return input
      ? findNamedRate(input)
      : (storedRates.find((rate) => getMatchKey(rate.name) === getMatchKey(text) || rate.percent === number) ??
          storedRates.find(
            ({ percent }) => number !== null && !text.includes('%') && Math.abs(percent - number * 100) < 1e-6,
          ))
  }

  return { findTaxRate, newTaxRates }
}
