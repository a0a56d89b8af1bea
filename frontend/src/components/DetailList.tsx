import { Box, Typography } from '@mui/material'
import type { DetailRow } from '@rentlark/app-core'
import { Fragment, type ReactNode } from 'react'
import { CellView } from './CellView'

/** Labels beside their values. */
export const DetailList = ({ rows }: { rows: DetailRow[] }): ReactNode => (
  <Box
    component="dl"
    sx={{
      display: 'grid',
      gridTemplateColumns: {
        xs: 'fit-content(36%) minmax(0, 1fr)',
        sm: 'minmax(min-content, min(36%, 180px)) minmax(0, 1fr)',
      },
      alignItems: 'baseline',
      columnGap: 2,
      rowGap: 1.5,
      m: 0,
    }}
  >
    {rows.map((row, index) => (
      <Fragment key={index}>
        <Typography component="dt" variant="body2" color="textSecondary" sx={{ hyphens: 'auto' }}>
          {row.label}
        </Typography>
        <Box component="dd" sx={{ m: 0 }}>
          <CellView cell={row} />
        </Box>
      </Fragment>
    ))}
  </Box>
)
