import { Box, CircularProgress } from '@mui/material'
import { useTranslation, type QueryModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { EmptyState } from './EmptyState'

interface QueryViewProps<Data> {
  query: QueryModel<Data>
  children: (data: Data) => ReactNode
}

/** Shows the data of `query`, else its error with Retry, else a spinner. */
export const QueryView = <Data,>({ query, children }: QueryViewProps<Data>): ReactNode => {
  const { t } = useTranslation()
  if (query.data !== undefined) {
    return children(query.data)
  }
  if (query.errorMessage) {
    return (
      <div role="alert">
        <EmptyState
          icon="incidents"
          hint={query.errorMessage}
          action={{ label: t('common.retry'), icon: 'retry', perform: query.refetch, isAvailableOffline: true }}
        />
      </div>
    )
  }
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', py: 6 }}>
      <CircularProgress size={28} aria-label={t('common.loading')} />
    </Box>
  )
}
