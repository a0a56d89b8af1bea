import type { Invoice, InvoiceDetail, InvoiceParty } from '@rentlark/contract'
import { UNPAID_INVOICE_STATUSES, type InvoiceStatus } from '@rentlark/domain'
import { inArray, sql, type Column, type SQL } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  integer,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { referenceClientName } from './client-name'
import { amount, buildSearchText, createSearchIndex, idColumn, instant, sortedText } from './columns'
import { memberships } from './memberships.model'

export const INVOICE_NUMBER_CONSTRAINT = 'invoices_number_unique'

/** The statuses are literals, so that a prepared statement can use the partial index. */
export const matchUnpaidStatus = (status: Column): SQL => inArray(status, UNPAID_INVOICE_STATUSES).inlineParams()

export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    bookingNumber: integer().notNull(),
    clientId: uuid().notNull(),
    clientName: sortedText().notNull(),
    number: text(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
    taxTotal: amount().notNull().default(0),
    total: amount().notNull(),
    paid: amount().notNull().default(0),
    status: text().$type<InvoiceStatus>().notNull().default('draft'),
    issueDate: date(),
    dueDate: date().notNull(),
    /** While this is false, a draft's `dueDate` is the payment term, counted from today. */
    hasFixedDueDate: boolean().notNull().default(false),
    seller: jsonb().$type<InvoiceParty>().notNull(),
    buyer: jsonb().$type<InvoiceParty>().notNull(),
    rentalPeriod: jsonb().$type<InvoiceDetail['rentalPeriod']>().notNull(),
    createdAt: instant().notNull(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('number', 'client_name')),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    unique(INVOICE_NUMBER_CONSTRAINT).on(table.businessId, table.number),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    referenceClientName(table.clientId, table.clientName),
    uniqueIndex('invoices_draft_index')
      .on(table.bookingId)
      .where(sql`${table.status} = 'draft'`),
    index().on(table.bookingId),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.clientId, table.createdAt, table.id),
    index().on(table.businessId, table.status, table.createdAt, table.id),
    index().on(table.businessId, table.dueDate, table.id),
    index().on(table.businessId, table.total, table.id),
    index('invoices_unpaid_index')
      .on(table.businessId, table.createdAt, table.id, table.dueDate)
      .where(matchUnpaidStatus(table.status)),
    createSearchIndex(table.searchText),
    check('invoices_number_check', sql`(${table.status} = 'draft') = (${table.number} is null)`),
    check('invoices_paid_check', sql`${table.paid} between 0 and ${table.total}`),
  ],
)

export type InvoiceRow = typeof invoices.$inferSelect

/** Unlike a sequence, a counter row is rolled back with its transaction, so numbers have no gaps. */
export const invoiceCounters = pgTable('invoice_counters', {
  businessId: businessIdColumn().primaryKey(),
  lastValue: integer().notNull(),
})
