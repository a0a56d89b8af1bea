import { findUnbilledDate, type AuditAction } from '@rentlark/domain'
import { and, eq, getTableName, not, sql, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { statementBuilder } from '../db/database'
import { selectJsonRows } from '../db/json-rows'
import { prepareQuery, type PreparedQuery } from '../db/rows'
import { awaitPipeline, deferStatement } from '../db/transaction'
import { getSingleRow } from '../errors'
import { bookingSwaps } from '../models/booking-swaps.model'
import { bookingItems, bookings, bookingServices } from '../models/bookings.model'
import { diffFields, recordAuditEvent, type AuditSubject } from './audit.service'
import { getBookingNumberSequence } from './booking-numbers.service'
import { buildBookingSearchText, getIdentifierKey, refreshBookingSearchText } from './booking-search.service'
import { updateBookingRow, type BookingRecord } from './bookings.service'
import { matchIds } from './item-usage.service'
import { reserveItems } from './reservations.service'

export type BookingUpdate = Partial<Omit<BookingRecord, 'id' | 'businessId' | 'number' | 'createdAt' | 'charges'>>

// Drizzle ignores a column that the table lacks.
const EDITABLE_LINE_COLUMNS = {
  itemId: sql`excluded.item_id`,
  name: sql`excluded.name`,
  swapDate: sql`excluded.swap_date`,
  qty: sql`excluded.qty`,
  position: sql`excluded.position`,
  priceOverride: sql`excluded.price_override`,
}

type LineKind = 'items' | 'services' | 'swaps'

export const describeBooking = ({ id, number }: BookingRecord): AuditSubject => ({
  recordType: 'booking',
  recordId: id,
  recordLabel: `#${number}`,
})

export const buildLineRows = <Line>(
  { id, businessId }: Pick<BookingRecord, 'id' | 'businessId'>,
  lines: Line[],
): (Line & { businessId: string; bookingId: string; position: number })[] =>
  lines.map((line, position) => ({ businessId, bookingId: id, position, ...line }))

const serializeLines = (booking: Omit<BookingRecord, 'number'>, kind: LineKind): string =>
  JSON.stringify(buildLineRows<object>(booking, booking[kind]))

// Foreign keys are checked at the end of the statement, so the lines can be inserted before their booking.
const buildBookingInsert = (): SQLWrapper => {
  const db = statementBuilder
  const nextNumber = db
    .$with('next_number', { number: sql<number>`number`.as('number') })
    .as(sql`select nextval(${sql.placeholder('sequence')}) as number`)
  const newItems = db.$with('new_items').as(
    db
      .insert(bookingItems)
      .select(selectJsonRows(bookingItems, sql.placeholder('items')))
      .returning(),
  )
  const newServices = db
    .$with('new_services')
    .as(db.insert(bookingServices).select(selectJsonRows(bookingServices, sql.placeholder('services'))))
  const number = sql`(select number from ${nextNumber})`
  const clientId = sql.placeholder('clientId')
  return db
    .with(nextNumber, newItems, newServices)
    .insert(bookings)
    .values({
      id: sql.placeholder('id'),
      businessId: sql.placeholder('businessId'),
      number,
      clientId,
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
      pickupTime: sql.placeholder('pickupTime'),
      returnTime: sql.placeholder('returnTime'),
      status: sql.placeholder('status'),
      subtotal: sql.placeholder('subtotal'),
      pricesIncludeTax: sql.placeholder('pricesIncludeTax'),
      // Drizzle's JSON encoder does not pass null through, and the sql wrapper skips it.
      discount: sql`${sql.placeholder('discount')}`,
      billingPeriod: sql.placeholder('billingPeriod'),
      autoRenew: sql.placeholder('autoRenew'),
      billedThrough: sql.placeholder('billedThrough'),
      billedElsewhere: sql.placeholder('billedElsewhere'),
      nextBillingDate: sql.placeholder('nextBillingDate'),
      unbilledFrom: sql.placeholder('unbilledFrom'),
      notes: sql.placeholder('notes'),
      internalNotes: sql.placeholder('internalNotes'),
      createdAt: sql.placeholder('createdAt'),
      searchText: buildBookingSearchText({
        number,
        clientId,
        lines: newItems,
        identifierKey: sql.placeholder('identifierKey'),
      }),
    })
    .returning({ number: bookings.number })
}

const insertBookingWithLines = prepareQuery<{ number: number }>('insert_booking', buildBookingInsert())

/** Stores a requested or confirmed booking under the business's next number, with its reservations and audit event. */
export const insertBooking = async (
  context: BusinessContext,
  fields: Omit<
    BookingRecord,
    | 'number'
    | 'pickupDate'
    | 'returnDate'
    | 'lastInspectionDate'
    | 'pendingChange'
    | 'changeRejection'
    | 'charges'
    | 'swaps'
    | 'reference'
    | 'billedAmount'
    | 'depositBalance'
  >,
): Promise<BookingRecord> => {
  const unnumbered = {
    ...fields,
    pickupDate: null,
    returnDate: null,
    lastInspectionDate: null,
    pendingChange: null,
    changeRejection: null,
    charges: [],
    swaps: [],
    billedAmount: 0,
    depositBalance: 0,
    reference: null,
  }
  const [insertedRows] = await awaitPipeline([
    insertBookingWithLines(context.db, {
      ...unnumbered,
      unbilledFrom: findUnbilledDate(unnumbered, context.today),
      items: serializeLines(unnumbered, 'items'),
      services: serializeLines(unnumbered, 'services'),
      sequence: getBookingNumberSequence(fields.businessId),
      identifierKey: getIdentifierKey(context),
    }),
    reserveItems(context, unnumbered),
  ])
  const booking = Object.assign(unnumbered, getSingleRow(insertedRows))
  await recordAuditEvent(context, {
    ...describeBooking(booking),
    action: 'created',
    changes: diffFields<BookingUpdate>({ status: 'requested' }, { status: booking.status }),
  })
  return booking
}

/** Lines are updated in place, because their ids identify them on invoices. */
const prepareLineWrite = (
  table: typeof bookingItems | typeof bookingServices | typeof bookingSwaps,
): PreparedQuery<never> => {
  const removal = statementBuilder
    .delete(table)
    .where(and(eq(table.bookingId, sql.placeholder('bookingId')), not(matchIds(table.id, sql.placeholder('lineIds')))))
  const upsert = statementBuilder
    .insert(table)
    .select(selectJsonRows(table, sql.placeholder('lines')))
    .onConflictDoUpdate({ target: table.id, set: EDITABLE_LINE_COLUMNS })
  return prepareQuery(`write_${getTableName(table)}`, sql`with removal as ${removal} ${upsert.getSQL()}`)
}

const LINE_WRITES: Record<LineKind, PreparedQuery<never>> = {
  items: prepareLineWrite(bookingItems),
  services: prepareLineWrite(bookingServices),
  swaps: prepareLineWrite(bookingSwaps),
}

const writeLines = ({ db }: BusinessContext, booking: BookingRecord, kind: LineKind): Promise<void> => {
  const lineIds = booking[kind].map(({ id }) => id)
  return deferStatement(
    db,
    LINE_WRITES[kind](db, { bookingId: booking.id, lineIds, lines: serializeLines(booking, kind) }),
  )
}

/** Applies `update` to a locked booking, with its reservations, search text and audit event. Returns the new state. */
export const saveBooking = async (
  context: BusinessContext,
  booking: BookingRecord,
  action: AuditAction,
  update: BookingUpdate,
): Promise<BookingRecord> => {
  const changes = diffFields(booking, update)
  if (!changes) {
    return booking
  }
  const savedBooking = { ...booking, ...update }
  await updateBookingRow(context, booking.id, {
    ...update,
    unbilledFrom: findUnbilledDate(savedBooking, context.today),
  })
  if (changes.items) {
    await writeLines(context, savedBooking, 'items')
  }
  if (changes.services) {
    await writeLines(context, savedBooking, 'services')
  }
  if (changes.swaps) {
    await writeLines(context, savedBooking, 'swaps')
  }
  if (changes.items || changes.clientId) {
    await refreshBookingSearchText(context, booking.id)
  }
  await recordAuditEvent(context, { ...describeBooking(booking), action, changes })
  if (changes.status || changes.start || changes.end || changes.items) {
    await reserveItems(context, savedBooking, update.swaps?.[booking.swaps.length]?.itemId)
  }
  return savedBooking
}
