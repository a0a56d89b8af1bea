import { TableCell, TableHead, TableRow, TableSortLabel } from '@mui/material'
import { useTranslation, type ListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'

const ACTIONS_COLUMN_WIDTH = 56

const HEADER_STYLE = {
  '& th': {
    height: TOUCH_TARGET_SIZE,
    px: 1.5,
    py: 0,
    bgcolor: 'background.variant',
    color: 'text.secondary',
    fontSize: '0.8125rem',
    fontWeight: 600,
    lineHeight: 1.25,
    hyphens: 'auto',
  },
  '& button': {
    width: '100%',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    font: 'inherit',
    textAlign: 'inherit',
  },
  // The arrow overlaps the cell's padding, which leaves a narrow column's width to its label.
  '& svg': { flexShrink: 0, ml: 0.25, mr: -1.5 },
  '& .MuiTableCell-alignRight svg': { ml: -1.5, mr: 0.25 },
}

/** The column labels of a list, which sort it. */
export const GridHeader = <Row,>({ list }: { list: ListModel<Row> }): ReactNode => {
  const { t } = useTranslation()
  const { columns, sort, setSort, getRowActions } = list

  return (
    <TableHead sx={HEADER_STYLE}>
      <TableRow>
        {columns.map(({ key, label, isSortable, isNumeric }, columnIndex) => {
          const direction = (sort === key && 'asc') || (sort === `-${key}` && 'desc')
          return (
            <TableCell
              key={key}
              align={isNumeric ? 'right' : 'left'}
              sortDirection={direction}
              // Every grid has a tab stop, from which the arrow keys reach its cells.
              tabIndex={columnIndex === 0 && !isSortable ? 0 : -1}
            >
              {isSortable ? (
                <TableSortLabel
                  component="button"
                  active={direction !== false}
                  direction={direction || 'asc'}
                  onClick={() => setSort(direction === 'asc' ? `-${key}` : key)}
                >
                  {label}
                </TableSortLabel>
              ) : (
                label
              )}
            </TableCell>
          )
        })}
        {getRowActions && (
          <TableCell tabIndex={-1} style={{ width: ACTIONS_COLUMN_WIDTH }}>
            <div style={{ width: ACTIONS_COLUMN_WIDTH / 2, overflow: 'hidden', whiteSpace: 'nowrap', opacity: 0 }}>
              {t('common.actions')}
            </div>
          </TableCell>
        )}
      </TableRow>
    </TableHead>
  )
}
