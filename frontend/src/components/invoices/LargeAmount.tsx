import { Typography } from '@mui/material'
import type { ReactNode } from 'react'

const MAX_FULL_SIZE_LENGTH = 13

/** A longer amount is set smaller, so that it fits one line at 360 px. */
export const LargeAmount = ({ amount }: { amount: string }): ReactNode => (
  <Typography
    sx={{
      fontSize: `${2 * Math.min(1, MAX_FULL_SIZE_LENGTH / amount.length)}rem`,
      fontWeight: 600,
      lineHeight: 1.3,
      fontVariantNumeric: 'tabular-nums',
    }}
  >
    {amount}
  </Typography>
)
