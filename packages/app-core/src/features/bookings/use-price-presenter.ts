import { describePriceLine, describeTax, type BookingQuote } from '@rentlark/contract'
import { sumAmounts, type BookingStatus } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type AmountRow } from '../..'

type Price = Pick<
  BookingQuote,
  'priceLines' | 'subtotal' | 'chargeTotal' | 'pricesIncludeTax' | 'taxes' | 'total' | 'deposit'
> & {
  status?: BookingStatus
  /** The lines of any further items are summed in one row. */
  maxItemCount?: number
}

export interface PricePresenter {
  /** Returns the lines, the subtotal, any difference to `currentSubtotal`, any charges, tax and total, and any deposit. */
  listPriceRows: (price: Price, currentSubtotal?: number) => AmountRow[]
  getDifferenceRow: (difference: number) => AmountRow
}

export const usePricePresenter = (): PricePresenter => {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const wording = { t, formatter }
  const { formatAmount } = formatter

  const getDifferenceRow = (difference: number): AmountRow => ({
    label: t('bookings.price.difference'),
    amount: `${difference > 0 ? '+' : ''}${formatAmount(difference)}`,
  })

  /** What leads from the subtotal to the total, if anything does, and then the tax that the prices include. */
  const listTotalRows = ({ status, subtotal, chargeTotal, pricesIncludeTax, taxes, total }: Price): AmountRow[] => {
    const taxRows = taxes
      .filter(({ taxName }) => taxName !== null)
      .map((tax) => ({
        label: pricesIncludeTax
          ? t('pricing.tax.included', { rate: describeTax(tax, wording) })
          : describeTax(tax, wording),
        description: taxes.length > 1 ? t('invoices.taxBase', { amount: formatAmount(tax.netAmount) }) : undefined,
        amount: formatAmount(tax.taxAmount),
      }))
    const additions = compact<AmountRow>([
      status === 'cancelled' &&
        subtotal > 0 && { label: t('bookings.statuses.cancelled'), amount: formatAmount(-subtotal) },
      chargeTotal > 0 && { label: t('pricing.charges.title'), amount: formatAmount(chargeTotal) },
      ...(pricesIncludeTax ? [] : taxRows),
    ])
    return compact<AmountRow>([
      ...additions,
      additions.length > 0 && { label: t('common.total'), amount: formatAmount(total), isTotal: true },
      ...(pricesIncludeTax ? taxRows : []),
    ])
  }

  const listLineRows = ({ priceLines, maxItemCount = Infinity }: Price): AmountRow[] => {
    const hiddenItemIds = new Set([...new Set(compact(priceLines.map(({ itemId }) => itemId)))].slice(maxItemCount))
    const hiddenLines = priceLines.filter(({ itemId }) => itemId !== null && hiddenItemIds.has(itemId))
    const hiddenRow = {
      label: t('orders.rows.morePriceLines', { count: hiddenItemIds.size }),
      amount: formatAmount(sumAmounts(hiddenLines)),
    }
    return priceLines.flatMap((line) => {
      if (hiddenLines.includes(line)) {
        return line === hiddenLines[0] ? hiddenRow : []
      }
      return { ...describePriceLine(line, wording), amount: formatAmount(line.amount) }
    })
  }

  return {
    listPriceRows: (price, currentSubtotal = price.subtotal) =>
      compact<AmountRow>([
        ...listLineRows(price),
        { label: t('bookings.price.subtotal'), amount: formatAmount(price.subtotal), isTotal: true },
        ...listTotalRows(price),
        price.subtotal !== currentSubtotal && {
          ...getDifferenceRow(price.subtotal - currentSubtotal),
          description: price.taxes.length > 0 && !price.pricesIncludeTax ? t('pricing.tax.beforeTax') : undefined,
        },
        price.deposit > 0 && {
          label: t('bookings.price.deposit'),
          description: t('bookings.price.depositHint'),
          amount: formatAmount(price.deposit),
        },
      ]),
    getDifferenceRow,
  }
}
