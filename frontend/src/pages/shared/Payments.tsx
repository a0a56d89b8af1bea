import { useListTransfer } from '@rentlark/app-core/exports'
import { usePaymentList, useReportedPayments } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { ListPage, RelatedList } from '@/components'

const Payments = (): ReactNode => {
  const list = usePaymentList()
  const reportedPayments = useReportedPayments(list)
  return (
    <ListPage list={list} {...useListTransfer('payments', list)}>
      {reportedPayments && <RelatedList list={reportedPayments} />}
    </ListPage>
  )
}

export default Payments
