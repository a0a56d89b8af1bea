import { Box } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import {
  accumulateOffsets,
  getRenderedRange,
  groupRuns,
  isInRange,
  TIMELINE_CELL_SIZE,
  type CalendarDay,
  type DaySelectionModel,
  type IndexRange,
  type TimelineModel,
  type TimelineRow,
} from '@rentlark/app-core/availability'
import { useEffect, useEffectEvent, useId, useRef, type CSSProperties, type ReactNode } from 'react'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { ShowMoreButton } from '../list/ShowMoreButton'
import { TIMELINE_HEADER_HEIGHT, TimelineViewport } from './timeline-styles'
import { getRowHeight, TimelineGridRow } from './TimelineGridRow'
import { useGridInput } from './use-grid-input'
import { useViewport } from './use-viewport'

const LABEL_WIDTHS = { narrow: 116, wide: 200 }
const RENDER_STEP = 5

interface HeaderRowProps {
  columns: CalendarDay[]
  dayRange: IndexRange
  dayWidth: number
}

const HeaderRow = ({ columns, dayRange, dayWidth }: HeaderRowProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <div role="row" aria-rowindex={1} className="row header">
      <div role="columnheader" aria-colindex={1} className="label">
        {t('common.item')}
      </div>
      {columns.map(
        (column, index) =>
          isInRange(dayRange, index) && (
            <div
              key={column.date}
              role="columnheader"
              aria-colindex={index + 2}
              aria-label={column.label}
              aria-current={column.isToday ? 'date' : undefined}
              className="column"
              data-weekend={column.isWeekend}
            >
              <small>{column.weekday}</small>
              <span>{column.dayOfMonth}</span>
            </div>
          ),
      )}
      <div aria-hidden className="bars">
        {groupRuns(columns, ({ month }) => month).map(({ key, startIndex, endIndex }) => (
          <div
            key={key}
            className="month"
            style={{ left: startIndex * dayWidth, width: (endIndex - startIndex) * dayWidth }}
          >
            <span className="pinned">{key}</span>
          </div>
        ))}
      </div>
    </div>
  )
}

interface TimelineGridProps {
  timeline: TimelineModel
  rows: TimelineRow[]
  selection: DaySelectionModel
}

/** Items down and days across. It renders only the rows and days near the viewport, and loads pages as it scrolls. */
export const TimelineGrid = ({
  timeline: { title, columns, query },
  rows,
  selection,
}: TimelineGridProps): ReactNode => {
  const { t } = useTranslation()
  const hintId = useId()
  const viewportRef = useRef<HTMLDivElement>(null)
  const viewport = useViewport(viewportRef)
  const { focusedCell, handlers } = useGridInput(rows, selection)

  const labelWidth = LABEL_WIDTHS[useIsNarrow() ? 'narrow' : 'wide']
  const dayWidth = Math.max(TIMELINE_CELL_SIZE, (viewport.width - labelWidth) / columns.length)
  const rowOffsets = accumulateOffsets(rows.map(getRowHeight))
  const dayOffsets = accumulateOffsets(columns.map(() => dayWidth))
  const rowRange = getRenderedRange(rowOffsets, viewport.top, viewport.height - TIMELINE_HEADER_HEIGHT, RENDER_STEP)
  const dayRange = getRenderedRange(dayOffsets, viewport.left, viewport.width - labelWidth, RENDER_STEP)
  const tabStop =
    isInRange(rowRange, focusedCell.rowIndex) && isInRange(dayRange, focusedCell.dayIndex)
      ? focusedCell
      : { rowIndex: rowRange.startIndex, dayIndex: dayRange.startIndex }

  const needsNextPage =
    rowRange.endIndex === rows.length && query.hasNextPage && !query.hasNextPageFailed && !query.isFetching
  const fetchNextPage = useEffectEvent(query.fetchNextPage)
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage()
    }
  }, [needsNextPage])

  const firstDate = columns[0]?.date
  useEffect(() => {
    viewportRef.current?.scrollTo({ left: 0 })
  }, [firstDate])

  const variables = {
    '--label-width': `${labelWidth}px`,
    '--day-width': `${dayWidth}px`,
    '--skipped-width': `${dayRange.startIndex * dayWidth}px`,
  }
  return (
    <TimelineViewport ref={viewportRef} style={variables as CSSProperties}>
      <span id={hintId} hidden>
        {t('availability.keyboardHint')}
      </span>
      <div
        {...handlers}
        role="grid"
        aria-label={title}
        aria-describedby={hintId}
        aria-multiselectable
        aria-busy={query.isPreviousData}
        aria-rowcount={query.hasNextPage ? -1 : rows.length + 1}
        aria-colcount={columns.length + 2}
        style={{
          width: labelWidth + columns.length * dayWidth,
          // The last row's border gives way to that of the panel's footer.
          height: TIMELINE_HEADER_HEIGHT + (rowOffsets.at(-1) ?? 0) - 1,
          overflow: 'clip',
          opacity: query.isPreviousData ? 0.6 : 1,
        }}
      >
        <HeaderRow columns={columns} dayRange={dayRange} dayWidth={dayWidth} />
        <div role="rowgroup" style={{ paddingTop: rowOffsets[rowRange.startIndex] }}>
          {rows.map(
            (row, rowIndex) =>
              isInRange(rowRange, rowIndex) && (
                <TimelineGridRow
                  key={row.itemId}
                  {...dayRange}
                  row={row}
                  rowIndex={rowIndex}
                  columns={columns}
                  dayWidth={dayWidth}
                  selectedRange={selection.getSelectedRange(row)}
                  tabStopIndex={tabStop.rowIndex === rowIndex ? tabStop.dayIndex : null}
                />
              ),
          )}
        </div>
      </div>
      {query.hasNextPage && (
        <Box sx={{ position: 'sticky', left: 0, p: 1, textAlign: 'center' }}>
          <ShowMoreButton query={query} />
        </Box>
      )}
    </TimelineViewport>
  )
}
