import { getDocumentTypeKey } from '@rentlark/domain'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchScope, matchSearch } from '../db/conditions'
import { documents } from '../models/documents.model'
import { memberships } from '../models/memberships.model'

const renewals = alias(documents, 'renewals')

/** Matches, per client and type, the approved document that is valid longest, as `findLatestApprovedDocument` does. */
export const matchLatestApprovedDocuments = (): SQL => sql`
  ${documents.status} = 'approved' and not exists (
    select from ${documents} ${renewals}
    where ${renewals.clientId} = ${documents.clientId}
      and ${renewals.typeKey} = ${documents.typeKey}
      and ${renewals.status} = 'approved'
      and (coalesce(${renewals.expiry}, 'infinity'), ${renewals.id}) > (coalesce(${documents.expiry}, 'infinity'), ${documents.id})
  )`

export const matchDocumentType = (type: string | undefined): SQL | undefined =>
  type === undefined ? undefined : eq(documents.typeKey, getDocumentTypeKey(type))

/** Matches the documents whose type or client matches `search`. */
export const matchDocumentSearch = (context: BusinessContext, search: string | undefined): SQL | undefined => {
  if (!search) {
    return undefined
  }
  const clientIds = context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(matchScope(context, memberships), matchSearch(memberships.searchText, search)))
  // Unlike a join or IN, an array lets both sides of the OR use an index of documents.
  return or(matchSearch(documents.searchText, search), sql`${documents.clientId} = any(array${clientIds})`)
}
