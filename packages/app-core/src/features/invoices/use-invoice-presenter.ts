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

  const getTitle: InvoicePresenter['getTitle'] = ({ number }) => number ?? t('invoices.statuses.draft')

  const getStatusBadge = ({ kind, status, total, credited, balance }: Invoice): Badge => {
    if (kind === 'credit_note') {
      return { label: t('invoices.creditNote.name'), tone: 'accent' }
    }
    if (status === 'paid' && balance < 0) {
      return { label: t('invoices.refundDue'), tone: 'warning' }
    }
    return credited > 0 && credited === total
      ? { label: t('invoices.credited'), tone: 'neutral' }
      : { label: t(`invoices.statuses.${status}`), tone: STATUS_TONES[status] }
  }

  const getBadges: InvoicePresenter['getBadges'] = (invoice) =>
    compact<Badge>([getStatusBadge(invoice), invoice.isOverdue && { label: t('invoices.overdue'), tone: 'danger' }])

  const describeState = ({ status, total, balance, dueDate, issueDate, bookingNumber }: Invoice): string => {
    if (isInvoiceUnpaid({ status })) {
      return t(balance < total ? 'invoices.balanceDueOn' : 'invoices.dueOn', {
        amount: formatAmount(balance),
        date: formatDate(dueDate),
      })
    }
    if (status === 'paid' && balance < 0) {
      return t('invoices.refundDueAmount', { amount: formatAmount(-balance) })
    }
    return issueDate
      ? t('invoices.issuedOn', { date: formatDate(issueDate) })
      : t('invoices.forBooking', { bookingNumber })
  }

  return {
    getTitle,
    getBadges,
    getSummary: (invoice, { hasClientName }) => ({
      key: invoice.id,
      title: getTitle(invoice),
      lines: compact([hasClientName && invoice.clientName, describeState(invoice)]),
      trailingText: formatAmount(invoice.total),
      badges: getBadges(invoice),
      route: getInvoiceRoute(invoice),
    }),
  }
}
