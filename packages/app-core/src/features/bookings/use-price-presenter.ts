import type { BookingQuote } from '@rentlark/contract'
import type { BookingPriceLine } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type AmountRow } from '../..'

export interface PricePresenter {
  /** Returns the factors of a line's amount, such as "2 × 3 days × $50.00". */
  describePriceLine: (line: Pick<BookingPriceLine, 'qty' | 'dayCount' | 'unitAmount'>) => string
  /** Returns the lines, the subtotal, any difference to `currentSubtotal`, and any deposit. */
  listPriceRows: (
    price: Pick<BookingQuote, 'priceLines' | 'subtotal' | 'deposit'>,
    currentSubtotal?: number,
  ) => AmountRow[]
  getDifferenceRow: (difference: number) => AmountRow
}

export const usePricePresenter = (): PricePresenter => {
  const { t } = useTranslation()
  const { formatAmount, formatNumber } = useFormatter()

  const describePriceLine: PricePresenter['describePriceLine'] = ({ qty, dayCount, unitAmount }) =>
    compact([
      (qty !== 1 || dayCount === null) && formatNumber(qty),
      dayCount !== null && t('common.dayCount', { count: dayCount }),
      formatAmount(unitAmount),
    ]).join(' × ')

  const getDifferenceRow = (difference: number): AmountRow => ({
    label: t('bookings.price.difference'),
    amount: `${difference > 0 ? '+' : ''}${formatAmount(difference)}`,
  })

  return {
    describePriceLine,
    listPriceRows: ({ priceLines, subtotal, deposit }, currentSubtotal = subtotal) =>
      compact<AmountRow>([
        ...priceLines.map((line) => ({
          label: line.label,
          description: describePriceLine(line),
          amount: formatAmount(line.amount),
        })),
        { label: t('bookings.price.subtotal'), amount: formatAmount(subtotal), isTotal: true },
        subtotal !== currentSubtotal && getDifferenceRow(subtotal - currentSubtotal),
        deposit > 0 && {
          label: t('bookings.price.deposit'),
          description: t('bookings.price.depositHint'),
          amount: formatAmount(deposit),
        },
      ]),
    getDifferenceRow,
  }
}
