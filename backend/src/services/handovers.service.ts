import type { Handover, Inspection } from '@rentlark/contract'
import {
  findReturnTime,
  getEarlierDate,
  isStartFixed,
  listItemPeriods,
  proposeReturnCharges,
  type ProposedCharge,
} from '@rentlark/domain'
import { and, eq, getTableColumns } from 'drizzle-orm'
import type { BusinessContext, MemberContext } from '../context'
import { matchScope } from '../db/conditions'
import { fetchRows } from '../db/rows'
import { agreements, chargeDecisions } from '../models/handovers.model'
import { inspections } from '../models/inspections.model'
import type { BookingRecord } from './bookings.service'
import { INSPECTION_SOURCE } from './inspections.service'
import { getLocalDate } from './time-zones.service'

const { content: _content, ...AGREEMENT_COLUMNS } = getTableColumns(agreements)

/** Returns a booking's inspections, oldest first. A client's own counts as regular, so it cannot lower their charges. */
export const loadBookingInspections = async (context: BusinessContext, bookingId: string): Promise<Inspection[]> => {
  const rows = await fetchRows(context.db, {
    ...INSPECTION_SOURCE,
    where: [eq(inspections.bookingId, bookingId), matchScope(context, inspections)],
  })
  return rows
    .map((row): Inspection => (row.reporterId === row.clientId ? { ...row, kind: 'periodic' } : row))
    .sort((first, second) => first.at - second.at)
}

const loadProposedCharges = async (
  { db, business, today }: BusinessContext,
  booking: BookingRecord,
  readings: Inspection[],
): Promise<ProposedCharge[]> => {
  const decisions = await db.select().from(chargeDecisions).where(eq(chargeDecisions.bookingId, booking.id))
  const completionDate = booking.returnDate ?? today
  // Complete needs a connection, so it can follow the return inspection by days that the client does not owe.
  const returnTime = findReturnTime(
    readings,
    booking.items.map(({ itemId }) => itemId),
  )
  return proposeReturnCharges({
    ...booking,
    returnDate:
      returnTime === null
        ? completionDate
        : getEarlierDate(completionDate, getLocalDate(returnTime, business.timeZone)),
    periods: listItemPeriods(booking, today),
    readings,
    decidedKeys: decisions.map(({ key }) => key),
  })
}

export const loadHandover = async (context: MemberContext, booking: BookingRecord): Promise<Handover> => {
  const bookingInspections = await loadBookingInspections(context, booking.id)
  const hasProposals = context.membership.role === 'manager' && isStartFixed(booking) && booking.status !== 'cancelled'
  return {
    inspections: bookingInspections.filter(({ kind }) => kind !== 'periodic'),
    agreements: await context.db
      .select(AGREEMENT_COLUMNS)
      .from(agreements)
      .where(and(eq(agreements.bookingId, booking.id), eq(agreements.clientId, booking.clientId)))
      .orderBy(agreements.signedAt),
    proposedCharges: hasProposals ? await loadProposedCharges(context, booking, bookingInspections) : [],
  }
}
