import { ApiError, type ClientDocument } from '@rentlark/contract'
import { DOCUMENT_TRANSITIONS, getNextStatus } from '@rentlark/domain'
import { eq, getTableColumns, ne, or } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { getSingleRow, requireRow } from '../errors'
import { documents } from '../models/documents.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { IS_AWAITING_REVIEW, unmarkRenewedDocuments } from '../services/document-review.service'
import { matchDocumentType, resolveDocumentSearch } from '../services/documents.service'
import { loadClientWithDocuments } from '../services/eligibility.service'
import { attachMedia } from '../services/media.service'
import { enqueueNotification } from '../services/notifications.service'

const DOCUMENT_COLUMNS = { ...getTableColumns(documents), clientName: memberships.name }
const CLIENT_JOIN_CONDITION = eq(memberships.id, documents.clientId)

const describeDocument = ({ id, type, clientId }: Omit<ClientDocument, 'clientName'>): AuditSubject => ({
  recordType: 'document',
  recordId: id,
  recordLabel: type,
  parentIds: [clientId],
})

const selectDocument = (context: BusinessContext, documentId: string) =>
  context.db
    .select(DOCUMENT_COLUMNS)
    .from(documents)
    .innerJoin(memberships, CLIENT_JOIN_CONDITION)
    .where(matchRecord(context, documents, documentId))

/** Records a manager's decision on a document, and notifies its client. */
const reviewDocument = async (
  context: BusinessContext,
  documentId: string,
  decision: keyof typeof DOCUMENT_TRANSITIONS,
  fields: Partial<Pick<ClientDocument, 'expiry' | 'reason'>>,
): Promise<ClientDocument> => {
  const document = requireRow(
    await selectDocument(context, documentId).for('no key update', { of: documents }),
    `documentId ${documentId}`,
  )
  const status = getNextStatus(DOCUMENT_TRANSITIONS, document.status, decision)
  const action = decision === 'approve' ? 'approved' : 'rejected'
  const update = { ...fields, status, reviewedAt: context.now }
  await context.db.update(documents).set(update).where(eq(documents.id, documentId))
  if (document.status === 'approved') {
    await unmarkRenewedDocuments(context, document)
  }
  await recordAuditEvent(context, { ...describeDocument(document), action, changes: diffFields(document, fields) })
  await enqueueNotification(context, {
    recipient: { clientId: document.clientId },
    type: `document_${action}`,
    recordId: documentId,
    params: { documentType: document.type, reason: fields.reason ?? undefined },
  })
  return { ...document, ...update }
}

export const listDocuments: Handler<'listDocuments'> = async (context, { query }) =>
  fetchPage(context.db, query, {
    table: documents,
    columns: DOCUMENT_COLUMNS,
    joins: [[memberships, CLIENT_JOIN_CONDITION]],
    where: [
      matchScope(context, documents),
      matchFilter(documents.clientId, query.clientId),
      matchFilter(documents.status, query.status),
      // An archived client's pending documents stay only on their own record.
      or(ne(documents.status, 'pending'), IS_AWAITING_REVIEW)?.if(query.clientId === undefined),
      matchDocumentType(query.type),
      await resolveDocumentSearch(context, query.search),
    ],
    order: resolveOrder(query.sort, { createdAt: [documents.createdAt, documents.id] }),
  })

/** A client adds their own document, and a manager that of any client. Without `approve`, it awaits review. */
export const createDocument: Handler<'createDocument'> = async (context, { body }) => {
  if (body.approve && context.membership.role === 'client') {
    throw new ApiError('forbidden', 'role client may not set approve')
  }
  const { id: clientId, name: clientName } = await loadClientWithDocuments(context, body.clientId)
  const document = getSingleRow(
    await context.db
      .insert(documents)
      .values({ ...body, businessId: context.business.id, createdAt: context.now })
      .returning(),
  )
  await attachMedia(context, { recordType: 'document', recordId: document.id, clientId }, body.imageKeys)
  await recordAuditEvent(context, { ...describeDocument(document), action: 'created' })
  if (context.membership.role === 'client') {
    await enqueueNotification(context, {
      recipient: 'managers',
      type: 'document_submitted',
      recordId: document.id,
      params: { clientName, documentType: document.type },
    })
  }
  return body.approve ? reviewDocument(context, document.id, 'approve', {}) : { ...document, clientName }
}

export const getDocument: Handler<'getDocument'> = async (context, { params: { documentId } }) =>
  requireRow(await selectDocument(context, documentId), `documentId ${documentId}`)

export const approveDocument: Handler<'approveDocument'> = (context, { params, body }) =>
  reviewDocument(context, params.documentId, 'approve', body)

export const rejectDocument: Handler<'rejectDocument'> = (context, { params, body }) =>
  reviewDocument(context, params.documentId, 'reject', body)
