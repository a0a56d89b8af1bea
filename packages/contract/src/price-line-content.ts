import type { BookingPriceLine, Formatter, PriceBasis, RatePart } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'

export interface Wording {
  t: Translate
  formatter: Formatter
}

export interface PriceLineContent {
  label: string
  /** How the amount comes about, such as "1 week + 2 days · $200.00/week, $50.00/day". */
  description: string
}

type Text = string | false | null

const joinTexts = (texts: Text[], separator: string): string => texts.filter(Boolean).join(separator)

/** Returns a rate with its unit, such as "$200.00/week". */
export const describeRate = ({ unit, rate }: Omit<RatePart, 'count'>, { t, formatter }: Wording): string =>
  t(`pricing.unitRates.${unit}`, { price: formatter.formatAmount(rate) })

/** Returns a change with its sign, such as "+20%". */
export const describePercentChange = (percent: number, formatter: Formatter): string =>
  `${percent > 0 ? '+' : ''}${formatter.formatPercent(percent)}`

const describeMix = (parts: RatePart[], quantity: Text, wording: Wording): string => {
  const length = parts.map(({ unit, count }) => wording.t(`pricing.unitCounts.${unit}`, { count })).join(' + ')
  if (parts.length === 1) {
    return joinTexts([quantity, length, ...parts.map(({ rate }) => wording.formatter.formatAmount(rate))], ' × ')
  }
  const rates = parts.map((part) => describeRate(part, wording)).join(wording.t('common.separators.list'))
  return `${quantity ? `${quantity} × (${length})` : length} · ${rates}`
}

const describeAdjustment = (
  { kind }: BookingPriceLine,
  { percent, baseAmount, itemName }: Extract<PriceBasis, { type: 'adjustment' }>,
  { t, formatter }: Wording,
): string => {
  const amount = formatter.formatAmount(baseAmount)
  if (percent === null) {
    return t('pricing.lines.deductedFrom', { amount })
  }
  const percentText = kind === 'season' ? describePercentChange(percent, formatter) : formatter.formatPercent(percent)
  return joinTexts([itemName, t('pricing.lines.percentOf', { percent: percentText, amount })], ' · ')
}

const describeCalculation = (line: BookingPriceLine, wording: Wording): string => {
  const { t, formatter } = wording
  const { basis } = line
  const quantity = formatter.formatNumber(line.qty)
  const product = `${quantity} × ${formatter.formatAmount(line.unitAmount)}`
  switch (basis?.type) {
    case 'rates':
      return describeMix(basis.parts, line.qty !== 1 && quantity, wording)
    case 'flat':
    case 'override':
      return joinTexts([t(`pricing.lines.${basis.type}`), line.qty !== 1 && product], ' · ')
    case 'adjustment':
      return describeAdjustment(line, basis, wording)
    case 'charge': {
      const kindName = t(`pricing.charges.kinds.${basis.kind}`)
      return joinTexts([kindName !== line.label && kindName, formatter.formatDate(basis.date)], ' · ')
    }
    default:
      return product
  }
}

/** What a price line says, in both apps, in mail and in PDFs. */
export const describePriceLine = (line: BookingPriceLine, wording: Wording): PriceLineContent => ({
  label:
    line.kind === 'discount' || line.kind === 'billed_elsewhere' ? wording.t(`pricing.lines.${line.kind}`) : line.label,
  description: joinTexts(
    [line.period && wording.formatter.formatDateRange(line.period), describeCalculation(line, wording)],
    ' · ',
  ),
})
