import type { Role } from '@rentlark/domain'
import type * as z from 'zod'

export const API_PREFIX = '/api'
export const BUSINESS_PATH = '/businesses/:businessId'

export const MANAGERS = ['manager'] as const
export const CLIENTS = ['client'] as const
export const MEMBERS = ['manager', 'client'] as const

/** Scope `write` includes `read`. */
export const API_KEY_SCOPES = ['read', 'write'] as const
export type ApiKeyScope = (typeof API_KEY_SCOPES)[number]

/** One row of the endpoint table. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** Relative to `API_PREFIX`. Every `:parameter` is a UUID. */
  path: string
  /** Anyone, any signed-in user, or these roles in the business that `businessId` names in the path or the query. */
  access: 'public' | 'user' | readonly Role[]
  /** Overrides the default of `getRequiredApiKeyScope`. */
  apiKeyScope?: ApiKeyScope | 'none'
  query?: z.ZodType
  body?: z.ZodType
  /** The request is multipart, with one field named `file`. */
  upload?: { maxBytes: number }
  /** With neither `response` nor `download`, the status is 204. */
  response?: z.ZodType
  /** Replaces `response` for a client, to omit what only managers may read. */
  clientResponse?: z.ZodType
  /** A field of `response` that is never stored, and so is null when an idempotency key is repeated. */
  secretField?: string
  /** The media type of a response that is a file. */
  download?: string
  /** The success status; the default is 200. */
  status?: 201
  /** Marks a POST that changes nothing. */
  isReadOnly?: true
}

export const isMutation = (endpoint: Endpoint): boolean => endpoint.method !== 'get' && !endpoint.isReadOnly

/** Whether `endpoint` accepts an `Idempotency-Key` header. */
export const acceptsIdempotencyKey = (endpoint: Endpoint): boolean =>
  isMutation(endpoint) && typeof endpoint.access !== 'string'

/** Returns the scope that an API key needs for `endpoint`, or `none` if no key may use it. */
export const getRequiredApiKeyScope = (endpoint: Endpoint): ApiKeyScope | 'none' => {
  const isForManagers = typeof endpoint.access !== 'string' && endpoint.access.includes('manager')
  const defaultScope = isMutation(endpoint) ? 'write' : 'read'
  return endpoint.apiKeyScope ?? (isForManagers ? defaultScope : 'none')
}

export type EndpointGroup = Record<string, Endpoint>

/** The names of the `:parameters` of a path pattern. */
export type PathParamName<Path extends string> = Path extends `${string}:${infer Tail}`
  ? Tail extends `${infer Name}/${infer Rest}`
    ? Name | PathParamName<Rest>
    : Tail
  : never

/** Replaces each `:parameter` of `pattern` with its encoded value. */
export const buildPath = (pattern: string, params: Readonly<Record<string, unknown>>): string =>
  pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = params[name]
    if (typeof value !== 'string' || !value) {
      throw new TypeError(`parameter ${name} of path ${pattern} is missing`)
    }
    return encodeURIComponent(value)
  })
