import {
  ENDPOINTS,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
  type EndpointParams,
  type Endpoints,
} from '@rentlark/contract'

/** A Blob, or React Native's reference to a local file. */
export type UploadFile = Blob | { uri: string; name: string; type: string }

export interface RequestOptions {
  idempotencyKey?: string
  signal?: AbortSignal
  /** `fraction` is from 0 to 1. */
  onUploadProgress?: (fraction: number) => void
}

type InputPart<Key extends string, Value> = [Value] extends [undefined]
  ? unknown
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>

/** An endpoint's `query`, `body` and `file`. */
export type ApiPayload<Name extends EndpointName> = InputPart<'query', EndpointInput<Name, 'query'>> &
  InputPart<'body', EndpointInput<Name, 'body'>> &
  (Endpoints[Name] extends { upload: object } ? { file: UploadFile } : unknown)

export type ApiInput<Name extends EndpointName> = EndpointParams<Name> & ApiPayload<Name>

export type ApiResult<Name extends EndpointName> = Endpoints[Name] extends { download: string }
  ? ArrayBuffer
  : EndpointOutput<Name, 'response'>

export type ApiMethod<Input, Result> = object extends Input
  ? (input?: Input, options?: RequestOptions) => Promise<Result>
  : (input: Input, options?: RequestOptions) => Promise<Result>

/** One method per endpoint. A method rejects with `ApiError` or `NetworkError`. */
export type RentalApi = { [Name in EndpointName]: ApiMethod<ApiInput<Name>, ApiResult<Name>> }

export interface ApiOptions {
  /** The server's origin, without the API prefix. */
  serverUrl: string
  /** Returns the bearer token. The web app has none, and is authenticated by its cookie. */
  getToken?: () => string | null
}

/** One call of any endpoint, for code that treats all endpoints alike. */
export interface ApiCall {
  name: EndpointName
  endpoint: Endpoint
  input: Record<string, unknown>
  options: RequestOptions
}

/** Returns a `RentalApi` that passes every call to `handleCall`. */
export const implementApi = (handleCall: (call: ApiCall) => Promise<unknown>): RentalApi =>
  Object.fromEntries(
    Object.entries(ENDPOINTS).map(([name, endpoint]) => [
      name,
      (input = {}, options = {}) => handleCall({ name: name as EndpointName, endpoint, input, options }),
    ]),
  ) as unknown as RentalApi

/** Performs `call` on `api`. */
export const forwardCall = (api: RentalApi, { name, input, options }: Omit<ApiCall, 'endpoint'>): Promise<unknown> =>
  (api[name] as (input: unknown, options: RequestOptions) => Promise<unknown>)(input, options)
