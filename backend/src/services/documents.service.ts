import { getDocumentTypeKey } from '@rentlark/domain'
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext, Context } from '../context'
import { matchScope, matchSearch } from '../db/conditions'
import { hasRow } from '../db/rows'
import { matchPhoneSearch } from '../db/search-spellings'
import { documents } from '../models/documents.model'
import { memberships } from '../models/memberships.model'

const renewals = alias(documents, 'renewals')

const IS_APPROVED_AND_UNMARKED = sql`${documents.status} = 'approved' and not ${documents.isRenewed}`

const HAS_APPROVED_RENEWAL = sql`exists (
  select from ${documents} ${renewals}
  where ${renewals.clientId} = ${documents.clientId}
    and ${renewals.typeKey} = ${documents.typeKey}
    and ${renewals.status} = 'approved'
    and (coalesce(${renewals.expiry}, 'infinity'), ${renewals.id}) > (coalesce(${documents.expiry}, 'infinity'), ${documents.id})
)`

/** Matches, per client and type, the approved document that is valid longest, as `findLatestApprovedDocument` does. */
export const matchLatestApprovedDocuments = (): SQL => sql`${IS_APPROVED_AND_UNMARKED} and not ${HAS_APPROVED_RENEWAL}`

/** Sets `isRenewed` in every business. */
export const markRenewedDocuments = async ({ db }: Context): Promise<void> => {
  await db.update(documents).set({ isRenewed: true }).where(and(IS_APPROVED_AND_UNMARKED, HAS_APPROVED_RENEWAL))
}

export const matchDocumentType = (type: string | undefined): SQL | undefined =>
  type === undefined ? undefined : eq(documents.typeKey, getDocumentTypeKey(type))

/**
 * Returns the condition for documents whose type or client matches `search`. No index serves an OR across the two
 * tables, so the condition names the type only if some document's type matches.
 */
export const resolveDocumentSearch = async (
  context: BusinessContext,
  search: string | undefined,
): Promise<SQL | undefined> => {
  if (!search) {
    return undefined
  }
  const clientIds = context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(matchScope(context, memberships), matchPhoneSearch(memberships.searchText, search)))
  const typeCondition = matchSearch(documents.searchText, search)
  const hasTypeMatch = await hasRow(context.db, documents, and(matchScope(context, documents), typeCondition))
  return or(typeCondition?.if(hasTypeMatch), inArray(documents.clientId, clientIds))
}
