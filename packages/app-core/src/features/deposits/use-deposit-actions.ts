import {
  depositTransactionInputSchema,
  type Booking,
  type BookingDetail,
  type DepositTransactionInput,
} from '@rentlark/contract'
import { isBookingClosed, sumBy, TENDER_METHODS } from '@rentlark/domain'
import { compact, defineForm, useApi, useBusiness, useTranslation, type Action, type IconName } from '../..'
import { useDepositTransactions } from './use-deposit-transactions'

export type DepositBooking = Booking & Pick<BookingDetail, 'deposit' | 'openInvoices' | 'unbilledAmount'>

type Kind = DepositTransactionInput['kind']

/** Each action is null where it does not apply, and always for a client. */
export type DepositActions = Record<Kind, Action | null>

const ICONS: Record<Kind, IconName> = { collect: 'deposit', apply: 'invoices', refund: 'refund' }

/** Each dialog starts with the amount that completes the deposit, settles the oldest unpaid invoice, or is held. */
export const useDepositActions = (booking: DepositBooking): DepositActions => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatAmount } = formatter
  const api = useApi()
  const latestCollection = useDepositTransactions(booking).data?.find(({ kind }) => kind === 'collect')
  const { id: bookingId, deposit, depositBalance } = booking
  const unpaidInvoices = booking.openInvoices.filter(({ balance }) => balance > 0)
  const [oldestInvoice] = unpaidInvoices
  const owedAmount = sumBy(unpaidInvoices, 'balance') + booking.unbilledAmount

  const createAction = (kind: Kind, amount: number): Action | null =>
    isManager && amount > 0
      ? {
          label: t(`deposits.${kind}.title`),
          icon: ICONS[kind],
          form: defineForm({
            title: t(`deposits.${kind}.title`),
            description: compact([
              t(`deposits.${kind}.description`, { held: formatAmount(depositBalance) }),
              kind === 'refund' &&
                owedAmount > 0 &&
                t('deposits.refund.stillOwed', { amount: formatAmount(owedAmount) }),
            ]).join(t('common.separators.sentence')),
            submitLabel: t(`deposits.${kind}.label`),
            schema: depositTransactionInputSchema,
            initialValues: {
              invoiceId: oldestInvoice?.id ?? '',
              amount: formatter.formatAmountInput(amount),
              method: latestCollection?.method ?? 'cash',
              reference: '',
            },
            fields: {
              invoiceId: kind === 'apply' && {
                type: 'select',
                label: t('invoices.invoice'),
                options: unpaidInvoices.map(({ id, number, balance }) => ({
                  value: id,
                  label: t('deposits.apply.invoiceOption', { number, amount: formatAmount(balance) }),
                })),
              },
              amount: { type: 'amount', label: t('common.amount') },
              method: kind !== 'apply' && {
                type: 'choice',
                label: t('payments.method'),
                options: TENDER_METHODS.map((value) => ({
                  value,
                  label: t(value === 'card' ? 'deposits.cardTerminal' : `payments.methods.${value}`),
                })),
              },
              reference: kind !== 'apply' && {
                type: 'text',
                label: t('payments.reference'),
                hint: t('refunds.referenceHint'),
                isOptional: true,
              },
            },
            toInput: ({ invoiceId, ...values }, { parseAmount }) => ({
              ...(kind === 'apply' ? { invoiceId } : values),
              kind,
              amount: parseAmount(values.amount),
            }),
            errorField: 'amount',
            submit: (body) => api.createDepositTransaction({ bookingId, body }),
            successMessage: t(`deposits.${kind}.done`),
          }),
        }
      : null

  return {
    collect: createAction('collect', isBookingClosed(booking) ? 0 : deposit - depositBalance),
    apply: createAction('apply', Math.min(depositBalance, oldestInvoice?.balance ?? 0)),
    refund: createAction('refund', depositBalance),
  }
}
