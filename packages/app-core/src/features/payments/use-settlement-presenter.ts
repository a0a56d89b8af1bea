import type { Payment, Route } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import {
  compact,
  createClientColumn,
  useBusiness,
  useTranslation,
  type Badge,
  type FilterSpec,
  type ListColumn,
  type RecordSummary,
} from '../..'
import { CLIENT_SOURCE } from '../clients/client-source'

/** A payment or a refund. */
type Settlement = Pick<
  Payment,
  'id' | 'invoiceId' | 'invoiceNumber' | 'clientId' | 'clientName' | 'amount' | 'method' | 'reference'
>

export interface SettlementFacts {
  date: IsoDate
  badge: Badge
  route: Route
}

export interface SettlementPresenter<Row> {
  filters: FilterSpec<'clientId' | 'from' | 'to'>[]
  columns: ListColumn<Row>[]
  getSummary: (row: Row) => RecordSummary
  /** For the screen of the row's invoice. */
  getShortSummary: (row: Row) => RecordSummary
}

/** What the lists of payments and of refunds share. */
export const useSettlementPresenter = <Row extends Settlement>(
  getFacts: (row: Row) => SettlementFacts,
): SettlementPresenter<Row> => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatAmount, formatDate } = formatter

  const getShortSummary = (row: Row): RecordSummary => {
    const { date, badge, route } = getFacts(row)
    return {
      key: row.id,
      title: t(`payments.methods.${row.method}`),
      lines: compact([formatDate(date), row.reference]),
      trailingText: formatAmount(row.amount),
      badges: [badge],
      route,
    }
  }

  return {
    filters: compact([
      isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
      { name: 'from', type: 'date', label: t('bookings.filters.from') },
      { name: 'to', type: 'date', label: t('bookings.filters.to') },
    ]),
    columns: compact<ListColumn<Row>>([
      {
        key: 'at',
        label: t('common.date'),
        getCell: (row) => ({ text: formatDate(getFacts(row).date), route: getFacts(row).route }),
      },
      isManager && createClientColumn(t),
      {
        key: 'invoice',
        label: t('invoices.invoice'),
        getCell: ({ invoiceNumber, invoiceId }) => ({ text: invoiceNumber, route: { name: 'invoice', invoiceId } }),
      },
      {
        key: 'method',
        label: t('payments.method'),
        getCell: ({ method, reference }) => ({ text: t(`payments.methods.${method}`), secondaryText: reference }),
      },
      { key: 'status', label: t('common.status'), getCell: (row) => ({ badges: [getFacts(row).badge] }) },
      {
        key: 'amount',
        label: t('common.amount'),
        isNumeric: true,
        getCell: ({ amount }) => ({ text: formatAmount(amount) }),
      },
    ]),
    getSummary: (row) => ({
      ...getShortSummary(row),
      title: isManager ? row.clientName : row.invoiceNumber,
      lines: [
        compact([isManager && row.invoiceNumber, t(`payments.methods.${row.method}`)]).join(' · '),
        formatDate(getFacts(row).date),
      ],
    }),
    getShortSummary,
  }
}
