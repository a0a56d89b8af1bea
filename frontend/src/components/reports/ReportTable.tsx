import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableFooter,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material'
import type { ReportPanelModel, ReportRow } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { RouteLink } from '@/components'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const TABLE_STYLE = {
  fontVariantNumeric: 'tabular-nums',
  '& :is(th, td)': {
    position: 'relative',
    px: { xs: 0.5, sm: 1 },
    '@media (pointer: coarse)': { height: TOUCH_TARGET_SIZE },
  },
  '& tr > :first-of-type:is(th)': { pl: 0 },
  '& tr > :last-child': { pr: 0 },
  '& td': { whiteSpace: 'nowrap' },
  '& thead th': {
    color: 'text.secondary',
    fontSize: '0.8125rem',
    fontWeight: 600,
    lineHeight: 1.4,
    overflowWrap: 'normal',
  },
  '& tbody th': { minWidth: 76, overflowWrap: 'anywhere' },
  '& :is(tbody, tfoot) :is(th, td)': { color: 'text.primary', fontSize: { xs: '0.8125rem', sm: '0.875rem' } },
  '& tfoot :is(th, td)': { fontWeight: 600, borderBottom: 0 },
  // A link covers its cell, which makes it a large target.
  '& a::after': { content: '""', position: 'absolute', inset: 0 },
}

export const ReportTable = ({ panel: { title, columns, rows, totalRows } }: { panel: ReportPanelModel }): ReactNode => {
  const isNarrow = useIsNarrow()
  const isShown = (columnIndex: number): boolean => !(isNarrow && columns[columnIndex]?.isSecondary)

  const renderRow = ({ label, secondaryText, route, cells }: ReportRow, rowIndex: number): ReactNode => (
    <TableRow key={rowIndex}>
      <TableCell component="th" scope="row">
        {route ? (
          <RouteLink route={route} color="inherit">
            {label}
          </RouteLink>
        ) : (
          label
        )}{' '}
        {secondaryText && (
          <Typography variant="caption" color="textSecondary" sx={{ display: 'inline-block' }}>
            {secondaryText}
          </Typography>
        )}
      </TableCell>
      {cells.map(
        (cell, index) =>
          isShown(index + 1) && (
            <TableCell key={index} align="right">
              {cell.route ? <RouteLink route={cell.route}>{cell.text}</RouteLink> : cell.text}
            </TableCell>
          ),
      )}
    </TableRow>
  )

  return (
    <TableContainer sx={{ maxHeight: { md: 640 }, '@media print': { maxHeight: 'none' } }}>
      <Table size="small" aria-label={title} sx={TABLE_STYLE}>
        <TableHead>
          <TableRow>
            {columns.map(
              ({ label }, index) =>
                isShown(index) && (
                  <TableCell key={label} align={index === 0 ? 'left' : 'right'}>
                    {label}
                  </TableCell>
                ),
            )}
          </TableRow>
        </TableHead>
        <TableBody>{rows.map(renderRow)}</TableBody>
        <TableFooter>{totalRows.map(renderRow)}</TableFooter>
      </Table>
    </TableContainer>
  )
}
