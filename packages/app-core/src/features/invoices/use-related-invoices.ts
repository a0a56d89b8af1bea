import { INVOICE_KINDS } from '@rentlark/domain'
import { useBusiness, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useInvoicePresenter } from './use-invoice-presenter'

/** `status` is comma-separated, such as `issued,part_paid`. */
export type InvoiceFilter = Partial<Record<'bookingId' | 'clientId' | 'status', string>>

export const useRelatedInvoices = (filter: InvoiceFilter): RelatedListModel => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { getSummary } = useInvoicePresenter()
  const hasClientName = isManager && !filter.bookingId && !filter.clientId

  return useRelatedList('listInvoices', {
    title: t('navigation.invoices'),
    emptyHint: t('invoices.noneYet'),
    query: { ...filter, kind: INVOICE_KINDS.join() },
    viewAllRoute: { name: 'invoices', query: filter },
    getSummary: (invoice) => getSummary(invoice, { hasClientName }),
  })
}
