import { promisify } from 'node:util'
import { ApiError, idSchema, validateInput, type Endpoint } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import express, { type Request, type Response } from 'express'
import type * as z from 'zod'
import { createSizeError, createValidationError } from '../errors'
import { readUpload, type UploadedFile } from './uploads'

export interface RequestInput {
  params: Record<string, string>
  query: unknown
  body: unknown
  file: UploadedFile | undefined
}

const parseJsonBody = promisify(express.json({ limit: LIMITS.jsonBodyBytes }))

/** Returns `input` as validated by `schema`, or throws 422. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> => {
  const result = validateInput(schema, input)
  if (result.issues) {
    throw createValidationError(result.issues)
  }
  return result.data
}

const parsePathParam = ([name, value]: [string, unknown]): [string, string] => {
  const id = idSchema.safeParse(value).data
  if (!id) {
    throw new ApiError('not_found', `${name} is not a UUID`)
  }
  return [name, id]
}

const readJsonBody = async (request: Request, response: Response): Promise<unknown> => {
  if (request.get('Content-Length') !== '0' && request.is('json') === false) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json')
  }
  await parseJsonBody(request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? createSizeError(LIMITS.jsonBodyBytes)
      : new ApiError('malformed_request', 'request body is not a JSON object in UTF-8')
  })
  return request.body ?? {}
}

/** Reads and validates the parts of `request` that `endpoint` declares. */
export const readRequestInput = async (
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<RequestInput> => ({
  params: Object.fromEntries(Object.entries(request.params).map(parsePathParam)),
  query: endpoint.query && parseInput(endpoint.query, request.query),
  body: endpoint.body && parseInput(endpoint.body, await readJsonBody(request, response)),
  file: endpoint.upload && (await readUpload(request, response, endpoint.upload.maxBytes)),
})
