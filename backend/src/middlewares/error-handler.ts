import { ApiError, type ErrorBody } from '@rentlark/contract'
import { RuleError } from '@rentlark/domain'
import type { ErrorRequestHandler } from 'express'
import { isDataException, isInfrastructureFailure } from '../db/errors'
import { TransactionRestart } from '../db/transaction'
import { createFieldError } from '../errors'
import { describeError, type Logger } from '../setup/logger'

const convertError = (error: unknown): ApiError => {
  if (error instanceof ApiError) {
    return error
  }
  if (error instanceof RuleError) {
    return new ApiError(error.code, error.message, error.details)
  }
  if (isDataException(error)) {
    return createFieldError('', 'invalid', 'a value is outside the range that the database stores')
  }
  if (isInfrastructureFailure(error) || error instanceof TransactionRestart) {
    return new ApiError('service_unavailable', 'a dependency of the server is unavailable; retry later')
  }
  // Express gives a 4xx status to errors such as an undecodable path.
  const status = (error as { status?: number } | undefined)?.status ?? 500
  return status < 500
    ? new ApiError('malformed_request', 'request path or headers are malformed')
    : new ApiError('internal_error', 'unexpected server error')
}

/** Responds with the contract's error body. The log has the route's pattern, because a URL can hold a secret. */
export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { status, code, message, details } = convertError(error)
    if (status >= 500) {
      logger.error('request failed', { method: request.method, route: request.route?.path, ...describeError(error) })
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    if (details?.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds))
    }
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, details } } satisfies ErrorBody)
  }
