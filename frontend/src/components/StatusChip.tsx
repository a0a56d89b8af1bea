import { Box } from '@mui/material'
import type { Badge } from '@rentlark/app-core'
import type { ReactNode } from 'react'

export const StatusChip = ({ badge: { label, tone } }: { badge: Badge }): ReactNode => (
  <Box
    component="span"
    sx={{
      display: 'inline-block',
      maxWidth: '100%',
      px: 1.25,
      py: 0.375,
      borderRadius: 1.5,
      fontSize: '0.75rem',
      fontWeight: 600,
      lineHeight: 1.5,
      bgcolor: `tones.${tone}.background`,
      color: `tones.${tone}.text`,
    }}
  >
    {label}
  </Box>
)

export const StatusChips = ({ badges = [] }: { badges?: Badge[] }): ReactNode =>
  badges.length > 0 && (
    <Box component="span" sx={{ display: 'inline-flex', flexWrap: 'wrap', gap: 0.5, maxWidth: '100%' }}>
      {badges.map((badge) => (
        <StatusChip key={badge.label} badge={badge} />
      ))}
    </Box>
  )
