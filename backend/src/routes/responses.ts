import { pipeline } from 'node:stream/promises'
import type { Endpoint } from '@rentlark/contract'
import type { Role } from '@rentlark/domain'
import type { Response } from 'express'
import * as z from 'zod'
import type { Download } from './handler'

const compiledSchemas = new Map<z.ZodType, z.ZodType>()

const getCompiledSchema = (schema: z.ZodType): z.ZodType => {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema)
  compiledSchemas.set(schema, compiledSchema)
  return compiledSchema
}

/** Returns the JSON text of `result`, with only the fields of the schema for `role`. Empty if there is no body. */
export const serializeResult = (endpoint: Endpoint, role: Role | undefined, result: unknown): string => {
  const schema = (role === 'client' && endpoint.clientResponse) || endpoint.response
  return schema ? JSON.stringify(getCompiledSchema(schema).parse(result)) : ''
}

export const sendJson = (response: Response, endpoint: Endpoint, body: string): void => {
  if (body) {
    response
      .status(endpoint.status ?? 200)
      .type('json')
      .send(body)
  } else {
    response.status(204).end()
  }
}

/** Makes a browser show the file in its viewer, which some browsers treat as a plugin. */
const allowInlineDisplay = (response: Response): void => {
  response.set('Content-Disposition', response.get('Content-Disposition')?.replace('attachment', 'inline') ?? 'inline')
  response.set('Content-Security-Policy', "default-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'")
}

export const sendDownload = async (
  response: Response,
  mediaType: string,
  { content, fileName, cacheControl }: Download,
): Promise<void> => {
  if (fileName) {
    response.attachment(fileName)
  }
  if (mediaType === 'application/pdf') {
    allowInlineDisplay(response)
  }
  if (cacheControl) {
    response.set('Cache-Control', cacheControl)
  }
  response.type(mediaType)
  if (Buffer.isBuffer(content)) {
    response.send(content)
    return
  }
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    // A premature close means that the caller cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error
    }
  })
}
