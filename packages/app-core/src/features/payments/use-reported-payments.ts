import type { Payment } from '@rentlark/contract'
import { useBusiness, useRelatedList, useTranslation, type ListModel, type RelatedListModel } from '../..'

const REPORTED_FILTER = { status: 'pending', method: 'transfer' }
const ROW_COUNT = 3

/** The transfers that await a manager's decision, to show above the unfiltered `list`. Null if there are none. */
export const useReportedPayments = (list: ListModel<Payment>): RelatedListModel | null => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const reportedPayments = useRelatedList('listPayments', {
    title: t('dashboard.counts.pendingTransferCount'),
    query: { ...REPORTED_FILTER, limit: ROW_COUNT },
    viewAllRoute: { name: 'payments', query: REPORTED_FILTER },
    getSummary: (payment) => ({ ...list.getSummary(payment), badges: [], actions: list.getRowActions?.(payment) }),
  })
  return isManager && !list.isFiltered && reportedPayments.query.data?.length ? reportedPayments : null
}
