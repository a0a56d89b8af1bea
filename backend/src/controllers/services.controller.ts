import { ApiError } from '@rentlark/contract'
import { and, eq, getTableColumns, isNull } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { getSingleRow, requireRow } from '../errors'
import { bookings, bookingServices } from '../models/bookings.model'
import { serviceOptions, type ServiceOptionRow } from '../models/services.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { matchOpenBookings } from '../services/booking-conditions.service'
import { assertTaxRateExists } from '../services/pricing-rules.service'

const describeService = ({ id, name }: ServiceOptionRow): AuditSubject => ({
  recordType: 'service',
  recordId: id,
  recordLabel: name,
})

const lockService = async (context: BusinessContext, serviceId: string): Promise<ServiceOptionRow> =>
  requireRow(
    await context.db
      .select()
      .from(serviceOptions)
      .where(and(matchRecord(context, serviceOptions, serviceId), isNull(serviceOptions.archivedAt)))
      .for('no key update'),
    `serviceId ${serviceId}`,
  )

export const listServices: Handler<'listServices'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: serviceOptions,
    columns: getTableColumns(serviceOptions),
    where: [
      matchScope(context, serviceOptions),
      isNull(serviceOptions.archivedAt),
      matchFilter(serviceOptions.per, query.per),
      matchSearch(serviceOptions.searchText, query.search),
    ],
    order: resolveOrder(query.sort, {
      name: [serviceOptions.name, serviceOptions.id],
      price: [serviceOptions.price, serviceOptions.id],
    }),
  })

export const createService: Handler<'createService'> = async (context, { body }) => {
  await assertTaxRateExists(context, body.taxRateId)
  const service = getSingleRow(
    await context.db
      .insert(serviceOptions)
      .values({ ...body, businessId: context.business.id })
      .returning(),
  )
  await recordAuditEvent(context, { ...describeService(service), action: 'created' })
  return service
}

export const getService: Handler<'getService'> = async (context, { params: { serviceId } }) =>
  requireRow(
    await context.db
      .select()
      .from(serviceOptions)
      .where(matchRecord(context, serviceOptions, serviceId)),
    `serviceId ${serviceId}`,
  )

export const updateService: Handler<'updateService'> = async (context, { params, body }) => {
  await assertTaxRateExists(context, body.taxRateId)
  const service = await lockService(context, params.serviceId)
  const changes = diffFields(service, body)
  if (changes) {
    await context.db.update(serviceOptions).set(body).where(eq(serviceOptions.id, service.id))
    await recordAuditEvent(context, { ...describeService(service), action: 'updated', changes })
  }
  return { ...service, ...body }
}

/** Archives a service that no open booking includes. Past bookings keep their copy of it. */
export const deleteService: Handler<'deleteService'> = async (context, { params }) => {
  const service = await lockService(context, params.serviceId)
  const [openBooking] = await context.db
    .select({ id: bookings.id })
    .from(bookingServices)
    .innerJoin(bookings, eq(bookings.id, bookingServices.bookingId))
    .where(and(eq(bookingServices.serviceId, service.id), matchOpenBookings(context)))
    .limit(1)
  if (openBooking) {
    throw new ApiError('item_in_use', `serviceId ${service.id} is part of open bookingId ${openBooking.id}`)
  }
  await context.db.update(serviceOptions).set({ archivedAt: context.now }).where(eq(serviceOptions.id, service.id))
  await recordAuditEvent(context, { ...describeService(service), action: 'archived' })
}
