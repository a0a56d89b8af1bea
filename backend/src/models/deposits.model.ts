import type { DepositTransactionKind, TenderMethod } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { bigint, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { amount, idColumn, instant } from './columns'
import { memberships } from './memberships.model'
import { payments } from './payments.model'

/** Rows are never changed or deleted. */
export const depositTransactions = pgTable(
  'deposit_transactions',
  {
    id: idColumn(),
    /** Taken under the booking's lock, so it orders a booking's transactions. */
    sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    kind: text().$type<DepositTransactionKind>().notNull(),
    amount: amount().notNull(),
    /** The amount held after this transaction. */
    depositBalance: amount().notNull(),
    method: text().$type<TenderMethod>(),
    paymentId: uuid(),
    reference: text().notNull().default(''),
    date: date().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    referenceInBusiness(table.businessId, table.paymentId, payments),
    index().on(table.bookingId, table.sequence),
    index().on(table.businessId, table.date),
    check('deposit_transactions_amounts_check', sql`${table.amount} > 0 and ${table.depositBalance} >= 0`),
    check(
      'deposit_transactions_payment_check',
      sql`(${table.kind} in ('apply', 'reversal')) = (${table.paymentId} is not null)`,
    ),
  ],
)
