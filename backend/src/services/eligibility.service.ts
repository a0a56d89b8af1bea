import { ApiError, type Eligibility } from '@rentlark/contract'
import { assessEligibility, type DocumentSummary } from '@rentlark/domain'
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { defineStatement } from '../db/database'
import { requireRow } from '../errors'
import { documents } from '../models/documents.model'
import { memberships, type MembershipRow } from '../models/memberships.model'

export interface ClientWithDocuments extends Pick<MembershipRow, 'id' | 'name' | 'email' | 'phone' | 'onboarding'> {
  documents: DocumentSummary[]
}

/** A select field with the documents of `clientId` that `assessEligibility` and `listDocumentWarnings` read. */
export const selectClientDocuments = (clientId: SQLWrapper): SQL<DocumentSummary[]> => {
  const subquery = sql`
    select json_agg(json_build_object('type', ${documents.type}, 'status', ${documents.status}, 'expiry', ${documents.expiry}))
    from ${documents}
    where ${documents.clientId} = ${clientId} and ${documents.status} <> 'rejected'`
  // In a select from one table, Drizzle drops the table names from a field's columns, except in a nested fragment.
  return sql`coalesce((${subquery}), '[]')`
}

const selectClient = defineStatement((db) =>
  db
    .select({
      id: memberships.id,
      name: memberships.name,
      email: memberships.email,
      phone: memberships.phone,
      onboarding: memberships.onboarding,
      documents: selectClientDocuments(memberships.id),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, sql.placeholder('clientId')),
        eq(memberships.businessId, sql.placeholder('businessId')),
        eq(memberships.role, 'client'),
        isNull(memberships.archivedAt),
      ),
    )
    .prepare('select_client_with_documents'),
)

/** Throws 404 unless `clientId` is a current client of the business whom the caller may read. */
export const loadClientWithDocuments = async (
  { db, business, membership }: BusinessContext,
  clientId: string,
): Promise<ClientWithDocuments> => {
  const isOtherClient = membership?.role === 'client' && membership.id !== clientId
  const rows = isOtherClient ? [] : await selectClient(db).execute({ clientId, businessId: business.id })
  return requireRow(rows, `clientId ${clientId}`)
}

export const loadEligibility = async (context: BusinessContext, clientId: string): Promise<Eligibility> =>
  assessEligibility(await loadClientWithDocuments(context, clientId), context.business.requiredDocTypes, context.today)

/** Returns the client, or throws `client_not_eligible` with what is missing. */
export const assertClientEligible = async (
  context: BusinessContext,
  clientId: string,
): Promise<ClientWithDocuments> => {
  const client = await loadClientWithDocuments(context, clientId)
  const eligibility = assessEligibility(client, context.business.requiredDocTypes, context.today)
  if (!eligibility.isEligible) {
    const causes = [
      ...(eligibility.isOnboardingApproved ? [] : [`onboarding is ${client.onboarding}`]),
      ...eligibility.missingDocuments.map(({ type, state }) => `document ${type} is ${state}`),
    ]
    throw new ApiError('client_not_eligible', `clientId ${clientId} may not book: ${causes.join(', ')}`, {
      eligibility,
    })
  }
  return client
}
