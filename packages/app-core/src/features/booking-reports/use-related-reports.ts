import { useRelatedList, useTranslation, type ListRow, type RecordSummary, type RelatedListModel } from '../..'
import type { ReportParent } from './report-cells'

const SECTIONS = {
  listIncidents: { name: 'incidents', formRoute: 'newIncident', actionLabel: 'incidents.report' },
  listInspections: { name: 'inspections', formRoute: 'newInspection', actionLabel: 'inspections.add' },
} as const

export interface RelatedReportOptions {
  /** Whether a booking's section offers a new report; the default is true. */
  canReport?: boolean
}

export const useRelatedReports = <Name extends keyof typeof SECTIONS>(
  endpointName: Name,
  parent: ReportParent,
  getSummary: (report: ListRow<Name>) => RecordSummary,
  { canReport = true }: RelatedReportOptions = {},
): RelatedListModel => {
  const { t } = useTranslation()
  const { name, formRoute, actionLabel } = SECTIONS[endpointName]
  return useRelatedList<keyof typeof SECTIONS>(endpointName, {
    title: t(`navigation.${name}`),
    emptyHint: canReport ? t(`${name}.relatedEmptyHint`) : undefined,
    actions:
      canReport && parent.bookingId
        ? [{ label: t(actionLabel), icon: name, route: { name: formRoute, query: parent } }]
        : [],
    query: parent,
    getSummary: (report) => getSummary(report as ListRow<Name>),
    viewAllRoute: { name, query: parent },
  })
}
