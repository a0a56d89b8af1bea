import type { InvoiceDetail } from '@rentlark/contract'
import { assertVoidable, getNextStatus, INVOICE_TRANSITIONS } from '@rentlark/domain'
import { eq, getTableColumns } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchDateRange, matchFilter, matchFlag } from '../db/conditions'
import { resolveOrder } from '../db/pagination'
import { fetchSearchPage } from '../db/search-pages'
import { matchIdentifierSearch } from '../db/search-spellings'
import { getSingleRow } from '../errors'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent } from '../services/audit.service'
import { matchReceivableAges } from '../services/balance-report.service'
import { HAS_REFUND_DUE, matchOverdueInvoices, saveBillingProgress } from '../services/billing.service'
import { loadBooking } from '../services/bookings.service'
import { cancelPendingCheckout } from '../services/checkout-results.service'
import { loadNextDocument, lockNextDocument, recomputeDrafts, saveDraft } from '../services/invoice-drafts.service'
import * as issuing from '../services/invoice-issuing.service'
import {
  describeInvoice,
  loadInvoice,
  lockInvoice,
  matchVisibleInvoices,
  presentInvoice,
  saveInvoiceChanges,
} from '../services/invoices.service'
import { enqueueNotification } from '../services/notifications.service'
import { deleteRevenueLines } from '../services/revenue-lines.service'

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
  const page = await fetchSearchPage(context.db, query, {
    table: invoices,
    columns: getTableColumns(invoices),
    where: [
      matchVisibleInvoices(context),
      matchFilter(invoices.kind, query.kind ?? 'invoice'),
      matchFilter(invoices.status, query.status),
      matchFilter(invoices.clientId, query.clientId),
      matchFilter(invoices.bookingId, query.bookingId),
      matchDateRange(invoices.issueDate, query),
      matchFlag(matchOverdueInvoices(context), query.overdue),
      matchReceivableAges(context, query.age),
      matchFlag(HAS_REFUND_DUE, query.refundDue),
    ],
    searchCondition: matchIdentifierSearch(invoices.searchText, query.search),
    order: resolveOrder(query.sort, {
      createdAt: [invoices.createdAt, invoices.id],
      dueDate: [invoices.dueDate, invoices.id],
      total: [invoices.total, invoices.id],
    }),
  })
  return { ...page, data: (await recomputeDrafts(context, page.data)).map((row) => presentInvoice(context, row)) }
}

export const createInvoice: Handler<'createInvoice'> = async (context, { body }) =>
  presentInvoice(context, await saveDraft(context, await lockNextDocument(context, body.bookingId), body.dueDate))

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

export const issueInvoice: Handler<'issueInvoice'> = async (context, { params }) => {
  const draft = await lockDraft(context, params.invoiceId, 'issue')
  const next = await loadNextDocument(context, draft.bookingId)
  return presentInvoice(context, await issuing.issueInvoice(context, next, draft))
}

/** Voids an invoice that has no payments and no credit. It keeps its number, and its lines become unbilled again. */
export const voidInvoice: Handler<'voidInvoice'> = async (context, { params }) => {
  const invoice = await lockInvoice(context, params.invoiceId)
  assertVoidable(invoice)
  await cancelPendingCheckout(context, invoice)
  const booking = await loadBooking(context, invoice.bookingId)
  await saveBillingProgress(context, { ...booking, billedAmount: booking.billedAmount - invoice.total })
  await deleteRevenueLines(context.db, invoice.id)
  await recordAuditEvent(context, { ...describeInvoice(invoice), action: 'voided' })
  await enqueueNotification(context, {
    recipient: { clientId: invoice.clientId },
    type: 'invoice_voided',
    recordId: invoice.id,
    params: { invoiceNumber: invoice.number ?? undefined, amount: invoice.total },
  })
  return presentInvoice(context, await saveInvoiceChanges(context, invoice, { status: 'void' }))
}

export const createCreditNote: Handler<'createCreditNote'> = async (context, { body }) =>
  presentInvoice(context, await issuing.issueCreditNote(context, await lockNextDocument(context, body.bookingId)))
