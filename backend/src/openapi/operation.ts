import {
  acceptsIdempotencyKey,
  BUSINESS_PATH,
  getRequiredApiKeyScope,
  idSchema,
  isMutation,
  type Endpoint,
  type EndpointName,
} from '@rentlark/contract'
import * as z from 'zod'
import type { ZodOpenApiOperationObject, ZodOpenApiRequestBodyObject, ZodOpenApiResponsesObject } from 'zod-openapi'
import { ENDPOINT_DESCRIPTIONS } from './descriptions'

export const PATH_PARAMETER = /:(\w+)/g

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const

/** "listApiKeys" gives "List API keys", and "tax-rates" gives "Tax rates". */
const formatTitle = (identifier: string): string =>
  identifier
    .replace(/-|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\b(api|csv|pdf|qr)\b|^./g, (text) => text.toUpperCase())
    .replace('open API', 'OpenAPI')

/** The tag is the path's first segment after the business. */
export const getTag = ({ path }: Endpoint): string => {
  const segment = path.replace(BUSINESS_PATH, '').split('/')[1] ?? 'businesses'
  const aliases: Record<string, string> = {
    auth: 'account',
    me: 'account',
    calendars: 'calendar-feeds',
    health: 'system',
    'openapi.json': 'system',
    'server-info': 'system',
  }
  return formatTitle(aliases[segment] ?? segment)
}

const describeAccess = (endpoint: Endpoint): string => {
  const { access, clientResponse } = endpoint
  if (access === 'public') {
    return 'Needs no authentication.'
  }
  const scope = getRequiredApiKeyScope(endpoint)
  return [
    access === 'user' ? 'For any signed-in user.' : `Roles: ${access.join(', ')}.`,
    scope === 'none' ? 'API keys are refused.' : `API key scope: ${scope}.`,
    ...(clientResponse && access.includes('client') ? ["A client's response omits the fields for managers."] : []),
  ].join(' ')
}

const listSecurityRequirements = (endpoint: Endpoint): Record<string, string[]>[] => {
  const scope = getRequiredApiKeyScope(endpoint)
  const apiKeyRequirements = scope === 'none' ? [] : [{ apiKey: [scope] }]
  return endpoint.access === 'public' ? [] : [...apiKeyRequirements, { sessionToken: [] }]
}

const describeRequestBody = ({ body, upload }: Endpoint): ZodOpenApiRequestBodyObject | undefined =>
  upload
    ? {
        required: true,
        description: `A file of at most ${upload.maxBytes} bytes.`,
        content: {
          'multipart/form-data': {
            schema: { type: 'object', properties: { file: BINARY_SCHEMA }, required: ['file'] },
          },
        },
      }
    : body && { required: !body.safeParse({}).success, content: { 'application/json': { schema: body } } }

const describeSuccess = ({ response, download, status }: Endpoint): ZodOpenApiResponsesObject => {
  if (download) {
    return { 200: { description: 'The file', content: { [download]: { schema: BINARY_SCHEMA } } } }
  }
  return response
    ? {
        [status ?? 200]: {
          description: status ? 'Created' : 'OK',
          content: { 'application/json': { schema: response } },
        },
      }
    : { 204: { description: 'No content' } }
}

/** Any other status, such as 429 or 503, falls under the operation's default response. */
const listErrorStatuses = (endpoint: Endpoint): number[] => {
  const { access, path, query, body, upload } = endpoint
  return [
    (body ?? upload) && [400, 413, 415],
    access !== 'public' && [401, 403],
    (typeof access !== 'string' || path.includes(':')) && [404],
    access !== 'public' && isMutation(endpoint) && [409],
    (query ?? body ?? upload ?? acceptsIdempotencyKey(endpoint)) && [422],
  ].flatMap((statuses) => statuses || [])
}

export const describeOperation = (name: EndpointName, endpoint: Endpoint): ZodOpenApiOperationObject => ({
  operationId: name,
  summary: formatTitle(name),
  description: [ENDPOINT_DESCRIPTIONS[name], describeAccess(endpoint)].filter(Boolean).join('\n\n'),
  tags: [getTag(endpoint)],
  security: listSecurityRequirements(endpoint),
  parameters: acceptsIdempotencyKey(endpoint) ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : [],
  requestParams: {
    path: z.object(
      Object.fromEntries([...endpoint.path.matchAll(PATH_PARAMETER)].map(([, parameter]) => [parameter, idSchema])),
    ),
    ...(endpoint.query && { query: endpoint.query as z.ZodObject }),
  },
  requestBody: describeRequestBody(endpoint),
  responses: {
    ...describeSuccess(endpoint),
    ...Object.fromEntries(
      listErrorStatuses(endpoint).map((status) => [status, { $ref: `#/components/responses/Error${status}` }]),
    ),
    default: { $ref: '#/components/responses/Error' },
  },
})
