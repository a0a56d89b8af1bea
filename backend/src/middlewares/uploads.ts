import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { finished } from 'node:stream'
import { promisify } from 'node:util'
import { ApiError } from '@rentlark/contract'
import type { Request, Response } from 'express'
import multer from 'multer'
import { createFieldError, createSizeError } from '../errors'

/** A temporary file, which is deleted when the response ends. */
export interface UploadedFile {
  path: string
}

/** Streams the multipart field `file` to disk, so that concurrent uploads hold no memory. */
export const readUpload = async (request: Request, response: Response, maxBytes: number): Promise<UploadedFile> => {
  if (!request.is('multipart')) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data')
  }
  // Only the server's user can open this directory.
  const directory = await mkdtemp(join(tmpdir(), 'rentlark-upload-'))
  finished(response, () => void rm(directory, { recursive: true, force: true, maxRetries: 3 }))
  const parser = multer({ dest: directory, limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 100_000 } })
  await promisify(parser.single('file'))(request, response).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) {
      throw error
    }
    throw error.code === 'LIMIT_FILE_SIZE'
      ? createSizeError(maxBytes)
      : new ApiError('malformed_request', `multipart body with one field "file" is unreadable: ${error.message}`)
  })
  if (!request.file) {
    throw createFieldError('file', 'required', 'multipart field is missing')
  }
  return request.file
}
