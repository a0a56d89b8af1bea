import type { EndpointName } from '@rentlark/contract'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { forwardCall, hasErrorCode, type ApiResult, type BusinessApiInput } from '../api'
import { useErrorMessages } from '../i18n/use-error-messages'
import { useRuntime } from '../runtime/runtime-context'
import { useOptionalBusiness } from '../session/business-context'

/** A read as a screen needs it: it shows `data`, else `errorMessage` with Retry, else a loading state. */
export interface QueryModel<Data> {
  data: Data | undefined
  errorMessage: string | null
  isFetching: boolean
  /** Whether `data` belongs to an earlier input, while the current one loads. */
  isPreviousData: boolean
  refetch: () => Promise<unknown>
}

export interface QueryOptions {
  /** For searches and quotes: the result is not stored for offline use, and the previous one shows while it loads. */
  isTransient?: boolean
  refetchIntervalMs?: number
  /** The default is the screen's business. */
  businessId?: string
}

export const TRANSIENT_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 60_000,
  placeholderData: keepPreviousData,
}

export const useQueryModel = <Data>({
  data,
  error,
  isFetching,
  isPlaceholderData,
  refetch,
}: UseQueryResult<Data>): QueryModel<Data> => {
  const { describeError } = useErrorMessages()
  // Cached data stays visible after a failed refetch, unless the caller has lost access to it.
  const visibleData = hasErrorCode(error, 'not_found', 'forbidden') ? undefined : data
  return {
    data: visibleData,
    errorMessage: error && visibleData === undefined && !isFetching ? describeError(error) : null,
    isFetching,
    isPreviousData: isPlaceholderData,
    refetch,
  }
}

/** Reads an endpoint through the persistent cache. A null `input` disables the query. */
export const useApiQuery = <Name extends EndpointName>(
  name: Name,
  input: BusinessApiInput<Name> | null,
  options: QueryOptions = {},
): QueryModel<ApiResult<Name>> => {
  const { api } = useRuntime()
  const scope = useOptionalBusiness()
  const businessId = options.businessId ?? scope?.business.id ?? null
  const query = useQuery<unknown>({
    queryKey: [businessId, name, input],
    queryFn: () => forwardCall(api, { name, input: { businessId, ...input }, options: {} }),
    enabled: input !== null,
    refetchInterval: options.refetchIntervalMs,
    ...(options.isTransient && input !== null && TRANSIENT_QUERY_OPTIONS),
  })
  return useQueryModel(query as UseQueryResult<ApiResult<Name>>)
}

/** Reads the record that a form edits. `data` is null for a form that creates one, which passes a null `input`. */
export const useEditedRecord = <Name extends EndpointName>(
  name: Name,
  input: BusinessApiInput<Name> | null,
): QueryModel<ApiResult<Name> | null> => {
  const query = useApiQuery(name, input)
  return input === null ? { ...query, data: null } : query
}
