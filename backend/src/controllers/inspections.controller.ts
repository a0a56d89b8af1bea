import type { Inspection } from '@rentlark/contract'
import { applyMeterReading, getMeterValue } from '@rentlark/domain'
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm'
import type { MemberContext } from '../context'
import { matchFilter, matchRecord } from '../db/conditions'
import { resolveOrder } from '../db/pagination'
import { prepareInsert } from '../db/row-writes'
import { fetchRows, prepareSelect } from '../db/rows'
import { fetchSearchPage } from '../db/search-pages'
import { matchIdentifierSearch } from '../db/search-spellings'
import { deferStatement } from '../db/transaction'
import { createFieldError, getSingleRow, requireRow } from '../errors'
import { inspections } from '../models/inspections.model'
import { items } from '../models/items.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import {
  describeReport,
  matchReportFilters,
  registerReport,
  resolveReportSubject,
} from '../services/booking-reports.service'
import { INSPECTION_SOURCE, restartInspectionInterval } from '../services/inspections.service'
import { updateItemRow } from '../services/items.service'
import { enqueueNotification } from '../services/notifications.service'

const insertInspectionRow = prepareInsert(inspections)

const lockMeter = prepareSelect(
  'lock_meter',
  {
    table: items,
    columns: { attrs: items.attrs, meterReadAt: items.meterReadAt },
    where: [eq(items.id, sql.placeholder('itemId'))],
  },
  sql`for no key update`,
)

const loadInspection = async (context: MemberContext, inspectionId: string): Promise<Inspection> =>
  requireRow(
    await fetchRows(context.db, { ...INSPECTION_SOURCE, where: [matchRecord(context, inspections, inspectionId)] }),
    `inspectionId ${inspectionId}`,
  )

/** Writes `reading` to the item's meter, unless that has a newer value. Returns the value that it replaced. */
const updateMeter = async (
  { db, business: { industryAddon }, now }: MemberContext,
  { itemId, reading, at }: Pick<Inspection, 'itemId' | 'reading' | 'at'>,
): Promise<number | null> => {
  if (reading === null) {
    return null
  }
  if (itemId === null) {
    throw createFieldError('itemId', 'required', 'a reading on a multi-item booking requires itemId')
  }
  const item = getSingleRow(await lockMeter(db, { itemId }))
  const meter = applyMeterReading(industryAddon, item, { reading, at }, now)
  if (!meter) {
    return null
  }
  await deferStatement(db, updateItemRow(db, { ...meter, id: itemId }))
  return getMeterValue(industryAddon, item)
}

export const listInspections: Handler<'listInspections'> = (context, { query }) =>
  fetchSearchPage(context.db, query, {
    ...INSPECTION_SOURCE,
    where: [
      ...matchReportFilters(context, inspections, query),
      matchFilter(inspections.kind, query.kind),
      matchFilter(inspections.hasIssue, query.hasIssue),
      query.hasReading === undefined ? undefined : (query.hasReading ? isNotNull : isNull)(inspections.reading),
      query.reviewed === undefined ? undefined : (query.reviewed ? isNotNull : isNull)(inspections.reviewedAt),
    ],
    searchCondition: matchIdentifierSearch(inspections.bookingSearchText, query.search),
    order: resolveOrder(query.sort, { at: [inspections.at, inspections.id] }),
  })

/** A manager's own inspection needs no review. */
export const createInspection: Handler<'createInspection'> = async (context, { body }) => {
  const { db, membership, now } = context
  const subject = await resolveReportSubject(context, body)
  const fields = { ...body, ...subject, reading: body.reading ?? null, at: body.at ?? now }
  // Mutations lock a booking before its items.
  await restartInspectionInterval(context, body.bookingId, fields.at)
  const previousReading = await updateMeter(context, fields)
  const reviewedAt = membership.role === 'manager' ? now : null
  const row = await insertInspectionRow(db, { ...fields, previousReading, reviewedAt })
  const inspection = { ...subject, ...row }
  await registerReport(context, 'inspection', inspection)
  if (inspection.hasIssue) {
    const { bookingNumber, clientName, itemName } = subject
    await enqueueNotification(context, {
      recipient: 'managers',
      type: 'inspection_issue',
      recordId: inspection.id,
      params: { bookingNumber, clientName, itemName: itemName ?? undefined },
    })
  }
  return inspection
}

export const getInspection: Handler<'getInspection'> = (context, { params }) =>
  loadInspection(context, params.inspectionId)

/** A repeat keeps the time of the first review. */
export const reviewInspection: Handler<'reviewInspection'> = async (context, { params: { inspectionId } }) => {
  const { rowCount } = await context.db
    .update(inspections)
    .set({ reviewedAt: context.now })
    .where(and(matchRecord(context, inspections, inspectionId), isNull(inspections.reviewedAt)))
  const inspection = await loadInspection(context, inspectionId)
  if (rowCount) {
    await recordAuditEvent(context, { ...describeReport('inspection', inspection), action: 'reviewed' })
  }
  return inspection
}
