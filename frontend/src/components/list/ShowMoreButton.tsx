import { Button } from '@mui/material'
import { useTranslation, type PagedQueryModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'

/** Loads the next page of `query`, if there is one. */
export const ShowMoreButton = ({ query }: { query: PagedQueryModel<unknown> }): ReactNode => {
  const { t } = useTranslation()
  return (
    query.hasNextPage && (
      <Button variant="outlined" loading={query.isFetchingNextPage} onClick={query.fetchNextPage}>
        {t(query.hasNextPageFailed ? 'web.paging.failed' : 'common.showMore')}
      </Button>
    )
  )
}
