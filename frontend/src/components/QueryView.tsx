import { Box, CircularProgress } from '@mui/material'
import { useStartRoute, useTranslation, type Action, type QueryModel } from '@rentlark/app-core'
import { useContext, type ReactNode } from 'react'
import { PageLevelContext } from '@/context/page-level-context'
import { EmptyState } from './EmptyState'
import { Page } from './Page'
import { Section } from './Section'

interface QueryErrorProps {
  message: string
  onRetry: () => Promise<unknown>
  secondaryAction?: Action
}

const QueryError = ({ message, onRetry, secondaryAction }: QueryErrorProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <div role="alert">
      <EmptyState
        icon="incidents"
        hint={message}
        action={{ label: t('common.retry'), icon: 'retry', perform: onRetry, isAvailableOffline: true }}
        secondaryAction={secondaryAction}
      />
    </div>
  )
}

const QueryErrorPage = (props: QueryErrorProps): ReactNode => {
  const { t } = useTranslation()
  const route = useStartRoute()
  return (
    <Page title={t('web.error.title')} width="narrow">
      <Section isFlush>
        <QueryError {...props} secondaryAction={{ label: t('web.notFound.action'), route }} />
      </Section>
    </Page>
  )
}

interface QueryViewProps<Data> {
  query: QueryModel<Data>
  children: (data: Data) => ReactNode
}

/** Shows the data of `query`, else its error with Retry, else a spinner. Around a `Page`, the last two get a heading. */
export const QueryView = <Data,>({ query, children }: QueryViewProps<Data>): ReactNode => {
  const { t } = useTranslation()
  const isPageLevel = useContext(PageLevelContext)
  if (query.data !== undefined) {
    return children(query.data)
  }
  if (query.errorMessage) {
    const ErrorView = isPageLevel ? QueryErrorPage : QueryError
    return <ErrorView message={query.errorMessage} onRetry={query.refetch} />
  }
  return (
    <Box component={isPageLevel ? 'h1' : 'div'} sx={{ display: 'grid', placeItems: 'center', m: 0, py: 6 }}>
      <CircularProgress size={28} aria-label={t('common.loading')} />
    </Box>
  )
}
