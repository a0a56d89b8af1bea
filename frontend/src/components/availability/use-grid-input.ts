import type { DaySelectionModel, TimelineDay, TimelineRow } from '@rentlark/app-core/availability'
import { useRef, useState, type DOMAttributes, type KeyboardEvent, type SyntheticEvent } from 'react'

interface CellPosition {
  rowIndex: number
  dayIndex: number
}

interface Cell extends CellPosition, TimelineDay {
  row: TimelineRow
}

const KEY_STEPS: Record<string, [rowStep: number, dayStep: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
}

/** Returns the first cell that no bar covers, where the focus can be seen when it enters the grid. */
const findUncoveredCell = (rows: TimelineRow[]): CellPosition => {
  for (const [rowIndex, { days, bars }] of rows.entries()) {
    const dayIndex = days.findIndex((_, index) => bars.every((bar) => index < bar.startIndex || index >= bar.endIndex))
    if (dayIndex >= 0) {
      return { rowIndex, dayIndex }
    }
  }
  return { rowIndex: 0, dayIndex: 0 }
}

/** Turns the mouse, touch and key events of the timeline's cells into day selections. */
export const useGridInput = (
  rows: TimelineRow[],
  selection: DaySelectionModel,
): { focusedCell: CellPosition; handlers: DOMAttributes<HTMLElement> } => {
  const [focusedCell, setFocusedCell] = useState<CellPosition>()
  const drag = useRef<{ origin: Cell; date: string } | null>(null)

  const findCell = ({ target }: SyntheticEvent): Cell | undefined => {
    const [rowIndex = -1, dayIndex = -1] = (target as HTMLElement).dataset.cell?.split(':').map(Number) ?? []
    const row = rows[rowIndex]
    const day = row?.days[dayIndex]
    return row && day && { ...day, row, rowIndex, dayIndex }
  }

  const handleKey = (event: KeyboardEvent<HTMLElement>): void => {
    const cell = findCell(event)
    const step = KEY_STEPS[event.key]
    if (event.key === 'Escape') {
      drag.current = null
      selection.clearSelection()
    } else if (cell && step && !event.altKey && !event.metaKey) {
      event.preventDefault()
      const [rowIndex, dayIndex] = [cell.rowIndex + step[0], cell.dayIndex + step[1]]
      const element = event.currentTarget.querySelector<HTMLElement>(`[data-cell="${rowIndex}:${dayIndex}"]`)
      element?.focus({ preventScroll: true })
      element?.scrollIntoView({ block: 'nearest', inline: 'nearest' })
      selection.extendSelection(cell.row, cell.row.days[dayIndex]?.date ?? cell.date)
    } else if (cell && (event.key === 'Enter' || event.key === ' ')) {
      event.preventDefault()
      selection.pressDay(cell.row, cell.date)
    }
  }

  return {
    focusedCell: focusedCell ?? findUncoveredCell(rows),
    handlers: {
      onKeyDown: handleKey,
      onFocus: (event) => setFocusedCell(findCell(event) ?? focusedCell),
      // A touch that moves scrolls the timeline, so only the mouse drags.
      onMouseDown: (event) => {
        const cell = findCell(event)
        drag.current = cell?.isFree && event.button === 0 ? { origin: cell, date: cell.date } : null
      },
      onMouseOver: (event) => {
        const cell = findCell(event)
        const origin = event.buttons === 1 ? drag.current?.origin : undefined
        if (cell) {
          drag.current = origin ? { origin, date: cell.date } : null
          selection.extendSelection((origin ?? cell).row, cell.date, origin?.date)
        }
      },
      onMouseOut: ({ buttons }) => {
        if (buttons === 0) {
          selection.collapseSelection()
        }
      },
      onMouseUp: () => {
        if (drag.current && drag.current.date !== drag.current.origin.date) {
          selection.bookDays(drag.current.origin.row, drag.current.date, drag.current.origin.date)
        }
        drag.current = null
      },
      onClick: (event) => {
        const cell = findCell(event)
        if (cell) {
          selection.pressDay(cell.row, cell.date)
        }
      },
    },
  }
}
