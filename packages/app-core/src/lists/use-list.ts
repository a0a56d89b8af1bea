import type { EndpointInput } from '@rentlark/contract'
import { useNavigation } from '../navigation/navigation-context'
import type { ListDefinition, ListPresentation } from './list-definition'
import { useFilters, type FilterModel } from './use-filters'
import { usePagedQuery, type ListEndpointName, type ListRow, type PagedQueryModel } from './use-paged-query'

export interface ListModel<Row> extends ListPresentation<Row>, FilterModel {
  query: PagedQueryModel<Row>
  sort: string | undefined
  setSort: (sort: string | undefined) => void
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
