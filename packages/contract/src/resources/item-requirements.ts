import { LIMITS, REQUIREMENT_KINDS, REQUIREMENT_STATES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createClearableSchema, createTextSchema, dateSchema, idSchema } from '../fields'
import { createFilterSchema, createPageSchema, listQuerySchema } from '../lists'

const MAX_INTERVAL_MONTHS = 240

/** A certificate that an item must hold, or a service that it needs at intervals. */
export const itemRequirementSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemName: z.string(),
  itemIdentifier: z.string().nullable(),
  kind: z.enum(REQUIREMENT_KINDS),
  /** `insurance`, `registration`, `safety_test`, `service`, or the business's own name. */
  type: z.string(),
  reference: z.string(),
  /** The last day on which the requirement is met. */
  dueDate: z.string().nullable(),
  dueReading: z.number().nullable(),
  intervalMonths: z.number().nullable(),
  intervalUsage: z.number().nullable(),
  lastServiceDate: z.string().nullable(),
  lastServiceReading: z.number().nullable(),
  /** The item's meter value. */
  currentReading: z.number().nullable(),
  state: z.enum(REQUIREMENT_STATES),
})

export type ItemRequirement = z.output<typeof itemRequirementSchema>

const readingSchema = z.number().min(0).max(LIMITS.reading)

const fieldsSchema = z.object({
  type: createTextSchema(1, 80),
  reference: createTextSchema(0, 200).optional(),
  /** A certificate needs one. For a service, the default is `intervalMonths` from today. */
  dueDate: createClearableSchema(dateSchema),
  /** The default is `intervalUsage` above the item's meter value. */
  dueReading: readingSchema.nullish(),
  /** A service needs at least one of the intervals, and is due when the first has passed. */
  intervalMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullish(),
  intervalUsage: readingSchema.min(1).nullish(),
})

export const itemRequirementInputSchema = fieldsSchema.extend({ itemId: idSchema, kind: z.enum(REQUIREMENT_KINDS) })

export const certificateRenewalSchema = fieldsSchema.pick({ reference: true }).extend({ dueDate: dateSchema })

/** The defaults are today and the item's meter value. */
export const serviceRecordSchema = z.object({ date: dateSchema.optional(), reading: readingSchema.optional() })

const requirementQuerySchema = listQuerySchema.extend({
  itemId: idSchema.optional(),
  kind: createFilterSchema(REQUIREMENT_KINDS),
  state: createFilterSchema(REQUIREMENT_STATES),
})

const COLLECTION = `${BUSINESS_PATH}/item-requirements` as const
const RECORD = `${COLLECTION}/:requirementId` as const
const access = MANAGERS
const response = itemRequirementSchema

export const itemRequirementEndpoints = {
  /** The most urgent come first. Without `itemId`, those of retired items are omitted. */
  listItemRequirements: {
    method: 'get',
    path: COLLECTION,
    access,
    query: requirementQuerySchema,
    response: createPageSchema(response),
  },
  createItemRequirement: {
    method: 'post',
    path: COLLECTION,
    access,
    body: itemRequirementInputSchema,
    response,
    status: 201,
  },
  /** A new `dueDate` renews a certificate. */
  updateItemRequirement: { method: 'patch', path: RECORD, access, body: fieldsSchema.partial(), response },
  deleteItemRequirement: { method: 'delete', path: RECORD, access },
  /** Records that a service was done, and schedules the next. */
  recordItemService: { method: 'post', path: `${RECORD}/record-service`, access, body: serviceRecordSchema, response },
} as const satisfies EndpointGroup
