import { Box, Stack } from '@mui/material'
import type { ReactNode } from 'react'

interface ColumnsProps {
  /** The second column, which follows `children` on a narrow page. */
  aside: ReactNode
  /** Gives both columns the same width. */
  isEven?: boolean
  children: ReactNode
}

export const Columns = ({ aside, isEven, children }: ColumnsProps): ReactNode => (
  <Box
    sx={{
      display: 'grid',
      gap: 2,
      alignItems: 'start',
      gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: `minmax(0, 1fr) minmax(0, ${isEven ? '1fr' : '380px'})` },
    }}
  >
    <Stack sx={{ gap: 2 }}>{children}</Stack>
    <Stack sx={{ gap: 2 }}>{aside}</Stack>
  </Box>
)
