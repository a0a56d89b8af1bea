import { useTranslation, type QueryModel } from '@rentlark/app-core'
import { useContext, type ReactNode } from 'react'
import { InsideScreenContext } from '../context/inside-screen-context'
import { ErrorState, LoadingState } from './EmptyState'
import { Screen } from './Screen'

interface QueryViewProps<Data> {
  query: QueryModel<Data>
  /** The header's title while there is no data, if `children` renders the `Screen`. */
  title?: string
  children: (data: Data) => ReactNode
}

/** Renders the data, else the error with Retry, else a spinner. Outside a `Screen`, the last two get their own. */
export const QueryView = <Data,>({ query, title, children }: QueryViewProps<Data>): ReactNode => {
  const { t } = useTranslation()
  const isInsideScreen = useContext(InsideScreenContext)
  if (query.data !== undefined) {
    return children(query.data)
  }
  const state = query.errorMessage ? (
    <ErrorState message={query.errorMessage} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  )
  return isInsideScreen ? state : <Screen title={title ?? t('common.appName')}>{state}</Screen>
}
