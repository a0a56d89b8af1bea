import type { RevenueLine, Route } from '@rentlark/contract'
import { getTaxKey, LIMITS, parseTaxKey, REVENUE_SOURCES, type LineTax } from '@rentlark/domain'
import { useMemo } from 'react'
import {
  compact,
  createClientColumn,
  useApiQuery,
  useDownloadAction,
  useList,
  type Option,
  type OptionSource,
} from '../..'
import { useTaxRates } from '../pricing'
import type { FigureListModel } from './report-models'
import { useFigureFilters } from './use-figure-filters'
import { useReportLabels } from './use-report-labels'

const getDocumentRoute = ({ invoiceId }: RevenueLine): Route => ({ name: 'invoice', invoiceId })

/** Offers the business's current rates, and names any rate that a document has carried. */
const useTaxSource = (): OptionSource => {
  const { describeTax } = useReportLabels()
  return useMemo(() => {
    const createOption = (tax: LineTax): Option => ({ value: getTaxKey(tax), label: describeTax(tax) })
    return {
      key: 'taxKeys',
      searchOptions: async (api, search) => {
        const { data } = await api.listTaxRates({ query: { search, limit: LIMITS.taxRateCount } })
        const taxes = data.map(({ percent, name }) => ({ taxRate: percent, taxName: name }))
        return compact<LineTax>([...taxes, !search && { taxRate: 0, taxName: null }]).map(createOption)
      },
      loadOption: (_, taxKey) => Promise.resolve(createOption(parseTaxKey(taxKey))),
    }
  }, [describeTax])
}

export const useRevenueLineList = (): FigureListModel<RevenueLine> => {
  const { t, formatAmount, formatDate, describeTax } = useReportLabels()
  const createDownloadAction = useDownloadAction()
  const filters = useFigureFilters()
  const taxSource = useTaxSource()

  const getLabel = ({ source, label }: RevenueLine): string =>
    source === 'discount' || source === 'billed_elsewhere' ? t(`pricing.lines.${source}`) : label

  const list = useList('listRevenueLines', {
    title: t('reports.revenueLines.title'),
    icon: 'invoices',
    emptyHint: t('reports.revenueLines.emptyHint'),
    actions: [],
    filters: [
      ...filters,
      { name: 'tax', type: 'picker', label: t('reports.columns.taxRate'), source: taxSource },
      {
        name: 'source',
        type: 'multiple',
        label: t('common.type'),
        options: REVENUE_SOURCES.map((value) => ({ value, label: t(`reports.sources.${value}`) })),
      },
    ],
    defaultSort: 'issueDate',
    columns: [
      {
        key: 'issueDate',
        label: t('reports.columns.document'),
        isSortable: true,
        getCell: (line) => ({
          text: line.invoiceNumber,
          secondaryText: formatDate(line.issueDate),
          route: getDocumentRoute(line),
        }),
      },
      createClientColumn(t),
      {
        key: 'label',
        label: t('reports.columns.line'),
        getCell: (line) => ({
          text: getLabel(line),
          secondaryText: compact([line.identifier, line.category]).join(' · '),
          route: line.itemId ? { name: 'item', itemId: line.itemId } : undefined,
        }),
      },
      {
        key: 'netAmount',
        label: t('reports.columns.net'),
        isNumeric: true,
        getCell: ({ netAmount }) => ({ text: formatAmount(netAmount) }),
      },
      {
        key: 'taxAmount',
        label: t('reports.columns.tax'),
        isNumeric: true,
        getCell: (line) =>
          line.taxName ? { text: formatAmount(line.taxAmount), secondaryText: describeTax(line) } : {},
      },
    ],
    getSummary: (line) => ({
      key: String(line.id),
      title: compact([getLabel(line), line.identifier]).join(' · '),
      lines: compact([
        line.clientName,
        `${line.invoiceNumber} · ${formatDate(line.issueDate)}`,
        line.taxName && t('common.labeledValue', { label: describeTax(line), value: formatAmount(line.taxAmount) }),
      ]),
      trailingText: formatAmount(line.netAmount),
      route: getDocumentRoute(line),
    }),
  })
  const query = list.filterQuery
  const totals = useApiQuery('sumRevenueLines', { query }, { isTransient: Boolean(query.search) }).data

  const hasTax = useTaxRates().options.length > 0 || Boolean(list.filterQuery.tax ?? totals?.taxAmount)

  return {
    ...list,
    filters: list.filters.filter(({ name }) => name !== 'tax' || hasTax),
    columns: list.columns.filter(({ key }) => key !== 'taxAmount' || hasTax),
    actions: list.query.data?.length
      ? [createDownloadAction('exportRevenueLines', { query }, { label: t('reports.export') })]
      : [],
    totalText:
      totals &&
      t(totals.taxAmount === 0 ? 'reports.revenueLines.total' : 'reports.revenueLines.totalWithTax', {
        net: formatAmount(totals.netAmount),
        tax: formatAmount(totals.taxAmount),
      }),
  }
}
