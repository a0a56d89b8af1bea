import { incidentUpdateSchema, type Incident } from '@rentlark/contract'
import { INCIDENT_STATUSES, isBookingClosed, type IncidentStatus } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useApiQuery,
  useBusiness,
  useRouteParam,
  useTranslation,
  type Action,
  type AnyFormDefinition,
  type Badge,
  type DetailRow,
  type QueryModel,
} from '../..'
import { listReportRows } from '../booking-reports'
import { useBookingPresenter } from '../bookings'
import { useContactActions } from '../clients'
import { getIncidentBadge } from './incident-options'

export interface IncidentDetail {
  title: string
  badges: Badge[]
  steps: string[]
  stepIndex: number
  rows: DetailRow[]
  /** Call and Email, and for a manager, Swap item. */
  detailActions: Action[]
  /** The manager's reply, or a placeholder while a client awaits one. */
  reply: { title: string; text: string; isPlaceholder: boolean } | null
  actions: Action[]
  menuActions: Action[]
}

export const useIncident = (): QueryModel<Incident> =>
  useApiQuery('getIncident', { incidentId: useRouteParam('incidentId') })

export const useIncidentDetail = (incident: Incident): IncidentDetail => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const api = useApi()
  const { id: incidentId, status, resolution } = incident
  const { describeLine, getSwapAction } = useBookingPresenter()
  const booking = useApiQuery('getBooking', { bookingId: incident.bookingId }).data
  const currentLine = booking?.items.find(({ itemId }) => itemId === incident.itemId)
  const line = currentLine ?? booking?.swaps.find(({ itemId }) => itemId === incident.itemId)
  const itemName = line ? describeLine({ ...line, qty: 1 }) : incident.itemName
  const contactActions = useContactActions(
    isManager ? { phone: booking?.clientPhone ?? null, email: booking?.clientEmail ?? null } : business,
  )

  const defineReplyForm = (step: 'reply' | 'close', nextStatus: IncidentStatus | undefined): AnyFormDefinition =>
    defineForm({
      title: t(`incidents.${step}.title`),
      submitLabel: t(`incidents.${step}.submit`),
      schema: incidentUpdateSchema,
      initialValues: { resolution },
      fields: {
        resolution: {
          type: 'multiline',
          label: t('incidents.reply.label'),
          hint: t('incidents.reply.hint', { name: incident.clientName }),
          isOptional: step === 'close',
        },
      },
      validate: (values) => ({ resolution: step === 'reply' && !values.resolution.trim() && t('validation.required') }),
      submit: (body) => api.updateIncident({ incidentId, body: { ...body, status: nextStatus } }),
      successMessage: t(`incidents.${step}.done`),
    })
  const startReview = (): Promise<Incident> => api.updateIncident({ incidentId, body: { status: 'reviewing' } })

  const closeAction: Action = { label: t('incidents.close.title'), form: defineReplyForm('close', 'closed') }
  const replyAction: Action = {
    label: t(resolution ? 'incidents.reply.edit' : 'incidents.reply.action'),
    form: defineReplyForm('reply', status === 'open' ? 'reviewing' : undefined),
  }
  const actionsByStatus: Record<IncidentStatus, Pick<IncidentDetail, 'actions' | 'menuActions'>> = {
    open: {
      actions: [{ label: t('incidents.startReview'), variant: 'primary', perform: startReview }, replyAction],
      menuActions: [closeAction],
    },
    reviewing: { actions: [{ ...closeAction, variant: 'primary' }, replyAction], menuActions: [] },
    closed: { actions: [], menuActions: [{ label: t('incidents.reopen'), perform: startReview }, replyAction] },
  }
  const isAwaitingReply = !resolution && !isManager && status !== 'closed'

  return {
    title: t(`incidents.titles.${incident.type}`),
    badges: [getIncidentBadge(t, status)],
    steps: INCIDENT_STATUSES.map((step) => t(`incidents.statuses.${step}`)),
    stepIndex: status === 'closed' ? INCIDENT_STATUSES.length : INCIDENT_STATUSES.indexOf(status),
    rows: [
      { label: t('incidents.happened'), text: formatter.formatDateTime(incident.occurredAt) },
      ...listReportRows(t, isManager, { ...incident, itemName }),
      { label: t('incidents.received'), text: formatter.formatDateTime(incident.createdAt) },
    ],
    detailActions: compact([
      ...contactActions,
      isManager && booking && currentLine && !isBookingClosed(booking) && getSwapAction(booking, currentLine.itemId),
    ]),
    reply:
      resolution || isAwaitingReply
        ? {
            title: t('incidents.reply.from', { name: business.name }),
            text: resolution || t('incidents.reply.awaited'),
            isPlaceholder: isAwaitingReply,
          }
        : null,
    ...(isManager ? actionsByStatus[status] : { actions: [], menuActions: [] }),
  }
}
