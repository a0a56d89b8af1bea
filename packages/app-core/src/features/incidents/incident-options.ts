import { INCIDENT_TYPES, type IncidentStatus } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Badge, Option, Tone } from '../..'

const STATUS_TONES: Record<IncidentStatus, Tone> = { open: 'warning', reviewing: 'info', closed: 'neutral' }

export const getIncidentBadge = (t: Translate, status: IncidentStatus): Badge => ({
  label: t(`incidents.statuses.${status}`),
  tone: STATUS_TONES[status],
})

export const listIncidentTypeOptions = (t: Translate): Option[] =>
  INCIDENT_TYPES.map((type) => ({ value: type, label: t(`incidents.types.${type}`) }))
