import * as contract from '@rentlark/contract'
import * as z from 'zod'
import { createDocument, type ZodOpenApiPathsObject, type ZodOpenApiResponseObject } from 'zod-openapi'
import { IDEMPOTENCY_HEADER, MAX_KEY_LENGTH } from '../middlewares/idempotency'
import { describeOperation, getTag, PATH_PARAMETER } from './operation'

const { API_PREFIX, ENDPOINTS, ERROR_REASONS, ERROR_STATUSES, FIELD_ISSUE_CODES } = contract

const ENDPOINT_ENTRIES = Object.entries(ENDPOINTS) as [contract.EndpointName, contract.Endpoint][]
const ERROR_CODES = Object.keys(ERROR_STATUSES) as contract.ErrorCode[]

const DESCRIPTION = `Money is an integer of minor units, a date is \`YYYY-MM-DD\`, and an instant is epoch milliseconds.
A list answers \`{data, nextCursor}\`; send \`nextCursor\` as \`cursor\` for the next page.
PATCH changes only the fields sent. An id of another business or another client gives 404.`

const errorSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    details: z
      .looseObject({
        reason: z.enum(ERROR_REASONS),
        issues: z.array(z.looseObject({ path: z.string(), code: z.enum(FIELD_ISSUE_CODES), message: z.string() })),
        limit: z.number(),
      })
      .partial()
      .optional(),
  }),
})

const describeError = (description: string): ZodOpenApiResponseObject => ({
  description,
  content: { 'application/json': { schema: errorSchema } },
})

const describeErrors = (): Record<string, ZodOpenApiResponseObject> => ({
  ...Object.fromEntries(
    [400, 401, 403, 404, 409, 413, 415, 422].map((status) => [
      `Error${status}`,
      describeError(`Codes: ${ERROR_CODES.filter((code) => ERROR_STATUSES[code] === status).join(', ')}`),
    ]),
  ),
  Error: {
    ...describeError('Another error, such as 410 invite_invalid, 429 rate_limited or 503 service_unavailable'),
    headers: { 'Retry-After': { description: 'With status 429, the seconds to wait', schema: { type: 'integer' } } },
  },
})

/** Names the records after the contract's exports: `bookingSchema` becomes the component `Booking`. */
const nameRecordSchemas = (): Record<string, z.ZodType> => {
  const recordSchemas = new Set<unknown>(
    ENDPOINT_ENTRIES.map(([, { response }]) =>
      response instanceof z.ZodObject && response.shape.data instanceof z.ZodArray
        ? response.shape.data.element
        : response,
    ),
  )
  return Object.fromEntries(
    Object.entries(contract)
      .filter(([, value]) => recordSchemas.has(value))
      .map(([name, schema]) => [
        name.replace(/Schema$/, '').replace(/^./, (letter) => letter.toUpperCase()),
        schema as z.ZodType,
      ]),
  )
}

const describePaths = (): ZodOpenApiPathsObject => {
  const paths: ZodOpenApiPathsObject = {}
  for (const [name, endpoint] of ENDPOINT_ENTRIES) {
    const path = endpoint.path.replace(PATH_PARAMETER, '{$1}')
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(name, endpoint) }
  }
  return paths
}

const DOCUMENT = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Rentlark API', version: '1', description: DESCRIPTION },
    tags: [...new Set(ENDPOINT_ENTRIES.map(([, endpoint]) => getTag(endpoint)))].sort().map((name) => ({ name })),
    paths: describePaths(),
    components: {
      schemas: { ...nameRecordSchemas(), Error: errorSchema },
      responses: describeErrors(),
      parameters: {
        IdempotencyKey: {
          name: IDEMPOTENCY_HEADER,
          in: 'header',
          description:
            'For 90 days, a repeat with this key returns the first success and changes nothing. The same key with another request gives 422.',
          schema: { type: 'string', maxLength: MAX_KEY_LENGTH },
        },
      },
      securitySchemes: {
        apiKey: {
          type: 'http',
          scheme: 'bearer',
          description: 'A key from Business settings, for that business only.',
        },
        sessionToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT', description: 'From POST /auth/session.' },
      },
    },
  },
  {
    // A later release may add fields to a response, which a generated client must then not refuse.
    override: ({ jsonSchema, io }) => {
      if (io === 'output' && jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties
      }
    },
  },
)

/** Returns the OpenAPI document of the endpoint table, for the server at `publicUrl`. */
export const buildOpenApiDocument = (publicUrl: string): object => ({
  ...DOCUMENT,
  servers: [{ url: publicUrl + API_PREFIX }],
})
