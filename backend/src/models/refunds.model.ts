import type { RefundStatus, TenderMethod } from '@rentlark/domain'
import { isNotNull, sql } from 'drizzle-orm'
import { check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { instant } from './columns'
import { settlementColumns, defineSettlementKeys, payments } from './payments.model'

export const refunds = pgTable(
  'refunds',
  {
    ...settlementColumns,
    paymentId: uuid().notNull(),
    method: text().$type<TenderMethod>().notNull(),
    status: text().$type<RefundStatus>().notNull(),
    refundDate: date().notNull(),
    /** Identifies a repeat of the request, because a card refund commits before its idempotency key does. */
    requestKey: text(),
    /** Set while a call to the processor is in flight, during which the refund cannot be cancelled. */
    callStartedAt: instant(),
  },
  (table) => [
    ...defineSettlementKeys(table),
    referenceInBusiness(table.businessId, table.paymentId, payments),
    uniqueIndex('refunds_pending_index')
      .on(table.invoiceId)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex().on(table.paymentId, table.requestKey).where(isNotNull(table.requestKey)),
    index().on(table.businessId, table.refundDate),
    check('refunds_amount_check', sql`${table.amount} > 0`),
  ],
)

export type RefundRow = typeof refunds.$inferSelect
