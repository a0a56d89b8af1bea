import { invoiceInputSchema, type Invoice } from '@rentlark/contract'
import { INVOICE_KINDS, INVOICE_STATUSES, RECEIVABLE_AGES } from '@rentlark/domain'
import {
  compact,
  createClientColumn,
  defineForm,
  useApi,
  useBusiness,
  useList,
  useNavigation,
  useTranslation,
  type AnyFormDefinition,
  type ListColumn,
  type ListModel,
} from '../..'
import { useBookingSource } from '../bookings/use-booking-source'
import { CLIENT_SOURCE } from '../clients/client-source'
import { getInvoiceRoute, useInvoicePresenter } from './use-invoice-presenter'

const useInvoiceForm = (): AnyFormDefinition => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { navigate } = useNavigation()
  const source = useBookingSource()
  const api = useApi()

  return defineForm({
    title: t('invoices.create'),
    description: t('invoices.createDescription'),
    submitLabel: t('invoices.createDraft'),
    schema: invoiceInputSchema,
    initialValues: { bookingId: '', dueDate: '' },
    fields: {
      bookingId: { type: 'picker', label: t('common.booking'), source },
      dueDate: {
        type: 'date',
        label: t('invoices.dueDate'),
        hint: t('invoices.dueDateHint', { count: business.paymentTermDays }),
        isOptional: true,
      },
    },
    toInput: ({ bookingId, dueDate }) => ({ bookingId, dueDate: dueDate || undefined }),
    errorField: 'bookingId',
    submit: async (body) => navigate(getInvoiceRoute(await api.createInvoice({ body }))),
  })
}

export const useInvoiceList = (): ListModel<Invoice> => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatAmount, formatDate } = formatter
  const { getTitle, getBadges, getSummary } = useInvoicePresenter()
  const bookingSource = useBookingSource()
  const form = useInvoiceForm()
  const { query } = useNavigation()
  const statuses = INVOICE_STATUSES.filter((status) => isManager || status !== 'draft')

  const list = useList('listInvoices', {
    title: t('navigation.invoices'),
    icon: 'invoices',
    emptyHint: t(isManager ? 'invoices.emptyHint' : 'invoices.clientEmptyHint'),
    actions: isManager ? [{ label: t('invoices.create'), icon: 'add', variant: 'primary', form }] : [],
    // The statuses describe invoices only.
    fixedQuery: query.kind || query.status ? {} : { kind: INVOICE_KINDS.join() },
    filters: compact([
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: statuses.map((value) => ({ value, label: t(`invoices.statuses.${value}`) })),
      },
      { name: 'overdue', type: 'flag', label: t('invoices.overdueOnly') },
      { name: 'refundDue', type: 'flag', label: t('invoices.refundDue') },
      {
        name: 'kind',
        type: 'single',
        label: t('common.type'),
        options: INVOICE_KINDS.map((value) => ({ value, label: t(`invoices.kinds.${value}`) })),
      },
      isManager && {
        name: 'age',
        type: 'multiple',
        label: t('reports.columns.age'),
        options: RECEIVABLE_AGES.map((value) => ({ value, label: t(`reports.ages.${value}`) })),
      },
      isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
      { name: 'bookingId', type: 'picker', label: t('common.booking'), source: bookingSource },
      isManager && { name: 'from', type: 'date', label: t('bookings.filters.from') },
      isManager && { name: 'to', type: 'date', label: t('bookings.filters.to') },
    ]),
    defaultSort: '-createdAt',
    columns: compact<ListColumn<Invoice>>([
      {
        key: 'createdAt',
        label: t('invoices.invoice'),
        isSortable: true,
        getCell: (invoice) => ({
          text: getTitle(invoice),
          secondaryText: invoice.issueDate
            ? formatDate(invoice.issueDate)
            : t('invoices.forBooking', { bookingNumber: invoice.bookingNumber }),
          route: getInvoiceRoute(invoice),
        }),
      },
      isManager && createClientColumn(t),
      { key: 'status', label: t('common.status'), getCell: (invoice) => ({ badges: getBadges(invoice) }) },
      {
        key: 'dueDate',
        label: t('invoices.dueDate'),
        isSortable: true,
        getCell: ({ kind, dueDate }) => ({ text: kind === 'invoice' ? formatDate(dueDate) : null }),
      },
      {
        key: 'total',
        label: t('common.total'),
        isSortable: true,
        isNumeric: true,
        getCell: ({ total }) => ({ text: formatAmount(total) }),
      },
      {
        key: 'balance',
        label: t('invoices.balance'),
        isNumeric: true,
        getCell: ({ status, balance }) => ({
          text: status === 'draft' || balance === 0 ? null : formatAmount(balance),
        }),
      },
    ]),
    getSummary: (invoice) => getSummary(invoice, { hasClientName: isManager }),
  })
  const hasNoInvoices = list.query.data?.length === 0 && !list.isFiltered
  return hasNoInvoices && !isManager
    ? {
        ...list,
        actions: [{ label: t('navigation.browse'), icon: 'browse', variant: 'primary', route: { name: 'browse' } }],
      }
    : list
}
