import { ApiError, type Incident, type NotificationParams } from '@rentlark/contract'
import { getTableColumns, or } from 'drizzle-orm'
import type { MemberContext } from '../context'
import { matchFilter, matchRecord, matchSearch } from '../db/conditions'
import { resolveOrder } from '../db/pagination'
import { fetchRows } from '../db/rows'
import { fetchSearchPage } from '../db/search-pages'
import { matchIdentifierSearch } from '../db/search-spellings'
import { getSingleRow, requireRow } from '../errors'
import { incidents } from '../models/incidents.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent } from '../services/audit.service'
import {
  describeReport,
  matchReportFilters,
  registerReport,
  resolveReportSubject,
  selectReportNames,
} from '../services/booking-reports.service'
import { lockBooking } from '../services/bookings.service'
import { insertCharge } from '../services/charges.service'
import { writeOffUnits } from '../services/items.service'
import { enqueueNotification } from '../services/notifications.service'

const INCIDENT_SOURCE = {
  table: incidents,
  columns: { ...getTableColumns(incidents), ...selectReportNames(incidents) },
}

const loadIncident = async (context: MemberContext, incidentId: string): Promise<Incident> =>
  requireRow(
    await fetchRows(context.db, { ...INCIDENT_SOURCE, where: [matchRecord(context, incidents, incidentId)] }),
    `incidentId ${incidentId}`,
  )

const buildNotificationParams = ({
  bookingNumber,
  clientName,
  itemName,
  resolution,
}: Incident): NotificationParams => ({
  bookingNumber,
  clientName,
  itemName: itemName ?? undefined,
  reason: resolution || undefined,
})

export const listIncidents: Handler<'listIncidents'> = (context, { query }) =>
  fetchSearchPage(context.db, query, {
    ...INCIDENT_SOURCE,
    where: [
      ...matchReportFilters(context, incidents, query),
      matchFilter(incidents.status, query.status),
      matchFilter(incidents.type, query.type),
    ],
    searchCondition: or(
      matchSearch(incidents.searchText, query.search),
      matchIdentifierSearch(incidents.bookingSearchText, query.search),
    ),
    order: resolveOrder(query.sort, { occurredAt: [incidents.occurredAt, incidents.id] }),
  })

export const createIncident: Handler<'createIncident'> = async (context, { body: { charge, loss, ...body } }) => {
  if ((charge || loss) && context.membership.role === 'client') {
    throw new ApiError('forbidden', 'role client may not set charge or loss')
  }
  const subject = await resolveReportSubject(context, body)
  const row = getSingleRow(
    await context.db
      .insert(incidents)
      .values({ ...body, ...subject, status: loss ? 'closed' : 'open' })
      .returning(),
  )
  const incident = { ...subject, ...row }
  await registerReport(context, 'incident', incident)
  if (charge) {
    await insertCharge(context, await lockBooking(context, body.bookingId), {
      ...charge,
      kind: 'damage',
      incidentId: incident.id,
    })
  }
  if (loss) {
    await writeOffUnits(context, await lockBooking(context, body.bookingId), { ...loss, itemId: incident.itemId })
  }
  await enqueueNotification(context, {
    recipient: 'managers',
    type: 'incident_reported',
    recordId: incident.id,
    params: buildNotificationParams(incident),
  })
  return incident
}

export const getIncident: Handler<'getIncident'> = (context, { params }) => loadIncident(context, params.incidentId)

/** Changes the status or the reply. The client is notified of a new reply, and when the incident closes. */
export const updateIncident: Handler<'updateIncident'> = async (context, { params: { incidentId }, body }) => {
  const matchIncident = matchRecord(context, incidents, incidentId)
  await context.db.select({ id: incidents.id }).from(incidents).where(matchIncident).for('no key update')
  const previousIncident = await loadIncident(context, incidentId)
  const incident = { ...previousIncident, ...body }
  const changes = diffFields(previousIncident, body)
  if (!changes) {
    return incident
  }
  await context.db.update(incidents).set(body).where(matchIncident)
  await recordAuditEvent(context, { ...describeReport('incident', incident), action: 'updated', changes })
  const hasClosed = changes.status?.to === 'closed'
  if (hasClosed || changes.resolution?.to) {
    await enqueueNotification(context, {
      recipient: { clientId: incident.clientId },
      type: hasClosed ? 'incident_closed' : 'incident_replied',
      recordId: incident.id,
      params: buildNotificationParams(incident),
    })
  }
  return incident
}
