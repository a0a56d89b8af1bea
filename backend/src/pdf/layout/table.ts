import type { TableCell, TableColumn } from '../definition'
import { decorateBox, drawRule, layOutColumns, type Box, type Frame, type TextColumn } from './boxes'
import { measureText, type StyledText } from './text'
import { COLORS, STYLES, type TextStyle } from './theme'

interface Table {
  columns: TableColumn[]
  rows: TableCell[][]
}

const COLUMN_GAP = 20
const ROW_PADDING = 5
const CHECKBOX_SIDE = 11
// The share of the frame that flexible columns keep, however wide the content of the others is.
const MIN_FLEXIBLE_SHARE = 0.3

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0)

const isCheckbox = (cell: TableCell | undefined): cell is { isCheckbox: true } =>
  typeof cell === 'object' && 'isCheckbox' in cell

const getCellTexts = (cell: TableCell = '', style: TextStyle = STYLES.body): StyledText[] => {
  if (typeof cell === 'string') {
    return [{ text: cell, style }]
  }
  return isCheckbox(cell)
    ? []
    : [
        { text: cell.text, style },
        { text: cell.secondaryText ?? '', style: STYLES.caption },
      ]
}

const positionColumns = ({ document, left, width }: Frame, { columns, rows }: Table): Omit<TextColumn, 'texts'>[] => {
  const availableWidth = width - COLUMN_GAP * (columns.length - 1)
  const contentWidths = columns.map(({ heading, isFlexible }, index) =>
    isFlexible
      ? 0
      : [...getCellTexts(heading, STYLES.caption), ...rows.flatMap((row) => getCellTexts(row[index]))].reduce(
          (maxWidth, text) => Math.max(maxWidth, measureText(document, text)),
          CHECKBOX_SIDE,
        ),
  )
  const scale = Math.min(1, (availableWidth * (1 - MIN_FLEXIBLE_SHARE)) / sumValues(contentWidths))
  const flexibleWidth =
    (availableWidth - sumValues(contentWidths) * scale) / columns.filter(({ isFlexible }) => isFlexible).length
  const widths = contentWidths.map((contentWidth) => contentWidth * scale || flexibleWidth)
  return widths.map((columnWidth, index) => ({
    left: left + sumValues(widths.slice(0, index)) + COLUMN_GAP * index,
    width: columnWidth,
    align: columns[index]?.align,
  }))
}

/** Lays out a table whose headings repeat on each page. */
export const layOutTable = (frame: Frame, table: Table): Box[] => {
  const { document } = frame
  const positions = positionColumns(frame, table)

  const drawCheckboxes = (cells: TableCell[], top: number): void =>
    positions
      .filter((_, index) => isCheckbox(cells[index]))
      .forEach(({ left, width }) =>
        document
          .roundedRect(left + (width - CHECKBOX_SIDE) / 2, top + ROW_PADDING + 1, CHECKBOX_SIDE, CHECKBOX_SIDE, 2)
          .stroke(COLORS.secondaryText),
      )

  const layOutRow = (cells: TableCell[], style: TextStyle, ruleColor: string): Box[] =>
    layOutColumns(
      document,
      positions.map((position, index) => ({ ...position, texts: getCellTexts(cells[index], style) })),
      ROW_PADDING,
    ).map((box) =>
      decorateBox(box, (top) => {
        drawRule(frame, top + box.height, ruleColor)
        drawCheckboxes(cells, top)
      }),
    )

  const headerBoxes = layOutRow(
    table.columns.map(({ heading }) => heading),
    STYLES.caption,
    COLORS.text,
  )
  return [
    ...headerBoxes.map((box) => ({ ...box, keepsWithNext: true })),
    ...table.rows
      .flatMap((row) => layOutRow(row, STYLES.body, COLORS.divider))
      .map((box) => ({ ...box, repeatedHeader: headerBoxes[0] })),
  ]
}
