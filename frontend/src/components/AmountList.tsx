import { Box, Typography } from '@mui/material'
import type { AmountRow } from '@rentlark/app-core'
import type { ReactNode } from 'react'

const TOTAL_STYLE = {
  fontSize: '1rem',
  fontWeight: 600,
  '&:not(:first-of-type)': { borderTop: 1, borderColor: 'divider' },
}

/** A price breakdown. */
export const AmountList = ({ rows }: { rows: AmountRow[] }): ReactNode => (
  <Box
    component="table"
    sx={{
      width: '100%',
      my: -1,
      borderCollapse: 'collapse',
      typography: 'body2',
      '& th, & td': { px: 0, py: 1, verticalAlign: 'baseline' },
      '& th': { fontWeight: 'inherit', textAlign: 'start', overflowWrap: 'anywhere' },
      '& td': { pl: 2, textAlign: 'end', whiteSpace: 'nowrap', fontVariantNumeric: 'tabular-nums' },
    }}
  >
    <tbody>
      {rows.map(({ label, description, amount, isTotal }, index) => (
        <Box component="tr" key={index} sx={isTotal ? TOTAL_STYLE : undefined}>
          <th scope="row">
            {label}
            {description && (
              <Typography component="div" variant="caption" color="textSecondary">
                {description}
              </Typography>
            )}
          </th>
          <td>{amount}</td>
        </Box>
      ))}
    </tbody>
  </Box>
)
