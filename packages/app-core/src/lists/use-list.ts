import type { EndpointInput } from '@rentlark/contract'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDebouncedValue } from '../data/use-debounced-value'
import { useNavigation } from '../navigation/navigation-context'
import type { FilterSpec, ListDefinition, ListPresentation } from './list-definition'
import { usePagedQuery, type ListEndpointName, type ListRow, type PagedQueryModel } from './use-paged-query'

export type Filter = FilterSpec & { value: string; setValue: (value: string) => void }

/** The search text and the filters of a screen. */
export interface FilterModel {
  searchText: string
  setSearchText: (text: string) => void
  filters: Filter[]
  /** The search and the filters that are set, as query parameters. */
  filterQuery: Record<string, string>
  isFiltered: boolean
  clearFilters: () => void
}

export interface ListModel<Row> extends ListPresentation<Row>, FilterModel {
  query: PagedQueryModel<Row>
  sort: string | undefined
  setSort: (sort: string | undefined) => void
}

/** Keeps the search text and `specs` in the route's query, so that Back and reload restore them. */
export const useFilters = (specs: FilterSpec[]): FilterModel => {
  const { query, updateQuery } = useNavigation()
  const routeSearch = query.search ?? ''
  const [searchText, setSearchText] = useState(routeSearch)
  const debouncedSearch = useDebouncedValue(searchText.trim())
  const synchronizedSearch = useRef(routeSearch)

  const writeRouteSearch = useEffectEvent((search: string) => updateQuery({ search: search || undefined }))
  useEffect(() => {
    if (debouncedSearch !== synchronizedSearch.current) {
      synchronizedSearch.current = debouncedSearch
      writeRouteSearch(debouncedSearch)
    }
  }, [debouncedSearch])
  useEffect(() => {
    if (routeSearch !== synchronizedSearch.current) {
      synchronizedSearch.current = routeSearch
      setSearchText(routeSearch)
    }
  }, [routeSearch])

  const names = ['search', ...specs.map(({ name }) => name)]
  const filterQuery = Object.fromEntries(names.flatMap((name) => (query[name] ? [[name, query[name]]] : [])))

  return {
    searchText,
    setSearchText,
    filters: specs.map((spec) => ({
      ...spec,
      value: query[spec.name] ?? '',
      setValue: (value) => updateQuery({ [spec.name]: value || undefined }),
    })),
    filterQuery,
    isFiltered: Object.keys(filterQuery).length > 0,
    clearFilters: () => updateQuery(Object.fromEntries(names.map((name) => [name, undefined]))),
  }
}

/** The state of a list screen that searches, filters, sorts and pages on the server. */
export const useList = <Name extends ListEndpointName>(
  name: Name,
  { fixedQuery, filters, defaultSort, ...presentation }: ListDefinition<Name>,
): ListModel<ListRow<Name>> => {
  const { query: routeQuery, updateQuery } = useNavigation()
  const filterModel = useFilters(filters)
  const sort = routeQuery.sort ?? defaultSort
  const query = usePagedQuery(name, { ...filterModel.filterQuery, sort, ...fixedQuery } as EndpointInput<Name, 'query'>)
  return {
    ...presentation,
    ...filterModel,
    query,
    sort,
    setSort: (nextSort) => updateQuery({ sort: nextSort === defaultSort ? undefined : nextSort }),
  }
}
