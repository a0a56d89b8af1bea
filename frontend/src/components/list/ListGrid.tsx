import { Skeleton, Table, TableBody, TableCell, TableContainer, TableRow } from '@mui/material'
import { useNavigation, type Cell, type ListModel, type RecordSummary } from '@rentlark/app-core'
import type { MouseEvent, ReactNode } from 'react'
import { ActionMenu } from '../ActionMenu'
import { CellView } from '../CellView'
import { Section } from '../Section'
import { CONTROL_SELECTOR, handleGridKeyDown } from './grid-keyboard'
import { GridHeader } from './GridHeader'
import { GridPager } from './GridPager'
import { useGridPage } from './use-grid-page'

const SKELETON_ROW_COUNT = 4
const MAX_SHORT_TEXT_LENGTH = 16
const LONG_WORD_PATTERN = /\S{33}/

const GRID_STYLE = {
  '& :is(td, th)': { borderColor: 'divider' },
  '& td span': { whiteSpace: 'nowrap' },
  '& td.short .text': { whiteSpace: 'nowrap' },
  '& td.long': { minWidth: 120, overflowWrap: 'anywhere' },
  '& td': { height: 56, px: 1.5, py: 0.75 },
  '& td.MuiTableCell-alignRight > div': { justifyContent: 'flex-end', fontVariantNumeric: 'tabular-nums' },
  '& td.MuiTableCell-paddingNone': { p: 0 },
  '& tr:last-of-type td': { borderBottom: 0 },
  '& .MuiTableRow-hover': { cursor: 'pointer' },
  '&& :is(td, th, th button):focus-visible': {
    outline: '2px solid var(--mui-palette-secondary-main)',
    outlineOffset: -2,
  },
}

/** A short text, such as a date, stays on one line. Only a word that could widen the table is broken. */
const classifyCell = ({ text, secondaryText }: Cell): 'short' | 'long' | undefined => {
  if (LONG_WORD_PATTERN.test([text, secondaryText].join(' '))) {
    return 'long'
  }
  return (text?.length ?? 0) <= MAX_SHORT_TEXT_LENGTH ? 'short' : undefined
}

const SkeletonRows = ({ columnCount }: { columnCount: number }): ReactNode =>
  Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <TableRow key={rowIndex} aria-hidden>
      <TableCell colSpan={columnCount}>
        <Skeleton />
      </TableCell>
    </TableRow>
  ))

/** One page of a list as a data grid. MUI X's grid would add 140 kB to the download of every list. */
export const ListGrid = <Row,>({ list }: { list: ListModel<Row> }): ReactNode => {
  const { navigate } = useNavigation()
  const page = useGridPage(list.query)
  const { columns, getRowActions } = list
  const isLoading = list.query.data === undefined

  const handleRowClick = ({ route }: RecordSummary, { target, currentTarget }: MouseEvent): void => {
    // React events also bubble from the row's menu, which is outside the row's element.
    const isOnRow = target instanceof Element && currentTarget.contains(target) && !target.closest(CONTROL_SELECTOR)
    if (route && isOnRow && !getSelection()?.toString()) {
      navigate(route)
    }
  }

  const renderRow = (row: Row): ReactNode => {
    const summary = list.getSummary(row)
    return (
      <TableRow key={summary.key} hover={Boolean(summary.route)} onClick={(event) => handleRowClick(summary, event)}>
        {columns.map(({ key, getCell, isNumeric }) => {
          const cell = getCell(row)
          return (
            <TableCell key={key} className={classifyCell(cell)} align={isNumeric ? 'right' : 'left'} tabIndex={-1}>
              <CellView cell={cell} />
            </TableCell>
          )
        })}
        {getRowActions && (
          <TableCell align="center" padding="none" tabIndex={-1}>
            <ActionMenu actions={getRowActions(row)} recordName={summary.title} />
          </TableCell>
        )}
      </TableRow>
    )
  }

  return (
    <Section isFlush>
      <TableContainer>
        <Table role="grid" aria-label={list.title} aria-busy={isLoading} onKeyDown={handleGridKeyDown} sx={GRID_STYLE}>
          <GridHeader list={list} />
          <TableBody>
            {isLoading ? (
              <SkeletonRows columnCount={columns.length + (getRowActions ? 1 : 0)} />
            ) : (
              page.rows.map(renderRow)
            )}
          </TableBody>
        </Table>
      </TableContainer>
      <GridPager page={page} query={list.query} />
    </Section>
  )
}
