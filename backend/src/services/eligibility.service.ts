import { ApiError, type Eligibility } from '@rentlark/contract'
import { assessEligibility, type DocumentSummary } from '@rentlark/domain'
import { isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectRowArray } from '../db/aggregates'
import { identifyRecord, matchIdentifiedRecord } from '../db/conditions'
import { prepareSelect } from '../db/rows'
import { requireRow } from '../errors'
import { documents } from '../models/documents.model'
import { MEMBERSHIP_SCOPE, memberships, type MembershipRow } from '../models/memberships.model'

export interface ClientWithDocuments extends Pick<MembershipRow, 'id' | 'name' | 'email' | 'phone' | 'onboarding'> {
  documents: DocumentSummary[]
}

/** A select field with the documents of `clientId` that `assessEligibility` and `listDocumentWarnings` read. */
export const selectClientDocuments = (clientId: SQLWrapper): SQL<DocumentSummary[]> =>
  selectRowArray(sql`
    select ${documents.type}, ${documents.status}, ${documents.expiry} from ${documents}
    where ${documents.clientId} = ${clientId} and ${documents.status} <> 'rejected'`)

const CLIENT_SOURCE = {
  table: memberships,
  columns: {
    id: memberships.id,
    name: memberships.name,
    email: memberships.email,
    phone: memberships.phone,
    onboarding: memberships.onboarding,
    documents: selectClientDocuments(memberships.id),
  },
  where: [matchIdentifiedRecord(MEMBERSHIP_SCOPE), sql`${memberships.role} = 'client'`, isNull(memberships.archivedAt)],
}

const selectClient = prepareSelect('select_client', CLIENT_SOURCE)
const selectLockedClient = prepareSelect('lock_client', CLIENT_SOURCE, sql`for key share`)

/** Throws 404 unless `clientId` is a current client of the business whom the caller may read. */
export const loadClientWithDocuments = async (
  context: BusinessContext,
  clientId: string,
): Promise<ClientWithDocuments> =>
  requireRow(await selectClient(context.db, identifyRecord(context, clientId)), `clientId ${clientId}`)

/** `loadClientWithDocuments` for a write. The client cannot be renamed, archived or deleted until the commit. */
export const lockClient = async (context: BusinessContext, clientId: string): Promise<ClientWithDocuments> =>
  requireRow(await selectLockedClient(context.db, identifyRecord(context, clientId)), `clientId ${clientId}`)

export const loadEligibility = async (context: BusinessContext, clientId: string): Promise<Eligibility> =>
  assessEligibility(await loadClientWithDocuments(context, clientId), context.business.requiredDocTypes, context.today)

/** Throws `client_not_eligible` with what is missing. */
export const assertClientEligible = ({ business, today }: BusinessContext, client: ClientWithDocuments): void => {
  const eligibility = assessEligibility(client, business.requiredDocTypes, today)
  if (!eligibility.isEligible) {
    const causes = [
      ...(eligibility.isOnboardingApproved ? [] : [`onboarding is ${client.onboarding}`]),
      ...eligibility.missingDocuments.map(({ type, state }) => `document ${type} is ${state}`),
    ]
    throw new ApiError('client_not_eligible', `clientId ${client.id} may not book: ${causes.join(', ')}`, {
      eligibility,
    })
  }
}

/** Locks and returns the client, or throws `client_not_eligible`. */
export const lockEligibleClient = async (context: BusinessContext, clientId: string): Promise<ClientWithDocuments> => {
  const client = await lockClient(context, clientId)
  assertClientEligible(context, client)
  return client
}
