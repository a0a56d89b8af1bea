import type { InvoiceDetail } from '@rentlark/contract'
import {
  addDays,
  assertInvoiceable,
  assertVoidable,
  BILLED_INVOICE_STATUSES,
  calculateBalance,
  composeInvoice,
  formatInvoiceNumber,
  getBilledStatus,
  getNextStatus,
  INVOICE_TRANSITIONS,
  isInvoiceOverdue,
  type InvoiceContent,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { createPage, getRecord, insertRecord, listRecords } from '../records'
import type { StoredInvoice } from '../store'
import { cancelPendingCheckout } from './payments'

export const listBilledInvoices = (
  { store }: MemberContext,
  bookingId: string,
): (StoredInvoice & { number: string })[] =>
  store.invoices.filter(
    (invoice): invoice is StoredInvoice & { number: string } =>
      invoice.bookingId === bookingId && BILLED_INVOICE_STATUSES.includes(invoice.status),
  )

const composeNextInvoice = (context: MemberContext, bookingId: string): InvoiceContent => {
  const booking = getRecord(context, 'bookings', bookingId)
  const client = getRecord(context, 'memberships', booking.clientId)
  return composeInvoice(
    { business: context.business, client, booking, documents: listBilledInvoices(context, bookingId) },
    context.today,
  )
}

const presentInvoice = (context: MemberContext, stored: StoredInvoice): InvoiceDetail => {
  const content = stored.status === 'draft' ? composeNextInvoice(context, stored.bookingId) : undefined
  const invoice = { ...stored, ...content }
  return {
    ...invoice,
    balance: calculateBalance(invoice),
    isOverdue: isInvoiceOverdue(invoice, context.today),
    isIssuable: content?.isInvoiceable ?? false,
  }
}

const getDraft = (context: MemberContext, invoiceId: string, action: 'edit' | 'issue'): StoredInvoice => {
  const invoice = getRecord(context, 'invoices', invoiceId)
  getNextStatus(INVOICE_TRANSITIONS, invoice.status, action)
  return invoice
}

export const invoiceHandlers: Handlers = {
  listInvoices: (context, { query }) =>
    createPage(
      listRecords(context, 'invoices').map((invoice) => ({
        ...presentInvoice(context, invoice),
        overdue: isInvoiceOverdue(invoice, context.today),
      })),
      query,
    ),
  getInvoice: (context, { invoiceId }) => presentInvoice(context, getRecord(context, 'invoices', invoiceId)),
  createInvoice: (context, { body }) => {
    const { bookingId, dueDate = addDays(context.today, context.business.paymentTermDays) } = body
    const { number: bookingNumber, clientId, clientName } = getRecord(context, 'bookings', bookingId)
    const content = composeNextInvoice(context, bookingId)
    assertInvoiceable(content)
    const draft =
      context.store.invoices.find((invoice) => invoice.bookingId === bookingId && invoice.status === 'draft') ??
      insertRecord(context, 'invoices', {
        ...content,
        bookingId,
        bookingNumber,
        clientId,
        clientName,
        dueDate,
        kind: 'invoice',
        number: null,
        status: 'draft',
        credited: 0,
        paid: 0,
        allocations: [],
        issueDate: null,
        createdAt: context.now,
      })
    return presentInvoice(context, Object.assign(draft, body))
  },
  updateInvoice: (context, { invoiceId, body }) =>
    presentInvoice(context, Object.assign(getDraft(context, invoiceId, 'edit'), body)),
  deleteInvoice: (context, { invoiceId }) =>
    context.store.invoices.splice(context.store.invoices.indexOf(getDraft(context, invoiceId, 'edit')), 1),
  issueInvoice: (context, { invoiceId }) => {
    const draft = getDraft(context, invoiceId, 'issue')
    const content = composeNextInvoice(context, draft.bookingId)
    assertInvoiceable(content)
    const number = formatInvoiceNumber(
      context.business.invoicePrefix,
      listRecords(context, 'invoices').filter((invoice) => invoice.number).length + 1,
    )
    return presentInvoice(
      context,
      Object.assign(draft, content, {
        number,
        status: getBilledStatus({ ...draft, ...content }),
        issueDate: context.today,
      }),
    )
  },
  voidInvoice: async (context, { invoiceId }) => {
    const invoice = getRecord(context, 'invoices', invoiceId)
    await cancelPendingCheckout(context, invoiceId)
    assertVoidable(invoice)
    invoice.status = 'void'
    return presentInvoice(context, invoice)
  },
}
