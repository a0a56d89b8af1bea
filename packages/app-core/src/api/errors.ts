import { ApiError, type ErrorCode } from '@rentlark/contract'

/** The request got no response from Rentlark, so its outcome is unknown. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError'
}

/** A reverse proxy responded with an error of its own, which may concern this request alone. */
export class ProxyError extends NetworkError {}

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)

/** Whether the same request may succeed later. */
export const isTransientError = (error: unknown): boolean =>
  error instanceof NetworkError || hasErrorCode(error, 'internal_error', 'service_unavailable', 'rate_limited')
