import { Box } from '@mui/material'
import type { ReactNode } from 'react'

export const KeyCap = ({ children }: { children: ReactNode }): ReactNode => (
  <Box
    component="kbd"
    sx={{
      px: 0.625,
      border: 1,
      borderColor: 'outline',
      borderRadius: 0.5,
      font: 'inherit',
      fontSize: '0.75rem',
      lineHeight: 1.5,
      whiteSpace: 'nowrap',
    }}
  >
    {children}
  </Box>
)
