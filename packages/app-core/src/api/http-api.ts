import { API_PREFIX, ApiError, buildPath, ERROR_STATUSES, isMutation, type ErrorBody } from '@rentlark/contract'
import axios, { isAxiosError, isCancel, type AxiosError } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import { NetworkError, ProxyError } from './errors'
import { implementApi, type ApiOptions, type RentalApi } from './rental-api'

const REQUEST_TIMEOUT_MS = 30_000
const UPLOAD_TIMEOUT_MS = 300_000
const RETRY_COUNT = 2

const createFormData = (file: unknown): FormData => {
  const formData = new FormData()
  formData.append('file', file as Blob)
  return formData
}

/** Converts a failure to `ApiError`, or to `NetworkError` if the response did not come from Rentlark. */
const convertError = (error: AxiosError<Partial<ErrorBody> | undefined>): Error => {
  const body = error.response?.data?.error
  if (body?.code && body.code in ERROR_STATUSES) {
    return new ApiError(body.code, body.message, body.details)
  }
  // The body of a failed download is binary, and a reverse proxy refuses a request with a page of its own.
  const code = (['unauthenticated', 'forbidden', 'not_found', 'payload_too_large'] as const).find(
    (candidate) => ERROR_STATUSES[candidate] === error.response?.status,
  )
  if (code) {
    return new ApiError(code, error.message)
  }
  return error.response ? new ProxyError(error.message) : new NetworkError(error.message)
}

const isRetryableFailure = (error: AxiosError): boolean =>
  error.response ? error.response.status > 500 : error.code !== 'ECONNABORTED' && !isCancel(error)

/** Returns the `RentalApi` of a real server. Reads, and mutations with an idempotency key, retry with back-off. */
export const createHttpApi = ({ serverUrl, getToken }: ApiOptions): RentalApi => {
  // A browser always sends same-origin cookies. `withCredentials` keeps the phone from storing the session cookie.
  const client = axios.create({ baseURL: serverUrl + API_PREFIX, withCredentials: false })
  axiosRetry(client, { retryDelay: exponentialDelay, retryCondition: isRetryableFailure })

  return implementApi(async ({ endpoint, input, options: { idempotencyKey, signal, onUploadProgress } }) => {
    const token = getToken?.()
    const response = await client
      .request({
        method: endpoint.method,
        url: buildPath(endpoint.path, input),
        params: input.query,
        data: endpoint.upload ? createFormData(input.file) : input.body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...(endpoint.upload && { 'Content-Type': 'multipart/form-data' }),
        },
        responseType: endpoint.download ? 'arraybuffer' : undefined,
        timeout: endpoint.upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        signal,
        onUploadProgress: onUploadProgress && (({ progress }) => onUploadProgress(progress ?? 0)),
        'axios-retry': { retries: idempotencyKey || !isMutation(endpoint) ? RETRY_COUNT : 0 },
      })
      .catch((error: unknown) => {
        throw isAxiosError(error) && error.code !== 'ERR_CANCELED' ? convertError(error) : error
      })
    // A captive portal responds to every request with status 200 and a page.
    if (endpoint.response && typeof response.data !== 'object') {
      throw new NetworkError(`response of ${endpoint.path} is not JSON`)
    }
    return response.status === 204 ? undefined : response.data
  })
}
