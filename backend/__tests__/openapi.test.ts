import { expect, test } from '@jest/globals'
import { ENDPOINTS } from '@rentlark/contract'
import { Validator } from '@seriousme/openapi-schema-validator'
import { setUpServer } from './support/server'

const server = setUpServer()

type Document = { paths: Record<string, Record<string, { operationId: string }>> }

const fetchDocument = async () => (await (await fetch(`${server.url}/api/openapi.json`)).json()) as Document

const fetchOperations = async () =>
  Object.fromEntries(
    Object.values((await fetchDocument()).paths)
      .flatMap((pathItem) => Object.values(pathItem))
      .map((operation) => [operation.operationId, operation]),
  )

test('serves a valid OpenAPI 3.1 document with one operation per endpoint', async () => {
  const document = await fetchDocument()

  expect(await new Validator().validate(document)).toEqual({ valid: true })
  expect(document).toMatchObject({ openapi: '3.1.0', servers: [{ url: `${server.url}/api` }] })
  expect(Object.keys(await fetchOperations()).sort()).toEqual(Object.keys(ENDPOINTS).sort())
})

test('describes security, idempotency, errors, uploads and downloads', async () => {
  const operations = await fetchOperations()

  expect(operations.createBooking).toMatchObject({
    summary: 'Create booking',
    tags: ['Bookings'],
    security: [{ apiKey: ['write'] }, { sessionToken: [] }],
    parameters: [
      { in: 'path', name: 'businessId', required: true },
      { $ref: '#/components/parameters/IdempotencyKey' },
    ],
    requestBody: { required: true, content: { 'application/json': { schema: { required: ['start', 'end'] } } } },
    responses: {
      201: { content: { 'application/json': { schema: { $ref: '#/components/schemas/Booking' } } } },
      409: { $ref: '#/components/responses/Error409' },
    },
  })
  expect(operations).toMatchObject({
    getHealth: { security: [] },
    listApiKeys: { summary: 'List API keys', security: [{ sessionToken: [] }] },
    completeBooking: { requestBody: { required: false } },
    deleteItem: { responses: { 204: { description: 'No content' } } },
    uploadMedia: { requestBody: { content: { 'multipart/form-data': { schema: { required: ['file'] } } } } },
    getMedia: { responses: { 200: { content: { 'image/jpeg': { schema: { format: 'binary' } } } } } },
  })
})
