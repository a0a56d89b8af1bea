import { ITEM_STATUSES, LIMITS, MAX_BUFFER_DAY_COUNT } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import {
  amountSchema,
  createClearableSchema,
  createImageKeysSchema,
  createTextSchema,
  nameSchema,
  notesSchema,
  quantitySchema,
} from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, listQuerySchema } from '../lists'
import { readingSchema } from './inspections'
import { itemRatesShape, optionalAmountSchema, taxRateIdSchema, usageTermsShape } from './prices'

const MAX_ATTRIBUTE_COUNT = 50

export const itemSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  category: z.string(),
  /** The business's own reference; unique among its items, ignoring case. */
  code: z.string().nullable(),
  description: z.string(),
  ...itemRatesShape,
  /** Null selects the business's default rate. */
  taxRateId: z.string().nullable(),
  deposit: z.number(),
  ...usageTermsShape,
  status: z.enum(ITEM_STATUSES),
  attrs: z.record(z.string(), z.string()),
  stockQuantity: z.number(),
  bufferDays: z.number(),
  imageKeys: z.array(z.string()),
  archivedAt: z.number().nullable(),
})

export type Item = z.output<typeof itemSchema>

export const categorySchema = createTextSchema(1, 100)

export const itemInputSchema = z.object({
  name: nameSchema,
  category: categorySchema,
  code: createClearableSchema(createTextSchema(1, 60)),
  description: notesSchema.optional(),
  dailyRate: amountSchema,
  weeklyRate: optionalAmountSchema,
  monthlyRate: optionalAmountSchema,
  flatRate: optionalAmountSchema,
  taxRateId: taxRateIdSchema,
  deposit: amountSchema.optional(),
  dailyAllowance: readingSchema.nullish(),
  usagePrice: optionalAmountSchema,
  status: z.enum(ITEM_STATUSES).optional(),
  /** An update merges these into the stored attributes; an empty value removes its key. */
  attrs: z
    .record(createTextSchema(1, 60), createTextSchema(0, 500))
    .refine(
      (attrs) => Object.keys(attrs).length <= MAX_ATTRIBUTE_COUNT,
      describeIssue('too_many', `attrs must have at most ${MAX_ATTRIBUTE_COUNT} keys`, { limit: MAX_ATTRIBUTE_COUNT }),
    )
    .optional(),
  stockQuantity: quantitySchema.optional(),
  bufferDays: z.int().min(0).max(MAX_BUFFER_DAY_COUNT).optional(),
  imageKeys: createImageKeysSchema(0, LIMITS.itemImageCount).optional(),
})

export const itemQuerySchema = listQuerySchema.extend({
  category: categorySchema.optional(),
  status: createFilterSchema(ITEM_STATUSES),
  sort: createSortSchema(['name', 'category', 'dailyRate'], 'name'),
})

const itemCategorySchema = z.object({ name: z.string(), itemCount: z.number() })

const COLLECTION = `${BUSINESS_PATH}/items` as const
const RECORD = `${COLLECTION}/:itemId` as const
const response = itemSchema

export const itemEndpoints = {
  /** A client's list omits retired items. */
  listItems: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: itemQuerySchema,
    response: createPageSchema(itemSchema),
  },
  createItem: { method: 'post', path: COLLECTION, access: MANAGERS, body: itemInputSchema, response, status: 201 },
  getItem: { method: 'get', path: RECORD, access: MEMBERS, response },
  updateItem: { method: 'patch', path: RECORD, access: MANAGERS, body: itemInputSchema.partial(), response },
  deleteItem: { method: 'delete', path: RECORD, access: MANAGERS },
  listCategories: {
    method: 'get',
    path: `${BUSINESS_PATH}/categories`,
    access: MEMBERS,
    query: listQuerySchema,
    response: createPageSchema(itemCategorySchema),
  },
} as const satisfies EndpointGroup
