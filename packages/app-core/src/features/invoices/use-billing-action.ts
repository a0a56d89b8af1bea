import type { BookingDetail } from '@rentlark/contract'
import { useApi, useBusiness, useNavigation, useTranslation, type Action } from '../..'
import { getInvoiceRoute } from './use-invoice-presenter'

/** Returns Create invoice or Create credit note, or null for a client and when nothing is unbilled. */
export const useBillingAction = ({ id, clientName, isInvoiceable, unbilledAmount }: BookingDetail): Action | null => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { navigate } = useNavigation()
  const api = useApi()
  const body = { bookingId: id }

  if (isManager && isInvoiceable) {
    return {
      label: t('invoices.create'),
      icon: 'invoices',
      perform: async () => navigate(getInvoiceRoute(await api.createInvoice({ body }))),
    }
  }
  if (isManager && unbilledAmount < 0) {
    return {
      label: t('invoices.creditNote.create'),
      icon: 'invoices',
      confirmation: {
        title: t('invoices.creditNote.issueTitle', { amount: formatter.formatAmount(-unbilledAmount) }),
        message: t('invoices.creditNote.issueMessage', { name: clientName }),
        confirmLabel: t('invoices.issue'),
      },
      perform: async () => navigate(getInvoiceRoute(await api.createCreditNote({ body }))),
      successMessage: t('invoices.creditNote.issued'),
    }
  }
  return null
}
