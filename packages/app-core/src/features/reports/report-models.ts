import type { BusinessReport, ReportTableName, Route } from '@rentlark/contract'
import type { Action, Cell, ListModel } from '../..'
import type { ReportLabels } from './use-report-labels'

export interface HeadlineFigure {
  label: string
  value: string
  caption: string
  route: Route
}

export interface ChartPoint {
  /** Minor units, or a percentage. */
  value: number
  route: Route
}

export interface ReportChartModel {
  layout: 'vertical' | 'horizontal'
  unit: 'amount' | 'percent'
  seriesLabels: string[]
}

export interface ReportRow {
  label: string
  secondaryText?: string | null
  /** The record that `label` names. */
  route?: Route
  /** One per column after the first. */
  cells: Cell[]
  /** One per series of the chart. */
  points: ChartPoint[]
}

export interface ReportColumn {
  label: string
  /** Left out on a narrow page. */
  isSecondary?: boolean
}

export interface ReportTableModel {
  name: ReportTableName | 'items'
  chart: ReportChartModel
  columns: ReportColumn[]
  rows: ReportRow[]
  totalRows: ReportRow[]
}

export interface ReportPanelModel extends ReportTableModel {
  title: string
  description: string
  emptyHint: string
  actions: Action[]
}

export type TableBuilder = (report: BusinessReport, labels: ReportLabels) => ReportTableModel

/** The records behind a figure. `totalText` states their sum, once it has loaded. */
export interface FigureListModel<Row> extends ListModel<Row> {
  totalText?: string
}
