import type { BusinessReport } from '@rentlark/contract'
import { compact, useApiQuery, useDownloadAction, type Action, type QueryModel, type RecordSummary } from '../..'
import { buildDepositTable, buildReceivableTable } from './balance-tables'
import { listFurtherFigures, listHeadlineFigures } from './headline-figures'
import type { HeadlineFigure, ReportPanelModel, ReportTableModel } from './report-models'
import { getIdleItemsRoute, getItemFiguresRoute } from './report-routes'
import { buildCategoryTable, buildItemTable, buildMonthTable, buildTaxTable } from './revenue-tables'
import { useReportLabels } from './use-report-labels'
import { useReportRange, type ReportRangeModel } from './use-report-range'
import { buildUtilizationTable } from './utilization-table'

const TABLE_BUILDERS = [
  buildMonthTable,
  buildCategoryTable,
  buildItemTable,
  buildUtilizationTable,
  buildTaxTable,
  buildReceivableTable,
  buildDepositTable,
]

export interface ReportContent {
  headlines: HeadlineFigure[]
  /** For a screen that does not show `panels`. */
  furtherFigures: RecordSummary[]
  panels: ReportPanelModel[]
  idleItems: { title: string; description: string; records: RecordSummary[]; actions: Action[] }
}

export interface BusinessReportModel extends ReportRangeModel {
  title: string
  /** The dates of the figures on show. */
  rangeText: string
  query: QueryModel<ReportContent>
}

export const useBusinessReport = (): BusinessReportModel => {
  const labels = useReportLabels()
  const { t, formatDateRange } = labels
  const createDownloadAction = useDownloadAction()
  const rangeModel = useReportRange()
  const { range, errorMessage } = rangeModel
  const query = useApiQuery('getBusinessReport', errorMessage ? null : { query: range })

  const listActions = ({ name }: ReportTableModel): Action[] => {
    const presentation = { label: t('reports.export') }
    return name === 'items'
      ? [
          { label: t('reports.viewAllItems'), route: getItemFiguresRoute(range) },
          createDownloadAction('exportItemFigures', { query: range }, presentation),
        ]
      : [createDownloadAction('exportReportTable', { query: { ...range, table: name } }, presentation)]
  }

  const createPanel = (table: ReportTableModel): ReportPanelModel => {
    const { name, rows } = table
    const isAlwaysShown = name === 'months' || name === 'utilization' || name === 'receivables'
    return {
      ...table,
      title: t(`reports.panels.${name}.title`),
      description: t(`reports.panels.${name}.description`),
      emptyHint: isAlwaysShown ? t(`reports.panels.${name}.emptyHint`) : '',
      actions: rows.length > 0 ? listActions(table) : [],
    }
  }

  const presentReport = (report: BusinessReport): ReportContent => ({
    headlines: listHeadlineFigures(report, labels),
    furtherFigures: listFurtherFigures(report, labels),
    panels: TABLE_BUILDERS.map((buildTable) => createPanel(buildTable(report, labels))).filter(
      ({ rows, emptyHint }) => rows.length > 0 || emptyHint,
    ),
    idleItems: {
      title: t('reports.figures.idleItems'),
      description: t('reports.idleDescription'),
      records: report.idleItems.map(({ itemId, name, identifier, category }) => ({
        key: itemId,
        title: name,
        lines: [compact([identifier, category]).join(' · ')],
        route: { name: 'item', itemId },
      })),
      actions:
        report.totals.idleItemCount > report.idleItems.length
          ? [{ label: t('common.viewAll'), route: getIdleItemsRoute(report) }]
          : [],
    },
  })

  return {
    ...rangeModel,
    title: t('navigation.reports'),
    rangeText: formatDateRange({ start: range.from, end: range.to }),
    query: { ...query, data: query.data && presentReport(query.data) },
  }
}
