import type { Inspection } from '@rentlark/contract'
import { countChecklistIssues, INSPECTION_KINDS, type ChecklistResult } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { compact, type Badge, type Option, type Tone } from '../..'

export const CHECKLIST_TONES: Record<ChecklistResult, Tone> = { ok: 'success', issue: 'danger', na: 'neutral' }

export const listInspectionKindOptions = (t: Translate): Option[] =>
  INSPECTION_KINDS.map((kind) => ({ value: kind, label: t(`inspections.kinds.${kind}`) }))

export const getResultBadge = (t: Translate, result: ChecklistResult): Badge => ({
  label: t(`inspections.results.${result}`),
  tone: CHECKLIST_TONES[result],
})

export const getIssueBadge = (t: Translate, { checklist }: Pick<Inspection, 'checklist'>): Badge => {
  const count = countChecklistIssues(checklist)
  return count > 0
    ? { label: t('inspections.issueCount', { count }), tone: 'danger' }
    : { label: t('inspections.noIssues'), tone: 'success' }
}

export const listInspectionBadges = (t: Translate, inspection: Inspection): Badge[] =>
  compact<Badge>([
    getIssueBadge(t, inspection),
    inspection.reviewedAt === null && { label: t('inspections.unreviewed'), tone: 'warning' },
  ])
