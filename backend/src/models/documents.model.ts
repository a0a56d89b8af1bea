import type { DocumentStatus } from '@rentlark/domain'
import { sql, type SQL } from 'drizzle-orm'
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { buildSearchText, createSearchIndexes, idColumn, instant } from './columns'
import { memberships } from './memberships.model'

/** The `searchText` of a document of `type`, in which `driving_licence` is also "driving licence". */
export const buildTypeSearchText = (type: string): SQL =>
  sql`normalize_search_text(${type} || chr(31) || replace(${type}, '_', ' '))`

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    clientId: uuid().notNull(),
    type: text().notNull(),
    /** Equals `getDocumentTypeKey(type)`. */
    typeKey: text()
      .notNull()
      .generatedAlwaysAs(
        sql`translate(lower(normalize(type, NFKC) COLLATE natural_order), ' _-' || chr(9) || chr(10) || chr(13), '')`,
      ),
    expiry: date(),
    imageKeys: uuid().array().notNull(),
    status: text().$type<DocumentStatus>().notNull().default('pending'),
    reason: text(),
    createdAt: instant().notNull(),
    reviewedAt: instant(),
    /** When the expiry reminder was enqueued. */
    remindedAt: instant(),
    /** Set some time after a renewal is approved. It only keeps years of old documents out of the expiry index. */
    isRenewed: boolean().notNull().default(false),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('type', "replace(type, '_', ' ')")),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.clientId, table.typeKey, table.status, table.expiry),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.businessId, table.status, table.createdAt, table.id),
    index()
      .on(table.businessId, table.expiry, table.id)
      .where(sql`status = 'approved' and not is_renewed`),
    index()
      .on(table.businessId, table.typeKey, table.clientId)
      .where(sql`status = 'approved'`),
    ...createSearchIndexes(table),
  ],
)

export type DocumentRow = typeof documents.$inferSelect
