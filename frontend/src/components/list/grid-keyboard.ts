import type { KeyboardEvent } from 'react'

export const CONTROL_SELECTOR = 'a, button'

const findTargetCell = (table: HTMLTableElement, cell: HTMLTableCellElement, key: string): HTMLElement | undefined => {
  const { rowIndex, cells } = cell.parentElement as HTMLTableRowElement
  const { cellIndex } = cell
  const positions: Record<string, [rowIndex: number, cellIndex: number]> = {
    ArrowUp: [rowIndex - 1, cellIndex],
    ArrowDown: [rowIndex + 1, cellIndex],
    ArrowLeft: [rowIndex, cellIndex - 1],
    ArrowRight: [rowIndex, cellIndex + 1],
    Home: [rowIndex, 0],
    End: [rowIndex, cells.length - 1],
    PageUp: [1, cellIndex],
    PageDown: [table.rows.length - 1, cellIndex],
  }
  const position = positions[key]
  return position && table.rows[position[0]]?.cells[position[1]]
}

/** Moves the focus between the cells of a grid. Enter activates the focused cell's control, or else its row. */
export const handleGridKeyDown = (event: KeyboardEvent<HTMLTableElement>): void => {
  const { target, currentTarget: table, key } = event
  const cell = (target as Element).closest<HTMLTableCellElement>('td, th')
  // Alt and Meta with an arrow key are the browser's Back and Forward.
  if (!cell || event.altKey || event.metaKey) {
    return
  }
  const targetCell = findTargetCell(table, cell, key)
  if (targetCell) {
    event.preventDefault()
    targetCell.focus()
  } else if (key === 'Enter' && target === cell) {
    event.preventDefault()
    const control = cell.querySelector<HTMLElement>(CONTROL_SELECTOR) ?? cell
    control.click()
  }
}
