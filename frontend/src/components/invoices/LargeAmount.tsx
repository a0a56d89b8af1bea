import { Typography } from '@mui/material'
import type { ReactNode } from 'react'

export const LargeAmount = ({ amount }: { amount: string }): ReactNode => (
  <Typography sx={{ fontSize: '2rem', fontWeight: 600, lineHeight: 1.3, fontVariantNumeric: 'tabular-nums' }}>
    {amount}
  </Typography>
)
