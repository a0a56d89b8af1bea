import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { createClearableSchema, createTextSchema, dateOrderCheck, dateSchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'
import { categorySchema } from './items'
import { createPercentSchema, seasonTermsSchema } from './prices'
import { taxRateSchema } from './tax-rates'

/** A season with no category applies to every item. */
const seasonRuleSchema = seasonTermsSchema.extend({ id: z.string(), category: z.string().nullable() })

export const seasonSchema = seasonRuleSchema.extend({ businessId: z.string() })

export type Season = z.output<typeof seasonSchema>

const seasonFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  start: dateSchema,
  end: dateSchema,
  percent: createPercentSchema(-100, 1000),
  category: createClearableSchema(categorySchema),
})

export const seasonInputSchema = seasonFieldsSchema.check(dateOrderCheck)

const COLLECTION = `${BUSINESS_PATH}/seasons` as const
const RECORD = `${COLLECTION}/:seasonId` as const
const response = seasonSchema

export const seasonEndpoints = {
  /** Latest first. */
  listSeasons: {
    method: 'get',
    path: COLLECTION,
    access: MANAGERS,
    query: listQuerySchema,
    response: createPageSchema(seasonSchema),
  },
  createSeason: { method: 'post', path: COLLECTION, access: MANAGERS, body: seasonInputSchema, response, status: 201 },
  updateSeason: {
    method: 'patch',
    path: RECORD,
    access: MANAGERS,
    body: seasonFieldsSchema.partial().check(dateOrderCheck),
    response,
  },
  deleteSeason: { method: 'delete', path: RECORD, access: MANAGERS },
  /** What turns the catalogue's rates into prices: the tax rates, and the seasons that have not ended. */
  getPricingRules: {
    method: 'get',
    path: `${BUSINESS_PATH}/pricing-rules`,
    access: MEMBERS,
    response: z.object({
      taxRates: z.array(taxRateSchema.omit({ businessId: true })),
      defaultTaxRateId: z.string().nullable(),
      seasons: z.array(seasonRuleSchema),
    }),
  },
} as const satisfies EndpointGroup
