import { listImportFields, type ImportField, type ImportResource } from '@rentlark/contract'
import { INVOICE_KINDS, REFUND_STATUSES } from '@rentlark/domain'
import type { MemberContext } from '../context'
import { fetchConcatenatedPage } from '../db/concatenated-pages'
import { listBookingRecords } from '../export/booking-records'
import { buildCsvPage, createCsvDownload, type CsvSource } from '../export/csv'
import {
  buildInvoiceRecord,
  buildRefundRecord,
  listPaymentRecords,
  loadInvoiceColumns,
  PAYMENT_COLUMNS,
} from '../export/ledger-records'
import type { Download, Handler } from '../routes/handler'
import { getIdentifierKey } from '../services/booking-search.service'
import { loadPricingRules } from '../services/pricing-rules.service'
import { listBookings } from './bookings.controller'
import { listInvoices } from './invoices.controller'
import { listItems } from './items.controller'
import { listMemberships } from './memberships.controller'
import { listPayments } from './payments.controller'
import { listRefunds } from './refunds.controller'

// Each export pages through the controller of its list, and so has exactly that list's conditions.

const listExportedFields = ({ business }: MemberContext, resource: ImportResource): ImportField[] =>
  listImportFields(resource, business.industryAddon).filter(({ isImportOnly }) => !isImportOnly)

const createExport = (
  context: MemberContext,
  resource: ImportResource | 'invoices' | 'payments',
  columns: CsvSource['columns'],
  loadPage: CsvSource['loadPage'],
): Promise<Download> =>
  createCsvDownload(context, { getTitle: (t) => `${t(`navigation.${resource}`)} ${context.today}`, columns, loadPage })

export const exportItems: Handler<'exportItems'> = async (context, input) => {
  const fields = listExportedFields(context, 'items')
  const { taxRates } = await loadPricingRules(context)
  const taxRateNames = new Map<string | null, string>(
    taxRates.map(({ id, name, percent }) => [id, `${name} (${percent}%)`]),
  )
  const attributeColumns = new Map(fields.map(({ key, attributeKey }) => [attributeKey, key]))
  return createExport(context, 'items', fields, async (paging) =>
    buildCsvPage(await listItems(context, { ...input, query: { ...input.query, ...paging } }), (item) => {
      const attributes = Object.entries(item.attrs)
      const otherAttributes = attributes.filter(([key]) => !attributeColumns.has(key))
      return {
        ...item,
        ...Object.fromEntries(attributes.map(([key, value]) => [attributeColumns.get(key), value])),
        taxRate: taxRateNames.get(item.taxRateId),
        data: { id: item.id, attrs: otherAttributes.length > 0 ? Object.fromEntries(otherAttributes) : undefined },
      }
    }),
  )
}

export const exportClients: Handler<'exportClients'> = (context, input) =>
  createExport(context, 'clients', listExportedFields(context, 'clients'), async (paging) =>
    buildCsvPage(
      await listMemberships(context, { ...input, query: { ...input.query, ...paging, role: 'client' } }),
      (client) => ({ ...client, data: { id: client.id } }),
    ),
  )

export const exportBookings: Handler<'exportBookings'> = (context, input) => {
  const attributeKey = getIdentifierKey(context)
  const columns = listExportedFields(context, 'bookings').toSpliced(
    -1,
    0,
    ...(attributeKey ? [{ key: 'identifier', type: 'text', attributeKey } as const] : []),
    { key: 'number', type: 'integer' },
    { key: 'subtotal', type: 'amount' },
  )
  return createExport(context, 'bookings', columns, async (paging) => {
    const { data, nextCursor } = await listBookings(context, {
      ...input,
      query: { ...input.query, ...paging, sort: 'number' },
    })
    return { data: await listBookingRecords(context, data), nextCursor }
  })
}

export const exportInvoices: Handler<'exportInvoices'> = async (context, input) => {
  const { kind = [...INVOICE_KINDS] } = input.query
  return createExport(context, 'invoices', await loadInvoiceColumns(context, input.query), async (paging) =>
    buildCsvPage(
      await listInvoices(context, { ...input, query: { ...input.query, ...paging, kind } }),
      buildInvoiceRecord,
    ),
  )
}

export const exportPayments: Handler<'exportPayments'> = (context, input) => {
  const { query } = input
  const status =
    query.status && REFUND_STATUSES.filter((refundStatus) => query.status?.some((value) => value === refundStatus))
  return createExport(context, 'payments', PAYMENT_COLUMNS, (exportPaging) =>
    fetchConcatenatedPage(exportPaging, [
      async (paging) =>
        buildCsvPage(await listPayments(context, { ...input, query: { ...query, ...paging } }), listPaymentRecords),
      async (paging) =>
        buildCsvPage(await listRefunds(context, { ...input, query: { ...query, ...paging, status } }), (refund) =>
          (query.method?.includes(refund.method) ?? true) ? buildRefundRecord(refund) : [],
        ),
    ]),
  )
}
