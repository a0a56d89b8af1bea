import type { BookingDetail, PendingChange } from '@rentlark/contract'
import type { BillingPeriod, BookingStatus, Discount, RenewalFailure, SeasonTerms, ServiceUnit } from '@rentlark/domain'
import { isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { amount, createSearchIndexes, idColumn, instant, percentage } from './columns'
import { itemRateColumns, items } from './items.model'
import { memberships } from './memberships.model'
import { serviceOptions } from './services.model'

type ScheduleColumns = Record<'status' | 'start' | 'end' | 'autoRenew' | 'nextBillingDate', SQLWrapper>

/** Matches the bookings that have a period left to invoice, or that renew. */
export const matchRecurringWork = ({ status, start, end, autoRenew, nextBillingDate }: ScheduleColumns): SQL =>
  sql`${status} in ('confirmed', 'active') and (${autoRenew} or ${nextBillingDate} < ${end} or ${nextBillingDate} = ${start})`

/** The day on which a booking of `matchRecurringWork` is next invoiced or renewed. */
export const selectRecurringWorkDate = ({ end, nextBillingDate }: ScheduleColumns): SQL =>
  sql`least(${nextBillingDate}, ${end})`

type RentalColumns = Record<'status' | 'start' | 'end' | 'pickupDate' | 'returnDate', SQLWrapper>

export const matchStartedStatus = ({ status }: RentalColumns): SQL => sql`${status} in ('active', 'completed')`

/** The first day out of a booking of `matchStartedStatus`. */
export const selectRentalStart = ({ start, pickupDate }: RentalColumns): SQL => sql`least(${start}, ${pickupDate})`

/**
 * The exclusive end of those days. A pickup and return on one day after `end` record a past rental, which keeps its
 * booked dates.
 */
export const selectRentalEnd = (columns: RentalColumns): SQL => {
  const { status, end, pickupDate, returnDate } = columns
  return sql`greatest(${selectRentalStart(columns)} + 1, case
    when ${status} = 'active' then 'infinity'::date
    when ${pickupDate} > ${end} and ${pickupDate} = ${returnDate} then ${end}
    else coalesce(${returnDate}, ${end}) end)`
}

/** A copy of a tax rate, so that its edit never rewrites a booking. */
export const lineTaxColumns = { taxRate: percentage().notNull().default(0), taxName: text() }

/** The sort key of an `HH:MM` column. No time sorts after every time. */
export const buildTimeKey = (time: SQLWrapper): SQL<number> => sql`coalesce(replace(${time}, ':', '')::integer, 2400)`

export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    number: integer().notNull(),
    /** The booking's identifier in an imported file. */
    reference: text(),
    clientId: uuid().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    pickupTime: text(),
    returnTime: text(),
    status: text().$type<BookingStatus>().notNull().default('requested'),
    pickupDate: date(),
    returnDate: date(),
    lastInspectionDate: date(),
    /** The due date of the regular inspection that the client was last reminded of. */
    remindedInspectionDate: date(),
    pendingChange: jsonb().$type<PendingChange>(),
    changeRejection: jsonb().$type<BookingDetail['changeRejection']>(),
    subtotal: amount().notNull(),
    pricesIncludeTax: boolean().notNull(),
    discount: jsonb().$type<Discount>(),
    billingPeriod: text().$type<BillingPeriod>().notNull().default('once'),
    autoRenew: boolean().notNull().default(false),
    billedThrough: date(),
    billedElsewhere: amount().notNull().default(0),
    nextBillingDate: date(),
    renewalFailure: text().$type<RenewalFailure>(),
    /** The total of the booking's credit notes and of its issued invoices that are not void. */
    billedAmount: amount().notNull().default(0),
    /** The result of `findUnbilledDate`. `saveBooking` and `saveBillingProgress` keep it current. */
    unbilledFrom: date(),
    depositBalance: amount().notNull().default(0),
    notes: text().notNull().default(''),
    internalNotes: text().notNull().default(''),
    createdAt: instant().notNull(),
    /** The number, the client's name, and the items' names and identifiers. `refreshMatchingSearchTexts` keeps it current. */
    searchText: text().notNull().default(''),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    unique().on(table.businessId, table.number),
    uniqueIndex('bookings_reference_index')
      .on(table.businessId, sql`lower(${table.reference})`)
      .where(isNotNull(table.reference)),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.businessId, table.status, table.number),
    index().on(table.clientId, table.number),
    index('bookings_start_index').on(table.businessId, table.start, buildTimeKey(sql`pickup_time`), table.number),
    index('bookings_end_index').on(table.businessId, table.end, buildTimeKey(sql`return_time`), table.number),
    index().on(table.businessId, table.subtotal, table.number),
    index('bookings_request_index')
      .on(table.businessId, table.end, table.start, table.id)
      .where(sql`${table.status} = 'requested'`),
    index('bookings_pickup_index')
      .on(table.businessId, table.start, table.number)
      .where(sql`${table.status} = 'confirmed'`),
    index('bookings_return_index')
      .on(table.businessId, table.end, table.number)
      .where(sql`${table.status} = 'active'`),
    index('bookings_inspection_index')
      .on(table.businessId, sql`greatest(coalesce(${table.pickupDate}, ${table.start}), ${table.lastInspectionDate})`)
      .where(sql`${table.status} = 'active'`),
    index('bookings_pending_change_index').on(table.businessId, table.number).where(isNotNull(table.pendingChange)),
    index('bookings_recurring_index').on(selectRecurringWorkDate(table)).where(matchRecurringWork(table)),
    index('bookings_unbilled_index')
      .on(table.businessId, table.number, table.status, table.unbilledFrom)
      .where(isNotNull(table.unbilledFrom)),
    index('bookings_deposit_index')
      .on(table.businessId, table.number, table.status)
      .where(sql`${table.depositBalance} > 0`),
    // Holds every column that utilization reads.
    index('bookings_rental_index')
      .on(
        table.businessId,
        selectRentalEnd(table),
        selectRentalStart(table),
        table.start,
        table.end,
        table.pickupDate,
        table.returnDate,
        table.number,
        table.id,
        table.status,
      )
      .where(matchStartedStatus(table)),
    index('bookings_period_index').using('gist', sql`daterange(${table.start}, ${table.end}, '[]')`),
    ...createSearchIndexes(table),
    check('bookings_dates_check', sql`${table.end} >= ${table.start}`),
    check('bookings_ledger_check', sql`${table.billedAmount} >= 0 and ${table.depositBalance} >= 0`),
    check('bookings_subtotal_check', sql`${table.subtotal} >= 0`),
  ],
)

export type BookingRow = typeof bookings.$inferSelect

/** Name, rates, seasons, tax and deposit are copies, so that an item's edit never rewrites a booking. */
export const bookingItems = pgTable(
  'booking_items',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    position: integer().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    /** The day on which `itemId` replaced another item. */
    swapDate: date(),
    qty: integer().notNull(),
    ...itemRateColumns,
    priceOverride: amount(),
    seasons: jsonb().$type<SeasonTerms[]>().notNull().default([]),
    deposit: amount().notNull(),
    dailyAllowance: doublePrecision(),
    usagePrice: amount(),
    ...lineTaxColumns,
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.bookingId),
    index().on(table.itemId, table.bookingId),
    check(
      'booking_items_amounts_check',
      sql`${table.qty} > 0 and least(${table.dailyRate}, ${table.priceOverride}, ${table.deposit}) >= 0`,
    ),
  ],
)

export type BookingItemRow = typeof bookingItems.$inferSelect

export const bookingServices = pgTable(
  'booking_services',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    position: integer().notNull(),
    serviceId: uuid().notNull(),
    name: text().notNull(),
    qty: integer().notNull(),
    price: amount().notNull(),
    per: text().$type<ServiceUnit>().notNull(),
    ...lineTaxColumns,
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.serviceId, serviceOptions),
    index().on(table.bookingId),
    index().on(table.serviceId),
    check('booking_services_amounts_check', sql`${table.qty} > 0 and ${table.price} >= 0`),
  ],
)

export type BookingServiceRow = typeof bookingServices.$inferSelect
