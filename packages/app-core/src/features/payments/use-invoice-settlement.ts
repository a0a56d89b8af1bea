import type { Invoice } from '@rentlark/contract'
import type { RelatedListModel } from '../..'
import { useCreditLinks } from '../invoices'
import { useInvoicePayment, type InvoicePaymentModel } from './use-invoice-payment'
import { useRefundDue } from './use-refund-due'
import { useRelatedRefunds } from './use-refund-list'
import { useRelatedPayments } from './use-related-payments'

export interface InvoiceSettlement {
  /** The amount to pay or to refund, if there is one. */
  panel: InvoicePaymentModel | null
  /** Each list is hidden while it is empty. */
  lists: RelatedListModel[]
}

/** How an invoice or a credit note has been settled, and what remains to do. */
export const useInvoiceSettlement = (invoice: Invoice): InvoiceSettlement => {
  const creditLinks = useCreditLinks(invoice)
  const payment = useInvoicePayment(invoice)
  const refundDue = useRefundDue(creditLinks.overpaidInvoice ?? invoice)
  return {
    panel: payment ?? refundDue,
    lists: [useRelatedPayments(invoice), creditLinks.list, useRelatedRefunds(invoice)],
  }
}
