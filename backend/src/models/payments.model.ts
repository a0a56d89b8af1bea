import type { CheckoutStatus, PaymentMethod, PaymentStatus } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { referenceClientName } from './client-name'
import { amount, buildSearchText, createSearchIndex, idColumn, instant, sortedText } from './columns'
import { invoices } from './invoices.model'
import { memberships } from './memberships.model'

export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    invoiceNumber: text().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    clientName: sortedText().notNull(),
    amount: amount().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    providerRef: text(),
    reference: text().notNull().default(''),
    status: text().$type<PaymentStatus>().notNull(),
    at: instant().notNull(),
    /** Null unless the method is card, like the next two columns. */
    checkoutStatus: text().$type<CheckoutStatus>(),
    /** Stored together with `providerRef`, and never given to a caller before that. */
    checkoutUrl: text(),
    returnUrl: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('invoice_number', 'client_name', 'reference', 'provider_ref')),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.invoiceId, invoices),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    referenceClientName(table.clientId, table.clientName),
    uniqueIndex('payments_pending_checkout_index')
      .on(table.invoiceId)
      .where(sql`${table.checkoutStatus} = 'pending'`),
    index().on(table.invoiceId),
    index().on(table.businessId, table.at, table.id),
    index().on(table.clientId, table.at, table.id),
    index().on(table.businessId, table.status, table.at, table.id),
    index().on(table.businessId, table.method, table.at, table.id),
    index().on(table.businessId, table.amount, table.id),
    createSearchIndex(table.searchText),
    check('payments_amount_check', sql`${table.amount} > 0`),
  ],
)

export type PaymentRow = typeof payments.$inferSelect
