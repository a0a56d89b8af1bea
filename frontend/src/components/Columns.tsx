import { Box, Stack } from '@mui/material'
import type { ReactNode } from 'react'

const COLUMN_TEMPLATES = {
  narrowAside: 'minmax(0, 1fr) minmax(0, 380px)',
  even: 'repeat(2, minmax(0, 1fr))',
  wideAside: 'minmax(0, 440px) minmax(0, 1fr)',
}

interface ColumnsProps {
  /** The second column, which follows `children` on a narrow page. */
  aside: ReactNode
  layout?: keyof typeof COLUMN_TEMPLATES
  children: ReactNode
}

export const Columns = ({ aside, layout = 'narrowAside', children }: ColumnsProps): ReactNode => (
  <Box
    sx={{
      display: 'grid',
      gap: 2,
      alignItems: 'start',
      gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: COLUMN_TEMPLATES[layout] },
    }}
  >
    <Stack sx={{ gap: 2 }}>{children}</Stack>
    <Stack sx={{ gap: 2 }}>{aside}</Stack>
  </Box>
)
