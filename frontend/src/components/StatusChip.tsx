import { styled } from '@mui/material'
import type { Badge } from '@rentlark/app-core'
import type { ReactNode } from 'react'

// A list has many chips, and `sx` would compute the styles of each.
const Chip = styled('span')({
  display: 'inline-block',
  maxWidth: '100%',
  padding: '3px 10px',
  borderRadius: 12,
  fontSize: '0.75rem',
  fontWeight: 600,
  lineHeight: 1.5,
})
const ChipRow = styled('span')({ display: 'inline-flex', flexWrap: 'wrap', gap: 4, maxWidth: '100%' })

export const StatusChip = ({ badge: { label, tone } }: { badge: Badge }): ReactNode => (
  <Chip
    style={{
      backgroundColor: `var(--mui-palette-tones-${tone}-background)`,
      color: `var(--mui-palette-tones-${tone}-text)`,
    }}
  >
    {label}
  </Chip>
)

export const StatusChips = ({ badges = [] }: { badges?: Badge[] }): ReactNode =>
  badges.length > 0 && (
    <ChipRow>
      {badges.map((badge) => (
        <StatusChip key={badge.label} badge={badge} />
      ))}
    </ChipRow>
  )
