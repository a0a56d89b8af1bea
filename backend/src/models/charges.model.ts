import type { ChargeKind } from '@rentlark/domain'
import { isNotNull, sql } from 'drizzle-orm'
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { bookings, lineTaxColumns } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { taxRates } from './businesses.model'
import { amount, idColumn } from './columns'
import { incidents } from './incidents.model'
import { items } from './items.model'

export const bookingCharges = pgTable(
  'booking_charges',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    position: integer().generatedByDefaultAsIdentity(),
    kind: text().$type<ChargeKind>().notNull(),
    label: text().notNull(),
    amount: amount().notNull(),
    date: date().notNull(),
    taxRateId: uuid(),
    ...lineTaxColumns,
    itemId: uuid(),
    incidentId: uuid(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.taxRateId, taxRates),
    referenceInBusiness(table.businessId, table.itemId, items),
    referenceInBusiness(table.businessId, table.incidentId, incidents),
    index().on(table.bookingId),
    index().on(table.incidentId).where(isNotNull(table.incidentId)),
    check('booking_charges_amount_check', sql`${table.amount} > 0`),
  ],
)

export type BookingChargeRow = typeof bookingCharges.$inferSelect
