import type { BookingDetail } from '@rentlark/contract'
import { sumBy } from '@rentlark/domain'
import { useFormatter, useTranslation, type AmountRow } from '../..'

/** What is billed, paid, open and held. Empty until the booking has an invoice or a deposit. */
export const useBillingRows = (
  booking: Pick<BookingDetail, 'billedAmount' | 'paidAmount' | 'unbilledAmount' | 'openInvoices' | 'depositBalance'>,
): AmountRow[] => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const { billedAmount, paidAmount, unbilledAmount, openInvoices, depositBalance } = booking
  if (billedAmount === 0 && paidAmount === 0 && depositBalance === 0) {
    return []
  }
  const balanceDue = sumBy(
    openInvoices.filter(({ balance }) => balance > 0),
    'balance',
  )
  const optionalRows = [
    { label: t('invoices.balanceDue'), amount: balanceDue },
    { label: t('invoices.refundDue'), amount: balanceDue - sumBy(openInvoices, 'balance') },
    { label: t('bookings.price.unbilled'), amount: unbilledAmount },
    { label: t('bookings.price.overbilled'), amount: -unbilledAmount },
    { label: t('deposits.held'), amount: depositBalance },
  ]
  return [
    { label: t('bookings.price.billed'), amount: billedAmount },
    { label: t('bookings.price.paid'), amount: paidAmount },
    ...optionalRows.filter(({ amount }) => amount > 0),
  ].map(({ label, amount }) => ({ label, amount: formatAmount(amount) }))
}
