import { useNoMatchesState, type Action, type FilterModel, type IconName } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { EmptyState } from '../EmptyState'

interface NoItemsStateProps {
  model: FilterModel & { emptyHint: string }
  icon: IconName
  action?: Action
}

export const NoItemsState = ({ model, icon, action }: NoItemsStateProps): ReactNode => {
  const noMatchesState = useNoMatchesState(model.clearFilters)
  return <EmptyState icon={icon} {...(model.isFiltered ? noMatchesState : { hint: model.emptyHint, action })} />
}
