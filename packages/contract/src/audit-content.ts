import type { AuditRecordType } from '@rentlark/domain'
import type { TranslationKey } from '@rentlark/lang'
import { describeAuditChanges, type AuditWording, type ChangeContent } from './audit-changes'
import type { AuditLogEvent } from './resources/audit-events'
import { getDocumentTypeName } from './resources/documents'
import type { Route } from './routes'

export interface SentencePart {
  text: string
  /** Marks the name of the actor or of the record. */
  isName?: boolean
  route?: Route
}

/** What an audit event says, in both apps. */
export interface AuditContent {
  sentence: SentencePart[]
  changes: ChangeContent[]
}

type RouteBuilder = (event: AuditLogEvent) => Route

const routeToSettings =
  (section: string): RouteBuilder =>
  () => ({ name: 'businessSettings', query: { section } })
const routeToParentBooking: RouteBuilder = ({ parentIds: [bookingId = ''] }) => ({ name: 'booking', bookingId })
const routeToParentInvoice: RouteBuilder = ({ parentIds: [invoiceId = ''] }) => ({ name: 'invoice', invoiceId })
const routeToParentItem: RouteBuilder = ({ parentIds: [itemId = ''] }) => ({ name: 'item', itemId })
const routeToInvoice: RouteBuilder = ({ recordId }) => ({ name: 'invoice', invoiceId: recordId })

/** A draft has no number, and is labelled with that of its booking. */
const isDraftInvoice = ({ recordType, recordLabel, action }: AuditLogEvent): boolean =>
  recordType === 'invoice' && recordLabel.startsWith('#') && ['created', 'updated', 'deleted'].includes(action)

const ROUTE_BUILDERS: Record<AuditRecordType, RouteBuilder> = {
  api_key: routeToSettings('api'),
  booking: ({ recordId }) => ({ name: 'booking', bookingId: recordId }),
  business: routeToSettings('details'),
  calendar_feed: routeToSettings('calendar'),
  charge: routeToParentBooking,
  credit_note: routeToInvoice,
  document: ({ recordId }) => ({ name: 'document', documentId: recordId }),
  incident: ({ recordId }) => ({ name: 'incident', incidentId: recordId }),
  inspection: ({ recordId }) => ({ name: 'inspection', inspectionId: recordId }),
  invite: ({ recordLabel }) => ({ name: 'invites', query: { search: recordLabel } }),
  invoice: (event) => (isDraftInvoice(event) ? routeToParentBooking : routeToInvoice)(event),
  item: ({ recordId }) => ({ name: 'item', itemId: recordId }),
  item_block: routeToParentItem,
  item_certificate: routeToParentItem,
  item_service: routeToParentItem,
  membership: (event) =>
    event.recordRole === 'manager' ? routeToSettings('team')(event) : { name: 'client', clientId: event.recordId },
  payment: routeToParentInvoice,
  refund: routeToParentInvoice,
  season: routeToSettings('seasons'),
  service: ({ recordLabel }) => ({ name: 'services', query: { search: recordLabel } }),
  tax_rate: routeToSettings('tax'),
}

/** The sentences that the general pattern of an action and a record would word badly. */
const SPECIAL_SENTENCES: Partial<Record<`${AuditRecordType}.${AuditLogEvent['action']}`, TranslationKey>> = {
  'business.updated': 'audit.sentences.settingsChanged',
  'document.created': 'audit.sentences.uploaded',
  'incident.created': 'audit.sentences.reported',
  'inspection.created': 'audit.sentences.recorded',
  'invite.created': 'audit.sentences.invited',
  'membership.approved': 'audit.sentences.onboardingApproved',
  'membership.deleted': 'audit.sentences.accountDeleted',
  'membership.rejected': 'audit.sentences.onboardingRejected',
  'membership.submitted': 'audit.sentences.onboardingSubmitted',
  'payment.created': 'audit.sentences.recorded',
  'refund.created': 'audit.sentences.recorded',
}

const getSentenceKey = ({ recordType, recordId, actorId, action }: AuditLogEvent): TranslationKey =>
  action === 'created' && actorId === recordId
    ? 'audit.sentences.joined'
    : (SPECIAL_SENTENCES[`${recordType}.${action}`] ?? `audit.actions.${action}.sentence`)

const getPhraseKey = (event: AuditLogEvent): TranslationKey => {
  if (isDraftInvoice(event)) {
    return 'audit.draftPhrase'
  }
  return event.recordRole === 'manager' ? 'audit.managerPhrase' : `audit.recordTypes.${event.recordType}.phrase`
}

export const describeAuditEvent = (event: AuditLogEvent, wording: AuditWording): AuditContent => {
  const { t } = wording
  const { actorName, apiKeyName, recordType, recordLabel } = event
  const names: Record<string, SentencePart> = {
    '<actor>': {
      text: apiKeyName === null ? (actorName ?? t('common.appName')) : t('audit.apiKeyActor', { name: apiKeyName }),
      isName: true,
    },
    '<label>': {
      text: recordType === 'document' ? getDocumentTypeName(t, recordLabel) : recordLabel,
      isName: true,
      route: ROUTE_BUILDERS[recordType](event),
    },
  }
  // The template is split before the names are inserted, so that no name is read as a marker.
  const template = t(getSentenceKey(event), {
    actor: '<actor>',
    label: '<label>',
    record: t(getPhraseKey(event), { label: '<label>' }),
  })
  return {
    sentence: template
      .split(/(<\w+>)/)
      .filter(Boolean)
      .map((text) => names[text] ?? { text }),
    changes: describeAuditChanges(event, wording),
  }
}
