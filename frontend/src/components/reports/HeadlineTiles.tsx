import { Box, Card, CardActionArea, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { HeadlineFigure } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { RouteAnchor } from '@/components'

export const HeadlineTiles = ({ figures }: { figures: HeadlineFigure[] }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Box
      component="section"
      aria-label={t('reports.keyFigures')}
      sx={{ display: 'flex', flexWrap: 'wrap', gap: { xs: 1, md: 2 } }}
    >
      {figures.map(({ label, value, caption, route }) => (
        <Card
          key={label}
          variant="outlined"
          sx={{
            flexGrow: 1,
            flexBasis: { xs: '40%', md: figures.length > 4 ? '30%' : '20%' },
            minWidth: 'min-content',
          }}
        >
          <CardActionArea
            component={RouteAnchor}
            nativeButton={false}
            route={route}
            sx={{ height: '100%', p: { xs: 1.5, md: 2 } }}
          >
            <Typography variant="body2" sx={{ fontWeight: 600 }}>
              {label}
            </Typography>
            <Typography
              noWrap
              sx={{ fontSize: { xs: '1.25rem', md: '1.75rem' }, fontWeight: 600, fontVariantNumeric: 'tabular-nums' }}
            >
              {value}
            </Typography>
            <Typography component="p" variant="caption" color="textSecondary">
              {caption}
            </Typography>
          </CardActionArea>
        </Card>
      ))}
    </Box>
  )
}
