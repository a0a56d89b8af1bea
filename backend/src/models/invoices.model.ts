import type { Invoice, InvoiceDetail, InvoiceParty } from '@rentlark/contract'
import type { InvoiceStatus } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, date, index, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { amount, idColumn, instant } from './columns'
import { memberships } from './memberships.model'

export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    number: text(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
    taxTotal: amount().notNull().default(0),
    total: amount().notNull(),
    paid: amount().notNull().default(0),
    status: text().$type<InvoiceStatus>().notNull().default('draft'),
    issueDate: date(),
    dueDate: date().notNull(),
    seller: jsonb().$type<InvoiceParty>(),
    buyer: jsonb().$type<InvoiceParty>(),
    rentalPeriod: jsonb().$type<InvoiceDetail['rentalPeriod']>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    unique().on(table.businessId, table.number),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    uniqueIndex('invoices_draft_index')
      .on(table.bookingId)
      .where(sql`${table.status} = 'draft'`),
    index().on(table.bookingId),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.clientId, table.createdAt, table.id),
    check('invoices_paid_check', sql`${table.paid} between 0 and ${table.total}`),
  ],
)

export type InvoiceRow = typeof invoices.$inferSelect
