import type { ComplianceRow, EndpointOutput, Page } from '@rentlark/contract'
import {
  addDays,
  EXPIRY_WARNING_DAY_COUNT,
  findDocumentType,
  getDocumentTypeKey,
  listDistinctDocumentTypes,
  type ComplianceState,
} from '@rentlark/domain'
import { eq, gte, isNull, lt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchFilter, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { DOCUMENT_TYPE_SEARCH_TEXT, documents } from '../models/documents.model'
import { memberships } from '../models/memberships.model'
import { matchDocumentSearch, matchDocumentType, matchLatestApprovedDocuments } from './documents.service'

// These queries restate `listComplianceIssues`, so that PostgreSQL can page them. A property test keeps the two equal.

type ComplianceQuery = EndpointOutput<'listCompliance', 'query'>

const EMPTY_PAGE: Page<ComplianceRow> = { data: [], nextCursor: null, totalCount: 0 }

const pendingDocuments = alias(documents, 'pending_documents')

const selectPendingDocumentId = (typeKey: SQLWrapper): SQL<string | null> => sql`(
  select ${pendingDocuments.id} from ${documents} ${pendingDocuments}
  where ${pendingDocuments.clientId} = ${memberships.id}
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
      pendingDocumentId: selectPendingDocumentId(documents.typeKey),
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
      matchDocumentSearch(context, query.search),
    ],
    order: { keys: [documents.expiry, documents.id], isDescending: false },
  })
  const data = page.data.map((row) => ({
    ...row,
    documentType: findDocumentType(business.requiredDocTypes, row.documentType) ?? row.documentType,
  }))
  return { ...page, data }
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
  const requiredRows = requiredTypes.map((type) => sql`(${type}::text, ${getDocumentTypeKey(type)}::text)`)
  const requiredTable = sql`(values ${sql.join(requiredRows, sql`, `)}) required (type, type_key)`
  const matchingTypes = sql`select type from ${requiredTable} where ${matchSearch(DOCUMENT_TYPE_SEARCH_TEXT, query.search)}`
  const requiredType = sql<string>`required.type`
  const requiredTypeKey = sql`required.type_key`

  return fetchPage(context.db, query, {
    table: memberships,
    joins: [[requiredTable, sql`true`]],
    columns: {
      clientId: memberships.id,
      clientName: memberships.name,
      documentType: requiredType,
      state: sql<ComplianceState>`'missing'`,
      expiry: sql<null>`null`,
      pendingDocumentId: selectPendingDocumentId(requiredTypeKey),
    },
    where: [
      ...matchClients(context, query),
      sql`not exists (
        select from ${documents}
        where ${matchScope(context, documents)}
          and ${documents.clientId} = ${memberships.id}
          and ${documents.typeKey} = ${requiredTypeKey}
          and ${documents.status} = 'approved'
      )`,
      query.search
        ? or(matchSearch(memberships.searchText, query.search), sql`${requiredType} in (${matchingTypes})`)
        : undefined,
    ],
    order: { keys: [memberships.name, memberships.id, requiredType], isDescending: false },
  })
}
