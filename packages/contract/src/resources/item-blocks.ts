import { ITEM_BLOCK_KINDS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, dateOrderCheck, dateSchema, idSchema, quantitySchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'

/** Units of an item that cannot be booked over `[start, end)`, or on `start` if `end` equals it. */
export const itemBlockSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemName: z.string(),
  kind: z.enum(ITEM_BLOCK_KINDS),
  start: z.string(),
  end: z.string(),
  qty: z.number(),
  note: z.string(),
})

export type ItemBlock = z.output<typeof itemBlockSchema>

const blockFieldsSchema = z.object({
  kind: z.enum(ITEM_BLOCK_KINDS),
  start: dateSchema,
  end: dateSchema,
  /** The default is 1. */
  qty: quantitySchema.optional(),
  note: createTextSchema(0, 500).optional(),
})

export const itemBlockInputSchema = blockFieldsSchema.extend({ itemId: idSchema }).check(dateOrderCheck)

const blockQuerySchema = listQuerySchema.extend({
  itemId: idSchema.optional(),
  /** Blocks that occupy `from` or a later day. */
  from: dateSchema.optional(),
})

const COLLECTION = `${BUSINESS_PATH}/item-blocks` as const
const RECORD = `${COLLECTION}/:blockId` as const
const response = itemBlockSchema

export const itemBlockEndpoints = {
  /** In order of `start`. `search` matches the item and the note. */
  listItemBlocks: {
    method: 'get',
    path: COLLECTION,
    access: MANAGERS,
    query: blockQuerySchema,
    response: createPageSchema(itemBlockSchema),
  },
  createItemBlock: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: itemBlockInputSchema,
    response,
    status: 201,
  },
  getItemBlock: { method: 'get', path: RECORD, access: MANAGERS, response },
  /** An `end` of today ends a block early. */
  updateItemBlock: {
    method: 'patch',
    path: RECORD,
    access: MANAGERS,
    body: blockFieldsSchema.partial().check(dateOrderCheck),
    response,
  },
  deleteItemBlock: { method: 'delete', path: RECORD, access: MANAGERS },
} as const satisfies EndpointGroup
