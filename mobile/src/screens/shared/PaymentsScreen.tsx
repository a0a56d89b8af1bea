import { usePaymentList, useReportedPayments } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { ListScreen, RelatedList } from '../../components'

export const PaymentsScreen = (): ReactNode => {
  const list = usePaymentList()
  const reportedPayments = useReportedPayments(list)
  return <ListScreen list={list}>{reportedPayments && <RelatedList list={reportedPayments} />}</ListScreen>
}
