import type { ItemRequirement } from '@rentlark/contract'
import type { RequirementState } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type Badge, type Tone } from '../..'
import { useMeterLabel } from '../inspections/use-meter-label'

const STATE_TONES: Record<RequirementState, Tone> = { overdue: 'danger', due_soon: 'warning', valid: 'success' }

export interface RequirementContent {
  name: string
  itemLabel: string
  dueText: string
  /** The item's meter value, for a service that is due by meter. */
  readingText: string | null
  /** A certificate's reference, or when a service was last done. */
  note: string | null
  badge: Badge
}

export const useRequirementPresenter = (): ((requirement: ItemRequirement) => RequirementContent) => {
  const { t, translateValue } = useTranslation()
  const { formatDate, formatNumber } = useFormatter()
  const meter = useMeterLabel()

  const describeDue = ({ kind, state, dueDate, dueReading }: ItemRequirement): string => {
    const date = dueDate ? formatDate(dueDate) : undefined
    if (kind === 'certificate') {
      return t(`itemCompliance.certificate.${state === 'overdue' ? 'expiredOn' : 'validUntil'}`, { date })
    }
    return dueReading === null
      ? t('itemCompliance.service.dueOn', { date })
      : t(`itemCompliance.service.${date ? 'dueOnOrAt' : 'dueAt'}`, { date, reading: formatNumber(dueReading) })
  }

  const describeLastService = ({ lastServiceDate, lastServiceReading }: ItemRequirement): string | null =>
    lastServiceDate &&
    t(`itemCompliance.service.${lastServiceReading === null ? 'lastDone' : 'lastDoneAt'}`, {
      date: formatDate(lastServiceDate),
      reading: formatNumber(lastServiceReading ?? 0),
    })

  return (requirement) => {
    const { kind, state, dueReading, currentReading } = requirement
    return {
      name: translateValue('itemCompliance.types', requirement.type),
      itemLabel: compact([requirement.itemName, requirement.itemIdentifier]).join(' · '),
      dueText: describeDue(requirement),
      readingText:
        dueReading === null || currentReading === null
          ? null
          : t('itemCompliance.service.currentReading', { meter, reading: formatNumber(currentReading) }),
      note: describeLastService(requirement) ?? requirement.reference,
      badge: { label: t(`itemCompliance.${kind}.states.${state}`), tone: STATE_TONES[state] },
    }
  }
}
