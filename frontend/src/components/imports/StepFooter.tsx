import { Box } from '@mui/material'
import type { ReactNode } from 'react'

export const StepFooter = ({ children }: { children: ReactNode }): ReactNode => (
  <Box
    sx={{
      display: 'flex',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      gap: 1.5,
      '& > div:last-child': { alignItems: 'flex-end', ml: 'auto' },
    }}
  >
    {children}
  </Box>
)
