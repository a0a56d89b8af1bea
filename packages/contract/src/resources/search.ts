import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createTextSchema } from '../fields'
import { MAX_SEARCH_LENGTH } from '../lists'
import { bookingSchema } from './bookings'
import { invoiceSchema } from './invoices'
import { itemSchema } from './items'
import { membershipSchema } from './memberships'

export interface SearchGroup<Row> {
  /** The best matches, exact ones first. */
  data: Row[]
  hasExactMatch: boolean
  /** Whether the resource's list has further rows for the same `search`. */
  hasMore: boolean
}

const createGroupSchema = <Row>(rowSchema: z.ZodType<Row, Row>): z.ZodType<SearchGroup<Row>, SearchGroup<Row>> =>
  z.object({ data: z.array(rowSchema), hasExactMatch: z.boolean(), hasMore: z.boolean() })

const searchResultsSchema = z.object({
  clients: createGroupSchema(membershipSchema.pick({ id: true, name: true, email: true, phone: true })),
  items: createGroupSchema(itemSchema),
  bookings: createGroupSchema(bookingSchema),
  /** A credit note is found by its exact number. */
  invoices: createGroupSchema(invoiceSchema),
})

export type SearchResults = z.output<typeof searchResultsSchema>

export const searchEndpoints = {
  searchRecords: {
    method: 'get',
    path: `${BUSINESS_PATH}/search`,
    access: MANAGERS,
    query: z.object({ search: createTextSchema(1, MAX_SEARCH_LENGTH) }),
    response: searchResultsSchema,
  },
} as const satisfies EndpointGroup
