import { Box } from '@mui/material'
import { DataGrid, type GridColDef, type GridEventListener, type GridSortModel } from '@mui/x-data-grid'
import { useNavigation, useTranslation, type ListModel, type RecordSummary } from '@rentlark/app-core'
import { useMemo, type ReactNode } from 'react'
import { ActionMenu } from '../ActionMenu'
import { CellView } from '../CellView'
import { Section } from '../Section'
import { GridPager } from './GridPager'
import { useGridPage } from './use-grid-page'

interface GridRow<Row> {
  id: string
  record: Row
  summary: RecordSummary
}

const CONTROL_SELECTOR = 'a, button'
const SORTING_ORDER = ['asc', 'desc'] as const

const GRID_STYLE = {
  border: 0,
  borderRadius: 0,
  bgcolor: 'background.paper',
  '--DataGrid-rowBorderColor': 'var(--mui-palette-divider)',
  '--DataGrid-overlayHeight': '208px',
  '& .MuiDataGrid-columnHeader': { px: 1.5, bgcolor: 'background.variant', color: 'text.secondary' },
  '& .MuiDataGrid-columnHeaderTitle': { fontSize: '0.8125rem', fontWeight: 600 },
  '& .MuiDataGrid-columnHeader .MuiDataGrid-sortButton': { bgcolor: 'transparent' },
  '& .MuiDataGrid-columnSeparator': { display: 'none' },
  '& .MuiDataGrid-cell[role]:not(.MuiDataGrid-cellEmpty)': {
    display: 'flex',
    alignItems: 'center',
    minHeight: 56,
    px: 1.5,
    py: 0.75,
  },
  '& .MuiDataGrid-cell--textRight': { fontVariantNumeric: 'tabular-nums' },
  '& :is(.MuiDataGrid-cell, .MuiDataGrid-columnHeader):focus-within:not(:focus-visible)': { outline: 0 },
  '& .linked-row': { cursor: 'pointer' },
}

const getAutomaticHeight = (): 'auto' => 'auto'

const createColumns = <Row,>(
  { columns, getRowActions }: ListModel<Row>,
  actionsLabel: string,
): GridColDef<GridRow<Row>>[] => {
  const dataColumns = columns.map(
    ({ key, label, getCell, isSortable = false, isNumeric, flex = 1 }): GridColDef<GridRow<Row>> => ({
      field: key,
      headerName: label,
      sortable: isSortable,
      flex,
      minWidth: 96,
      align: isNumeric ? 'right' : 'left',
      headerAlign: isNumeric ? 'right' : 'left',
      renderCell: ({ row }) => <CellView cell={getCell(row.record)} />,
    }),
  )
  const actionsColumn: GridColDef<GridRow<Row>> = {
    field: 'rowActions',
    sortable: false,
    width: 56,
    align: 'center',
    renderHeader: () => <Box sx={{ opacity: 0 }}>{actionsLabel}</Box>,
    renderCell: ({ row }) => <ActionMenu actions={getRowActions?.(row.record) ?? []} recordName={row.summary.title} />,
  }
  return getRowActions ? [...dataColumns, actionsColumn] : dataColumns
}

const parseSort = (sort: string | undefined): GridSortModel =>
  sort ? [{ field: sort.replace(/^-/, ''), sort: sort.startsWith('-') ? 'desc' : 'asc' }] : []

export const ListGrid = <Row,>({ list }: { list: ListModel<Row> }): ReactNode => {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const page = useGridPage(list.query)
  // The grid resets an order that names none of its columns.
  const columnSort = list.columns.some(({ key }) => key === parseSort(list.sort)[0]?.field) ? list.sort : undefined
  const sortModel = useMemo(() => parseSort(columnSort), [columnSort])
  const rows = page.rows.map((record): GridRow<Row> => {
    const summary = list.getSummary(record)
    return { id: summary.key, record, summary }
  })

  const handleRowClick: GridEventListener<'rowClick'> = ({ row }, { target, currentTarget }) => {
    const { route } = (row as GridRow<Row>).summary
    // React events also bubble from the row's menu, which is outside the row's element.
    const isOnRow = target instanceof Element && currentTarget.contains(target) && !target.closest(CONTROL_SELECTOR)
    if (route && isOnRow && !getSelection()?.toString()) {
      navigate(route)
    }
  }
  const handleCellKeyDown: GridEventListener<'cellKeyDown'> = (_cell, event) => {
    if (event.key === 'Enter' && event.target === event.currentTarget) {
      event.preventDefault()
      const control = event.currentTarget.querySelector<HTMLElement>(CONTROL_SELECTOR) ?? event.currentTarget
      control.click()
    }
  }

  return (
    <Section isFlush>
      <DataGrid
        aria-label={list.title}
        rows={rows}
        columns={createColumns(list, t('common.actions'))}
        loading={list.query.data === undefined}
        sortingMode="server"
        sortingOrder={SORTING_ORDER}
        sortModel={sortModel}
        onSortModelChange={([order]) => order && list.setSort(order.sort === 'desc' ? `-${order.field}` : order.field)}
        getRowHeight={getAutomaticHeight}
        getRowClassName={({ row }) => (row.summary.route ? 'linked-row' : '')}
        onRowClick={handleRowClick}
        onCellKeyDown={handleCellKeyDown}
        columnHeaderHeight={44}
        localeText={{ columnHeaderSortIconLabel: t('web.sort.label') }}
        disableColumnMenu
        disableColumnResize
        disableVirtualization
        rowSelection={false}
        hideFooter
        sx={GRID_STYLE}
      />
      <GridPager page={page} query={list.query} />
    </Section>
  )
}
