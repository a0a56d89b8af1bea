import type { BookingDetail } from '@rentlark/contract'
import { useApi, useFormatter, useTranslation, type Action } from '../..'

/** Returns the action that issues the next invoice or credit note, or null if nothing is unbilled. */
export const useIssueAction = (booking: BookingDetail | null): Action | null => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const api = useApi()
  if (!booking || (!booking.isInvoiceable && booking.unbilledAmount >= 0)) {
    return null
  }
  const body = { bookingId: booking.id }
  const kind = booking.isInvoiceable ? 'invoice' : 'creditNote'
  return {
    label: t(`handovers.settlement.${kind}.issue`),
    icon: 'invoices',
    confirmation: {
      title: t(`handovers.settlement.${kind}.title`, { amount: formatAmount(Math.abs(booking.unbilledAmount)) }),
      message: t('handovers.settlement.issueMessage', { name: booking.clientName }),
      confirmLabel: t('invoices.issue'),
    },
    perform: async () =>
      kind === 'invoice'
        ? api.issueInvoice({ invoiceId: (await api.createInvoice({ body })).id })
        : api.createCreditNote({ body }),
    successMessage: t(`handovers.settlement.${kind}.issued`),
  }
}
