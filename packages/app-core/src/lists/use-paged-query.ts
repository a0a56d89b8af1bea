import type { EndpointInput, EndpointName, Page } from '@rentlark/contract'
import { hashKey, useInfiniteQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'
import { forwardCall, type ApiResult } from '../api'
import { TRANSIENT_QUERY_OPTIONS, useQueryModel, type QueryModel, type QueryOptions } from '../data/use-api-query'
import { trimLongList } from '../runtime/long-lists'
import { useRuntime } from '../runtime/runtime-context'
import { useBusiness } from '../session/business-context'

export type ListEndpointName = {
  [Name in EndpointName]: ApiResult<Name> extends Page<unknown> ? Name : never
}[EndpointName]

export type ListRow<Name extends ListEndpointName> = ApiResult<Name> extends Page<infer Row> ? Row : never

/** `data` holds the rows of every loaded page. */
export interface PagedQueryModel<Row> extends QueryModel<Row[]> {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  hasNextPageFailed: boolean
  fetchNextPage: () => Promise<unknown>
  /** Removes all but the first pages from the cache. Its identity changes only with the query. */
  trimPages: () => void
}

const flattenPages = ({ pages }: InfiniteData<Page<unknown>>): unknown[] => pages.flatMap((page) => page.data)

/** Reads a list endpoint page by page. */
export const usePagedQuery = <Name extends ListEndpointName>(
  name: Name,
  query: EndpointInput<Name, 'query'>,
  { isTransient }: Pick<QueryOptions, 'isTransient'> = {},
): PagedQueryModel<ListRow<Name>> => {
  const { api, queryClient } = useRuntime()
  const businessId = useBusiness().business.id
  const listQuery = query as { search?: string }
  const queryKey = [businessId, name, 'pages', query]
  const queryHash = hashKey(queryKey)
  const trimPages = useCallback(() => {
    queryClient.setQueriesData({ predicate: (cached) => cached.queryHash === queryHash }, trimLongList, {
      updatedAt: 0,
    })
  }, [queryClient, queryHash])
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      forwardCall(api, { name, input: { businessId, query: { ...listQuery, cursor } }, options: {} }) as Promise<
        Page<unknown>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    select: flattenPages,
    ...((isTransient || listQuery.search) && TRANSIENT_QUERY_OPTIONS),
  })
  return {
    ...useQueryModel(result as UseQueryResult<ListRow<Name>[]>),
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    hasNextPageFailed: result.isFetchNextPageError,
    fetchNextPage: () => result.fetchNextPage({ cancelRefetch: result.isRefetching }),
    trimPages,
  }
}
