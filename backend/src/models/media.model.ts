import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { idColumn, instant } from './columns'
import { memberships } from './memberships.model'

/** One uploaded image. Its `id` is the media key. */
export const media = pgTable(
  'media',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    uploaderId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.uploaderId, memberships),
    index().on(table.uploaderId),
  ],
)

/** Mirrors the `imageKeys` of each record, so that one lookup by key authorizes a read. */
export const mediaAttachments = pgTable(
  'media_attachments',
  {
    mediaId: uuid().notNull(),
    businessId: uuid().notNull(),
    recordType: text().$type<'business' | 'document' | 'incident' | 'inspection' | 'item'>().notNull(),
    recordId: uuid().notNull(),
    /** The client whose record it is; null for an item or a logo. */
    clientId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.recordId] }),
    referenceInBusiness(table.businessId, table.mediaId, media),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.recordId),
  ],
)
