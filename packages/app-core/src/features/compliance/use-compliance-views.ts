import { useNavigation, useTranslation, type Option } from '../..'

const VIEWS = ['clients', 'items'] as const

export interface ComplianceViews {
  label: string
  view: (typeof VIEWS)[number]
  options: Option[]
  /** Clears the search and the filters, which differ between the views. */
  selectView: (view: string) => void
}

export const useComplianceViews = (): ComplianceViews => {
  const { t } = useTranslation()
  const { query, updateQuery } = useNavigation()
  return {
    label: t('navigation.compliance'),
    view: query.view === 'items' ? 'items' : 'clients',
    options: VIEWS.map((value) => ({ value, label: t(`itemCompliance.views.${value}`) })),
    selectView: (view) =>
      updateQuery({ ...Object.fromEntries(Object.keys(query).map((name) => [name, undefined])), view }),
  }
}
