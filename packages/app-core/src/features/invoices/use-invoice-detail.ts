import { getInvoiceTitle, invoiceUpdateSchema, type InvoiceDetail } from '@rentlark/contract'
import { canTransition, findVoidObstacle, INVOICE_TRANSITIONS } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useApiQuery,
  useBusiness,
  useDownloadAction,
  useNavigation,
  useRouteParam,
  useTranslation,
  type Action,
  type Badge,
  type Notice,
  type QueryModel,
} from '../..'
import { useInvoicePresenter } from './use-invoice-presenter'

export interface InvoiceDetailModel {
  title: string
  badges: Badge[]
  notice: Notice | null
  actions: Action[]
  menuActions: Action[]
}

export const useInvoice = (): QueryModel<InvoiceDetail> =>
  useApiQuery('getInvoice', { invoiceId: useRouteParam('invoiceId') })

const useInvoiceActions = (invoice: InvoiceDetail): Record<'issue' | 'changeDueDate' | 'delete' | 'void', Action> => {
  const { t } = useTranslation()
  const { formatAmount } = useBusiness().formatter
  const { goBack } = useNavigation()
  const api = useApi()
  const { id: invoiceId, bookingId } = invoice
  const voidObstacle = findVoidObstacle(invoice)

  return {
    issue: {
      label: t('invoices.issue'),
      icon: 'send',
      variant: 'primary',
      confirmation: {
        title: t('invoices.issueTitle', { amount: formatAmount(invoice.total) }),
        message: t('invoices.issueMessage', { name: invoice.buyer.name }),
      },
      perform: () => api.issueInvoice({ invoiceId }),
      successMessage: t('invoices.issued'),
    },
    changeDueDate: {
      label: t('invoices.changeDueDate'),
      form: defineForm({
        title: t('invoices.changeDueDate'),
        schema: invoiceUpdateSchema,
        initialValues: { dueDate: invoice.dueDate },
        fields: { dueDate: { type: 'date', label: t('invoices.dueDate') } },
        submit: (body) => api.updateInvoice({ invoiceId, body }),
        successMessage: t('common.saved'),
      }),
    },
    delete: {
      label: t('invoices.deleteDraft'),
      icon: 'delete',
      variant: 'destructive',
      confirmation: { title: t('invoices.deleteTitle'), message: t('invoices.deleteMessage') },
      perform: async () => {
        await api.deleteInvoice({ invoiceId })
        goBack({ name: 'booking', bookingId })
      },
      successMessage: t('invoices.deleted'),
    },
    void: {
      label: t('invoices.void'),
      icon: 'cancel',
      variant: 'destructive',
      disabledReason: voidObstacle && t(`errors.reasons.${voidObstacle}`),
      confirmation: {
        title: t('invoices.voidTitle', { number: invoice.number ?? '' }),
        message: t('invoices.voidMessage'),
      },
      perform: () => api.voidInvoice({ invoiceId }),
      successMessage: t('invoices.voided'),
    },
  }
}

/** The heading of an invoice screen, and what a manager can do to the invoice itself. */
export const useInvoiceDetail = (invoice: InvoiceDetail): InvoiceDetailModel => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  const { getBadges } = useInvoicePresenter()
  const actions = useInvoiceActions(invoice)
  const { kind, status, isIssuable } = invoice
  const title = getInvoiceTitle(invoice, t)
  const pdfAction = useDownloadAction()('getInvoicePdf', { invoiceId: invoice.id }, { label: t('pdf.open'), title })
  const isDraft = status === 'draft'
  const draftNoticeName = isIssuable ? 'draft' : 'emptyDraft'
  const noticeName = isDraft ? draftNoticeName : status === 'void' && status
  // An issued invoice keeps the bank details of its day of issue.
  const lacksBankDetails = isIssuable && !business.transferInstructions && !business.hasCardPayments

  return {
    title,
    badges: isDraft || kind === 'credit_note' ? [] : getBadges(invoice),
    notice: noticeName
      ? {
          tone: noticeName === 'emptyDraft' || lacksBankDetails ? 'warning' : 'neutral',
          title: t(`invoices.notices.${noticeName}Title`),
          lines: compact([
            t(`invoices.notices.${noticeName}Message`),
            lacksBankDetails && t('invoices.notices.noBankDetails'),
          ]),
          actions: compact<Action>([
            lacksBankDetails && {
              label: t('dashboard.setup.steps.hasTransferInstructions.label'),
              route: { name: 'businessSettings', query: { section: 'invoicing' } },
            },
            isManager &&
              status === 'void' && {
                label: t('bookings.open', { number: invoice.bookingNumber }),
                route: { name: 'booking', bookingId: invoice.bookingId },
              },
          ]),
        }
      : null,
    actions: isIssuable ? [actions.issue, actions.changeDueDate] : [pdfAction],
    menuActions: compact([
      isIssuable && pdfAction,
      isDraft && actions.delete,
      isManager && kind === 'invoice' && canTransition(INVOICE_TRANSITIONS, status, 'void') && actions.void,
    ]),
  }
}
