import type { EndpointOutput, Page, RevenueFilter, RevenueLine } from '@rentlark/contract'
import { parseTaxKey, type TaxSplit } from '@rentlark/domain'
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectSum } from '../db/aggregates'
import { matchDateRange, matchFilter, matchScope } from '../db/conditions'
import type { Database } from '../db/database'
import { fetchPage, resolveOrder, type PageSource } from '../db/pagination'
import { fetchRows, prepareQuery } from '../db/rows'
import { matchIdentifierSearch } from '../db/search-spellings'
import { deferStatement } from '../db/transaction'
import { getSingleRow } from '../errors'
import { invoices } from '../models/invoices.model'
import { items } from '../models/items.model'
import { revenueLines } from '../models/revenue-lines.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'

/** Copies the lines of the newly issued invoices or credit notes that `condition` matches. */
export const buildRevenueLineInsert = (condition: SQL): SQL => sql`
  insert into ${revenueLines}
    (business_id, invoice_id, issue_date, item_id, net_amount, tax_amount, source, tax_rate, tax_name, label)
  select
    ${invoices.businessId}, ${invoices.id}, ${invoices.issueDate}, line."itemId", line."netAmount", line."taxAmount",
    case when line."itemId" is null then line.kind else 'item' end, line."taxRate", line."taxName", line.label
  from ${invoices}, jsonb_to_recordset(${invoices.lines}) as line(
    "itemId" uuid, "netAmount" bigint, "taxAmount" bigint, kind text, "taxRate" numeric, "taxName" text, label text
  )
  where ${condition} and (line."netAmount", line."taxAmount") <> (0, 0)`

const insertLinesOfInvoice = prepareQuery(
  'insert_revenue_lines',
  buildRevenueLineInsert(eq(invoices.id, sql.placeholder('invoiceId'))),
)

export const insertRevenueLines = (db: Database, invoiceId: string): Promise<void> =>
  deferStatement(db, insertLinesOfInvoice(db, { invoiceId }))

export const deleteRevenueLines = async (db: Database, invoiceId: string): Promise<void> => {
  await db.delete(revenueLines).where(eq(revenueLines.invoiceId, invoiceId))
}

const matchTax = (taxKey: string): SQL | undefined => {
  const { taxRate, taxName } = parseTaxKey(taxKey)
  return and(
    eq(revenueLines.taxRate, taxRate),
    taxName ? eq(revenueLines.taxName, taxName) : isNull(revenueLines.taxName),
  )
}

const defineSource = (
  context: BusinessContext,
  filter: RevenueFilter,
): Pick<PageSource<never>, 'table' | 'joins' | 'where'> => ({
  table: revenueLines,
  joins: [
    [invoices, eq(invoices.id, revenueLines.invoiceId)],
    [items, eq(items.id, revenueLines.itemId)],
  ],
  where: [
    matchScope(context, revenueLines),
    matchDateRange(revenueLines.issueDate, filter),
    matchFilter(revenueLines.source, filter.source),
    matchFilter(revenueLines.itemId, filter.itemId),
    matchFilter(items.category, filter.category),
    filter.tax ? matchTax(filter.tax) : undefined,
    matchIdentifierSearch(invoices.searchText, filter.search),
  ],
})

export const fetchRevenueLines = (
  context: BusinessContext,
  query: EndpointOutput<'listRevenueLines', 'query'>,
): Promise<Page<RevenueLine>> => {
  const { number: invoiceNumber, clientId, clientName } = invoices
  return fetchPage(context.db, query, {
    ...defineSource(context, query),
    columns: {
      ...getTableColumns(revenueLines),
      invoiceNumber,
      clientId,
      clientName,
      identifier: ITEM_IDENTIFIER,
      category: items.category,
    },
    order: resolveOrder(query.sort, { issueDate: [revenueLines.issueDate, revenueLines.id] }),
  })
}

export const REVENUE_SUMS = {
  netAmount: selectSum(revenueLines.netAmount),
  taxAmount: selectSum(revenueLines.taxAmount),
}

export const fetchRevenueTotals = async (context: BusinessContext, filter: RevenueFilter): Promise<TaxSplit> =>
  getSingleRow(await fetchRows(context.db, { ...defineSource(context, filter), columns: REVENUE_SUMS }))
