import { useTranslation } from '@rentlark/app-core'
import { useInvoice, useInvoiceDetail } from '@rentlark/app-core/invoices'
import { useInvoiceSettlement } from '@rentlark/app-core/payments'
import type { InvoiceDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { NoticeView, QueryView, RelatedList, Screen } from '../../components'
import { HistorySection } from '../../components/audit/HistorySection'
import { InvoiceDocument } from '../../components/invoices/InvoiceDocument'
import { PaymentPanel } from '../../components/invoices/PaymentPanel'

const InvoiceView = ({ invoice }: { invoice: InvoiceDetail }): ReactNode => {
  const { notice, actions, ...heading } = useInvoiceDetail(invoice)
  const { panel, lists } = useInvoiceSettlement(invoice)

  return (
    <Screen {...heading} actions={actions}>
      <NoticeView notice={notice} />
      {panel && <PaymentPanel payment={panel} />}
      <InvoiceDocument invoice={invoice} />
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
      <HistorySection recordId={invoice.id} />
    </Screen>
  )
}

export const InvoiceScreen = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <QueryView query={useInvoice()} title={t('invoices.invoice')}>
      {(invoice) => <InvoiceView invoice={invoice} />}
    </QueryView>
  )
}
