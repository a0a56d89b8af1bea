import { Box, type CSSObject } from '@mui/material'
import { useTranslation, type Badge } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { getBarColors, HATCH_PATTERN } from './timeline-styles'

const LegendEntry = ({ label, swatchStyle }: { label: string; swatchStyle: CSSObject }): ReactNode => (
  <Box sx={{ display: 'flex', alignItems: 'center', gap: 0.75 }}>
    <Box sx={{ width: 14, height: 14, border: '1px solid', borderRadius: '4px', ...swatchStyle }} />
    {label}
  </Box>
)

export const TimelineLegend = ({ badges }: { badges: Badge[] }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        columnGap: 1.5,
        rowGap: 0.5,
        px: 1.5,
        py: 0.5,
        typography: 'caption',
        color: 'text.secondary',
      }}
    >
      {badges.map(({ label, tone }) => (
        <LegendEntry key={label} label={label} swatchStyle={getBarColors(tone)} />
      ))}
      <LegendEntry label={t('availability.blockedLegend')} swatchStyle={{ backgroundImage: HATCH_PATTERN }} />
    </Box>
  )
}
