import { DOCUMENT_STATUSES, findDocumentType, LIMITS, STANDARD_DOCUMENT_TYPES } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import {
  createClearableSchema,
  createImageKeysSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  reasonBodySchema,
} from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, listQuerySchema } from '../lists'

/** One of `STANDARD_DOCUMENT_TYPES`, or text that the business entered. */
export const documentTypeSchema = createTextSchema(1, 80)

/** Returns the translated name of a standard type, however it was spelled, and any other type as it was entered. */
export const getDocumentTypeName = (t: Translate, type: string): string => {
  const standardType = findDocumentType(STANDARD_DOCUMENT_TYPES, type)
  return standardType ? t(`documents.types.${standardType}`) : type
}

export const documentSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  type: z.string(),
  expiry: z.string().nullable(),
  imageKeys: z.array(z.string()),
  status: z.enum(DOCUMENT_STATUSES),
  reason: z.string().nullable(),
  createdAt: z.number(),
  reviewedAt: z.number().nullable(),
})

export type ClientDocument = z.output<typeof documentSchema>

export const documentInputSchema = z.object({
  clientId: idSchema,
  type: documentTypeSchema,
  expiry: createClearableSchema(dateSchema),
  imageKeys: createImageKeysSchema(0, LIMITS.documentImageCount),
  /** A manager who has checked the original approves the document at once, and need not keep an image of it. */
  approve: z.boolean().optional(),
})

const reviewImageCheck = z.refine<z.output<typeof documentInputSchema>>(
  ({ approve, imageKeys }) => approve || imageKeys.length > 0,
  describeIssue('too_few', 'imageKeys must not be empty unless approve is true', { path: 'imageKeys', limit: 1 }),
)

const documentQuerySchema = listQuerySchema.extend({
  clientId: idSchema.optional(),
  type: documentTypeSchema.optional(),
  status: createFilterSchema(DOCUMENT_STATUSES),
  sort: createSortSchema(['createdAt'], '-createdAt'),
})

const COLLECTION = `${BUSINESS_PATH}/documents` as const
const RECORD = `${COLLECTION}/:documentId` as const
const response = documentSchema

export const documentEndpoints = {
  listDocuments: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
  },
  createDocument: {
    method: 'post',
    path: COLLECTION,
    access: MEMBERS,
    body: documentInputSchema.check(reviewImageCheck),
    response,
    status: 201,
  },
  getDocument: { method: 'get', path: RECORD, access: MEMBERS, response },
  /** `expiry` corrects the date that the client typed. */
  approveDocument: {
    method: 'post',
    path: `${RECORD}/approve`,
    access: MANAGERS,
    body: documentInputSchema.pick({ expiry: true }),
    response,
  },
  rejectDocument: { method: 'post', path: `${RECORD}/reject`, access: MANAGERS, body: reasonBodySchema, response },
} as const satisfies EndpointGroup
