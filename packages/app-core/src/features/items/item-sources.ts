import type { Item } from '@rentlark/contract'
import { useMemo } from 'react'
import { compact, type Option, type OptionSource } from '../..'
import { useItemLabels } from './use-item-labels'

export const CATEGORY_SOURCE: OptionSource = {
  key: 'categories',
  searchOptions: async (api, search) =>
    (await api.listCategories({ query: { search } })).data.map(({ name }) => ({ value: name, label: name })),
  loadOption: (_, name) => Promise.resolve({ value: name, label: name }),
}

/** The items that are not retired, for pickers and filters. */
export const useItemSource = (): OptionSource => {
  const { getIdentifier, formatRate, listBadges } = useItemLabels()
  return useMemo(() => {
    const createOption = (item: Item): Option => ({
      value: item.id,
      label: compact([item.name, getIdentifier(item)]).join(' · '),
      description: [item.category, formatRate(item), ...listBadges(item).map(({ label }) => label)].join(' · '),
    })
    return {
      key: 'items',
      searchOptions: async (api, search) =>
        (await api.listItems({ query: { search, status: 'available,maintenance' } })).data.map(createOption),
      loadOption: async (api, itemId) => createOption(await api.getItem({ itemId })),
    }
  }, [formatRate, getIdentifier, listBadges])
}
