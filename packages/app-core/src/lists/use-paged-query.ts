import type { EndpointInput, EndpointName, Page } from '@rentlark/contract'
import { useInfiniteQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query'
import { forwardCall, type ApiResult } from '../api'
import { TRANSIENT_QUERY_OPTIONS, useQueryModel, type QueryModel, type QueryOptions } from '../data/use-api-query'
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
}

const flattenPages = ({ pages }: InfiniteData<Page<unknown>>): unknown[] => pages.flatMap((page) => page.data)

/** Reads a list endpoint page by page. */
export const usePagedQuery = <Name extends ListEndpointName>(
  name: Name,
  query: EndpointInput<Name, 'query'>,
  { isTransient }: Pick<QueryOptions, 'isTransient'> = {},
): PagedQueryModel<ListRow<Name>> => {
  const { api } = useRuntime()
  const businessId = useBusiness().business.id
  const listQuery = query as { search?: string }
  const result = useInfiniteQuery({
    queryKey: [businessId, name, 'pages', query],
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
    fetchNextPage: () => result.fetchNextPage({ cancelRefetch: !result.isFetchingNextPage }),
  }
}
