import ChevronLeftIcon from '@mui/icons-material/ChevronLeft'
import ChevronRightIcon from '@mui/icons-material/ChevronRight'
import { Box, Button, IconButton, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { PeriodNavigation } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'

export const PeriodControls = ({ period }: { period: PeriodNavigation }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', width: '100%', maxWidth: period.showToday && 400 }}>
      <IconButton aria-label={t('availability.previous')} disabled={!period.showPrevious} onClick={period.showPrevious}>
        <ChevronLeftIcon />
      </IconButton>
      <Typography component="p" variant="h3" aria-live="polite" sx={{ flex: 1, textAlign: 'center' }}>
        {period.label}
      </Typography>
      <IconButton aria-label={t('availability.next')} onClick={period.showNext}>
        <ChevronRightIcon />
      </IconButton>
      {period.showToday && (
        <Button color="secondary" onClick={period.showToday}>
          {t('availability.today')}
        </Button>
      )}
    </Box>
  )
}
