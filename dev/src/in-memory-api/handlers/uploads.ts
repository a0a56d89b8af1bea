import type { ClientDocument, EndpointOutput, Incident, Inspection } from '@rentlark/contract'
import {
  applyMeterReading,
  countChecklistIssues,
  DOCUMENT_TRANSITIONS,
  findPendingDocument,
  getMeterValue,
  getNextStatus,
  listComplianceIssues,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { createPage, getRecord, insertRecord, isCurrent, listRecords, requireValue } from '../records'
import { listClientDocuments } from './memberships'

type ReportInput = Pick<EndpointOutput<'createIncident', 'body'>, 'bookingId' | 'itemId' | 'imageKeys'>
type ReportFields = Omit<Pick<Incident, keyof Incident & keyof Inspection>, 'id' | 'businessId'>

const assertOwnImages = ({ store, membership }: MemberContext, imageKeys: string[]): void => {
  for (const key of imageKeys) {
    requireValue(
      store.media.find(({ id, uploaderId }) => id === key && uploaderId === membership.id),
      `image key ${key}`,
    )
  }
}

const describeReport = (context: MemberContext, { bookingId, itemId, imageKeys }: ReportInput): ReportFields => {
  const { number: bookingNumber, clientId, clientName, items } = getRecord(context, 'bookings', bookingId)
  const line = items.find((candidate) => (itemId ? candidate.itemId === itemId : items.length === 1))
  const { id: reporterId, name: reporterName } = context.membership
  assertOwnImages(context, imageKeys)
  return {
    bookingId,
    bookingNumber,
    clientId,
    clientName,
    itemId: line?.itemId ?? null,
    itemName: line?.name ?? null,
    reporterId,
    reporterName,
    imageKeys,
    createdAt: context.now,
  }
}

const reviewDocument = (
  context: MemberContext,
  documentId: string,
  action: 'approve' | 'reject',
  fields: Partial<ClientDocument>,
): ClientDocument => {
  const document = getRecord(context, 'documents', documentId)
  return Object.assign(document, fields, {
    status: getNextStatus(DOCUMENT_TRANSITIONS, document.status, action),
    reviewedAt: context.now,
  })
}

/** Images, and the documents, incidents and inspections that carry them. */
export const uploadHandlers: Handlers = {
  uploadMedia: (context) => ({ key: insertRecord(context, 'media', { uploaderId: context.membership.id }).id }),

  listDocuments: (context, { query }) => createPage(listRecords(context, 'documents'), query),
  getDocument: (context, { documentId }) => getRecord(context, 'documents', documentId),
  createDocument: (context, { body }) => {
    const clientName = getRecord(context, 'memberships', body.clientId).name
    assertOwnImages(context, body.imageKeys)
    return insertRecord(context, 'documents', {
      expiry: null,
      ...body,
      clientName,
      status: 'pending',
      reason: null,
      createdAt: context.now,
      reviewedAt: null,
    })
  },
  approveDocument: (context, { documentId, body }) => reviewDocument(context, documentId, 'approve', body),
  rejectDocument: (context, { documentId, body }) => reviewDocument(context, documentId, 'reject', body),
  listCompliance: (context, { query }) => {
    const clients = listRecords(context, 'memberships').filter(
      (member) => member.role === 'client' && isCurrent(member),
    )
    const rows = clients.flatMap(({ id: clientId, name: clientName }) => {
      const documents = listClientDocuments(context, clientId)
      return listComplianceIssues(documents, context.business.requiredDocTypes, context.today).map((issue) => ({
        ...issue,
        clientId,
        clientName,
        pendingDocumentId: findPendingDocument(documents, issue.documentType)?.id ?? null,
      }))
    })
    return createPage(rows, query)
  },

  listIncidents: (context, { query }) => createPage(listRecords(context, 'incidents'), query),
  getIncident: (context, { incidentId }) => getRecord(context, 'incidents', incidentId),
  createIncident: (context, { body }) =>
    insertRecord(context, 'incidents', { ...body, ...describeReport(context, body), status: 'open', resolution: '' }),
  updateIncident: (context, { incidentId, body }) => Object.assign(getRecord(context, 'incidents', incidentId), body),

  listInspections: (context, { query }) =>
    createPage(
      listRecords(context, 'inspections').map((inspection) => ({
        ...inspection,
        hasIssue: countChecklistIssues(inspection.checklist) > 0,
        hasReading: inspection.reading !== null,
        reviewed: inspection.reviewedAt !== null,
      })),
      query,
    ),
  getInspection: (context, { inspectionId }) => getRecord(context, 'inspections', inspectionId),
  createInspection: (context, { body }) => {
    const { business, membership, now } = context
    const { reading = null, notes = '', at = now } = body
    const report = describeReport(context, body)
    const item = report.itemId ? getRecord(context, 'items', report.itemId) : null
    const previousReading = item && getMeterValue(business.industryAddon, item)
    if (item && reading !== null) {
      Object.assign(item, applyMeterReading(business.industryAddon, item, { reading, at }, now))
    }
    return insertRecord(context, 'inspections', {
      ...body,
      ...report,
      reading,
      previousReading,
      notes,
      at,
      reviewedAt: membership.role === 'manager' ? now : null,
    })
  },
  reviewInspection: (context, { inspectionId }) =>
    Object.assign(getRecord(context, 'inspections', inspectionId), { reviewedAt: context.now }),
}
