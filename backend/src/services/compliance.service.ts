import type { ComplianceRow, EndpointOutput, Page } from '@rentlark/contract'
import {
  addDays,
  EXPIRY_WARNING_DAY_COUNT,
  findDocumentType,
  getDocumentTypeKey,
  listDistinctDocumentTypes,
  type ComplianceState,
} from '@rentlark/domain'
import { and, eq, gte, isNull, lt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchFilter, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { matchPhoneSearch } from '../db/search-spellings'
import { buildTypeSearchText, documents } from '../models/documents.model'
import { memberships } from '../models/memberships.model'
import { matchDocumentType, matchLatestApprovedDocuments, resolveDocumentSearch } from './documents.service'

// These queries restate `listComplianceIssues`, so that PostgreSQL can page them. A property test keeps the two equal.

type ComplianceQuery = EndpointOutput<'listCompliance', 'query'>

const EMPTY_PAGE: Page<ComplianceRow> = { data: [], nextCursor: null, totalCount: 0 }

const pendingDocuments = alias(documents, 'pending_documents')

const selectPendingDocumentId = (clientId: SQLWrapper, typeKey: SQLWrapper): SQL<string | null> => sql`(
  select ${pendingDocuments.id} from ${documents} ${pendingDocuments}
  where ${pendingDocuments.clientId} = ${clientId}
    and ${pendingDocuments.typeKey} = ${typeKey}
    and ${pendingDocuments.status} = 'pending'
  limit 1
)`

const matchClients = (context: BusinessContext, { clientId }: ComplianceQuery): (SQL | undefined)[] => [
  matchScope(context, memberships),
  eq(memberships.role, 'client'),
  isNull(memberships.archivedAt),
  matchFilter(memberships.id, clientId),
]

const includesState = (query: ComplianceQuery, state: ComplianceState): boolean => query.state?.includes(state) ?? true

/** Reads the expired and expiring documents that have no approved renewal, in order of expiry. */
export const fetchExpiryIssues = async (
  context: BusinessContext,
  query: ComplianceQuery,
): Promise<Page<ComplianceRow>> => {
  const { db, business, today } = context
  const page = await fetchPage(db, query, {
    table: documents,
    joins: [[memberships, eq(memberships.id, documents.clientId)]],
    columns: {
      clientId: documents.clientId,
      clientName: memberships.name,
      documentType: documents.type,
      state: sql<ComplianceState>`case when ${lt(documents.expiry, today)} then 'expired' else 'expiring' end`,
      expiry: documents.expiry,
      pendingDocumentId: selectPendingDocumentId(documents.clientId, documents.typeKey),
    },
    where: [
      matchScope(context, documents),
      ...matchClients(context, query),
      matchLatestApprovedDocuments(),
      includesState(query, 'expired') ? undefined : gte(documents.expiry, today),
      includesState(query, 'expiring')
        ? lte(documents.expiry, addDays(today, EXPIRY_WARNING_DAY_COUNT))
        : lt(documents.expiry, today),
      matchDocumentType(query.documentType),
      await resolveDocumentSearch(context, query.search),
    ],
    order: { keys: [documents.expiry, documents.id], isDescending: false },
  })
  const data = page.data.map((row) => ({
    ...row,
    documentType: findDocumentType(business.requiredDocTypes, row.documentType) ?? row.documentType,
  }))
  return { ...page, data }
}

/** Selects the clients who have no approved document of `type`. */
const selectClientsWithout = (context: BusinessContext, query: ComplianceQuery, type: string): SQL => {
  const approvedDocuments = sql`
    select from ${documents}
    where ${and(matchScope(context, documents), matchDocumentType(type), eq(documents.clientId, memberships.id))}
      and ${documents.status} = 'approved'`
  const condition = and(
    ...matchClients(context, query),
    // The planner evaluates the second condition, so the first can use its index.
    or(matchPhoneSearch(memberships.searchText, query.search), matchSearch(buildTypeSearchText(type), query.search)),
    sql`not exists (${approvedDocuments})`,
  )
  // Without OFFSET 0, PostgreSQL looks up one client after another in name order, which is slow when few are missing.
  return sql`(
    select ${memberships.id}, ${memberships.name}, ${type}::text as type, ${getDocumentTypeKey(type)}::text as type_key
    from ${memberships} where ${condition} offset 0
  )`
}

/** Reads the required types of which a client has no approved document, in order of client name. */
export const fetchMissingIssues = async (
  context: BusinessContext,
  query: ComplianceQuery,
): Promise<Page<ComplianceRow>> => {
  const requiredTypes = listDistinctDocumentTypes(context.business.requiredDocTypes).filter(
    (type) => query.documentType === undefined || findDocumentType([type], query.documentType),
  )
  if (requiredTypes.length === 0 || !includesState(query, 'missing')) {
    return EMPTY_PAGE
  }
  const selects = requiredTypes.map((type) => selectClientsWithout(context, query, type))
  const clientId = sql<string>`missing.id`
  const clientName = sql<string>`missing.name`
  const documentType = sql<string>`missing.type`

  return fetchPage(context.db, query, {
    table: sql`(${sql.join(selects, sql` union all `)}) missing`,
    columns: {
      clientId,
      clientName,
      documentType,
      state: sql<ComplianceState>`'missing'`,
      expiry: sql<null>`null`,
      pendingDocumentId: selectPendingDocumentId(clientId, sql`missing.type_key`),
    },
    where: [],
    order: { keys: [clientName, clientId, documentType], isDescending: false },
  })
}
