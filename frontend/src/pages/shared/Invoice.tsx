import { Stack } from '@mui/material'
import { useInvoice, useInvoiceDetail } from '@rentlark/app-core/invoices'
import { useInvoiceSettlement } from '@rentlark/app-core/payments'
import type { InvoiceDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Columns, NoticeView, Page, QueryView, RelatedList } from '@/components'
import { HistorySection } from '@/components/audit/HistorySection'
import { InvoiceDocument } from '@/components/invoices/InvoiceDocument'
import { PaymentPanel } from '@/components/invoices/PaymentPanel'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const InvoiceView = ({ invoice }: { invoice: InvoiceDetail }): ReactNode => {
  const { notice, ...heading } = useInvoiceDetail(invoice)
  const { panel, lists } = useInvoiceSettlement(invoice)
  const isNarrow = useIsNarrow('md')
  const hasAside = !isNarrow && (panel !== null || invoice.paid > 0 || invoice.credited !== 0)
  const paymentPanel = panel && <PaymentPanel payment={panel} />
  const paymentList = (
    <Stack sx={{ gap: 'inherit', displayPrint: 'none', '&:empty': { display: 'none' } }}>
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
    </Stack>
  )

  return (
    <Page {...heading} backRoute={{ name: 'invoices' }} width={hasAside ? 'medium' : 'narrow'}>
      <NoticeView notice={notice} />
      {hasAside ? (
        <Columns
          aside={
            <>
              {paymentPanel}
              {paymentList}
            </>
          }
        >
          <InvoiceDocument invoice={invoice} />
        </Columns>
      ) : (
        <>
          {paymentPanel}
          <InvoiceDocument invoice={invoice} />
          {paymentList}
        </>
      )}
      <HistorySection recordId={invoice.id} />
    </Page>
  )
}

const Invoice = (): ReactNode => (
  <QueryView query={useInvoice()}>{(invoice) => <InvoiceView invoice={invoice} />}</QueryView>
)

export default Invoice
