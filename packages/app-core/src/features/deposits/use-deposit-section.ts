import type { DepositTransaction } from '@rentlark/contract'
import { DEPOSIT_SIGNS } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type RelatedListModel, type RelatedRecord } from '../..'
import { useDepositActions, type DepositBooking } from './use-deposit-actions'
import { useDepositTransactions } from './use-deposit-transactions'

/** A booking's deposit ledger, oldest first. It is hidden while there is nothing to show or to collect. */
export const useDepositSection = (booking: DepositBooking): RelatedListModel => {
  const { t } = useTranslation()
  const { formatAmount, formatDate } = useFormatter()
  const query = useDepositTransactions(booking)
  const actions = useDepositActions(booking)
  const { deposit, depositBalance } = booking
  const state =
    depositBalance > 0 ? t('deposits.heldAmount', { amount: formatAmount(depositBalance) }) : t('deposits.settled')

  const getSummary = ({
    id,
    kind,
    amount,
    method,
    date,
    reference,
    invoiceId,
    invoiceNumber,
  }: DepositTransaction): RelatedRecord => ({
    key: id,
    title: t(`deposits.kinds.${kind}`, { number: invoiceNumber ?? '' }),
    lines: [compact([formatDate(date), method && t(`payments.methods.${method}`), reference]).join(' · ')],
    trailingText: formatAmount(DEPOSIT_SIGNS[kind] * amount),
    route: invoiceId ? { name: 'invoice', invoiceId } : undefined,
  })

  return {
    title: t('deposits.title'),
    description: query.data?.length ? state : undefined,
    emptyHint: actions.collect ? t('deposits.emptyHint', { amount: formatAmount(deposit) }) : undefined,
    actions: (['collect', 'apply', 'refund'] as const)
      .filter((kind) => actions[kind])
      .map((kind) => ({ label: t(`deposits.${kind}.label`), form: actions[kind]?.form })),
    query: { ...query, data: query.data?.map(getSummary).reverse() },
  }
}
