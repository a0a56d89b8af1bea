import * as z from 'zod'
import type { EndpointGroup } from '../endpoint'

export const serverInfoSchema = z.object({
  /** The account provider's display name, or null if none is configured. */
  providerName: z.string().nullable(),
  /** Whether the request carried the web app's HttpOnly session cookie. */
  hasSessionCookie: z.boolean(),
})

export const systemEndpoints = {
  getHealth: { method: 'get', path: '/health', access: 'public', response: z.object({ status: z.literal('ok') }) },
  getServerInfo: { method: 'get', path: '/server-info', access: 'public', response: serverInfoSchema },
  getOpenApiDocument: { method: 'get', path: '/openapi.json', access: 'public', response: z.unknown() },
} as const satisfies EndpointGroup
