import type { PdfDocument } from './document'
import { drawText, measureText, wrapText, type StyledText } from './text'

/** A horizontal extent of a document's pages. */
export interface Frame {
  document: PdfDocument
  left: number
  width: number
}

/** Content that no page break divides. */
export interface Box {
  height: number
  draw: (top: number) => void
  /** Dropped at the top of a page. */
  marginTop?: number
  keepsWithNext?: boolean
  /** Drawn first when this box starts a page. */
  repeatedHeader?: Box
}

export interface TextColumn extends Omit<Frame, 'document'> {
  align?: 'right'
  texts: StyledText[]
}

// Keeps every box shorter than a page.
const MAX_BOX_LINE_COUNT = 20

export const drawRule = ({ document, left, width }: Frame, top: number, color: string): void => {
  document
    .moveTo(left, top)
    .lineTo(left + width, top)
    .lineWidth(0.5)
    .stroke(color)
}

export const sumLineHeights = (lines: StyledText[]): number =>
  lines.reduce((height, { style }) => height + style.lineHeight, 0)

/** Draws `column.texts`, which are already wrapped, one below the other. */
export const drawLines = (document: PdfDocument, { left, width, align, texts }: TextColumn, top: number): void => {
  let lineTop = top
  for (const line of texts) {
    drawText(document, line, align ? left + width - measureText(document, line) : left, lineTop)
    lineTop += line.style.lineHeight
  }
}

/** Lays out `columns` side by side, in one box unless they are very long. Empty texts are skipped. */
export const layOutColumns = (document: PdfDocument, columns: TextColumn[], padding = 0): Box[] => {
  const wrappedColumns = columns.map((column) => ({
    ...column,
    texts: column.texts.flatMap((text) => (text.text ? wrapText(document, text, column.width) : [])),
  }))
  const lineCount = Math.max(1, ...wrappedColumns.map(({ texts }) => texts.length))
  return Array.from({ length: Math.ceil(lineCount / MAX_BOX_LINE_COUNT) }, (_, index) => {
    const slices = wrappedColumns.map((column) => ({
      ...column,
      texts: column.texts.slice(index * MAX_BOX_LINE_COUNT, (index + 1) * MAX_BOX_LINE_COUNT),
    }))
    return {
      height: Math.max(0, ...slices.map(({ texts }) => sumLineHeights(texts))) + 2 * padding,
      draw: (top) => slices.forEach((slice) => drawLines(document, slice, top + padding)),
    }
  })
}

/** Returns `box`, which then also calls `drawDecoration`. */
export const decorateBox = (box: Box, drawDecoration: (top: number) => void): Box => ({
  ...box,
  draw: (top) => {
    box.draw(top)
    drawDecoration(top)
  },
})

export const addMarginTop = (marginTop: number, boxes: Box[]): Box[] =>
  boxes.map((box, index) => (index === 0 ? { ...box, marginTop } : box))

export const keepTogether = (boxes: Box[]): Box[] =>
  boxes.map((box, index) => ({ ...box, keepsWithNext: index < boxes.length - 1 }))
