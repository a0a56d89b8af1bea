import { ApiError } from '@rentlark/contract'
import {
  adjustInvoice,
  allocateCredit,
  assertCreditable,
  assertInvoiceable,
  formatInvoiceNumber,
  getBilledStatus,
  type InvoiceKind,
  type IsoDate,
} from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { statementBuilder } from '../db/database'
import { isConstraintViolation } from '../db/errors'
import { prepareQuery } from '../db/rows'
import { getSingleRow } from '../errors'
import { INVOICE_NUMBER_CONSTRAINT, invoiceCounters, type InvoiceRow } from '../models/invoices.model'
import { diffFields, recordAuditEvent } from './audit.service'
import { saveBillingProgress } from './billing.service'
import { cancelPendingCheckout } from './checkout-results.service'
import {
  findDraft,
  getDraftDueDate,
  insertInvoice,
  loadNextDocument,
  type InvoiceFields,
  type NextDocument,
} from './invoice-drafts.service'
import { describeInvoice, saveInvoiceChanges } from './invoices.service'
import { enqueueNotification } from './notifications.service'
import { insertRevenueLines } from './revenue-lines.service'

const incrementCounter = prepareQuery<{ lastValue: number }>(
  'increment_invoice_counter',
  statementBuilder
    .insert(invoiceCounters)
    .values({ businessId: sql.placeholder('businessId'), kind: sql.placeholder('kind'), lastValue: 1 })
    .onConflictDoUpdate({
      target: [invoiceCounters.businessId, invoiceCounters.kind],
      set: { lastValue: sql`${invoiceCounters.lastValue} + 1` },
    })
    .returning({ lastValue: sql`${invoiceCounters.lastValue}`.as('lastValue') }),
)

/** The counter row stays locked until the commit, so the booking and its invoices must be locked before it. */
const takeNumber = async ({ db, business }: BusinessContext, kind: InvoiceKind): Promise<string> => {
  const { lastValue } = getSingleRow(await incrementCounter(db, { businessId: business.id, kind }))
  return formatInvoiceNumber(kind === 'invoice' ? business.invoicePrefix : business.creditNotePrefix, lastValue)
}

/** Numbers and stores a document, in the row of `draft` if there is one, and sends it to the client. */
const issueDocument = async (
  context: BusinessContext,
  { booking, content, issueIndex }: NextDocument,
  kindFields: Pick<InvoiceRow, 'kind' | 'status' | 'dueDate'> & Partial<Pick<InvoiceRow, 'credited' | 'allocations'>>,
  draft?: InvoiceRow,
): Promise<InvoiceRow> => {
  await saveBillingProgress(context, { ...booking, billedAmount: booking.billedAmount + content.total })
  const number = await takeNumber(context, kindFields.kind)
  const fields: InvoiceFields = {
    ...content,
    ...kindFields,
    number,
    issueDate: context.today,
    issueIndex,
  }
  const document = await (
    draft ? saveInvoiceChanges(context, draft, fields) : insertInvoice(context, booking, fields)
  ).catch((error: unknown) => {
    // Prefix "A1" with counter 1 and prefix "A" with counter 10001 give the same number.
    throw isConstraintViolation(error, INVOICE_NUMBER_CONSTRAINT)
      ? new ApiError('invalid_transition', `number ${number} already exists`, { reason: 'invoice_number_taken' })
      : error
  })
  const { id, kind, clientId, total, dueDate } = document
  await insertRevenueLines(context.db, id)
  await recordAuditEvent(context, { ...describeInvoice(document), action: 'issued' })
  await enqueueNotification(context, {
    recipient: { clientId },
    type: kind === 'invoice' ? 'invoice_issued' : 'credit_issued',
    recordId: id,
    params: { invoiceNumber: number, amount: Math.abs(total), ...(kind === 'invoice' && { dueDate }) },
  })
  return document
}

/** Issues the next invoice of a locked booking. `draft` is the booking's draft, if it has one. */
export const issueInvoice = (context: BusinessContext, next: NextDocument, draft?: InvoiceRow): Promise<InvoiceRow> => {
  assertInvoiceable(next.content)
  const status = getBilledStatus({ total: next.content.total, credited: 0, paid: 0 })
  return issueDocument(context, next, { kind: 'invoice', status, dueDate: getDraftDueDate(context, draft) }, draft)
}

/** Issues the next credit note of a locked booking, and lowers the balances of the invoices that it is allocated to. */
export const issueCreditNote = async (context: BusinessContext, next: NextDocument): Promise<InvoiceRow> => {
  const { content, documents } = next
  assertCreditable(content)
  const allocations = allocateCredit(content, documents)
  await cancelPendingCheckout(context, ...allocations.map(({ invoiceId }) => ({ id: invoiceId })))
  for (const { invoiceId, amount } of allocations) {
    const invoice = getSingleRow(documents.filter(({ id }) => id === invoiceId))
    const update = adjustInvoice(invoice, { credited: amount })
    const subject = describeInvoice(await saveInvoiceChanges(context, invoice, update))
    await recordAuditEvent(context, { ...subject, action: 'credited', changes: diffFields(invoice, update) })
  }
  return issueDocument(context, next, {
    kind: 'credit_note',
    status: 'paid',
    dueDate: context.today,
    credited: content.total,
    allocations,
  })
}

/**
 * Issues the invoice or credit note for what is due on a locked booking by `asOf`, which defaults to today. Returns
 * null if that is nothing, or not of `kind`. An invoice replaces the booking's draft.
 */
export const issueNextDocument = async (
  context: BusinessContext,
  bookingId: string,
  { asOf, kind }: { asOf?: IsoDate; kind?: InvoiceKind } = {},
): Promise<InvoiceRow | null> => {
  const next = await loadNextDocument(context, bookingId, asOf)
  if (next.content.isInvoiceable && kind !== 'credit_note') {
    return issueInvoice(context, next, await findDraft(context, bookingId))
  }
  if (next.content.total < 0 && kind !== 'invoice') {
    return issueCreditNote(context, next)
  }
  // A period that has begun can cancel out a credit that was due.
  await saveBillingProgress(context, next.booking)
  return null
}
