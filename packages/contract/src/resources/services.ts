import { SERVICE_UNITS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { amountSchema, nameSchema } from '../fields'
import { createPageSchema, createSortSchema, listQuerySchema } from '../lists'
import { taxRateIdSchema } from './prices'

export const serviceSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  price: z.number(),
  per: z.enum(SERVICE_UNITS),
  /** Null selects the business's default rate. */
  taxRateId: z.string().nullable(),
  archivedAt: z.number().nullable(),
})

export type ServiceOption = z.output<typeof serviceSchema>

export const serviceInputSchema = z.object({
  name: nameSchema,
  price: amountSchema,
  per: z.enum(SERVICE_UNITS),
  taxRateId: taxRateIdSchema,
})

const serviceQuerySchema = listQuerySchema.extend({
  per: z.enum(SERVICE_UNITS).optional(),
  sort: createSortSchema(['name', 'price'], 'name'),
})

const COLLECTION = `${BUSINESS_PATH}/services` as const
const RECORD = `${COLLECTION}/:serviceId` as const
const response = serviceSchema

export const serviceEndpoints = {
  listServices: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: serviceQuerySchema,
    response: createPageSchema(serviceSchema),
  },
  createService: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: serviceInputSchema,
    response,
    status: 201,
  },
  getService: { method: 'get', path: RECORD, access: MEMBERS, response },
  updateService: { method: 'patch', path: RECORD, access: MANAGERS, body: serviceInputSchema.partial(), response },
  deleteService: { method: 'delete', path: RECORD, access: MANAGERS },
} as const satisfies EndpointGroup
