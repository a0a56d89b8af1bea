import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createTextSchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'
import { createPercentSchema } from './prices'

export const taxRateSchema = z.object({ id: z.string(), businessId: z.string(), name: z.string(), percent: z.number() })

export type TaxRate = z.output<typeof taxRateSchema>

export const taxRateInputSchema = z.object({ name: createTextSchema(1, 60), percent: createPercentSchema(0, 100) })

const COLLECTION = `${BUSINESS_PATH}/tax-rates` as const
const RECORD = `${COLLECTION}/:taxRateId` as const
const response = taxRateSchema

export const taxRateEndpoints = {
  listTaxRates: {
    method: 'get',
    path: COLLECTION,
    access: MANAGERS,
    query: listQuerySchema,
    response: createPageSchema(taxRateSchema),
  },
  createTaxRate: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: taxRateInputSchema,
    response,
    status: 201,
  },
  /** Existing bookings keep the name and the percentage that they stored. */
  updateTaxRate: { method: 'patch', path: RECORD, access: MANAGERS, body: taxRateInputSchema.partial(), response },
  /** Archives the rate. Its items and services fall back to the default rate. */
  deleteTaxRate: { method: 'delete', path: RECORD, access: MANAGERS },
} as const satisfies EndpointGroup
