import { arePropsDeeplyEqual } from '@rentlark/app-core'
import {
  includesDate,
  isInRange,
  overlapsRange,
  TIMELINE_CELL_SIZE,
  type CalendarDay,
  type IndexRange,
  type TimelineRow,
} from '@rentlark/app-core/availability'
import type { DateRange } from '@rentlark/domain'
import { memo, type ReactNode } from 'react'
import { RouteAnchor, RouteLink } from '../RouteLink'
import { BAR_INSET, getBarColors, ROW_PADDING } from './timeline-styles'

export const getRowHeight = ({ laneCount }: TimelineRow): number => laneCount * TIMELINE_CELL_SIZE + 2 * ROW_PADDING

/** The `IndexRange` is that of the days to render. */
interface RowProps extends IndexRange {
  row: TimelineRow
  rowIndex: number
  columns: CalendarDay[]
  dayWidth: number
  selectedRange: DateRange | null
  /** The day that Tab reaches. Only that row's links are tab stops too. */
  tabStopIndex: number | null
}

const Row = ({ row, rowIndex, columns, dayWidth, selectedRange, tabStopIndex, ...dayRange }: RowProps): ReactNode => {
  const linkTabIndex = tabStopIndex === null ? -1 : 0
  const bars = row.bars.filter((bar) => overlapsRange(bar, dayRange))
  return (
    <div role="row" aria-rowindex={rowIndex + 2} className="row" style={{ height: getRowHeight(row) }}>
      <div role="rowheader" aria-colindex={1} className="label">
        <RouteLink route={row.route} tabIndex={linkTabIndex} title={row.title}>
          <strong>{row.title}</strong>
          <small>{row.subtitle}</small>
        </RouteLink>
        {row.overflow && (
          <RouteLink route={row.overflow.route} tabIndex={linkTabIndex}>
            {row.overflow.label}
          </RouteLink>
        )}
      </div>
      {row.days.map(
        (day, dayIndex) =>
          isInRange(dayRange, dayIndex) && (
            <div
              key={day.date}
              role="gridcell"
              tabIndex={dayIndex === tabStopIndex ? 0 : -1}
              aria-colindex={dayIndex + 2}
              aria-label={`${columns[dayIndex]?.label}, ${day.stateLabel}`}
              aria-selected={includesDate(selectedRange, day.date)}
              className="day"
              data-cell={`${rowIndex}:${dayIndex}`}
              data-state={day.state}
              data-reduced={day.isReduced}
              data-weekend={columns[dayIndex]?.isWeekend}
              data-today={columns[dayIndex]?.isToday}
            >
              {day.text}
            </div>
          ),
      )}
      {bars.length > 0 && (
        <div role="gridcell" aria-colindex={columns.length + 2} className="bars">
          {bars.map((bar) => (
            <RouteAnchor
              key={bar.key}
              route={bar.route}
              tabIndex={linkTabIndex}
              title={bar.label}
              className="bar"
              data-clipped-start={bar.isClippedAtStart}
              data-clipped-end={bar.isClippedAtEnd}
              style={{
                ...getBarColors(bar.badge.tone),
                top: ROW_PADDING + bar.laneIndex * TIMELINE_CELL_SIZE + BAR_INSET,
                left: bar.startIndex * dayWidth + 1,
                width: (bar.endIndex - bar.startIndex) * dayWidth - 3,
              }}
            >
              <span className="pinned">
                {bar.text} <small>{bar.secondaryText}</small>
              </span>
            </RouteAnchor>
          ))}
        </div>
      )}
    </div>
  )
}

export const TimelineGridRow = memo(Row, arePropsDeeplyEqual)
