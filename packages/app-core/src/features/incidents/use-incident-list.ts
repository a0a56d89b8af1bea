import type { Incident, Route } from '@rentlark/contract'
import { INCIDENT_STATUSES } from '@rentlark/domain'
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
import { getIncidentBadge, listIncidentTypeOptions } from './incident-options'

const EXCERPT_LENGTH = 48

const createExcerpt = (text: string): string => {
  const characters = [...text]
  return characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…` : text
}

const getIncidentRoute = ({ id }: Incident): Route => ({ name: 'incident', incidentId: id })

const useIncidentSummary = (parent: ReportParent): ((incident: Incident) => RecordSummary) => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  return (incident) => ({
    key: incident.id,
    title: t(`incidents.types.${incident.type}`),
    lines: compact([describeReportSubject(incident, isManager, parent), formatter.formatDateTime(incident.occurredAt)]),
    badges: [getIncidentBadge(t, incident.status)],
    imageKey: incident.imageKeys[0] ?? null,
    route: getIncidentRoute(incident),
  })
}

export const useIncidentList = (): ListModel<Incident> => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()

  return useList('listIncidents', {
    title: t('navigation.incidents'),
    icon: 'incidents',
    emptyHint: t(isManager ? 'incidents.managerEmptyHint' : 'incidents.clientEmptyHint'),
    actions: [{ label: t('incidents.report'), icon: 'add', variant: 'primary', route: { name: 'newIncident' } }],
    filters: [
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: INCIDENT_STATUSES.map((status) => ({ value: status, label: t(`incidents.statuses.${status}`) })),
      },
      { name: 'type', type: 'single', label: t('common.type'), options: listIncidentTypeOptions(t) },
      ...useReportFilters(),
    ],
    defaultSort: '-occurredAt',
    columns: [
      {
        key: 'type',
        label: t('incidents.incident'),
        getCell: (incident) => ({
          text: t(`incidents.types.${incident.type}`),
          secondaryText: createExcerpt(incident.description),
          imageKey: incident.imageKeys[0] ?? null,
          route: getIncidentRoute(incident),
        }),
      },
      ...listReportColumns(t, isManager),
      {
        key: 'occurredAt',
        label: t('common.date'),
        isSortable: true,
        getCell: ({ occurredAt }) => ({ text: formatter.formatDateTime(occurredAt) }),
      },
      {
        key: 'status',
        label: t('common.status'),
        getCell: ({ status }) => ({ badges: [getIncidentBadge(t, status)] }),
      },
    ],
    getSummary: useIncidentSummary({}),
  })
}

/** The incidents of a booking, a client or an item. */
export const useRelatedIncidents = (parent: ReportParent, options?: RelatedReportOptions): RelatedListModel =>
  useRelatedReports('listIncidents', parent, useIncidentSummary(parent), options)
