import type { RevenueSource } from '@rentlark/domain'
import { bigint, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { lineTaxColumns } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { amount } from './columns'
import { invoices } from './invoices.model'
import { items } from './items.model'

/**
 * A copy of the lines of credit notes and of issued invoices that are not void, narrow enough to sum a year of them.
 * Only revenue-lines.service writes it.
 */
export const revenueLines = pgTable(
  'revenue_lines',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    issueDate: date().notNull(),
    itemId: uuid(),
    netAmount: amount().notNull(),
    taxAmount: amount().notNull(),
    source: text().$type<RevenueSource>().notNull(),
    ...lineTaxColumns,
    label: text().notNull(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.invoiceId, invoices),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.businessId, table.issueDate, table.id),
    index().on(table.itemId, table.issueDate, table.id),
    index().on(table.invoiceId),
  ],
)
