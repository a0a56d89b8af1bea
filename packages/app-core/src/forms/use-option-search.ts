import { useQueries, useQuery } from '@tanstack/react-query'
import { useApi } from '../data/use-api'
import { TRANSIENT_QUERY_OPTIONS, useQueryModel, type QueryModel } from '../data/use-api-query'
import { useDebouncedValue } from '../data/use-debounced-value'
import { useRuntime } from '../runtime/runtime-context'
import { useBusiness } from '../session/business-context'
import type { Option } from '../view/view-models'
import type { OptionSource } from './field'

/** Searches `source` as the user types. The options of an empty search are stored for offline use. */
export const useOptionSearch = (source: OptionSource, searchText: string, isEnabled = true): QueryModel<Option[]> => {
  const api = useApi()
  const search = useDebouncedValue(searchText.trim())
  const { searchScope = null } = source
  return useQueryModel(
    useQuery<Option[]>({
      queryKey: [useBusiness().business.id, 'options', source.key, search, searchScope],
      queryFn: () => source.searchOptions(api, search),
      enabled: isEnabled,
      ...((search || searchScope) && TRANSIENT_QUERY_OPTIONS),
    }),
  )
}

/** Returns the option of a picker's `value`, or null while it is unset or loading. */
export const useSelectedOption = (source: OptionSource, value: string): Option | null => {
  const api = useApi()
  const { queryClient } = useRuntime()
  const businessId = useBusiness().business.id
  const { data } = useQuery({
    queryKey: [businessId, 'option', source.key, value],
    queryFn: () => source.loadOption(api, value),
    enabled: value !== '',
    initialData: () =>
      queryClient
        .getQueriesData<Option[]>({ queryKey: [businessId, 'options', source.key] })
        .flatMap(([, options]) => options ?? [])
        .find((option) => option.value === value),
  })
  return data ?? null
}

/** Returns the labels of those `values` that have loaded. A save does not refetch them, because they can be many. */
export const useOptionLabels = (source: OptionSource, values: string[]): Map<string, string> => {
  const api = useApi()
  const businessId = useBusiness().business.id
  const results = useQueries({
    queries: values.map((value) => ({
      queryKey: [businessId, 'optionLabel', source.key, value],
      queryFn: () => source.loadOption(api, value),
      ...TRANSIENT_QUERY_OPTIONS,
      placeholderData: undefined,
      staleTime: 'static' as const,
    })),
  })
  return new Map(results.flatMap(({ data }) => (data ? [[data.value, data.label]] : [])))
}
