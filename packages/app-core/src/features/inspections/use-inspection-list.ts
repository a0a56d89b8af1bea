import type { Inspection, Route } from '@rentlark/contract'
import {
  compact,
  useBusiness,
  useList,
  useTranslation,
  type ListModel,
  type RecordSummary,
  type RelatedListModel,
} from '../..'
import {
  describeReportSubject,
  listReportColumns,
  useRelatedReports,
  useReportFilters,
  type RelatedReportOptions,
  type ReportParent,
} from '../booking-reports'
import { listInspectionBadges, listInspectionKindOptions } from './inspection-options'
import { useMeterLabel } from './use-meter-label'

const getInspectionRoute = ({ id }: Inspection): Route => ({ name: 'inspection', inspectionId: id })

const useReadingText = (): ((inspection: Inspection) => string | null) => {
  const { t } = useTranslation()
  const { formatter } = useBusiness()
  const meterLabel = useMeterLabel()
  return ({ reading }) =>
    reading === null ? null : t('common.labeledValue', { label: meterLabel, value: formatter.formatNumber(reading) })
}

const useInspectionSummary = (parent: ReportParent): ((inspection: Inspection) => RecordSummary) => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const describeReading = useReadingText()
  return (inspection) => ({
    key: inspection.id,
    title: t(`inspections.titles.${inspection.kind}`),
    lines: compact([
      describeReportSubject(inspection, isManager, parent),
      compact([formatter.formatDateTime(inspection.at), describeReading(inspection)]).join(' · '),
    ]),
    badges: listInspectionBadges(t, inspection),
    route: getInspectionRoute(inspection),
  })
}

export const useInspectionList = (): ListModel<Inspection> => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const describeReading = useReadingText()

  return useList('listInspections', {
    title: t('navigation.inspections'),
    icon: 'inspections',
    emptyHint: t('inspections.emptyHint'),
    actions: [{ label: t('inspections.add'), icon: 'add', variant: 'primary', route: { name: 'newInspection' } }],
    filters: [
      {
        name: 'reviewed',
        type: 'single',
        label: t('common.status'),
        options: [
          { value: 'false', label: t('inspections.unreviewed') },
          { value: 'true', label: t('inspections.reviewed') },
        ],
      },
      { name: 'hasIssue', type: 'flag', label: t('inspections.withIssues') },
      { name: 'kind', type: 'multiple', label: t('common.type'), options: listInspectionKindOptions(t) },
      ...useReportFilters(),
    ],
    defaultSort: '-at',
    columns: [
      {
        key: 'kind',
        label: t('inspections.inspection'),
        getCell: (inspection) => ({
          text: t(`inspections.titles.${inspection.kind}`),
          secondaryText: describeReading(inspection),
          route: getInspectionRoute(inspection),
        }),
      },
      ...listReportColumns(t, isManager),
      {
        key: 'at',
        label: t('common.date'),
        isSortable: true,
        getCell: ({ at }) => ({ text: formatter.formatDateTime(at) }),
      },
      {
        key: 'result',
        label: t('inspections.result'),
        getCell: (inspection) => ({ badges: listInspectionBadges(t, inspection) }),
      },
    ],
    getSummary: useInspectionSummary({}),
  })
}

/** The inspections of a booking, a client or an item. */
export const useRelatedInspections = (parent: ReportParent, options?: RelatedReportOptions): RelatedListModel =>
  useRelatedReports('listInspections', parent, useInspectionSummary(parent), options)
