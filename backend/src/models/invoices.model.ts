import type { Invoice, InvoiceDetail, InvoiceParty } from '@rentlark/contract'
import { UNPAID_INVOICE_STATUSES, type InvoiceKind, type InvoiceStatus } from '@rentlark/domain'
import { inArray, sql, type Column, type SQL } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  integer,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { referenceClientName } from './client-name'
import { amount, buildSearchText, createSearchIndexes, idColumn, instant, sortedText } from './columns'
import { memberships } from './memberships.model'

export const INVOICE_NUMBER_CONSTRAINT = 'invoices_number_unique'

/** "INV-0007" as "INV7", which a search for "INV-7" matches. */
const SHORT_NUMBER = "translate(regexp_replace(number, '(?<![0-9])0+(?=[0-9]+$)', ''), ' -', '')"

/** The statuses are literals, so that a prepared statement can use the partial index. */
export const matchUnpaidStatus = (status: Column): SQL => inArray(status, UNPAID_INVOICE_STATUSES).inlineParams()

/**
 * Invoices and credit notes. A credit note's amounts are negative, so a sum over both kinds is what was billed. It is
 * allocated in full at issue: its `credited` equals its `total`, and its status is `paid`.
 */
export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    bookingNumber: integer().notNull(),
    clientId: uuid().notNull(),
    clientName: sortedText().notNull(),
    kind: text().$type<InvoiceKind>().notNull().default('invoice'),
    number: text(),
    /** Orders the documents of a booking by issue. Null for a draft. */
    issueIndex: integer(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
    pricesIncludeTax: boolean().notNull(),
    taxes: jsonb().$type<Invoice['taxes']>().notNull(),
    netTotal: amount().notNull(),
    taxTotal: amount().notNull(),
    total: amount().notNull(),
    credited: amount().notNull().default(0),
    paid: amount().notNull().default(0),
    /** The SQL form of `calculateBalance`, except that a draft has 0. */
    balance: amount()
      .notNull()
      .generatedAlwaysAs(sql`case when status in ('draft', 'void') then 0 else total - credited - paid end`),
    allocations: jsonb().$type<Invoice['allocations']>().notNull().default([]),
    status: text().$type<InvoiceStatus>().notNull().default('draft'),
    issueDate: date(),
    dueDate: date().notNull(),
    /** While this is false, a draft's `dueDate` is the payment term, counted from today. */
    hasFixedDueDate: boolean().notNull().default(false),
    /** The date of the latest overdue reminder. */
    reminderDate: date(),
    seller: jsonb().$type<InvoiceParty>().notNull(),
    buyer: jsonb().$type<InvoiceParty>().notNull(),
    rentalPeriod: jsonb().$type<InvoiceDetail['rentalPeriod']>().notNull(),
    createdAt: instant().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('number', SHORT_NUMBER, 'client_name')),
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
    index('invoices_credit_note_index')
      .on(table.businessId, table.createdAt, table.id)
      .where(sql`${table.kind} = 'credit_note'`),
    index('invoices_refund_due_index')
      .on(table.businessId, table.createdAt, table.id)
      .where(sql`${table.balance} < 0`),
    index('invoices_client_balance_index')
      .on(table.clientId, table.balance)
      .where(sql`${table.balance} <> 0`),
    index().on(table.businessId, table.issueDate),
    ...createSearchIndexes(table),
    check('invoices_number_check', sql`(${table.status} = 'draft') = (${table.number} is null)`),
    check('invoices_total_check', sql`${table.total} = ${table.netTotal} + ${table.taxTotal}`),
    check(
      'invoices_amounts_check',
      sql`case ${table.kind}
        when 'invoice' then ${table.paid} between 0 and ${table.total} and ${table.credited} between 0 and ${table.total}
        else ${table.total} < 0 and ${table.credited} = ${table.total} and ${table.paid} = 0 end`,
    ),
    check('invoices_void_check', sql`${table.status} <> 'void' or (${table.paid} = 0 and ${table.credited} = 0)`),
  ],
)

export type InvoiceRow = typeof invoices.$inferSelect

/** Unlike a sequence, a counter row is rolled back with its transaction, so numbers have no gaps. */
export const invoiceCounters = pgTable(
  'invoice_counters',
  { businessId: businessIdColumn(), kind: text().$type<InvoiceKind>().notNull(), lastValue: integer().notNull() },
  (table) => [primaryKey({ columns: [table.businessId, table.kind] })],
)
