import type { Inspection } from '@rentlark/contract'
import { findLatestInspection, listChecklistChanges } from '@rentlark/domain'
import { compact, useApiQuery, useFormatter, useTranslation, type Cell } from '../..'
import { getResultBadge } from './inspection-options'
import { readStoredInspection, type RecordedInspection } from './recorded-inspection'
import { useMeterLabel } from './use-meter-label'

export interface ComparisonSide {
  title: string
  time: string
  imageKeys: string[]
  /** Stands in for the photos if there are no `imageKeys`. */
  photoHint: string | null
  notes: string
}

/** A return inspection beside the pickup's. `sides` and each row's `cells` are in that order of time. */
export interface InspectionComparison {
  title: string
  sides: ComparisonSide[]
  /** The readings, and the checklist rows that changed. */
  rows: { label: string; cells: Cell[] }[]
  footnote: string | null
}

/** Returns null unless `inspection` is a return inspection that one of `inspections` precedes as its pickup. */
type CompareInspection = (
  inspection: RecordedInspection,
  inspections: RecordedInspection[],
  title?: string,
) => InspectionComparison | null

export const useComparisonPresenter = (): CompareInspection => {
  const { t, translateValue } = useTranslation()
  const { formatDateTime, formatNumber } = useFormatter()
  const meterLabel = useMeterLabel()

  const describeSide = ({ kind, at, imageKeys, photoCount: count, notes }: RecordedInspection): ComparisonSide => ({
    title: t(`handovers.comparison.${kind === 'pickup' ? 'pickup' : 'return'}`),
    time: formatDateTime(at),
    imageKeys,
    photoHint:
      imageKeys.length > 0
        ? null
        : count > 0
          ? t('handovers.comparison.unsentPhotos', { count })
          : t('handovers.comparison.noPhotos'),
    notes,
  })
  const describeReading = (reading: number | null, baseline: number | null = null): Cell => ({
    text: reading === null ? t('handovers.states.missing') : formatNumber(reading),
    secondaryText:
      reading !== null && baseline !== null && reading >= baseline
        ? t('handovers.comparison.usage', { value: formatNumber(reading - baseline) })
        : null,
  })

  return (after, inspections, title = t('handovers.comparison.title')) => {
    const before = findLatestInspection(inspections, 'pickup', after.itemId)
    if (after.kind !== 'return' || !before) {
      return null
    }
    const changes = listChecklistChanges(before.checklist, after.checklist)
    const count = after.checklist.length - changes.length
    return {
      title,
      sides: [before, after].map((inspection) => ({
        ...describeSide(inspection),
        ...(before.photoCount + after.photoCount === 0 && { photoHint: null }),
      })),
      rows: compact<InspectionComparison['rows'][number]>([
        (before.reading ?? after.reading) !== null && {
          label: meterLabel,
          cells: [describeReading(before.reading), describeReading(after.reading, before.reading)],
        },
        ...changes.map(({ label, from, to }) => ({
          label: translateValue('addons.checklist', label),
          cells: [from, to].map((result) => ({ badges: [getResultBadge(t, result)] })),
        })),
      ]),
      footnote: count > 0 ? t('handovers.comparison.unchangedCount', { count }) : null,
    }
  }
}

/** Compares a stored return inspection with its booking's pickup. */
export const useInspectionComparison = (inspection: Inspection): InspectionComparison | null => {
  const compareInspection = useComparisonPresenter()
  const { data } = useApiQuery('getHandover', inspection.kind === 'return' ? { bookingId: inspection.bookingId } : null)
  return compareInspection(readStoredInspection(inspection), data?.inspections.map(readStoredInspection) ?? [])
}
