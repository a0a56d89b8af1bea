import type { CheckoutStatus, PaymentMethod, PaymentStatus } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import {
  check,
  date,
  index,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { referenceClientName } from './client-name'
import { amount, buildSearchText, createSearchIndexes, idColumn, instant, sortedText } from './columns'
import { invoices } from './invoices.model'
import { memberships } from './memberships.model'

/** The columns that payments and refunds share. */
export const settlementColumns = {
  id: idColumn(),
  businessId: uuid().notNull(),
  invoiceId: uuid().notNull(),
  invoiceNumber: text().notNull(),
  bookingId: uuid().notNull(),
  clientId: uuid().notNull(),
  clientName: sortedText().notNull(),
  amount: amount().notNull(),
  providerRef: text(),
  reference: text().notNull().default(''),
  at: instant().notNull(),
  searchText: text()
    .notNull()
    .generatedAlwaysAs(buildSearchText('invoice_number', 'client_name', 'reference', 'provider_ref')),
}

export const defineSettlementKeys = (
  table: Record<keyof typeof settlementColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] => [
  referenceInBusiness(table.businessId, table.invoiceId, invoices),
  referenceInBusiness(table.businessId, table.bookingId, bookings),
  referenceInBusiness(table.businessId, table.clientId, memberships),
  referenceClientName(table.clientId, table.clientName),
  index().on(table.invoiceId),
  index().on(table.businessId, table.at, table.id),
  index().on(table.clientId, table.at, table.id),
  ...createSearchIndexes(table),
]

export const payments = pgTable(
  'payments',
  {
    ...settlementColumns,
    method: text().$type<PaymentMethod>().notNull(),
    status: text().$type<PaymentStatus>().notNull(),
    /** The day on which the money arrived, in the business's time zone. */
    paymentDate: date().notNull(),
    /** The sum of the payment's succeeded refunds. */
    refunded: amount().notNull().default(0),
    reversalReason: text(),
    /** Null unless the method is card, like the next two columns. */
    checkoutStatus: text().$type<CheckoutStatus>(),
    /** Stored together with `providerRef`, and never given to a caller before that. */
    checkoutUrl: text(),
    returnUrl: text(),
  },
  (table) => [
    ...defineSettlementKeys(table),
    unique().on(table.id, table.businessId),
    uniqueIndex('payments_pending_checkout_index')
      .on(table.invoiceId)
      .where(sql`${table.checkoutStatus} = 'pending'`),
    index().on(table.businessId, table.status, table.at, table.id),
    index().on(table.businessId, table.method, table.at, table.id),
    index().on(table.businessId, table.amount, table.id),
    index().on(table.businessId, table.paymentDate, table.status, table.amount),
    check('payments_amount_check', sql`${table.amount} > 0 and ${table.refunded} between 0 and ${table.amount}`),
  ],
)

export type PaymentRow = typeof payments.$inferSelect
