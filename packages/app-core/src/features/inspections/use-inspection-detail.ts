import type { Inspection } from '@rentlark/contract'
import {
  compact,
  useApi,
  useApiQuery,
  useBusiness,
  useRouteParam,
  useTranslation,
  type Action,
  type Badge,
  type DetailRow,
  type Notice,
  type QueryModel,
} from '../..'
import { describeReportSubject, listReportRows } from '../booking-reports'
import { getResultBadge, listInspectionBadges } from './inspection-options'
import { useInspectionComparison, type InspectionComparison } from './use-inspection-comparison'
import { useMeterLabel } from './use-meter-label'

export interface InspectionDetail {
  title: string
  /** The booking, the item and, for a manager, the client. */
  subtitle: string
  badges: Badge[]
  /** Warns of a reading that is lower than the one before it. */
  notice: Notice | null
  rows: DetailRow[]
  /** For a return inspection whose booking has a pickup inspection. It includes the notes and the photos. */
  comparison: InspectionComparison | null
  checklist: DetailRow[]
  actions: Action[]
}

export const useInspection = (): QueryModel<Inspection> =>
  useApiQuery('getInspection', { inspectionId: useRouteParam('inspectionId') })

export const useInspectionDetail = (inspection: Inspection): InspectionDetail => {
  const { t, translateValue } = useTranslation()
  const {
    isManager,
    formatter: { formatDateTime, formatNumber },
  } = useBusiness()
  const meterLabel = useMeterLabel()
  const api = useApi()
  const { reading, previousReading, reviewedAt } = inspection

  return {
    title: t(`inspections.titles.${inspection.kind}`),
    subtitle: describeReportSubject(inspection, isManager, {}),
    badges: listInspectionBadges(t, inspection),
    notice:
      reading !== null && previousReading !== null && reading < previousReading
        ? {
            tone: 'warning',
            title: t('inspections.lowerReading.title'),
            lines: [
              t('inspections.lowerReading.message', {
                value: formatNumber(reading),
                previousValue: formatNumber(previousReading),
              }),
            ],
          }
        : null,
    rows: compact<DetailRow>([
      { label: t('inspections.inspected'), text: formatDateTime(inspection.at) },
      reading !== null && {
        label: meterLabel,
        text: formatNumber(reading),
        secondaryText:
          previousReading === null ? null : t('inspections.previousReading', { value: formatNumber(previousReading) }),
      },
      ...listReportRows(t, isManager, inspection),
      reviewedAt !== null && { label: t('inspections.reviewed'), text: formatDateTime(reviewedAt) },
    ]),
    comparison: useInspectionComparison(inspection),
    checklist: inspection.checklist.map(({ label, result }) => ({
      label: translateValue('addons.checklist', label),
      badges: [getResultBadge(t, result)],
    })),
    actions: compact<Action>([
      isManager &&
        reviewedAt === null && {
          label: t('inspections.markReviewed'),
          icon: 'approve',
          variant: 'primary',
          perform: () => api.reviewInspection({ inspectionId: inspection.id }),
          successMessage: t('inspections.markedReviewed'),
        },
    ]),
  }
}
