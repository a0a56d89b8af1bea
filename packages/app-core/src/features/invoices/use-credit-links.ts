import type { Invoice } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useApiQuery, useFormatter, useTranslation, type RelatedListModel } from '../..'
import { useInvoicePresenter } from './use-invoice-presenter'

export interface CreditLinks {
  /** The invoices that a credit note lowers, or the credit notes of an invoice. Hidden while there are none. */
  list: RelatedListModel
  /** The first of a credit note's invoices that has a refund due. */
  overpaidInvoice: Invoice | undefined
}

export const useCreditLinks = (document: Invoice): CreditLinks => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const { getSummary } = useInvoicePresenter()
  const isInvoice = document.kind === 'invoice'
  const query = useApiQuery(
    'listInvoices',
    document.credited === 0
      ? null
      : {
          query: { bookingId: document.bookingId, kind: isInvoice ? 'credit_note' : 'invoice', limit: LIMITS.pageSize },
        },
  )
  const links = query.data?.data.flatMap((other) => {
    const [creditNote, invoice] = isInvoice ? [other, document] : [document, other]
    return creditNote.allocations
      .filter(({ invoiceId }) => invoiceId === invoice.id)
      .map(({ amount }) => ({ other, amount }))
  })

  return {
    list: {
      title: t(isInvoice ? 'invoices.kinds.credit_note' : 'invoices.creditNote.appliedTo'),
      query: {
        ...query,
        data: links?.map(({ other, amount }) => ({
          ...getSummary(other, { hasClientName: false }),
          trailingText: formatAmount(-amount),
          ...(isInvoice && { badges: [] }),
        })),
      },
    },
    overpaidInvoice: links?.find(({ other }) => other.balance < 0)?.other,
  }
}
