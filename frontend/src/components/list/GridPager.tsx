import ChevronLeftIcon from '@mui/icons-material/ChevronLeft'
import ChevronRightIcon from '@mui/icons-material/ChevronRight'
import { Box, IconButton, Typography } from '@mui/material'
import { useTranslation, type PagedQueryModel } from '@rentlark/app-core'
import { useEffect, useRef, type ReactNode } from 'react'
import type { GridPage } from './use-grid-page'

interface GridPagerProps {
  page: GridPage<unknown>
  query: PagedQueryModel<unknown>
}

export const GridPager = ({ page: { rows, offset, showPrevious, showNext }, query }: GridPagerProps): ReactNode => {
  const { t } = useTranslation()
  const shownOffset = useRef(offset)
  useEffect(() => {
    if (offset !== shownOffset.current) {
      shownOffset.current = offset
      scrollTo({ top: 0 })
    }
  }, [offset])

  return (
    (showPrevious ?? showNext) && (
      <Box
        sx={{
          display: 'flex',
          justifyContent: 'flex-end',
          alignItems: 'center',
          gap: 0.5,
          py: 0.5,
          pl: 2,
          pr: 1,
          borderTop: 1,
          borderColor: 'divider',
        }}
      >
        {query.hasNextPageFailed && (
          <Typography role="alert" variant="body2" color="error" sx={{ mr: 'auto' }}>
            {t('web.paging.failed')}
          </Typography>
        )}
        <Typography aria-live="polite" variant="body2" color="textSecondary" sx={{ mr: 1 }}>
          {t('web.paging.range', { first: offset + 1, last: offset + rows.length })}
        </Typography>
        <IconButton aria-label={t('web.paging.previous')} disabled={!showPrevious} onClick={showPrevious}>
          <ChevronLeftIcon />
        </IconButton>
        <IconButton
          aria-label={t('web.paging.next')}
          disabled={!showNext}
          loading={query.isFetchingNextPage}
          onClick={showNext}
        >
          <ChevronRightIcon />
        </IconButton>
      </Box>
    )
  )
}
