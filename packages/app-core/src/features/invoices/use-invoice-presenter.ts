import type { Invoice, Route } from '@rentlark/contract'
import { isInvoiceUnpaid, type InvoiceStatus } from '@rentlark/domain'
import { compact, useBusiness, useTranslation, type Badge, type RecordSummary, type Tone } from '../..'

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  part_paid: 'warning',
  paid: 'success',
  void: 'neutral',
}

export const getInvoiceRoute = ({ id }: Pick<Invoice, 'id'>): Route => ({ name: 'invoice', invoiceId: id })

export interface InvoicePresenter {
  getTitle: (invoice: Invoice) => string
  getBadges: (invoice: Invoice) => Badge[]
  getSummary: (invoice: Invoice, options: { hasClientName: boolean }) => RecordSummary
}

export const useInvoicePresenter = (): InvoicePresenter => {
  const { t } = useTranslation()
  const { formatAmount, formatDate } = useBusiness().formatter

  const getTitle: InvoicePresenter['getTitle'] = ({ number }) => number ?? t('invoices.draftTitle')

  const getBadges: InvoicePresenter['getBadges'] = ({ status, isOverdue }) =>
    compact<Badge>([
      { label: t(`invoices.statuses.${status}`), tone: STATUS_TONES[status] },
      isOverdue && { label: t('invoices.overdue'), tone: 'danger' },
    ])

  const describeDueState = (invoice: Invoice): string | null =>
    isInvoiceUnpaid(invoice)
      ? t(invoice.paid > 0 ? 'invoices.balanceDueOn' : 'invoices.dueOn', {
          amount: formatAmount(invoice.balance),
          date: formatDate(invoice.dueDate),
        })
      : invoice.issueDate && t('invoices.issuedOn', { date: formatDate(invoice.issueDate) })

  return {
    getTitle,
    getBadges,
    getSummary: (invoice, { hasClientName }) => ({
      key: invoice.id,
      title: getTitle(invoice),
      lines: compact([hasClientName && invoice.clientName, describeDueState(invoice)]),
      trailingText: formatAmount(invoice.total),
      badges: getBadges(invoice),
      route: getInvoiceRoute(invoice),
    }),
  }
}
