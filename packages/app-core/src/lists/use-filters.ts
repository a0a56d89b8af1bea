import type { Action } from '../actions/action'
import { useTranslation } from '../i18n/use-translation'
import { useNavigation } from '../navigation/navigation-context'
import { compact } from '../view/view-models'
import type { FilterSpec } from './list-definition'

export type Filter = FilterSpec & { value: string; setValue: (value: string) => void }

/** The search text and the filters of a screen. */
export interface FilterModel {
  /** The applied search. `useSearchInput` holds the text while it is typed. */
  search: string
  setSearch: (search: string) => void
  filters: Filter[]
  /** The search and the filters that are set, as query parameters. */
  filterQuery: Record<string, string>
  isFiltered: boolean
  clearFilters: () => void
}

/** Keeps the search text and `specs` in the route's query, so that Back and reload restore them. */
export const useFilters = (specs: FilterSpec[]): FilterModel => {
  const { query, updateQuery } = useNavigation()
  const names = ['search', ...specs.map(({ name }) => name)]
  const filterQuery = Object.fromEntries(names.flatMap((name) => (query[name] ? [[name, query[name]]] : [])))

  return {
    search: query.search ?? '',
    setSearch: (search) => updateQuery({ search: search || undefined }),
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

/** Returns the selected options of a `single` or a `multiple` filter. */
export const listFilterValues = (filter: Filter): string[] =>
  compact(filter.type === 'multiple' ? filter.value.split(',') : [filter.value])

/** Selects the option `value`, or deselects it if it is selected. */
export const toggleFilterValue = (filter: Filter, value: string): void => {
  const values = listFilterValues(filter)
  const otherValues = filter.type === 'multiple' ? values.filter((other) => other !== value) : []
  filter.setValue((values.includes(value) ? otherValues : [...otherValues, value]).join())
}

/** The empty state of a screen whose search or filters match nothing. */
export const useNoMatchesState = (clearFilters: () => void): { hint: string; action: Action } => {
  const { t } = useTranslation()
  return {
    hint: t('common.noMatches'),
    action: { label: t('common.clearFilters'), perform: clearFilters, isAvailableOffline: true },
  }
}
