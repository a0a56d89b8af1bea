import type { PaymentMethod, PaymentStatus } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { amount, idColumn, instant } from './columns'
import { invoices } from './invoices.model'
import { memberships } from './memberships.model'

export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    amount: amount().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    providerRef: text(),
    reference: text().notNull().default(''),
    status: text().$type<PaymentStatus>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.invoiceId, invoices),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.invoiceId),
    index().on(table.businessId, table.at, table.id),
    index().on(table.clientId, table.at, table.id),
    check('payments_amount_check', sql`${table.amount} > 0`),
  ],
)

export type PaymentRow = typeof payments.$inferSelect
