import { useTranslation, type Action, type FilterModel, type IconName } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { EmptyState } from '../EmptyState'

interface NoItemsStateProps {
  model: FilterModel & { emptyHint: string }
  icon: IconName
  action?: Action
}

export const NoItemsState = ({ model, icon, action }: NoItemsStateProps): ReactNode => {
  const { t } = useTranslation()
  const clearAction = { label: t('common.clearFilters'), perform: model.clearFilters, isAvailableOffline: true }
  return (
    <EmptyState
      icon={icon}
      hint={model.isFiltered ? t('common.noMatches') : model.emptyHint}
      action={model.isFiltered ? clearAction : action}
    />
  )
}
