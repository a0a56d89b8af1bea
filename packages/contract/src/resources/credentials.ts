import * as z from 'zod'
import { API_KEY_SCOPES, BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, idSchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'

// API keys and calendar feeds: secrets with which another program acts for a manager.

const credentialSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  creatorName: z.string(),
  createdAt: z.number(),
  /** Accurate to a minute. */
  lastUsedAt: z.number().nullable(),
})

export type Credential = z.output<typeof credentialSchema>

export const apiKeySchema = credentialSchema.extend({
  scope: z.enum(API_KEY_SCOPES),
  /** The last 4 characters of the secret. */
  secretSuffix: z.string(),
})

export const calendarFeedSchema = credentialSchema.extend({
  /** Null for a feed of the whole business. */
  itemId: z.string().nullable(),
  itemName: z.string().nullable(),
})

const name = createTextSchema(1, 80)

export const apiKeyInputSchema = z.object({ name, scope: z.enum(API_KEY_SCOPES) })

export const calendarFeedInputSchema = z.object({ name, itemId: idSchema.nullish() })

const KEYS = `${BUSINESS_PATH}/api-keys` as const
const FEEDS = `${BUSINESS_PATH}/calendar-feeds` as const
const signedInManagers = { access: MANAGERS, apiKeyScope: 'none' } as const

export const credentialEndpoints = {
  listApiKeys: {
    method: 'get',
    path: KEYS,
    ...signedInManagers,
    query: listQuerySchema,
    response: createPageSchema(apiKeySchema),
  },
  createApiKey: {
    method: 'post',
    path: KEYS,
    ...signedInManagers,
    body: apiKeyInputSchema,
    response: apiKeySchema.extend({ secret: z.string().nullable() }),
    secretField: 'secret',
    status: 201,
  },
  revokeApiKey: { method: 'delete', path: `${KEYS}/:apiKeyId`, ...signedInManagers },
  listCalendarFeeds: {
    method: 'get',
    path: FEEDS,
    ...signedInManagers,
    query: listQuerySchema,
    response: createPageSchema(calendarFeedSchema),
  },
  createCalendarFeed: {
    method: 'post',
    path: FEEDS,
    ...signedInManagers,
    body: calendarFeedInputSchema,
    response: calendarFeedSchema.extend({ url: z.string().nullable() }),
    secretField: 'url',
    status: 201,
  },
  revokeCalendarFeed: { method: 'delete', path: `${FEEDS}/:feedId`, ...signedInManagers },
  /** `feedToken` is the feed's secret. */
  getCalendar: {
    method: 'get',
    path: '/calendars/:feedToken/bookings.ics',
    access: 'public',
    download: 'text/calendar',
  },
} as const satisfies EndpointGroup
