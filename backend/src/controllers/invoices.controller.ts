import type { InvoiceDetail } from '@rentlark/contract'
import { assertVoidable, getNextStatus, INVOICE_TRANSITIONS } from '@rentlark/domain'
import { eq, getTableColumns, not } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchSearch } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { getSingleRow } from '../errors'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent } from '../services/audit.service'
import { matchOverdueInvoices } from '../services/billing.service'
import { lockBooking } from '../services/bookings.service'
import { cancelPendingCheckout } from '../services/checkout-results.service'
import { issueDraft, recomputeDrafts, saveDraft } from '../services/invoice-drafts.service'
import {
  describeInvoice,
  loadInvoice,
  lockInvoice,
  matchVisibleInvoices,
  presentInvoice,
  saveInvoiceChanges,
} from '../services/invoices.service'

const lockDraft = async (
  context: BusinessContext,
  invoiceId: string,
  action: 'edit' | 'issue',
): Promise<InvoiceRow> => {
  const invoice = await lockInvoice(context, invoiceId)
  getNextStatus(INVOICE_TRANSITIONS, invoice.status, action)
  return invoice
}

const presentCurrentInvoice = async (context: BusinessContext, invoice: InvoiceRow): Promise<InvoiceDetail> =>
  presentInvoice(context, getSingleRow(await recomputeDrafts(context, [invoice])))

export const listInvoices: Handler<'listInvoices'> = async (context, { query }) => {
  const isOverdue = matchOverdueInvoices(context)
  const page = await fetchPage(context.db, query, {
    table: invoices,
    columns: getTableColumns(invoices),
    where: [
      matchVisibleInvoices(context),
      matchFilter(invoices.status, query.status),
      matchFilter(invoices.clientId, query.clientId),
      matchFilter(invoices.bookingId, query.bookingId),
      matchSearch(invoices.searchText, query.search),
      (query.overdue ? isOverdue : not(isOverdue)).if(query.overdue !== undefined),
    ],
    order: resolveOrder(query.sort, {
      createdAt: [invoices.createdAt, invoices.id],
      dueDate: [invoices.dueDate, invoices.id],
      total: [invoices.total, invoices.id],
    }),
  })
  return { ...page, data: (await recomputeDrafts(context, page.data)).map((row) => presentInvoice(context, row)) }
}

export const createInvoice: Handler<'createInvoice'> = async (context, { body }) =>
  presentInvoice(context, await saveDraft(context, await lockBooking(context, body.bookingId), body.dueDate))

export const getInvoice: Handler<'getInvoice'> = async (context, { params }) =>
  presentCurrentInvoice(context, await loadInvoice(context, params.invoiceId))

export const updateInvoice: Handler<'updateInvoice'> = async (context, { params, body }) => {
  const draft = await lockDraft(context, params.invoiceId, 'edit')
  await recordAuditEvent(context, { ...describeInvoice(draft), action: 'updated', changes: diffFields(draft, body) })
  return presentCurrentInvoice(context, await saveInvoiceChanges(context, draft, { ...body, hasFixedDueDate: true }))
}

export const deleteInvoice: Handler<'deleteInvoice'> = async (context, { params }) => {
  const draft = await lockDraft(context, params.invoiceId, 'edit')
  await context.db.delete(invoices).where(eq(invoices.id, draft.id))
  await recordAuditEvent(context, { ...describeInvoice(draft), action: 'deleted' })
}

export const issueInvoice: Handler<'issueInvoice'> = async (context, { params }) =>
  presentInvoice(context, await issueDraft(context, await lockDraft(context, params.invoiceId, 'issue')))

/** Voids an invoice that has no payments. It keeps its number, and its lines become unbilled again. */
export const voidInvoice: Handler<'voidInvoice'> = async (context, { params }) => {
  const invoice = await lockInvoice(context, params.invoiceId)
  assertVoidable(invoice)
  await cancelPendingCheckout(context, invoice)
  await recordAuditEvent(context, { ...describeInvoice(invoice), action: 'voided' })
  return presentInvoice(context, await saveInvoiceChanges(context, invoice, { status: 'void' }))
}
