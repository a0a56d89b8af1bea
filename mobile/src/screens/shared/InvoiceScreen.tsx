import { useTranslation } from '@rentlark/app-core'
import { useInvoice, useInvoiceDetail } from '@rentlark/app-core/invoices'
import { useInvoicePayment, useRelatedPayments } from '@rentlark/app-core/payments'
import type { InvoiceDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { NoticeView, QueryView, RelatedList, Screen } from '../../components'
import { InvoiceDocument } from '../../components/invoices/InvoiceDocument'
import { PaymentPanel } from '../../components/invoices/PaymentPanel'

const InvoiceView = ({ invoice }: { invoice: InvoiceDetail }): ReactNode => {
  const { notice, actions, ...heading } = useInvoiceDetail(invoice)
  const payment = useInvoicePayment(invoice)
  const payments = useRelatedPayments(invoice)

  return (
    <Screen {...heading} actions={actions}>
      <NoticeView notice={notice} />
      {payment && <PaymentPanel payment={payment} />}
      <InvoiceDocument invoice={invoice} />
      <RelatedList list={payments} />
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
