import type { BusinessReport, ReportTableName } from '@rentlark/contract'
import {
  calculateUtilization,
  DEPOSIT_STAGES,
  RECEIVABLE_AGES,
  REVENUE_SOURCES,
  type ItemUsage,
  type ReportRange,
  type TaxSplit,
} from '@rentlark/domain'
import type { MemberContext } from '../context'
import { buildCsvPage, createCsvDownload, type CsvColumn, type CsvRecord, type CsvSource } from '../export/csv'
import type { Download, Handler } from '../routes/handler'
import { loadBalanceReport } from '../services/balance-report.service'
import { fetchItemFigures, loadItemReport } from '../services/item-figures.service'
import { fetchRevenueLines } from '../services/revenue-lines.service'
import { loadRevenueReport } from '../services/revenue-report.service'

// Each page computes the figures of every item, so pages are few.
const ITEM_PAGE_SIZE = 10_000

const COLUMNS = {
  from: { type: 'date', getLabel: (t) => t('reports.from') },
  to: { type: 'date', getLabel: (t) => t('reports.to') },
  issueDate: { type: 'date', getLabel: (t) => t('common.date') },
  invoiceNumber: { type: 'text', getLabel: (t) => t('reports.columns.document') },
  clientName: { type: 'text', getLabel: (t) => t('common.client') },
  source: {
    type: 'text',
    getLabel: (t) => t('common.type'),
    choices: { scope: 'reports.sources', values: REVENUE_SOURCES },
  },
  label: { type: 'text', getLabel: (t) => t('reports.columns.line') },
  name: { type: 'text', getLabel: (t) => t('common.item') },
  identifier: { type: 'text', getLabel: (t) => t('reports.columns.identifier') },
  category: { type: 'text', getLabel: (t) => t('reports.columns.category') },
  taxName: { type: 'text', getLabel: (t) => t('reports.columns.taxRate') },
  taxRate: { type: 'decimal', getLabel: (t) => t('reports.columns.percent') },
  netAmount: { type: 'amount', getLabel: (t) => t('reports.columns.revenue') },
  taxAmount: { type: 'amount', getLabel: (t) => t('reports.columns.tax') },
  grossAmount: { type: 'amount', getLabel: (t) => t('reports.columns.gross') },
  paymentAmount: { type: 'amount', getLabel: (t) => t('reports.columns.payments') },
  refundAmount: { type: 'amount', getLabel: (t) => t('reports.columns.refunds') },
  receivedAmount: { type: 'amount', getLabel: (t) => t('reports.columns.received') },
  rentedDays: { type: 'integer', getLabel: (t) => t('reports.columns.rentedDays') },
  availableDays: { type: 'integer', getLabel: (t) => t('reports.columns.availableDays') },
  utilization: { type: 'decimal', getLabel: (t) => `${t('reports.columns.utilization')} (%)` },
  idleItemCount: { type: 'integer', getLabel: (t) => t('reports.figures.idleItems') },
  age: {
    type: 'text',
    getLabel: (t) => t('reports.columns.age'),
    choices: { scope: 'reports.ages', values: RECEIVABLE_AGES },
  },
  stage: {
    type: 'text',
    getLabel: (t) => t('reports.columns.stage'),
    choices: { scope: 'reports.stages', values: DEPOSIT_STAGES },
  },
  count: { type: 'integer', getLabel: (t) => t('reports.columns.count') },
  amount: { type: 'amount', getLabel: (t) => t('common.amount') },
} satisfies Record<string, Omit<CsvColumn, 'key'>>

type ColumnKey = keyof typeof COLUMNS

const COLUMN_KEYS_BY_TABLE: Record<ReportTableName, ColumnKey[]> = {
  months: ['from', 'to', 'netAmount', 'taxAmount', 'grossAmount', 'paymentAmount', 'refundAmount', 'receivedAmount'],
  categories: ['source', 'category', 'netAmount', 'taxAmount', 'grossAmount'],
  taxes: ['taxName', 'taxRate', 'netAmount', 'taxAmount', 'grossAmount'],
  utilization: ['category', 'rentedDays', 'availableDays', 'utilization', 'idleItemCount'],
  receivables: ['age', 'count', 'amount'],
  deposits: ['stage', 'count', 'amount'],
}

const createRevenueRecord = (row: TaxSplit): CsvRecord => ({ ...row, grossAmount: row.netAmount + row.taxAmount })

const createMonthRecord = (row: BusinessReport['months'][number]): CsvRecord => ({
  ...createRevenueRecord(row),
  receivedAmount: row.paymentAmount - row.refundAmount,
})

const createUsageRecord = (row: ItemUsage): CsvRecord => ({ ...row, utilization: calculateUtilization(row) })

const loadTableRecords = async (
  context: MemberContext,
  table: ReportTableName,
  range: ReportRange,
): Promise<CsvRecord[]> => {
  switch (table) {
    case 'months':
      return (await loadRevenueReport(context, range)).months.map(createMonthRecord)
    case 'categories':
    case 'taxes':
      return (await loadRevenueReport(context, range))[table].map(createRevenueRecord)
    case 'utilization':
      return (await loadItemReport(context, range)).utilization.map(createUsageRecord)
    default:
      return (await loadBalanceReport(context))[table]
  }
}

/** The file's name ends with the dates of its figures. */
const createReportDownload = (
  context: MemberContext,
  { from, to = context.today }: Partial<ReportRange>,
  { getTitle, columnKeys, loadPage }: Omit<CsvSource, 'columns'> & { columnKeys: ColumnKey[] },
): Promise<Download> =>
  createCsvDownload(context, {
    getTitle: (t) => [getTitle(t), from, to].filter(Boolean).join(' '),
    columns: columnKeys.map((key) => ({ key, ...COLUMNS[key] })),
    loadPage,
  })

export const exportReportTable: Handler<'exportReportTable'> = (context, { query: { table, ...range } }) =>
  createReportDownload(context, table === 'receivables' || table === 'deposits' ? {} : range, {
    getTitle: (t) => t(`reports.panels.${table}.title`),
    columnKeys: COLUMN_KEYS_BY_TABLE[table],
    loadPage: async () => ({ data: await loadTableRecords(context, table, range), nextCursor: null }),
  })

export const exportItemFigures: Handler<'exportItemFigures'> = (context, { query }) =>
  createReportDownload(context, query, {
    getTitle: (t) => t('reports.itemFigures.title'),
    columnKeys: ['name', 'identifier', 'category', 'netAmount', 'rentedDays', 'availableDays', 'utilization'],
    loadPage: async (paging) =>
      buildCsvPage(await fetchItemFigures(context, { ...query, ...paging, limit: ITEM_PAGE_SIZE }), createUsageRecord),
  })

export const exportRevenueLines: Handler<'exportRevenueLines'> = (context, { query }) =>
  createReportDownload(context, query, {
    getTitle: (t) => t('reports.revenueLines.title'),
    columnKeys: [
      'issueDate',
      'invoiceNumber',
      'clientName',
      'source',
      'label',
      'identifier',
      'category',
      ...COLUMN_KEYS_BY_TABLE.taxes,
    ],
    loadPage: async (paging) =>
      buildCsvPage(await fetchRevenueLines(context, { ...query, ...paging, sort: 'issueDate' }), createRevenueRecord),
  })
