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

  const getBadges: InvoicePresenter['getBadges'] = ({ status, isOverdue }) =>
    compact<Badge>([
      { label: t(`invoices.statuses.${status}`), tone: STATUS_TONES[status] },
      isOverdue && { label: t('invoices.overdue'), tone: 'danger' },
    ])

  const describeState = ({ status, paid, balance, dueDate, issueDate, bookingNumber }: Invoice): string => {
    if (isInvoiceUnpaid({ status })) {
      return t(paid > 0 ? 'invoices.balanceDueOn' : 'invoices.dueOn', {
        amount: formatAmount(balance),
        date: formatDate(dueDate),
      })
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
