import { Box, Card, CardActionArea, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { DashboardCount } from '@rentlark/app-core/dashboard'
import type { ReactNode } from 'react'
import { Icon, RouteAnchor } from '@/components'

/** On a narrow page, today's two counts share the first row and the other three share the second. */
export const CountTiles = ({ counts }: { counts: DashboardCount[] }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Box
      sx={{
        display: 'grid',
        gap: { xs: 1, md: 2 },
        gridTemplateColumns: { xs: 'repeat(6, 1fr)', sm: `repeat(${counts.length}, 1fr)` },
      }}
    >
      {counts.map(({ label, value, icon, tone, route }, index) => (
        <Card key={label} variant="outlined" sx={{ gridColumn: { xs: index < 2 ? 'span 3' : 'span 2', sm: 'auto' } }}>
          <CardActionArea
            component={RouteAnchor}
            nativeButton={false}
            route={route}
            aria-label={t('common.labeledValue', { label, value })}
            sx={{ height: '100%', p: { xs: 1.25, md: 2 } }}
          >
            <Box
              sx={{
                display: 'flex',
                flexWrap: 'wrap-reverse',
                alignItems: 'center',
                justifyContent: 'space-between',
                mb: 0.5,
              }}
            >
              <Typography sx={{ fontSize: { xs: '1.625rem', md: '2rem' }, fontWeight: 600, lineHeight: 1.25 }}>
                {value}
              </Typography>
              <Box
                sx={{
                  display: 'flex',
                  p: 0.75,
                  borderRadius: 1,
                  bgcolor: `tones.${tone}.background`,
                  color: `tones.${tone}.text`,
                }}
              >
                <Icon name={icon} fontSize="small" />
              </Box>
            </Box>
            <Typography variant="body2" color="textSecondary" sx={{ fontSize: { xs: '0.8125rem', md: '0.875rem' } }}>
              {label}
            </Typography>
          </CardActionArea>
        </Card>
      ))}
    </Box>
  )
}
