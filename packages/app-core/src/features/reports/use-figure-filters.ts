import { useTranslation, type FilterSpec } from '../..'
import { CATEGORY_SOURCE, useItemSource } from '../items/item-sources'

/** The filters that the lists behind a report share. */
export const useFigureFilters = (): FilterSpec<'from' | 'to' | 'category' | 'itemId'>[] => {
  const { t } = useTranslation()
  const itemSource = useItemSource()
  return [
    { name: 'from', type: 'date', label: t('reports.from') },
    { name: 'to', type: 'date', label: t('reports.to') },
    { name: 'category', type: 'picker', label: t('reports.columns.category'), source: CATEGORY_SOURCE },
    { name: 'itemId', type: 'picker', label: t('common.item'), source: itemSource },
  ]
}
